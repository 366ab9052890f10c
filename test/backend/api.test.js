// Several calls in one request, through the running stack's `api` Function.
import { MAX_CALLS_TOGETHER } from '@haatbaat/domain/network.js';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { emulatorContext } from '../../dev/emulatorContext.js';
import { addresses } from '../../dev/environment.js';
import { addMember } from '../support/members.js';
import { openTestSession } from '../support/session.js';

const context = emulatorContext();
const MINE = { route: 'profile.mine' };
let session;

beforeAll(async () => {
  session = await openTestSession(context, (await addMember(context)).uid);
});
afterAll(() => session.close());

async function refusalOf(calls, token) {
  const headers = { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) };
  const body = JSON.stringify({ calls });
  const response = await fetch(`${addresses.functionsUrl}/api`, { method: 'POST', headers, body });
  return (await response.json()).error?.code;
}

test('each call of a request is admitted by itself, and an unchanged result is left out', async () => {
  const { tag, result } = await session.read(MINE);
  expect(result.profile.name).toBe('Asha More');
  const calls = [{ ...MINE, have: tag }, { route: 'console.today' }, { route: 'no.such' }, MINE];
  expect(await Promise.all(calls.map((call) => session.read(call).catch(({ code }) => code)))).toEqual([
    { tag },
    'access/denied',
    'route/unknown',
    { tag, result },
  ]);
});

test('a list of calls is refused from a visitor, past the limit, or malformed', async () => {
  expect(await refusalOf([MINE])).toBe('access/signed-out');
  for (const calls of [Array(MAX_CALLS_TOGETHER + 1).fill(MINE), [null], ['profile.mine'], '[]', MINE]) {
    expect(await refusalOf(calls, await session.getToken())).toBe('input/invalid');
  }
});
