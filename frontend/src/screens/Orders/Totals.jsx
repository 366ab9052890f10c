import { formatRupees } from '@haatbaat/domain/money.js';
import { FREE_DELIVERY_FROM_PAISE } from '@haatbaat/domain/orders/limits.js';
import { savingsOf, shortOfFreeDelivery } from '@haatbaat/domain/orders/totals.js';
import { Icon, Pill, ProgressBar, Row, Stack, Text } from '../../components/index.js';
import { useT } from '../../i18n/language.js';

export function AmountRow({ label, paise, strong }) {
  const amount = formatRupees(paise);
  return (
    <Row spread wrap accessible role="group" aria-label={`${label}: ${amount}`}>
      <Text variant={strong ? 'heading' : 'body'} color={strong ? 'text' : 'body'}>
        {label}
      </Text>
      <Text variant={strong ? 'price' : 'body'} color={strong ? 'green' : 'text'}>
        {amount}
      </Text>
    </Row>
  );
}

/** `sale` is anything with lines and their totals: a cart, an order or a share. */
export function Totals({ sale, totalLabel }) {
  const t = useT();
  const savings = savingsOf(sale.lines);
  return (
    <Stack gap="xs">
      <AmountRow label={t('orders.totals.subtotal')} paise={sale.subtotalPaise} />
      <AmountRow label={t('orders.totals.delivery')} paise={sale.deliveryPaise} />
      <AmountRow strong label={totalLabel ?? t('orders.totals.total')} paise={sale.totalPaise} />
      {savings > 0 && (
        <Pill
          tone="good"
          icon="pricetag"
          label={t('orders.totals.saved', { amount: formatRupees(savings) })}
        />
      )}
    </Stack>
  );
}

export function FreeDelivery({ subtotalPaise }) {
  const t = useT();
  const short = shortOfFreeDelivery(subtotalPaise);
  const text =
    short > 0 ? t('orders.delivery.short', { amount: formatRupees(short) }) : t('orders.delivery.free');
  return (
    <Stack gap="sm">
      <Row>
        <Icon name={short > 0 ? 'cube-outline' : 'checkmark-circle'} color="green" />
        <Text bold aria-live="polite" color={short > 0 ? 'text' : 'green'}>
          {text}
        </Text>
      </Row>
      <ProgressBar label={t('orders.totals.delivery')} fraction={subtotalPaise / FREE_DELIVERY_FROM_PAISE} />
    </Stack>
  );
}
