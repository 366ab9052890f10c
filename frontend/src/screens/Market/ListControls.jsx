import { SORTS } from '@haatbaat/domain/catalogue/arrange.js';
import { CROP_IDS, cropName } from '@haatbaat/domain/crops/index.js';
import { groupDigits } from '@haatbaat/domain/money.js';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { cropOption } from '../../components/cropOption.jsx';
import {
  Chip,
  ChipRow,
  IconDisc,
  Notice,
  Row,
  SelectSheet,
  Stack,
  Text,
  UpdatedLabel,
} from '../../components/index.js';
import { useMember } from '../../hooks/useMember.js';
import { useT } from '../../i18n/language.js';
import { choose } from '../../stores/feedback.js';

const SORT_ICONS = {
  best: 'star-outline',
  cheapest: 'arrow-down',
  dearest: 'arrow-up',
  discount: 'pricetag-outline',
};

/** Offers the crops that something is sold for, the member's own first. */
function CropFilter({ cards, value, onChange }) {
  const t = useT();
  const { crops: own } = useMember().profile;
  const [open, setOpen] = useState(false);
  const options = useMemo(() => {
    const sold = new Set(cards.flatMap(({ crops }) => crops));
    const crops = [...new Set([...own, ...CROP_IDS])].filter((id) => sold.has(id));
    return [
      { value: null, label: t('catalogue.allCrops'), picture: <IconDisc name="grid" size={40} /> },
      ...crops.map((id) => cropOption(t, id)),
    ];
  }, [t, cards, own]);

  return (
    <>
      <Chip
        role="button"
        icon="leaf-outline"
        after="chevron-down"
        label={value ? cropName(t, value) : t('catalogue.allCrops')}
        selected={Boolean(value)}
        onPress={() => setOpen(true)}
      />
      <SelectSheet
        visible={open}
        title={t('catalogue.crop')}
        onClose={() => setOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

/** What stands over the list: how many products it has, how old it is, the crop filter and the order. */
export function ListControls({ market: { catalogue, cards, waiting, choices, change } }) {
  const t = useT();
  const sorted = choices.sort !== 'best';

  async function askForSort() {
    const options = SORTS.map((id) => ({
      value: id,
      label: t(`catalogue.sorts.${id}`),
      icon: SORT_ICONS[id],
    }));
    const sort = await choose({ title: t('catalogue.sort'), options });
    if (sort) change({ sort });
  }

  return (
    <Stack gap="sm">
      <ChipRow options={[]}>
        <CropFilter cards={catalogue.cards} value={choices.crop} onChange={(crop) => change({ crop })} />
        <Chip
          role="button"
          icon="swap-vertical"
          after="chevron-down"
          label={t(sorted ? `catalogue.sorts.${choices.sort}` : 'catalogue.sort')}
          selected={sorted}
          onPress={askForSort}
        />
      </ChipRow>
      <Row spread wrap gap="none">
        <Text bold variant="caption" color="body" aria-live="polite">
          {waiting ? '' : t('catalogue.count', { count: cards.length, total: groupDigits(cards.length) })}
        </Text>
        <UpdatedLabel saved={catalogue} style={styles.updated} />
      </Row>
      {catalogue.data.more && (
        <Notice tone="neutral" icon="hourglass-outline" text={t('catalogue.partial')} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  updated: { maxWidth: '100%' },
});
