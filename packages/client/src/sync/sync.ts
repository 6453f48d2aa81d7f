import { RefusalError, refuse, type Refusal } from '@fsc/domain/refusals';
import { MINUTE_MS } from '@fsc/domain/time/calendar';
import { noop } from 'es-toolkit';
import { atom, type Atom } from 'jotai/vanilla';
import { backoffMs } from '../http/backoff';
import { Unreachable } from '../http/transport';
import { emptyShelf } from '../storage/shelf';
import type { Workspace } from '../workspace';
import { exchange } from './exchange';
import { watch } from './watching';

/** The polling interval for changes that the live channel did not report. */
export const IDLE_SYNC_INTERVAL_MS = 2 * MINUTE_MS;

export interface Sync {
  /** Resolves after a sync that began later than this call. A failure is retried, not thrown. */
  run: () => Promise<void>;
  /** Runs `work` while no sync does, in any tab. */
  between: (work: () => Promise<void>) => Promise<void>;
  /** Why syncing keeps failing although the server can be reached, if it does. */
  failure: Atom<Refusal | null>;
  /** Keeps a complaint on the device, however old, until the returned function is called. */
  watch: (complaintId: string) => () => void;
}

export function createSync(workspace: Workspace): Sync {
  const { platform, store, state, isOnline, signal, events } = workspace;
  const lockName = `${workspace.userId}/sync`;
  const failure = atom<Refusal | null>(null);
  let queued: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  async function attempt(): Promise<void> {
    const unsentBefore = store.get(state.unsent).length;
    await exchange(workspace);
    const sent = unsentBefore - store.get(state.unsent).length;
    if (failures > 0 && sent > 0) events.emit('caughtUp', sent);
    failures = 0;
    store.set(isOnline, true);
    store.set(failure, null);
  }

  async function onFailure(error: unknown): Promise<void> {
    failures += 1;
    const isOffline = error instanceof Unreachable;
    const reason = error instanceof RefusalError ? error.refusal : refuse('app-fault');
    store.set(isOnline, !isOffline);
    store.set(failure, isOffline || failures === 1 ? null : reason);

    const mayReadNothing = reason.status === 403;
    if (mayReadNothing) await emptyShelf(workspace.documents).catch(noop);
  }

  function scheduleNext(): void {
    if (signal.aborted) return;
    timer = setTimeout(
      () => void run(),
      failures > 0 ? backoffMs(failures) : IDLE_SYNC_INTERVAL_MS,
    );
  }

  function between(work: () => Promise<void>): Promise<void> {
    return platform.tabs.exclusive(lockName, async () => {
      if (!signal.aborted) await work();
    });
  }

  function run(): Promise<void> {
    queued ??= between(async () => {
      queued = undefined;
      clearTimeout(timer);
      await attempt().catch(onFailure).finally(scheduleNext);
    });
    return queued;
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  return {
    run,
    between,
    failure,
    watch: (complaintId) => watch(workspace.watches, platform.newId(), complaintId),
  };
}
