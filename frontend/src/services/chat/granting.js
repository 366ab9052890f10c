// Passing group keys on, in the background, to the devices that the server lists as lacking them.
import { toHex } from '@haatbaat/domain/chat/bytes.js';
import { grantGroupKey } from '@haatbaat/domain/chat/groupKeys.js';
import { grantId, parseGroupKeyId } from '@haatbaat/domain/chat/ids.js';
import { DEVICES_PER_NEED, KEYS_SERVED, NEEDS_PER_HELPER } from '@haatbaat/domain/chat/limits.js';
import { MINUTE, SECOND } from '@haatbaat/domain/time.js';
import { doc, setDoc } from 'firebase/firestore/lite';
import { sleep } from '../network/sleep.js';
import { conversationOf, isBehind, markHandled } from './conversations.js';
import { pathIn } from './describeQuery.js';
import { acceptRefusal, readMany } from './remote.js';

const NEEDS_PER_READ = 2;

export const grantPath = (conversationId, { needId, granterId }) =>
  pathIn(conversationId, 'grants', grantId(needId, granterId));

async function answer(chat, need) {
  const groupKey = await chat.keyring.find(need.conversationId, need.keyId);
  const grant = { needId: need.id, ...(await grantGroupKey(chat.device, groupKey, need.devices)) };
  // A refusal means that another holder was quicker.
  await chat.session
    .firestore((db) => setDoc(doc(db, grantPath(need.conversationId, grant)), grant))
    .catch(acceptRefusal);
}

/** Answers needs whose ids lie after `from` and before `until`, and gives what is left of `share`. */
async function answerRange(chat, needs, [from, until], share) {
  if (share <= 0 || !chat.running) return 0;
  const page = (await readMany(chat.session, { ...needs, after: from && [from] })).filter(
    ({ id }) => id < until,
  );
  for (const need of page) if (!need.passedOver.includes(chat.session.uid)) await answer(chat, need);
  const left = share - page.length;
  return page.length < NEEDS_PER_READ ? left : answerRange(chat, needs, [page.at(-1).id, until], left);
}

/** The key's maker starts at once. Other holders wait a while, and each begins at a different need. */
export async function answerNeeds(chat, conversationId) {
  const conversation = conversationOf(chat, conversationId);
  if (conversation.left || !isBehind(conversation, 'needsAt')) return;
  const heldKeys = async () => (await chat.keyring.held(conversationId)).slice(0, KEYS_SERVED);
  const keyIds = await heldKeys();
  if (keyIds.length === 0) return;

  const { needsAt, memberCount } = conversation.head;
  const isMaker = parseGroupKeyId(keyIds[0]).makerKid === chat.device.kid;
  if (!isMaker) {
    const spread = Math.min(2 * SECOND + memberCount * 20, MINUTE);
    await sleep(SECOND + Math.random() * spread);
  }

  const needs = {
    path: pathIn(conversationId, 'keyNeeds'),
    filters: [['keyId', 'in', keyIds]],
    order: [['__name__']],
    limit: NEEDS_PER_READ,
  };
  // A need's id is hexadecimal.
  const start = memberCount > DEVICES_PER_NEED && toHex(chat.device.randomBytes(2));
  let share = await answerRange(chat, needs, [start, 'g'], isMaker ? Infinity : NEEDS_PER_HELPER);
  if (start) share = await answerRange(chat, needs, [null, start], share);
  const isDone = share > 0 && String(await heldKeys()) === String(keyIds);
  if (isDone) await markHandled(chat, conversationId, { needsAt });
}
