// The link to our backend, shared by every account on the phone.
import { AppError, UNREACHABLE } from '@haatbaat/domain/errors.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { createConnection } from './connection.js';
import { gatherCalls } from './gather.js';
import { startHeartbeat } from './heartbeat.js';
import { resendIfOvertaken } from './resend.js';
import { createSpeedGauge } from './speed.js';

// GPRS brings about 100 KB in this time.
export const USUAL_TIMEOUT = 30 * SECOND;

// A reply's own journey explains a smaller difference between the two clocks.
const CLOCK_TOLERANCE = 20 * SECOND;

const LONG_REQUEST = 10_000;

const fetchBytes = (url, options) =>
  fetch(url, { cache: 'no-store', ...options }).then((response) => response.arrayBuffer());

const unreachable = (cause) => Promise.reject(new AppError(UNREACHABLE, {}, { cause }));

/** `gzip(text)`, on a platform that has one, shrinks long requests. */
export function createServer({
  functionsUrl,
  firestoreUrl,
  gzip,
  clockOffset = 0,
  onClockOffset = () => {},
}) {
  const url = `${functionsUrl}/api`;
  const download = (path, signal) => fetchBytes(`${url}/${path}`, { signal });

  const ping = (signal) => download('ping', signal);
  // This uses up Firestore's dead idle sockets, and leaves a live one for the queue. Any reply will do.
  const pingFirestore = (signal) => fetchBytes(`${firestoreUrl}/generate_204`, { signal, mode: 'no-cors' });
  const connection = createConnection({ ping, pingOthers: firestoreUrl && pingFirestore });
  const checkLink = () =>
    connection.attempt(USUAL_TIMEOUT, (signal) => resendIfOvertaken(connection, signal, ping));

  let offset = clockOffset;
  const now = () => Date.now() + offset;

  function setClock(serverTime) {
    if (Math.abs(serverTime - now()) < CLOCK_TOLERANCE) return;
    offset = serverTime - Date.now();
    onClockOffset(offset);
  }

  async function post(request, token, signal, repeatable) {
    const json = JSON.stringify(request);
    const packed = json.length > LONG_REQUEST && (await gzip?.(json));
    const headers = {
      'Content-Type': 'application/json',
      ...(packed && { 'Content-Encoding': 'gzip' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    const send = (signal) => fetch(url, { method: 'POST', headers, body: packed || json, signal });
    const response = await (repeatable ? resendIfOvertaken(connection, signal, send) : send(signal)).catch(
      unreachable,
    );
    if (!response.headers.get('Content-Type')?.includes('json')) throw new AppError('server/failed');
    const reply = await response.json().catch(unreachable);
    if (!reply.now) throw new AppError('server/failed');
    setClock(reply.now);
    if (reply.error) throw new AppError(reply.error.code, reply.error.values);
    return reply;
  }

  return {
    connection,
    speed: createSpeedGauge({ connection, download }),
    /** The server's time, whatever the phone's clock says. */
    now,
    /** For a screen that waits on a listener. Gives its own stop. */
    keepChecking: () => startHeartbeat(connection, checkLink),
    /** Gives `{ result }`. One that is `repeatable` may be sent twice at once. */
    request: (route, input, { getToken, repeatable, timeoutMs = USUAL_TIMEOUT } = {}) =>
      connection.attempt(timeoutMs, async (signal) =>
        post({ route, input }, await getToken?.(), signal, repeatable),
      ),
    /** One account's `read({ route, input, have })`. It gives `{ result, tag }`, with no `result` if `have` is still its tag. */
    readerFor: (getToken) =>
      gatherCalls((takeCalls) =>
        connection.attempt(USUAL_TIMEOUT, async (signal) => {
          const token = await getToken();
          return (await post({ calls: await takeCalls() }, token, signal, true)).replies;
        }),
      ),
  };
}
