/* oxlint-disable typescript/explicit-function-return-type -- Metro loads plain JavaScript */
const { availableParallelism } = require('node:os');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const MAX_WORKER_COUNT = 8;

/** The Metro configuration for the Expo project at `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);

  // Expo finds workspaces with `fs.globSync`, which Node 20 lacks, and would watch none of them there.
  config.watchFolders = [path.join(__dirname, '../packages')];

  // On two cores Metro defaults to one worker, which makes an uncached build about 50% slower.
  config.maxWorkers = Math.min(availableParallelism(), MAX_WORKER_COUNT);

  // `inlineRequires` evaluates each module on first use, so start-up skips most of the bundle.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
