import { districtName } from '@haatbaat/domain/places/index.js';
import { watchKey } from '@haatbaat/domain/prices/alerts.js';
import { useState } from 'react';
import {
  Button,
  Card,
  EmptyState,
  Loading,
  SavedView,
  Screen,
  SwitchRow,
  Text,
  UpdatedLabel,
} from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { alertAction, AlertCard } from './AlertCard.jsx';
import { AlertSheet } from './AlertSheet.jsx';
import { PriceSummary } from './PriceSummary.jsx';
import { QuoteCard } from './QuoteCard.jsx';
import { QuoteRow } from './QuoteRow.jsx';
import { TrendChart } from './TrendChart.jsx';
import { useAlerts } from './useAlerts.js';
import { usePrice } from './usePrice.js';

export function PriceScreen({ navigation, route }) {
  const t = useT();
  const { districtId } = route.params;
  const { saved, quote, view, ...price } = usePrice(route.params);
  const alerts = useAlerts();
  const [settingAlert, setSettingAlert] = useState(false);

  if (!quote && saved.refreshing) return <Loading />;
  if (!quote) {
    const toTable = {
      icon: 'stats-chart',
      label: t('prices.title'),
      onPress: () => navigation.popTo('Info', { section: 'prices', districtId }),
    };
    return (
      <SavedView saved={saved}>
        {() => <EmptyState icon="stats-chart-outline" title={t('prices.noneInMarket')} action={toTable} />}
      </SavedView>
    );
  }

  const subject = { districtId, market: quote.market, commodity: quote.commodity };
  const alert = alerts.list.find((one) => watchKey(one) === watchKey(subject));
  return (
    // The key takes the member back to the top when they pick another market below.
    <Screen
      key={quote.id}
      onRefresh={price.refresh}
      footer={
        <Button icon="alarm-outline" label={alertAction(t, alert)} onPress={() => setSettingAlert(true)} />
      }
    >
      <UpdatedLabel onlyIfStale saved={saved} />
      <PriceSummary districtId={districtId} quote={quote} view={view} />
      {alert && <AlertCard alert={alert} view={view} onRemove={alerts.remove} />}
      <Card gap="sm">
        <Text role="heading" variant="heading">
          {t('prices.chart')}
        </Text>
        <SavedView saved={price.history}>{() => <TrendChart trend={price.trend} view={view} />}</SavedView>
        {price.trend?.hasGaps && (
          <Text variant="caption" color="secondary">
            {t('prices.chartGaps')}
          </Text>
        )}
      </Card>
      {price.isOwnDistrict && (
        <Card>
          <SwitchRow
            icon="star"
            title={t('prices.myMarket', { market: quote.market })}
            hint={t('prices.myMarketHint')}
            value={price.isOwnMarket}
            onChange={price.setOwnMarket}
          />
        </Card>
      )}
      <QuoteCard crop={quote.crop} title={t('prices.ranked', { district: districtName(t, districtId) })}>
        {price.ranked.map((other, index) => (
          <QuoteRow
            key={other.id}
            quote={other}
            view={view}
            rank={index + 1}
            selected={other.marketId === quote.marketId}
            onPress={() => navigation.setParams({ seriesId: other.id })}
          />
        ))}
      </QuoteCard>
      {settingAlert && (
        <AlertSheet
          subject={alert ?? subject}
          unit={view.unit}
          alerts={alerts}
          onClose={() => setSettingAlert(false)}
        />
      )}
    </Screen>
  );
}
