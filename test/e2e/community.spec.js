import { button, expect, field, openTab, shown, test } from '../support/e2e.js';
import { attach, cardWith, commentOn, drawPhoto, goBack, startPost } from '../support/feedSteps.js';
import { answerFromQueue, askByVoice, expertIn } from '../support/forums.js';

const POST = 'तिल में फूल आ गए';
const ANSWER = 'पत्तों के नीचे इल्ली देखें';
const COMMENT = 'நல்ல விளைச்சல்';

const widthOf = (page, url) =>
  page.evaluate(async (from) => (await createImageBitmap(await (await fetch(from)).blob())).width, url);

test('community: befriend, post a photo, like, comment, ask by voice and get an expert’s answer', async ({
  newMember,
  backend,
}) => {
  const [farmer, expert] = await Promise.all([
    newMember({ name: 'रमेश यादव', language: 'hi', crops: ['sesame'] }),
    newMember({ ...expertIn(['sesame'], ['hi', 'ta']), language: 'ta' }),
  ]);

  await test.step('befriend', async () => {
    await expect(shown(farmer.page, farmer.t('feed.empty'))).toBeVisible();
    await button(farmer.page, farmer.t('friends.add')).click();
    await field(farmer.page, farmer.t('friends.number')).fill(
      expert.phone.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]),
    );
    await button(farmer.page, farmer.t('friends.find')).click();
    await button(farmer.page, farmer.t('friends.request')).click();
    await expect(button(farmer.page, farmer.t('friends.withdraw'))).toBeVisible();
    await expect(shown(farmer.page, farmer.t('common.expert'))).toBeVisible();
    await goBack(farmer);

    await expert.page.getByRole('button', { name: expert.t('friends.title') }).click();
    await button(expert.page, expert.t('friends.accept')).click();
    await expect(shown(expert.page, expert.t('friends.sections.accepted'))).toBeVisible();
    await goBack(expert);
  });

  const stored = async () =>
    (await backend.db.collection('posts').where('authorId', '==', farmer.uid).get()).docs[0]?.data();

  await test.step('post a photo', async () => {
    await startPost(farmer, POST);
    await attach(farmer, 'photo', await drawPhoto(farmer.page));
    await expect(button(farmer.page, farmer.t('feed.removePhoto', { number: 1 }))).toBeVisible();
    await button(farmer.page, farmer.t('feed.publish')).click();
    await expect.poll(stored).toMatchObject({ text: POST, readers: [farmer.uid, expert.uid] });

    const [{ url, thumbUrl }] = (await stored()).photos;
    expect([await widthOf(farmer.page, url), await widthOf(farmer.page, thumbUrl)]).toEqual([1280, 320]);

    const fetched = [];
    expert.page.on('request', (request) => fetched.push(request.url()));
    await openTab(expert.page, expert.t('common.tabs.feed'));
    await expect.poll(() => fetched).toContain(thumbUrl);
    expect(fetched).not.toContain(url);
    await button(expert.page, expert.t('feed.photoOf', { number: 1, total: 1 })).click();
    await expect.poll(() => fetched).toContain(url);
    await button(expert.page, expert.t('common.close')).click();
  });

  await test.step('like and comment', async () => {
    await cardWith(expert, POST).getByRole('checkbox').click();
    await commentOn(expert, POST, COMMENT);
    await expect.poll(stored).toMatchObject({ likeCount: 1, commentCount: 1 });
    await goBack(expert);
    await expect(button(expert.page, `${expert.t('feed.comment')} 1`)).toBeVisible();

    await openTab(farmer.page, farmer.t('common.tabs.feed'));
    await expect(farmer.page.getByRole('checkbox', { name: `${farmer.t('feed.like')} 1` })).not.toBeChecked();
    await button(farmer.page, `${farmer.t('feed.comment')} 1`).click();
    await expect(cardWith(farmer, COMMENT)).toContainText(expert.name);
    await goBack(farmer);
  });

  await test.step('ask by voice and get an answer', async () => {
    const title = await askByVoice(farmer, { cropTag: 'sesame', problem: 'pest' });
    await answerFromQueue(expert, title, ANSWER);
    await farmer.page.reload();
    await expect(cardWith(farmer, ANSWER)).toContainText(farmer.t('common.expert'));
  });
});
