import { noop } from 'es-toolkit';
import { createTransport } from '../http/transport';
import type { Platform } from '../platform';

const RETRY_MS = 30_000;

/** Every tab shares one cookie, so signing in and ending it take turns. */
export function changingCookie(platform: Platform, work: () => Promise<void>): Promise<void> {
  return platform.tabs.exclusive('cookie', work);
}

/**
 * Only the server can end a browser's HttpOnly cookie, and a sign-out may not have reached it. So a
 * browser that nobody is signed in to keeps asking until it is heard. Returns how to stop.
 */
export function endCookie(platform: Platform, isSignedIn: () => Promise<boolean>): () => void {
  const transport = createTransport(platform);
  let asking: Promise<void> | undefined;

  async function ask(): Promise<void> {
    if (!(await isSignedIn())) {
      await transport({ method: 'POST', path: '/api/auth/sign-out', body: {} });
    }
  }

  function attempt(): void {
    asking ??= changingCookie(platform, ask)
      .then(stop, noop)
      .finally(() => (asking = undefined));
  }

  function stop(): void {
    clearInterval(timer);
    stopWatching();
  }

  const timer = setInterval(attempt, RETRY_MS);
  const stopWatching = platform.network.watch(attempt);
  return stop;
}
