// Made-up questions and answers. The advice is model-written and names no dose.
import { answerQuestion } from '@haatbaat/backend/services/forums/answers.js';
import { createStandardForums } from '@haatbaat/backend/services/forums/manage.js';
import { acceptAnswer, askQuestion } from '@haatbaat/backend/services/forums/questions.js';
import { storeVote } from '@haatbaat/backend/services/forums/votes.js';
import { parse } from '@haatbaat/domain/fields.js';
import { cropForumId, GENERAL_FORUM_ID } from '@haatbaat/domain/forums/groups.js';
import { answerSchema, questionSchema } from '@haatbaat/domain/forums/writing.js';
import { HOUR } from '@haatbaat/domain/time.js';
import { FieldValue } from 'firebase-admin/firestore';
import { SAMPLE_MEMBERS } from './members.js';
import questionsByLanguage from './questions.json' with { type: 'json' };

/** Each member's last crop is left for the app to suggest. */
function joinForums({ db }) {
  const batch = db.batch();
  for (const { uid, crops } of SAMPLE_MEMBERS) {
    const groupIds = [...crops.slice(0, -1).map(cropForumId), GENERAL_FORUM_ID];
    batch.set(db.doc(`memberships/${uid}`), { groupIds });
    for (const id of groupIds) batch.update(db.doc(`groups/${id}`), { memberCount: FieldValue.increment(1) });
  }
  return batch.commit();
}

async function playOut(context, language, { byFarmer, byExpert, productId, ...question }, place) {
  const questionId = `sample-${language}-${place + 1}`;
  const farmers = [`farmer-${language}`, `neighbour-${language}`];
  const [askerId, helperId] = place === 0 ? farmers : farmers.reverse();
  const expert = SAMPLE_MEMBERS.find(({ expertLanguages }) => expertLanguages?.includes(language));

  const askedAt = context.now() - (byExpert ? 28 + 41 * place : 5) * HOUR;
  const after = (hours) => ({ ...context, now: () => askedAt + hours * HOUR });
  async function answer(hours, author, written) {
    const id = `${questionId}-${author.uid}`;
    await answerQuestion(after(hours), author, parse(answerSchema, { id, questionId, language, ...written }));
    return id;
  }
  const upvote = (userId, targetType, targetId) =>
    storeVote(context, { userId, targetType, targetId, questionId, value: 1 });

  await askQuestion(after(0), askerId, parse(questionSchema, { id: questionId, language, ...question }));
  if (byFarmer) await answer(1.25, { uid: helperId }, { body: byFarmer });
  if (!byExpert) return;
  const answerId = await answer(2.5, expert, { body: byExpert, productId });
  await Promise.all([
    upvote(helperId, 'question', questionId),
    ...farmers.map((uid) => upvote(uid, 'answer', answerId)),
  ]);
  if (place > 0) await acceptAnswer(after(24), askerId, { questionId, answerId });
}

export async function seedForums(context) {
  const { created } = await createStandardForums(context);
  if (created === 0) return;
  await Promise.all([
    joinForums(context),
    ...Object.entries(questionsByLanguage).flatMap(([language, questions]) =>
      questions.map((question, place) => playOut(context, language, question, place)),
    ),
  ]);
}
