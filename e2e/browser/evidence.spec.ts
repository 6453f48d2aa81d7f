import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { makeHeic, makePhoto, MEGABYTE, sha256Of } from '../support/media-files';
import { complaintId } from '../support/sample';
import { button, choose, expectAllSent, field, syncLine, tap, text } from './actions';
import { DESK, test } from './fixtures';
import { goOffline, goOnline } from './network';

const id = complaintId('open');
const path = `/complaints/${id}?tab=evidence`;
const onServer = async (server) => (await server.as('supervisor')).complaint(id);

async function pickFromGallery(page: Page, ...buffers: Buffer[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Gallery')]);
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

test('acceptance 8: a photo taken offline shows queued, and then done with its hash', async ({
  server,
  open,
}) => {
  const geolocation = { latitude: 18.52, longitude: 73.85 };
  const page = await open('technician', {
    path,
    geolocation,
    permissions: ['camera', 'geolocation'],
  });
  await expect(text(page, 'No evidence yet')).toBeVisible();
  await goOffline(page);
  await tap(page, 'Add photo or video');
  await expect(button(page, 'Shutter')).toBeEnabled();
  await choose(page, 'Site');
  await tap(page, 'Shutter');

  await expect(text(page, /^Queued$/)).toBeVisible();
  await expect(button(page, /^Site photo/).locator('img')).toHaveJSProperty('naturalWidth', 400);
  await expect(syncLine(page)).toHaveText('1 pending sync');

  await goOnline(page);
  await expect(text(page, /^Done$/)).toBeVisible();
  await expectAllSent(page);
  const [item] = (await onServer(server)).evidence;
  const stored = await (await server.as('supervisor')).get(`/api/evidence/${item.id}/original`);
  expect(item).toMatchObject({ uploadState: 'done', sha256: sha256Of(stored.body) });

  await tap(page, /^Site photo/);
  for (const fact of ['Ravi Patil', '18.52000, 73.85000', item.sha256]) {
    await expect(page.getByRole('dialog')).toContainText(fact);
  }
});

test('with the camera denied, the gallery still works and each file is judged by its bytes', async ({
  server,
  open,
}) => {
  const page = await open('technician', { path, permissions: [] });
  const heic = makeHeic();
  await tap(page, 'Add photo or video');
  await expect(text(page, 'Camera not allowed')).toBeVisible();
  await expect(button(page, 'Shutter')).toBeDisabled();

  await pickFromGallery(page, await makePhoto(15 * MEGABYTE + 1), Buffer.from('A note'), heic);
  await expect(
    text(page, 'Added 1 of 3. Photos can be up to 15 MB. That file is not a photo or video'),
  ).toBeVisible();
  await choose(page, 'Repair');
  await pickFromGallery(page, await makePhoto());
  const upright = button(page, /^Repair photo.*From gallery/).locator('img');
  await expect(upright).toHaveJSProperty('naturalWidth', 300);

  await tap(page, /^Defect photo/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Download original'),
  ]);
  expect(download.suggestedFilename()).toMatch(/^SC-\d+-defect-\w+\.heic$/);
  expect(sha256Of(await readFile(await download.path()))).toBe(sha256Of(heic));

  await tap(page, 'Delete');
  await field(page, 'Reason (optional)').fill('Wrong site');
  await tap(page, 'Delete for good');
  await expect(text(page, '1 of up to 30')).toBeVisible();
  await expectAllSent(page);
  expect((await onServer(server)).audit.map(({ detail }) => detail)).toContain(
    `Defect photo, SHA-256 ${sha256Of(heic)}: Wrong site`,
  );
});

test('a video recorded on a phone plays at the desk', async ({ open }) => {
  const phone = await open('technician', { path, permissions: ['camera', 'microphone'] });
  await tap(phone, 'Add photo or video');
  await choose(phone, 'Video');
  await tap(phone, 'Record');
  await expect(phone.getByRole('timer')).toHaveText(/^Recording 0:(?!0[01])/);
  await tap(phone, 'Stop and save');
  await expect(text(phone, /^Done$/)).toBeVisible();

  const desk = await open('supervisor', { path, viewport: DESK });
  await tap(desk, /^Defect video/);
  const player = desk.locator('video');
  await player.evaluate((video: HTMLVideoElement) => video.play());
  await expect(player).toHaveJSProperty('ended', true);
  await expect(player).toHaveJSProperty('videoWidth', 1280);
});

test('bytes that wait count as unsent, and another tab sends them', async ({ server, open }) => {
  const first = await open('technician', { path, serviceWorkers: 'block' });
  const photo = await makePhoto();
  await first.route('**/upload', (route) => route.abort());
  await tap(first, 'Add photo or video');
  await Promise.all([first.waitForRequest('**/upload'), pickFromGallery(first, photo)]);
  await expect(text(first, /^Queued$/)).toBeVisible();

  const desk = await open('supervisor', { path, viewport: DESK });
  await expect(text(desk, 'Photo not received')).toBeVisible();
  await first.goto('/more');
  await expect(syncLine(first)).toHaveText('1 pending sync');
  await tap(first, 'Sign out');
  await expect(text(first, '1 item is not sent yet')).toBeVisible();

  await tap(first, 'Cancel');
  const second = await first.context().newPage();
  await second.goto(path);
  await expectAllSent(first);
  await expect(text(desk, /^Done$/)).toBeVisible();
  expect((await onServer(server)).evidence).toMatchObject([{ sha256: sha256Of(photo) }]);
});
