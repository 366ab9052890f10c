// What only the app does. The cases that it shares with the feature phone are in chatDoors.test.js.
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { sealDirect } from '@haatbaat/domain/chat/direct.js';
import { sealGroup } from '@haatbaat/domain/chat/group.js';
import { grantGroupKey, makeGroupKey } from '@haatbaat/domain/chat/groupKeys.js';
import { directId, grantId } from '@haatbaat/domain/chat/ids.js';
import { DELETE_WINDOW } from '@haatbaat/domain/chat/limits.js';
import { MAX_FILE_BYTES } from '@haatbaat/domain/files.js';
import { MINUTE } from '@haatbaat/domain/time.js';
import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { beforeAll, describe, test } from 'vitest';
import { newDevice } from '../support/chat.js';
import { makeFriends } from '../support/friends.js';
import { addMember } from '../support/members.js';
import { testRules } from '../support/rules.js';

const { context, as, call } = testRules();
const { db } = context;
const devices = ['asha', 'bala', 'chetan', 'outsider', 'mover'].map(newDevice);
const [asha, bala, chetan, outsider, mover] = devices;

const at = (device, path) => doc(as(device?.uid ?? null), path);
const list = (device, path, ...filters) => getDocs(query(collection(as(device.uid), path), ...filters));
const newId = () => db.collection('ids').doc().id;
const tombstone = () => ({ cipherText: deleteField(), deletedAt: serverTimestamp() });

beforeAll(async () => {
  for (const { uid, publicKey } of devices) {
    await addMember(context, { uid });
    await db.doc(`profiles/${uid}`).update({ publicKey });
  }
  await makeFriends(context, 'asha', 'bala', 'chetan');
});

describe('keys', () => {
  function publish(device, { slot = 'app', field = 'publicKey', ...changes } = {}) {
    const { uid, kid, publicKey } = device;
    return writeBatch(as(uid))
      .update(at(device, `profiles/${uid}`), { [field]: publicKey })
      .set(at(device, `profiles/${uid}/keys/${kid}`), {
        publicKey,
        slot,
        publishedAt: serverTimestamp(),
        ...changes,
      })
      .commit();
  }

  test('a member publishes a key in either slot, and can go back to an earlier one', async () => {
    await assertSucceeds(publish(mover));
    await assertSucceeds(publish(newDevice('mover')));
    await assertSucceeds(publish(newDevice('mover'), { slot: 'lite', field: 'litePublicKey' }));
    await assertSucceeds(publish(mover));
    await assertSucceeds(list(outsider, 'profiles/mover/keys'));
    await assertFails(getDoc(at(null, `profiles/mover/keys/${mover.kid}`)));
  });

  test('the history is never rewritten', async () => {
    const next = newDevice('mover');
    await publish(mover);
    await assertFails(publish(next, { slot: 'lite' }));
    await assertFails(publish(next, { publishedAt: new Date(0) }));
    await assertFails(publish({ ...next, publicKey: 'short' }));
    await assertFails(publish({ ...next, kid: mover.kid }));
    await assertFails(updateDoc(at(mover, 'profiles/mover'), { publicKey: next.publicKey, expert: true }));
    await assertFails(deleteDoc(at(mover, `profiles/mover/keys/${mover.kid}`)));
  });
});

describe('a direct chat', () => {
  const CHAT = 'conversations/asha_bala';

  async function send(from, to, { id = newId(), ...changes } = {}) {
    const conversationId = directId(from.uid, to.uid);
    const fields = await sealDirect(
      from,
      { conversationId, id, type: 'text', content: { text: 'x' } },
      from,
      to,
    );
    const path = `conversations/${conversationId}/messages/${id}`;
    await setDoc(at(from, path), { ...fields, sentAt: serverTimestamp(), ...changes });
    return path;
  }

  test('is read by its two people only', async () => {
    const path = await send(asha, bala);
    await db.doc(CHAT).set({ kind: 'direct', memberIds: ['asha', 'bala'] });
    const reads = (device) => [
      getDoc(at(device, path)),
      getDoc(at(device, CHAT)),
      list(device, `${CHAT}/messages`),
      list(device, `${CHAT}/reads`),
      list(device, 'conversations', where('memberIds', 'array-contains', 'bala')),
    ];
    await Promise.all([...reads(bala).map(assertSucceeds), ...reads(outsider).map(assertFails)]);
    await assertFails(updateDoc(at(asha, CHAT), { memberIds: ['asha', 'outsider'] }));
  });

  const file = { type: 'file', mediaUrl: 'https://files.example/1', sizeBytes: MAX_FILE_BYTES };
  test('takes a file up to the limit', async () => {
    await assertSucceeds(send(asha, bala, file));
    await assertFails(send(asha, bala, { ...file, sizeBytes: MAX_FILE_BYTES + 1 }));
  });

  test("a message is its sender's to delete, for an hour of server time, and its id is never reused", async () => {
    const id = newId();
    const path = await send(asha, bala, { id });
    const age = (time) => db.doc(path).update({ sentAt: new Date(Date.now() - time) });
    await assertFails(send(asha, bala, { id }));
    await assertFails(updateDoc(at(bala, path), tombstone()));
    await assertFails(updateDoc(at(asha, path), { deletedAt: serverTimestamp() }));
    await assertFails(deleteDoc(at(asha, path)));
    await age(DELETE_WINDOW + MINUTE);
    await assertFails(updateDoc(at(asha, path), tombstone()));
    await age(DELETE_WINDOW - 5 * MINUTE);
    await assertSucceeds(updateDoc(at(asha, path), tombstone()));
    await assertFails(updateDoc(at(asha, path), tombstone()));
    await assertFails(send(asha, bala, { id }));
  });

  test('a member lists only their own cursors', async () => {
    const mark = (by, uid, changes) =>
      setDoc(at(by, `${CHAT}/reads/${uid}`), { uid, deliveredAt: 2, readAt: 1, ...changes });
    const everyCursor = (by, uid) =>
      getDocs(query(collectionGroup(as(by.uid), 'reads'), where('uid', '==', uid)));
    await assertSucceeds(mark(bala, 'bala'));
    await assertFails(mark(bala, 'bala', { uid: 'asha' }));
    await assertSucceeds(everyCursor(bala, 'bala'));
    await assertFails(everyCursor(outsider, 'bala'));
  });

  test('mutes are private', async () => {
    const mutes = { conversationIds: ['asha_bala'] };
    await assertSucceeds(setDoc(at(bala, 'chatMutes/bala'), mutes));
    await assertSucceeds(setDoc(at(bala, 'chatMutes/bala'), { conversationIds: [] }));
    await assertSucceeds(getDoc(at(bala, 'chatMutes/bala')));
    await assertFails(setDoc(at(asha, 'chatMutes/bala'), mutes));
    await assertFails(getDoc(at(asha, 'chatMutes/bala')));
  });
});

