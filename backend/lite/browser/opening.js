import { openMessage } from '@haatbaat/domain/chat/open.js';
import { remember } from '@haatbaat/domain/remember.js';

/** Gives a function that adds a `status` and `content` to each message of a page. None is verified twice. */
export function createOpener({ conversationId, device, keys }) {
  const opened = new Map();

  return (page) => {
    keys.learn(page.senderKeys);
    const findKey = remember((keyId) => keys.keyring.find(conversationId, keyId));
    const source = { publicKey: keys.publicKey, groupKey: (_, keyId) => findKey(keyId) };

    async function open(message) {
      if (opened.has(message.id) && !message.deletedAt) return opened.get(message.id);
      const outcome = await openMessage(device, source, { ...message, conversationId });
      if (outcome.status === 'open') opened.set(message.id, outcome);
      return outcome;
    }
    return Promise.all(
      page.entries.map(async (entry) =>
        entry.message ? { ...entry, ...(await open(entry.message)) } : entry,
      ),
    );
  };
}
