// The app's real chat engine in Node, and lighter members who only hold a key and read.
import { randomUUID } from 'node:crypto';
import { createDevice, createKeyPair } from '@haatbaat/domain/chat/device.js';
import { createKeyring } from '@haatbaat/domain/chat/keyring.js';
import { openMessage } from '@haatbaat/domain/chat/open.js';
import { conversationOf } from '@haatbaat/frontend/src/services/chat/conversations.js';
import { createChats } from '@haatbaat/frontend/src/services/chat/createChat.js';
import { pathIn } from '@haatbaat/frontend/src/services/chat/describeQuery.js';
import { messagesFrom } from '@haatbaat/frontend/src/services/chat/fetching.js';
import { readRows } from '@haatbaat/frontend/src/services/chat/history.js';
import { ensurePublished } from '@haatbaat/frontend/src/services/chat/identity.js';
import { grantsFor } from '@haatbaat/frontend/src/services/chat/keyWaits.js';
import { letPass, readMany, readOne } from '@haatbaat/frontend/src/services/chat/remote.js';
import { ownMember } from '@haatbaat/frontend/src/services/profile/member.js';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { addresses } from '../../dev/environment.js';
import { PROJECT_ID } from '../../dev/frontend/addresses.js';
import { nodeCipher } from './nodeCipher.js';
import { openTestSession } from './session.js';
import { openTestDatabase } from './sqlite.js';

const { getRandomValues } = nodeCipher;

export const newDevice = (uid) =>
  createDevice({ uid, keyPair: createKeyPair(getRandomValues), getRandomValues, pause() {} });

/**
 * A member's phone on the running stack, with chat started and its key published. `reopen()` is a
 * restart, and `reopen({ database: undefined })` a sign-out and sign-in. Without `isOpen` it only sends, as
 * an account does while another is open. Close it when done.
 */
export async function openChatPhone(
  context,
  uid,
  { keys = new Map(), database, isOpen = true, ...options } = {},
) {
  const keyStore = { read: async (id) => keys.get(id), write: async (id, keyPair) => keys.set(id, keyPair) };
  const { chatOf, senders, start } = createChats({ keyStore, cipher: nodeCipher });
  const kept = { ...options, database: database ?? (await openTestDatabase()) };
  const session = await openTestSession(context, uid, { ...kept, senders });
  if (!(await session.cache.read(ownMember.key))) await session.refresh(ownMember);
  if (isOpen) session.onClose(start(session));
  const chat = chatOf(session);
  await ensurePublished(chat).catch(letPass);

  const rows = async (conversationId) => (await readRows(chat, conversationId, { limit: -1 })).reverse();
  return {
    uid,
    session,
    chat,
    /** Oldest first. */
    rows,
    /** Each row's text, or else its status or type. */
    texts: async (id) => (await rows(id)).map((row) => row.content?.text ?? row.status ?? row.type),
    summary: (conversationId) => conversationOf(chat, conversationId),
    close: () => session.close(),
    async reopen(changes) {
      await session.close();
      return openChatPhone(context, uid, { keys, ...kept, ...changes });
    },
  };
}

/** Reads a group's newest messages as the device's member, under the rules, and opens them with its keys alone. */
export async function readGroupAs(device, conversationId) {
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const db = getFirestore(app);
  connectFirestoreEmulator(db, addresses.host, addresses.ports.firestore, {
    mockUserToken: { sub: device.uid },
  });
  const reader = { firestore: (work) => work(db) };

  const publicKey = async (uid, kid) => (await readOne(reader, `profiles/${uid}/keys/${kid}`))?.publicKey;
  const keyring = createKeyring({
    device,
    saved: { read() {}, write() {} },
    source: {
      publicKey,
      groupKey: (_, keyId) => readOne(reader, pathIn(conversationId, 'groupKeys', keyId)),
      grants: (_, keyId) => readMany(reader, grantsFor({ device }, { conversationId, keyId })),
    },
  });
  try {
    const { joinedAt } = await readOne(reader, `chatMembers/${conversationId}_${device.uid}`);
    const messages = await readMany(reader, messagesFrom(conversationId, joinedAt));
    return await Promise.all(
      messages.map((message) => openMessage(device, { publicKey, groupKey: keyring.find }, message)),
    );
  } finally {
    await deleteApp(app);
  }
}
