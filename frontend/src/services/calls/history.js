import { CALLS_IN_HISTORY, historyRow } from '@haatbaat/domain/calls/rules.js';
import { peerOf } from '@haatbaat/domain/chat/ids.js';
import { MINUTE } from '@haatbaat/domain/time.js';

// While the account is open, the listener keeps it current.
export const callHistory = (uid, conversationId) => ({
  key: `calls/${conversationId}`,
  route: 'calls.history',
  input: { peerId: peerOf(conversationId, uid) },
  freshFor: 5 * MINUTE,
});

export const noteFinishedCall = ({ uid, cache }, call) =>
  cache.update(callHistory(uid, call.conversationId).key, (rows) =>
    [historyRow(call), ...rows.filter(({ id }) => id !== call.id)]
      .sort((a, b) => b.startedAt - a.startedAt)
      .slice(0, CALLS_IN_HISTORY),
  );
