import { LANGUAGE_CODES } from '@haatbaat/domain/languages.js';
import { MINUTE } from '@haatbaat/domain/time.js';

/** `{ groups, joinedIds }`. */
export const groupDirectory = (language) => ({
  key: `forums/groups/${language}`,
  route: 'forums.groups',
  input: { language },
  freshFor: 30 * MINUTE,
});

export const setMembership = (session, groupId, joined) =>
  session.queue.add({ id: `membership/${groupId}`, kind: 'membership', payload: { groupId, joined } });

/** The directory once a join or a leave has gone through. */
export function withMembership(directory, { groupId, joined }) {
  if (directory.joinedIds.includes(groupId) === joined) return directory;
  return {
    joinedIds: joined
      ? [...directory.joinedIds, groupId]
      : directory.joinedIds.filter((id) => id !== groupId),
    groups: directory.groups.map((group) =>
      group.id === groupId ? { ...group, memberCount: group.memberCount + (joined ? 1 : -1) } : group,
    ),
  };
}

export async function sendMembership(session, wanted) {
  await session.call('forums.setMembership', wanted);
  for (const language of LANGUAGE_CODES) {
    await session.cache.update(groupDirectory(language).key, (saved) => withMembership(saved, wanted));
  }
}
