// One page of a conversation, still sealed, with all that a device needs to open it and to answer.
import { isDirect, peerOf } from '@haatbaat/domain/chat/ids.js';
import { headOf, requireInChat } from '../chat/documents.js';
import { readPeople } from '../chat/people.js';
import { hasBlocked } from '../friends/sides.js';
import { newestFirst } from '../store/newestFirst.js';
import { plain, recordOf } from '../store/plain.js';

const MESSAGES_A_PAGE = 6;

async function readPeopleById(context, uid, uids, { markBlocked }) {
  const people = await readPeople(context, [...new Set(uids)]);
  const entryOf = async (person) => [
    person.uid,
    { ...person, blocked: markBlocked && (await hasBlocked(context, uid, person.uid)) },
  ];
  return new Map(await Promise.all(people.map(entryOf)));
}

/** Messages come newest first, and `next` is the `after` of the page before them. */
export async function readThread(context, uid, { conversationId, after }) {
  const from = await requireInChat(context, uid, conversationId);
  const conversation = headOf(context.db, conversationId);
  const peerId = isDirect(conversationId) ? peerOf(conversationId, uid) : null;
  const readable = conversation.collection('messages').where('sentAt', '>=', new Date(from));
  const [{ documents, next }, head, peerCursor] = await Promise.all([
    newestFirst([readable], { by: 'sentAt', size: MESSAGES_A_PAGE, after }),
    peerId ? null : conversation.get(),
    peerId && conversation.collection('reads').doc(peerId).get(),
  ]);

  const messages = documents.map(recordOf);
  const uids = peerId ? [uid, peerId] : messages.map(({ senderId }) => senderId);
  const people = await readPeopleById(context, uid, uids, { markBlocked: !peerId });
  return { messages, next, people, peerId, group: plain(head?.data()), peerCursor: peerCursor?.data() };
}
