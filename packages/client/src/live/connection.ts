import { RefusalError } from '@fsc/domain/refusals';
import {
  PING_INTERVAL_MS,
  SOCKET_REFUSED,
  type LiveMessage,
  type LiveRequest,
} from '@fsc/domain/sync/protocol';
import { noop } from 'es-toolkit';
import type { Workspace } from '../workspace';

const ANSWER_WITHIN_MS = 10_000;

/**
 * Holds one socket open and resolves when it ends. A socket that stops answering counts as ended,
 * and one that the server closes for its token rejects as a 401 would.
 */
export function holdSocket(
  { platform, signal }: Workspace,
  hello: LiveRequest,
  onMessage: (message: LiveMessage) => void,
): Promise<void> {
  if (signal.aborted) return Promise.resolve();

  return new Promise((resolve, reject) => {
    const socket = platform.openSocket(`${platform.serverUrl.replace(/^http/, 'ws')}/api/live`);
    let timer = setTimeout(end, ANSWER_WITHIN_MS);
    let hasEnded = false;

    function end(): void {
      hasEnded = true;
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      socket.close();
      resolve();
    }

    function ask(request: LiveRequest): void {
      clearTimeout(timer);
      timer = setTimeout(end, ANSWER_WITHIN_MS);
      socket.send(JSON.stringify(request));
    }

    signal.addEventListener('abort', end);
    // React Native on Android ignores `close()` while connecting, so `open` can follow `end()`.
    socket.addEventListener('open', () => (hasEnded ? socket.close() : ask(hello)));
    // A close always follows an error.
    socket.addEventListener('error', noop);
    socket.addEventListener('close', ({ code }) => {
      if (code === SOCKET_REFUSED) reject(new RefusalError('sign-in-required'));
      end();
    });
    socket.addEventListener('message', ({ data }) => {
      if (hasEnded) return;
      const message: LiveMessage = JSON.parse(String(data));
      if (message.type === 'ready' || message.type === 'pong') {
        clearTimeout(timer);
        timer = setTimeout(() => ask({ type: 'ping' }), PING_INTERVAL_MS);
      }
      onMessage(message);
    });
  });
}
