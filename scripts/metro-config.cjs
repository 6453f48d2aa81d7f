/* oxlint-disable typescript/explicit-function-return-type -- Metro loads plain JavaScript */
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration for the Expo project at `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);

  // Expo finds workspaces with `fs.globSync`, which Node 20 lacks, and would watch none of them there.
  config.watchFolders = [path.join(__dirname, '../packages')];

  // `inlineRequires` evaluates each module on first use, so start-up skips most of the bundle.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
