import * as adapters from './adapters.js';
import { createFunctions } from './createFunctions.js';
import { createSmtpMailer } from './services/mail/smtpMailer.js';
import { readSettings } from './settings.js';

const settings = readSettings(process.env);

export const { api, paymentCallback, on } = createFunctions({
  settings,
  mailer: createSmtpMailer(settings),
  ...adapters,
});
