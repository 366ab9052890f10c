import { formatOrderNumber, isUnderWay } from '@haatbaat/domain/orders/status.js';
import { useT } from '../../i18n/language.js';
import { Action, Cell, Dialog, Panel, Table } from '../kit/index.js';
import { StatusPill } from '../../screens/Orders/Progress.jsx';

/** How a bulk move went for each order, the refusals first. */
export function MoveResults({ orders, results, onPrint, onClose }) {
  const t = useT();
  const numbers = new Map(orders.map(({ id, number }) => [id, formatOrderNumber(number)]));
  const rows = results
    .map((result) => ({ ...result, id: result.orderId }))
    .sort((a, b) => Boolean(b.error) - Boolean(a.error));
  const moved = results.flatMap(({ order }) => order ?? []);
  const columns = [
    { title: t('orders.order'), width: 100, draw: ({ id }) => <Cell bold text={numbers.get(id)} /> },
    {
      title: t('console.result'),
      draw: ({ order, error }) =>
        order ? (
          <StatusPill order={order} />
        ) : (
          <Cell
            color="danger"
            lines={0}
            text={t.error(error)}
            hint={error.values.status && t(`orders.steps.${error.values.status}.title`)}
          />
        ),
    },
  ];
  const buttons = (
    <>
      {moved.some(isUnderWay) && (
        <Action icon="print-outline" label={t('console.orders.print')} onPress={() => onPrint(moved)} />
      )}
      <Action kind="primary" label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Dialog
      title={t('console.today.stepsDone', { done: moved.length, total: results.length })}
      width={560}
      buttons={buttons}
      onClose={onClose}
    >
      <Panel>
        <Table label={t('console.result')} columns={columns} rows={rows} />
      </Panel>
    </Dialog>
  );
}
