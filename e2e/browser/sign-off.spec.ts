import { expect } from '@playwright/test';
import sharp from 'sharp';
import { complaintId, userId } from '../support/sample';
import { drawSignature, expectAllSent, field, status, tap, text } from './actions';
import { test } from './fixtures';

test('case 24: a tap, a cleared pad or a failed capture is no sign-off, and a real one is legible in the dark', async ({
  open,
  server,
}) => {
  const job = complaintId('inProgress');
  const path = `/complaints/${job}?tab=sign-off`;
  const phone = await open('technician', { path, colorScheme: 'dark' });
  async function expectRefusal(words: string) {
    await tap(phone, 'Save signature');
    await expect(phone.getByRole('alert')).toHaveText(words);
  }

  await tap(phone, 'Take sign-off');
  await phone.getByRole('img', { name: 'Signature pad' }).click();
  await expectRefusal('Draw a signature on the pad');
  await drawSignature(phone);
  await tap(phone, 'Clear');
  await expectRefusal('Draw a signature on the pad');

  await drawSignature(phone);
  const repair = await phone.evaluateHandle(() => {
    const { prototype } = HTMLCanvasElement;
    const working = Object.getOwnPropertyDescriptor(prototype, 'toDataURL');
    prototype.toDataURL = () => {
      throw new Error('The canvas is out of memory');
    };
    return () => void Object.defineProperty(prototype, 'toDataURL', working);
  });
  await expectRefusal('The signature could not be saved. Try again');
  await repair.evaluate((run) => run());
  await tap(phone, 'Save signature');

  const signature = phone.getByLabel(/^Signature of /);
  await expect(async () => {
    const [red] = (await sharp(await signature.screenshot()).stats()).channels;
    expect(red.mean).toBeGreaterThan(200);
    const middle = sharp(await signature.screenshot()).extract({
      left: 30,
      top: 30,
      width: 200,
      height: 80,
    });
    expect(Math.min(...new Set(await middle.raw().toBuffer()))).toBeLessThan(60);
  }).toPass({ timeout: 15_000 });
  await expectAllSent(phone);
  expect((await (await server.as('technician')).complaint(job)).signOffs).toHaveLength(1);
});

test('a supervisor finishes a duplicate on one form, labelled as not signed by the customer', async ({
  open,
  server,
}) => {
  const job = complaintId('unassigned');
  const api = await server.as('supervisor');
  const page = await open('supervisor', { path: `/complaints/${job}?tab=sign-off` });

  await tap(page, 'Finish without the customer');
  await field(page, 'Resolution').fill('Already logged as another complaint');
  await drawSignature(page);
  await tap(page, 'Sign and resolve');
  await expect(page.getByRole('alert')).toHaveText('Reason is required');
  await expectAllSent(page);
  expect(await api.complaint(job)).toMatchObject({
    status: 'Open',
    assigneeId: null,
    workLogs: [],
  });

  await field(page, 'Reason').fill('Duplicate');
  await tap(page, 'Sign and resolve');
  await expect(status(page)).toContainText('Resolved');
  await expect(text(page, 'Not signed by customer')).toBeVisible();
  await expectAllSent(page);
  expect(await api.complaint(job)).toMatchObject({
    status: 'Resolved',
    assigneeId: userId('supervisor'),
    workLogs: [{ type: 'resolution' }],
    signOffs: [
      {
        customerName: 'Anjali Deshmukh',
        unsignedReason: 'Duplicate',
        summary: expect.stringContaining('Work done: Already logged as another complaint'),
      },
    ],
  });
});
