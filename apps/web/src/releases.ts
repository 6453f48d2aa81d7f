/**
 * A built page's second entry. It keeps the app on the device and offers each new release.
 * It stands apart from the app, so that a release that cannot start can still be replaced.
 */
import { Workbox } from 'workbox-window';

const CHECK_EVERY_MS = 60 * 60 * 1000;

function reveal(id: string): void {
  document.getElementById(id)?.removeAttribute('hidden');
}

function wasReloaded(): boolean {
  const [navigation] = performance.getEntriesByType('navigation');
  return navigation instanceof PerformanceNavigationTiming && navigation.type === 'reload';
}

/** The page is only ever reloaded at the user's word, since they may be in the middle of something. */
async function followReleases(): Promise<void> {
  const workbox = new Workbox('/sw.js');

  async function switchRelease(): Promise<void> {
    const { waiting } = await navigator.serviceWorker.ready;
    if (!waiting) return location.reload();
    workbox.addEventListener('controlling', () => location.reload());
    workbox.messageSkipWaiting();
  }

  workbox.addEventListener('waiting', ({ wasWaitingBeforeRegister }) => {
    if (wasWaitingBeforeRegister && wasReloaded()) void switchRelease();
    else reveal('new-release');
  });
  document
    .querySelector('#new-release button')
    ?.addEventListener('click', () => void switchRelease());

  function check(): void {
    // With no signal the check fails, and the next one will do.
    if (!document.hidden) workbox.update().catch(() => undefined);
  }
  await workbox.register();
  setInterval(check, CHECK_EVERY_MS);
  addEventListener('online', check);
  document.addEventListener('visibilitychange', check);
}

if (isSecureContext) {
  // Otherwise a browser that is short of space may clear unsent work.
  void navigator.storage.persist();
  followReleases().catch((error: unknown) => console.warn('The app cannot start offline', error));
} else {
  reveal('needs-https');
}
