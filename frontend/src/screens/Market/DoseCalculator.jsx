import { AREA_UNITS, MAX_AREA } from '@haatbaat/domain/catalogue/dose.js';
import { formatPack, formatQuantity } from '@haatbaat/domain/catalogue/quantity.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { StyleSheet } from 'react-native';
import {
  Button,
  ChipRow,
  IconButton,
  Notice,
  Section,
  Stack,
  Text,
  TextField,
} from '../../components/index.js';
import { colors, radius, space, type } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { useDose } from './useDose.js';

function Need({ need: { size, measure, packs }, card }) {
  const t = useT();
  const total = formatRupees(packs * card.pricePaise);
  return (
    <Stack gap="none" aria-live="polite" style={styles.need}>
      <Text variant="price" color="lime">
        {t('catalogue.dose.need', { quantity: formatQuantity(t, size, measure) })}
      </Text>
      <Text color="onForest">
        {t('catalogue.dose.packs', { count: packs, pack: formatPack(t, card.packSize), total })}
      </Text>
    </Stack>
  );
}

function IntoCart({ dose: { limit, missing, fillCart } }) {
  const t = useT();
  return (
    <>
      {limit !== null && <Notice tone="warn" text={t('catalogue.dose.limit', { max: limit })} />}
      {limit === null && missing === 0 && <Notice tone="good" text={t('catalogue.dose.enough')} />}
      {missing > 0 && (
        <Button
          kind="secondary"
          icon="cart-outline"
          label={t('catalogue.dose.add', { count: missing })}
          onPress={fillCart}
        />
      )}
    </>
  );
}

/** Drawn only for a product whose dose the operator has entered. */
export function DoseCalculator({ card, details, onSale }) {
  const t = useT();
  const dose = useDose(card, details);
  const { field, need, change, step } = dose;
  const stepButton = (by, icon, label, style) => (
    <IconButton icon={icon} color="green" label={t(label)} onPress={() => step(by)} style={style} />
  );

  return (
    <Section icon="calculator" title={t('catalogue.dose.title')}>
      <Text color="body">{t('catalogue.dose.perAcre', { dose: formatPack(t, details.dosePerAcre) })}</Text>
      <TextField
        label={t('catalogue.dose.area')}
        inputMode="decimal"
        maxLength={8}
        selectTextOnFocus
        value={field.typed}
        onChange={(typed) => change({ typed })}
        error={!need && field.typed ? t('catalogue.dose.badArea', { max: MAX_AREA }) : null}
        before={stepButton(-1, 'remove', 'catalogue.dose.less', styles.less)}
        after={stepButton(1, 'add', 'catalogue.dose.more', styles.more)}
        inputStyle={styles.area}
      />
      <ChipRow
        options={AREA_UNITS.map((unit) => ({ value: unit, label: t(`catalogue.dose.units.${unit}`) }))}
        value={field.unit}
        onChange={(unit) => change({ unit })}
      />
      {need && <Need need={need} card={card} />}
      {need && onSale && <IntoCart dose={dose} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  area: { textAlign: 'center', fontSize: type.price.fontSize },
  less: { marginLeft: -space.md },
  more: { marginRight: -space.md },
  need: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.forest,
  },
});
