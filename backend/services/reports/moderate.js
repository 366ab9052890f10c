// What staff can do about a report. Each takes a target and is safe to repeat.
import { AppError } from '@haatbaat/domain/errors.js';
import { isStanding } from '../feed/audience.js';
import { setAnswerHidden, setQuestionHidden } from '../forums/moderation.js';
import { reportPath, targetPath } from './targets.js';

// These also change counts, search and the experts' queues.
const HIDERS = { question: setQuestionHidden, answer: setAnswerHidden };

async function setHidden(context, { kind, targetId }, hidden) {
  if (kind === 'member') throw new AppError('input/invalid');
  const content = await context.db.doc(targetPath({ kind, targetId })).get();
  if (!isStanding(content)) throw new AppError('item/gone');
  await (HIDERS[kind] ? HIDERS[kind](context, targetId, hidden) : content.ref.update({ hidden }));
}

async function setStatus({ db, now }, target, status) {
  const report = await db.doc(reportPath(target)).get();
  if (report.exists) await report.ref.update({ status, changedAt: new Date(now()) });
}

export async function hideContent(context, target) {
  await setHidden(context, target, true);
  await setStatus(context, target, 'hidden');
}

export async function restoreContent(context, target) {
  await setHidden(context, target, false);
  await setStatus(context, target, 'closed');
}

/** What is hidden stays in the hidden list, from where it can be restored. */
export async function dismissReport(context, target) {
  const content = await context.db.doc(targetPath(target)).get();
  await setStatus(context, target, isStanding(content) && content.get('hidden') ? 'hidden' : 'closed');
}
