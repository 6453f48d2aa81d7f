import { RefusalError, refuse, type Refusal, type RefusalCode } from '@fsc/domain/refusals';
import { noop } from 'es-toolkit';
import { backoffMs } from '../http/backoff';
import { Unreachable } from '../http/transport';
import type { Workspace } from '../workspace';
import type { Queue, Upload } from './queue';
import { isVerdict, transfer } from './transfer';

const RETRIES = 5;

/** These are about the account and not the file, so they use no retry. */
const accountObstacles = new Set<RefusalCode>([
  'sign-in-required',
  'account-deactivated',
  'password-change-required',
  'no-role',
  'too-many-requests',
]);

export interface Uploader {
  /** Resolves once all that can be sent now has been tried. */
  run: () => Promise<void>;
  /** The same, without waiting out any backoff. */
  runNow: () => Promise<void>;
}

function afterFailure(upload: Upload, refusal: Refusal, reached: number): Upload {
  const failures = reached > upload.stalledAt ? 1 : upload.failures + 1;
  const stalledAt = Math.max(reached, upload.stalledAt);
  const hasStopped = failures > RETRIES || isVerdict(refusal);
  return { ...upload, failures, stalledAt, refusal: hasStopped ? refusal : undefined };
}

/** `beforeEnding` runs once the server has a file, while its original is still here. */
export function createUploader(
  workspace: Workspace,
  queue: Queue,
  beforeEnding: (upload: Upload) => Promise<unknown>,
): Uploader {
  const { platform, store, signal } = workspace;
  const backingOff = new Map<string, ReturnType<typeof setTimeout>>();
  let queued: Promise<void> | undefined;
  let silences = 0;

  function ready(): Upload[] {
    const uploads = signal.aborted ? [] : store.get(queue.uploads);
    return uploads.filter(({ state, input }) => state === 'queued' && !backingOff.has(input.id));
  }

  function backOff({ input: { id } }: Upload, ms: number): void {
    if (signal.aborted) return;
    const wake = (): void => {
      backingOff.delete(id);
      void run();
    };
    backingOff.set(id, setTimeout(wake, ms));
  }

  function stopBackingOff(): void {
    for (const timer of backingOff.values()) clearTimeout(timer);
    backingOff.clear();
  }

  async function recover(upload: Upload, error: unknown): Promise<void> {
    const { id } = upload.input;
    const refusal = error instanceof RefusalError ? error.refusal : refuse('file-unreadable');
    if (refusal.code === 'evidence-deleted') return queue.end(id);

    if (error instanceof Unreachable || accountObstacles.has(refusal.code)) {
      silences += 1;
      const waitMs = backoffMs(silences);
      return ready().forEach((each) => backOff(each, waitMs));
    }

    backOff(upload, backoffMs(upload.failures + 1));
    const reached = store.get(queue.progress)?.fraction ?? 0;
    await queue.shelf.change((entries) => {
      const current = entries.get(id);
      return current ? { put: [[id, afterFailure(current, refusal, reached)]] } : {};
    });
  }

  async function send(upload: Upload): Promise<void> {
    const { id } = upload.input;
    const isDone = await transfer(workspace, queue, upload, () => ready()[0]?.input.id === id);
    silences = 0;
    if (!isDone) return;
    store.set(queue.progress, { id, fraction: 1 });
    await beforeEnding(upload);
    await queue.end(id);
  }

  async function sendAll(): Promise<void> {
    queued = undefined;
    for (;;) {
      const [upload] = await queue.whileSettled(async () => ready());
      if (!upload) return;
      await send(upload)
        .catch((error) => recover(upload, error))
        .finally(() => store.set(queue.progress, undefined));
    }
  }

  function run(): Promise<void> {
    // One tab sends at a time. If storage fails, the upload stays as it was and is tried again.
    queued ??= platform.tabs.exclusive(`${queue.originalsFolder}/sending`, sendAll).catch(noop);
    return queued;
  }

  signal.addEventListener('abort', stopBackingOff);
  return {
    run,
    runNow() {
      stopBackingOff();
      return run();
    },
  };
}
