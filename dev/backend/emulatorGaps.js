// Where the Functions emulator falls short of production.
import { setImmediate as nextTurn } from 'node:timers/promises';
import retry from 'p-retry';

/**
 * The emulator names the next Function over one pipe and sends its request over another. A process that
 * has answered without polling in between can read those two in the wrong order, and run the wrong Function.
 */
export const unhurried = (cloudFunction) =>
  new Proxy(cloudFunction, {
    apply: (answer, _, request) =>
      nextTurn()
        .then(nextTurn)
        .then(() => answer(...request)),
  });

/** Production runs a failed trigger again. The emulator drops the event and ends the process. */
export const retried = (trigger) =>
  new Proxy(trigger, {
    apply: (run, _, event) =>
      retry(() => run(...event), { retries: 2, minTimeout: 100, onFailedAttempt: console.error }),
  });
