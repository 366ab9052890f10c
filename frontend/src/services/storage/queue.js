// One account's unsent writes. An item is in SQLite before it shows, and leaves only once it is
// sent or the member discards it. Items of one lane go in order; lanes do not wait for each other.
import { isPassing, PAUSED, UNREACHABLE } from '@haatbaat/domain/errors.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { createStore } from 'zustand/vanilla';
import { sleep } from '../network/sleep.js';

const MAX_SERVER_FAULTS = 5;

const backOff = (attempt, { values }) => sleep(values?.waitMs ?? Math.min(2 ** attempt - 1, 30) * SECOND);

/** After one of these an item is tried again, however often it comes. */
export const keepsWaiting = ({ code }) => [UNREACHABLE, PAUSED, 'access/signed-out'].includes(code);

/**
 * `send(item, { attempt, signal, saveProgress })` must be safe to repeat, because a reply can be
 * lost. `signal` aborts when the item is discarded. `saveProgress(payload)` stores a finished
 * step, such as an upload, so that a retry skips it.
 */
export async function openQueue({ database, account, connection, now, send, pause = backOff }) {
  const rows = await database.getAllAsync('SELECT item FROM outbox WHERE account = ? ORDER BY turn', [
    account,
  ]);
  const store = createStore(() => ({ items: rows.map(({ item }) => JSON.parse(item)) }));
  const sending = new Map();
  let running = false;
  let lastChange = Promise.resolve();

  const items = () => store.getState().items;
  const find = (id) => items().find((item) => item.id === id);
  const nextIn = (lane) => items().find((item) => item.lane === lane && item.state === 'pending');

  /** Replaces an item with `change(item)`, on disk and then in memory, one change at a time. */
  function revise(id, change) {
    const revision = lastChange.then(async () => {
      const before = find(id);
      const after = change(before);
      if (after === before) return;
      await (after
        ? database.runAsync(
            'INSERT INTO outbox (account, id, item) VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET item = excluded.item',
            [account, id, JSON.stringify(after)],
          )
        : database.runAsync('DELETE FROM outbox WHERE account = ? AND id = ?', [account, id]));
      const revised = before ? items().map((item) => (item === before ? after : item)) : [...items(), after];
      store.setState({ items: revised.filter(Boolean) });
    });
    lastChange = revision.catch(() => {});
    return revision;
  }

  /** Gives the error that calls for another try, if there was one. */
  async function tryOnce(item, attempt, isLastFault) {
    const cancel = new AbortController();
    sending.set(item.lane, { id: item.id, cancel });
    // The member may have replaced the item while it was on its way. The newer wish then stands.
    const settle = (change) =>
      revise(item.id, (current) =>
        current?.edition === item.edition && !cancel.signal.aborted ? change(current) : current,
      );
    try {
      const saveProgress = (payload) => settle((current) => ({ ...current, payload }));
      await send(item, { attempt, signal: cancel.signal, saveProgress });
      await settle(() => undefined);
      return null;
    } catch (error) {
      const waits = keepsWaiting(error) || (isPassing(error) && !isLastFault);
      if (waits && !cancel.signal.aborted) return error;
      await settle((current) => ({
        ...current,
        state: 'failed',
        error: { code: error.code, values: error.values },
      }));
      return null;
    }
  }

  async function drain(lane) {
    let faults = [];
    while (running && nextIn(lane)) {
      if (!connection.isOnline()) {
        await connection.whenOnline();
        continue;
      }
      const serverFaults = faults.filter(({ code }) => code !== UNREACHABLE).length;
      const fault = await tryOnce(nextIn(lane), faults.length, serverFaults + 1 >= MAX_SERVER_FAULTS);
      faults = fault ? [...faults, fault] : [];
      // A lost link needs no pause: the connection is probing, and says when it is back.
      if (fault && connection.isOnline()) await pause(faults.length, fault);
    }
  }

  function wake() {
    for (const { lane, state } of running ? items() : []) {
      if (state !== 'pending' || sending.has(lane)) continue;
      sending.set(lane, {});
      drain(lane).then(
        () => sending.delete(lane) && wake(),
        () => sending.delete(lane),
      );
    }
  }
  store.subscribe(wake);

  return {
    store,
    items,
    find,

    /**
     * An item with the id of a waiting one takes its place, so give a wanted state one id.
     * `payload` may be a function of the waiting payload.
     */
    add: ({ id, kind, lane = id, payload }) =>
      revise(id, (waiting) => ({
        id,
        kind,
        lane,
        payload: typeof payload === 'function' ? payload(waiting?.payload) : payload,
        state: 'pending',
        createdAt: now(),
        edition: (waiting?.edition ?? 0) + 1,
      })),

    retry: (id) => revise(id, (item) => item && { ...item, state: 'pending', error: undefined }),

    discard(id) {
      sending.forEach((attempt) => attempt.id === id && attempt.cancel.abort());
      return revise(id, () => undefined);
    },

    start() {
      running = true;
      wake();
    },

    stop() {
      running = false;
      sending.forEach((attempt) => attempt.cancel?.abort());
    },
  };
}
