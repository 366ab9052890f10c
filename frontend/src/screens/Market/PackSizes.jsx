import { formatPack } from '@haatbaat/domain/catalogue/quantity.js';
import { describeUnitPrice } from '@haatbaat/domain/catalogue/wording.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { StyleSheet } from 'react-native';
import { Icon, Row, Section, Stack, Text, Touchable } from '../../components/index.js';
import { colors, radius, space, TOUCH_TARGET } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';

function PackSize({ card, selected, onPress }) {
  const t = useT();
  const [pack, price] = [formatPack(t, card.packSize), formatRupees(card.pricePaise)];
  const note = card.soldOut ? t('catalogue.outOfStock') : describeUnitPrice(t, card);
  return (
    <Touchable
      role="radio"
      label={[pack, price, note].filter(Boolean).join(', ')}
      aria-checked={selected}
      onPress={onPress}
    >
      <Row gap="md" style={[styles.size, selected && styles.selected]}>
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          color={selected ? 'green' : 'secondary'}
        />
        <Stack grow gap="none">
          <Row spread wrap gap="none">
            <Text bold>{pack}</Text>
            <Text bold color={card.soldOut ? 'secondary' : 'green'}>
              {price}
            </Text>
          </Row>
          {note && (
            <Text variant="caption" color={card.soldOut ? 'danger' : 'secondary'}>
              {note}
            </Text>
          )}
        </Stack>
      </Row>
    </Touchable>
  );
}

export function PackSizes({ sizes, value, onChange }) {
  const t = useT();
  if (sizes.every(({ id }) => id === value)) return null;
  return (
    <Section icon="resize" title={t('catalogue.packSizes')}>
      <Stack gap="sm" role="radiogroup" aria-label={t('catalogue.packSizes')}>
        {sizes.map((card) => (
          <PackSize
            key={card.id}
            card={card}
            selected={card.id === value}
            onPress={() => onChange(card.id)}
          />
        ))}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  size: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
  },
  selected: { borderColor: colors.green, backgroundColor: colors.wash },
});
