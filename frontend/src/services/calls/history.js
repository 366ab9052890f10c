import { CALLS_IN_HISTORY, historyRow, isOpen } from '@haatbaat/domain/calls/rules.js';
import { peerOf } from '@haatbaat/domain/chat/ids.js';
import { DAY, MINUTE } from '@haatbaat/domain/time.js';

/** The cache entry `{ from, until }`: the listener has brought every call of that stretch. */
export const CALLS_HEARD = 'callsHeard';

const LONGEST_STRETCH = 7 * DAY;

/** It is fetched once in a stretch. After that the listener keeps it current. */
export const callHistory = (uid, conversationId) => ({
  key: `calls/${conversationId}`,
  route: 'calls.history',
  input: { peerId: peerOf(conversationId, uid) },
});

/** Gives the time from which to listen, so that calls made while the app was closed come too. */
export async function resumeHearing({ cache, now }) {
  const heard = (await cache.read(CALLS_HEARD))?.value;
  if (heard?.until <= now() && now() - heard.from < LONGEST_STRETCH) return heard.until;
  const from = now();
  await cache.write(CALLS_HEARD, { from, until: from }, { keep: true });
  return from;
}

/** The minute allows for the phone's clock and for the answer's own journey. */
export function noteHeard({ cache, now }, calls) {
  const until = Math.min(now(), ...calls.filter(isOpen).map(({ expiresAt }) => expiresAt)) - MINUTE;
  return cache.update(CALLS_HEARD, (heard) => ({ ...heard, until }));
}

export const noteFinishedCall = ({ uid, cache }, call) =>
  cache.update(callHistory(uid, call.conversationId).key, (rows) =>
    [historyRow(call), ...rows.filter(({ id }) => id !== call.id)]
      .sort((a, b) => b.startedAt - a.startedAt)
      .slice(0, CALLS_IN_HISTORY),
  );
