// Stored messages, still sealed, in far fewer bytes than Firestore's own reply takes.
import { withWrapFor } from '@haatbaat/domain/chat/direct.js';
import { MAX_UNREAD_COUNTED, MESSAGES_A_PAGE } from '@haatbaat/domain/chat/limits.js';
import { FieldPath } from 'firebase-admin/firestore';
import { countOf } from '../store/pages.js';
import { recordOf } from '../store/plain.js';
import { headOf, requireInChat } from './documents.js';

/**
 * The newest page of `messages` sent since `from` and before the message `before`, for the device `kid`.
 * With `countsRest`, `rest` is the number of those that did not fit.
 */
export async function readMessages(context, uid, { conversationId, kid, from, before, countsRest }) {
  const joinedAt = await requireInChat(context, uid, conversationId);
  const readable = headOf(context.db, conversationId)
    .collection('messages')
    .where('sentAt', '>=', new Date(Math.max(from, joinedAt)))
    .orderBy('sentAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  const earlier = before ? readable.startAfter(new Date(before.sentAt), before.id) : readable;
  const { docs } = await earlier.limit(MESSAGES_A_PAGE).get();
  const last = countsRest && docs[MESSAGES_A_PAGE - 1];
  return {
    messages: docs.map((one) => ({ ...recordOf(one), cipherText: withWrapFor(kid, one.get('cipherText')) })),
    ...(last && { rest: await countOf(readable.startAfter(last).limit(MAX_UNREAD_COUNTED)) }),
  };
}
