import { expect } from '@playwright/test';
import { complaintId } from '../support/sample';
import { button, expectAllSent, field, pick, tap, text } from './actions';
import { DESK, test } from './fixtures';
import { goOffline, goOnline } from './network';

const job = complaintId('outOfWarranty');
const path = `/complaints/${job}?tab=parts`;

test('acceptance 6: a new serial that a unit already has is refused beside its field', async ({
  open,
}) => {
  const phone = await open('technician', { path, permissions: [] });
  await tap(phone, 'Record replacement');
  await tap(phone, 'Scan old serial');
  await expect(text(phone, 'Camera not allowed')).toBeVisible();
  await tap(phone, 'Type the serial');
  await field(phone, 'Old serial').fill('BAT-77120');

  // The second is in another region, so only the server knows of it.
  for (const serial of ['INV-20931', 'inv-60218']) {
    await field(phone, 'New serial').fill(serial);
    await expect(phone.getByRole('alert')).toHaveCount(0);
    await tap(phone, 'Save replacement');
    await expect(phone.getByRole('alert')).toHaveText('Serial already in use');
  }

  // With no signal it passes for now, and the later refusal is corrected with the same photo.
  await goOffline(phone);
  await phone.context().grantPermissions(['camera']);
  await tap(phone, 'Take replacement photo');
  await tap(phone, 'Shutter');
  await tap(phone, 'Save replacement');
  await expect(text(phone, 'BAT-77120 replaced with INV-60218')).toBeVisible();
  await goOnline(phone);
  await tap(phone, /^Needs attention/);
  await tap(phone, 'Correct');
  await expect(text(phone, 'On record: BAT-77120')).toBeVisible();
  await field(phone, 'New serial').fill('BAT-90001');
  await tap(phone, 'Save replacement');
  await expectAllSent(phone);
});

test('acceptance 7: a unit swapped from stock the day after its warranty is not under warranty', async ({
  open,
  server,
}) => {
  const phone = await open('technician', { path, permissions: ['camera'] });
  const desk = await open('supervisor', { path, viewport: DESK });
  const api = await server.as('supervisor');

  await tap(phone, 'Request a part');
  await pick(phone, 'Part', 'Exchange inverter');
  await field(phone, 'Reason').fill('Beyond repair');
  await tap(phone, 'Send request');
  await expect(button(phone, 'Cancel request')).toBeVisible();
  await expect(button(phone, 'Approve')).toHaveCount(0);

  await tap(desk, 'Approve');
  await field(desk, 'Stock serial').fill('bat-90001');
  await tap(desk, 'Approve request');

  await tap(phone, 'Record replacement');
  await expect(text(phone, 'From stock: BAT-90001')).toBeVisible();
  await field(phone, 'Old serial').fill('BAT-77120');
  await field(phone, 'New serial').fill('BAT-90001');
  await tap(phone, 'Save replacement');
  await expect(text(phone, 'Attach a photo tagged replacement')).toBeVisible();
  await tap(phone, 'Take replacement photo');
  await tap(phone, 'Shutter');
  await expect(phone.getByRole('checkbox', { name: /^Replacement photo/ })).toBeChecked();
  await tap(phone, 'Save replacement');

  await expect(text(desk, 'BAT-77120 replaced with BAT-90001')).toBeVisible();
  await expect(text(desk, 'Not under warranty')).toBeVisible();
  await expect(text(desk, 'Reported in warranty, swapped after it ended')).toBeVisible();
  expect(await api.complaint(job)).toMatchObject({
    replacements: [{ underWarranty: false }],
    partRequests: [{ status: 'installed' }],
  });

  await tap(desk, 'Void replacement');
  await field(desk, 'Reason').fill('Fitted at the wrong site');
  await tap(desk, 'Void this replacement');
  await expect(text(phone, 'Voided')).toBeVisible();
  await expectAllSent(desk);
  expect((await api.complaint(job)).unit.serialNo).toBe('BAT-77120');
});
