// Expo writes each EXPO_PUBLIC_ variable into the bundle when it is built. docs/deploying.md explains them.
const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;

export const settings = {
  firebase: { projectId, apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY },
  functionsUrl:
    process.env.EXPO_PUBLIC_FUNCTIONS_URL || `https://asia-south1-${projectId}.cloudfunctions.net`,
  appUrl: process.env.EXPO_PUBLIC_APP_URL,
  mediaUrls: process.env.EXPO_PUBLIC_MEDIA_URLS?.match(/[^\s,]+/g) ?? [],
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
};
