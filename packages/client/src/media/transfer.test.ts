import { atom, createStore } from 'jotai/vanilla';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { transfer } from './transfer';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Sends a file, in simulated time, to a server that keeps whatever a line of this speed delivers. */
async function sendAt(bytesPerSecond: number, sizeBytes: number) {
  let offset = 0;
  const progress = () => ({ ticket: 'ticket', offset, done: offset === sizeBytes });

  function fetch(_url, { body, signal }) {
    const startedAt = Date.now();
    return new Promise((resolve, reject) => {
      const arrive = () => {
        offset += body.length;
        resolve(Response.json(progress()));
      };
      const timer = bytesPerSecond && setTimeout(arrive, (1000 * body.length) / bytesPerSecond);
      signal.addEventListener('abort', () => {
        clearTimeout(timer);
        offset += (bytesPerSecond * (Date.now() - startedAt)) / 1000;
        reject(signal.reason);
      });
    });
  }

  const file = { size: sizeBytes, read: async (_offset, length) => ({ length }) };
  const workspace = {
    api: { post: async () => progress() },
    platform: { fetch, serverUrl: '', files: { open: async () => file } },
    store: createStore(),
    signal: new AbortController().signal,
  };
  const queue = { progress: atom(), originalPath: () => 'video.mp4' };
  const startedAt = Date.now();
  const outcome = transfer(workspace, queue, { input: { sizeBytes } }, () => true).catch(
    (error) => error.refusal.code,
  );
  await vi.runAllTimersAsync();
  return { outcome: await outcome, seconds: (Date.now() - startedAt) / 1000 };
}

test('a line too slow to carry one piece in 10 s is still making progress', async () => {
  expect(await sendAt(1000, 300_000)).toEqual({ outcome: true, seconds: 300 });
});

test('a try fails after 10 s without progress', async () => {
  expect(await sendAt(0, 300_000)).toEqual({ outcome: 'upload-stalled', seconds: 10 });
});
