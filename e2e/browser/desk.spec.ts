import { sampleId } from '@fsc/dev/sample/ids';
import { expect, type Locator, type Page } from '@playwright/test';
import sql from 'sql-template-tag';
import { copyComplaint } from '../support/copies';
import { complaintId, userId } from '../support/sample';
import { button, choose, expectAllSent, field, status, tap, text } from './actions';
import { DESK, test } from './fixtures';
import { goOffline, goOnline } from './network';

function cards(page: Page) {
  return button(page, /^(SC|OLD)-\d+ P\d/);
}

function searchBox(page: Page) {
  return field(page, 'Search complaints');
}

/** Presses Tab until the control has the focus, and checks that this can be seen. */
async function tabTo(control: Locator, key = 'Tab') {
  const hasFocus = () => control.evaluate((element) => element.matches(':focus'));
  for (let presses = 0; presses < 30 && !(await hasFocus()); presses += 1) {
    await control.page().keyboard.press(key);
  }
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await expect(control).toHaveCSS('opacity', '1');
}

test('acceptance 9: a serial with the status Open lists only matching Open complaints', async ({
  open,
}) => {
  const phone = await open('supervisor');

  await searchBox(phone).pressSequentially('INV-20931');
  await expect(cards(phone)).toHaveCount(2);
  await expect(cards(phone).filter({ hasText: 'Closed' })).toHaveCount(1);

  await tap(phone, 'Filters');
  await phone.getByRole('checkbox', { name: 'Open' }).click();
  await tap(phone, 'Show complaints');
  await expect(cards(phone)).toHaveText([/OpenSunita Joshi/]);

  await cards(phone).click();
  await expect(status(phone)).toContainText('Open');
  await phone.reload();
  await tap(phone, 'Back');
  await expect(searchBox(phone)).toHaveValue('INV-20931');

  await goOffline(phone);
  await tap(phone, 'Remove filter: Open');
  await expect(text(phone, 'Offline. Searching only what is saved on this device.')).toBeVisible();
  await expect(cards(phone)).toHaveText([/OpenSunita Joshi/]);
});

