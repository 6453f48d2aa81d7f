import { expect } from '@playwright/test';
import { complaintId, newLog } from '../support/sample';
import { choose, field, tap, text } from './actions';
import { test } from './fixtures';
import { goOffline, goOnline } from './network';

test('a preset proposes a result and stores its limit, and the technician has the last word', async ({
  open,
  server,
}) => {
  const job = complaintId('open');
  const phone = await open('technician', { path: `/complaints/${job}?tab=work-log` });
  const result = phone
    .getByRole('radiogroup', { name: 'Result' })
    .getByRole('radio', { checked: true });
  await goOffline(phone);

  async function startTest(preset: string, value: string) {
    await tap(phone, 'Add entry');
    await choose(phone, 'Test result');
    await choose(phone, preset);
    await phone.getByRole('textbox', { name: 'Measured value' }).fill(value);
  }

  await startTest('String Voc', '379,5');
  await field(phone, 'Expected value (V)').fill('400');
  await expect(result).toHaveText('Fail');
  await field(phone, 'Measured value (V)').fill('380');
  await expect(result).toHaveText('Pass');
  await tap(phone, 'Save entry');
  await expect(text(phone, 'String Voc: 380 V, expected within 5% of 400 V')).toBeVisible();

  await startTest('Insulation resistance', '1.2');
  await choose(phone, 'Fail');
  await field(phone, 'Measured value (MΩ)').fill('1.1');
  await tap(phone, 'Save entry');

  await startTest('Other', '48,6');
  await tap(phone, 'Plus or minus: Measured value');
  await field(phone, 'Test name').fill('Negative to earth');
  await tap(phone, 'Save entry');
  await expect(text(phone, 'Choose pass or fail')).toBeVisible();
  await choose(phone, 'Pass');
  await tap(phone, 'Save entry');

  await goOnline(phone);
  const api = await server.as('technician');
  await expect
    .poll(async () => (await api.complaint(job)).workLogs)
    .toMatchObject([
      { value: 380, unit: 'V', pass: true, testLimit: { expected: 400, tolerancePercent: 5 } },
      { value: 1.1, unit: 'MΩ', pass: false, testLimit: { min: 1 } },
      { value: -48.6, testName: 'Negative to earth', pass: true, testLimit: null },
    ]);
});

test('a long work log shows its oldest entries only after Show more', async ({ open, server }) => {
  const jobId = complaintId('open');
  const technician = await server.as('technician');
  for (let entryNumber = 1; entryNumber <= 21; entryNumber += 1) {
    await technician.command('addWorkLog', newLog(jobId, `Panel ${entryNumber} checked`));
  }
  const phone = await open('technician', { path: `/complaints/${jobId}?tab=work-log` });

  await expect(text(phone, 'Panel 21 checked')).toBeVisible();
  await expect(text(phone, 'Panel 1 checked')).toHaveCount(0);

  await tap(phone, /^Show more/);
  await expect(text(phone, 'Panel 1 checked')).toBeVisible();
});
