const SERVER_SETTINGS = {
  SIGN_IN_SECRET: 'nobody can sign in',
  SMS_CODE_TEMPLATE_ID: 'no sign-in code can be sent',
  APP_URL: 'a payment page cannot lead back to the app',
  SMTP_URL: 'staff get no mail',
  MAIL_FROM: 'staff get no mail',
  STAFF_MAIL: 'staff get no mail',
  TURN_URLS: 'most calls on mobile networks will not connect',
  TURN_SECRET: 'most calls on mobile networks will not connect',
};
const APP_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'the app cannot start',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'nobody can sign in',
  EXPO_PUBLIC_APP_URL: 'invite links do not open for people without the app',
  EXPO_PUBLIC_MEDIA_URLS: "members' photos, voice notes and files are neither sent nor shown",
  EXPO_PUBLIC_SENTRY_DSN: 'crashes are not reported',
};
const SERVER_ADAPTERS = {
  sms: 'nobody can sign in',
  notifier: 'no push is sent',
  payments: 'Checkout offers cash on delivery only',
  mediaStore: 'deleted photos and files stay in the store',
};
const APP_ADAPTERS = {
  mediaStore: 'no photo, voice note or file can be sent',
  notifier: 'no push is received',
};

const gapsIn = (file, present, wanted) =>
  Object.entries(wanted)
    .filter(([name]) => !present[name])
    .map(([name, effect]) => `${file} lacks ${name}: ${effect}.`);

/** What a release still lacks, each with what members would notice. */
export const releaseGaps = ({ serverSettings, appSettings, serverAdapters, appAdapters }) => [
  ...gapsIn('backend/.env', serverSettings, SERVER_SETTINGS),
  ...gapsIn('frontend/.env', appSettings, APP_SETTINGS),
  ...gapsIn('backend/adapters.js', serverAdapters, SERVER_ADAPTERS),
  ...gapsIn('frontend/adapters.js', appAdapters, APP_ADAPTERS),
];
