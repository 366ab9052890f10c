// Other people's public keys and a group's keys: fetching them, asking for them and passing them on.
import { grantGroupKey } from '@haatbaat/domain/chat/groupKeys.js';
import { parseGroupKeyId } from '@haatbaat/domain/chat/ids.js';
import { createKeyring } from '@haatbaat/domain/chat/keyring.js';
import { KEYS_SERVED, NEEDS_PER_HELPER } from '@haatbaat/domain/chat/limits.js';
import { MINUTE } from '@haatbaat/domain/time.js';

export function openKeys({ conversationId, device, server, storage }) {
  const publicKeys = {};
  const askedAt = {};
  let servedFor = null;

  const publicKey = async (uid, kid) => publicKeys[`${uid}/${kid}`] || server.call('publicKey', { uid, kid });
  const keyring = createKeyring({
    device,
    source: {
      publicKey,
      groupKey: (_, keyId) => server.call('groupKey', { keyId }),
      grants: (_, keyId) => server.call('grants', { keyId, kid: device.kid }),
    },
    saved: {
      read: (id) => storage.read(`ring/${id}`),
      write: (id, ring) => storage.write(`ring/${id}`, ring),
    },
  });

  async function askFor(keyId) {
    if (Date.now() - askedAt[keyId] < MINUTE) return;
    askedAt[keyId] = Date.now();
    await server.call('askForKey', { keyId, publicKey: device.publicKey });
  }

  async function answerFrom(keyIds, after, share) {
    const need = share > 0 && (await server.call('nextNeed', { keyIds, after }));
    if (!need) return;
    const grant = await grantGroupKey(device, await keyring.find(conversationId, need.keyId), need.devices);
    await server.call('answerNeed', { needId: need.id, grant }).catch((error) => {
      // A refusal means that another holder was quicker.
      if (error.code !== 'access/denied') throw error;
    });
    await answerFrom(keyIds, need.id, share - 1);
  }

  /** `needsAt` is when the server last listed devices that lack a key. */
  async function answerNeeds(needsAt) {
    const keyIds = (await keyring.held(conversationId)).slice(0, KEYS_SERVED);
    const round = `${needsAt} ${keyIds}`;
    if (keyIds.length === 0 || round === servedFor) return;
    servedFor = round;
    const isMaker = parseGroupKeyId(keyIds[0]).makerKid === device.kid;
    await answerFrom(keyIds, undefined, isMaker ? Infinity : NEEDS_PER_HELPER).catch((error) => {
      servedFor = null;
      throw error;
    });
  }

  return { keyring, publicKey, askFor, answerNeeds, learn: (keys) => Object.assign(publicKeys, keys) };
}
