import { AppError, isPassing } from '@haatbaat/domain/errors.js';
import { collection, doc } from 'firebase/firestore/lite';
import { endingAbandoned } from '../network/abandoned.js';
import { USUAL_TIMEOUT } from '../network/server.js';
import { createCache } from '../storage/cache.js';
import { keepsWaiting, openQueue } from '../storage/queue.js';
import { createRefresher } from '../storage/refresher.js';
import { throwAsAppError, tokenOf } from './firebase.js';
import { checkNotHeldUp } from './refusals.js';

const MAX_CACHE_BYTES = 20 * 1024 * 1024;

/**
 * One account's way to everything, handed first to every service.
 * `senders` maps each kind of queued item to `(session, payload, { id, attempt, signal, saveProgress })`.
 */
export async function openSession({ uid, firebase, server, database, senders, onSignedOut, ...parts }) {
  const { connection, speed, now, keepChecking } = server;
  const getToken = () => tokenOf(firebase.auth);
  const read = server.readerFor(getToken);
  const closers = [];
  let closed = false;
  let signIn = Symbol();

  /** A refusal of a sign-in that is being replaced, or has been, says nothing about the new one. */
  function notingSignOut(request) {
    const madeUnder = signIn;
    return request.catch((error) => {
      if (error.code === 'access/signed-out' && !closed && madeUnder && madeUnder === signIn) onSignedOut?.();
      throw error;
    });
  }

  async function send({ id, kind, payload }, options) {
    try {
      await senders[kind](session, payload, { id, ...options });
    } catch (error) {
      if (!isPassing(error) && !keepsWaiting(error) && !options.signal.aborted) await checkNotHeldUp(session);
      throw error;
    }
  }

  // A reply that comes after sign-out must not put the account's data back on the phone.
  const storage = {
    account: uid,
    now,
    database: {
      getAllAsync: (sql, values) => database.getAllAsync(sql, values),
      runAsync: async (sql, values) => closed || database.runAsync(sql, values),
    },
  };

  const session = {
    ...parts,
    uid,
    app: firebase.app,
    connection,
    keepChecking,
    speed,
    now,
    cache: createCache(storage),

    getToken,

    newId: () => doc(collection(firebase.db, 'ids')).id,

    read: (call) => notingSignOut(read(call)),

    call: async (route, input, options) =>
      (await notingSignOut(server.request(route, input, { ...options, getToken }))).result,

    /** Runs `work(db)` on the plain-HTTP Firestore client, with our error codes. `timeoutMs` starts once there is a token. */
    async firestore(work, { timeoutMs = USUAL_TIMEOUT } = {}) {
      await notingSignOut(connection.waitFor(USUAL_TIMEOUT, () => session.getToken()));
      if (closed) throw new AppError('access/signed-out');
      return endingAbandoned(
        connection.attempt(timeoutMs, async () => work(firebase.db).catch(throwAsAppError)),
      );
    },

    /** Runs `work`, which ends this phone's sign-in and makes a new one. The session stays open. */
    async replaceSignIn(work) {
      signIn = null;
      await work().finally(() => (signIn = Symbol()));
    },

    onClose: (close) => void (closed ? close() : closers.unshift(close)),

    async close() {
      closed = true;
      session.queue.stop();
      for (const close of closers.splice(0)) await close();
    },
  };

  await session.cache.trim(MAX_CACHE_BYTES);
  Object.assign(session, createRefresher(session));
  session.queue = await openQueue({
    ...storage,
    connection,
    send,
  });
  return session;
}
