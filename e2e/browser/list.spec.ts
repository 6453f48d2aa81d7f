import { sampleId } from '@fsc/dev/sample/ids';
import { expect } from '@playwright/test';
import sql from 'sql-template-tag';
import { copyComplaint } from '../support/copies';
import { complaintId } from '../support/sample';
import { button, field, status, tap } from './actions';
import { test } from './fixtures';

test('Closed cards leave the list when their customer moves region', async ({ open, server }) => {
  const admin = await server.as('admin');
  const { id, ticketNo, customerId } = await admin.complaint(complaintId('closedWithSwap'));
  await copyComplaint(server, id, 1);
  const page = await open('supervisor', { viewport: { width: 390, height: 3000 } });
  const theirs = button(page, new RegExp(`^(${ticketNo}|OLD-1) `));
  await expect(theirs).toHaveCount(2);

  await admin.command('moveCustomer', { customerId, regionId: sampleId('region', 'Nashik') });

  await expect(theirs).toHaveCount(0);
});

test('a search that removes cards as they are measured does not crash', async ({
  open,
  server,
}) => {
  await copyComplaint(server, complaintId('unassigned'), 30);
  const page = await open('supervisor');
  const searchBox = field(page, 'Search complaints');

  // Each change lands in the frame that measures the cards of the one before.
  await searchBox.evaluate(async (box: HTMLInputElement) => {
    for (const query of ['zzz', 'old', 'old-12', 'old', 'zzz', 'old', 'zzz', 'old-12']) {
      await new Promise((resolve) => new ResizeObserver(resolve).observe(box));
      box.focus();
      box.select();
      document.execCommand('insertText', false, query);
      await new Promise(requestAnimationFrame);
    }
  });

  await expect(button(page, /^OLD-/)).toHaveText([/^OLD-12/]);
});

test('Back finds the list where it was, showing what changed meanwhile', async ({
  open,
  server,
}) => {
  await copyComplaint(server, complaintId('open'), 30);
  const page = await open('technician');
  const [{ ticketNo }] = await server.services.db.rows<{ ticketNo: string }>(sql`
    select ticket_no as "ticketNo" from complaints where ticket_no like 'OLD-%' order by id desc`);
  const card = button(page, new RegExp(`^${ticketNo} `));
  await page.mouse.move(100, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(card).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await card.click();
  await tap(page, 'Start');
  await expect(status(page)).toContainText('In-Progress');
  await tap(page, 'Back');

  await expect(card).toContainText('In-Progress');
  await expect(card).toBeInViewport();
});
