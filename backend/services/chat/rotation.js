// A new epoch makes the next sender start a new group key.
import { LARGE_GROUP } from '@haatbaat/domain/chat/limits.js';
import { DAY, HOUR } from '@haatbaat/domain/time.js';
import { FieldValue } from 'firebase-admin/firestore';
import { writeEach } from '../store/pages.js';
import { epochOf } from './documents.js';

const CHECKED_EVERY = HOUR;

/** Adds the rise to `batch`, and gives the head's fields that go with it. */
export function raiseEpoch(db, batch, conversationId) {
  batch.update(epochOf(db, conversationId), { epoch: FieldValue.increment(1) });
  return { epoch: FieldValue.increment(1), rotateAt: FieldValue.delete() };
}

/** The head's field that has the key changed within a day, or a week in a large group. */
export function rotateSoon({ now }, head) {
  const within = head.get('memberCount') > LARGE_GROUP ? 7 * DAY : DAY;
  return { rotateAt: head.get('rotateAt') ?? new Date(now() + within - CHECKED_EVERY) };
}

export const rotateDueKeys = ({ db, now }) =>
  writeEach(db.collection('conversations').where('rotateAt', '<=', new Date(now())), (batch, head) =>
    batch.update(head.ref, raiseEpoch(db, batch, head.id)),
  );
