// One-time codes. No reply tells whether a number has an account, so a code that is held back is stored like any other.
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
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

const UNUSED_NUMBER = { hash: null, sentAt: 0, sendTimes: [], wrongCodes: 0, lockedUntil: 0 };

// Keyed, because a plain hash of six digits is undone in a second.
const hashCode = ({ signInSecret }, phone, code) =>
  createHmac('sha256', signInSecret).update(`${phone}:${code}`).digest();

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
 * Spends the code, or counts a wrong guess. A guess has no outcome until its write has won, so
 * fifty at once are judged one after another and the sixth meets the lock.
 */
export function spendCode(context, { phone, code }) {
  return retryOnConflict(async () => {
    const { snapshot, state } = await readUnlocked(context, phone);
    const record = (fields) => setIfUnchanged(context.db.batch(), snapshot, fields).commit();
    if (!state.hash || context.now() >= state.sentAt + CODE_LIFETIME)
      throw new AppError('sign-in/code-expired');

    if (timingSafeEqual(state.hash, hashCode(context.settings, phone, code))) {
      await record({ hash: null, wrongCodes: 0 });
      return;
    }
    if (state.wrongCodes + 1 < MAX_WRONG_CODES) {
      await record({ wrongCodes: state.wrongCodes + 1 });
      throw new AppError('sign-in/code-incorrect');
    }
    await record({ hash: null, wrongCodes: 0, lockedUntil: context.now() + LOCK_TIME });
    throw lockedFor(LOCK_TIME);
  });
}
