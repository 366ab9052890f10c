import { AppError } from '@haatbaat/domain/errors.js';
import { DAY } from '@haatbaat/domain/time.js';
import { FieldValue } from 'firebase-admin/firestore';
import { isStanding } from '../feed/audience.js';
import { createdFirst } from '../store/conflicts.js';
import { reportId, reportPath, targetPath } from './targets.js';

const COUNTED_ONCE_IN = 30 * DAY;

/** Counts a member's report once, and opens the case again if staff had closed it. What has gone needs no report. */
export async function fileReport({ db, now }, uid, { reason, ...target }) {
  const content = await db.doc(targetPath(target)).get();
  if (!isStanding(content) || content.get('hidden')) return;
  const authorId = target.kind === 'member' ? target.targetId : (content.get('authorId') ?? null);
  if (authorId === uid) throw new AppError('access/denied');

  const one = FieldValue.increment(1);
  const report = {
    ...target,
    authorId,
    status: 'open',
    count: one,
    reasons: { [reason]: one },
    changedAt: new Date(now()),
  };
  await createdFirst(
    db
      .batch()
      .create(db.doc(`reporters/${reportId(target)}_${uid}`), {
        userId: uid,
        targetId: target.targetId,
        deleteAt: new Date(now() + COUNTED_ONCE_IN),
      })
      .set(db.doc(reportPath(target)), report, { merge: true })
      .commit(),
  );
}
