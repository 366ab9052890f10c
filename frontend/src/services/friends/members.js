import { notePerson } from './people.js';

export const memberPage = (uid) => ({ key: `member/${uid}`, route: 'friends.member', input: { uid } });

/** Takes one of FRIEND_STEPS towards `uid`, and gives the member's own side after it. It needs the internet. */
export async function changeFriendship(session, uid, step) {
  const person = await session.call(`friends.${step}`, { uid });
  await notePerson(session, person);
  await session.cache.update(memberPage(uid).key, (page) => page && { ...page, status: person.status });
  return person.status;
}
