// One open conversation: the rows in view, a listener for new ones, and paging backwards.
import { directMembers, isDirect } from '@haatbaat/domain/chat/ids.js';
import { MESSAGES_A_PAGE } from '@haatbaat/domain/chat/limits.js';
import { receiptOf } from '@haatbaat/domain/chat/receipts.js';
import { DAY } from '@haatbaat/domain/time.js';
import { createStore } from 'zustand/vanilla';
import { conversationOf } from './conversations.js';
import { fillGap } from './fetching.js';
import { hearMessages } from './hearing.js';
import { CURSOR_ID, isMessage, readRows, reviseHistory } from './history.js';
import { openRows } from './opening.js';
import { loadPeople, recallPeople } from './people.js';
import { letPass } from './remote.js';

const newestFirst = (a, b) => b.sentAt - a.sentAt || (a.id < b.id ? 1 : -1);

/** Names the stretch of membership that a listener is good for, or is null when there may be none. */
function accessOf({ id, membership, left, doubted }) {
  if (isDirect(id)) return id;
  return membership && !left && !doubted ? membership.joinedAt : null;
}

/** Its store holds `rows` (newest first), `loaded` from SQLite, `heard` from the server, and `hasEarlier`. */
export function createThread(chat, conversationId) {
  const { session } = chat;
  const store = createStore(() => ({ rows: [], loaded: false, heard: false, hasEarlier: true }));
  const rows = () => store.getState().rows;
  const openLoaded = () => openRows(chat, conversationId, rows()).catch(letPass);

  function show(added, removedIds = []) {
    const replaced = new Set([...removedIds, ...added.map(({ id }) => id)]);
    return [...rows().filter(({ id }) => !replaced.has(id)), ...added].sort(newestFirst);
  }

  /** Rows from before those in view are left for loadEarlier to find. */
  function merge(put, removedIds) {
    const from = store.getState().hasEarlier ? (rows().at(-1)?.sentAt ?? Infinity) : 0;
    const inView = put.filter(({ id, sentAt }) => id !== CURSOR_ID && sentAt >= from);
    const gone = [...removedIds, ...put.map(({ id }) => id)];
    if (gone.length > 0) store.setState({ rows: show(inView, gone) });
  }

  async function loadEarlier() {
    await chat.ready;
    // It takes a revision's turn, so that no row changes between being read and being shown.
    const turn = chat.lastRevision.then(async () => {
      if (!store.getState().hasEarlier) return [];
      const page = await readRows(chat, conversationId, { before: rows().at(-1) });
      const senders = page.filter(isMessage).map(({ senderId }) => senderId);
      const uids = isDirect(conversationId) ? directMembers(conversationId) : senders;
      await recallPeople(chat, uids);
      store.setState({ rows: show(page), loaded: true, hasEarlier: page.length === MESSAGES_A_PAGE });
      return uids;
    });
    chat.lastRevision = turn.catch(() => {});
    loadPeople(chat, await turn, isDirect(conversationId) ? DAY : 7 * DAY).catch(letPass);
    openLoaded();
  }

  const listenToMessages = () => hearMessages(chat, conversationId, () => store.setState({ heard: true }));

  /** Gives its own close. */
  function open() {
    let listening = { access: null };
    let seen;
    const countOpen = () =>
      chat.store.setState({ openIds: [...chat.threads].map((one) => one.conversationId) });

    function follow({ loaded, conversations }) {
      const access = loaded ? accessOf(conversationOf(chat, conversationId)) : null;
      if (access !== listening.access) {
        listening.stop?.();
        listening = { access, stop: access === null ? undefined : listenToMessages() };
      }
      if (conversations[conversationId] !== seen) openLoaded();
      seen = conversations[conversationId];
    }

    // Once wanted, receipts are heard until the thread closes: each start of a listener is a request.
    function checkTicks() {
      const { others } = conversationOf(chat, conversationId);
      const isUnread = (row) => row.senderId === session.uid && receiptOf(row, others) !== 'read';
      if (thread.awaitsReceipts || (others.readAt > 0 && !rows().some(isUnread))) return;
      thread.awaitsReceipts = true;
      countOpen();
    }

    const stops = [
      chat.store.subscribe(follow),
      store.subscribe(checkTicks),
      session.connection.onReturn(openLoaded),
    ];
    chat.threads.add(thread);
    countOpen();
    loadEarlier();
    return () => {
      [...stops, listening.stop].forEach((stop) => stop?.());
      chat.threads.delete(thread);
      countOpen();
    };
  }

  /** While the member is looking, everything that arrives is read. Gives its own stop. */
  function read() {
    chat.reading.add(conversationId);
    const { readAt, deliveredAt } = conversationOf(chat, conversationId);
    if (readAt < deliveredAt) reviseHistory(chat, conversationId);
    return () => void chat.reading.delete(conversationId);
  }

  async function fill(gap) {
    const isOldest = rows().at(-1)?.id === gap.id;
    await fillGap(chat, conversationId, gap);
    if (isOldest) await loadEarlier();
  }

  const thread = { conversationId, store, awaitsReceipts: false, merge, open, read, loadEarlier, fill };
  return thread;
}
