// Every page, with each list full and each text as long as it may be, in letters of three bytes.
import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { PAGES } from '@haatbaat/backend/lite/pages/index.js';
import { saveNews } from '@haatbaat/backend/services/news/manage.js';
import { saveShop } from '@haatbaat/backend/services/orders/shop.js';
import { publishPrices } from '@haatbaat/backend/services/prices/publishPrices.js';
import { publishWeather } from '@haatbaat/backend/services/prices/publishWeather.js';
import { directId } from '@haatbaat/domain/chat/ids.js';
import { LANGUAGE_CODES } from '@haatbaat/domain/languages.js';
import { MAX_NAME_LENGTH } from '@haatbaat/domain/prices/limits.js';
import { addDays, indianDay } from '@haatbaat/domain/time.js';
import { beforeAll, expect, test } from 'vitest';
import { HOMES } from '../../dev/seed/members.js';
import { testBackend } from '../support/backend.js';
import { makeFriends } from '../support/friends.js';
import { testLite } from '../support/lite.js';
import { addMember } from '../support/members.js';
import { addOrder, ADDRESS, storeCart } from '../support/orders.js';
import { addProduct } from '../support/products.js';

const { context, call } = testBackend();
const lite = testLite(context);
const { districtId } = HOMES.en;
const UTTAR_PRADESH = '9';
const LETTERS = [...'கஙசஞடணதநபமயரலவழளறனஅஆஇஈஉஊஎஏ'];

let drawn = 0;
const longText = (length) =>
  Array.from(
    createHash('shake128', { outputLength: length }).update(String(drawn++)).digest(),
    (byte) => LETTERS[byte % LETTERS.length],
  ).join('');
const translated = (length) => Object.fromEntries(LANGUAGE_CODES.map((code) => [code, longText(length)]));
const many = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const newPerson = () => addMember(context, { name: longText(40), village: longText(60) });

async function publishLongPrices() {
  const today = indianDay(Date.now());
  const name = () => longText(MAX_NAME_LENGTH);
  const series = await many(18, (index) => ({
    commodity: index < 9 ? name() : 'Onion',
    market: name(),
    variety: name(),
    grade: name(),
  }));
  for (const date of [addDays(today, -9), addDays(today, -8)]) {
    const prices = { minPaise: 11_111_50, maxPaise: 33_333_50, modalPaise: 22_222_50 };
    await publishPrices(
      context,
      series.map((one) => ({ ...one, ...prices, districtId, date })),
    );
  }
  const day = { districtId, minC: 21, maxC: 34, rainMm: 70.5, summary: 'Thunderstorm', issuedAt: null };
  await publishWeather(context, await many(5, (ahead) => ({ ...day, date: addDays(today, ahead) })));
}

let member;
let queries;

beforeAll(async () => {
  await publishLongPrices();
  await saveShop(context, { maxOpenCashOrders: 10 });
  const [article] = await many(6, () =>
    saveNews(context, { title: translated(150), body: translated(6000), source: longText(80), stateIds: [] }),
  );
  const products = await many(9, () =>
    addProduct(context, {
      name: translated(100),
      brand: longText(40),
      description: translated(2000),
      hazard: 'red',
    }),
  );
  member = await newPerson();
  const friends = (await many(9, newPerson)).map(({ uid }) => uid);
  await makeFriends(context, member.uid, ...friends);
  await many(9, (index) =>
    call(member.uid, 'chat.createGroup', { conversationId: `group-${index}`, name: longText(60) }),
  );

  const items = products.map((product) => [product]);
  const address = { ...ADDRESS, name: longText(40), village: longText(60), landmark: longText(100) };
  await storeCart(context, member.uid, items);
  const [order] = await many(6, () => addOrder(context, member.uid, items, { address }));

  const withId = (id, ...pages) => pages.map((page) => [page, `id=${id}`]);
  queries = new Map([
    ['district', `s=${UTTAR_PRADESH}`],
    ...withId(article.id, 'article'),
    ...withId(products[0].id, 'product', 'directions'),
    ...withId(order.id, 'order', 'items', 'cancel'),
    ...withId(friends[0], 'person', 'block'),
    ...withId(directId(member.uid, friends[0]), 'chat'),
  ]);
});

test.each(LANGUAGE_CODES)(
  'every page in %s is at most 5 KB on the wire and 10 KB unpacked',
  async (language) => {
    const browser = await lite.signedIn({ ...member, language });
    const visitor = Object.assign(lite.visitor(), {
      cookie: `${language}.${districtId}.secret..9876543210.1`,
    });
    const place = `l=${language}&d=${districtId}`;

    async function open(name, query = queries.get(name) ?? '') {
      const page = await (['sign-in', 'code', 'deleted'].includes(name) ? visitor : browser).open(
        `${name}?${place}&${query}`,
      );
      expect([page.status, page.address]).toEqual([200, `${name.replace('./', '')}?${place}&${query}`]);
      return page;
    }
    const pages = await Promise.all([
      ...[...PAGES.keys()].map((name) => open(name)),
      open('prices', 'c=onion'),
      open('items', `${queries.get('items')}&p=1`),
      browser.post('checkout', { name: longText(41), village: longText(61), landmark: longText(101) }),
    ]);

    for (const { address, text, headers } of pages) {
      expect(headers.get('Content-Encoding'), address).toMatch(/gzip|br/);
      expect
        .soft(gzipSync(text).length + [...headers].join('\r\n').length, address)
        .toBeLessThanOrEqual(5000);
      expect.soft(Buffer.byteLength(text), address).toBeLessThanOrEqual(10_000);
    }
  },
);