describe('a group', () => {
  const pathIn = ({ conversationId }, rest) => `conversations/${conversationId}/${rest}`;

  async function send(device, groupKey, batch = writeBatch(as(device.uid))) {
    const draft = {
      conversationId: groupKey.conversationId,
      id: newId(),
      type: 'text',
      content: { text: 'x' },
    };
    const path = pathIn(groupKey, `messages/${draft.id}`);
    await batch
      .set(at(device, path), { ...(await sealGroup(device, draft, groupKey)), sentAt: serverTimestamp() })
      .commit();
    return path;
  }

  async function grantOf(device, groupKey, needId) {
    const grant = { needId, ...(await grantGroupKey(device, groupKey, [bala.publicKey])) };
    return [at(device, pathIn(groupKey, `grants/${grantId(needId, device.uid)}`)), grant];
  }

  async function sendWithNewKey(device, conversationId, epoch) {
    const { groupKey, record } = await makeGroupKey(device, conversationId, epoch, {});
    const batch = writeBatch(as(device.uid))
      .set(at(device, pathIn(groupKey, `groupKeys/${groupKey.keyId}`)), record)
      .set(...(await grantOf(device, groupKey, groupKey.keyId)));
    return { ...groupKey, path: await send(device, groupKey, batch) };
  }

  async function newGroup() {
    const conversationId = newId();
    await call('asha', 'chat.createGroup', { conversationId, name: 'Growers', memberIds: ['bala'] });
    return sendWithNewKey(asha, conversationId, 1);
  }

  const reads = (device, group) => [
    getDoc(at(device, pathIn(group, ''))),
    getDoc(at(device, group.path)),
    list(device, pathIn(group, 'messages'), where('sentAt', '>=', new Date())),
    list(device, pathIn(group, 'messages'), where('deletedAt', '>=', new Date())),
    ...['groupKeys', 'keyNeeds', 'grants', 'reads'].map((name) => list(device, pathIn(group, name))),
  ];

  test('shows none of its documents to outsiders and removed members', async () => {
    const group = await newGroup();
    const { conversationId } = group;
    await Promise.all(reads(bala, group).map(assertSucceeds));
    const own = await send(bala, group);

    await call('asha', 'chat.removeMember', { conversationId, memberId: 'bala' });
    for (const device of [bala, outsider]) await Promise.all(reads(device, group).map(assertFails));
    await assertSucceeds(getDoc(at(bala, own)));
  });

  test('withholds what was said before a member joined', async () => {
    const group = await newGroup();
    await call('asha', 'chat.addMembers', { ...group, memberIds: ['chetan'] });
    const joinedAt = (await getDoc(at(chetan, `chatMembers/${group.conversationId}_chetan`))).get('joinedAt');
    await assertSucceeds(list(chetan, pathIn(group, 'messages'), where('sentAt', '>=', joinedAt)));
    await assertFails(list(chetan, pathIn(group, 'messages'), where('sentAt', '>=', new Date(0))));
    await assertFails(list(chetan, pathIn(group, 'messages')));
    await assertFails(getDoc(at(chetan, group.path)));
  });

  test("memberships, the head, the epoch, needs and invites are the server's", async () => {
    const group = await newGroup();
    const { conversationId } = group;
    await assertSucceeds(list(bala, 'chatMembers', where('uid', '==', 'bala')));
    await assertFails(list(outsider, 'chatMembers', where('uid', '==', 'bala')));
    await assertFails(getDoc(at(outsider, `chatMembers/${conversationId}_bala`)));
    await assertFails(updateDoc(at(bala, `chatMembers/${conversationId}_bala`), { role: 'admin' }));
    await assertFails(setDoc(at(outsider, `chatMembers/${conversationId}_outsider`), { uid: 'outsider' }));
    await assertFails(list(asha, 'chatInvites'));
    for (const rest of ['', 'state/epoch', 'keyNeeds/mine']) {
      await assertFails(setDoc(at(asha, pathIn(group, rest)), { epoch: 1 }));
    }
  });
});
