import { createFunctions } from '@haatbaat/backend/createFunctions.js';
import { createSmtpMailer } from '@haatbaat/backend/services/mail/smtpMailer.js';
import { payments } from '../gateway/payments.js';
import { devSettings as settings } from './settings.js';
import { mediaStore, notifier, sms } from './standIns.js';

export const { api, paymentCallback, on } = createFunctions({
  settings,
  sms,
  mailer: createSmtpMailer(settings),
  notifier,
  payments,
  mediaStore,
});
