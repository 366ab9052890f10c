import { AppError } from '@haatbaat/domain/errors.js';
import { MAX_CALLS_TOGETHER } from '@haatbaat/domain/network.js';

// Long enough for the parts of one screen to find their saved copies.
const GATHER_FOR = 25;

/**
 * Headers and a token take half a second to go up on GPRS, so reads that start together share a request.
 * `send(takeCalls)` gives their replies. Calls go on joining until it takes them, so at launch all
 * that were waiting for the sign-in leave together.
 */
export function gatherCalls(send) {
  let open = null;

  function openGroup() {
    const group = { calls: [] };
    const gathered = new Promise((resolve) => setTimeout(resolve, GATHER_FOR));
    function close() {
      if (open === group) open = null;
      return group.calls;
    }
    group.replies = send(() => gathered.then(close)).finally(close);
    return group;
  }

  return async function add(call) {
    if (!open || open.calls.length === MAX_CALLS_TOGETHER) open = openGroup();
    const { calls, replies } = open;
    const place = calls.push(call) - 1;
    const reply = (await replies)[place];
    if (reply.error) throw new AppError(reply.error.code, reply.error.values);
    return reply;
  };
}
