import { execFile } from 'node:child_process';
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, type Page } from '@playwright/test';
import { complaintId } from '../support/sample';
import { startServer } from '../support/server';
import { button, expectAllSent, field, openTab, syncLine, tap, text } from './actions';
import { test as base, webApp } from './fixtures';
import { goOffline, goOnline } from './network';

const id = complaintId('inProgress');

/** Chromium checks these for updates even in its offline mode. */
const WORKER_SCRIPTS = new Set(['/sw.js', '/worker-routes.js']);

/** The server has a copy of the build to itself, which a test may replace. */
const test = base.extend<{ release: string }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  release: async ({}, provide) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'field-service-web-'));
    await cp(webApp, directory, { recursive: true });
    await provide(directory);
    await rm(directory, { recursive: true });
  },
  server: async ({ release }, provide) => {
    const server = await startServer({ webApp: release });
    await provide(server);
    await server.stop();
  },
});

const onComplaint = { path: `/complaints/${id}`, serviceWorkers: 'allow' } as const;

function expectCached(page: Page) {
  return expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

async function typeLog(page: Page, details: string) {
  await openTab(page, 'Work log');
  await tap(page, 'Add entry');
  await field(page, 'Details').fill(details);
}

async function saveUnsent(page: Page) {
  await tap(page, 'Save entry');
  await expect(page).not.toHaveURL(/\/log/);
  await expect(syncLine(page)).toHaveText(/1 pending sync/);
}

/** Replaces the build with one whose main bundle has other code, and so another name. */
async function publishNextRelease(directory: string) {
  const page = path.join(directory, 'index.html');
  const html = await readFile(page, 'utf8');
  const [bundle] = /_expo\/[^"]+main-\w+\.js/.exec(html);
  const next = bundle.replace(/\w+\.js/, `${'2'.repeat(32)}.js`);

  const code = await readFile(path.join(directory, bundle), 'utf8');
  await writeFile(path.join(directory, next), `globalThis.release = 2;${code}`);
  await rm(path.join(directory, bundle));
  await writeFile(page, html.replace(bundle, next));
  await promisify(execFile)('npm', ['run', 'postbuild', '-w', '@fsc/web', '--', directory]);
}

/** Publishes a release, then reconnects `page` so that it checks for one. */
async function announceNextRelease(page: Page, directory: string) {
  await publishNextRelease(directory);
  await goOffline(page);
  await goOnline(page);
  await expect(text(page, 'A new version is ready')).toBeVisible();
}

test('the built app reloads with no network, with its scanner and unsent work', async ({
  open,
  server,
  release,
}) => {
  const page = await open('technician', onComplaint);
  await expectCached(page);
  await goOffline(page);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await typeLog(page, 'Written with no signal');
  await saveUnsent(page);

  const servedUrls: string[] = [];
  server.app.server.on('request', ({ url }) => servedUrls.push(url));
  await page.reload();
  await openTab(page, 'Work log');
  await expect(text(page, 'Written with no signal')).toBeVisible();

  const isThere = (file: string) =>
    page.evaluate(
      (url) =>
        fetch(url).then(
          ({ ok }) => ok,
          () => false,
        ),
      `/${file}`,
    );
  const code = (await readdir(release, { recursive: true })).filter((name) =>
    /^_expo.*\.js$|\.wasm$/.test(name),
  );
  expect(code).toContainEqual(expect.stringMatching(/wasm$/));
  for (const file of code) expect(await isThere(file), file).toBe(true);
  expect(await isThere('api/openapi.json')).toBe(false);
  expect(servedUrls.filter((url) => !WORKER_SCRIPTS.has(url))).toEqual([]);

  await goOnline(page);
  await expectAllSent(page);
  const { workLogs } = await (await server.as('admin')).complaint(id);
  expect(workLogs.at(-1).text).toBe('Written with no signal');
});

test('a new release waits for the user, and loses nothing', async ({ open, release }) => {
  const page = await open('technician', onComplaint);
  await expectCached(page);
  await typeLog(page, 'Typed while the release arrived');

  await announceNextRelease(page, release);
  expect(await page.evaluate(() => globalThis.release)).toBeUndefined();

  await goOffline(page);
  await saveUnsent(page);
  await Promise.all([page.waitForEvent('load'), tap(page, 'Reload')]);

  expect(await page.evaluate(() => globalThis.release)).toBe(2);
  await openTab(page, 'Work log');
  await expect(text(page, 'Typed while the release arrived')).toBeVisible();
  await expect(button(page, 'Reload')).toBeHidden();
  await goOnline(page);
  await expectAllSent(page);
});

test('Reload activates a new release while API requests are in flight', async ({
  open,
  release,
}) => {
  const page = await open('technician', onComplaint);
  await expectCached(page);
  await announceNextRelease(page, release);

  // The reload aborts the last requests.
  await page.evaluate(() => setInterval(() => fetch('/api/complaints').catch(() => null), 5));
  await Promise.all([page.waitForEvent('load'), tap(page, 'Reload')]);

  expect(await page.evaluate(() => globalThis.release)).toBe(2);
});
