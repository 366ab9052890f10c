import { readFile } from 'node:fs/promises';
import * as adapters from './adapters.js';
import { createFunctions } from './createFunctions.js';
import { createSmtpMailer } from './services/mail/smtpMailer.js';
import { readSettings } from './settings.js';

const settings = readSettings(process.env);

// The build puts this file beside the bundle.
const loadAssets = async () => JSON.parse(await readFile(new URL('liteAssets.json', import.meta.url)));

export const { api, lite, paymentCallback, on } = createFunctions({
  settings,
  mailer: createSmtpMailer(settings),
  liteSite: { path: '/lite', loadAssets },
  ...adapters,
});