test('filters live in the address through a link, an open complaint, reload and Back', async ({
  open,
  server,
}) => {
  await copyComplaint(server, complaintId('closedWithFuse'), 60);
  const path = `/?modelId=${sampleId('model', 'Helio 5 kW inverter')}&status=Closed&createdFrom=soon`;
  const desk = await open('supervisor', { viewport: DESK, path });
  await expect(button(desk, /^Remove filter/)).toHaveText(['Closed', 'Helio 5 kW inverter']);

  const [last] = await server.services.db.rows<{ ticket: string }>(
    sql`select ticket_no as ticket from complaints order by created_at, id limit 1`,
  );
  await cards(desk).first().hover();
  await expect(async () => {
    await desk.mouse.wheel(0, 5000);
    expect(await button(desk, new RegExp(`^${last.ticket} `)).count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 30_000 });

  await searchBox(desk).fill('+91 ');
  await expect(desk).toHaveURL(/q=%2B91/);
  await searchBox(desk).pressSequentially('985');
  await expect(desk).toHaveURL(/q=.*985/);
  await expect(cards(desk)).toHaveText([/Annapurna Dairy/]);
  await cards(desk).click();
  await expect(status(desk)).toContainText('Closed');
  await tap(desk, 'Remove filter: Helio 5 kW inverter');
  await cards(desk).click();
  await expect(desk).not.toHaveURL(/modelId/);

  await desk.goBack();
  await expect(text(desk, 'Waiting for you')).toBeVisible();
  await expect(desk).not.toHaveURL(/modelId/);
  await cards(desk).click();
  await expect(desk).toHaveURL(/complaints\/.*q=%2B91/);

  await desk.reload();
  await expect(status(desk)).toContainText('Closed');
  await expect(searchBox(desk)).toHaveValue('+91 985');
  await expect(button(desk, /^Remove filter/)).toHaveText(['Closed']);
  await expect(cards(desk)).toHaveText([/Annapurna Dairy/]);
});

test('a supervisor assigns, reviews and closes by keyboard alone', async ({ open, server }) => {
  await server.services.db.rows(sql`
    update complaints set resolve_received_at = due_at + interval '1 hour'
    where id = ${complaintId('resolved')}`);
  const desk = await open('supervisor', { viewport: DESK });
  async function press(control: Locator, { via = 'Tab', key = 'Enter' } = {}) {
    await tabTo(control, via);
    await desk.keyboard.press(key);
  }

  await press(button(desk, '1 Unassigned'));
  await press(button(desk, 'Select several'), { via: 'Shift+Tab' });
  await press(desk.getByRole('checkbox', { name: /Mahesh Kale/ }), { key: 'Space' });
  await press(button(desk, 'Assign 1 job'), { via: 'Shift+Tab' });
  await press(desk.getByRole('radio', { name: /^Sneha Jadhav/ }), { key: 'Space' });
  await press(button(desk, 'Assign'));
  await expect(button(desk, '0 Unassigned')).toBeVisible();

  await press(button(desk, '1 To review'));
  await press(button(desk, /^SC-.*Priya Nair/));
  const review = desk.getByRole('region', { name: 'Review' });
  await expect(review).toContainText('Remade a loose DC connector');
  await expect(review).toContainText(/by device time: recorded .*; received /);
  await expect(review.getByRole('button', { name: /photo/i })).toHaveCount(2);
  await expect(review.getByRole('img', { name: 'Signature of Priya Nair' })).toBeVisible();
  await press(button(desk, 'Accept and close'));
  await expect(status(desk)).toContainText('Closed');
  await expect(button(desk, '0 To review')).toBeVisible();

  await press(button(desk, 'Return to the list'), { via: 'Shift+Tab' });
  await press(button(desk, 'Remove filter: To review'));
  await press(button(desk, 'Filters'), { via: 'Shift+Tab' });
  await expect(desk.getByRole('dialog')).toBeVisible();
  await desk.keyboard.press('Escape');
  await expect(desk.getByRole('dialog')).toBeHidden();
  await tabTo(searchBox(desk), 'Shift+Tab');
  await desk.keyboard.type('kale');
  await expect(cards(desk)).toHaveText([/Mahesh Kale.*Sneha Jadhav/]);
  await expectAllSent(desk);
});

test('a deactivated technician’s jobs surface and are reassigned at once, offline too', async ({
  open,
  server,
}) => {
  const phone = await open('supervisor');
  const admin = await server.as('admin');
  await (await server.as('technician2')).post('/api/sync', {});
  await admin.command('editUser', { id: userId('technician'), active: false });

  await tap(phone, '4 To reassign');
  await tap(phone, 'Select several');
  await tap(phone, 'Select all');
  await phone.getByRole('checkbox', { name: /Green Meadows.*Ravi Patil \(deactivated\)/ }).click();
  await tap(phone, 'Assign 3 jobs');
  await expect(phone.getByRole('radio')).toHaveText([
    /^Imran Shaikh1 open job · last contact \d+ min ago/,
    /^Sneha Jadhav0 open jobs · no contact yet/,
    /^Anjali Deshmukh/,
  ]);

  await goOffline(phone);
  await choose(phone, /^Sneha Jadhav/);
  await tap(phone, 'Assign');
  await expect(button(phone, '1 To reassign')).toBeVisible();
  await expect(cards(phone)).toHaveText([/Green Meadows/]);

  await goOnline(phone);
  await expectAllSent(phone);
  const { body } = await admin.get(`/api/complaints?assigneeId=${userId('newcomer')}`);
  expect(body.items.map(({ id }) => id)).toEqual([
    complaintId('open'),
    complaintId('outOfWarranty'),
    complaintId('lowPriority'),
  ]);
});
