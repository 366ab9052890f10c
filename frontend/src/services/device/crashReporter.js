import { scrubCrashReport } from '@haatbaat/domain/crashReport.js';

/** Starts Sentry and gives `report(error)`, or gives nothing when the settings name no DSN. */
export function createCrashReporter({ sentryDsn }) {
  if (!sentryDsn) return undefined;
  const started = import('@sentry/react-native').then((sentry) => {
    // Native crashes do not pass through beforeSend, so nothing personal is gathered to begin with.
    sentry.init({
      dsn: sentryDsn,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      beforeSend: scrubCrashReport,
    });
    return sentry;
  });
  return { report: (error) => started.then((sentry) => sentry.captureException(error)) };
}
