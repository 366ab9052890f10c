import { createStandardForums } from '@haatbaat/backend/services/forums/manage.js';
import { POSTING_LIMIT } from '@haatbaat/domain/posting.js';
import { button, expect, field, openTab, relaunchOffline, shown, test } from '../support/e2e.js';
import {
  addAnswer,
  addQuestion,
  askByVoice,
  expertIn,
  openQueue,
  questionCard,
  recordVoice,
  sendAndGoOn,
} from '../support/forums.js';
import { addMember } from '../support/members.js';
import { addProduct } from '../support/products.js';

// Each journey has a crop that no other test or sample asks about.
test.beforeAll(({ backend }) => createStandardForums(backend));

async function addPhoto(page) {
  await button(page, 'Add photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await chooser).setFiles('frontend/assets/icon.png');
}

test('check 5: another member upvotes a question twice, and its score goes 1, then 0', async ({
  backend,
  newMember,
}) => {
  const [asker, { page, uid }] = await Promise.all([addMember(backend), newMember({ crops: ['jute'] })]);
  const [older, newer] = ['How long should the stems soak for retting?', 'Which seed suits a low field?'];
  const questionId = await addQuestion(backend, asker.uid, { cropTag: 'jute', title: older });
  await addQuestion(backend, asker.uid, { cropTag: 'jute', title: newer });
  const stored = (path, name) => expect.poll(async () => (await backend.db.doc(path).get()).get(name));
  const cards = page.getByRole('button', { name: /Votes:/ });
  const score = page.getByRole('status', { name: /Votes:/ });

  await openTab(page, 'Forums');
  await expect(shown(page, 'For your crops')).toBeVisible();
  await button(page, 'Join: Jute').click();
  await stored(`memberships/${uid}`, 'groupIds').toEqual(['crop-jute']);
  await page.getByRole('button', { name: /^Jute, / }).click();
  await expect(cards).toContainText([newer, older]);
  await questionCard(page, older).click();
  await expect(score).toHaveText('0');

  await button(page, 'Upvote').click();
  await expect(score).toHaveText('1');
  await stored(`questions/${questionId}`, 'score').toBe(1);
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Most votes' }).click();
  await expect(cards).toContainText([older, newer]);
  await button(page, 'Leave: Jute').click();
  await stored(`memberships/${uid}`, 'groupIds').toEqual([]);

  await button(page, 'Back').click();
  await page.getByRole('searchbox').fill('jute retting');
  await questionCard(page, older).click();
  await button(page, 'Upvote, your vote').click();
  await expect(score).toHaveText('0');
  await stored(`questions/${questionId}`, 'score').toBe(0);

  await button(page, 'Listen').click();
  await expect(shown(page, 'This phone has no English voice.')).toBeVisible();
});

test('check 6: an expert answers after a member, and is listed first with a badge', async ({
  backend,
  newMember,
}) => {
  const [farmer, expert, neighbour, product] = await Promise.all([
    newMember({ crops: ['castor'] }),
    newMember(expertIn(['castor'])),
    addMember(backend, { name: 'Ravi Shinde' }),
    addProduct(backend, { name: { en: 'Semilooper Lure' } }),
  ]);
  const { page } = farmer;
  const earlier = 'Which hybrid suits a sandy field?';
  await addQuestion(backend, neighbour.uid, { cropTag: 'castor', title: earlier });
  const title = await askByVoice(farmer, { cropTag: 'castor', problem: 'pest' });
  await expect(page.getByRole('heading', { name: 'Castor: Pests on my crop' })).toBeVisible();
  await addAnswer(backend, neighbour.uid, page.url().split('/').at(-1), {
    body: 'I picked them off by hand.',
  });
  // An answer that arrives while the question is open is not new for long.
  await page.goto('about:blank');

  await openQueue(expert);
  await questionCard(expert.page, earlier).click();
  await button(expert.page, 'Skip').click();
  await expect(button(expert.page, 'Play: Voice note')).toBeVisible();
  await button(expert.page, 'Attach a product').click();
  await expert.page.getByRole('dialog').getByRole('searchbox').fill('semilooper');
  await expert.page.getByRole('button', { name: /Semilooper Lure/ }).click();
  await sendAndGoOn(expert, 'Put up bird perches and traps.');
  await expect(shown(expert.page, 'That was the last question')).toBeVisible();

  await page.goto('/forums');
  await expect(questionCard(page, title)).toContainText('New answer');
  await questionCard(page, title).click();
  const answers = page.getByRole('article');
  await expect(answers).toContainText(['Put up bird perches and traps.', 'I picked them off by hand.']);
  await expect(answers.first().getByText('Expert', { exact: true })).toBeVisible();
  await expect(answers.last().getByText('Expert', { exact: true })).toHaveCount(0);

  await recordVoice(farmer);
  await addPhoto(page);
  await button(page, 'Remove: Photo').waitFor();
  await button(page, 'Send').click();
  await expect(shown(page, 'We will tell you when an expert answers')).toBeVisible();
  await button(expert.page, 'Expert queue').click();
  await expect(questionCard(expert.page, title)).toContainText('Asked again');
  await expert.page.getByRole('tab', { name: /General/ }).click();
  await expect(questionCard(expert.page, earlier)).toBeVisible();

  await button(answers.first(), 'This worked for me').click();
  await expect(answers.first()).toContainText('Worked for the asker');
  await page.getByRole('button', { name: /Semilooper Lure/ }).click();
  await expect(page).toHaveURL(new RegExp(product.id));
});

test('a question written offline outlives restarts and a refusal, is sent once, and leaves its answers when deleted', async ({
  backend,
  newMember,
}) => {
  const [{ page, uid }, neighbour, helper] = await Promise.all([
    newMember({ crops: ['barley'] }),
    addMember(backend),
    addMember(backend),
  ]);
  const answered = 'Black powder in place of grain';
  await addAnswer(
    backend,
    helper.uid,
    await addQuestion(backend, neighbour.uid, { cropTag: 'barley', title: answered }),
  );
  const title = 'The ears are full of black powder';
  const question = page.getByRole('region', { name: 'Question' });

  await openTab(page, 'Forums');
  await button(page, 'Ask an expert').click();
  await button(page, 'Send').click();
  await expect(shown(page, 'Say it, add a photo or write a few words.')).toBeVisible();
  await page.getByRole('radio', { name: 'Barley' }).click();
  await field(page, 'Title').fill(title);
  await expect(questionCard(page, answered)).toBeVisible();
  await field(page, 'Details (optional)').fill('அ'.repeat(3001));
  await button(page, 'Send').click();
  await expect(shown(page, 'Keep it within 3000 letters.')).toBeVisible();
  await field(page, 'Details (optional)').fill('It began last week.');
  await addPhoto(page);
  await button(page, 'Remove: Photo').waitFor();

  await relaunchOffline(page);
  await expect(field(page, 'Title')).toHaveValue(title);
  await button(page, 'Send').click();
  await expect(shown(page, 'Waiting for internet')).toBeVisible();
  await relaunchOffline(page, '/forums');
  await expect(questionCard(page, title)).toContainText('Not sent yet');
  const limit = backend.db.doc(`rateLimits/${uid}_forums.ask`);
  await limit.set({ count: POSTING_LIMIT.max, deleteAt: new Date(Date.now() + POSTING_LIMIT.per) });
  await page.context().setOffline(false);
  await questionCard(page, title).click();
  await expect(question).toContainText('That was too many tries.');
  await limit.delete();
  await button(question, 'Retry').click();
  await button(page, 'Back').click();
  await button(page, 'Ask an expert').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await button(page, 'Back').click();
  await button(page, 'My questions').click();
  await expect(questionCard(page, title)).toContainText('Waiting for expert');

  const { docs } = await backend.db.collection('questions').where('authorId', '==', uid).get();
  expect(docs.map((stored) => stored.get('body'))).toEqual(['It began last week.']);
  expect((await fetch(docs[0].get('photoUrl'))).status).toBe(200);

  await addAnswer(backend, helper.uid, docs[0].id, { body: 'That is smut. Use treated seed next time.' });
  await questionCard(page, title).click();
  await button(question, 'More options').click();
  await button(page.getByRole('dialog', { name: 'More options' }), 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete this for good?' }), 'Delete').click();
  await expect(shown(page, 'No questions yet')).toBeVisible();
  expect((await fetch(docs[0].get('photoUrl'))).status).toBe(404);
  await page.goto('/forum/crop-barley');
  await questionCard(page, 'The asker deleted this question.').click();
  await expect(page.getByRole('article')).toContainText('That is smut.');
});
