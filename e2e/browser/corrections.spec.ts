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
  waitForScreen,
} from './actions';
import { test } from './fixtures';
import { goOffline, goOnline } from './network';

/** Renames every command on its way, so that the real server refuses it. */
function spoilCommands(page: Page) {
  return page.route('**/api/sync', (route) => {
    const request = route.request().postDataJSON();
    for (const command of request.commands ?? []) command.name = 'unheardOf';
    return route.continue({ postData: JSON.stringify(request) });
  });
}

async function logDamageComplaint(phone: Page) {
  await tap(phone, 'New complaint');
  await field(phone, 'Find a customer or unit').fill('sunita');
  await tap(phone, /^Sunita Joshi/);
  await choose(phone, 'Damage');
  await field(phone, 'Description').fill('The casing is cracked too');
  await tap(phone, 'Save complaint');
}

async function queueComplaintWithLog(phone: Page) {
  await goOffline(phone);
  await logDamageComplaint(phone);
  await waitForScreen(phone, 'Ticket pending');
  await openTab(phone, 'Work log');
  await tap(phone, 'Add entry');
  await field(phone, 'Details').fill('Taped the crack');
  await tap(phone, 'Save entry');
  await expect(button(phone, 'Add entry')).toBeVisible();
}

test('a refused edit and complaint are corrected, and a refused signature is discarded', async ({
  open,
  server,
}) => {
  const job = complaintId('open');
  const phone = await open('technician', { path: `/complaints/${job}?tab=sign-off` });
  await goOffline(phone);
  await tap(phone, 'Take sign-off');
  await drawSignature(phone);
  await tap(phone, 'Save signature');
  await openTab(phone, 'Overview');
  await tap(phone, 'Edit complaint');
  await field(phone, 'Description').fill('One string gives nothing');
  await tap(phone, 'Save');
  await expect(button(phone, 'Edit complaint')).toBeVisible();
  await tap(phone, 'Back');
  await logDamageComplaint(phone);
  await expect(button(phone, 'Edit complaint')).toBeVisible();

  await spoilCommands(phone);
  await goOnline(phone);
  await expect(syncLine(phone)).toHaveText('Needs attention (3)');
  await phone.unrouteAll({ behavior: 'wait' });
  await syncLine(phone).click();
  await expect(text(phone, 'Discard it and take the sign-off again')).toBeVisible();

  await button(phone, 'Correct').first().click();
  await expect(field(phone, 'Description')).toHaveValue('One string gives nothing');
  await field(phone, 'Description').fill('String 2 gives nothing');
  await tap(phone, 'Save');
  await expect(button(phone, 'Correct')).toHaveCount(1);
  await tap(phone, 'Correct');
  await expect(button(phone, 'New unit for this customer')).toBeVisible();
  await tap(phone, 'Save complaint');
  await expect(syncLine(phone)).toHaveText('Needs attention (1)');
  await tap(phone, 'Discard');
  await tap(phone, 'Discard for good');

  await expectAllSent(phone);
  expect(await (await server.as('supervisor')).complaint(job)).toMatchObject({
    description: 'String 2 gives nothing',
    signOffs: [],
    history: expect.arrayContaining([expect.objectContaining({ category: 'damage' })]),
  });
});

test('a refused replacement opens for correction with the same photos attached', async ({
  open,
}) => {
  const path = `/complaints/${complaintId('outOfWarranty')}/replacements/new`;
  const phone = await open('technician', { path, permissions: ['camera'] });
  const photos = phone.getByRole('checkbox');
  await goOffline(phone);
  await field(phone, 'Old serial').fill('BAT-77120');
  await field(phone, 'New serial').fill('INV-60218');
  await tap(phone, 'Take replacement photo');
  await tap(phone, 'Shutter');
  await photos.click();
  await tap(phone, 'Take another photo');
  await tap(phone, 'Shutter');
  await tap(phone, 'Save replacement');
  await expect(status(phone)).toBeVisible();

  await goOnline(phone);
  await tap(phone, /^Needs attention/);
  await tap(phone, 'Correct');

  await expect(photos.last()).toBeChecked();
  await expect(photos.first()).not.toBeChecked();
});

test('work on a discarded complaint has no Correct button', async ({ open }) => {
  const phone = await open('technician');
  await queueComplaintWithLog(phone);
  await spoilCommands(phone);
  await goOnline(phone);
  await tap(phone, 'Needs attention (2)');
  await expect(button(phone, 'Correct')).toHaveCount(2);

  await button(phone, 'Discard').first().click();
  await expect(phone.getByRole('dialog')).toContainText('cannot be sent without it');
  await tap(phone, 'Discard for good');

  await expect(button(phone, 'Discard')).toHaveCount(1);
  await expect(button(phone, 'Correct')).toHaveCount(0);
});

test('work on a discarded complaint says why it is not permitted', async ({ open }) => {
  const phone = await open('technician');
  await queueComplaintWithLog(phone);
  // Shortens the description in transit, so that the server refuses only the complaint.
  await phone.route('**/api/sync', (route) => {
    const postData = route.request().postData().replace('The casing is cracked too', 'Short');
    return route.continue({ postData });
  });
  await goOnline(phone);
  await tap(phone, 'Needs attention (1)');

  await tap(phone, 'Discard');
  await tap(phone, 'Discard for good');

  await expect(text(phone, 'Its complaint was discarded')).toBeVisible();
});
