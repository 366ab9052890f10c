import { formatRupees } from '@haatbaat/domain/money.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Icon, IconDisc, Row, Stack, Text, Touchable } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { TYPE_ICONS } from './messageWords.js';

// Each of these screens says so itself when its item is gone.
const SCREENS = {
  product: ['Product', 'productId'],
  post: ['Post', 'postId'],
  question: ['Question', 'questionId'],
  together: ['Together', 'sharedId'],
};

/** The name and params of the screen that shows a card's item. */
export function screenOf({ kind, id }) {
  const [screen, idName] = SCREENS[kind];
  return [screen, { [idName]: id }];
}

export function CardSummary({ card: { kind, title, pricePaise }, after }) {
  const t = useT();
  return (
    <Stack gap="xs">
      <Row>
        <IconDisc name={TYPE_ICONS[kind]} size={36} />
        <Text variant="caption" color="secondary" style={styles.kind}>
          {t(`chat.types.${kind}`)}
        </Text>
        {after}
      </Row>
      {title ? (
        <Text bold numberOfLines={4}>
          {title}
        </Text>
      ) : null}
      {pricePaise > 0 && (
        <Text variant="price" color="green">
          {formatRupees(pricePaise)}
        </Text>
      )}
    </Stack>
  );
}

export function SharedCard({ card, onLongPress }) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate(...screenOf(card))}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <CardSummary card={card} after={<Icon name="chevron-forward" size={20} color="green" />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  kind: { flex: 1 },
  card: {
    width: 264,
    maxWidth: '100%',
    padding: space.md,
    borderRadius: radius.control - space.xs,
    backgroundColor: colors.wash,
  },
});
