import { readdir } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { userId } from '../support/sample';
import { signIn, tap, text } from './actions';
import { expectAccessible } from './axe';
import { DESK, test } from './fixtures';
import { addBusyJob, addressOf, tours, type Stop } from './tours';

/** Moves as the browser's Forward button does, which spares loading the app for each screen. */
async function goTo(page: Page, stop: Stop) {
  await page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, addressOf(stop));
  await expect(
    page.getByRole('heading', { level: 1, name: stop.title, exact: true }),
  ).toBeVisible();
  await expect(text(page, 'Loading…')).toHaveCount(0);
  if (stop.shows) await expect(text(page, stop.shows).first()).toBeVisible();
}

async function checkSheet(page: Page, opener: string | RegExp) {
  await tap(page, opener);
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page, `The sheet behind ${String(opener)}`);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function checkOtherTabs(page: Page) {
  const [, ...others] = await page.getByRole('tab').all();
  expect(others).not.toEqual([]);
  for (const tab of others) {
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await expectAccessible(page, `The ${await tab.innerText()} tab`);
  }
}

test('the tours visit every route', async () => {
  const folder = new URL('../../packages/screens/src/routes', import.meta.url);
  const routes = (await readdir(folder, { recursive: true }))
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', '').replaceAll('\\', '/'));
  const visited = tours.flatMap(({ stops }) => stops.map(({ route }) => route));

  expect(new Set(visited)).toEqual(new Set(routes));
});

for (const { name, username, stops, ...look } of tours) {
  test(`axe finds nothing on ${name}, in the ${look.colorScheme} theme`, async ({
    open,
    server,
  }) => {
    test.slow();
    await addBusyJob(server);
    const page = await open(username, look);

    for (const stop of stops) {
      await goTo(page, stop);
      await expectAccessible(page, stop.route);
      for (const opener of stop.sheets ?? []) await checkSheet(page, opener);
      if (stop.everyTab) await checkOtherTabs(page);
    }
  });
}

test('axe finds nothing on the way in', async ({ open, server }) => {
  const page = await open(null);
  await signIn(page, 'norole', 'a wrong guess');
  await expect(page.getByRole('alert')).toBeVisible();
  await expectAccessible(page, 'A refused sign-in');

  await signIn(page, 'norole');
  await expect(text(page, 'Contact your admin')).toBeVisible();
  await expectAccessible(page, 'No role');

  const admin = await server.as('admin');
  const { body } = await admin.post('/api/auth/reset-password', { userId: userId('newcomer') });
  const desk = await open(null, { viewport: DESK, colorScheme: 'dark' });
  await signIn(desk, 'newcomer', body.temporaryPassword);
  await expect(text(desk, 'Choose a password')).toBeVisible();
  await expectAccessible(desk, 'First password');
});
