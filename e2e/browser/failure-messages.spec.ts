import { SAMPLE_PASSWORD } from '@fsc/dev/sample/accounts';
import { expect, type Page } from '@playwright/test';
import { newComplaint, userId } from '../support/sample';
import { button, choose, field, openTab, tap, text, waitForScreen } from './actions';
import { test } from './fixtures';
import { goOffline, goOnline } from './network';

/** Queues a complaint offline, and shortens its description in transit so that it is refused. */
async function queueInvalidComplaint(page: Page) {
  await goOffline(page);
  await tap(page, 'New complaint');
  await field(page, 'Find a customer or unit').fill('sunita');
  await tap(page, /^Sunita Joshi/);
  await choose(page, 'Damage');
  await field(page, 'Description').fill('The casing is cracked too');
  await tap(page, 'Save complaint');
  await waitForScreen(page, 'Ticket pending');

  await page.route('**/api/sync', (route) => {
    const postData = route.request().postData().replace('The casing is cracked too', 'Short');
    return route.continue({ postData });
  });
}

test('a toast shows above a form’s refusal banner', async ({ open, server }) => {
  const supervisor = await server.as('supervisor');
  const page = await open('technician', { path: '/more/password' });
  await page.route('**/api/auth/*password', (route) => route.abort());
  await field(page, 'Current password').fill(SAMPLE_PASSWORD);
  await field(page, 'New password').fill('a longer password');
  await tap(page, 'Change password');
  const bannerBox = await page.getByRole('alert').boundingBox();

  await supervisor.command('createComplaint', newComplaint({ assigneeId: userId('technician') }));

  await expect(async () => {
    const toastTextBox = await text(page, 'Asha Bhosale').boundingBox();
    expect(toastTextBox.y + toastTextBox.height).toBeLessThan(bannerBox.y);
  }).toPass({ timeout: 15_000 });
});

test('work on a discarded complaint says why it is not permitted', async ({ open }) => {
  const page = await open('technician');
  await queueInvalidComplaint(page);
  await openTab(page, 'Work log');
  await tap(page, 'Add entry');
  await field(page, 'Details').fill('Taped the crack');
  await tap(page, 'Save entry');
  await expect(button(page, 'Add entry')).toBeVisible();
  await goOnline(page);
  await tap(page, 'Needs attention (1)');

  await tap(page, 'Discard');
  await tap(page, 'Discard for good');

  await expect(text(page, 'Its complaint was discarded')).toBeVisible();
});

test('a map whose script failed to load offers a retry', async ({ open }) => {
  const page = await open('supervisor', { path: '/more' });
  await goOffline(page);
  await tap(page, 'Map');
  await expect(text(page, 'The map did not load')).toBeVisible();

  await goOnline(page);
  await tap(page, 'Try again');

  await expect(button(page, 'Zoom in')).toBeVisible();
});
