// Only test/native runs under Jest, because Expo's Android and iOS presets exist for no other runner.
import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

const BY_BABEL = '\\.[jt]sx?$';
// Plain JavaScript needs none of React Native's Babel plugins, and esbuild is many times faster.
const BY_ESBUILD = '^(?!.*/node_modules/(?!@?firebase/|@react-navigation/)).*\\.m?jsx?$';

function project({ watchPlugins: _watchPlugins, ...preset }) {
  const [babel, options] = preset.transform[BY_BABEL];
  const [libraries, ...neverTransformed] = preset.transformIgnorePatterns;
  return {
    ...preset,
    roots: ['<rootDir>/test/native'],
    setupFiles: [
      '<rootDir>/test/native/phone/network.js',
      ...preset.setupFiles,
      '<rootDir>/test/native/phone/index.js',
    ],
    transform: {
      [BY_ESBUILD]: '<rootDir>/test/native/support/transform.cjs',
      ...preset.transform,
      [BY_BABEL]: [babel, { ...options, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [libraries.replace('|expo|', '|expo|firebase|@firebase|'), ...neverTransformed],
  };
}

export default {
  projects: [project(android), project(ios)],
  maxWorkers: 2,
  // An app never shuts down, so its timers outlive the tests.
  forceExit: true,
  // react-native-webrtc logs every step. Errors and warnings fail their test.
  silent: true,
  // It only ends a test that is stuck.
  testTimeout: 400_000,
};
