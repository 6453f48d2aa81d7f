import { expect } from '@playwright/test';
import sharp from 'sharp';
import { complaintId } from '../support/sample';
import { button, field, tap, text } from './actions';
import { drawBarcode, test } from './label-camera';
import { goOffline } from './network';

const job = complaintId('inProgress');

test('case 23: a barcode held to the camera is offered once, and fills one field when confirmed', async ({
  open,
  server,
  holdUp,
}) => {
  const inShade = sharp(await drawBarcode('INV-31877', { format: 'Code39' })).linear(0.3, 40);
  await holdUp(await inShade.toBuffer());
  const path = `/complaints/${job}/replacements/new`;
  const phone = await open('technician', {
    path,
    permissions: ['camera'],
    serviceWorkers: 'allow',
  });
  // The decoder comes with the app, so the first scan needs no signal.
  await expect
    .poll(() => phone.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  await goOffline(phone);

  await tap(phone, 'Scan old serial');
  await expect(button(phone, /^Use /)).toHaveText(['Use INV-31877']);
  await expect(field(phone, 'Old serial')).toHaveValue('');
  await tap(phone, 'Use INV-31877');
  await expect(field(phone, 'Old serial')).toHaveValue('INV-31877');
  await expect(field(phone, 'New serial')).toHaveValue('');

  await holdUp(await drawBarcode('https://example.com/INV-90001', { format: 'QRCode' }));
  await tap(phone, 'Scan new serial');
  await expect(text(phone, 'Read: https://example.com/INV-90001')).toBeVisible();
  await holdUp(await drawBarcode('(21)INV-90002', { format: 'Code128', options: 'gs1' }));
  await expect(button(phone, 'Use INV-90002')).toBeVisible();
  await holdUp(
    await drawBarcode('[)>\u001E06\u001DSINV-90003\u001E\u0004', { format: 'DataMatrix' }),
  );
  await expect(button(phone, /^Use .*INV-9/)).toHaveText(['Use INV-90002', 'Use INV-90003']);
  await tap(phone, 'Use INV-90003');

  await expect(field(phone, 'New serial')).toHaveValue('INV-90003');
  expect((await (await server.as('technician')).complaint(job)).replacements).toEqual([]);
});
