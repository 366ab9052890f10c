// The server holds no group key. It only lists the devices that lack one, for holders to answer.
import { createHash } from 'node:crypto';
import { kidOf, publicKeysOf } from '@haatbaat/domain/chat/device.js';
import { grantId, parseGroupKeyId } from '@haatbaat/domain/chat/ids.js';
import { DEVICES_PER_NEED, FIRST_GRANT_DEVICES } from '@haatbaat/domain/chat/limits.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { chunk } from '@haatbaat/domain/chunk.js';
import { DAY, MINUTE } from '@haatbaat/domain/time.js';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { takeTurn } from '../../middleware/rateLimit.js';
import { unlessGone } from '../store/conflicts.js';
import { pagesOf, readAll } from '../store/pages.js';
import { epochOf, headOf, membersOf, requireMember } from './documents.js';

const NEED_KEPT_FOR = 30 * DAY;
// An epoch usually has one key. Whoever makes many must not multiply everybody's work.
const KEYS_OFFERED = 5;
const OWN_KEYS_READ = 20;

export async function devicesOf(db, uids) {
  const profiles = await readAll(
    db,
    uids.map((uid) => `profiles/${uid}`),
  );
  return profiles.flatMap((profile) => publicKeysOf(profile.data() ?? {}));
}

const devicesOfMembers = (db, memberships) =>
  devicesOf(
    db,
    memberships.map((one) => one.get('uid')),
  );

export async function currentKeys(db, conversationId) {
  const epoch = (await epochOf(db, conversationId).get()).get('epoch');
  const keys = await headOf(db, conversationId)
    .collection('groupKeys')
    .where('epoch', '==', epoch)
    .limit(KEYS_OFFERED)
    .select()
    .get();
  return { epoch, keyIds: keys.docs.map(({ id }) => id) };
}

async function keysMadeBy(db, conversationId, epoch, uid) {
  const keys = headOf(db, conversationId).collection('groupKeys').orderBy(FieldPath.documentId());
  const own = keys.startAt(`${epoch}_${uid}_`).endAt(`${epoch}_${uid}_~`);
  return (await own.select().limit(OWN_KEYS_READ).get()).docs.map(({ id }) => id);
}

/**
 * Adds needs to `batch`, under ids that are the same each time, and gives the head's field that calls
 * holders to them. Granters in `passedOver` have failed these devices before and may not answer.
 */
export function addNeeds({ db, now }, batch, { conversationId, keyIds, devices, passedOver = [] }) {
  const needs = keyIds.flatMap((keyId) =>
    chunk(devices, DEVICES_PER_NEED).map((some) => ({ keyId, devices: some, passedOver })),
  );
  for (const need of needs) {
    const id = createHash('sha256').update(JSON.stringify(need)).digest('hex').slice(0, 20);
    const deleteAt = new Date(now() + NEED_KEPT_FOR);
    batch.set(headOf(db, conversationId).collection('keyNeeds').doc(id), { ...need, deleteAt });
  }
  return needs.length > 0 ? { needsAt: FieldValue.serverTimestamp() } : null;
}

async function storeNeeds(context, needs) {
  const batch = context.db.batch();
  const call = addNeeds(context, batch, needs);
  if (call) await unlessGone(batch.update(headOf(context.db, needs.conversationId), call).commit());
}

/** For a new key: every member's device that its first grant left out. */
export async function listNeedsOfKey(context, conversationId, keyId) {
  const { db } = context;
  const { epoch, makerId, makerKid } = parseGroupKeyId(keyId);
  if ((await keysMadeBy(db, conversationId, epoch, makerId)).length > KEYS_OFFERED) return;
  const first = await headOf(db, conversationId).collection('grants').doc(grantId(keyId, makerId)).get();
  const holders = new Set([makerKid, ...(first.get('to') ?? [])]);

  for await (const memberships of pagesOf(membersOf(db, conversationId), 500)) {
    const devices = (await devicesOfMembers(db, memberships)).filter((key) => !holders.has(kidOf(key)));
    await storeNeeds(context, { conversationId, keyIds: [keyId], devices });
  }
}

/** What a keyring's `forSending` needs: the epoch, its keys, and the devices for a first grant. */
export async function readSendState(context, uid, { conversationId }) {
  const { db } = context;
  await requireMember(context, conversationId, uid);
  // The epoch is read first, so a list that still names a removed member comes with an epoch the rules refuse.
  const { epoch, keyIds } = await currentKeys(db, conversationId);
  const [ownKeyIds, { docs }] = await Promise.all([
    keysMadeBy(db, conversationId, epoch, uid),
    membersOf(db, conversationId).limit(FIRST_GRANT_DEVICES).get(),
  ]);
  const devices = (await devicesOfMembers(db, docs)).slice(0, FIRST_GRANT_DEVICES);
  return { epoch, keyIds: [...new Set([...keyIds, ...ownKeyIds])], devices };
}

/** A device got a bad grant, or none. It is listed again unless it is still waiting its turn. */
export async function askForKey(context, uid, { conversationId, keyId, publicKey }) {
  const head = headOf(context.db, conversationId);
  await requireMember(context, conversationId, uid);
  if (!(await devicesOf(context.db, [uid])).includes(publicKey)) throw new AppError('chat/replaced');

  const naming = (collection, field, value) =>
    head.collection(collection).where(field, 'array-contains', value).where('keyId', '==', keyId);
  const [key, listed, tried] = await Promise.all([
    head.collection('groupKeys').doc(keyId).get(),
    naming('keyNeeds', 'devices', publicKey).select().get(),
    naming('grants', 'to', kidOf(publicKey)).select('granterId', 'needId').get(),
  ]);
  if (!key.exists) throw new AppError('item/gone');
  const answered = tried.docs.map((grant) => grant.get('needId'));
  if (listed.docs.some((need) => !answered.includes(need.id))) return;

  await takeTurn(context, `${uid}_key_${conversationId}_${keyId}`, { max: 1, per: MINUTE });
  const passedOver = [...new Set(tried.docs.map((grant) => grant.get('granterId')))];
  await storeNeeds(context, { conversationId, keyIds: [keyId], devices: [publicKey], passedOver });
}

/** A grant that skips one of the need's devices does not close it. */
export async function closeNeed({ db }, conversationId, grant) {
  const need = await headOf(db, conversationId).collection('keyNeeds').doc(grant.needId).get();
  if (need.get('devices')?.every((key) => grant.to.includes(kidOf(key)))) await need.ref.delete();
}
