import { chromium, expect } from '@playwright/test';
import { chromiumOptions } from '../support/chromium';
import { complaintId } from '../support/sample';
import { button, expectAllSent, field, signIn, syncLine, tap, text } from './actions';
import { test } from './fixtures';
import { goOffline, goOnline } from './network';

const id = complaintId('open');

async function anotherTab(page, path) {
  const tab = await page.context().newPage();
  await tab.goto(path);
  await expect(syncLine(tab)).toBeVisible();
  return tab;
}

test('tabs share one outbox, and none drops the complaint that another shows', async ({
  open,
  server,
}) => {
  const first = await open('supervisor', { path: `/complaints/${id}/log` });
  const second = await anotherTab(first, `/complaints/${id}/edit`);
  const third = await anotherTab(first, `/complaints/${complaintId('closedWithFuse')}`);
  const oldComplaint = await text(third, 'No generation since the thunderstorm').elementHandle();

  await goOffline(first);
  await field(first, 'Details').fill('From the first tab');
  await field(second, 'Description').fill('From the second tab');
  await Promise.all([tap(first, 'Save entry'), tap(second, /^Save/)]);
  await expect(syncLine(third)).toHaveText('2 pending sync');

  await first.close();
  await goOnline(second);
  await expectAllSent(second);
  await expectAllSent(third);
  expect(await (await server.as('admin')).complaint(id)).toMatchObject({
    description: 'From the second tab',
    workLogs: [{ text: 'From the first tab' }],
  });
  expect(await oldComplaint.isVisible()).toBe(true);
});

test('signing out offline and signing in apply to every tab, and the old cookie is ended', async ({
  open,
  server,
}) => {
  const first = await open('supervisor', { path: '/more' });
  const second = await anotherTab(first, '/');
  const [{ value: refreshToken }] = await first.context().cookies();
  const admin = await server.as('admin');
  const refreshStatus = async () =>
    (await admin.post('/api/auth/refresh', { refreshToken })).status;

  await goOffline(first);
  await tap(first, 'Sign out');
  await expect(button(second, 'Sign in')).toBeVisible();
  expect(await refreshStatus()).toBe(200);
  await goOnline(first);
  await expect.poll(refreshStatus).toBe(401);
  await expect.poll(() => first.context().cookies()).toEqual([]);

  await signIn(first, 'newcomer');
  await expect(text(second, 'No complaints yet')).toBeVisible();
  await second.reload();
  await expectAllSent(second);
  expect(await first.context().cookies()).toHaveLength(1);
});

test('on plain http from another machine, the app says that it needs HTTPS', async ({ server }) => {
  // A name other than localhost makes the page insecure. It still leads to the test's own server.
  const browser = await chromium.launch(
    chromiumOptions(['--no-proxy-server', '--host-resolver-rules=MAP office.test 127.0.0.1']),
  );
  try {
    const page = await browser.newPage();
    await page.goto(server.url.replace('127.0.0.1', 'office.test'));
    await expect(page.getByRole('heading', { name: 'This app needs HTTPS' })).toBeVisible();
  } finally {
    await browser.close();
  }
});
