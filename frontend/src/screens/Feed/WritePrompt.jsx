import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useBarScale } from '../../hooks/useBarScale.js';
import { useT } from '../../i18n/language.js';

/** Invites a post at the head of a list. */
export function WritePrompt({ groupId, style }) {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Card
      label={t('feed.write')}
      onPress={() => navigation.navigate('NewPost', groupId && { groupId })}
      style={[styles.prompt, style]}
    >
      <View style={styles.disc}>
        <Icon name="camera" color="white" />
      </View>
      <Text color="body" maxFontSizeMultiplier={useBarScale()}>
        {t('feed.prompt')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  disc: { padding: 10, borderRadius: radius.pill, backgroundColor: colors.green },
});
