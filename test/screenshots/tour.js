// Takes one person through their screens in one launch of the app.
import { DISTRICTS } from '@haatbaat/domain/places/index.js';
import { loadTranslator } from '@haatbaat/domain/translator.js';
import { addresses } from '../../dev/environment.js';
import { SAMPLE_MEMBERS } from '../../dev/seed/members.js';
import { signIn } from '../support/app.js';
import { CALL_PERMISSIONS } from '../support/calls.js';
import { DESK, signInToConsole } from '../support/console.js';
import { followWorkers } from '../support/followWorkers.js';
import { addMember, unusedPhone } from '../support/members.js';
import { addressOf, PATHS } from './registry.js';
import { STUCK_TIME, watchUntilSettled } from './settle.js';
import { STOPS } from './stops.js';
import { forgetEarlierPhones, sampleParams, storeFarmersWeek } from './story.js';

const BROWSER_FONT_SIZE = 16;
const WITHOUT_PRICES = DISTRICTS.find(({ name }) => name === 'Sindhudurg');

export const LARGE_TEXT = { width: 320, textScale: 2 };

export const screensWithoutStop = () =>
  Object.keys(PATHS).filter((name) => !Object.values(STOPS).some((stops) => name in stops));

function memberFor(backend, person, language) {
  if (person === 'beginner')
    return addMember(backend, { language, districtId: WITHOUT_PRICES.id, crops: [] });
  if (person === 'newcomer') return { phone: unusedPhone() };
  const isPerson = {
    farmer: ({ uid }) => uid === `farmer-${language}`,
    expert: ({ expertLanguages }) => expertLanguages?.includes(language),
    operator: ({ role }) => role === 'operator',
  }[person];
  return { ...SAMPLE_MEMBERS.find(isPerson), language };
}

async function enter(visit, person) {
  const { backend, page, member, params } = visit;
  if (member.uid) await forgetEarlierPhones(backend, member);
  if (person === 'operator') return signInToConsole(page, member.phone);
  if (person === 'farmer') Object.assign(params, await storeFarmersWeek(backend, member));
  await page.goto('/');
  if (person === 'newcomer') return page.getByRole('button').first().waitFor();
  await signIn(page, member);
  return page.getByRole('tablist').waitFor();
}

/** Opens the app for a key of STOPS. Close `page.context()` when done. */
export async function startVisit(browser, backend, person, { language, width = 360, textScale = 1 }) {
  const device = person === 'operator' ? DESK : { viewport: { width, height: 640 }, ...CALL_PERMISSIONS };
  const context = await browser.newContext({ baseURL: addresses.appUrl, ...device });
  context.setDefaultTimeout(STUCK_TIME);
  await context.addInitScript(followWorkers);
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: BROWSER_FONT_SIZE * textScale } });

  const visit = {
    backend,
    page,
    t: await loadTranslator(language),
    member: await memberFor(backend, person, language),
    params: sampleParams(language),
    settle: watchUntilSettled(page),
    /** As the browser's Back button would, so that the app is not loaded again. */
    async open(screen, params) {
      await page.evaluate(
        (address) => {
          history.replaceState(history.state, '', address);
          dispatchEvent(new PopStateEvent('popstate'));
        },
        addressOf(screen, { ...visit.params, ...params }),
      );
      await visit.settle();
    },
  };
  await enter(visit, person);
  await visit.settle();
  return visit;
}

/** The wanted stops, each after the ones that it carries on from. */
function routeThrough(stops, wanted) {
  let leadsToWanted = false;
  return Object.entries(stops)
    .reverse()
    .filter(([name, { screen }]) => {
      const needed = leadsToWanted || wanted(name);
      leadsToWanted = needed && !screen;
      return needed;
    })
    .reverse();
}

/** Yields each wanted stop's name while its screen is showing. */
export async function* tour(visit, stops, wanted = () => true) {
  for (const [name, { screen, params, act, leave }] of routeThrough(stops, wanted)) {
    if (screen) await visit.open(screen, params?.(visit));
    if (act) await act(visit).then(visit.settle);
    if (wanted(name)) yield name;
    await leave?.(visit);
  }
}
