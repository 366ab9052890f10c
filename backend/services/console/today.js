import { indianDay } from '@haatbaat/domain/time.js';
import { countOverdueQuestions } from '../forums/queue.js';
import { countWork } from '../orders/find.js';
import { readDailySales } from '../orders/sales.js';
import { readShop } from '../orders/shop.js';
import { countOpenReports } from '../reports/list.js';
import { countStaleDistricts } from './districts.js';
import { findsAny } from './lists.js';
import { countLowStock } from './products.js';

async function awaitEach(promises) {
  const values = await Promise.all(Object.values(promises));
  return Object.fromEntries(Object.keys(promises).map((name, index) => [name, values[index]]));
}

function readSetUp(context) {
  const { db } = context;
  return awaitEach({
    shop: readShop(context).then(({ seller, delivery }) => seller !== null && delivery.days !== null),
    forums: findsAny(db.collection('groups').where('topic', '==', 'crop')),
    expert: findsAny(db.collection('accounts').where('role', '==', 'expert')),
    products: findsAny(db.collection('products')),
    prices: findsAny(db.collection('districtDigests').orderBy('latestDate')),
    weather: findsAny(db.collection('districtDigests').orderBy('forecastUntil')),
  });
}

async function readWork(context) {
  const { ofOrders, ...others } = await awaitEach({
    ofOrders: countWork(context),
    lowStock: countLowStock(context),
    stalePrices: countStaleDistricts(context),
    waitingQuestions: countOverdueQuestions(context),
    openReports: countOpenReports(context),
  });
  return { ...ofOrders, ...others };
}

async function readSms({ db, now, settings }) {
  const today = await db.doc(`smsDays/${indianDay(now())}`).get();
  return { sent: today.get('count') ?? 0, total: settings.smsDailyTotal };
}

/** The operator's first page, and the daily mail. */
export const readToday = (context) =>
  awaitEach({
    setUp: readSetUp(context),
    work: readWork(context),
    sales: readDailySales(context),
    sms: readSms(context),
  });
