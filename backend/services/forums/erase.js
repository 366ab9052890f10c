// A member who leaves stays in the forums only as nameless words. A voice or a photo can tell who they were.
import { NO_CONTENT } from '@haatbaat/domain/forums/writing.js';
import { pagesOf } from '../store/pages.js';
import { deleteAnswer } from './answers.js';
import { removeUploads } from './documents.js';
import { readGroupIds, setMembership } from './memberships.js';
import { settleQuestion } from './standing.js';
import { withdrawVote } from './votes.js';

const nameless = ({ body }) => ({ ...NO_CONTENT, body, authorId: null });

async function forEach(query, work) {
  for await (const documents of pagesOf(query, 20)) await Promise.all(documents.map(work));
}

export async function eraseMember(context, uid) {
  const { db } = context;
  const questions = db.collection('questions');

  await forEach(db.collection('votes').where('userId', '==', uid), (vote) =>
    withdrawVote(context, vote.data()),
  );
  await forEach(db.collection('answers').where('authorId', '==', uid), async (answer) => {
    if (!answer.get('body')) return deleteAnswer(context, uid, { answerId: answer.id });
    await removeUploads(context, uid, answer.data());
    return answer.ref.update(nameless(answer.data()));
  });
  await forEach(questions.where('authorId', '==', uid), async (question) => {
    await removeUploads(context, uid, question.data());
    await settleQuestion(context, question.id, nameless);
  });
  for (const field of ['skippedBy', 'queues']) {
    await forEach(questions.where(field, 'array-contains', uid), ({ id }) =>
      settleQuestion(context, id, ({ skippedBy }) => ({
        skippedBy: skippedBy.filter((other) => other !== uid),
      })),
    );
  }

  for (const groupId of await readGroupIds(context, uid))
    await setMembership(context, uid, { groupId, joined: false });
  await db.doc(`memberships/${uid}`).delete();
}
