// What an asker does with a question.
import { AppError } from '@haatbaat/domain/errors.js';
import { tagsOf } from '@haatbaat/domain/forums/experts.js';
import { cropForumId, GENERAL_FORUM_ID } from '@haatbaat/domain/forums/groups.js';
import { NO_CONTENT } from '@haatbaat/domain/forums/writing.js';
import { FieldValue } from 'firebase-admin/firestore';
import { createdFirst } from '../store/conflicts.js';
import { readAll } from '../store/pages.js';
import { languageOf, removeUploads } from './documents.js';
import { createStandardForums } from './manage.js';
import { tellAbout } from './notices.js';
import { settleQuestion, standingOf } from './standing.js';

/** The forum that was named, or else the crop's, or else the general one, which is opened if need be. */
async function findForum(context, { groupId, cropTag }) {
  const ids = groupId ? [groupId] : [cropTag && cropForumId(cropTag), GENERAL_FORUM_ID].filter(Boolean);
  const forum = (
    await readAll(
      context.db,
      ids.map((id) => `groups/${id}`),
    )
  ).find(({ exists }) => exists);
  if (forum) return forum;
  if (groupId) throw new AppError('item/gone');
  await createStandardForums(context, [GENERAL_FORUM_ID]);
  return context.db.doc(`groups/${GENERAL_FORUM_ID}`).get();
}

/** Takes a `questionSchema`. The same id again stores nothing new. */
export async function askQuestion(context, uid, { id, ...asked }) {
  const { db } = context;
  const forum = await findForum(context, asked);
  const cropTag = asked.cropTag ?? forum.get('cropId') ?? null;
  const time = context.now();
  const question = {
    ...asked,
    cropTag,
    groupId: forum.id,
    authorId: uid,
    language: languageOf(`${asked.title} ${asked.body}`, asked.language),
    tags: tagsOf({ ...asked, cropTag }, forum.data()),
    score: 0,
    skippedBy: [],
    hidden: false,
    deleted: false,
    unread: false,
  };
  const standing = await standingOf(context, { ...question, createdAt: time });

  const ref = db.doc(`questions/${id}`);
  const batch = db
    .batch()
    .create(ref, { ...question, ...standing, createdAt: new Date(time), activeAt: new Date(time) })
    .update(forum.ref, { questionCount: FieldValue.increment(1) });
  if (!(await createdFirst(batch.commit()))) checkAsker((await ref.get()).data(), uid);
}

function checkAsker(question, uid) {
  if (!question) throw new AppError('item/gone');
  if (question.authorId !== uid) throw new AppError('access/denied');
}

/** Marks the answer that worked, or with a null `answerId` takes the mark away. */
export async function acceptAnswer(context, uid, { questionId, answerId }) {
  const answer = answerId && (await context.db.doc(`answers/${answerId}`).get()).data();
  if (answerId && (answer?.questionId !== questionId || answer.hidden || answer.isFollowUp)) {
    throw new AppError('item/gone');
  }
  await settleQuestion(context, questionId, (question) => {
    checkAsker(question, uid);
    return { acceptedAnswerId: answerId, closedAt: answer ? context.now() : null };
  });
  if (answer) await tellAbout(context, answer.authorId, 'accepted', { questionId, answerId, from: uid });
}

/** Takes away all that the asker wrote. What is left holds the other people's answers. */
export async function deleteQuestion(context, uid, { questionId }) {
  const { db } = context;
  const question = (await db.doc(`questions/${questionId}`).get()).data();
  if (question?.deleted) return;
  checkAsker(question, uid);

  const followUps = await db
    .collection('answers')
    .where('authorId', '==', uid)
    .where('questionId', '==', questionId)
    .get();
  for (const followUp of followUps.docs) {
    await removeUploads(context, uid, followUp.data());
    await followUp.ref.delete();
  }
  await removeUploads(context, uid, question);
  await settleQuestion(context, questionId, () => ({
    ...NO_CONTENT,
    title: '',
    authorId: null,
    deleted: true,
  }));
}
