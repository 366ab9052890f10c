import { inLanguage } from '@haatbaat/domain/languages.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { lineRefundSchema, trackingNoteSchema } from '@haatbaat/domain/orders/schemas.js';
import { refundableQty } from '@haatbaat/domain/orders/status.js';
import { lineDetail } from '@haatbaat/domain/orders/wording.js';
import { Notice } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { useNewId } from '../hooks/useNewId.js';
import { useSendForm } from '../hooks/useSendForm.js';
import { FormDialog, Input, Select } from '../kit/index.js';

export function TrackingDialog({ order: { id: orderId, trackingNote }, onClose }) {
  const t = useT();
  const form = useSendForm('setTrackingNote', {
    schema: trackingNoteSchema,
    initialValues: { orderId, trackingNote },
    onDone: onClose,
  });
  const label = t('console.actions.setTrackingNote');
  return (
    <FormDialog title={label} form={form} onClose={onClose}>
      <Input
        autoFocus
        hideLabel
        label={label}
        hint={t('console.orders.trackingHint')}
        {...form.field('trackingNote')}
      />
    </FormDialog>
  );
}

export function RefundDialog({ order, onClose }) {
  const t = useT();
  const lines = order.lines.filter((line) => refundableQty(order, line) > 0);
  const form = useSendForm('refundLine', {
    schema: lineRefundSchema,
    initialValues: { orderId: order.id, requestId: useNewId(), productId: lines[0].productId, qty: 1 },
    onDone: onClose,
  });
  const line = lines.find(({ productId }) => productId === form.values.productId);
  const quantities = Array.from({ length: refundableQty(order, line) }, (_, index) => ({
    value: index + 1,
    label: index + 1,
  }));
  const label = t('console.actions.refundLine');
  return (
    <FormDialog title={label} form={form} submit={{ label }} onClose={onClose}>
      <Select
        autoFocus
        label={t('console.products.product')}
        options={lines.map((one) => ({
          value: one.productId,
          label: `${inLanguage(one.name, t.language)} · ${lineDetail(t, one)}`,
        }))}
        value={line.productId}
        onChange={(productId) => form.set({ productId, qty: 1 })}
      />
      <Select label={t('console.orders.quantity')} width={140} options={quantities} {...form.field('qty')} />
      <Notice
        text={t(`console.orders.refundBy.${order.payMethod}`, {
          amount: formatRupees(line.pricePaise * form.values.qty),
        })}
      />
    </FormDialog>
  );
}
