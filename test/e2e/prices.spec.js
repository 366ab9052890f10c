import { commodityName } from '@haatbaat/domain/crops/commodities.js';
import { cropName } from '@haatbaat/domain/crops/index.js';
import { formatDate } from '@haatbaat/domain/dates.js';
import { districtName, findDistrict, stateName } from '@haatbaat/domain/places/index.js';
import { matchDistrict } from '@haatbaat/domain/places/match.js';
import { addDays, indianDay } from '@haatbaat/domain/time.js';
import {
  button,
  expect,
  field,
  openTab,
  received,
  relaunchOffline,
  select,
  shown,
  signIn,
  test,
} from '../support/e2e.js';
import { importLines, PRICE_HEADER } from '../support/importCommand.js';
import { unusedPhone } from '../support/members.js';

const district = (name) => findDistrict(matchDistrict('', name));
const day = (ahead) => addDays(indianDay(Date.now()), ahead);
const buttonWith = (page, name) => page.getByRole('button', { name });

const forget = ({ db }, districtId) => db.recursiveDelete(db.doc(`districtDigests/${districtId}`));

async function publish(kind, lines, ...options) {
  const { exitCode, stderr } = await importLines(kind, lines, { options });
  expect(exitCode, stderr).toBe(0);
}

test('check 11: a new member in Bathinda sees its prices in Punjabi, and again offline', async ({
  backend,
  newPhone,
}) => {
  const { id, stateId } = district('Bathinda');
  await forget(backend, id);
  await publish('prices', [
    PRICE_HEADER,
    'Punjab,Bhatinda,Sangat,Apple,Other,Medium,23/09/2025,3800,3800,3800',
    'Punjab,Bhatinda,Maur,Apple,Apple,Medium,23/09/2025,5000,6000,5500',
    'Punjab,Bhatinda,Maur,Potato,Other,FAQ,23/09/2025,0,1000,912.50',
  ]);
  const page = await newPhone();
  const t = await signIn(page, { phone: unusedPhone(), language: 'pa' });
  await field(page, t('profile.name')).fill('ਜਸਵੀਰ ਸਿੰਘ');
  await field(page, t('common.village')).fill('ਮੌੜ');
  await select(page, t('common.state'), stateName(t, stateId));
  await select(page, t('common.district'), districtName(t, id));
  await page.getByRole('checkbox', { name: cropName(t, 'wheat') }).click();
  await button(page, t('profile.start')).click();

  const header = buttonWith(page, t('prices.title'));
  await expect(header).toContainText(new RegExp(`ਕਣਕ${t('prices.noPrice')}.*₹912.50/ਕੁਇੰਟਲMaur.*2025.*₹5,500`));
  await expect(header).not.toContainText('₹3,800');

  await relaunchOffline(page);
  await header.click();
  const rows = buttonWith(page, t('prices.old'));
  await expect(rows).toHaveCount(3);
  await expect(rows.first()).toContainText(
    `${t('prices.min')} ${t('prices.notReported')} · ${t('prices.max')} ₹1,000`,
  );
  await expect(
    shown(page, new RegExp(`${t('common.updated', { time: '.+' })} · ${t('common.offline')}`)),
  ).toBeVisible();

  await select(page, t('prices.commodity'), commodityName(t, 'Apple'));
  await expect(rows).toContainText(['₹5,500', '₹3,800']);
  await select(page, t('prices.market'), 'Maur');
  await expect(rows).toHaveText([/₹5,500/]);
});

