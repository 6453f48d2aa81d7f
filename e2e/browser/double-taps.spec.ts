import { expect, type Locator } from '@playwright/test';
import { complaintId, newLog } from '../support/sample';
import {
  button,
  drawSignature,
  expectAllSent,
  pauseClock,
  status,
  tap,
  waitForScreen,
} from './actions';
import { test } from './fixtures';

const id = complaintId('inProgress');

async function getCentre(locator: Locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('a double tap on Save does not press the button that replaces it', async ({
  open,
  server,
}) => {
  const api = await server.as('technician');
  await api.command('addWorkLog', newLog(id, 'Replaced the fuse', 'resolution'));
  const page = await open('technician');
  await page.clock.install();
  await page.goto(`/complaints/${id}?tab=sign-off`);
  await tap(page, 'Take sign-off');
  await drawSignature(page);
  const { x, y } = await getCentre(button(page, 'Save signature'));
  await pauseClock(page);

  await page.mouse.click(x, y);
  await expect(button(page, 'Take sign-off again')).toBeVisible();
  await page.mouse.click(x, y);

  await page.clock.resume();
  await expectAllSent(page);
  await expect(status(page)).toContainText('In-Progress');
});

test('a double tap does not close the sheet that it opens', async ({ open }) => {
  const page = await open('technician');
  await page.clock.install();
  await page.goto(`/complaints/${id}/parts/new`);
  const { x, y } = await getCentre(button(page, /^Part: /));
  await pauseClock(page);

  await page.mouse.click(x, y);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.click(x, y);

  await expect(page.getByRole('dialog')).toBeVisible();
});

test('two taps before the next render open one form', async ({ open }) => {
  const page = await open('technician', { path: `/complaints/${id}?tab=work-log` });
  const { x, y } = await getCentre(button(page, 'Add entry'));

  await button(page, 'Add entry').evaluate(
    (element, eventInit) => {
      element.dispatchEvent(new MouseEvent('click', eventInit));
      element.dispatchEvent(new MouseEvent('click', eventInit));
    },
    { bubbles: true, clientX: x, clientY: y },
  );
  await waitForScreen(page, 'Work log entry');
  await tap(page, 'Back');

  await expect(button(page, 'Add entry')).toBeVisible();
});
