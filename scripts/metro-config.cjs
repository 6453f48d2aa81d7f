/* oxlint-disable typescript/explicit-function-return-type -- Metro loads plain JavaScript */
const { getDefaultConfig } = require('expo/metro-config');

/**
 * Expo's default Metro configuration for `projectRoot`, with `inlineRequires` enabled. Each module is
 * then evaluated on first use, so start-up skips most of the bundle.
 */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
