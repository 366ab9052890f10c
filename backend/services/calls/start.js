// `callLines/{uid}` names a member's latest call. A new call takes both lines or neither, so two
// people who ring each other at once get one call, and nobody is in two.
import { isOpen, RING_TIME } from '@haatbaat/domain/calls/rules.js';
import { directId } from '@haatbaat/domain/chat/ids.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { areFriends } from '../friends/sides.js';
import { pushNotice } from '../notices/notify.js';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { readAll } from '../store/pages.js';
import { advance, answerCall, endCall, noticeOf, tellOfMissed } from './progress.js';

/** The chat keys of the two smartphones, if `uid` may ring `peerId` from the phone that holds `publicKey`. */
async function keysFor(context, uid, { peerId, publicKey }) {
  const [friends, [caller, callee]] = await Promise.all([
    areFriends(context, peerId, uid),
    readAll(context.db, [`profiles/${uid}`, `profiles/${peerId}`]),
  ]);
  // A block ends the friendship, so a blocked caller learns no more than a removed friend does.
  if (!friends) throw new AppError('call/not-friends');
  if (caller.get('publicKey') !== publicKey) throw new AppError('call/other-phone');
  if (!callee.get('publicKey')) throw new AppError('call/no-smartphone');
  return { callerKey: publicKey, calleeKey: callee.get('publicKey') };
}

async function openCallOn(context, line) {
  const call = line.exists && (await advance(context, line.get('callId')));
  return call && isOpen(call) ? call : null;
}

async function takeLines(context, { id: callId, ...call }) {
  const { db } = context;
  const { callerId, calleeId } = call;
  const [stored, ...lines] = await readAll(db, [
    `calls/${callId}`,
    `callLines/${callerId}`,
    `callLines/${calleeId}`,
  ]);
  if (stored.exists) return advance(context, callId, { uid: callerId });

  const [mine, theirs] = await Promise.all(lines.map((line) => openCallOn(context, line)));
  if (mine?.state === 'ringing' && mine.callerId === calleeId)
    return answerCall(context, callerId, { callId: mine.id });
  // A phone that dials has left whatever call it was in.
  if (mine) await endCall(context, callerId, { callId: mine.id });

  const busy = theirs && theirs.id !== mine?.id;
  const state = busy ? 'busy' : 'ringing';
  const batch = db.batch().create(stored.ref, { ...call, state });
  if (!busy) lines.forEach((line) => setIfUnchanged(batch, line, { callId }));
  await batch.commit();

  const started = { id: callId, ...call, state };
  await (busy
    ? tellOfMissed(context, started)
    : pushNotice(context, calleeId, noticeOf(started, 'calls.notices.incoming')));
  return started;
}

/** Gives the call, which is the other person's, already answered, if they were ringing `uid`. */
export async function startCall(context, uid, input) {
  const { callId, peerId, video } = input;
  const keys = await keysFor(context, uid, input);
  const startedAt = context.now();
  const call = {
    id: callId,
    conversationId: directId(uid, peerId),
    callerId: uid,
    calleeId: peerId,
    memberIds: [uid, peerId],
    ...keys,
    video,
    startedAt,
    expiresAt: startedAt + RING_TIME,
    durationSec: 0,
  };
  return retryOnConflict(() => takeLines(context, call));
}
