// Daily totals, kept as orders change. A month is spread over a few documents, so that a rush of
// orders does not queue on one, and reading them costs the same however many orders there are.
import { sumOf } from '@haatbaat/domain/sumOf.js';
import { randomInt } from 'node:crypto';
import { NO_SALES, salesOf } from '@haatbaat/domain/orders/sales.js';
import { addDays, indianDay } from '@haatbaat/domain/time.js';
import { FieldValue } from 'firebase-admin/firestore';
import { readAll } from '../store/pages.js';

const SHARDS = 8;
const FIGURES = Object.keys(NO_SALES);

const shardPath = (day, shard) => `sales/${day.slice(0, 7)}_${shard}`;
const upTo = (length) => [...Array(length).keys()];

/** `before` is null for a new order. */
export function countSales({ db }, batch, before, after) {
  const [was, is] = [before ? salesOf(before) : NO_SALES, salesOf(after)];
  const changed = FIGURES.filter((name) => is[name] !== was[name]);
  if (changed.length === 0) return;
  const day = indianDay(after.createdAt);
  const steps = Object.fromEntries(changed.map((name) => [name, FieldValue.increment(is[name] - was[name])]));
  batch.set(db.doc(shardPath(day, randomInt(SHARDS))), { days: { [day]: steps } }, { merge: true });
}

/** The last `days` days, oldest first: `{ day, orders, salesPaise, onlinePaise, cashPaise, refundedPaise }`. */
export async function readDailySales({ db, now }, days = 30) {
  const wanted = upTo(days).map((index) => addDays(indianDay(now()), index + 1 - days));
  const paths = wanted.flatMap((day) => upTo(SHARDS).map((shard) => shardPath(day, shard)));
  const shards = (await readAll(db, [...new Set(paths)])).map((shard) => shard.get('days') ?? {});
  const total = (day, name) => sumOf(shards, (shard) => shard[day]?.[name] ?? 0);
  return wanted.map((day) => ({
    day,
    ...Object.fromEntries(FIGURES.map((name) => [name, total(day, name)])),
  }));
}
