import { isUnderWay } from '@haatbaat/domain/orders/status.js';
import { arrivalText } from '@haatbaat/domain/orders/wording.js';
import { Icon, Row, Text } from '../../components/index.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../i18n/language.js';

/** The promised day of an order that is on its way. */
export function Arrival({ order }) {
  const t = useT();
  const today = useToday();
  if (!order.arrivesOn || !isUnderWay(order)) return null;
  const late = order.arrivesOn < today;
  return (
    <Row>
      <Icon name="calendar-outline" size={20} color={late ? 'warn' : 'green'} />
      <Text bold color={late ? 'warn' : 'body'}>
        {late ? t('orders.delivery.late') : arrivalText(t, order.arrivesOn)}
      </Text>
    </Row>
  );
}
