// The group keys that one device holds, and how it comes by the others.
import {
  commitmentOf,
  grantGroupKey,
  isSignedByMaker,
  makeGroupKey,
  openEarlierKeys,
  ownGroupKey,
  unwrapGrant,
} from './groupKeys.js';
import { parseGroupKeyId } from './ids.js';
import { EARLIER_KEYS_SEALED } from './limits.js';

const epochOf = (keyId) => parseGroupKeyId(keyId).epoch;

/** The first answer that `attempt` gives, trying the items in order. */
const firstOf = (items, attempt) =>
  items.reduce((found, item) => found.then((answer) => answer || attempt(item)), Promise.resolve(null));

/**
 * `source` reads from the server, and gives null for what does not exist:
 *   groupKey(conversationId, keyId)  the key's record
 *   grants(conversationId, keyId)    the grants of it that name this device
 *   publicKey(uid, kid)              an entry of a member's key history
 * `saved` keeps one JSON value for each group on the device: `read(id)` and `write(id, value)`.
 */
export function createKeyring({ device, source, saved }) {
  const rings = new Map();

  function ringOf(conversationId) {
    if (!rings.has(conversationId)) {
      const read = Promise.resolve(saved.read(conversationId));
      const ring = read.then((value) => value || { keys: {}, unchecked: {} });
      rings.set(conversationId, ring);
    }
    return rings.get(conversationId);
  }

  async function signedRecord(place) {
    const maker = parseGroupKeyId(place.keyId);
    const [record, makerKey] = await Promise.all([
      source.groupKey(place.conversationId, place.keyId),
      source.publicKey(maker.makerId, maker.makerKid),
    ]);
    return record && (await isSignedByMaker(device, place, record, makerKey)) ? record : null;
  }

  /** The group key, or null while nobody has granted a good one. */
  async function find(conversationId, keyId) {
    const ring = await ringOf(conversationId);
    const place = { conversationId, keyId };
    if (ring.keys[keyId]) return { ...place, key: ring.keys[keyId] };

    const [record, grants] = await Promise.all([signedRecord(place), source.grants(conversationId, keyId)]);
    if (!record) return null;
    const ifCommitted = (key) => (key && commitmentOf({ ...place, key }) === record.commitment ? key : null);
    const key =
      ifCommitted(ownGroupKey(device, place)) ||
      ifCommitted(ring.unchecked[keyId]) ||
      (await firstOf(grants, (grant) => unwrapGrant(device, place, grant).then(ifCommitted)));
    if (!key) return null;

    ring.keys[keyId] = key;
    ring.unchecked = { ...ring.unchecked, ...openEarlierKeys({ ...place, key }, record) };
    Object.keys(ring.keys).forEach((id) => delete ring.unchecked[id]);
    await saved.write(conversationId, ring);
    return { ...place, key };
  }

  /** The ids of the keys held, newest epoch first, in an order that all members share. */
  async function held(conversationId) {
    const ring = await ringOf(conversationId);
    return Object.keys(ring.keys).sort((a, b) => epochOf(b) - epochOf(a) || (a < b ? -1 : 1));
  }

  /** A held key of the epoch, or null. It asks the server nothing. */
  async function heldFor(conversationId, epoch) {
    const keyId = (await held(conversationId)).find((id) => epochOf(id) === epoch);
    return keyId ? find(conversationId, keyId) : null;
  }

  /**
   * A key to send with, without waiting for anybody. `state` is the server's `{ epoch, keyIds, devices }`.
   * If no key of the epoch works, this device makes one, and the answer also has the `record` and first
   * `grant` to store in one batch with the message. The key is held once `find` has seen it stored.
   */
  async function forSending(conversationId, state) {
    const groupKey =
      (await heldFor(conversationId, state.epoch)) ||
      (await firstOf(state.keyIds, (keyId) => find(conversationId, keyId)));
    if (groupKey) return { groupKey };

    const ring = await ringOf(conversationId);
    const earlierKeys = {};
    (await held(conversationId))
      .filter((keyId) => epochOf(keyId) < state.epoch)
      .slice(0, EARLIER_KEYS_SEALED)
      .forEach((keyId) => (earlierKeys[keyId] = ring.keys[keyId]));
    const made = await makeGroupKey(device, conversationId, state.epoch, earlierKeys);
    return { ...made, grant: await grantGroupKey(device, made.groupKey, state.devices) };
  }

  return { find, held, heldFor, forSending };
}
