import { randomUUID } from 'node:crypto';
import { directOrigin, hostedOrigin } from '@haatbaat/backend/middleware/origin.js';
import { DAY, indianDay, MINUTE, SECOND } from '@haatbaat/domain/time.js';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { testBackend } from '../support/backend.js';
import { addMember, unusedPhone } from '../support/members.js';

const { context, call, clock, sent } = testBackend();

const outcome = (request) =>
  request.then(
    () => 'ok',
    ({ code }) => code,
  );
const verify = (phone, code) => call(null, 'signIn.verifyCode', { phone, code });
const otherThan = (code, by = 1) => String((Number(code) + by) % 1e6).padStart(6, '0');
const count = (outcomes, wanted) => outcomes.filter((one) => one === wanted).length;

async function askCode(phone) {
  clock.advance(31 * SECOND);
  await call(null, 'signIn.sendCode', { phone, language: 'hi' });
  return sent.sms.at(-1).variables.code;
}

test('a code goes out by template, is stored hashed, and works once', async () => {
  const phone = unusedPhone();
  const code = await askCode(phone);
  expect(sent.sms.at(-1)).toEqual({
    to: phone,
    templateId: 'sign-in-code',
    language: 'hi',
    variables: { code: expect.stringMatching(/^\d{6}$/), minutes: 10 },
  });
  const stored = (await context.db.doc(`signInCodes/${phone}`).get()).data();
  expect(stored.hash).toHaveLength(32);
  expect(Object.values(stored).map(String)).not.toContain(code);

  const twice = await Promise.all([outcome(verify(phone, code)), outcome(verify(phone, code))]);
  expect(twice.sort()).toEqual(['ok', 'sign-in/code-expired']);
});

test('every spelling of a number is one account, whose id is not the number', async () => {
  const uids = new Set();
  for (const typed of ['9876543210', '098765 43210', '+91 98765-43210', '९८७६५४३२१०']) {
    const inTamilDigits = (await askCode(typed)).replace(/\d/g, (digit) => '௦௧௨௩௪௫௬௭௮௯'[digit]);
    const { uid, member } = await verify(typed, inTamilDigits);
    expect(member).toMatchObject({ account: { phone: '9876543210', role: 'member' }, profile: null });
    uids.add(uid);
  }
  expect([...uids]).toEqual([expect.not.stringContaining('9876543210')]);
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [unusedPhone(), unusedPhone()];
  const [lateCode, earlyCode] = [await askCode(late), await askCode(early)];
  clock.advance(9 * MINUTE);
  expect(await outcome(verify(early, earlyCode))).toBe('ok');
  clock.advance(30 * SECOND);
  expect(await outcome(verify(late, lateCode))).toBe('sign-in/code-expired');
});

test('five wrong codes lock the number for 15 minutes, and a new code does not reset the count', async () => {
  const phone = unusedPhone();
  for (let wrong = 0; wrong < 4; wrong += 1) {
    expect(await outcome(verify(phone, otherThan(await askCode(phone))))).toBe('sign-in/code-incorrect');
  }
  const code = await askCode(phone);
  await expect(verify(phone, otherThan(code))).rejects.toMatchObject({
    code: 'sign-in/locked',
    values: { minutes: 15 },
  });
  expect(await outcome(verify(phone, code))).toBe('sign-in/locked');

  clock.advance(13 * MINUTE);
  expect(await outcome(askCode(phone))).toBe('sign-in/locked');
  clock.advance(MINUTE);
  expect(await outcome(verify(phone, await askCode(phone)))).toBe('ok');
});

test('of fifty guesses at once, only five are judged', async () => {
  const phone = unusedPhone();
  const code = await askCode(phone);
  const outcomes = await Promise.all(
    Array.from({ length: 50 }, (_, index) => outcome(verify(phone, otherThan(code, index + 1)))),
  );
  expect(count(outcomes, 'sign-in/code-incorrect')).toBe(4);
  expect(count(outcomes, 'sign-in/locked')).toBe(46);
});

