import { MINUTE } from '@haatbaat/domain/time.js';

export const notices = { key: 'notices', route: 'account.notices' };

export const unseenNotices = (since) => ({
  key: 'notices/unseen',
  route: 'account.countNotices',
  input: { since },
  freshFor: MINUTE,
});
