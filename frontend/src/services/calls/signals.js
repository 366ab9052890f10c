// A call's messages, sealed with the chat keys and delivered in order through Firestore.
import { openSignal, sealSignal } from '@haatbaat/domain/chat/signal.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { DAY, SECOND } from '@haatbaat/domain/time.js';
import { loadPeople, personOf, refreshPeople } from '../chat/people.js';
import { letPass, listen, readOne } from '../chat/remote.js';
import { sleep } from '../network/sleep.js';
import { createDocument } from '../session/createDocument.js';
import { insist } from './insist.js';

/** Lets an offer and its first candidates share one write. */
const GATHER_FOR = 150;
const WRITE_TIMEOUT = 15 * SECOND;

/** The key comes from chat, not from the call, so that one swapped for a call shows as "Security key changed". */
async function keyOf(chat, uid, keyOnCall) {
  await loadPeople(chat, [uid]);
  if (personOf(chat, uid).publicKey !== keyOnCall) await refreshPeople(chat, [uid]);
  return personOf(chat, uid).publicKey;
}

export function openSignals(chat, call, { onMessage, onError }) {
  const { session, device } = chat;
  const { uid } = session;
  const [peerId, keyOnCall] =
    call.callerId === uid ? [call.calleeId, call.calleeKey] : [call.callerId, call.callerKey];
  const peerKey = keyOf(chat, peerId, keyOnCall);
  const path = `calls/${call.id}/signals`;
  const placeOf = (from, number) => ({ callId: call.id, id: `${from}_${number}`, from });
  const outbox = [];
  const inbox = new Map();
  const counts = { sent: 0, read: 0 };
  let sending = Promise.resolve();
  let reading = peerKey.catch(onError);
  let closed = false;

  async function flush() {
    await sleep(GATHER_FOR);
    const place = placeOf(uid, counts.sent++);
    const cipherText = await sealSignal(device, place, await peerKey, outbox.splice(0));
    if (!cipherText) throw new AppError('call/not-private');
    const fields = { from: uid, cipherText, deleteAt: new Date(call.startedAt + DAY) };
    const write = () => createDocument(session, `${path}/${place.id}`, fields, { timeoutMs: WRITE_TIMEOUT });
    await insist(session, write, () => !closed);
  }

  async function readInOrder() {
    while (inbox.has(placeOf(peerId, counts.read).id)) {
      const place = placeOf(peerId, counts.read++);
      const messages = await openSignal(device, place, await peerKey, inbox.get(place.id));
      if (!Array.isArray(messages)) throw new AppError('call/not-private');
      if (!closed) messages.forEach((message) => onMessage(message));
    }
  }

  function receive(signals) {
    signals.forEach(({ id, cipherText }) => inbox.set(id, cipherText));
    reading = reading.then(readInOrder).catch(onError);
  }
  const stopListening = listen(session, { path, filters: [['from', '==', peerId]] }, receive);

  return {
    send(message) {
      if (outbox.push(message) === 1) sending = sending.then(flush).catch(onError);
    },
    /** For a break in the link, which can leave the listener dead without a word. */
    fetchNext: () =>
      readOne(session, `${path}/${placeOf(peerId, counts.read).id}`).then(
        (signal) => signal && receive([signal]),
        letPass,
      ),
    close() {
      closed = true;
      stopListening();
    },
  };
}
