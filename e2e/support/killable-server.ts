import { fork } from 'node:child_process';
import { once } from 'node:events';
import { getNodeArguments } from './npm-scripts';

/** The real server in a process of its own, for killing it or watching its memory. */
export async function forkServer(environment: Record<string, string>) {
  const entry = new URL('killable-server-main.ts', import.meta.url);
  // The options of `npm start`, without its last argument, the entry file.
  const execArgv = getNodeArguments('start').slice(0, -1);
  const child = fork(entry, [JSON.stringify(environment)], { execArgv });
  const exited = once(child, 'exit');
  const [url] = await once(child, 'message');

  async function tell(skewMs: number): Promise<{ now: number; peak: number }> {
    child.send(skewMs);
    return (await once(child, 'message'))[0];
  }

  return {
    url,
    advanceClock: tell,
    /** Resident bytes now, and at their highest since they were first asked for. */
    memory: () => tell(0),
    kill: async () => {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
