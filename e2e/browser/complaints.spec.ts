import { addHours } from '@fsc/domain/time/calendar';
import { expect } from '@playwright/test';
import sql from 'sql-template-tag';
import { complaintId, userId } from '../support/sample';
import {
  button,
  choose,
  drawSignature,
  expectAllSent,
  field,
  openTab,
  pick,
  status,
  syncLine,
  tap,
  text,
  waitForScreen,
} from './actions';
import { test } from './fixtures';
import { goOffline, goOnline } from './network';

const pathOf = (story) => `/complaints/${complaintId(story)}`;

async function fillNewComplaint(page, serialNo) {
  await tap(page, 'New complaint');
  await tap(page, 'New customer');
  await field(page, 'Customer name').fill('Asha Bhosale');
  await field(page, 'Phone').fill('+91 98765 43210');
  await field(page, 'Address').fill('5 FC Road');
  await field(page, 'Serial number').fill(serialNo);
  await pick(page, 'Model', 'Helio 5 kW inverter');
  await field(page, 'Install date').fill('2025-08-31');
  await choose(page, 'Not working');
  await field(page, 'Description').fill('The inverter does not start.');
}

test('acceptance 1: empty list', async ({ open }) => {
  const page = await open('newcomer');

  await expect(text(page, 'No complaints yet')).toBeVisible();
  await expect(button(page, 'New complaint')).toBeVisible();
});

test('acceptance 2: new complaint and SLA', async ({ open, server }) => {
  const technician = await open('newcomer');
  const page = await open('supervisor');

  await fillNewComplaint(page, 'inv-90001');
  await choose(page, /^P1/);
  await field(page, 'Phone').fill('12345');
  await tap(page, 'Save complaint');
  await expect(text(page, 'Phone must be 7–15 digits')).toBeVisible();
  await field(page, 'Phone').fill('98765 43210');
  await tap(page, 'Save complaint');
  await button(page, 'Assign').first().click();
  await choose(page, /Sneha Jadhav/);
  await tap(page, 'Assign complaint');

  await expect(text(technician, 'New assignment')).toBeVisible();
  await expect(status(page)).toContainText(/Open.*P1.*24 h left/);
  const [saved] = await server.services.db.rows(sql`
    select c.* from complaints c join units u on u.id = c.unit_id where u.serial_no = 'INV-90001'`);
  expect(saved).toMatchObject({
    status: 'Open',
    assignee_id: userId('newcomer'),
    due_at: addHours(saved.created_at, 24),
  });
});

test('acceptance 3: resolve blocked', async ({ open }) => {
  const page = await open('technician', { path: pathOf('inProgress') });

  await tap(page, 'Resolve');

  await expect(text(page, 'Customer sign-off required')).toBeVisible();
  await expect(status(page)).toContainText('In-Progress');
});

test('acceptance 4: resolve allowed', async ({ open, server }) => {
  const page = await open('technician', { path: `${pathOf('inProgress')}?tab=work-log` });

  await tap(page, 'Add entry');
  await choose(page, 'Resolution');
  await field(page, 'Details').fill('Dried and sealed the junction box');
  await tap(page, 'Save entry');
  await openTab(page, 'Sign-off');
  await tap(page, 'Take sign-off');
  await drawSignature(page);
  await tap(page, 'Save signature');
  await tap(page, 'Resolve');

  await expect(status(page)).toContainText('Resolved');
  await expectAllSent(page);
  const events = await server.services.db.rows(sql`
    select actor_id, from_status from audit_events
    where complaint_id = ${complaintId('inProgress')} and to_status = 'Resolved'`);
  expect(events).toEqual([{ actor_id: userId('technician'), from_status: 'InProgress' }]);
});

test('acceptance 5: technician cannot close', async ({ open }) => {
  const technician = await open('technician', { path: `${pathOf('resolved')}?tab=work-log` });
  await expect(status(technician)).toContainText('Resolved');
  await expect(button(technician, 'Add entry')).toBeVisible();
  await expect(button(technician, /^Close/)).toHaveCount(0);

  const supervisor = await open('supervisor', { path: pathOf('resolved') });
  await expect(button(supervisor, 'Edit complaint')).toBeVisible();
  await tap(supervisor, 'Close');

  await expect(text(supervisor, /^Read-only/)).toBeVisible();
  await expect(button(supervisor, /^(Edit complaint|Reassign|Reopen)/)).toHaveCount(0);
  await expect(status(technician)).toContainText('Closed');
  await expect(button(technician, 'Add entry')).toHaveCount(0);
});

test('a complaint made offline waits for its number, and can be corrected when refused', async ({
  open,
}) => {
  const page = await open('newcomer');
  await goOffline(page);
  await expect(text(page, /^Offline/)).toBeVisible();

  await fillNewComplaint(page, 'INV-60218');
  await tap(page, 'Save complaint');
  await expect(page.getByRole('heading', { name: 'Ticket pending' })).toBeVisible();
  await expect(syncLine(page)).toHaveText('1 pending sync');

  await syncLine(page).click();
  await goOnline(page);
  await tap(page, 'Correct');
  await expect(field(page, 'Description')).toHaveValue('The inverter does not start.');
  await field(page, 'Serial number').fill('INV-60219');
  await tap(page, 'Save complaint');
  await waitForScreen(page, 'Sync');

  await expectAllSent(page);
  await tap(page, 'Back');
  await expect(page.getByRole('heading', { name: /^SC-\d+/ })).toBeVisible();
});

test('no role says "Contact your admin", and a foreign complaint "Not permitted"', async ({
  open,
}) => {
  await expect(text(await open('norole'), 'Contact your admin')).toBeVisible();
  await expect(
    text(await open('supervisor2', { path: pathOf('open') }), 'Not permitted'),
  ).toBeVisible();
});

test("a technician is warned of a unit's unclosed complaint, and theirs waits for assignment", async ({
  open,
}) => {
  const page = await open('newcomer', { path: '/complaints/new' });
  await field(page, 'Find a customer or unit').fill('20931');
  await tap(page, /^Sunita Joshi/);
  await expect(text(page, /^This unit already has an unclosed complaint: SC-/)).toBeVisible();

  await choose(page, 'Not working');
  await field(page, 'Description').fill('The inverter does not start.');
  await tap(page, 'Save complaint');
  await expect(text(page, 'Waiting for assignment')).toBeVisible();
});
