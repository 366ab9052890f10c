// Whenever a conversation's summary changes, do whatever it shows to be outstanding. Nothing here
// depends on having seen an event, so a lost link or a restart only delays the work.
import { directMembers, isDirect } from '@haatbaat/domain/chat/ids.js';
import { SECOND } from '@haatbaat/domain/time.js';
import {
  allConversations,
  changeConversation,
  conversationOf,
  isBehind,
  markHandled,
} from './conversations.js';
import { isCursorDue, reportCursor } from './cursors.js';
import { catchUp, fetchDeletions } from './fetching.js';
import { answerNeeds } from './granting.js';
import { markLeft, readRows } from './history.js';
import { openRows } from './opening.js';
import { refreshPeople } from './people.js';
import { letPass, readOne } from './remote.js';

// More at once would only share a slow link until all of them time out.
const CONVERSATIONS_AT_ONCE = 3;
const RETRY_AFTER = 15 * SECOND;

async function checkMembership(chat, id) {
  const membership = await readOne(chat.session, `chatMembers/${id}_${chat.session.uid}`);
  await (membership ? changeConversation(chat, id, { doubted: false }) : markLeft(chat, id));
}

async function tend(chat, id) {
  const now = () => conversationOf(chat, id);
  const isOpen = () => chat.store.getState().openIds.includes(id);
  if (now().doubted) await checkMembership(chat, id);
  if (now().left || !now().head.kind) return;

  if (isBehind(now(), 'peopleChangedAt') && isDirect(id)) {
    const { peopleChangedAt } = now().head;
    await refreshPeople(chat, directMembers(id));
    await markHandled(chat, id, { peopleChangedAt });
  }
  if (isBehind(now(), 'lastMessageAt') && !isOpen()) await catchUp(chat, id);
  if (isBehind(now(), 'lastDeletedAt')) await fetchDeletions(chat, id);
  if (now().hasUnopened) await openRows(chat, id, await readRows(chat, id));
  if (isCursorDue(now(), isOpen())) await reportCursor(chat, id);
}

/** Runs `work` for each conversation that changes, never twice at once for the same one. */
function followChanges(chat, work) {
  const { connection } = chat.session;
  const [due, busy] = [new Set(), new Set()];
  let stopped = false;

  async function run(id) {
    due.delete(id);
    busy.add(id);
    try {
      await work(chat, id);
    } catch (error) {
      setTimeout(() => add([id]), RETRY_AFTER);
      letPass(error);
    } finally {
      busy.delete(id);
      add([]);
    }
  }

  function add(ids) {
    ids.forEach((id) => due.add(id));
    for (const id of due) {
      if (stopped || !connection.isOnline() || busy.size >= CONVERSATIONS_AT_ONCE) return;
      if (!busy.has(id)) run(id);
    }
  }

  const newestFirst = (a, b) => (b.head.lastMessageAt ?? 0) - (a.head.lastMessageAt ?? 0);
  const addAll = () =>
    add(
      allConversations(chat)
        .sort(newestFirst)
        .map(({ id }) => id),
    );
  const stops = [
    connection.onReturn(addAll),
    chat.store.subscribe(({ conversations, openIds }, before) => {
      if (openIds !== before.openIds) add(before.openIds);
      if (conversations === before.conversations) return;
      add(Object.keys(conversations).filter((id) => conversations[id] !== before.conversations[id]));
    }),
  ];
  addAll();

  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
  };
}

/** Granting can take minutes in a large group, so it runs beside the rest. Gives a list of stops. */
export const startUpkeep = (chat) => [followChanges(chat, tend), followChanges(chat, answerNeeds)];
