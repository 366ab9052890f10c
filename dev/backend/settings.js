import { readSettings } from '@haatbaat/backend/settings.js';
import { LOOPBACK } from '../frontend/addresses.js';
import { addresses } from '../environment.js';

export const devSettings = readSettings({
  APP_URL: `http://localhost:${addresses.ports.app}`,
  SIGN_IN_SECRET: 'a secret that is only for the emulators',
  SMS_CODE_TEMPLATE_ID: 'sign-in-code',
  SMTP_URL: `smtp://${LOOPBACK}:${addresses.ports.smtp}`,
  MAIL_FROM: 'Haatbaat <app@haatbaat.example>',
  STAFF_MAIL: 'staff@haatbaat.example',
  ...process.env,
});
