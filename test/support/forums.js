// Questions and answers for tests: stored through the routes, or asked and answered in the app.
import { randomUUID } from 'node:crypto';
import { runRoute } from '@haatbaat/backend/runRoute.js';
import { cropName } from '@haatbaat/domain/crops/index.js';
import { suggestTitle } from '@haatbaat/domain/forums/writing.js';
import { button, field, openTab, shown } from './app.js';

async function write(context, uid, route, fields) {
  const input = { id: randomUUID(), language: 'en', ...fields };
  await runRoute(context, uid, route, input);
  return input.id;
}

/** Each gives the new id. */
export const addQuestion = (context, uid, fields) =>
  write(context, uid, 'forums.ask', { title: 'Why are the leaves curling?', ...fields });
export const addAnswer = (context, uid, questionId, fields) =>
  write(context, uid, 'forums.answer', { questionId, body: 'Look for insects first.', ...fields });

/** The details that make `addMember` or `newMember` store an expert. */
export const expertIn = (expertTags, expertLanguages = ['en']) => ({
  name: 'Dr. Kavita Rao',
  role: 'expert',
  expertTags,
  expertLanguages,
});

export async function recordVoice({ page, t }, label = t('media.voice.record')) {
  await button(page, label).hover();
  await page.mouse.down();
  await page
    .getByRole('timer')
    .filter({ hasNotText: /0:0[01]/ })
    .waitFor();
  await page.mouse.up();
  await button(page, `${t('common.remove')}: ${t('media.voice.note')}`).waitFor();
}

/** From Home, with no typing. The member ends on their question, and this gives its title. */
export async function askByVoice({ page, t }, { cropTag, problem }) {
  await page.context().grantPermissions(['microphone']);
  await openTab(page, t('common.tabs.forums'));
  await button(page, t('forums.askExpert')).click();
  await page.getByRole('radio', { name: cropName(t, cropTag), exact: true }).click();
  await page.getByRole('radio', { name: t(`forums.problems.${problem}`), exact: true }).click();
  await recordVoice({ page, t }, t('forums.speak'));
  await button(page, t('common.send')).click();
  await shown(page, t('forums.waitingNotice')).waitFor();
  return suggestTitle(t, { cropTag, problem });
}

export const questionCard = (page, title) => page.getByRole('button', { name: `${title},` });

/** From Home to the expert's queue. */
export async function openQueue({ page, t }) {
  await openTab(page, t('common.tabs.forums'));
  await page.getByRole('button', { name: t('forums.queue.title') }).click();
}

/** Sends the answer that is on the screen, and waits until the server has it. */
export async function sendAndGoOn({ page, t }, text) {
  await field(page, t('forums.yourAnswer')).fill(text);
  const stored = page.waitForResponse(
    (reply) => reply.ok() && reply.request().postData()?.includes('"forums.answer"'),
  );
  await button(page, t('forums.queue.sendAndNext')).click();
  await stored;
}

/** From Home, an expert answers the question with this title. */
export async function answerFromQueue(expert, title, text) {
  await openQueue(expert);
  await questionCard(expert.page, title).click();
  await sendAndGoOn(expert, text);
}

/** Stores `count` copies of a document, each with the fields that `vary(index)` gives. */
export async function storeCopies({ db }, path, count, vary) {
  const [original, batch] = [(await db.doc(path).get()).data(), db.batch()];
  for (let index = 0; index < count; index += 1)
    batch.set(db.doc(`${path}-${index}`), { ...original, ...vary(index) });
  await batch.commit();
}
