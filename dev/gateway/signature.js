import { createHmac } from 'node:crypto';

export const SIGNATURE_HEADER = 'x-gateway-signature';

export const sign = (text) =>
  createHmac('sha256', 'a secret of the stand-in gateway').update(text).digest('hex');

/** A callback as the stand-in gateway sends it. */
export function signedCallback(answer) {
  const body = Buffer.from(JSON.stringify(answer));
  return { body, headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: sign(body) } };
}
