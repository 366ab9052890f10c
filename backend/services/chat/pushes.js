// A push names who wrote and where. The server could not tell more if it wanted to.
import { directMembers, isDirect } from '@haatbaat/domain/chat/ids.js';
import pMap from 'p-map';
import { blockedEitherWay } from '../friends/sides.js';
import { pushNotice } from '../notices/notify.js';
import { pagesOf } from '../store/pages.js';
import { membersOf } from './documents.js';

const PUSHES_AT_ONCE = 25;

async function* pagesOfMembers(db, conversationId) {
  if (isDirect(conversationId)) {
    yield directMembers(conversationId);
    return;
  }
  for await (const memberships of pagesOf(membersOf(db, conversationId))) {
    yield memberships.map((membership) => membership.get('uid'));
  }
}

export async function pushMessage(context, { conversationId, groupName, senderId }) {
  const { db, notifier } = context;
  if (!notifier) return;
  const [sender, mutes, blocked] = await Promise.all([
    db.doc(`profiles/${senderId}`).get(),
    db.collection('chatMutes').where('conversationIds', 'array-contains', conversationId).select().get(),
    // The rules take a direct message only from a friend, and a block ends a friendship.
    isDirect(conversationId) ? [] : blockedEitherWay(context, senderId),
  ]);
  const skipped = new Set([senderId, ...blocked, ...mutes.docs.map(({ id }) => id)]);
  const notice = {
    kind: 'messages',
    text: isDirect(conversationId) ? 'chat.push.direct' : 'chat.push.group',
    values: { name: sender.get('name'), group: groupName },
    link: `/chat/${conversationId}`,
  };
  for await (const uids of pagesOfMembers(db, conversationId)) {
    const told = uids.filter((uid) => !skipped.has(uid));
    await pMap(told, (uid) => pushNotice(context, uid, notice), { concurrency: PUSHES_AT_ONCE });
  }
}
