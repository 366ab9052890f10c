// The `Payments` adapter for the stand-in gateway.
import { addresses } from '../environment.js';
import { postJson } from '../frontend/postJson.js';
import { sign, SIGNATURE_HEADER } from './signature.js';

const GATEWAY_URL = `${addresses.devPageUrl}/gateway`;

export const payments = {
  async start({ reference, amountPaise, returnUrl }) {
    const attempt = JSON.stringify({ reference, amountPaise, returnUrl });
    return { url: `${GATEWAY_URL}/pay?${new URLSearchParams({ attempt, signature: sign(attempt) })}` };
  },

  verify: async ({ body, headers }) => (headers[SIGNATURE_HEADER] === sign(body) ? JSON.parse(body) : null),

  async refund(refund) {
    await postJson(`${GATEWAY_URL}/refunds.json`, refund);
    return { done: true };
  },
};
