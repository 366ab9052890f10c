// A queued message is sealed when it is sent, for the keys that are current then.
import { publicKeysOf } from '@haatbaat/domain/chat/device.js';
import { sealDirect } from '@haatbaat/domain/chat/direct.js';
import { sealGroup } from '@haatbaat/domain/chat/group.js';
import { isDirect, peerOf } from '@haatbaat/domain/chat/ids.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { conversationOf } from './conversations.js';
import { pathIn } from './describeQuery.js';
import { grantPath } from './granting.js';
import { ensurePublished } from './identity.js';
import { loadPeople, personOf, refreshPeople } from './people.js';

async function sealForPair(chat, draft, afresh) {
  const uids = [chat.session.uid, peerOf(draft.conversationId, chat.session.uid)];
  const hasKey = () => publicKeysOf(personOf(chat, uids[1])).length > 0;
  await loadPeople(chat, uids);
  if (afresh || !hasKey()) await refreshPeople(chat, uids);
  await ensurePublished(chat);

  const [me, peer] = uids.map((uid) => personOf(chat, uid));
  if (!hasKey()) throw new AppError(peer.name ? 'chat/no-key' : 'chat/not-friends');
  return { fields: await sealDirect(chat.device, draft, me, peer), alongside: [] };
}

async function sealForGroup(chat, draft, afresh) {
  const { conversationId } = draft;
  await ensurePublished(chat);
  const held =
    !afresh && (await chat.keyring.heldFor(conversationId, conversationOf(chat, conversationId).head.epoch));
  const { groupKey, record, grant } = held
    ? { groupKey: held }
    : await chat.keyring.forSending(
        conversationId,
        await chat.session.call('chat.sendState', { conversationId }),
      );

  const fields = await sealGroup(chat.device, draft, groupKey);
  if (!record) return { fields, alongside: [] };
  const firstGrant = { ...grant, needId: groupKey.keyId };
  return {
    fields,
    alongside: [
      [pathIn(conversationId, 'groupKeys', groupKey.keyId), record],
      [grantPath(conversationId, firstGrant), firstGrant],
    ],
  };
}

/**
 * The message's `fields`, and the `[path, fields]` of a new group key to store `alongside` it.
 * It goes by what the phone knows, unless told to look `afresh` after a refusal.
 */
export const seal = (chat, draft, afresh) =>
  (isDirect(draft.conversationId) ? sealForPair : sealForGroup)(chat, draft, afresh);
