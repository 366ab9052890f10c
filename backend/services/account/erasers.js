import { eraseMember as feed } from '../feed/erase.js';
import { eraseMember as friends } from '../friends/erase.js';
import { eraseMember as orders } from '../orders/erase.js';
import { eraseMember as prices } from '../prices/erase.js';
import { eraseMember as profile } from '../profile/erase.js';
import { eraseMember as reports } from '../reports/erase.js';

/** Each is safe to repeat. The profile goes last, because the others may read it. */
export const ERASERS = [feed, friends, orders, prices, reports, profile];
