// Read, decide, then write only if nothing changed meanwhile. Under a crowd this finishes where
// Firestore's locking transactions abort.
import { AppError } from '@haatbaat/domain/errors.js';
import { GrpcStatus } from 'firebase-admin/firestore';
import retry from 'p-retry';

const CONFLICTS = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED];

const isConflict = (error) => CONFLICTS.includes(error.code);

/** Adds a write of `fields` to `batch` that fails if the document has changed since `snapshot`. */
export function setIfUnchanged(batch, snapshot, fields) {
  return snapshot.exists
    ? batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime })
    : batch.create(snapshot.ref, fields);
}

/** Stands for the snapshot of a document that was not read. If it exists after all, writing it is a conflict. */
export const presumedAbsent = (ref) => ({ ref, exists: false, get: () => undefined });

/** Runs `attempt(number)` again, after a jittered pause, each time somebody else wrote first. */
export async function retryOnConflict(attempt) {
  try {
    return await retry(attempt, {
      retries: 60,
      minTimeout: 15,
      maxTimeout: 1000,
      factor: 1.5,
      randomize: true,
      shouldRetry: isConflict,
    });
  } catch (error) {
    throw isConflict(error) ? new AppError('server/busy', {}, { cause: error }) : error;
  }
}

/** A refusal that rests on several reads may have seen half of another's change, and is then a conflict. */
export async function refuseOnlyIfCurrent(snapshot, decide) {
  try {
    return await decide();
  } catch (error) {
    if (!(error instanceof AppError) || snapshot.isEqual(await snapshot.ref.get())) throw error;
    throw Object.assign(new Error('The document changed meanwhile'), { code: GrpcStatus.ABORTED });
  }
}

const succeedsUnless = (status) => async (write) => {
  try {
    await write;
    return true;
  } catch (error) {
    if (error.code === status) return false;
    throw error;
  }
};

/** Awaits a write that creates a document. False means that it was there already. */
export const createdFirst = succeedsUnless(GrpcStatus.ALREADY_EXISTS);

/** Awaits an update. False means that its document has gone, which no retry of a trigger would mend. */
export const unlessGone = succeedsUnless(GrpcStatus.NOT_FOUND);
