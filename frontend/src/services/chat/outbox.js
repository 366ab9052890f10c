// What a member does to messages. A new one is in the queue, and so in SQLite, before it is drawn.
import { isContent } from '@haatbaat/domain/chat/content.js';
import { DELETE_WINDOW, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '@haatbaat/domain/chat/limits.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { cutText } from '@haatbaat/domain/text/length.js';
import { deleteField, doc, serverTimestamp, updateDoc } from 'firebase/firestore/lite';
import { dropFile, keepFile } from '../session/uploads.js';
import { dropAttachment, fetchAttachment } from './attachments.js';
import { changeConversation, conversationOf } from './conversations.js';
import { pathIn } from './describeQuery.js';
import { tombstoneOf } from './fetching.js';
import { findRow, gistOf, reviseHistory } from './history.js';
import { publishKey } from './identity.js';
import { readOne, wasAllowed } from './remote.js';

export const MESSAGE_KIND = 'chatMessage';

export const unsentMessages = ({ session }) =>
  session.queue.items().filter(({ kind }) => kind === MESSAGE_KIND);

export const quoteOf = ({ id, senderId, type, content }) => ({
  id,
  senderId,
  type,
  text: gistOf(content),
});

// Each kind of file has a lane of its own, so a video holds up neither text nor a voice note.
const laneOf = (conversationId, kind = 'text') => `chat/${conversationId}/${kind}`;

async function enqueue({ session }, payload) {
  const id = session.newId();
  const lane = laneOf(payload.conversationId, payload.file && payload.type);
  await session.queue.add({ id, kind: MESSAGE_KIND, lane, payload });
  return id;
}

/** Here and below, `extras` may hold `replyTo` (from quoteOf) and `forwarded`. Each gives the message's id. */
export async function sendText(chat, conversationId, typed, extras) {
  const text = typed.trim();
  if (text === '') throw new AppError('field/required');
  if (text.length > MAX_TEXT_LENGTH) throw new AppError('field/too-long', { max: MAX_TEXT_LENGTH });
  return enqueue(chat, { conversationId, type: 'text', content: { text, ...extras } });
}

export async function sendCard(chat, conversationId, { kind, id, title, pricePaise }, extras) {
  const content = {
    card: { kind, id, title: cutText(title ?? '', MAX_TITLE_LENGTH), pricePaise },
    ...extras,
  };
  if (!isContent(kind, content)) throw new AppError('input/invalid');
  // Only those who were sent a shared order may open it, so the server is told first.
  if (kind === 'together') {
    const invite = {
      kind: 'togetherInvite',
      lane: laneOf(conversationId),
      payload: { sharedId: id, conversationId },
    };
    await chat.session.queue.add({ id: `invite-${id}-${conversationId}`, ...invite });
  }
  return enqueue(chat, { conversationId, type: kind, content });
}

/** `file` is a kept file, which now belongs to the message. Only a document's own name is passed on. */
export function sendFile(chat, conversationId, type, file, extras) {
  const { sizeBytes, width, height, durationSec } = file;
  const [name, mimeType] = [type === 'file' ? file.name : '', file.mimeType].map((text) =>
    cutText(text, MAX_TITLE_LENGTH),
  );
  const attachment = { name, mimeType, sizeBytes, width, height, durationSec };
  return enqueue(chat, { conversationId, type, file, content: { attachment, ...extras } });
}

/** A forwarded file is sealed and uploaded anew, so deleting the first message does not take it away. */
export async function forwardMessage(chat, from, conversationId) {
  const message = await findRow(chat, from.conversationId, from.messageId);
  if (!message?.content) throw new AppError('item/gone');
  const { text, card, attachment } = message.content;
  const extras = { text, forwarded: true };
  if (card) return sendCard(chat, conversationId, card, extras);
  if (!attachment) return sendText(chat, conversationId, text, extras);

  const { keptAs, ...file } = await fetchAttachment(chat, message);
  const { width, height, durationSec } = attachment;
  const uri = await chat.session.files.uriOf(keptAs);
  const copy = await keepFile(chat.session, { ...file, width, height, durationSec, uri });
  return sendFile(chat, conversationId, message.type, copy, extras);
}

export async function discardUnsent({ session }, id) {
  const item = session.queue.find(id);
  if (!item) return;
  const { conversationId, file, upload } = item.payload;
  const follow = (kind, payload) =>
    session.queue.add({ id: `${kind}/${id}`, kind, lane: item.lane, payload });
  await session.queue.discard(id);
  if (file) await dropFile(session, file);
  // It may have been stored already, with only the reply lost.
  if (item.state === 'pending' && (upload || !file)) await follow('chatTombstone', { conversationId, id });
  if (upload) await follow('removeUpload', { url: upload.mediaUrl });
}

export async function retryFailed(chat, code, conversationId) {
  for (const { id, error, payload } of unsentMessages(chat)) {
    const isWanted = !conversationId || payload.conversationId === conversationId;
    if (isWanted && error?.code === code) await chat.session.queue.retry(id);
  }
}

export async function takeChatBack(chat) {
  await publishKey(chat);
  await retryFailed(chat, 'chat/replaced');
}

export const mayDeleteForEveryone = ({ session }, message) =>
  message.senderId === session.uid &&
  message.status !== 'deleted' &&
  session.now() - message.sentAt < DELETE_WINDOW;

/** False if the rules refuse: the message is too old, is not there, or is deleted already. */
export function writeTombstone(session, { conversationId, id }) {
  const gone = deleteField();
  const tombstone = { cipherText: gone, mediaUrl: gone, sizeBytes: gone, deletedAt: serverTimestamp() };
  return wasAllowed(
    session.firestore((db) => updateDoc(doc(db, pathIn(conversationId, 'messages', id)), tombstone)),
  );
}

export async function deleteForEveryone(chat, message) {
  const { session } = chat;
  const path = pathIn(message.conversationId, 'messages', message.id);
  const isDeleted = (await writeTombstone(session, message)) || (await readOne(session, path))?.deletedAt;
  if (!isDeleted) throw new AppError('chat/too-late');
  await reviseHistory(chat, message.conversationId, () => ({ put: [tombstoneOf(message)] }));
  await dropAttachment(chat, message);
}

export async function deleteOnThisPhone(chat, message) {
  const { conversationId, id } = message;
  await changeConversation(chat, conversationId, {
    hiddenIds: [...conversationOf(chat, conversationId).hiddenIds, id],
  });
  await reviseHistory(chat, conversationId, () => ({ put: [tombstoneOf(message)] }));
  await dropAttachment(chat, message);
}
