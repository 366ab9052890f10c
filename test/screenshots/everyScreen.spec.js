import { expect, test } from '../support/e2e.js';
import { axeFaults, layoutFaults } from './faults.js';
import { STOPS } from './stops.js';
import { LARGE_TEXT, screensWithoutStop, startVisit, tour } from './tour.js';

async function faultsSeenBy({ browser, backend }, person, options) {
  const visit = await startVisit(browser, backend, person, options);
  const faults = [];
  visit.page.on('pageerror', (error) => faults.push(error.stack));
  for await (const name of tour(visit, STOPS[person])) {
    const found = [...(await layoutFaults(visit)), ...(await axeFaults(visit))];
    faults.push(...found.map((fault) => `${name}: ${fault}`));
  }
  await visit.page.context().close();
  return faults;
}

test.describe.configure({ mode: 'parallel' });

test('every screen: the tour leaves none out', () => {
  expect(screensWithoutStop()).toEqual([]);
});

// Tamil has the longest words, so what fits here fits at the usual size and in the other languages.
const HARDEST = { language: 'ta', ...LARGE_TEXT };

for (const person of ['farmer', 'newcomer', 'expert']) {
  test(`every screen: the ${person}'s are whole and accessible in Tamil at 200% text`, async ({
    browser,
    backend,
  }) => {
    test.slow();
    expect(await faultsSeenBy({ browser, backend }, person, HARDEST)).toEqual([]);
  });
}

test("every screen: the console's pages are whole and accessible", async ({ browser, backend }) => {
  expect(await faultsSeenBy({ browser, backend }, 'operator', { language: 'en' })).toEqual([]);
});
