import { createFunctions } from '@haatbaat/backend/createFunctions.js';
import { createSmtpMailer } from '@haatbaat/backend/services/mail/smtpMailer.js';
import { buildLiteAssets } from '../../scripts/buildLiteAssets.js';
import { addresses } from '../environment.js';
import { payments } from '../gateway/payments.js';
import { devSettings as settings } from './settings.js';
import { mediaStore, notifier, sms } from './standIns.js';

export { meter, meterMarked } from './meter.js';

export const { api, lite, paymentCallback, on } = createFunctions({
  settings,
  sms,
  mailer: createSmtpMailer(settings),
  notifier,
  payments,
  mediaStore,
  liteSite: { path: new URL(`${addresses.functionsUrl}/lite`).pathname, loadAssets: buildLiteAssets },
});
