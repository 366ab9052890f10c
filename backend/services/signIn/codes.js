// One-time codes. No reply tells whether a number has an account, so a code that is held back is stored like any other.
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { AppError } from '@haatbaat/domain/errors.js';
import {
  CODE_LENGTH,
  CODE_LIFETIME,
  LOCK_TIME,
  MAX_CODES_A_DAY,
  MAX_WRONG_CODES,
  RESEND_GAP,
} from '@haatbaat/domain/signIn/rules.js';
import { DAY, MINUTE } from '@haatbaat/domain/time.js';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { takeShare } from './smsShares.js';

const UNUSED_NUMBER = {
  hash: null,
  sentAt: 0,
  sendTimes: [],
  wrongCodes: 0,
  wrongRequests: [],
  lockedUntil: 0,
};

const SIGN_OUT_WAIT = { looks: 20, everyMs: 250 };

// Keyed, because a plain hash of six digits is undone in a second.
const hashCode = ({ signInSecret }, phone, code) =>
  createHmac('sha256', signInSecret).update(`${phone}:${code}`).digest();

/** The same for every copy of one request. A request with no secret cannot be told from a stranger's, and has none. */
const hashRequest = (settings, { phone, code, signOutOthers, repeatSecret }) =>
  repeatSecret ? hashCode(settings, phone, `${code}:${Boolean(signOutOthers)}:${repeatSecret}`) : null;

const lockedFor = (time) => new AppError('sign-in/locked', { minutes: Math.ceil(time / MINUTE) });

async function readUnlocked({ db, now }, phone) {
  const snapshot = await db.doc(`signInCodes/${phone}`).get();
  const state = { ...UNUSED_NUMBER, ...snapshot.data() };
  if (state.lockedUntil > now()) throw lockedFor(state.lockedUntil - now());
  return { snapshot, state };
}

/** Stores a new code within the caps. `undo` is missing when it is held back, or the last code is too fresh to replace. */
async function reserveCode(context, phone, code, origin) {
  const { db, settings } = context;
  const sentAt = context.now();
  const { snapshot, state } = await readUnlocked(context, phone);
  if (state.hash && sentAt < state.sentAt + RESEND_GAP)
    return { sentAt: state.sentAt, membersOnly: state.membersOnly };

  const sendTimes = state.sendTimes.filter((time) => time > sentAt - DAY);
  if (sendTimes.length >= MAX_CODES_A_DAY) throw new AppError('sign-in/too-many-codes');

  const batch = db.batch();
  const { membersOnly, maySend, giveBack } = await takeShare(context, batch, phone, origin);
  setIfUnchanged(batch, snapshot, {
    hash: hashCode(settings, phone, code),
    sentAt,
    membersOnly,
    sendTimes: [...sendTimes, sentAt],
    deleteAt: new Date(sentAt + DAY),
  });
  await batch.commit();

  const undo = () =>
    giveBack(db.batch()).update(snapshot.ref, { hash: state.hash, sentAt: state.sentAt, sendTimes }).commit();
  return { sentAt, membersOnly, undo: maySend ? undo : undefined };
}

/** Texts a code to `phone`. A repeat within the resend gap, as after a lost reply, sends no second one. */
export async function sendCode(context, { phone, language }, origin) {
  const { sms, settings, log } = context;
  if (!sms || !settings.signInSecret) throw new AppError('sign-in/unavailable');

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { sentAt, membersOnly, undo } = await retryOnConflict(() =>
    reserveCode(context, phone, code, origin),
  );
  if (undo) {
    try {
      const variables = { code, minutes: CODE_LIFETIME / MINUTE };
      await sms.send({ to: phone, templateId: settings.smsCodeTemplateId, language, variables });
    } catch (error) {
      log.error('The SMS gateway refused a code', error);
      await undo();
      throw new AppError('sign-in/sms-failed');
    }
  }
  return { resendAt: sentAt + RESEND_GAP, ...(membersOnly && { membersOnly }) };
}

/**
 * A guess has no outcome until its write has won, so fifty at once are judged one after another and
 * the sixth meets the lock. A copy of a judged request gets the same verdict and changes nothing.
 */
async function judgeCode(context, input) {
  const { settings, now } = context;
  const { snapshot, state } = await readUnlocked(context, input.phone);
  const record = (fields) => setIfUnchanged(context.db.batch(), snapshot, fields).commit();
  const request = hashRequest(settings, input);
  const isCopyOf = (judged) => judged && request && timingSafeEqual(judged, request);

  if (isCopyOf(state.spent?.request) && now() < state.spent.until)
    return { isRepeat: true, mustWait: input.signOutOthers && !isCopyOf(state.signedOutBy) };

  const until = state.sentAt + CODE_LIFETIME;
  if (!state.hash || now() >= until) throw new AppError('sign-in/code-expired');
  // Before the comparison, or a copy would be a free guess at a newer code.
  if (state.wrongRequests.some(isCopyOf)) throw new AppError('sign-in/code-incorrect');

  const ended = { hash: null, wrongCodes: 0, wrongRequests: [] };
  if (timingSafeEqual(state.hash, hashCode(settings, input.phone, input.code))) {
    await record({ ...ended, spent: { request, until } });
    return { isRepeat: false };
  }
  if (state.wrongCodes + 1 < MAX_WRONG_CODES) {
    await record({
      wrongCodes: state.wrongCodes + 1,
      wrongRequests: [...state.wrongRequests, request].filter(Boolean),
    });
    throw new AppError('sign-in/code-incorrect');
  }
  await record({ ...ended, lockedUntil: now() + LOCK_TIME });
  throw lockedFor(LOCK_TIME);
}

/**
 * Spends the code, or counts a wrong guess. A repeat of a request that signs other phones out waits
 * for `noteSignedOut`, since a sign-in made before that would be ended with the rest.
 */
export async function spendCode(context, input) {
  for (let look = 0; look < SIGN_OUT_WAIT.looks; look += 1) {
    const { isRepeat, mustWait } = await retryOnConflict(() => judgeCode(context, input));
    if (!mustWait) return { isRepeat };
    await sleep(SIGN_OUT_WAIT.everyMs);
  }
  throw new AppError('sign-in/code-expired');
}

export const noteSignedOut = ({ db, settings }, input) =>
  db.doc(`signInCodes/${input.phone}`).update({ signedOutBy: hashRequest(settings, input) });
