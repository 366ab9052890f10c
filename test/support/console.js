import { randomUUID } from 'node:crypto';
import { placeOrder } from '@haatbaat/backend/services/orders/place.js';
import { totalsOf } from '@haatbaat/domain/orders/totals.js';
import { findDistrict } from '@haatbaat/domain/places/index.js';
import { execaNode } from 'execa';
import { inProject, stackEnvironment } from '../../dev/environment.js';
import { field } from './app.js';
import { codeSentTo } from './inbox.js';

export const runFirstOperator = (mobile, env) =>
  execaNode(inProject('backend/scripts/first-operator.js'), [mobile], {
    env: { ...stackEnvironment, ...env },
    reject: false,
  });

/** Orders a product in cash, to the member's own village. */
export function orderInCash(context, { uid, name, phone, village, districtId }, product, qty = 1) {
  const { stateId } = findDistrict(districtId);
  return placeOrder(context, uid, {
    orderId: randomUUID(),
    lines: [{ productId: product.id, qty }],
    address: { name, mobile: phone, village, landmark: '', stateId, districtId, pin: '422303' },
    payMethod: 'cod',
    totalPaise: totalsOf([{ ...product, qty }]).totalPaise,
  });
}

export const DESK = { viewport: { width: 1366, height: 768 } };

export async function signInToConsole(page, phone) {
  await page.goto('/console');
  await field(page, 'Mobile number').fill(phone);
  await page.keyboard.press('Enter');
  await field(page, '6-digit code').waitFor();
  await field(page, '6-digit code').fill(await codeSentTo(phone));
  await field(page, '6-digit code').waitFor({ state: 'detached' });
}

export const openPage = (page, name) =>
  page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
