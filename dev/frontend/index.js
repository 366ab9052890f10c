import { createApp } from '@haatbaat/frontend/App.jsx';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { addressesFor, appSettingsFor, USUAL_PORTS } from './addresses.js';
import { createDeviceMediaStore } from './deviceMediaStore.js';
import { createFolderMediaStore } from './folderMediaStore.js';
import { createRecordingNotifier } from './recordingNotifier.js';

// The stack is on the computer that served the app, with its ports shifted as far as the app's is.
const [host, port] = (Constants.expoConfig?.hostUri ?? globalThis.location.host).split(':');
const addresses = addressesFor(port - USUAL_PORTS.app, host === 'localhost' ? undefined : host);

registerRootComponent(
  createApp({
    settings: { ...appSettingsFor(addresses), appUrl: `http://${host}:${port}` },
    mediaStore:
      process.env.EXPO_PUBLIC_MEDIA_STORE === 'device'
        ? createDeviceMediaStore()
        : createFolderMediaStore(addresses.devPageUrl),
    // In a browser a crashed screen becomes an uncaught error, which fails a test.
    crashReporter: { report: (error) => globalThis.reportError?.(error) },
    notifier: createRecordingNotifier(addresses.devPageUrl),
  }),
);
