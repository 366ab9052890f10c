import { showLanguage } from '../../i18n/language.js';
import { useDevice } from '../../stores/device.js';
import { openDatabase } from '../device/database.js';
import { settleIn } from '../device/host';
import { watchNetwork } from '../device/watchNetwork.js';
import { followRequestsTo, repeatRequestsTo } from '../network/abandoned.js';
import { createServer } from '../network/server.js';
import { createAccounts } from './accounts.js';
import { firestoreUrlOf, repeatableAuthUrlsOf } from './firebase.js';

/** Everything that happens before the first screen. None of it waits for the network. */
export async function startPhone(parts, { onWaiting }) {
  await useDevice.persist.rehydrate();
  const { language, clockOffset } = useDevice.getState();
  const firestoreUrl = firestoreUrlOf(parts.settings);
  followRequestsTo(firestoreUrl);
  const server = createServer({
    functionsUrl: parts.settings.functionsUrl,
    firestoreUrl,
    clockOffset,
    onClockOffset: (offset) => useDevice.setState({ clockOffset: offset }),
  });
  for (const url of repeatableAuthUrlsOf(parts.settings)) repeatRequestsTo(url, server.connection);
  watchNetwork(server.connection);

  const [database] = await Promise.all([
    settleIn({ onWaiting }).then(openDatabase),
    showLanguage(language ?? 'en'),
  ]);
  // Another tab may have changed it while this one waited.
  await useDevice.persist.rehydrate();
  const accounts = createAccounts({ ...parts, server, database });
  await accounts.resume();
  return { server, accounts, settings: parts.settings };
}
