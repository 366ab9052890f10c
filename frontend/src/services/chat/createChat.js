// One account's chat: the state that the other files of this folder share. It holds no React, and
// is handed the `platform` (keyStore, cipher, scratchFiles), so it also runs in Node.
import { directMembers, isDirect } from '@haatbaat/domain/chat/ids.js';
import { createKeyring } from '@haatbaat/domain/chat/keyring.js';
import { rememberWeakly } from '@haatbaat/domain/rememberWeakly.js';
import { createStore } from 'zustand/vanilla';
import { loadAttachments } from './attachments.js';
import { allConversations, loadConversations, markHandled } from './conversations.js';
import { sendMute } from './cursors.js';
import { deliverMessage } from './delivery.js';
import { pathIn } from './describeQuery.js';
import { loadDevice } from './identity.js';
import { readGrants } from './keyWaits.js';
import { MESSAGE_KIND, writeTombstone } from './outbox.js';
import { findPublicKey, recallPeople } from './people.js';
import { readOne } from './remote.js';
import { startChat } from './startChat.js';

function keyringOf(chat) {
  const { session } = chat;
  return createKeyring({
    device: chat.device,
    source: {
      groupKey: (conversationId, keyId) => readOne(session, pathIn(conversationId, 'groupKeys', keyId)),
      grants: (conversationId, keyId) => readGrants(chat, { conversationId, keyId }),
      publicKey: (uid, kid) => findPublicKey(chat, uid, kid),
    },
    saved: {
      read: async (conversationId) => (await session.cache.read(`chat/keys/${conversationId}`))?.value,
      async write(conversationId, ring) {
        await session.cache.write(`chat/keys/${conversationId}`, ring, { keep: true });
        // With another key in hand, there may be needs that this phone can now answer.
        await markHandled(chat, conversationId, { needsAt: 0 });
      },
    },
  });
}

async function load(chat) {
  [chat.device] = await Promise.all([loadDevice(chat), loadConversations(chat), loadAttachments(chat)]);
  chat.keyring = keyringOf(chat);
  const directIds = allConversations(chat)
    .map(({ id }) => id)
    .filter(isDirect);
  await recallPeople(chat, [chat.session.uid, ...directIds.flatMap(directMembers)]);
  chat.store.setState({ loaded: true });
}

function createChat(session, platform) {
  const chat = {
    session,
    platform,
    store: createStore(() => ({
      loaded: false,
      conversations: {},
      people: {},
      files: {},
      transfers: {},
      openIds: [],
    })),
    running: false,
    lastRevision: Promise.resolve(),
    threads: new Set(),
    reading: new Set(),
    lookups: new Map(),
    openings: new Map(),
    keyWaits: new Map(),
    downloads: new Map(),
  };
  chat.ready = load(chat);
  return chat;
}

/** `chatOf(session)`, and the `senders` and `start` that an area plugs in. */
export function createChats(platform) {
  const chatOf = rememberWeakly((session) => createChat(session, platform));
  return {
    chatOf,
    start: (session) => startChat(chatOf(session)),
    senders: {
      [MESSAGE_KIND]: (session, payload, options) => deliverMessage(chatOf(session), payload, options),
      chatTombstone: writeTombstone,
      chatMute: sendMute,
    },
  };
}
