import { AppError } from '@haatbaat/domain/errors.js';
import { POSTING_LIMIT } from '@haatbaat/domain/posting.js';
import { MINUTE } from '@haatbaat/domain/time.js';
import { doc, getDoc, increment, serverTimestamp, writeBatch } from 'firebase/firestore/lite';

/**
 * Creates a post or a comment as this member, with the turn that the rules' rate
 * limit asks for. It is safe to repeat. The rules give no reason for a refusal, so it reads back
 * to tell a lost reply and a used-up limit from `access/denied`.
 */
export async function postDocument(session, path, fields) {
  const turnsPath = `postingTurns/${session.uid}`;
  const read = (from) => session.firestore((db) => getDoc(doc(db, from)));
  const write = (count) =>
    session.firestore((db) =>
      writeBatch(db)
        .set(doc(db, path), { ...fields, authorId: session.uid, createdAt: serverTimestamp() })
        .set(
          doc(db, turnsPath),
          { ...count, item: doc(db, path), takenAt: serverTimestamp() },
          { merge: true },
        )
        .commit(),
    );

  try {
    await write({ used: increment(1) });
  } catch (error) {
    if (error.code !== 'access/denied') throw error;
    const [stored, turns] = await Promise.all([read(path), read(turnsPath)]);
    if (stored.exists()) return;
    if ((turns.get('used') ?? 0) < POSTING_LIMIT.max) throw error;

    // The extra minute covers what the phone's idea of the server's time may be out by.
    const timeLeft = (turns.get('startedAt')?.toMillis() ?? 0) + POSTING_LIMIT.per + MINUTE - session.now();
    if (timeLeft > 0) throw new AppError('posting/too-fast', { minutes: Math.ceil(timeLeft / MINUTE) });
    await write({ used: 1, startedAt: serverTimestamp() });
  }
}
