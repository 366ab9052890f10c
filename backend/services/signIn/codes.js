// One-time codes. Nothing here looks at accounts, so no reply can tell whether a number has one.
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
import { DAY, indianDay, MINUTE } from '@haatbaat/domain/time.js';
import { FieldValue } from 'firebase-admin/firestore';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';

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

/** Stores a new code within both caps. `undo` is missing when the last code is too fresh to replace. */
async function reserveCode(context, phone, code) {
  const { db, settings } = context;
  const sentAt = context.now();
  const { snapshot, state } = await readUnlocked(context, phone);
  if (state.hash && sentAt < state.sentAt + RESEND_GAP) return { sentAt: state.sentAt };

  const sendTimes = state.sendTimes.filter((time) => time > sentAt - DAY);
  if (sendTimes.length >= MAX_CODES_A_DAY) throw new AppError('sign-in/too-many-codes');
  const today = await db.doc(`smsDays/${indianDay(sentAt)}`).get();
  const sentToday = today.get('count') ?? 0;
  if (sentToday >= settings.smsDailyTotal) throw new AppError('sign-in/sms-used-up');

  const batch = db.batch();
  setIfUnchanged(batch, today, { count: sentToday + 1 });
  setIfUnchanged(batch, snapshot, {
    hash: hashCode(settings, phone, code),
    sentAt,
    sendTimes: [...sendTimes, sentAt],
    deleteAt: new Date(sentAt + DAY),
  });
  await batch.commit();

  const undo = () =>
    db
      .batch()
      .update(today.ref, { count: FieldValue.increment(-1) })
      .update(snapshot.ref, { hash: state.hash, sentAt: state.sentAt, sendTimes })
      .commit();
  return { sentAt, undo };
}

/** Texts a code to `phone`. A repeat within the resend gap, as after a lost reply, sends no second one. */
export async function sendCode(context, { phone, language }) {
  const { sms, settings, log } = context;
  if (!sms || !settings.signInSecret) throw new AppError('sign-in/unavailable');

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { sentAt, undo } = await retryOnConflict(() => reserveCode(context, phone, code));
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
  return { resendAt: sentAt + RESEND_GAP };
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
