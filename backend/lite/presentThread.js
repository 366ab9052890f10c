// A page of messages as the chat script gets it. All but the sealed content is worded here, so the
// script carries no translations and trusts no phone's clock.
import { kidOf } from '@haatbaat/domain/chat/device.js';
import { withWrapFor } from '@haatbaat/domain/chat/direct.js';
import { receiptOf } from '@haatbaat/domain/chat/receipts.js';
import { formatMoment } from '@haatbaat/domain/dates.js';

const nameOf = (t, person) => person.name ?? t('common.formerMember');

function presentMessage({ t, uid, context }, { people, peerId, peerCursor }, kid, message) {
  const { id, senderId, senderKid, keyId, type, sentAt, deletedAt, cipherText } = message;
  const sender = people.get(senderId);
  if (sender.blocked) return { sentAt, note: t('chat.status.blocked') };
  const isOwn = senderId === uid;
  const time = formatMoment(t, sentAt, context.now());
  return {
    sentAt,
    author: peerId || isOwn ? undefined : nameOf(t, sender),
    kind: type === 'text' ? undefined : t(`chat.types.${type}`),
    footer: isOwn ? `${time} · ${t(`chat.states.${receiptOf(message, peerCursor)}`)}` : time,
    message: { id, senderId, senderKid, keyId, type, deletedAt, cipherText: withWrapFor(kid, cipherText) },
  };
}

function keyChangesIn({ t, uid }, { people, messages }) {
  const since = messages.at(-1)?.sentAt;
  return [...people.values()]
    .filter(
      (person) => person.uid !== uid && person.keys.length > 1 && person.keys.at(-1).publishedAt > since,
    )
    .map((person) => ({
      sentAt: person.keys.at(-1).publishedAt,
      note: t('chat.keyChanged', { name: nameOf(t, person) }),
    }));
}

function senderKeysOf({ people, messages }) {
  const entryOf = ({ senderId, senderKid }) => [
    `${senderId}/${senderKid}`,
    people.get(senderId).keys.find(({ publicKey }) => kidOf(publicKey) === senderKid)?.publicKey,
  ];
  return Object.fromEntries(messages.map(entryOf));
}

/** `entries` are messages and notes, newest first. A direct chat has the `pair`'s keys, and a group its `epoch`. */
export function presentThread(thread, visit, { kid }) {
  const { messages, next, people, peerId, group } = thread;
  const slotsOf = (uid) => ({
    publicKey: people.get(uid).publicKey,
    litePublicKey: people.get(uid).litePublicKey,
  });
  return {
    entries: messages
      .map((message) => presentMessage(visit, thread, kid, message))
      .concat(keyChangesIn(visit, thread))
      .sort((a, b) => b.sentAt - a.sentAt),
    next,
    newestAt: messages[0]?.sentAt,
    senderKeys: senderKeysOf(thread),
    ...(peerId ? { pair: [visit.uid, peerId].map(slotsOf) } : { epoch: group.epoch, needsAt: group.needsAt }),
  };
}
