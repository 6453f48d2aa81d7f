import { expect } from '@playwright/test';
import { complaintId, userId } from '../support/sample';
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
