import { isUnderWay, movesFrom } from '@haatbaat/domain/orders/status.js';
import { useT } from '../../i18n/language.js';
import { Action } from '../kit/index.js';

export const MOVES = {
  packed: { icon: 'cube-outline', kind: 'primary' },
  shipped: { icon: 'bus-outline', kind: 'primary' },
  delivered: { icon: 'checkmark-done', kind: 'primary' },
  returned: { icon: 'return-up-back', kind: 'danger' },
  cancelled: { icon: 'close-circle-outline', kind: 'danger' },
};

/** A button for each move that at least one of the orders can make, and their slips. */
export function OrderButtons({ orders, actions }) {
  const t = useT();
  const possible = new Set(orders.flatMap(movesFrom));
  const toSend = orders.filter(isUnderWay);
  return (
    <>
      {Object.keys(MOVES)
        .filter((status) => possible.has(status))
        .map((status) => (
          <Action
            key={status}
            {...MOVES[status]}
            label={t(`console.actions.${status}`)}
            busy={status === 'packed' && actions.packing}
            onPress={() => actions.move(orders, status)}
          />
        ))}
      {toSend.length > 0 && (
        <Action
          icon="print-outline"
          label={t('console.orders.print')}
          onPress={() => actions.print(toSend)}
        />
      )}
    </>
  );
}
