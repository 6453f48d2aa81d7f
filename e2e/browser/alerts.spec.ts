import { runJobs } from '@fsc/server/jobs/schedule';
import { expect, type Page } from '@playwright/test';
import { assignNew, makeOverdue } from '../support/alerts';
import { complaintId } from '../support/sample';
import { button, expectAllSent, status, tap, text } from './actions';
import { DESK, test } from './fixtures';
import { goOffline } from './network';

const allowed = { permissions: ['notifications'] };

/** Keeps the real system notifications that a page raises. Gives a function that lists their titles. */
async function watchTray(page: Page) {
  await page.evaluate(() => {
    globalThis.tray = [];
    globalThis.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        globalThis.tray.push(this);
      }
    };
  });
  return () => page.evaluate<string[]>(() => globalThis.tray.map(({ title }) => title));
}

async function denyNotifications(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const { targetInfo } = await devtools.send('Target.getTargetInfo');
  await devtools.send('Browser.setPermission', {
    permission: { name: 'notifications' },
    setting: 'denied',
    browserContextId: targetInfo.browserContextId,
  });
}

test('acceptance 10: a breach shows the red badge and alerts each person once', async ({
  open,
  server,
}) => {
  const id = complaintId('lowPriority');
  const { ticketNo } = await (await server.as('admin')).complaint(id);
  const phone = await open('technician', allowed);
  const desk = await open('supervisor', { ...allowed, viewport: DESK, path: `/complaints/${id}` });
  const trays = [await watchTray(phone), await watchTray(desk)];
  await expect(status(desk)).toContainText('P3');
  await expect(status(desk)).not.toContainText('SLA breached');

  await makeOverdue(server, id);
  await runJobs(server.services);
  await runJobs(server.services);

  await expect(status(desk)).toContainText('SLA breached');
  await expect(button(phone, new RegExp(`^${ticketNo}`))).toContainText('SLA breached');
  for (const tray of trays) await expect.poll(tray).toEqual(['SLA breached']);
  for (const page of [phone, desk]) {
    await tap(page, /^Notifications/);
    await expect(button(page, new RegExp(`^SLA breached ${ticketNo}`))).toHaveCount(1);
  }

  await phone.evaluate(() => globalThis.tray[0].dispatchEvent(new Event('click')));
  await expect(phone.getByRole('heading', { name: ticketNo })).toBeVisible();
  await tap(phone, 'Back');
  await expect(phone.getByRole('heading', { name: 'Complaints' })).toBeVisible();
});

test('with notifications denied, a toast opens the complaint and the list still fills', async ({
  open,
  server,
}) => {
  const page = await open('newcomer');
  await denyNotifications(page);
  const tray = await watchTray(page);

  const id = await assignNew(server, 'newcomer');
  await text(page, 'New assignment').click();
  await expect(page).toHaveURL(`/complaints/${id}`);
  await tap(page, 'Back');

  await Promise.all([1, 2, 3].map(() => assignNew(server, 'newcomer')));
  await tap(page, 'Notifications, 3 unread');
  await expect(text(page, 'Alerts are off on this device')).toBeVisible();
  await expect(button(page, /^New assignment SC-/)).toHaveCount(4);

  await goOffline(page);
  await tap(page, 'Mark all read');
  await expect(button(page, 'Notifications')).toBeVisible();
  expect(await tray()).toEqual([]);
});

test('a browser with two tabs raises each notification once', async ({ open, server }) => {
  const first = await open('newcomer', allowed);
  const second = await first.context().newPage();
  await second.goto('/');
  await expectAllSent(second);
  const trays = [await watchTray(first), await watchTray(second)];
  const raised = async () => (await Promise.all(trays.map((tray) => tray()))).flat().toSorted();

  const id = await assignNew(server, 'newcomer');
  await expect.poll(raised).toEqual(['New assignment']);
  await makeOverdue(server, id);
  await runJobs(server.services);

  await expect.poll(raised).toEqual(['New assignment', 'SLA breached']);
  for (const page of [first, second]) {
    await expect(button(page, 'Notifications, 2 unread')).toBeVisible();
  }
});
