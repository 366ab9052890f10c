import { AppError } from '@haatbaat/domain/errors.js';
import { MAX_FRIENDS, sidesAfter } from '@haatbaat/domain/friends/friendship.js';
import { alignReader } from '../feed/readers.js';
import { notifyMember } from '../notices/notify.js';
import { readMemberCards } from '../profile/members.js';
import { countOf } from '../store/pages.js';
import { sidePath, sidesOf, statusOf, writeSide } from './sides.js';

const NOTICES = { received: 'friends.requestNotice', accepted: 'friends.acceptedNotice' };

async function checkRoomForFriend(context, uid) {
  const friends = await countOf(sidesOf(context, uid).where('status', '==', 'accepted'));
  if (friends >= MAX_FRIENDS) throw new AppError('friends/too-many', { max: MAX_FRIENDS });
}

function moveSides(context, pairs, step, cards) {
  return context.db.runTransaction(async (transaction) => {
    const sides = await transaction.getAll(...pairs.map((pair) => context.db.doc(sidePath(...pair))));
    const before = sides.map(statusOf);
    const after = sidesAfter(step, before);
    for (const [index, [userId, friendId]] of pairs.entries()) {
      if (after[index] === before[index]) continue;
      if (after[index] === 'accepted') await checkRoomForFriend(context, userId);
      writeSide(context, transaction, userId, friendId, after[index], cards[friendId]);
    }
    return { before, after };
  });
}

/** Takes one of FRIEND_STEPS towards `otherId`, and gives their card with `uid` and the caller's own `status`. */
export async function changeFriendship(context, uid, otherId, step) {
  if (otherId === uid) throw new AppError('friends/self');
  const cards = await readMemberCards(context, [uid, otherId]);
  if (!cards[uid]) throw new AppError('access/denied');
  if (!cards[otherId]) throw new AppError('friends/gone');

  const pairs = [
    [uid, otherId],
    [otherId, uid],
  ];
  const {
    before,
    after: [mine, theirs],
  } = await moveSides(context, pairs, step, cards);

  // A trigger does this too, in case we stop here. Doing it now shows in the very next feed page.
  if (mine !== before[0] && [before[0], mine].includes('accepted')) {
    await Promise.all(pairs.map((pair) => alignReader(context, ...pair)));
  }
  if (theirs !== before[1] && NOTICES[theirs]) {
    await notifyMember(context, otherId, {
      id: `friend-${theirs}-${uid}`,
      kind: 'friends',
      from: uid,
      text: NOTICES[theirs],
      link: `/member/${uid}`,
    });
  }
  return { uid: otherId, status: mine, ...cards[otherId] };
}
