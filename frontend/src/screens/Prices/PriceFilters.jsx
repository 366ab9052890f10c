import { commodityName } from '@haatbaat/domain/crops/commodities.js';
import { CROP_IDS, cropName, cropWords } from '@haatbaat/domain/crops/index.js';
import { commodityLists } from '@haatbaat/domain/prices/board.js';
import { PRICE_UNITS } from '@haatbaat/domain/prices/units.js';
import { useState } from 'react';
import { Chip, ChipRow, CropPicture, SelectSheet } from '../../components/index.js';
import { useMember } from '../../hooks/useMember.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { savePreferences } from '../../services/profile/member.js';
import { choose } from '../../stores/feedback.js';

/** What the district trades, and then the other crops, which lead to places that have them. */
function commodityOptions(t, quotes, ownCrops) {
  const look = (crop, ...words) => ({
    picture: <CropPicture crop={crop} size={32} />,
    words: [...words, ...cropWords(crop)],
  });
  const traded = commodityLists(quotes, ownCrops).map(([{ commodityId, commodity, crop }]) => ({
    value: commodityId,
    filter: { commodity: commodityId },
    label: commodityName(t, commodity),
    ...look(crop, commodity),
  }));
  const others = CROP_IDS.filter((crop) => quotes.every((quote) => quote.crop !== crop)).map((crop) => ({
    value: `crop/${crop}`,
    filter: { crop },
    label: cropName(t, crop),
    hint: t('prices.noPrice'),
    ...look(crop),
  }));
  return [...traded, ...others];
}

function marketOptions(quotes) {
  const names = new Map(quotes.map(({ marketId, market }) => [marketId, market]));
  return [...names.keys()]
    .sort()
    .map((market) => ({ value: market, filter: { market }, label: names.get(market) }));
}

function FilterChip({ title, chosen, value = '', listOptions, onChange }) {
  const t = useT();
  const [options, setOptions] = useState([]);
  const [open, setOpen] = useState(false);
  function show() {
    setOptions([{ value: '', label: t('common.all') }, ...listOptions()]);
    setOpen(true);
  }
  return (
    <>
      <Chip
        role="button"
        label={chosen ?? title}
        aria-label={`${title}: ${chosen ?? t('common.all')}`}
        after="chevron-down"
        selected={Boolean(chosen)}
        onPress={show}
      />
      <SelectSheet
        visible={open}
        title={title}
        options={options}
        value={value}
        onClose={() => setOpen(false)}
        onChange={(picked) => onChange(options.find((option) => option.value === picked).filter)}
      />
    </>
  );
}

export function PriceFilters({ quotes, unit, filter: { crop, commodity, market }, onChange }) {
  const t = useT();
  const session = useSession();
  const { crops } = useMember().profile;
  const quoted = quotes.find((quote) => quote.commodityId === commodity);

  async function chooseUnit() {
    const options = PRICE_UNITS.map((value) => ({
      value,
      label: t(`prices.units.${value}`),
      icon: value === unit ? 'checkmark-circle' : 'scale-outline',
    }));
    const priceUnit = await choose({ title: t('prices.unit'), options });
    if (priceUnit) await savePreferences(session, { priceUnit });
  }
  return (
    <ChipRow options={[]}>
      <FilterChip
        title={t('prices.commodity')}
        chosen={crop ? cropName(t, crop) : quoted && commodityName(t, quoted.commodity)}
        value={crop ? `crop/${crop}` : commodity}
        listOptions={() => commodityOptions(t, quotes, crops)}
        onChange={(picked) => onChange({ crop: picked?.crop, commodity: picked?.commodity })}
      />
      <FilterChip
        title={t('prices.market')}
        chosen={quotes.find((quote) => quote.marketId === market)?.market}
        value={market}
        listOptions={() => marketOptions(quotes)}
        onChange={(picked) => onChange({ market: picked?.market })}
      />
      <Chip
        role="button"
        label={`₹${t(`prices.per.${unit}`)}`}
        aria-label={`${t('prices.unit')}: ${t(`prices.units.${unit}`)}`}
        after="chevron-down"
        onPress={chooseUnit}
      />
    </ChipRow>
  );
}
