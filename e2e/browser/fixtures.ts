import { fileURLToPath } from 'node:url';
import type { Username } from '@fsc/dev/sample/accounts';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { startServer, type TestServer } from '../support/server';
import { signIn, syncLine } from './actions';
import { crashOnPolicyViolation } from './content-policy';
import { closeSocketsWhenOffline } from './network';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1440, height: 900 };

export const webApp = fileURLToPath(new URL('../../apps/web/dist', import.meta.url));

type Open = (
  username: Username | null,
  options?: BrowserContextOptions & { path?: string },
) => Promise<Page>;

/** Waits for the first sync's reply, since some screens show no spinner while it is in flight. */
async function signInAndSync(page: Page, username: Username) {
  const [reply] = await Promise.all([page.waitForResponse('**/api/sync'), signIn(page, username)]);
  await reply.finished();
  await expect(syncLine(page)).toBeVisible();
  await expect(page.getByText('Fetching your complaints')).toHaveCount(0);
  await expect(page.getByText('Loading…')).toHaveCount(0);
}

export const test = base.extend<{ server: TestServer; open: Open }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  server: async ({}, provide) => {
    const server = await startServer({ webApp });
    await provide(server);
    await server.stop();
  },

  /** Opens the built app in a browser of its own, at phone size, and signs in. */
  open: async ({ browser, server }, provide) => {
    const contexts = [];
    const crashes = [];

    await provide(async (username, { path = '/', ...options } = {}) => {
      // The browser's zone differs from the organisation's, so that no test can lean on it.
      const defaults = { baseURL: server.url, viewport: PHONE, timezoneId: 'America/Los_Angeles' };
      const context = await browser.newContext({ ...defaults, ...options });
      contexts.push(context);
      await closeSocketsWhenOffline(context);
      await crashOnPolicyViolation(context);
      context.on('weberror', (crash) => crashes.push(crash.error()));

      const page = await context.newPage();
      await page.goto(path);
      if (username === 'norole') await signIn(page, username);
      else if (username) await signInAndSync(page, username);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});
