import { SAMPLE_PASSWORD } from '@fsc/dev/sample/accounts';
import { expect } from '@playwright/test';
import { newComplaint, userId } from '../support/sample';
import { button, field, tap, text } from './actions';
import { test } from './fixtures';
import { goOffline, goOnline } from './network';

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

test('a map whose script failed to load offers a retry', async ({ open }) => {
  const page = await open('supervisor', { path: '/more' });
  await goOffline(page);
  await tap(page, 'Map');
  await expect(text(page, 'The map did not load')).toBeVisible();

  await goOnline(page);
  await tap(page, 'Try again');

  await expect(button(page, 'Zoom in')).toBeVisible();
});
