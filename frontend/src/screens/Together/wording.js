import { formatRupees } from '@haatbaat/domain/money.js';
import { sumOf } from '@haatbaat/domain/sumOf.js';
import { OPEN_HOURS } from '@haatbaat/domain/together/rules.js';

export const nameOf = (t, { members }, uid) => members[uid]?.name ?? t('common.formerMember');

export const namesOf = (t, shared, uids) => uids.map((uid) => nameOf(t, shared, uid)).join(', ');

export const totalOf = ({ shares }) => formatRupees(sumOf(shares, ({ totalPaise }) => totalPaise));

export const hostText = (t, shared, uid) =>
  shared.hostId === uid
    ? t('together.yours')
    : t('together.hostedBy', { name: nameOf(t, shared, shared.hostId) });

export const hourOptions = (t) =>
  OPEN_HOURS.map((value) => ({
    value,
    icon: 'time-outline',
    label: value < 24 ? t('together.hours', { hours: value }) : t('together.days', { count: value / 24 }),
  }));
