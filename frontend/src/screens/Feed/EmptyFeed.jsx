import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, Card, CropPicture, Row, Text } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useMember } from '../../hooks/useMember.js';
import { useT } from '../../i18n/language.js';

const COMMON_CROPS = ['wheat', 'tomato', 'cotton'];

/** The first thing that a new member sees, with their own crops in it. */
export function EmptyFeed() {
  const t = useT();
  const navigation = useNavigation();
  const { profile } = useMember();
  const [main, left, right] = new Set([...profile.crops, ...COMMON_CROPS]);
  return (
    <Card gap="sm" style={styles.card}>
      <Row style={styles.crops}>
        {[left, main, right].map((crop) => (
          <View key={crop} style={styles.disc}>
            <CropPicture crop={crop} size={crop === main ? 52 : 36} />
          </View>
        ))}
      </Row>
      <Text center variant="heading">
        {t('feed.empty')}
      </Text>
      <Text center variant="caption" color="body">
        {t('feed.emptyHint')}
      </Text>
      <Button
        icon="people"
        label={t('feed.findGroups')}
        onPress={() => navigation.navigate('Forums')}
        style={styles.join}
      />
      <Button
        kind="secondary"
        icon="person-add-outline"
        label={t('friends.add')}
        onPress={() => navigation.navigate('AddFriend')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  crops: { justifyContent: 'center' },
  disc: { padding: 10, borderRadius: radius.pill, backgroundColor: colors.tint },
  join: { marginTop: space.xs },
});
