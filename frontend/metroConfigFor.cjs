const { getDefaultConfig } = require('expo/metro-config');

/** The production entry and the dev entry are bundled in the very same way. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite's web build needs it, and hangs silently without.
  config.resolver.assetExts.push('wasm');
  return config;
};
