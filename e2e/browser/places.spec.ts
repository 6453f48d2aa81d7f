import { sampleId } from '@fsc/dev/sample/ids';
import { expect } from '@playwright/test';
import { complaintId } from '../support/sample';
import { button, choose, expectAllSent, field, tap, text } from './actions';
import { DESK, test } from './fixtures';
import { goOffline, goOnline } from './network';

test('with no signal, an address finds its town, and a dragged pin then stays put', async ({
  open,
  server,
}) => {
  const page = await open('technician', { path: `/complaints/${complaintId('open')}` });
  await expect(text(page, 'GeoNames')).toBeVisible();
  await goOffline(page);

  await tap(page, 'Sunita Joshi');
  await expect(text(page, 'Connect to see the rest')).toBeVisible();
  await expect(text(page, 'Summary only')).toBeVisible();
  await expect(button(page, /Summary only/)).toHaveCount(0);

  await tap(page, 'Edit');
  await tap(page, 'Remove pin');
  await field(page, 'Address').fill('Bazaar Peth, Khed');
  await expect(page.getByRole('radio')).toHaveText([/Khed, Pune/, /Khed, Ratnagiri/]);
  await choose(page, 'Khed, Ratnagiri');
  await field(page, 'Address').fill('12 Station Rd, thane');
  await expect(text(page, 'Near Thāne')).toBeVisible();

  await button(page, 'Site pin').hover();
  const { x, y } = await button(page, 'Site pin').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 84, y + 24, { steps: 4 });
  await page.mouse.up();
  await expect(text(page, 'Near Thāne')).toHaveCount(0);
  await field(page, 'Address').fill('12 Station Rd, Nashik');
  await tap(page, 'Save customer');
  await expect(text(page, /^Pin: 19\.19/)).toBeVisible();

  await goOnline(page);
  await expectAllSent(page);
  const { customer } = await (await server.as('supervisor')).complaint(complaintId('open'));
  // Thāne is at 19.197, 72.964, and the pin went 8 km east.
  expect(customer).toMatchObject({
    address: '12 Station Rd, Nashik',
    lat: expect.closeTo(19.197, 2),
    lng: expect.closeTo(73.046, 2),
  });
});

test("the region's map opens a job from its pin, and fetches tiles only once they are set", async ({
  open,
  server,
}) => {
  const page = await open('supervisor', { viewport: DESK });
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.goto('/map');

  await expect(button(page, /^Mahesh Kale.*No pin/)).toBeVisible();
  const map = page.getByRole('group', { name: 'Map of unclosed jobs' });
  await map.getByRole('button', { name: 'Vidya Niketan School' }).click();

  await expect(page).toHaveURL(`/complaints/${complaintId('lowPriority')}`);
  expect([...origins]).toEqual([server.url]);

  server.services.settings.organisation.mapTileUrl = `${server.url}/icon.svg?{z}/{x}/{y}#© <b>Tiles`;
  const tileResponse = page.waitForResponse(`${server.url}/icon.svg?16/46197/29309`);
  await page.reload();
  await expect(text(page, '© <b>Tiles')).toBeVisible();
  await tap(page, 'Vidya Niketan School');
  await tileResponse;
});

test("a unit's warranty follows a corrected install date, unless its end was typed", async ({
  open,
}) => {
  const page = await open('supervisor', { path: `/units/${sampleId('unit', 'INV-20931')}` });
  async function correct(label: string, day: string) {
    await tap(page, 'Edit');
    await field(page, label).fill(day);
    await tap(page, 'Save unit');
  }

  await correct('Install date', '2016-02-29');
  await expect(text(page, 'Ended 28 Feb 2021')).toBeVisible();

  await correct('Warranty end', '2099-03-31');
  await correct('Install date', '2017-01-01');
  await expect(text(page, '1 Jan 2017')).toBeVisible();
  await expect(text(page, 'Covered until 31 Mar 2099')).toBeVisible();
});
