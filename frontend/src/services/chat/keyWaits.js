// While a message shows "Waiting for key": listen for a grant, and ask again after a bad one.
import { isPassing } from '@haatbaat/domain/errors.js';
import { MINUTE } from '@haatbaat/domain/time.js';
import { markHandled } from './conversations.js';
import { pathIn } from './describeQuery.js';
import { listen, readMany } from './remote.js';

// The server lists who lacks a new key by itself, and is given this long to do so.
const LISTED_WITHIN = MINUTE;

const nameOf = ({ conversationId, keyId }) => `${conversationId}/${keyId}`;

export const grantsFor = (chat, { conversationId, keyId }) => ({
  path: pathIn(conversationId, 'grants'),
  filters: [
    ['to', 'array-contains', chat.device.kid],
    ['keyId', '==', keyId],
  ],
});

export const isWaitingForKey = (chat, place) => chat.keyWaits.has(nameOf(place));

/** A grant is some kilobytes, so what a listener has brought is not fetched again. */
export const readGrants = (chat, place) =>
  chat.keyWaits.get(nameOf(place))?.grants ?? readMany(chat.session, grantsFor(chat, place));

export function waitForKey(chat, { conversationId, keyId, sentAt }) {
  const { session } = chat;
  const place = { conversationId, keyId };
  if (!chat.running || isWaitingForKey(chat, place)) return;
  let timer;

  function askIn(delay) {
    clearTimeout(timer);
    if (!isWaitingForKey(chat, place)) return;
    const ask = () =>
      session
        .call('chat.askForKey', { ...place, publicKey: chat.device.publicKey })
        .catch((error) => (isPassing(error) || error.code === 'rate/limited') && askIn(MINUTE));
    timer = setTimeout(ask, Math.max(delay, 0));
  }

  async function onGrants(grants) {
    wait.grants = grants;
    if (grants.length === 0) return askIn(sentAt + LISTED_WITHIN - session.now());
    const groupKey = await chat.keyring.find(conversationId, keyId).catch((error) => {
      wait.stop();
      throw error;
    });
    if (!groupKey) return askIn(0);
    wait.stop();
    // The change wakes whatever holds messages under this key.
    return markHandled(chat, conversationId, { needsAt: 0 });
  }

  const stopListening = listen(session, grantsFor(chat, place), onGrants, () => wait.stop());
  const wait = {
    stop() {
      clearTimeout(timer);
      stopListening();
      chat.keyWaits.delete(nameOf(place));
    },
  };
  chat.keyWaits.set(nameOf(place), wait);
}
