import { eraseMember as calls } from '../calls/erase.js';
import { eraseMember as catalogue } from '../catalogue/erase.js';
import { eraseMember as chat } from '../chat/erase.js';
import { eraseMember as feed } from '../feed/erase.js';
import { eraseMember as forums } from '../forums/erase.js';
import { eraseMember as friends } from '../friends/erase.js';
import { endSession as lite } from '../lite/sessions.js';
import { eraseMember as orders } from '../orders/erase.js';
import { eraseMember as prices } from '../prices/erase.js';
import { eraseMember as profile } from '../profile/erase.js';
import { eraseMember as reports } from '../reports/erase.js';
import { eraseMember as together } from '../together/erase.js';

/** Each is safe to repeat. The profile goes last, because the others may read it. */
export const ERASERS = [
  calls,
  catalogue,
  chat,
  feed,
  forums,
  friends,
  lite,
  orders,
  prices,
  reports,
  together,
  profile,
];
