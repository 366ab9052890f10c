import { formatDates } from '@haatbaat/domain/dates.js';
import { Notice, Row } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { Action } from '../kit/index.js';

const ORDERS_OFFERED = { 'month-first': ['monthFirst'], 'date-order': ['monthFirst', 'dayFirst'] };

/** The ways to read a file that was refused for the order of its day and month. */
export function DateOrderChoices({ checked: { refusal }, choose }) {
  const t = useT();
  const orders = ORDERS_OFFERED[refusal?.code];
  if (!orders) return null;
  return (
    <Row>
      {orders.map((order) => (
        <Action
          key={order}
          icon="calendar-outline"
          label={t(`console.imports.${order}`)}
          onPress={() => choose({ [order]: true })}
        />
      ))}
    </Row>
  );
}

/** A file with day and month swapped can look sound in every other way. */
export function DatesUnderstood({ checked: { ready } }) {
  const t = useT();
  if (!ready[0]?.date) return null;
  const days = ready.map(({ date }) => date);
  return (
    <Notice icon="calendar-outline" text={t('console.imports.dates', { dates: formatDates(t, days) })} />
  );
}
