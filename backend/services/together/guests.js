// Who may open a shared order. Its card travels encrypted, so the host's phone says where it went.
import { directMembers, isDirect } from '@haatbaat/domain/chat/ids.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { MAX_CHATS, MAX_PEOPLE, phaseOf } from '@haatbaat/domain/together/rules.js';
import { membershipPath } from '../chat/documents.js';
import { blockedEitherWay } from '../friends/sides.js';
import { changeAsHost, changeShared } from './store.js';

/** Somebody who joined a group later was not sent what is older than that. */
async function wasInChat({ db }, uid, { conversationId, at }) {
  if (isDirect(conversationId)) return directMembers(conversationId).includes(uid);
  const membership = await db.doc(membershipPath(conversationId, uid)).get();
  return membership.exists && membership.get('joinedAt').toMillis() <= at;
}

export async function checkMayOpen(context, uid, { hostId, peopleIds, removedIds, sentTo }) {
  if (peopleIds.includes(uid)) return;
  if (removedIds.includes(uid)) throw new AppError('together/removed');
  const [blocked, ...reached] = await Promise.all([
    blockedEitherWay(context, uid),
    ...sentTo.map((sending) => wasInChat(context, uid, sending)),
  ]);
  if (blocked.has(hostId) || !reached.includes(true)) throw new AppError('together/not-sent');
}

export async function noteSentTo(context, uid, { sharedId, conversationId }) {
  const sending = { conversationId, at: context.now() };
  if (!(await wasInChat(context, uid, sending))) throw new AppError('access/denied');
  await changeAsHost(context, uid, sharedId, ({ sentTo }) => {
    const others = sentTo.filter((other) => other.conversationId !== conversationId);
    if (others.length >= MAX_CHATS) throw new AppError('field/too-many', { max: MAX_CHATS });
    return { sentTo: [...others, sending] };
  });
}

/** Puts a member on the list of those whom the rules let write a share. */
export async function joinShared(context, uid, { sharedId }) {
  await changeShared(context, sharedId, async (shared) => {
    await checkMayOpen(context, uid, shared);
    if (phaseOf(shared, context.now()) !== 'open') throw new AppError('together/closed');
    if (shared.peopleIds.includes(uid)) return null;
    if (shared.peopleIds.length >= MAX_PEOPLE) throw new AppError('together/full', { max: MAX_PEOPLE });
    return { peopleIds: [...shared.peopleIds, uid] };
  });
}
