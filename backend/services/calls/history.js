import { CALLS_IN_HISTORY, historyRow, isOpen } from '@haatbaat/domain/calls/rules.js';
import { directId } from '@haatbaat/domain/chat/ids.js';
import { callOf } from './progress.js';

/** The latest finished calls between two members, newest first. */
export async function readCallHistory({ db }, uid, { peerId }) {
  const between = db.collection('calls').where('conversationId', '==', directId(uid, peerId));
  const { docs } = await between.orderBy('startedAt', 'desc').limit(CALLS_IN_HISTORY).get();
  return docs
    .map(callOf)
    .filter((call) => !isOpen(call))
    .map(historyRow);
}
