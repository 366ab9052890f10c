// The console's routes are an operator's alone, so each needs only its input. They too run from the top down.
import { randomUUID } from 'node:crypto';
import { indianDay } from '@haatbaat/domain/time.js';
import { ADDRESS } from '../../support/orders.js';
import { CURSOR, EPISODE, NEWS, PHONE, SHOW } from './village.js';

const { districtId } = ADDRESS;
const date = indianDay(Date.now());

export const QUOTE = {
  districtId,
  date,
  market: 'Ozar',
  commodity: 'Onion',
  minPaise: 900_00,
  modalPaise: 1500_00,
};
const FORECAST = { districtId, date, minC: 18, maxC: 31, rainMm: 2, summary: 'Cloudy', issuedAt: 5 };
const PRODUCT = {
  sku: 'UREA',
  name: { en: 'Urea' },
  category: 'fertiliser',
  packSize: '45 kg',
  dosePerAcre: '50 kg',
  mrpPaise: 300_00,
  pricePaise: 266_00,
  images: ['https://media.example/urea.jpg'],
  crops: ['onion'],
};
const SHOP = {
  seller: { name: 'Haatbaat', address: 'Market Yard', licence: 'NSK-1', gstin: '27ABCDE1234F1Z5' },
  grievance: { name: 'Help desk', phone: '1800 123 456', email: 'help@haatbaat.example' },
  delivery: { days: 3, onlyListed: false, districts: [{ districtId, days: 2 }] },
};

const report = { kind: 'question', targetId: 'friends-question' };
const order = { orderId: 'delivered' };
const product = { productId: 'UREA' };
const complaint = { complaintId: 'complaint' };
const step = (row) => ({ rows: [row], source: 'typed' });

const inputs = () => ({
  me: {},
  today: {},
  audit: { search: PHONE, action: 'packed' },
  people: { view: 'experts', phone: PHONE, after: 'expert' },
  setRole: { uid: 'neighbour', role: 'expert', expertTags: ['onion'], expertLanguages: ['en'] },
  suspend: { uid: 'neighbour' },
  reinstate: { uid: 'neighbour' },

  forums: {},
  saveForum: { id: 'general', name: { en: 'Everything' }, topic: 'crop', cropId: 'onion' },
  createCropForums: {},
  waitingQuestions: { after: { ranks: [], time: 0, id: 'last' } },
  reports: { status: 'open', after: CURSOR },
  hideContent: report,
  restoreContent: report,
  dismissReport: report,

  previewPrices: step(QUOTE),
  publishPrices: step(QUOTE),
  previewWeather: step(FORECAST),
  publishWeather: step(FORECAST),
  districts: { stale: true, after: districtId },
  district: { districtId },
  withdrawPrices: step(QUOTE),
  districtMatches: {},
  matchDistricts: { matches: [{ key: '27:nasik', districtId }] },

  orders: { list: 'toPack', payMethod: 'cod', from: date, to: date, search: '', size: 5 },
  order,
  moveOrders: { orderIds: ['unpaid'], status: 'cancelled', reason: 'No stock', restock: true },
  setTrackingNote: { ...order, trackingNote: 'On the bus' },
  collectCash: order,
  refundLine: { ...order, ...product, requestId: 'refund', qty: 1 },
  retryRefunds: order,
  complaints: { status: 'open', after: CURSOR },
  replyToComplaint: { ...complaint, text: 'We are sorry' },
  closeComplaint: complaint,
  shop: {},
  saveShop: SHOP,

  products: { view: 'low', search: '', after: 'UREA' },
  product,
  allProducts: { after: 'A' },
  createProduct: { ...PRODUCT, sku: randomUUID(), stock: 5 },
  saveProduct: PRODUCT,
  retireProduct: product,
  sellAgain: product,
  adjustStock: { ...product, id: randomUUID(), delta: 5, reason: 'Counted' },
  previewProducts: step(PRODUCT),
  publishProducts: step(PRODUCT),

  news: { after: CURSOR },
  saveNews: { id: 'news', ...NEWS, stateIds: ['27'], thumbUrl: '' },
  removeNews: { id: 'news', title: 'Rain' },
  media: { kind: 'podcast' },
  episodes: { showId: 'show' },
  saveEpisode: { id: 'episode', ...EPISODE, kbps: 32 },
  removeEpisode: { id: 'episode', showId: 'show' },
  saveMedia: { id: 'show', ...SHOW },
  removeMedia: { id: 'show' },
});

export const consoleRoutes = () =>
  Object.fromEntries(
    Object.entries(inputs()).map(([name, input]) => [`console.${name}`, ['operator', input]]),
  );