describe('a request with a secret can be repeated', () => {
  const rightRequest = async (phone, more) => ({
    phone,
    code: await askCode(phone),
    repeatSecret: randomUUID(),
    ...more,
  });
  const send = (request) => call(null, 'signIn.verifyCode', request);
  const sendTwice = (request) => Promise.all([outcome(send(request)), outcome(send(request))]);

  afterEach(() => void vi.restoreAllMocks());

  test('at once or later, until its code runs out', async () => {
    const request = await rightRequest(unusedPhone());
    const [first, second] = await Promise.all([send(request), send(request)]);
    expect(second.uid).toBe(first.uid);
    const stored = await context.db.doc(`signInCodes/${request.phone}`).get();
    expect(JSON.stringify(stored.data())).not.toContain(request.repeatSecret);

    clock.advance(9 * MINUTE);
    expect(await send(request)).toMatchObject({ uid: first.uid, token: expect.any(String) });
    clock.advance(MINUTE);
    expect(await outcome(send(request))).toBe('sign-in/code-expired');
  });

  test('and no longer because a newer code was sent', async () => {
    const request = await rightRequest(unusedPhone());
    await send(request);
    clock.advance(9 * MINUTE);
    await askCode(request.phone);
    expect(await outcome(send(request))).toBe('ok');
    clock.advance(30 * SECOND);
    expect(await outcome(send(request))).toBe('sign-in/code-incorrect');
  });

  test('but not by anybody else, nor with any change', async () => {
    const request = await rightRequest(unusedPhone());
    expect(await outcome(send({ ...request, repeatSecret: 'guessable' }))).toBe('input/invalid');
    await send(request);
    for (const change of [
      { repeatSecret: undefined },
      { repeatSecret: randomUUID() },
      { code: otherThan(request.code) },
      { signOutOthers: true },
    ]) {
      expect(await outcome(send({ ...request, ...change }))).toBe('sign-in/code-expired');
    }
  });

  test('a wrong code counts once, and five under one secret still lock the number', async () => {
    const request = await rightRequest(unusedPhone());
    const guess = (by) => sendTwice({ ...request, code: otherThan(request.code, by) });
    for (const by of [1, 2, 3, 4, 1]) expect(count(await guess(by), 'sign-in/code-incorrect')).toBe(2);
    expect(count(await guess(5), 'sign-in/locked')).toBe(2);
    expect(await outcome(send(request))).toBe('sign-in/locked');
  });

  test('other phones are signed out once, and cannot come back by a repeat of their own', async () => {
    const { phone } = await addMember(context);
    const lostPhone = await rightRequest(phone);
    await send(lostPhone);
    const revoke = vi.spyOn(context.auth, 'revokeRefreshTokens');
    const request = await rightRequest(phone, { signOutOthers: true });
    expect(await sendTwice(request)).toEqual(['ok', 'ok']);
    expect(await outcome(send(request))).toBe('ok');
    expect(revoke).toHaveBeenCalledOnce();
    expect(await outcome(send(lostPhone))).toBe('sign-in/code-expired');
  });

  test('a repeat never passes off an unfinished sign-out as done', async () => {
    const request = await rightRequest(unusedPhone(), { signOutOthers: true });
    vi.spyOn(context.auth, 'revokeRefreshTokens').mockRejectedValueOnce(new Error('down'));
    await expect(send(request)).rejects.toThrow('down');
    expect(await outcome(send(request))).toBe('sign-in/code-expired');
  });

  test('a stored code that lists no requests keeps its count of wrong guesses', async () => {
    const request = await rightRequest(unusedPhone());
    const stored = context.db.doc(`signInCodes/${request.phone}`);
    const { hash, sentAt, sendTimes } = (await stored.get()).data();
    await stored.set({ hash, sentAt, sendTimes, wrongCodes: 4 });
    expect(await outcome(send({ ...request, code: otherThan(request.code) }))).toBe('sign-in/locked');
    await stored.set({ hash, sentAt, sendTimes, wrongCodes: 4 });
    expect(await sendTwice(request)).toEqual(['ok', 'ok']);
  });
});

test('a number gets one code in 30 seconds and ten in a day', async () => {
  const phone = unusedPhone();
  const messages = () => sent.sms.filter(({ to }) => to === phone);
  await Promise.all([1, 2, 3].map(() => call(null, 'signIn.sendCode', { phone })));
  expect(messages()).toHaveLength(1);

  while (messages().length < 10) await askCode(phone);
  expect(await outcome(askCode(phone))).toBe('sign-in/too-many-codes');
  clock.advance(DAY);
  expect(await outcome(askCode(phone))).toBe('ok');
});

