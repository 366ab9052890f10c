// The two ways that a member writes to chat: the app's, under the rules, and the feature phone's.
// Each write takes the device that is signed in, and then what it tries to store.
import { grantId } from '@haatbaat/domain/chat/ids.js';
import { remember } from '@haatbaat/domain/remember.js';
import {
  collection,
  doc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { testLite } from './lite.js';

export function rulesDoor({ as }) {
  const at = (by, conversationId, ...rest) => doc(as(by.uid), 'conversations', conversationId, ...rest);
  const grantAt = (by, conversationId, needId) => at(by, conversationId, 'grants', grantId(needId, by.uid));
  return {
    isRefusal: ({ code }) => code === 'permission-denied',
    publishKey: (by, { uid, kid, publicKey }) =>
      writeBatch(as(by.uid))
        .update(doc(as(by.uid), 'profiles', uid), { litePublicKey: publicKey })
        .set(doc(as(by.uid), 'profiles', uid, 'keys', kid), {
          publicKey,
          slot: 'lite',
          publishedAt: serverTimestamp(),
        })
        .commit(),
    send(by, { conversationId, id, message, newKey }) {
      const { keyId } = message;
      const batch = writeBatch(as(by.uid));
      if (newKey) {
        batch.set(at(by, conversationId, 'groupKeys', keyId), newKey.record);
        batch.set(grantAt(by, conversationId, keyId), { ...newKey.grant, needId: keyId });
      }
      return batch
        .set(at(by, conversationId, 'messages', id), { sentAt: serverTimestamp(), ...message })
        .commit();
    },
    answerNeed: (by, { conversationId, needId, grant }) =>
      setDoc(grantAt(by, conversationId, needId), { ...grant, needId }),
    markRead: (by, { conversationId, uid, readAt }) =>
      setDoc(at(by, conversationId, 'reads', uid), { uid, deliveredAt: readAt, readAt }),
    async messageIds(by, { conversationId, from }) {
      const messages = collection(as(by.uid), 'conversations', conversationId, 'messages');
      return (await getDocs(query(messages, where('sentAt', '>=', from)))).docs.map(({ id }) => id);
    },
  };
}

export function liteDoor({ context }) {
  const lite = testLite(context);
  const browserOf = remember((uid) => lite.signedIn({ uid }));
  const call = (name) => async (by, input) => (await browserOf(by.uid)).call(name, input);
  return {
    isRefusal: ({ code }) => /^(access|chat|input|lite|rate)\//.test(code),
    publishKey: call('publishKey'),
    send: call('send'),
    answerNeed: call('answerNeed'),
    markRead: call('markRead'),
    messageIds: async (by, input) =>
      (await call('thread')(by, { ...input, kid: by.kid })).entries.flatMap(
        ({ message }) => message?.id ?? [],
      ),
  };
}
