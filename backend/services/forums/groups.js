import { groupCard, MAX_FORUMS } from '@haatbaat/domain/forums/groups.js';
import { readAll } from '../store/pages.js';
import { readGroupIds } from './memberships.js';

/** Every forum, the busiest first, and the ids of those that the member has joined. */
export async function listGroups(context, uid, { language }) {
  const [{ docs }, joinedIds] = await Promise.all([
    context.db.collection('groups').orderBy('memberCount', 'desc').limit(MAX_FORUMS).get(),
    readGroupIds(context, uid),
  ]);
  return { groups: docs.map((group) => groupCard(group.id, group.data(), language)), joinedIds };
}

/** The cards of these forums, by id. */
export async function readGroupCards({ db }, groupIds, language) {
  const paths = [...new Set(groupIds)].filter(Boolean).map((id) => `groups/${id}`);
  const groups = (await readAll(db, paths)).filter((group) => group.exists);
  return Object.fromEntries(groups.map((group) => [group.id, groupCard(group.id, group.data(), language)]));
}
