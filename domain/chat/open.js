import { isSealedFor, openDirect } from './direct.js';
import { openGroup } from './group.js';
import { isDirect } from './ids.js';

const outcome = (content) => (content ? { status: 'open', content } : { status: 'broken' });

/**
 * Opens a stored message: its fields, with the `conversationId` and `id` of its path. `keys` has
 * `publicKey(uid, kid)` and `groupKey(conversationId, keyId)`, which is a keyring's `find`.
 *
 * The status is `open` (with `content`), `deleted`, `waiting` for a group key, `otherDevice` when it
 * was sealed before this device had its key, or `broken` when it fails a check.
 */
export async function openMessage(device, keys, message) {
  if (message.deletedAt) return { status: 'deleted' };
  const senderKey = () => keys.publicKey(message.senderId, message.senderKid);

  if (isDirect(message.conversationId)) {
    if (!isSealedFor(device, message)) return { status: 'otherDevice' };
    return outcome(await openDirect(device, message, await senderKey()));
  }
  const groupKey = await keys.groupKey(message.conversationId, message.keyId);
  if (!groupKey) return { status: 'waiting' };
  return outcome(await openGroup(device, message, await senderKey(), groupKey.key));
}
