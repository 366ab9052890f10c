// The address that the payment gateway calls. Any status but 200 makes a gateway call again.
import { takeCallback } from './services/orders/payments.js';

export const createPaymentCallback = (context) => async (request, response) => {
  if (!context.payments) return response.sendStatus(404);
  if (request.method !== 'POST') return response.set('Allow', 'POST').sendStatus(405);
  try {
    // A signature covers the bytes as they were sent, not the parsed body.
    const { rawBody: body = Buffer.alloc(0), headers } = request;
    return response.sendStatus((await takeCallback(context, { body, headers })) ? 200 : 401);
  } catch (error) {
    context.log.error('A payment callback failed', error);
    return response.sendStatus(500);
  }
};
