/** Runs an Expo command, such as `export`, in the working folder with no use of the network. */
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const cli = createRequire(path.resolve('package.json')).resolve('expo/bin/cli');
const expo = [process.execPath, cli, ...process.argv.slice(2)];

// Even offline, Expo finds the machine's LAN address by pointing a socket at a public one.
// Where Linux allows it, an empty network namespace keeps that from happening.
const isolation = ['--net', '--map-root-user'];
const canIsolate = spawnSync('unshare', [...isolation, 'true']).status === 0;
const [program = '', ...args] = canIsolate ? ['unshare', ...isolation, ...expo] : expo;

const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
process.exitCode = spawnSync(program, args, { env, stdio: 'inherit' }).status ?? 1;
