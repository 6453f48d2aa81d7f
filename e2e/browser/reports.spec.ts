import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { unpack } from '../support/pack';
import { complaintId } from '../support/sample';
import { button, choose, expectAllSent, field, openTab, pick, tap, text } from './actions';
import { DESK, test } from './fixtures';
import { goOffline } from './network';

/** Taps Service report, and gives what was on the page when the browser was asked to print it. */
async function printReport(page: Page) {
  const printed = page.evaluate(
    () =>
      new Promise<{ words: string; pictures: number }>((resolve) => {
        function standInForDialog({ target: { contentWindow: frame } }) {
          if (!frame) return;
          const { body, images } = frame.document;
          const pictures = [...images].filter((image) => image.naturalWidth > 0).length;
          frame.print = () => resolve({ words: body.textContent, pictures });
        }
        document.addEventListener('load', standInForDialog, { capture: true });
      }),
  );
  await tap(page, 'Service report');
  return printed;
}

test('a swap becomes a claim whose pack unzip and sha256sum accept', async ({ open, server }) => {
  const id = complaintId('inProgress');
  const phone = await open('technician', { path: `/complaints/${id}`, permissions: ['camera'] });
  await openTab(phone, 'Parts');
  await tap(phone, 'Record replacement');
  await field(phone, 'Old serial').fill('INV-31877');
  await field(phone, 'New serial').fill('INV-90001');
  await tap(phone, 'Take replacement photo');
  await tap(phone, 'Shutter');
  await tap(phone, 'Save replacement');

  await expect(button(phone, /^A (photo|diagnosis|test)/)).toHaveText([
    'A test with a measured value',
  ]);
  await expectAllSent(phone);
  const supervisor = await server.as('supervisor');
  await expect
    .poll(async () => (await supervisor.complaint(id)).evidence[1]?.uploadState)
    .toBe('done');

  const desk = await open('supervisor', { viewport: DESK, path: '/claims' });
  await pick(desk, 'Manufacturer', 'Arka Electric');
  await expect(text(desk, 'Helio 5 kW inverter')).toHaveCount(0);
  await tap(desk, /^Arka 10 kW hybrid inverter/);
  await expect(text(desk, 'The pack lacks a test with a measured value.')).toBeVisible();

  const downloading = desk.waitForEvent('download');
  await tap(desk, 'Download claim pack');
  const download = await downloading;
  const pack = unpack(server, await readFile(await download.path()));
  expect(download.suggestedFilename()).toBe('claim-SC-100008-INV-31877.zip');
  expect(pack.checkSums()).toEqual({
    status: 0,
    output: expect.stringContaining('evidence/02-replacement.jpg: OK'),
  });
  expect(pack.checkChain()).toBe((await supervisor.complaint(id)).auditHash);

  await choose(desk, 'Submitted');
  await tap(desk, 'Save claim');
  await expect(text(desk, "Enter the manufacturer's reference")).toBeVisible();
  await field(desk, 'Manufacturer’s reference').fill('RMA-4471');
  await choose(desk, 'Sent back');
  await tap(desk, 'Save claim');
  await openTab(desk, 'Submitted 1');
  await expect(button(desk, /RMA-4471 · Unit sent back/)).toBeVisible();
});

test('the report prints with its pictures, and offline says that it is not yet synced', async ({
  open,
  server,
}) => {
  const id = complaintId('resolved');
  const { auditHash } = await (await server.as('supervisor')).complaint(id);
  const phone = await open('technician', { path: `/complaints/${id}` });
  expect(await printReport(phone)).toEqual({
    words: expect.stringContaining(auditHash),
    pictures: 3,
  });

  await goOffline(phone);
  await openTab(phone, 'Work log');
  await tap(phone, 'Add entry');
  await choose(phone, 'Diagnosis');
  await field(phone, 'Details').fill('छत पर <b>पानी</b>');
  await tap(phone, 'Save entry');
  await openTab(phone, 'Overview');

  const { words, pictures } = await printReport(phone);
  expect(words).toContain('छत पर <b>पानी</b>');
  expect(words).toContain('not yet synced');
  expect(pictures).toBe(3);
});

test('a dashboard figure leads to the complaints behind it', async ({ open }) => {
  const page = await open('admin', { path: '/dashboard' });
  const cards = button(page, /^SC-\d+/);

  await expect(button(page, 'Opened: 11')).toBeVisible();
  await tap(page, 'Fixed first time: 3');
  await expect(cards).toHaveText([/SC-100004/, /SC-100002/, /SC-100001/]);

  await page.goBack();
  await pick(page, 'Region', 'Nashik');
  await tap(page, 'Arka 7.5 HP pump drive: 100 per 100, 1 complaint · 1 unit');
  await expect(cards).toHaveText([/Lata Gaikwad/]);

  await page.goBack();
  await pick(page, 'Period', 'Choose dates');
  await field(page, 'From').fill('2020-03-01');
  await field(page, 'To').fill('2020-03-31');
  await tap(page, 'Show these dates');
  await expect(text(page, 'No complaints were opened')).toBeVisible();
});
