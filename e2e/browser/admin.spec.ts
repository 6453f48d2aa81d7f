import { expect } from '@playwright/test';
import { complaintId } from '../support/sample';
import { button, choose, field, pick, signIn, tap, text } from './actions';
import { DESK, test } from './fixtures';
import { goOffline, goOnline } from './network';

test('a new user replaces their temporary password at first sign-in, and a reset signs them out', async ({
  open,
}) => {
  const desk = await open('admin', { viewport: DESK, path: '/admin' });
  const shownPassword = text(desk, /^([a-z]{4}-){3}\d{4}$/);
  await tap(desk, /^Users/);
  await tap(desk, 'New user');
  await field(desk, 'Name').fill('Tara Rao');
  await field(desk, 'Username').fill('Tara');
  await tap(desk, 'Create user');
  await expect(text(desk, 'Technicians and supervisors need a region')).toBeVisible();
  await pick(desk, 'Region', 'Pune');
  await tap(desk, 'Create user');
  const password = await shownPassword.innerText();
  await tap(desk, 'Done');

  const phone = await open(null, { path: '/admin/users' });
  await signIn(phone, 'tara', password);
  await field(phone, 'Temporary password').fill(password);
  await field(phone, 'New password').fill('a roof in full sun');
  await tap(phone, 'Change password');
  await expect(text(phone, 'Not permitted')).toBeVisible();

  await field(desk, 'Search users').fill('tara pune');
  await expect(button(desk, /Technician/)).toHaveCount(1);
  await tap(desk, /^Tara Rao/);
  await tap(desk, 'Reset password');
  await tap(desk, 'Reset');
  await expect(shownPassword).not.toHaveText(password);
  await expect(button(phone, 'Sign in')).toBeVisible();
});

test('a catalogue edit needs a connection, and then reaches an open phone', async ({ open }) => {
  const desk = await open('admin', { viewport: DESK, path: '/admin/phrases' });
  const phone = await open('technician', { path: `/complaints/${complaintId('open')}/work-done` });
  await expect(button(phone, 'Replaced the blown fuse')).toBeVisible();

  await tap(desk, 'New phrase');
  await field(desk, 'Phrase').fill('Updated the firmware');
  await goOffline(desk);
  await expect(text(desk, 'Admin changes need a connection')).toBeVisible();
  await tap(desk, 'Save');
  await expect(desk.getByRole('alert')).toContainText('This needs a connection');
  await goOnline(desk);
  await tap(desk, 'Save');

  await tap(desk, 'Replaced the blown fuse');
  await choose(desk, 'Archived');
  await tap(desk, 'Save');
  await expect(button(desk, /^Replaced the blown fuse.*Archived/)).toBeVisible();

  await expect(button(phone, 'Replaced the blown fuse')).toHaveCount(0);
  await expect(button(phone, 'Updated the firmware')).toBeVisible();
});
