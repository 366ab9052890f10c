import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../time.js';
import { MAX_STEP_DAYS, MAX_STEP_ROWS, planSteps, runSteps } from './steps.js';

it('puts every row in one step, and no step over its limits', () => {
  const district = fc.oneof(
    fc.record({ days: fc.integer({ min: 1, max: 250 }), perDay: fc.integer({ min: 1, max: 3 }) }),
    fc.record({ days: fc.integer({ min: 1, max: 3 }), perDay: fc.integer({ min: 1, max: MAX_STEP_ROWS }) }),
  );
  const property = fc.property(fc.array(district, { maxLength: 6 }), (districts) => {
    const rows = districts.flatMap(({ days, perDay }, districtId) =>
      Array.from({ length: days * perDay }, (_, index) => ({
        districtId,
        date: addDays('2025-01-01', index % days),
      })),
    );
    const steps = planSteps(rows);
    expect([steps.flat().length, new Set(steps.flat()).size]).toEqual([rows.length, rows.length]);
    for (const step of steps) {
      expect(step.length).toBeGreaterThan(0);
      expect(step.length).toBeLessThanOrEqual(MAX_STEP_ROWS);
      expect(new Set(step.map(({ districtId, date }) => `${districtId}|${date}`)).size).toBeLessThanOrEqual(
        MAX_STEP_DAYS,
      );
    }
  });
  fc.assert(property, { seed: 7, numRuns: 30 });
});

it('starts no step after a failure, and reports it once those under way are over', async () => {
  const finished = [];
  async function send([name]) {
    if (name === 'bad') throw new Error('Refused');
    await new Promise((resolve) => setTimeout(resolve));
    finished.push(name);
    return { added: 1, changed: 0, unchanged: 0 };
  }
  await expect(runSteps([['first'], ['bad'], ['last']], send, { atOnce: 2 })).rejects.toThrow('Refused');
  expect(finished).toEqual(['first']);
});
