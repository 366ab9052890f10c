import { useState } from 'react';
import { Button, EmptyState, SavedView, Screen, UpdatedLabel } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { alertAction, AlertCard } from './AlertCard.jsx';
import { AlertSheet } from './AlertSheet.jsx';
import { useAlerts } from './useAlerts.js';
import { useView } from './useView.js';

export function AlertsScreen({ navigation }) {
  const t = useT();
  const alerts = useAlerts();
  const view = useView();
  const [editing, setEditing] = useState(null);

  const cards = alerts.list.map((alert) => (
    <AlertCard key={alert.slot} alert={alert} view={view} onRemove={alerts.remove}>
      <Button
        kind="secondary"
        icon="alarm-outline"
        label={alertAction(t, alert)}
        onPress={() => setEditing(alert)}
      />
    </AlertCard>
  ));
  const none = (
    <EmptyState
      icon="alarm-outline"
      title={t('prices.alerts.none')}
      hint={t('prices.alerts.noneHint')}
      action={{
        icon: 'stats-chart',
        label: t('prices.title'),
        onPress: () => navigation.popTo('Info', { section: 'prices' }),
      }}
    />
  );
  return (
    <Screen onRefresh={alerts.saved.refresh}>
      <UpdatedLabel onlyIfStale saved={alerts.saved} />
      <SavedView saved={alerts.saved}>{() => (cards.length > 0 ? cards : none)}</SavedView>
      {editing && (
        <AlertSheet subject={editing} unit={view.unit} alerts={alerts} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
