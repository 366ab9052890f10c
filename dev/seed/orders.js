// The shop's made-up details, and a few orders for each language's first farmer.
import { raiseComplaint } from '@haatbaat/backend/services/orders/complaints.js';
import { priceLines, wantedLines } from '@haatbaat/backend/services/orders/lines.js';
import { placeOrder } from '@haatbaat/backend/services/orders/place.js';
import { readShop, saveShop } from '@haatbaat/backend/services/orders/shop.js';
import { changeOrder } from '@haatbaat/backend/services/orders/store.js';
import { moveTo } from '@haatbaat/domain/orders/lifecycle.js';
import { takeAnswer } from '@haatbaat/domain/orders/payment.js';
import { usualPath } from '@haatbaat/domain/orders/status.js';
import { totalsOf } from '@haatbaat/domain/orders/totals.js';
import { findDistrict } from '@haatbaat/domain/places/index.js';
import { DAY, HOUR } from '@haatbaat/domain/time.js';
import { payments } from '../gateway/payments.js';
import { HOMES, SAMPLE_MEMBERS } from './members.js';

const SHOP = {
  seller: {
    name: 'Haatbaat Agri Stores',
    address: 'Shop 14, Market Yard, Nashik 422003',
    licence: 'SAMPLE/FERT/0142, SAMPLE/SEED/0377, SAMPLE/PEST/0219',
    gstin: '27AAAAA0000A1Z5',
  },
  grievance: { name: 'Meera Kulkarni', phone: '90000 00031', email: 'help@haatbaat.example' },
  delivery: { days: 5, onlyListed: false, districts: [{ districtId: HOMES.en.districtId, days: 3 }] },
};

const PINS = {
  en: '422303',
  hi: '453551',
  gu: '360311',
  pa: '142033',
  ta: '638151',
  te: '522236',
  kn: '571446',
};

const ORDERS = [
  {
    language: 'en',
    daysAgo: 12,
    payMethod: 'cod',
    status: 'delivered',
    items: { 'DHR-UREA-45': 4, 'DHR-DAP-50': 1 },
    complaint: 'One bag of urea was torn and wet at the corner.',
  },
  { language: 'en', daysAgo: 2, payMethod: 'online', status: 'shipped', items: { 'NMV-NEEM-1L': 1 } },
  { language: 'hi', daysAgo: 0, payMethod: 'cod', status: 'placed', items: { 'DHR-DAP-50': 2 } },
  { language: 'gu', daysAgo: 21, payMethod: 'online', status: 'delivered', items: { 'HRT-NPK19-5': 3 } },
  { language: 'pa', daysAgo: 1, payMethod: 'cod', status: 'packed', items: { 'DHR-UREA-45': 6 } },
  {
    language: 'ta',
    daysAgo: 3,
    payMethod: 'cod',
    status: 'shipped',
    items: { 'HRT-NPK19-5': 1, 'NMV-NEEM-1L': 2 },
  },
  { language: 'te', daysAgo: 0, payMethod: 'online', status: 'paid', items: { 'NMV-NEEM-1L': 3 } },
  { language: 'kn', daysAgo: 7, payMethod: 'cod', status: 'delivered', items: { 'DHR-UREA-45': 2 } },
];

const TIME_FOR_A_STEP = 20 * HOUR;

function carriedTo(lastStatus, placed) {
  const { number, totalPaise, createdAt } = placed;
  const path = usualPath(placed);
  return path
    .slice(1, path.indexOf(lastStatus) + 1)
    .reduce(
      (order, status) =>
        status === 'paid'
          ? takeAnswer(order, { paid: true, paymentRef: `pay_${number}`, amountPaise: totalPaise }, createdAt)
          : moveTo(order, { status, cashCollected: true }, order.timeline.at(-1).at + TIME_FOR_A_STEP),
      placed,
    );
}

async function seedOrder(today, { language, daysAgo, payMethod, status, items, complaint }, index) {
  const context = { ...today, payments, now: () => today.now() - daysAgo * DAY };
  const { uid, name, phone, village, districtId } = SAMPLE_MEMBERS.find(
    (member) => member.language === language,
  );
  const { stateId } = findDistrict(districtId);
  const address = { name, mobile: phone, village, landmark: '', stateId, districtId, pin: PINS[language] };
  const lines = await priceLines(context, wantedLines(items));
  const orderId = `sample-${index + 1}`;

  await placeOrder(context, uid, {
    orderId,
    lines,
    address,
    payMethod,
    totalPaise: totalsOf(lines).totalPaise,
  });
  await changeOrder(context, { orderId }, (order) => carriedTo(status, order));
  if (complaint)
    await raiseComplaint(today, uid, { orderId, complaintId: orderId, topic: 'damaged', text: complaint });
}

export async function seedOrders(context) {
  if ((await readShop(context)).seller) return;
  await saveShop(context, SHOP);
  await Promise.all(ORDERS.map((order, index) => seedOrder(context, order, index)));
}
