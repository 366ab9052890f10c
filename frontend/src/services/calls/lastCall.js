import { historyRow } from '@haatbaat/domain/calls/rules.js';
import { changeConversation, conversationOf } from '../chat/conversations.js';
import { loadPeople } from '../chat/people.js';
import { letPass } from '../chat/remote.js';

/** Puts a finished call in the chat list, since many members ring a friend and never write. */
export async function noteLastCall(chat, call) {
  await loadPeople(chat, [call.callerId, call.calleeId]).catch(letPass);
  if (conversationOf(chat, call.conversationId).lastCall?.startedAt >= call.startedAt) return;
  await changeConversation(chat, call.conversationId, { lastCall: historyRow(call) });
}
