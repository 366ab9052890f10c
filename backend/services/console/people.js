import { formatPhone } from '@haatbaat/domain/phone.js';
import { readMemberCards } from '../profile/members.js';
import { readAll } from '../store/pages.js';
import { readPage } from './lists.js';

const VIEWS = {
  operators: ['role', '==', 'operator'],
  experts: ['role', '==', 'expert'],
  suspended: ['suspended', '==', true],
};

/** The staff, the suspended, or the one member with a number. Members at large cannot be listed. */
export async function listPeople(context, { view, phone, after }) {
  const filter = phone ? ['phone', '==', phone] : VIEWS[view];
  const { items, next } = await readPage(context.db.collection('accounts'), after, (accounts) =>
    accounts.where(...filter).select('phone', 'role', 'expertTags', 'expertLanguages', 'suspended'),
  );
  const cards = await readMemberCards(
    context,
    items.map(({ id }) => id),
  );
  return { items: items.map((account) => ({ ...cards[account.id], ...account })), next };
}

export async function suspendedAmong({ db }, uids) {
  const accounts = await readAll(
    db,
    uids.map((uid) => `accounts/${uid}`),
  );
  return accounts.filter((account) => account.get('suspended')).map(({ id }) => id);
}

/** By user id. An operator may have no profile, and then goes by their number. A deleted member is left out. */
export async function readNames(context, uids) {
  const cards = Object.entries(await readMemberCards(context, uids));
  const accounts = await readAll(
    context.db,
    cards.filter(([, card]) => !card).map(([uid]) => `accounts/${uid}`),
  );
  return Object.fromEntries([
    ...cards.map(([uid, card]) => [uid, card?.name]),
    ...accounts
      .filter(({ exists }) => exists)
      .map((account) => [account.id, formatPhone(account.get('phone'))]),
  ]);
}
