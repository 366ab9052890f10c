// The listeners behind the chat list. Which of them should stand follows from the state alone.
import { publicKeysOf } from '@haatbaat/domain/chat/device.js';
import { directMembers, isDirect, peerOf } from '@haatbaat/domain/chat/ids.js';
import { DAY, MINUTE } from '@haatbaat/domain/time.js';
import { allConversations, changeConversation, conversationOf } from './conversations.js';
import { hasReceipts, listenToOwnCursors, listenToReceipts } from './cursors.js';
import { pathIn } from './describeQuery.js';
import { OVERLAP } from './fetching.js';
import { retryFailed, unsentMessages } from './outbox.js';
import { loadPeople, personOf } from './people.js';
import { letPass, listen } from './remote.js';

/** The cache entry whose age is the list's "Updated" time. */
export const LIST_HEARD = 'chat/heard';

const RECEIPTS_AWAITED = 5;

// Far longer than a write takes to land and be heard, on any link and by any clock.
const SETTLED_AFTER = 5 * MINUTE;

/** The newest change is asked for again, with any that it overtook, until the list has been heard well after it. */
function changedSince({ session }, times) {
  const newest = Math.max(OVERLAP, ...times.filter(Boolean));
  const isSettled = session.cache.peek(LIST_HEARD)?.savedAt > newest + SETTLED_AFTER;
  return ['changedAt', '>=', new Date(isSettled ? newest + 1 : newest - OVERLAP)];
}

function storeHead(chat, { id, ...head }) {
  const { head: before, handled, last } = conversationOf(chat, id);
  // With no message on the phone there is none to take back.
  const skipsDeletions = !before.kind && !last && head.lastDeletedAt;
  return changeConversation(chat, id, {
    head,
    ...(skipsDeletions && {
      deletionsFrom: head.lastDeletedAt,
      handled: { ...handled, lastDeletedAt: head.lastDeletedAt },
    }),
  });
}

function listenToDirectHeads(chat) {
  const { session } = chat;
  const known = allConversations(chat).map(({ id, head }) => isDirect(id) && head.changedAt);
  const filters = [['memberIds', 'array-contains', session.uid], changedSince(chat, known)];
  return listen(session, { path: 'conversations', filters }, async (heads) => {
    await loadPeople(
      chat,
      heads.flatMap(({ id }) => directMembers(id)),
    ).catch(letPass);
    const changed = heads.filter(
      ({ id, changedAt }) => !(conversationOf(chat, id).head.changedAt >= changedAt),
    );
    await Promise.all(changed.map((head) => storeHead(chat, head)));
    await session.cache.write(LIST_HEARD, true, { keep: true });
  });
}

function listenToMemberships(chat) {
  const known = allConversations(chat).map(({ membership }) => membership?.changedAt);
  const filters = [['uid', '==', chat.session.uid], changedSince(chat, known)];
  const store = ({ conversationId, role, joinedAt, changedAt }) =>
    conversationOf(chat, conversationId).membership?.changedAt !== changedAt &&
    changeConversation(chat, conversationId, { membership: { role, joinedAt, changedAt }, left: false });
  return listen(chat.session, { path: 'chatMembers', filters }, (memberships) =>
    Promise.all(memberships.map(store)),
  );
}

/** A deleted membership is not among the changed ones. It shows when the rules refuse the head. */
function listenToGroupHead(chat, id) {
  const doubt = () => changeConversation(chat, id, { doubted: true });
  return listen(chat.session, pathIn(id), ([head]) => (head ? storeHead(chat, head) : doubt()), doubt);
}

/** A message to somebody who has no key yet goes as soon as they publish one. */
function listenForFirstKey(chat, id) {
  const profile = `profiles/${peerOf(id, chat.session.uid)}`;
  return listen(
    chat.session,
    profile,
    ([peer]) => publicKeysOf(peer ?? {}).length > 0 && retryFailed(chat, 'chat/no-key', id),
  );
}

function awaitingReceipts(chat, conversations) {
  const { uid, now } = chat.session;
  const isUnread = ({ last, others }) =>
    last?.senderId === uid && last.sentAt > Math.max(others.readAt, now() - 2 * DAY);
  const newest = conversations.filter(isUnread).sort((a, b) => b.last.sentAt - a.last.sentAt);
  const threads = [...chat.threads].filter(({ awaitsReceipts }) => awaitsReceipts);
  const open = conversations.filter(({ id }) => threads.some(({ conversationId }) => conversationId === id));
  return [...open, ...newest.slice(0, RECEIPTS_AWAITED)];
}

function wantedListeners(chat) {
  const current = allConversations(chat).filter(({ left, doubted }) => !left && !doubted);
  const lackingKey = unsentMessages(chat).filter(({ error }) => error?.code === 'chat/no-key');
  const each = (name, start, ids) => ids.map((id) => [`${name}/${id}`, () => start(chat, id)]);
  const idsOf = (conversations) => conversations.map(({ id }) => id);
  const { uid } = chat.session;
  return new Map([
    ...each('direct', listenToDirectHeads, [uid]),
    ...each('memberships', listenToMemberships, [uid]),
    ...each('cursors', listenToOwnCursors, personOf(chat, uid)?.litePublicKey ? [uid] : []),
    ...each('head', listenToGroupHead, idsOf(current.filter(({ membership }) => membership))),
    ...each('receipts', listenToReceipts, idsOf(awaitingReceipts(chat, current.filter(hasReceipts)))),
    ...each(
      'key',
      listenForFirstKey,
      lackingKey.map(({ payload }) => payload.conversationId),
    ),
  ]);
}

/** Gives a list of stops. */
export function startWatching(chat) {
  const standing = new Map();

  function keepOnly(wanted) {
    for (const [name, stop] of standing) if (!wanted.has(name) && standing.delete(name)) stop();
    for (const [name, start] of wanted) if (!standing.has(name)) standing.set(name, start());
  }
  const review = () => keepOnly(wantedListeners(chat));
  review();
  return [
    chat.store.subscribe(review),
    chat.session.queue.store.subscribe(review),
    () => keepOnly(new Map()),
  ];
}