test('info: a cotton grower follows a price by 20 kg, sets an alert offline, and is told once it is passed', async ({
  backend,
  newMember,
}) => {
  const { id: districtId } = district('Botad');
  const cotton = (market, ahead, rupees) =>
    `Gujarat,Botad,${market},Cotton,Other,FAQ,${day(ahead)},6000,8000,${rupees}`;
  await forget(backend, districtId);
  await publish('prices', [
    PRICE_HEADER,
    cotton('Gadhada', -5, 7100),
    cotton('Gadhada', -4, 7250),
    cotton('Gadhada APMC', -1, 7400),
    cotton('Ranpur', -2, 7450),
  ]);
  const forecast = [
    'Date,Min,Max,Summary,Rain',
    `${day(-1)},9,41,Heat wave,0`,
    `${day(0)},18,31,Clear sky,`,
    `${day(1)},17,28,Cloudy,12.5`,
  ];
  await publish('weather', forecast, '--state', 'Gujarat', '--district', 'Botad');
  const { page, uid, t } = await newMember(
    { districtId, crops: ['cotton'] },
    { permissions: ['clipboard-read', 'clipboard-write'] },
  );

  await buttonWith(page, 'Weather. Today: Clear sky, 18 to 31 degrees').click();
  for (const text of ['Rain: not reported', 'Rain 12.5 mm', 'Do not spray: rain is forecast tomorrow']) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expect(shown(page, '41°')).toHaveCount(0);

  await openTab(page, 'Prices');
  await button(page, 'Price for: Quintal').click();
  await button(page, '20 kg').click();
  await expect(button(page, 'Price for: 20 kg')).toBeVisible();
  await button(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`Cotton, Gadhada: ₹1,480 per 20 kg, ${formatDate(t, day(-1))}`);

  // Headless Chromium has no voice, so this one writes down what it is given.
  await page.evaluate(() => {
    window.spoken = '';
    speechSynthesis.getVoices = () => [{ lang: 'en-IN' }];
    speechSynthesis.speak = (utterance) => {
      window.spoken += utterance.text;
      utterance.dispatchEvent(new Event('end'));
    };
  });
  await button(page, 'Listen').click();
  await expect
    .poll(() => page.evaluate(() => window.spoken))
    .toMatch(/18 to 31 degrees.*Do not spray.*Cotton, Gadhada: ₹1,480 per 20 kg, Yesterday/);

  await buttonWith(page, /Gadhada.*Up ₹30 since/).click();
  await expect(page.locator('polyline')).toHaveCount(2);
  for (const figure of ['₹1,450', '₹1,420']) {
    await button(page, 'Earlier day').click();
    await expect(shown(page, `${figure} per 20 kg`)).toBeVisible();
  }
  await page.locator('svg:has(polyline) circle').nth(1).click({ force: true });
  await expect(shown(page, '₹1,450 per 20 kg')).toBeVisible();
  await expect(buttonWith(page, /^Cotton, /)).toContainText(['1. Ranpur', '2. Gadhada']);

  await page.context().setOffline(true);
  await button(page, 'Set a price alert').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter the price in rupees')).toBeVisible();
  await field(page, 'To this price').fill('૧,૫૦૦');
  await button(page, 'Save').click();
  await expect(shown(page, 'Waiting for internet')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, 'Watching')).toBeVisible();

  await publish('prices', [PRICE_HEADER, cotton('Gadhada', 0, 7550)]);
  const pushes = async () =>
    (await received('pushes')).filter(({ userId }) => userId === uid).map(({ payload }) => payload);
  await expect.poll(pushes).toMatchObject([{ title: 'Cotton has reached ₹1,500 per 20 kg' }]);
  await page.goto((await pushes())[0].link);
  await expect(shown(page, '₹1,510 per 20 kg')).toBeVisible();
  await expect(button(page, 'Set again')).toBeVisible();

  await buttonWith(page, /^Cotton, Ranpur/).click();
  await page.getByRole('switch', { name: 'Ranpur is my mandi' }).click();
  await button(page, 'Back').click();
  await expect(buttonWith(page, 'Mandi prices')).toContainText(/₹1,490Ranpur.*\/20 kg/);
});

test('info: paddy in Thanjavur has no price in the whole state, and a neighbour is offered', async ({
  newMember,
}) => {
  await publish('prices', [
    PRICE_HEADER,
    `Kerala,Palakad,Alathur,Paddy(Dhan)(Common),Other,FAQ,${day(0)},2700,2900,2820`,
  ]);
  const { id: districtId, stateId } = district('Thanjavur');
  const { page, t } = await newMember({ districtId, crops: ['paddy'], language: 'ta' });
  const noneIn = (place) => t('prices.noCropIn', { crop: cropName(t, 'paddy'), place });

  await buttonWith(page, t('prices.noPrice')).click();
  await buttonWith(page, noneIn(districtName(t, districtId))).click();
  await expect(shown(page, noneIn(stateName(t, stateId)))).toBeVisible();
  await buttonWith(page, districtName(t, district('Palakkad').id)).click();
  await expect(buttonWith(page, 'Alathur')).toContainText('₹2,820');

  await select(page, t('common.district'), districtName(t, districtId));
  await expect(shown(page, noneIn(stateName(t, stateId)))).toBeVisible();
});
