// A message is stored once. Its conversation's head is the one other write, and tells every phone to fetch it.
import { setTimeout as sleep } from 'node:timers/promises';
import { directMembers, isDirect } from '@haatbaat/domain/chat/ids.js';
import { LARGE_GROUP } from '@haatbaat/domain/chat/limits.js';
import { MINUTE, SECOND } from '@haatbaat/domain/time.js';
import { FieldValue } from 'firebase-admin/firestore';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { headOf } from './documents.js';
import { pushMessage } from './pushes.js';

// Each change of a head is a read for every listener, and each round of pushes reads every member.
const LARGE_GROUP_HEAD_EVERY = 5 * SECOND;
const LARGE_GROUP_PUSH_EVERY = 5 * MINUTE;

const timeOf = (head, field) => head.get(field)?.toMillis() ?? 0;

/** Gives `{ wait }` if it is too soon, `{ push }` if this run moved the head, and neither if another did. */
async function moveHead({ db, now }, conversationId, message) {
  const head = await headOf(db, conversationId).get();
  const isGone = !head.exists && !isDirect(conversationId);
  if (isGone || timeOf(head, 'lastMessageAt') >= message.sentAt.toMillis()) return {};

  const fields = { lastMessageAt: message.sentAt, changedAt: FieldValue.serverTimestamp() };
  let push = true;
  if (!head.exists) Object.assign(fields, { kind: 'direct', memberIds: directMembers(conversationId) });
  if (head.get('memberCount') > LARGE_GROUP) {
    const wait = timeOf(head, 'movedAt') + LARGE_GROUP_HEAD_EVERY - now();
    if (wait > 0) return { wait };
    const newest = await head.ref.collection('messages').orderBy('sentAt', 'desc').limit(1).get();
    push = now() - timeOf(head, 'pushedAt') >= LARGE_GROUP_PUSH_EVERY;
    const movedAt = new Date(now());
    Object.assign(
      fields,
      { lastMessageAt: newest.docs[0].get('sentAt'), movedAt },
      push && { pushedAt: movedAt },
    );
  }
  await setIfUnchanged(db.batch(), head, fields).commit();
  return { push, groupName: head.get('name') };
}

/** Only the run that moves the head pushes, so a repeated trigger tells nobody twice. */
export async function announceMessage(context, conversationId, message, pause = sleep) {
  const { wait, push, groupName } = await retryOnConflict(() => moveHead(context, conversationId, message));
  if (wait) {
    await pause(wait);
    await announceMessage(context, conversationId, message, pause);
  } else if (push) {
    await pushMessage(context, { conversationId, groupName, senderId: message.senderId });
  }
}

export async function announceDeletion({ db, mediaStore }, conversationId, { senderId, mediaUrl }) {
  const head = headOf(db, conversationId);
  const now = FieldValue.serverTimestamp();
  if ((await head.get()).exists) await head.update({ lastDeletedAt: now, changedAt: now });
  if (mediaUrl) await mediaStore?.remove(mediaUrl, { userId: senderId });
}
