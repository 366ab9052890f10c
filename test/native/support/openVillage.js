import { fork } from 'node:child_process';
import { once } from 'node:events';

/** `ask(name, input)` runs one of the actions of village.js. */
export function openVillage() {
  const child = fork(require.resolve('./village.js'));
  const stopped = new AbortController();
  child.on('exit', () => stopped.abort());
  const reply = async () => (await once(child, 'message', stopped))[0].result;
  let last = reply();

  return {
    ask: (...action) => (last = last.then(() => child.send(action)).then(reply)),
    close: () => child.kill(),
  };
}
