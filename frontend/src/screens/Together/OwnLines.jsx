import { lineFor } from '@haatbaat/domain/orders/lines.js';
import { useState } from 'react';
import { Button, Divider, PendingWrite, Section } from '../../components/index.js';
import { ProductSheet } from '../../components/ProductSheet.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useCart } from '../../hooks/useCart.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { takeFromCart } from '../../services/orders/cart.js';
import { addToShare } from '../../services/together/sharedOrders.js';
import { toastError } from '../../stores/feedback.js';
import { EditableLine, OrderLine } from '../Orders/OrderLine.jsx';
import { AmountRow } from '../Orders/Totals.jsx';

/** The member's own part of a shared order that is not placed yet. */
export function OwnLines({ shared, unsent }) {
  const t = useT();
  const session = useSession();
  const cart = useCart();
  const [picking, setPicking] = useState(false);
  const share = shared.shares.find(({ uid }) => uid === session.uid);
  const open = shared.phase === 'open';
  const Line = open ? EditableLine : OrderLine;

  const add = (line) => addToShare(session, shared.id, [line]).catch(toastError);

  const bringCart = useAction(
    async () => {
      await addToShare(session, shared.id, cart.lines);
      await takeFromCart(session, cart.lines);
    },
    { onError: toastError },
  );

  if (!open && !share) return <PendingWrite item={unsent} />;
  return (
    <Section icon="basket-outline" title={t('together.ownItems')}>
      {share?.lines.map((line) => (
        <Line key={line.productId} line={line} onStep={(qty) => add({ ...line, qty })} />
      ))}
      {open && (
        <Button
          kind={share || shared.isHost ? 'secondary' : 'primary'}
          icon="add"
          label={t('together.addItem')}
          onPress={() => setPicking(true)}
        />
      )}
      {open && cart.count > 0 && (
        <Button
          kind="secondary"
          icon="cart-outline"
          label={t('together.bringCart')}
          onPress={bringCart.run}
        />
      )}
      {share && (
        <>
          <Divider />
          {share.deliveryPaise > 0 && (
            <AmountRow label={t('orders.totals.delivery')} paise={share.deliveryPaise} />
          )}
          <AmountRow strong label={t('together.ownShare')} paise={share.totalPaise} />
        </>
      )}
      <PendingWrite item={unsent} />
      {picking && (
        <ProductSheet
          title={t('together.addItem')}
          onClose={() => setPicking(false)}
          onPick={(card) => add(lineFor(card, 1))}
        />
      )}
    </Section>
  );
}
