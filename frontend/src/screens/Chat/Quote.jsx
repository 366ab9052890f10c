import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { wordsFor } from './messageWords.js';
import { usePersonName } from './useChat.js';

/** The message that a reply answers. */
export function Quote({ quote, grow }) {
  const { icon, text } = wordsFor(useT(), quote);
  return (
    <Stack gap="none" grow={grow} style={styles.quote}>
      <Text bold variant="caption" color="greenDeep" numberOfLines={1}>
        {usePersonName(quote.senderId)}
      </Text>
      <Row gap="xs">
        {icon && <Icon name={icon} size={16} />}
        <Text variant="caption" color="body" numberOfLines={2}>
          {text}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  quote: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderLeftWidth: space.xs,
    borderLeftColor: colors.green,
    borderRadius: radius.chip,
    backgroundColor: colors.tint,
  },
});
