import { createStandardForums } from '@haatbaat/backend/services/forums/manage.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { testBackend } from '../support/backend.js';
import { addAnswer, addQuestion, expertIn, storeCopies } from '../support/forums.js';
import { addMember } from '../support/members.js';

const { context, call } = testBackend();
const language = 'en';

const ask = (uid, fields) => addQuestion(context, uid, fields);
const answer = (uid, questionId, fields) => addAnswer(context, uid, questionId, fields);
const idsOf = ({ items }) => items.map(({ id }) => id);
const search = async (query, uid = 'ravi') => idsOf(await call(uid, 'forums.search', { query, language }));

beforeAll(() =>
  Promise.all([
    createStandardForums(context),
    addMember(context, { uid: 'expert', ...expertIn(['onion']) }),
    ...['asha', 'ravi', 'meena'].map((uid) => addMember(context, { uid })),
  ]),
);

describe('search', () => {
  test('a word is found in each script, and its vowel signs count', async () => {
    const titles = {
      mildew: 'Powdery mildew on the vines',
      चूना: 'खेत में चूना कब डालें',
      चीनी: 'चीनी मिल से भुगतान नहीं आया',
      ઇયળ: 'જીંડવામાં ઇયળો દેખાય છે',
      ਕੁੰਗੀ: 'ਪੀਲੀ ਕੁੰਗੀ ਦਾ ਇਲਾਜ',
      இலைகளில்: 'இலைகள் சுருள்கின்றன',
      ఆకులు: 'ఆకులపై మచ్చలు వచ్చాయి',
      ಎಲೆ: 'ಎಲೆಗಳ ಮೇಲೆ ಚುಕ್ಕೆಗಳು',
    };
    const ids = await Promise.all(Object.values(titles).map((title) => ask('asha', { title })));
    expect(await Promise.all(Object.keys(titles).map((word) => search(word)))).toEqual(ids.map((id) => [id]));
    expect(await search('`.*[/ __name__')).toEqual([]);
  });

  test("a crop's name finds the same questions in any language, and more words narrow them", async () => {
    const tagged = await ask('asha', { cropTag: 'cotton', title: 'Pink bollworm has come' });
    const named = await ask('asha', { title: 'பருத்தியில் பூச்சி' });
    for (const word of ['kapas', 'કપાસ', 'cotton']) expect(await search(word)).toEqual([tagged, named]);
    expect(await search('कपास bollworm')).toEqual([tagged]);
  });

  test('an answered question is not lost among many with the same word', async () => {
    await storeCopies(
      context,
      `questions/${await ask('asha', { id: 'a-common', title: 'Mealybug on the stems' })}`,
      30,
      () => ({}),
    );
    const answered = await ask('asha', { id: 'z-answered', title: 'Mealybug under the bark' });
    await answer('expert', answered);
    const found = await search('mealybug');
    expect([found[0], found.length]).toEqual([answered, 20]);
  });

  test('similar questions are answered ones about the same crop', async () => {
    const about = { title: 'Grubs are eating the roots', cropTag: 'groundnut', problem: 'pest' };
    const [answered, , otherCrop] = await Promise.all(
      [about, about, { ...about, cropTag: 'maize' }].map((fields) => ask('asha', fields)),
    );
    await Promise.all([answered, otherCrop].map((id) => answer('meena', id)));
    const similar = async (fields) =>
      idsOf(await call('ravi', 'forums.similar', { cropTag: 'groundnut', language, ...fields }));

    expect(await similar({ title: 'White grub near the root' })).toEqual([answered]);
    expect(await similar({ problem: 'pest' })).toEqual([answered]);
    expect(await similar({ title: 'When to sell groundnut' })).toEqual([]);
  });
});
