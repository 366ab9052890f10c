import { MAX_CALLS_TOGETHER } from '@haatbaat/domain/network.js';
import { expect, test } from 'vitest';
import { gatherCalls } from './gather.js';

function serverAfter(signIn) {
  const requests = [];
  const read = gatherCalls(async (takeCalls) => {
    await signIn();
    const calls = await takeCalls();
    requests.push([...calls]);
    return calls.map((call) => (call === 'gone' ? { error: { code: 'item/gone' } } : { result: call }));
  });
  const outcomeOf = (call) =>
    read(call).then(
      ({ result }) => result,
      ({ code, message }) => code ?? message,
    );
  return { requests, outcomeOf };
}

test('calls that wait for the sign-in share a request, and a refusal reaches only its own caller', async () => {
  let finishSignIn;
  const signedIn = new Promise((resolve) => (finishSignIn = resolve));
  const { requests, outcomeOf } = serverAfter(() => signedIn);
  const first = outcomeOf('prices');
  await new Promise((resolve) => setTimeout(resolve, 50));
  const outcomes = Promise.all([first, outcomeOf('gone'), outcomeOf('feed')]);
  finishSignIn();
  expect(await outcomes).toEqual(['prices', 'item/gone', 'feed']);
  expect(await outcomeOf('news')).toBe('news');
  expect(requests).toEqual([['prices', 'gone', 'feed'], ['news']]);
});

test('no request holds more calls than the server takes', async () => {
  const { requests, outcomeOf } = serverAfter(() => {});
  const calls = Array.from({ length: MAX_CALLS_TOGETHER + 1 }, (_, index) => `call ${index}`);
  expect(await Promise.all(calls.map(outcomeOf))).toEqual(calls);
  expect(requests.map(({ length }) => length)).toEqual([MAX_CALLS_TOGETHER, 1]);
});

test('a request that fails before it leaves takes no later call with it', async () => {
  const tries = [() => Promise.reject(new Error('no signal')), () => {}];
  const { outcomeOf } = serverAfter(() => tries.shift()());
  expect(await Promise.all(['prices', 'feed'].map(outcomeOf))).toEqual(['no signal', 'no signal']);
  expect(await outcomeOf('prices')).toBe('prices');
});
