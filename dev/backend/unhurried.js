import { setImmediate as nextTurn } from 'node:timers/promises';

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
