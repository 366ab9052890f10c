import { LEASE } from '@haatbaat/domain/calls/rules.js';
import { AppError, UNREACHABLE } from '@haatbaat/domain/errors.js';
import { ensurePublished } from '../chat/identity.js';
import { insist } from './insist.js';
import { openSignals } from './signals.js';

/** A call's way to the server and to the other phone. */
export function createLine(chat) {
  const { session } = chat;

  /** After a lease the server has closed the call by itself. */
  function close(route, input) {
    const until = session.now() + LEASE;
    return insist(
      session,
      () => session.call(route, input),
      () => session.now() < until,
    );
  }

  return {
    async check() {
      if (!session.connection.isOnline()) throw new AppError(UNREACHABLE);
      await ensurePublished(chat);
    },
    start: (input) => session.call('calls.start', { ...input, publicKey: chat.device.publicKey }),
    answer: (callId) => session.call('calls.answer', { callId }),
    decline: (callId) => close('calls.decline', { callId }),
    end: (callId, talkedSec) => close('calls.end', { callId, talkedSec }),
    // A lease outlasts one lost renewal.
    renew: (callId) => session.call('calls.renew', { callId }).catch(() => null),
    openSignals: (call, listeners) => openSignals(chat, call, listeners),
  };
}
