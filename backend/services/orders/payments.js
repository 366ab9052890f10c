import { AppError } from '@haatbaat/domain/errors.js';
import { linkTo } from '@haatbaat/domain/links.js';
import { startAttempt, switchToCash, takeAnswer } from '@haatbaat/domain/orders/payment.js';
import { admitOrder } from './openOrders.js';
import { readShop } from './shop.js';
import { changeOrder, orderIdOf } from './store.js';

/** An attempt is known to the gateway as `<order number>-P<attempt>`. */
const REFERENCE = /^(\d{8})-P(\d+)$/;

const ON_THIS_DEVICE = /^(haatbaat:|exp:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?\/)/;

/** A payment page can be passed to somebody else, so it must not lead on to a site of the buyer's choosing. */
function safeReturnUrl({ settings }, { orderId, returnUrl }) {
  const isOurs = ON_THIS_DEVICE.test(returnUrl) || returnUrl.startsWith(linkTo(settings, ''));
  return isOurs ? returnUrl : linkTo(settings, `orders/${orderId}`);
}

/** Opens another attempt to pay, and gives `{ url }`, the gateway's page for it. */
export async function startPayment(context, uid, { orderId, returnUrl, language }) {
  const { payments, log } = context;
  if (!payments) throw new AppError('payment/off');
  const { number, attempt, totalPaise, holdUntil } = await changeOrder(
    context,
    { orderId, owner: uid },
    startAttempt,
  );
  try {
    const reference = `${number}-P${attempt}`;
    const { url } = await payments.start({
      reference,
      amountPaise: totalPaise,
      expiresAt: holdUntil,
      returnUrl: safeReturnUrl(context, { orderId, returnUrl }),
      language,
    });
    return { url };
  } catch (error) {
    log.error('The gateway did not start a payment', error);
    throw new AppError('payment/unavailable');
  }
}

export const payInCashInstead = (context, uid, { orderId }) =>
  changeOrder(context, { orderId, owner: uid }, async (before, now, batch) => {
    const order = switchToCash(before, now);
    if (order === before) return order;
    const [shop, buyer] = await Promise.all([readShop(context), context.db.doc(`buyers/${uid}`).get()]);
    await admitOrder(context, batch, { buyer, shop, order });
    return order;
  });

/** Takes a callback's `{ body, headers }`, and gives whether it really came from the gateway. */
export async function takeCallback(context, request) {
  const answer = await context.payments.verify(request);
  if (!answer) return false;
  const { outcome, reference, paymentRef, amountPaise } = answer;
  if (!['paid', 'failed'].includes(outcome)) return true;

  const paid = outcome === 'paid';
  if (paid && !(paymentRef && Number.isSafeInteger(amountPaise) && amountPaise > 0)) {
    throw new Error(`The payments adapter gave no paymentRef or no whole amountPaise for ${reference}.`);
  }
  const [, number, attempt] = REFERENCE.exec(reference) ?? [];
  const orderId = number && (await orderIdOf(context, number));
  if (orderId) {
    const verified = { paid, attempt: Number(attempt), paymentRef, amountPaise };
    await changeOrder(context, { orderId }, (order, now) => takeAnswer(order, verified, now));
  } else {
    context.log.warn('A payment callback names no order of ours', { reference, paymentRef });
  }
  return true;
}
