// What an operator does with forums.
import { CROP_IDS, cropName } from '@haatbaat/domain/crops/index.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { parse } from '@haatbaat/domain/fields.js';
import { cropForumId, forumSchema, MAX_FORUMS, TOPICS } from '@haatbaat/domain/forums/groups.js';
import { LANGUAGE_CODES } from '@haatbaat/domain/languages.js';
import { nameKey } from '@haatbaat/domain/text/nameKey.js';
import { loadTranslator } from '@haatbaat/domain/translator.js';
import { retryOnConflict } from '../store/conflicts.js';
import { recordOf } from '../store/plain.js';

const STANDARD_FORUMS = new Map([
  ...CROP_IDS.map((cropId) => [cropForumId(cropId), { topic: 'crop', cropId }]),
  ...TOPICS.filter((topic) => topic !== 'crop').map((topic) => [topic, { topic }]),
]);

const newForum = ({ now }, fields) => ({
  ...fields,
  kind: 'forum',
  memberCount: 0,
  questionCount: 0,
  createdAt: new Date(now()),
});

/** Every forum, with its name in every language. */
export async function listForums({ db }) {
  const { docs } = await db.collection('groups').get();
  return docs.map(recordOf);
}

function checkRoom(count) {
  if (count > MAX_FORUMS) throw new AppError('forums/too-many-forums', { max: MAX_FORUMS });
}

/** Takes a `forumSchema`, and with an `id` changes that forum. Gives the forum's `{ id }`. */
export async function saveForum(context, { id, ...fields }) {
  const forum = { cropId: null, ...parse(forumSchema, fields) };
  const forums = await listForums(context);
  if (forums.some((other) => other.id !== id && nameKey(other.name.en) === nameKey(forum.name.en))) {
    throw new AppError('forums/name-taken', { field: 'name.en' });
  }
  const isTaken = (wanted) => forums.some((other) => other.id === wanted);
  const groups = context.db.collection('groups');
  if (id) {
    if (!isTaken(id)) throw new AppError('item/gone');
    await groups.doc(id).update(forum);
    return { id };
  }

  checkRoom(forums.length + 1);
  // A crop's first forum takes the id under which questions about that crop look for it.
  const isCropsFirst = forum.cropId && !isTaken(cropForumId(forum.cropId));
  const ref = isCropsFirst ? groups.doc(cropForumId(forum.cropId)) : groups.doc();
  await ref.create(newForum(context, forum));
  return { id: ref.id };
}

/** Opens a forum for each crop and topic that has none, named in every language. Gives `{ created }`, a count. */
export async function createStandardForums(context, ids = [...STANDARD_FORUMS.keys()]) {
  const translators = await Promise.all(LANGUAGE_CODES.map((code) => loadTranslator(code)));
  const nameOf = ({ topic, cropId }) =>
    Object.fromEntries(
      translators.map((t) => [t.language, cropId ? cropName(t, cropId) : t(`forums.topics.${topic}`)]),
    );

  return retryOnConflict(async () => {
    const forums = await listForums(context);
    const missing = ids.filter((id) => !forums.some((forum) => forum.id === id));
    checkRoom(forums.length + missing.length);
    const batch = context.db.batch();
    for (const id of missing) {
      const forum = STANDARD_FORUMS.get(id);
      batch.create(context.db.doc(`groups/${id}`), newForum(context, { ...forum, name: nameOf(forum) }));
    }
    await batch.commit();
    return { created: missing.length };
  });
}
