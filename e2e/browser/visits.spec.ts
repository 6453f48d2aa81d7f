import { expect, type Page } from '@playwright/test';
import { complaintId } from '../support/sample';
import {
  button,
  choose,
  drawSignature,
  expectAllSent,
  field,
  openTab,
  status,
  syncLine,
  tap,
  text,
} from './actions';
import { test } from './fixtures';
import { goOffline, goOnline } from './network';

const school = complaintId('lowPriority');
const visitsOfSchool = `/complaints/${school}?tab=visits`;

/** Counts the presses and keys that reach the page from now on. */
function countInput(page: Page) {
  return page.evaluateHandle(() => {
    const counts = { taps: 0, signatures: 0, keys: 0 };
    addEventListener('keydown', () => (counts.keys += 1), true);
    addEventListener(
      'pointerdown',
      ({ target }) =>
        (counts[target.closest('[aria-label^="Signature pad"]') ? 'signatures' : 'taps'] += 1),
      true,
    );
    return counts;
  });
}

/** Everything in the page's IndexedDB, as text. */
function stored(page: Page) {
  return page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const values = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        values.push(await resultOf(database.transaction(store).objectStore(store).getAll()));
      }
      database.close();
    }
    return JSON.stringify(values);
  });
}

test('the routine job takes 9 taps and a signature, with no signal', async ({ open, server }) => {
  const page = await open('technician', {
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: 18.5085, longitude: 73.8177 },
  });
  await goOffline(page);
  const input = await countInput(page);

  await tap(page, /^SC-\d+.*Sunita Joshi/);
  await tap(page, 'Check in and start');
  await tap(page, 'Take repair photo');
  await tap(page, 'Shutter');
  await tap(page, 'Work done');
  await tap(page, 'Replaced the blown fuse');
  await tap(page, 'Go to sign-off');
  await drawSignature(page);
  await tap(page, 'Save signature');
  await tap(page, 'Resolve and check out');

  await expect(status(page)).toContainText('Resolved');
  expect(await input.jsonValue()).toEqual({ taps: 9, signatures: 1, keys: 0 });
  await openTab(page, 'Visits');
  await expect(text(page, 'Checked in 120 m from the site')).toBeVisible();

  await goOnline(page);
  const { complaint } = await server.as('supervisor');
  await expect
    .poll(() => complaint(complaintId('open')))
    .toMatchObject({
      status: 'Resolved',
      visits: [{ checkInLat: 18.5085, outcome: 'Replaced the blown fuse' }],
      evidence: [{ tag: 'repair', uploadState: 'done' }],
      signOffs: [{ customerName: 'Sunita Joshi' }],
    });
});

test('acceptance 11: with location denied, a check-in is saved and flagged "no GPS"', async ({
  open,
  server,
}) => {
  const page = await open('technician', { path: visitsOfSchool, permissions: [] });
  const permission = () =>
    navigator.permissions.query({ name: 'geolocation' }).then(({ state }) => state);
  expect(await page.evaluate(permission)).toBe('denied');

  await tap(page, 'Check in and start');
  await expect(text(page, /^no GPS$/)).toBeVisible();
  await tap(page, 'Check out');
  await choose(page, 'Waiting for parts');
  await tap(page, 'Check out');
  await expect(text(page, 'Finished')).toBeVisible();

  await expectAllSent(page);
  const { visits } = await (await server.as('supervisor')).complaint(school);
  expect(visits).toMatchObject([
    {
      checkInAt: expect.any(String),
      checkInLat: null,
      checkInLng: null,
      outcome: 'Waiting for parts',
    },
  ]);
});

test('case 25: a check-in that never gets a fix is saved, even through a reload', async ({
  open,
}) => {
  const page = await open('technician', {
    path: visitsOfSchool,
    permissions: ['geolocation'],
    geolocation: { latitude: 18.6571, longitude: 73.7707 },
  });
  await page.evaluate(() => void (navigator.geolocation.getCurrentPosition = () => {}));

  await tap(page, 'Check in and start');
  await expect.poll(() => stored(page)).toMatch(/arrivedAt|no GPS/);
  await page.reload();

  await expect(text(page, /^no GPS$/)).toBeVisible();
  await expect(status(page)).toContainText('In-Progress');
});

test('a half-planned visit survives a reload, and is then moved and cancelled', async ({
  open,
}) => {
  const page = await open('technician', { path: visitsOfSchool });
  await tap(page, 'Plan a visit');
  await choose(page, 'Tomorrow 10:00');
  await field(page, 'Next step').fill('Bring the long ladder');
  await expect.poll(() => stored(page)).toContain('Bring the long ladder');
  await page.reload();

  await expect(field(page, 'Next step')).toHaveValue('Bring the long ladder');
  await expect(button(page, 'Navigate')).toBeVisible();
  await tap(page, 'Save visit');
  await openTab(page, 'Visits');
  await expect(text(page, /^To\w+, 10:00$/)).toBeVisible();

  await tap(page, 'Move');
  await field(page, 'Time').fill('17:45');
  await tap(page, 'Save visit');
  await expect(text(page, /^To\w+, 17:45$/)).toBeVisible();
  await expect(text(page, 'Bring the long ladder')).toBeVisible();

  await tap(page, 'Cancel');
  await choose(page, 'Bad weather');
  await tap(page, 'Cancel visit');
  await expect(text(page, 'Cancelled')).toBeVisible();
});

test('buttons keep their position when a sync removes the "pending sync" badges', async ({
  open,
}) => {
  const viewport = { width: 320, height: 640 };
  const page = await open('technician', { path: visitsOfSchool, permissions: [], viewport });
  await goOffline(page);
  await tap(page, 'Check in and start');
  await expect(syncLine(page)).toHaveText('2 pending sync');
  const boxWhilePending = await button(page, 'Check out').boundingBox();

  await goOnline(page);
  await expectAllSent(page);

  expect(await button(page, 'Check out').boundingBox()).toEqual(boxWhilePending);
  expect(await page.getByRole('main').ariaSnapshot()).not.toContain('pending sync');
});
