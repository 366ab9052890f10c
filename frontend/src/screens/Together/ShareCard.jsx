import { formatRupees } from '@haatbaat/domain/money.js';
import { Avatar, Card, Divider, PictureRow, Text } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { OrderLine } from '../Orders/OrderLine.jsx';
import { AmountRow } from '../Orders/Totals.jsx';
import { nameOf } from './wording.js';

/** Another person's lines, and what they come to. `after` sits beside the name. */
export function ShareCard({ shared, share, after, children }) {
  const t = useT();
  const member = shared.members[share.uid];
  const name = nameOf(t, shared, share.uid);
  return (
    <Card role="group" aria-label={name}>
      <PictureRow
        picture={<Avatar name={member?.name} photoUrl={member?.photoUrl} size={48} />}
        after={after}
      >
        <Text bold>{name}</Text>
        <Text variant="price" color="green">
          {formatRupees(share.totalPaise)}
        </Text>
      </PictureRow>
      <Divider />
      {share.lines.map((line) => (
        <OrderLine key={line.productId} line={line} />
      ))}
      {share.deliveryPaise > 0 && (
        <AmountRow label={t('orders.totals.delivery')} paise={share.deliveryPaise} />
      )}
      {children}
    </Card>
  );
}
