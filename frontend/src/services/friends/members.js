import { dropFromLists, refreshLists } from '../feed/openLists.js';
import { notePeople } from './people.js';

export const memberPage = (uid) => ({ key: `member/${uid}`, route: 'friends.member', input: { uid } });

/** The id of the member with this number, or null. Their page is saved, so that it opens at once. */
export async function findByPhone(session, phone) {
  const member = await session.call('friends.find', { phone });
  if (member) await session.cache.write(memberPage(member.uid).key, member);
  return member?.uid ?? null;
}

/** Takes one of FRIEND_STEPS towards `uid`, and gives the member's own side after it. It needs the internet. */
export async function changeFriendship(session, uid, step) {
  const person = await session.call(`friends.${step}`, { uid });
  const { status } = person;
  await notePeople(session, [person]);
  await session.cache.update(memberPage(uid).key, (page) => page && { ...page, status });
  if (status !== 'accepted') {
    await dropFromLists(session, (post) => post.authorId === uid && (status === 'blocked' || !post.group));
  }
  if (status !== 'sent') refreshLists(session);
  return status;
}
