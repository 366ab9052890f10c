import { createFunctions } from '@haatbaat/backend/createFunctions.js';
import { createSmtpMailer } from '@haatbaat/backend/services/mail/smtpMailer.js';
import { buildLiteAssets } from '../../scripts/buildLiteAssets.js';
import { addresses } from '../environment.js';
import { payments } from '../gateway/payments.js';
import { retried, unhurried } from './emulatorGaps.js';
import { devSettings as settings } from './settings.js';
import { mediaStore, notifier, sms } from './standIns.js';

export { meter, meterMarked } from './meter.js';

const functions = createFunctions({
  settings,
  sms,
  mailer: createSmtpMailer(settings),
  notifier,
  payments,
  mediaStore,
  liteSite: { path: new URL(`${addresses.functionsUrl}/lite`).pathname, loadAssets: buildLiteAssets },
});

export const api = unhurried(functions.api);
export const lite = unhurried(functions.lite);
export const paymentCallback = unhurried(functions.paymentCallback);
export const on = Object.fromEntries(
  Object.entries(functions.on).map(([name, trigger]) => [name, unhurried(retried(trigger))]),
);
