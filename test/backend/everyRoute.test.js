import { staffTranslator } from '@haatbaat/backend/services/console/staffMail.js';
import { routes } from '@haatbaat/backend/routes/index.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { parse } from '@haatbaat/domain/fields.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { testShop } from '../support/shop.js';
import { consoleRoutes } from './table/consoleRoutes.js';
import { ODD_VALUES, pathsIn, withPart } from './table/malformed.js';
import { memberRoutes } from './table/memberRoutes.js';
import { placesChanged, tracesOf } from './table/traces.js';
import { buildVillage, SECRETS } from './table/village.js';

const backend = testShop();
const { call } = backend;
let village = {};

const table = () =>
  Object.entries({ ...memberRoutes(village), ...consoleRoutes() }).map(
    ([name, [access, input, refusal]]) => ({ name, access, input, refusal }),
  );
const rowsFor = (...accesses) => table().filter(({ access }) => accesses.includes(access));

/** `ok`, the code of a refusal that has a wording, or else the error itself. */
async function outcomeOf(work) {
  try {
    await work();
    return 'ok';
  } catch (error) {
    return error instanceof AppError && staffTranslator.has(`errors.${error.code}`) ? error.code : error;
  }
}

async function expectRefusals(uid, rows, origin) {
  const before = await tracesOf(backend);
  const outcomes = await Promise.all(
    rows.map(async ({ name, input }) => [name, await outcomeOf(() => call(uid, name, input, origin))]),
  );
  expect(outcomes).toEqual(rows.map(({ name, refusal }) => [name, refusal]));
  expect(placesChanged(before, await tracesOf(backend))).toEqual([]);
}

beforeAll(async () => {
  village = await buildVillage(backend);
});

test('the table has a row for each route, and agrees on who may call it', () => {
  expect(Object.fromEntries(table().map(({ name, access }) => [name, access]))).toEqual(
    Object.fromEntries([...routes].map(([name, { access }]) => [name, access])),
  );
});

test.each([
  [null, 'access/signed-out', ['signedIn', 'evenSuspended', 'member', 'expert', 'operator']],
  ['deleted', 'access/signed-out', ['member', 'expert', 'operator']],
  ['suspended', 'access/suspended', ['member', 'expert', 'operator']],
  ['owner', 'access/denied', ['expert', 'operator']],
  ['expert', 'access/denied', ['operator']],
  ['operator', 'access/denied', ['expert']],
])('%s gets %s from the routes for %j, and changes nothing', (uid, refusal, accesses) =>
  expectRefusals(
    uid,
    rowsFor(...accesses).map((row) => ({ ...row, refusal })),
  ),
);

test.each(['owner', 'operator'])(
  "the %s's signed-out phone is refused by all but the reading routes",
  async (uid) => {
    await backend.context.db.doc(`accounts/${uid}`).update({ signInsFromSec: 1000 });
    const rows = [...rowsFor('evenSuspended', 'member', 'expert', 'operator'), { name: 'profile.mine' }];
    await expectRefusals(
      uid,
      rows.map((row) => ({ ...row, refusal: 'access/signed-out' })),
      { signedInSec: 999 },
    );
    expect(await call(uid, 'profile.mine', {}, { signedInSec: 1000 })).toHaveProperty('account');
  },
);

describe("with the owner's ids, a stranger", () => {
  test('is refused, and changes nothing', () =>
    expectRefusals(
      'stranger',
      table().filter(({ refusal }) => refusal),
    ));

  test('learns no number, address or private word from the other routes', async () => {
    const open = rowsFor('anyone', 'signedIn', 'evenSuspended', 'member').filter(
      ({ input, refusal }) => input && !refusal,
    );
    for (const { name, input } of open) {
      const reply = JSON.stringify(await call('stranger', name, input));
      expect(
        SECRETS.filter((secret) => reply.includes(secret)),
        name,
      ).toEqual([]);
    }
  });
});

describe('its rightful caller is served, and gets a clear code for malformed input:', () => {
  const CALLERS = { expert: 'expert', operator: 'operator' };
  const REFUSED_FOR_NOW = {
    'signIn.verifyCode': 'sign-in/code-expired',
    'account.delete': 'account/open-orders',
  };

  test.each(table().map(({ name }) => name))('%s', async (name) => {
    const row = () => table().find((one) => one.name === name);
    const send = (input) => call(CALLERS[row().access] ?? 'owner', name, input);
    expect(await outcomeOf(() => send(row().input))).toBe(REFUSED_FOR_NOW[name] ?? 'ok');

    const { input: schema } = routes.get(name);
    const [tried, unclear] = [new Set(), []];
    const isNew = (clean) => !tried.has(JSON.stringify(clean)) && tried.add(JSON.stringify(clean));
    for (const path of schema ? pathsIn(row().input) : []) {
      for (const odd of ODD_VALUES) {
        const input = withPart(row().input, path, odd);
        // Most is stopped by the schema or cleaned to the same, which can be seen without the database.
        const outcome = await outcomeOf(() => isNew(parse(schema, input ?? {})) && send(input));
        if (outcome instanceof Error)
          unclear.push(
            `${path.join('.')} = ${JSON.stringify(odd)?.slice(0, 30)}: ${outcome.message.slice(0, 120)}`,
          );
      }
    }
    expect(unclear).toEqual([]);
  });
});
