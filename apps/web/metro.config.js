const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Each module runs when it is first used, so start-up skips most of the bundle.
// oxlint-disable-next-line typescript/explicit-function-return-type -- Metro reads plain JavaScript
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
