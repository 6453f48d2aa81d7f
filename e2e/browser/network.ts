import type { BrowserContext, Page } from '@playwright/test';

/** Chromium's offline mode leaves WebSockets open. A real loss of signal ends them, so this does. */
export function closeSocketsWhenOffline(context: BrowserContext) {
  return context.addInitScript(() => {
    globalThis.WebSocket = class extends WebSocket {
      constructor(url) {
        super(url);
        if (!navigator.onLine) this.close();
        addEventListener('offline', () => this.close(), { once: true });
      }
    };
  });
}

export function goOffline(page: Page) {
  return page.context().setOffline(true);
}

export function goOnline(page: Page) {
  return page.context().setOffline(false);
}
