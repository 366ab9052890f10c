// An import is published in steps. Each is whole or not at all, and does nothing the second time,
// so an interrupted import is simply run again.
import pMap from 'p-map';
import { groupBy } from '../groupBy.js';
import { MAX_SERIES } from '../prices/limits.js';
import { sumOf } from '../sumOf.js';

/** The fullest day that a district may have fits one step. */
export const MAX_STEP_ROWS = MAX_SERIES;

/** A step covers at most this many district-days, and each is a document or two. */
export const MAX_STEP_DAYS = 100;

// As many requests as a browser keeps open to one host.
const STEPS_AT_ONCE = 6;

/** For each district, its rows in a list for each day. */
export const districtDays = (rows) =>
  Array.from(groupBy(rows, (row) => row.districtId).values(), (ofDistrict) => [
    ...groupBy(ofDistrict, (row) => row.date).values(),
  ]);

/** Quotes or forecasts in steps. A district stays in one step where it fits, so that it is written once. */
export function planSteps(rows) {
  const steps = [];
  const hasRoom = (rowCount, dayCount) =>
    steps.length > 0 &&
    steps.at(-1).rows.length + rowCount <= MAX_STEP_ROWS &&
    steps.at(-1).days + dayCount <= MAX_STEP_DAYS;
  const makeRoom = (rowCount, dayCount) => {
    if (!hasRoom(rowCount, dayCount) && steps.at(-1)?.days !== 0) steps.push({ rows: [], days: 0 });
  };
  for (const days of districtDays(rows)) {
    makeRoom(
      sumOf(days, (ofDay) => ofDay.length),
      days.length,
    );
    for (const ofDay of days) {
      makeRoom(ofDay.length, 1);
      steps.at(-1).rows.push(...ofDay);
      steps.at(-1).days += 1;
    }
  }
  return steps.map((step) => step.rows);
}

export const addCounts = (a, b) => ({
  added: a.added + b.added,
  changed: a.changed + b.changed,
  unchanged: a.unchanged + b.unchanged,
});

export const NO_COUNTS = { added: 0, changed: 0, unchanged: 0 };

/**
 * Hands each step to `send`, which previews or publishes it, and adds up its `{ added, changed, unchanged }`.
 * Their order makes no difference, so several go at once. After a failure those under way still finish.
 */
export async function runSteps(steps, send, { onProgress, atOnce = STEPS_AT_ONCE } = {}) {
  const total = sumOf(steps, (step) => step.length);
  let counts = NO_COUNTS;
  let done = 0;
  let failure;
  async function run(step) {
    const ofStep = await send(step);
    counts = addCounts(counts, ofStep);
    done += step.length;
    onProgress?.({ done, total });
  }
  await pMap(steps, (step) => failure ?? run(step).catch((error) => (failure ??= error)), {
    concurrency: atOnce,
  });
  if (failure) throw failure;
  return counts;
}
