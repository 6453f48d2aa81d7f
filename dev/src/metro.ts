import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { SetupError } from '@fsc/server/setup-error';
import getPort from 'get-port';

const webApp = new URL('../../apps/web/', import.meta.url);

export interface Metro {
  url: string;
  stop: () => void;
}

/** Starts the browser app's bundler on a private port and waits for its first bundle. */
export async function startMetro(): Promise<Metro> {
  const port = await getPort();
  const url = `http://localhost:${port}`;
  const cli = createRequire(webApp).resolve('expo/bin/cli');
  // Expo calls Promise.withResolvers on every rebuild, and Node 20 lacks it.
  const polyfill = createRequire(import.meta.url).resolve('core-js/es/promise/with-resolvers');
  const args = ['--require', polyfill, cli, 'start', '--localhost', '--port', String(port)];
  const child = spawn(process.execPath, args, {
    cwd: fileURLToPath(webApp),
    // Under CI=true, Expo would stop watching files.
    env: {
      ...process.env,
      CI: 'false',
      EXPO_OFFLINE: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const stop = (): void => void child.kill();
  process.once('exit', stop);

  while (child.exitCode === null) {
    const page = await fetch(url).then(
      (response) => response.text(),
      () => '',
    );
    const bundle = /<script src="([^"]+)"/.exec(page)?.[1];
    if (bundle) {
      await fetch(new URL(bundle, url)).then((response) => response.arrayBuffer());
      return { url, stop };
    }
    await delay(250);
  }
  throw new SetupError('The bundler stopped before it was ready. Its message is above.');
}
