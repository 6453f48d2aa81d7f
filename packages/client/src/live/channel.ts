import type { LiveMessage } from '@fsc/domain/sync/protocol';
import { noop } from 'es-toolkit';
import { backoffMs } from '../http/backoff';
import type { Sync } from '../sync/sync';
import type { Workspace } from '../workspace';
import { holdSocket } from './connection';
import { handleMessage } from './messages';

export interface LiveChannel {
  /** Connects at once if there is no socket, instead of waiting out the backoff. */
  connect: () => Promise<void>;
}

export function createLiveChannel(workspace: Workspace, sync: Sync): LiveChannel {
  const { api, platform, signal } = workspace;
  const deviceId = platform.newId();
  let isConnected = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function onMessage(message: LiveMessage): void {
    failures = 0;
    handleMessage(workspace, sync, message).catch(sync.run);
  }

  async function connect(): Promise<void> {
    if (isConnected || signal.aborted) return;
    clearTimeout(timer);

    isConnected = true;
    await api
      .withToken((accessToken) =>
        holdSocket(workspace, { type: 'hello', accessToken, deviceId }, onMessage),
      )
      .catch(noop);
    isConnected = false;

    failures += 1;
    if (!signal.aborted) timer = setTimeout(() => void connect(), backoffMs(failures));
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  return { connect };
}
