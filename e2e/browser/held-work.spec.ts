import { expect } from '@playwright/test';
import { newPhoto } from '../support/field-work';
import { complaintId, newSignOff, userId } from '../support/sample';
import { button, expectAllSent, field, openTab, syncLine, tap, text } from './actions';
import { DESK, test } from './fixtures';
import { goOffline, goOnline } from './network';

test('case 8: both people see held work, and the supervisor accepts it', async ({
  open,
  server,
}) => {
  const id = complaintId('inProgress');
  const note = 'Sealed the junction box';
  const phone = await open('technician', { path: `/complaints/${id}/log` });
  const desk = await open('supervisor', { viewport: DESK, path: `/complaints/${id}` });

  await goOffline(phone);
  await field(phone, 'Details').fill(note);
  await tap(phone, 'Save entry');
  await expect(button(phone, 'Save entry')).toHaveCount(0);
  await syncLine(phone).click();
  const supervisor = await server.as('supervisor');
  await supervisor.command('assignComplaint', { complaintId: id, assigneeId: userId('newcomer') });
  await goOnline(phone);

  await expectAllSent(phone);
  await expect(text(phone, 'Waiting for a supervisor')).toBeVisible();
  await expect(text(phone, note)).toBeVisible();
  await expect(text(desk, note)).toBeVisible();

  await tap(desk, 'Accept');
  await expect(text(phone, note)).toHaveCount(0);
  await openTab(desk, 'Work log');
  await expect(text(desk, note)).toBeVisible();
});

test('Close warns of held work and of photos that have not arrived, and proceeds', async ({
  open,
  server,
}) => {
  const id = complaintId('resolved');
  const [technician, supervisor] = await Promise.all(['technician', 'supervisor'].map(server.as));
  await technician.command('addEvidence', newPhoto(id));
  await supervisor.command('assignComplaint', { complaintId: id, assigneeId: userId('newcomer') });
  const queued = { key: 'late', name: 'recordSignOff', input: await newSignOff(id) };
  await technician.post('/api/sync', { commands: [queued] });

  const desk = await open('supervisor', { viewport: DESK, path: `/complaints/${id}` });
  await expect(text(desk, 'Photo not received')).toBeVisible();
  await expect(desk.getByRole('img', { name: 'Signature of Asha Bhosale' }).first()).toBeVisible();
  await tap(desk, 'Close');
  await expect(desk.getByRole('dialog')).toContainText(/Held work is waiting[^]*1 of 3 photos/);
  await tap(desk, 'Close anyway');
  await expect(text(desk, /^Late work$/)).toBeVisible();
});
