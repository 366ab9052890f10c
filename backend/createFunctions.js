import { initializeApp } from 'firebase-admin/app';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import * as log from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { createApi } from './api.js';
import { createContext } from './context.js';
import { checkServerAdapters } from './interfaces.js';
import { createLite } from './lite/createLite.js';
import { createPaymentCallback } from './paymentCallback.js';
import { triggers } from './triggers/index.js';

const region = 'asia-south1';

function toFunction(context, { created, written, schedule, run }) {
  const options = { region, timeoutSeconds: 540 };
  if (schedule) return onSchedule({ ...options, schedule, timeZone: 'Asia/Kolkata' }, () => run(context));
  if (created) {
    return onDocumentCreated({ ...options, document: created, retry: true }, ({ id, params, data }) =>
      run(context, { id, params, after: data.data() }),
    );
  }
  return onDocumentWritten({ ...options, document: written, retry: true }, ({ id, params, data }) =>
    run(context, { id, params, before: data.before.data(), after: data.after.data() }),
  );
}

/**
 * Takes `{ settings, sms, mailer, notifier, payments, mediaStore }` and gives the deployable Functions.
 * `liteSite` is what `createLite` needs to serve the feature-phone pages.
 */
export function createFunctions({ liteSite, ...parts }) {
  checkServerAdapters(parts);
  const context = createContext(initializeApp(), { log, ...parts });
  return {
    api: onRequest({ region, memory: '512MiB', timeoutSeconds: 120 }, createApi(context)),
    lite: onRequest({ region, memory: '512MiB' }, createLite(context, liteSite)),
    paymentCallback: onRequest({ region }, createPaymentCallback(context)),
    on: Object.fromEntries(
      Object.entries(triggers).map(([name, trigger]) => [name, toFunction(context, trigger)]),
    ),
  };
}
