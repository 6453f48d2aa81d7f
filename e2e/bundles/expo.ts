import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const phoneApp = path.join(root, 'apps/phone');
export const platforms = ['android', 'ios'];

/** A developer's own build settings must not change what is checked. */
const noSettings = { EXPO_NO_DOTENV: '1', SERVER_URL: '', APP_ID: '', GOOGLE_MAPS_KEY: '' };

export async function runNode(args: string[], settings = {}, cwd = phoneApp) {
  const env = { ...process.env, NODE_ENV: 'production', ...noSettings, ...settings };
  const { stdout } = await promisify(execFile)(process.execPath, args, { cwd, env });
  return stdout;
}

export function expo(args: string[], settings: object, cwd?: string) {
  const script = path.join(root, 'scripts/expo-offline.ts');
  return runNode(['--import', 'tsx', script, ...args], settings, cwd);
}

/** A folder that lasts until the end of the test file. */
export async function temporaryFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'field-service-phone-'));
  afterAll(() => rm(folder, { recursive: true, force: true }));
  return folder;
}
