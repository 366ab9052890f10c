import { formatRupees } from '@haatbaat/domain/money.js';
import { moveOrdersSchema } from '@haatbaat/domain/orders/schemas.js';
import { formatOrderNumber, isCash, movesFrom } from '@haatbaat/domain/orders/status.js';
import { sumOf } from '@haatbaat/domain/sumOf.js';
import { Text } from '../../components/index.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../i18n/language.js';
import { Checkbox, FormDialog, Input } from '../kit/index.js';
import { MOVES } from './OrderButtons.jsx';

/** Asks for what a move needs beside its `input` of orders and status. */
export function MoveDialog({ orders, input, onSubmit, onClose }) {
  const t = useT();
  const form = useForm({ schema: moveOrdersSchema, initialValues: input, onSubmit });
  const { status } = input;
  const label = t(`console.actions.${status}`);
  const cashOrders = orders.filter((order) => isCash(order) && movesFrom(order).includes(status));
  const cash = formatRupees(sumOf(cashOrders, ({ totalPaise }) => totalPaise));
  return (
    <FormDialog title={label} form={form} submit={{ ...MOVES[status], label }} onClose={onClose}>
      <Text color="body">
        {orders.length > 1
          ? t('console.selected', { number: orders.length })
          : `${t('orders.order')} ${formatOrderNumber(orders[0].number)}`}
      </Text>
      {status === 'shipped' && (
        <Input
          autoFocus
          label={t('console.actions.setTrackingNote')}
          hint={t('console.orders.trackingHint')}
          {...form.field('trackingNote')}
        />
      )}
      {status === 'delivered' && cashOrders.length > 0 && (
        <Checkbox
          autoFocus
          label={`${t('console.actions.collectCash')}: ${cash}`}
          {...form.field('cashCollected')}
        />
      )}
      {['cancelled', 'returned'].includes(status) && (
        <Input
          autoFocus
          label={t('console.reason')}
          hint={t('console.orders.reasonHint')}
          {...form.field('reason')}
        />
      )}
      {status === 'returned' && <Checkbox label={t('console.orders.restock')} {...form.field('restock')} />}
    </FormDialog>
  );
}
