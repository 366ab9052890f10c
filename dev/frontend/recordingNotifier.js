import { postJson } from './postJson.js';

/** The app's half of a `Notifier` that only records. The pushes themselves show on the dev page. */
export function createRecordingNotifier(devPageUrl) {
  const record =
    (registered) =>
    ({ userId }) =>
      postJson(`${devPageUrl}/registrations.json`, { userId, registered });
  return { register: record(true), unregister: record(false) };
}
