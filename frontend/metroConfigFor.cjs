const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Metro's own exceptions, and @sentry/core, which once inlined is bundled twice: as ESM and as CommonJS.
const NEVER_INLINED = ['react', 'react/jsx-dev-runtime', 'react/jsx-runtime', 'react-native', '@sentry/core'];

/** The production entry and the dev entry are bundled in the very same way. */
module.exports = function metroConfigFor(projectRoot) {
  // Expo's own config, plus the debug id by which Sentry finds a bundle's source map.
  const config = getSentryExpoConfig(projectRoot, {
    includeWebReplay: false,
    enableSourceContextInDevelopment: false,
  });

  // expo-sqlite's web build needs it, and hangs silently without.
  config.resolver.assetExts.push('wasm');

  // On a phone a module runs when it is first used, so a launch runs no screen that is not shown.
  config.transformer.getTransformOptions = async (_entries, { platform }) => ({
    transform: {
      experimentalImportSupport: true,
      ...(platform !== 'web' && { inlineRequires: true, nonInlinedRequires: NEVER_INLINED }),
    },
  });
  return config;
};
