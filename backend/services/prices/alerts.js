import { commodityName } from '@haatbaat/domain/crops/commodities.js';
import { isReached, watchKey } from '@haatbaat/domain/prices/alerts.js';
import { seriesId } from '@haatbaat/domain/prices/series.js';
import { unitOf } from '@haatbaat/domain/prices/units.js';
import { priceWithUnit, quoteInWords } from '@haatbaat/domain/prices/words.js';
import { remember } from '@haatbaat/domain/remember.js';
import { translatorFor } from '@haatbaat/domain/translator.js';
import pMap from 'p-map';
import { notifyMember } from '../notices/notify.js';
import { retryOnConflict, setIfUnchanged } from '../store/conflicts.js';
import { pagesOf, queriesFor, readAll } from '../store/pages.js';
import { plain } from '../store/plain.js';
import { readMovedPrices } from './moves.js';
import { alertsPath } from './paths.js';

const AT_ONCE = { concurrency: 40 };

export async function readAlerts({ db }, uid) {
  const { docs } = await db.collection(alertsPath(uid)).get();
  return docs.map((alert) => ({ ...plain(alert.data()), slot: alert.id }));
}

async function tell(context, uid, alert, quote) {
  const [profile, preferences] = await readAll(context.db, [`profiles/${uid}`, `preferences/${uid}`]);
  if (!profile.exists) return;
  const t = await translatorFor(profile.get('language'));
  const unit = unitOf(preferences.data());
  await notifyMember(context, uid, {
    // One notice for each setting of an alert, however many imports reach it at once.
    id: `price-alert-${alert.slot}-${alert.setAt.toMillis()}`,
    kind: 'alerts',
    text: `prices.reached.${alert.direction}`,
    values: {
      commodity: commodityName(t, quote.commodity),
      target: priceWithUnit(t, alert.targetPaise, unit),
      quote: quoteInWords(t, quote, { unit }),
    },
    link: `/price/${alert.districtId}/${encodeURIComponent(seriesId(quote))}`,
  });
}

/** Marks an alert as fired, unless its owner has set it again or removed it meanwhile. */
const putToRest = ({ db, now }, fired) =>
  retryOnConflict(async () => {
    const alert = await fired.ref.get();
    if (!alert.get('setAt')?.isEqual(fired.get('setAt'))) return;
    await setIfUnchanged(db.batch(), alert, { firedAt: new Date(now()) }).commit();
  });

/** Fires the alerts that one step's new prices have reached, and then forgets the step. */
export async function fireAlerts(context, movesId, step) {
  const watchedIn = remember(async (districtId) => {
    const moved = await readMovedPrices(context, step, districtId);
    return new Map(moved.map((quote) => [watchKey({ ...quote, districtId }), quote]));
  });
  async function fireIfReached(snapshot) {
    const alert = { ...snapshot.data(), slot: snapshot.id };
    const quote = (await watchedIn(alert.districtId)).get(watchKey(alert));
    if (!quote || !isReached(alert, quote) || alert.setAt > step.publishedAt) return;
    await tell(context, snapshot.ref.parent.parent.id, alert, quote);
    await putToRest(context, snapshot);
  }
  const waiting = context.db.collectionGroup('priceAlerts').where('firedAt', '==', null);
  await pMap(queriesFor(waiting, 'districtId', 'in', Object.keys(step.moves)), async (query) => {
    for await (const page of pagesOf(query)) await pMap(page, fireIfReached, AT_ONCE);
  });
  await context.db.doc(`priceMoves/${movesId}`).delete();
}
