import { array, number, object, string } from 'yup';

const commaList = () =>
  array(string().trim())
    .transform((_, text) => text.split(','))
    .default([]);

/** Each setting with the environment variable that holds it. docs/deploying.md explains them. */
const SETTINGS = {
  appUrl: ['APP_URL', string()],
  signInSecret: ['SIGN_IN_SECRET', string().min(32)],
  smsCodeTemplateId: ['SMS_CODE_TEMPLATE_ID', string()],
  smsDailyTotal: ['SMS_DAILY_TOTAL', number().integer().min(0).default(5000)],
  smtpUrl: ['SMTP_URL', string()],
  mailFrom: ['MAIL_FROM', string()],
  staffMail: ['STAFF_MAIL', commaList()],
  stunUrls: ['STUN_URLS', commaList()],
  turnUrls: ['TURN_URLS', commaList()],
  turnSecret: ['TURN_SECRET', string()],
};

export function readSettings(environment) {
  const each = (pick) =>
    Object.fromEntries(Object.entries(SETTINGS).map(([key, row]) => [key, pick(...row)]));
  const schema = object(each((variable, field) => field.label(variable)));
  return schema.validateSync(each((variable) => environment[variable] || undefined));
}
