import { commodityName } from '@haatbaat/domain/crops/commodities.js';
import { formatDay } from '@haatbaat/domain/dates.js';
import { priceWithUnit } from '@haatbaat/domain/prices/words.js';
import { indianDay } from '@haatbaat/domain/time.js';
import { Card, IconButton, IconDisc, PendingWrite, PictureRow, Pill, Text } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { DIRECTION_ICONS } from './AlertSheet.jsx';

/** What the button that opens the AlertSheet says. */
export function alertAction(t, alert) {
  if (!alert) return t('prices.alerts.set');
  return t(alert.firedAt ? 'prices.alerts.again' : 'prices.alerts.change');
}

function Status({ alert: { unsent, firedAt }, today }) {
  const t = useT();
  if (unsent) return <PendingWrite item={unsent} />;
  if (!firedAt) return <Pill dot tone="good" label={t('prices.alerts.watching')} />;
  return (
    <Pill
      icon="checkmark"
      label={t('prices.alerts.fired', { date: formatDay(t, indianDay(firedAt), today) })}
    />
  );
}

export function AlertCard({ alert, view, onRemove, children }) {
  const t = useT();
  const title = `${commodityName(t, alert.commodity)}, ${alert.market}`;
  return (
    <Card>
      <PictureRow
        align="flex-start"
        gap="xs"
        picture={
          <IconDisc name={DIRECTION_ICONS[alert.direction]} tone={alert.firedAt ? 'neutral' : 'good'} />
        }
        after={
          <IconButton
            icon="trash-outline"
            label={`${t('common.remove')}: ${title}`}
            onPress={() => onRemove(alert)}
          />
        }
      >
        <Text bold>{title}</Text>
        <Text color="body">
          {t(`prices.alerts.target.${alert.direction}`, {
            price: priceWithUnit(t, alert.targetPaise, view.unit),
          })}
        </Text>
        <Status alert={alert} today={view.today} />
      </PictureRow>
      {children}
    </Card>
  );
}
