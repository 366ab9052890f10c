// Every step of a call after its start. Each is safe to repeat, and gives the call as it now stands.
import { isOpen, LEASE, OPEN_STATES } from '@haatbaat/domain/calls/rules.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { notifyMember } from '../notices/notify.js';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { pagesOf } from '../store/pages.js';

export const callOf = (document) => ({ id: document.id, ...document.data() });

export const noticeOf = ({ id, callerId, conversationId }, text) => ({
  id: `call-${id}`,
  kind: 'calls',
  text,
  from: callerId,
  link: `/chat/${conversationId}`,
});

export const tellOfMissed = (context, call) =>
  notifyMember(context, call.calleeId, noticeOf(call, 'calls.notices.missed'));

const closedAt = (time, call, talkedSec = Infinity) =>
  call.state === 'ringing'
    ? { state: 'missed' }
    : { state: 'ended', durationSec: Math.min(Math.round((time - call.answeredAt) / SECOND), talkedSec) };

/** Applies `step(call)` to an open call. One whose time has run out is closed instead. */
export function advance(context, callId, { uid, step = () => null } = {}) {
  const { db, now } = context;
  return retryOnConflict(async () => {
    const document = await db.doc(`calls/${callId}`).get();
    const call = callOf(document);
    if (uid && !call.memberIds?.includes(uid)) throw new AppError('item/gone');
    const changes =
      isOpen(call) && (now() < call.expiresAt ? step(call) : closedAt(call.expiresAt - LEASE, call));
    if (!changes) return call;
    await setIfUnchanged(db.batch(), document, changes).commit();
    if (changes.state === 'missed') await tellOfMissed(context, call);
    return { ...call, ...changes };
  });
}

const ringsFor = (call, uid) => call.state === 'ringing' && call.calleeId === uid;

export function answerCall(context, uid, { callId }) {
  const answered = { state: 'connected', answeredAt: context.now(), expiresAt: context.now() + LEASE };
  return advance(context, callId, { uid, step: (call) => ringsFor(call, uid) && answered });
}

export const declineCall = (context, uid, { callId }) =>
  advance(context, callId, { uid, step: (call) => ringsFor(call, uid) && { state: 'declined' } });

/** `talkedSec` leaves out the time spent connecting. It can only shorten the call. */
export const endCall = (context, uid, { callId, talkedSec }) =>
  advance(context, callId, { uid, step: (call) => closedAt(context.now(), call, talkedSec) });

export const renewCall = (context, uid, { callId }) =>
  advance(context, callId, {
    uid,
    step: ({ state }) => state === 'connected' && { expiresAt: context.now() + LEASE },
  });

export async function closeLapsedCalls(context) {
  const open = context.db.collection('calls').where('state', 'in', OPEN_STATES);
  for await (const calls of pagesOf(open.where('expiresAt', '<=', context.now()))) {
    await Promise.all(calls.map(({ id }) => advance(context, id)));
  }
}
