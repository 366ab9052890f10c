// The day's SMS total is shared out, so that no one caller can use it up.
import { createHmac } from 'node:crypto';
import { AppError } from '@haatbaat/domain/errors.js';
import { DAY, indianDay } from '@haatbaat/domain/time.js';
import { FieldValue } from 'firebase-admin/firestore';
import { setIfUnchanged } from '../store/conflicts.js';
import { readAll } from '../store/pages.js';

// A carrier puts many members behind one address, so its share is wide, and grows with the total.
const PERCENT_FOR = { network: 5, relay: 25, newNumbers: 80 };

const shareOf = ({ smsDailyTotal }, name) => Math.ceil((smsDailyTotal * PERCENT_FOR[name]) / 100);

// The address itself is not kept.
const counterPath = ({ signInSecret }, ...parts) =>
  `rateLimits/codes_${createHmac('sha256', signInSecret).update(parts.join(' ')).digest('hex')}`;

/**
 * Counts one code in `batch`, or refuses it. `membersOnly` says that the rest of today's total is kept
 * for numbers with an account, and `maySend` is then false for any other. `giveBack(batch)` undoes the count.
 */
export async function takeShare({ db, settings, now }, batch, phone, origin) {
  const day = indianDay(now());
  const sources = ['network', 'relay'].filter((name) => origin[name]);
  const [today, number, ...counters] = await readAll(db, [
    `smsDays/${day}`,
    `phoneNumbers/${phone}`,
    ...sources.map((name) => counterPath(settings, day, name, origin[name])),
  ]);
  const countIn = (counter) => counter.get('count') ?? 0;
  if (countIn(today) >= settings.smsDailyTotal) throw new AppError('sign-in/sms-used-up');
  if (sources.some((name, index) => countIn(counters[index]) >= shareOf(settings, name)))
    throw new AppError('sign-in/network-used-up');

  const membersOnly = countIn(today) >= shareOf(settings, 'newNumbers');
  const maySend = number.exists || !membersOnly;
  if (maySend) setIfUnchanged(batch, today, { count: countIn(today) + 1 });
  for (const counter of counters)
    setIfUnchanged(batch, counter, { count: countIn(counter) + 1, deleteAt: new Date(now() + DAY) });

  const giveBack = (undoing) =>
    [today, ...counters].reduce(
      (all, { ref }) => all.update(ref, { count: FieldValue.increment(-1) }),
      undoing,
    );
  return { membersOnly, maySend, giveBack };
}
