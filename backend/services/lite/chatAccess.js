import { directId, isDirect, peerOf } from '@haatbaat/domain/chat/ids.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { requireMember } from '../chat/documents.js';

export function refuseUnless(isAllowed, code = 'access/denied') {
  if (!isAllowed) throw new AppError(code);
}

/** Refuses anybody who is not in the conversation. Gives the time from which the member may read it. */
export async function requireInChat(context, uid, conversationId) {
  if (!isDirect(conversationId)) {
    return (await requireMember(context, conversationId, uid)).get('joinedAt').toMillis();
  }
  const peerId = peerOf(conversationId, uid);
  refuseUnless(peerId && conversationId === directId(uid, peerId));
  return 0;
}
