import { createURL } from 'expo-linking';
import { openPaymentPage } from '../device/paymentPage';

export async function payOnline(session, { orderId, language }) {
  const { url } = await session.call('orders.pay', {
    orderId,
    language,
    returnUrl: createURL(`orders/${orderId}`),
  });
  await openPaymentPage(url);
}
