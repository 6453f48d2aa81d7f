import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import sql from 'sql-template-tag';
import { expect, onTestFinished } from 'vitest';
import type { TestServer } from './server';

const MAIN = fileURLToPath(new URL('../../apps/server/src/main.ts', import.meta.url));
const TOKEN_SECRET = '9f2c71e04b8d3a65c1d7e92f40b6a8537e1c0d49f3b2a6587c4e9d10b3f6a2c8';

/** Runs what `npm start` runs, on a test server's database, for the length of one test. */
export async function startProcess(beside: TestServer, port = '0') {
  await beside.services.db.rows(sql`delete from sample_marker`);
  const env = {
    ...process.env,
    ...beside.environment,
    HOST: '127.0.0.1',
    PORT: port,
    TOKEN_SECRET,
  };
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  let output = '';
  child.stdout.on('data', (text) => (output += text));

  async function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    const [exitCode] = await closed;
    return { exitCode, output };
  }

  onTestFinished(() => stop('SIGKILL'));
  const findUrl = () => /listening at ([^"]+)/.exec(output)?.[1];
  await expect.poll(findUrl, { timeout: 50_000 }).toBeDefined();
  return { url: findUrl(), stop };
}
