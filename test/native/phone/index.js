// What a phone has beneath the JavaScript, where jest-expo's own stand-ins are not enough.
import { NativeModules, PermissionsAndroid } from 'react-native';
import { InCallManager, WebRTCModule } from './calls.js';
import { ExpoAudio, ExpoVideo } from './media.js';
import { createFetchModule, XMLHttpRequest } from './network.js';

const keychain = new Map();
const ExpoSecureStore = {
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
};

Object.assign(globalThis.expo.modules, {
  ExpoAudio,
  ExpoVideo,
  ExpoSecureStore,
  ExpoFetchModule: createFetchModule(globalThis.expo),
});
Object.assign(NativeModules, { InCallManager, WebRTCModule });
jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(PermissionsAndroid.RESULTS.GRANTED);

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('@haatbaat/frontend/app.json').expo },
}));
jest.mock('expo-crypto', () => require('./crypto.js'));
jest.mock('expo-sqlite', () => require('./sqlite.js'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

Object.assign(globalThis, { XMLHttpRequest, self: globalThis, navigator: { product: 'ReactNative' } });

// Node has these, and the app must not count on a phone having them.
delete globalThis.crypto;
for (const name of ['toReversed', 'toSorted', 'toSpliced', 'with']) delete Array.prototype[name];
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];

// With the stopwatch stopped, a busy computer is never taken for a slow link.
performance.now.mockReturnValue(0);

// The app changes its state whenever the real server answers, which no `act` can wrap.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
