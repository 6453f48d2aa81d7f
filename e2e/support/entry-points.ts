import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createDatabaseIfMissing } from '@fsc/dev/databases';
import { pickBy } from 'es-toolkit';
import { getNodeArguments, type ServerScript } from './npm-scripts';
import { scratchSettings } from './template';

/** Where an operator runs a command: a folder with no `.env`, and the settings that they gave. */
export interface Shell {
  cwd: string;
  settings: Record<string, string | undefined>;
}

function buildInvocation({ cwd, settings }: Shell, script: ServerScript, args: string[]) {
  const machine = pickBy(process.env, (_value, name) => /^(PATH|HOME|TMPDIR|PG\w+)$/.test(name));
  const argv = [...getNodeArguments(script), ...args];
  return [process.execPath, argv, { cwd, env: { ...machine, ...settings } }] as const;
}

/** Runs the entry point of `npm start` or `npm run admin` to its end. */
export function runScript(shell: Shell, script: ServerScript, ...args: string[]) {
  return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(...buildInvocation(shell, script, args), (_error, stdout, stderr) =>
      resolve({ code: child.exitCode, stdout, stderr }),
    );
  });
}

/** Starts the entry point of `npm start`, and waits until it listens. */
export async function startProduction(shell: Shell) {
  const child = spawn(...buildInvocation(shell, 'start', []));
  const exited = once(child, 'close');
  child.stderr.pipe(process.stderr);
  let output = '';

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      output += `${line}\n`;
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    child.once('exit', () => reject(new Error('The server stopped before it listened')));
  });

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exited;
    return { exitCode, output };
  }
  return { url, pid: child.pid, stop };
}

/** An empty database, and the settings that the operations page asks for. */
export async function newInstallation() {
  const { settings: scratch, remove } = await scratchSettings();
  await createDatabaseIfMissing(scratch.databaseUrl);
  const settings = {
    DATABASE_URL: scratch.databaseUrl,
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    ORG_TIME_ZONE: 'Asia/Kolkata',
    PORT: '0',
  };
  return { cwd: scratch.mediaDir, settings, remove };
}
