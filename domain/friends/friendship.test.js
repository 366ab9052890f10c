import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FRIEND_STEPS, sidesAfter } from './friendship.js';

const step = fc.constantFrom(...FRIEND_STEPS);
const history = fc.array(fc.record({ byMe: fc.boolean(), step }), { maxLength: 12 });

const move = (sides, { byMe, step: taken }) =>
  byMe ? sidesAfter(taken, sides) : sidesAfter(taken, sides.toReversed()).toReversed();
const sidesOf = (moves) => moves.reduce(move, [null, null]);
const always = (...parts) => fc.assert(fc.property(...parts), { seed: 3, numRuns: 2000 });

test('two members are friends on both sides or on neither, and a request always has its sender', () => {
  always(history, (moves) => {
    const [mine, theirs] = sidesOf(moves);
    expect(mine === 'accepted').toBe(theirs === 'accepted');
    expect(mine !== 'received' || theirs === 'sent').toBe(true);
  });
});

test('nobody becomes my friend unless I asked or accepted', () => {
  always(history, (moves) => {
    const unwilling = moves.filter((one) => !(one.byMe && ['request', 'accept'].includes(one.step)));
    expect(sidesOf(unwilling)[0]).not.toBe('accepted');
  });
});

test('only I can lift my block', () => {
  always(history, fc.array(step), (moves, theirSteps) => {
    const afterwards = theirSteps.map((taken) => ({ byMe: false, step: taken }));
    expect(sidesOf([...moves, { byMe: true, step: 'block' }, ...afterwards])[0]).toBe('blocked');
  });
});

test('a step that is sent again changes nothing more', () => {
  always(history, step, (moves, taken) => {
    const once = sidesAfter(taken, sidesOf(moves));
    expect(sidesAfter(taken, once)).toEqual(once);
  });
});

test('requests that cross make friends', () => {
  expect(sidesAfter('request', ['received', 'sent'])).toEqual(['accepted', 'accepted']);
});
