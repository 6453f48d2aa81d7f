import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { complaintId, newLog } from '../support/sample';
import {
  button,
  choose,
  drawSignature,
  expectAllSent,
  field,
  openTab,
  pauseClock,
  status,
  tap,
  text,
  waitForScreen,
} from './actions';
import { test } from './fixtures';

const job = complaintId('inProgress');

test('a restored draft says so, and discarding it empties the form for good', async ({ open }) => {
  const phone = await open('technician');
  const notice = text(phone, 'Unsaved draft restored');
  const damage = phone.getByRole('radio', { name: 'Damage' });

  await tap(phone, 'New complaint');
  await choose(phone, 'Damage');
  await field(phone, 'Description').fill('Hail cracked two panels');
  await expect(notice).toHaveCount(0);
  await tap(phone, 'Back');
  await tap(phone, 'New complaint');
  await expect(notice).toBeVisible();
  await expect(damage).toBeChecked();

  await tap(phone, 'Discard');
  await expect(damage).not.toBeChecked();
  await tap(phone, 'Back');
  await tap(phone, 'New complaint');
  await expect(field(phone, 'Description')).toHaveValue('');
  await expect(notice).toHaveCount(0);
});

test('a drafted signature counts only under the summary that was signed', async ({
  open,
  server,
}) => {
  const phone = await open('technician', { path: `/complaints/${job}/sign-off` });
  await expect(phone).toHaveTitle(/^Customer sign-off · /);
  await drawSignature(phone);
  await tap(phone, 'Back');
  await expect(phone).toHaveTitle(/^SC-\d+ · /);
  await openTab(phone, 'Sign-off');
  await tap(phone, 'Take sign-off');
  await expect(text(phone, 'Unsaved draft restored')).toBeVisible();
  await expect(text(phone, 'Sign here')).toHaveCount(0);

  const supervisor = await server.as('supervisor');
  await supervisor.command('addWorkLog', newLog(job, 'The roof leaks too', 'diagnosis'));
  await expect(text(phone, 'it needs a new signature')).toBeVisible();
  await tap(phone, 'Save signature');
  await expect(phone.getByRole('alert')).toHaveText('Draw a signature on the pad');
});

test('a form opened by its address saves to its complaint, or refuses before any typing', async ({
  open,
}) => {
  const phone = await open('technician', { path: `/complaints/${job}/log` });
  await field(phone, 'Details').fill('Dried the junction box');
  await tap(phone, 'Save entry');
  await expect(status(phone)).toContainText('In-Progress');

  await phone.goto(`/complaints/${complaintId('closedWithSwap')}/log`);
  await expect(text(phone, 'Closed complaints are read-only')).toBeVisible();
  await phone.goto(`/complaints/${job}/assign`);
  await expect(text(phone, 'Not permitted')).toBeVisible();
});

test('a screen that crashes says what to do, and the rest of the app goes on', async ({ open }) => {
  const phone = await open('technician', { path: `/complaints/${job}` });
  await phone.route('**/api/units/*', (route) => route.fulfill({ json: { units: 0 } }));
  await tap(phone, /INV-31877$/);
  await expect(text(phone, 'Your saved work is safe')).toBeVisible();
  await expect(button(phone, 'Try again')).toBeVisible();

  await tap(phone, 'Back');
  await expect(status(phone)).toContainText('In-Progress');
});

test('a picker keeps up with quick typing', async ({ open, server }) => {
  const admin = await server.as('admin');
  for (const size of [4, 6, 10]) {
    await admin.command('savePart', {
      id: randomUUID(),
      code: `GLAND-${size}`,
      name: `Cable gland, ${size} mm`,
    });
  }
  const phone = await open('technician', { path: `/complaints/${job}/parts/new` });
  await tap(phone, /^Part: /);
  for (let round = 0; round < 6; round += 1) {
    await field(phone, 'Search').pressSequentially('cfuz');
    for (let key = 0; key < 4; key += 1) await phone.keyboard.press('Backspace');
  }
  await field(phone, 'Search').pressSequentially('fuse');
  await tap(phone, /^DC fuse/);
  await expect(button(phone, 'Part: DC fuse, 15 A')).toBeVisible();
});

/** Saves `serialNo` in the unit form and leaves it. The returned function releases the request. */
async function leaveDuringSave(page: Page, serialNo: string) {
  let releaseRequest: () => void;
  const released = new Promise<void>((resolve) => (releaseRequest = resolve));
  await page.route('**/api/commands/*', (route) => released.then(() => route.continue()));

  await page.clock.install();
  await page.goto(`/complaints/${job}`);
  await tap(page, /INV-31877$/);
  await tap(page, 'Edit');
  await field(page, 'Serial number').fill(serialNo);
  await pauseClock(page);
  await tap(page, 'Save unit');
  await tap(page, 'Back');
  await waitForScreen(page, 'INV-31877');
  await page.clock.resume();
  return releaseRequest;
}

test('a save that finishes after Back leaves the current screen open', async ({ open }) => {
  const phone = await open('supervisor');
  const releaseRequest = await leaveDuringSave(phone, 'INV-90001');
  releaseRequest();

  await waitForScreen(phone, 'INV-90001');
  await expectAllSent(phone);
  await expect(phone).toHaveURL(/\/units\//);
});

test('a save that is refused after Back shows the reason', async ({ open }) => {
  const phone = await open('supervisor');
  const releaseRequest = await leaveDuringSave(phone, 'INV-60218');
  releaseRequest();

  await expect(text(phone, 'Your changes were not saved. Serial already in use')).toBeVisible();
});
