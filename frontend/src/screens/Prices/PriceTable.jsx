import { commodityName } from '@haatbaat/domain/crops/commodities.js';
import { cropName } from '@haatbaat/domain/crops/index.js';
import { districtName } from '@haatbaat/domain/places/index.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import {
  Card,
  CropPicture,
  EmptyState,
  LinkRow,
  List,
  Stack,
  UpdatedLabel,
  usePullToRefresh,
} from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { Elsewhere } from './Elsewhere.jsx';
import { PriceFilters } from './PriceFilters.jsx';
import { QuoteCard } from './QuoteCard.jsx';
import { QuoteRow } from './QuoteRow.jsx';
import { usePriceTable } from './usePriceTable.js';

const Piece = memo(function Piece({ districtId, piece: { quotes, opens, closes }, view }) {
  const t = useT();
  const navigation = useNavigation();
  const [{ crop, commodity }] = quotes;
  return (
    <QuoteCard
      crop={crop}
      title={commodityName(t, commodity)}
      hint={t('prices.modal')}
      opens={opens}
      closes={closes}
    >
      {quotes.map((quote) => (
        <QuoteRow
          key={quote.id}
          quote={quote}
          view={view}
          onPress={() => navigation.navigate('Price', { districtId, seriesId: quote.id })}
        />
      ))}
    </QuoteCard>
  );
});

/** `onChange` takes changes to the `filter`, and to the `districtId`. */
export function PriceTable({
  district: { districtId, saved, quotes, view },
  filter,
  onChange,
  onChooseDistrict,
}) {
  const t = useT();
  const { pieces, soughtCrop, unquotedCrops } = usePriceTable(quotes, filter);
  const place = districtName(t, districtId);

  function whyEmpty() {
    if (soughtCrop) {
      const onPick = (picked) => onChange({ districtId: picked, market: undefined });
      return <Elsewhere districtId={districtId} crop={soughtCrop} today={view.today} onPick={onPick} />;
    }
    if (quotes.length > 0) {
      const action = {
        kind: 'secondary',
        label: t('prices.allMarkets'),
        onPress: () => onChange({ market: undefined }),
      };
      return <EmptyState icon="funnel-outline" title={t('prices.noneInMarket')} action={action} />;
    }
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t('prices.noPrices', { district: place })}
        hint={t('prices.noPricesHint')}
        action={{
          kind: 'secondary',
          icon: 'location-outline',
          label: t('prices.otherDistrict'),
          onPress: onChooseDistrict,
        }}
      />
    );
  }

  const header = (
    <Stack gap="sm">
      <PriceFilters quotes={quotes} unit={view.unit} filter={filter} onChange={onChange} />
      <UpdatedLabel saved={saved} />
      {unquotedCrops.length > 0 && (
        <Card>
          {unquotedCrops.map((crop) => (
            <LinkRow
              key={crop}
              picture={<CropPicture crop={crop} size={40} />}
              title={t('prices.noCropIn', { crop: cropName(t, crop), place })}
              hint={t('prices.seeElsewhere')}
              onPress={() => onChange({ crop })}
            />
          ))}
        </Card>
      )}
    </Stack>
  );
  return (
    <List
      data={pieces}
      renderItem={({ item }) => <Piece districtId={districtId} piece={item} view={view} />}
      initialNumToRender={3}
      maxToRenderPerBatch={1}
      windowSize={9}
      refreshControl={usePullToRefresh(saved.refresh)}
      ListHeaderComponent={header}
      ListEmptyComponent={whyEmpty()}
    />
  );
}
