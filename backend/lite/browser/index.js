// The chat script. It runs on Gecko 48 (KaiOS 2.5): gecko48.test.js says what it may use.
import { startComposer } from './composer.js';
import { openIdentity } from './identity.js';
import { openKeys } from './keys.js';
import { connect } from './server.js';
import { storageOf } from './storage.js';
import { followThread } from './thread.js';
import { byId, showProblem } from './view.js';

const setup = JSON.parse(byId('chat').getAttribute('data-setup'));
const { conversationId, texts } = setup;
const server = connect(setup);
const storage = storageOf(setup.uid);
const { device, ensurePublished } = openIdentity(setup, server, storage);

if (conversationId) {
  const chat = { conversationId, texts, server, storage, device, ensurePublished };
  chat.keys = openKeys(chat);
  const composer = startComposer(chat);
  chat.thread = followThread(chat, composer.noticeStored);
} else {
  ensurePublished().catch(showProblem);
}
