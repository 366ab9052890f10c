// The three HTTPS Functions of the running stack, as a client on the internet meets them.
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { emulatorContext } from '../../dev/emulatorContext.js';
import { addresses } from '../../dev/environment.js';
import { payments } from '../../dev/gateway/payments.js';
import { signedCallback } from '../../dev/gateway/signature.js';
import { addMember } from '../support/members.js';
import { addOrder } from '../support/orders.js';
import { addProduct } from '../support/products.js';

const context = emulatorContext();
const JSON_TYPE = { 'Content-Type': 'application/json' };
const tokens = { forger: 'made-up' };
let order;

async function idTokenOf({ uid }) {
  const response = await fetch(
    `http://${addresses.authHost}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`,
    {
      method: 'POST',
      headers: JSON_TYPE,
      body: JSON.stringify({ token: await context.auth.createCustomToken(uid), returnSecureToken: true }),
    },
  );
  return (await response.json()).idToken;
}

beforeAll(async () => {
  const [buyer, member, suspended] = await Promise.all(
    [{}, {}, { suspended: true }].map((details) => addMember(context, details)),
  );
  [tokens.member, tokens.suspended] = await Promise.all([member, suspended].map(idTokenOf));
  order = await addOrder({ ...context, payments }, buyer.uid, [[await addProduct(context)]], {
    payMethod: 'online',
  });
});
afterAll(() => context.db.terminate());

describe('api', () => {
  const asking = (route, input) => () => ({ route, input });

  test.each([
    ['a visitor', 'visitor', asking('profile.mine'), 401, 'access/signed-out'],
    ['a made-up token', 'forger', asking('profile.mine'), 401, 'access/signed-out'],
    ['the wrong role', 'member', asking('console.today'), 403, 'access/denied'],
    [
      'a suspended member',
      'suspended',
      asking('friends.request', { uid: 'anybody' }),
      403,
      'access/suspended',
    ],
    [
      "somebody else's order",
      'member',
      () => ({ route: 'orders.get', input: { orderId: order.id } }),
      400,
      'order/not-found',
    ],
    [
      'a path for an id',
      'member',
      asking('orders.get', { orderId: '../shop/settings' }),
      400,
      'input/invalid',
    ],
    ['a list for its input', 'member', asking('orders.get', [1]), 400, 'input/invalid'],
    ['an unknown route', 'member', asking('constructor'), 404, 'route/unknown'],
    ['a list for a request', 'member', () => [], 404, 'route/unknown'],
  ])('refuses %s', async (_, caller, request, status, code) => {
    const response = await fetch(`${addresses.functionsUrl}/api`, {
      method: 'POST',
      headers: { ...JSON_TYPE, ...(tokens[caller] && { Authorization: `Bearer ${tokens[caller]}` }) },
      body: JSON.stringify(request()),
    });
    expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
  });
});

describe('paymentCallback', () => {
  const paid = (changes) =>
    signedCallback({
      outcome: 'paid',
      reference: `${order.number}-P1`,
      paymentRef: 'pay-1',
      amountPaise: order.totalPaise,
      ...changes,
    });

  test.each([
    ['a GET', () => ({ method: 'GET' }), 405],
    ['no body', () => ({}), 401],
    ['no signature', () => ({ ...paid(), headers: JSON_TYPE }), 401],
    ["another callback's signature", () => ({ ...paid(), headers: paid({ amountPaise: 1 }).headers }), 401],
    ['an order that is not ours', () => paid({ reference: '../shop/settings' }), 200],
    ['an outcome that means nothing to us', () => paid({ outcome: 'authorised' }), 200],
  ])('leaves the order unpaid after %s', async (_, request, status) => {
    const response = await fetch(`${addresses.functionsUrl}/paymentCallback`, {
      method: 'POST',
      ...request(),
    });
    const stored = await context.db.doc(`orders/${order.id}`).get();
    expect([response.status, stored.get('status')]).toEqual([status, 'placed']);
  });
});

describe('lite', () => {
  test.each([
    ['a guessed secret', () => order.userId],
    ['an id that Firestore reserves', () => '__id__'],
  ])('sends a cookie with %s to sign in', async (_, uid) => {
    const response = await fetch(`${addresses.functionsUrl}/lite/order?id=${order.id}`, {
      headers: { Cookie: `__session=en.${order.address.districtId}.guess.${uid()}` },
      redirect: 'manual',
    });
    expect([response.status, response.headers.get('Location')]).toEqual([
      303,
      expect.stringContaining('/sign-in'),
    ]);
  });
});