test('replies are the same whether or not a number has an account', async () => {
  for (const phone of [(await addMember(context)).phone, unusedPhone()]) {
    expect(await outcome(verify(phone, '123456'))).toBe('sign-in/code-expired');
    expect(await call(null, 'signIn.sendCode', { phone })).toEqual({ resendAt: expect.any(Number) });
    expect(await outcome(verify(phone, otherThan(sent.sms.at(-1).variables.code)))).toBe(
      'sign-in/code-incorrect',
    );
  }
});

describe('when no SMS can go', () => {
  const capped = testBackend({ settings: { smsDailyTotal: 3 } });
  const unset = testBackend({ sms: undefined });
  const broken = testBackend({ sms: { send: () => Promise.reject(new Error('down')) }, log: { error() {} } });
  const ask = (backend, phone = unusedPhone()) => outcome(backend.call(null, 'signIn.sendCode', { phone }));

  test("the day's total holds under a rush", async () => {
    const outcomes = await Promise.all(Array.from({ length: 8 }, () => ask(capped)));
    expect(count(outcomes, 'sign-in/sms-used-up')).toBe(5);
    expect(capped.sent.sms).toHaveLength(3);
  });

  test('a missing adapter never looks like success', async () => {
    expect(await ask(unset)).toBe('sign-in/unavailable');
  });

  test('a failing gateway is reported each time, and uses up nothing', async () => {
    const phone = unusedPhone();
    expect([await ask(broken, phone), await ask(broken, phone)]).toEqual([
      'sign-in/sms-failed',
      'sign-in/sms-failed',
    ]);
    expect((await broken.context.db.doc(`signInCodes/${phone}`).get()).get('sendTimes')).toEqual([]);
  });
});

describe("the day's total is shared out", () => {
  const settings = { smsDailyTotal: 40 };
  const [crowded, relayed, late] = [1, 2, 3].map(() => testBackend({ settings }));
  const requestWith = (headers) => ({ get: (name) => headers[name] });
  const ask = (backend, origin) =>
    outcome(backend.call(null, 'signIn.sendCode', { phone: unusedPhone() }, origin));
  const tries = (length, work) => Promise.all(Array.from({ length }, (_, index) => work(index + 1)));

  test.each([
    ['an address, whatever it claims to forward', (n) => `10.0.0.${n}, 203.0.113.7`],
    ['another address', (n) => (n % 2 ? '203.0.113.8' : '::ffff:203.0.113.8')],
    ['an IPv6 subscriber', (n) => `2001:db8:0:1::${n}`],
  ])('%s gets a twentieth', async (_, forwardedFor) => {
    const outcomes = await tries(4, (n) =>
      ask(crowded, directOrigin(requestWith({ 'X-Forwarded-For': forwardedFor(n) }))),
    );
    expect([count(outcomes, 'ok'), count(outcomes, 'sign-in/network-used-up')]).toEqual([2, 2]);
  });

  test("whoever forges Hosting's header gets a quarter", async () => {
    const forged = (n) =>
      requestWith({ 'X-Forwarded-For': '203.0.113.7', 'Fastly-Client-IP': `198.51.100.${n}` });
    expect(count(await tries(12, (n) => ask(relayed, hostedOrigin(forged(n)))), 'ok')).toBe(10);
  });

  test('the last fifth goes to members only, and no reply tells who they are', async () => {
    const { phone: known } = await addMember(late.context);
    await late.context.db.doc(`smsDays/${indianDay(Date.now())}`).set({ count: 32 });
    for (const phone of [known, unusedPhone()]) {
      expect(await late.call(null, 'signIn.sendCode', { phone })).toEqual({
        resendAt: expect.any(Number),
        membersOnly: true,
      });
      const code = otherThan(late.sent.sms[0].variables.code);
      expect(await outcome(late.call(null, 'signIn.verifyCode', { phone, code }))).toBe(
        'sign-in/code-incorrect',
      );
    }
    expect(late.sent.sms.map(({ to }) => to)).toEqual([known]);
  });
});
