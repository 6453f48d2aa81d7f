import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { newInstallation, runScript, startProduction, type Shell } from '../support/entry-points';
import { signInOverHttp } from '../support/http';
import { exported, sendFile, xlsx } from '../support/sheets';
import {
  button,
  choose,
  drawSignature,
  expectAllSent,
  field,
  openTab,
  pick,
  signIn,
  tap,
  text,
  waitForScreen,
} from './actions';
import { chooseFile, download } from './files';
import { DESK, test as base } from './fixtures';

const OWN_PASSWORD = 'a password of my own';

/** No sample here: an empty database, and the process that `npm start` runs. */
const test = base.extend<{ shell: Shell }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  shell: async ({}, provide) => {
    const shell = await newInstallation();
    await provide(shell);
    await shell.remove();
  },
  server: async ({ shell }, provide) => {
    const server = await startProduction(shell);
    await provide(server);
    expect(await server.stop()).toMatchObject({ exitCode: 0 });
  },
});

function unitsFile(serial: string) {
  return xlsx({
    Sheet1: [
      ['Installed base, 2026'],
      [],
      ['Tag', 'Product', 'Installation Date', 'Customer', 'Mobile No.', 'Address', 'Salesman'],
      [serial, 'Surya 3 kW', '01/02/2025', 'सुनीता पाटील', '09822011111', '12 Market Rd', 'Om'],
    ],
  });
}

async function signInFirstTime(page: Page, username: string, password: string) {
  await signIn(page, username, password);
  await field(page, 'Temporary password').fill(password);
  await field(page, 'New password').fill(OWN_PASSWORD);
  await tap(page, 'Change password');
  await expectAllSent(page);
}

test('an organisation goes live from an empty database', async ({ shell, server, open }) => {
  test.slow();
  const desk = await open(null, { viewport: DESK });

  await test.step('create the admin, who adds a region', async () => {
    const settings = { DATABASE_URL: shell.settings.DATABASE_URL };
    const { stdout } = await runScript({ ...shell, settings }, 'admin', 'create-admin', 'Meera');
    await signInFirstTime(desk, 'meera', /Temporary password: (.+)/.exec(stdout)[1]);
    await tap(desk, 'Open Admin');
    await waitForScreen(desk, 'Admin');
    await tap(desk, /^Add your regions/);
    await tap(desk, 'New region');
    await field(desk, 'Name').fill('Satara');
    await tap(desk, /^Save/);
    await expect(button(desk, 'Satara')).toBeVisible();
  });
  const admin = await signInOverHttp(server.url, 'meera', OWN_PASSWORD);

  await test.step('import models from the command line and parts through the API', async () => {
    await writeFile(path.join(shell.cwd, 'models.csv'), 'name,warrantyMonths\nSurya 3 kW,60');
    const { stdout } = await runScript(shell, 'admin', 'import', 'models', 'models.csv');
    expect(stdout).toContain('Imported 1 row: 1 created');
    expect((await sendFile(admin, 'parts', 'code,name\nF-15,Fuse')).body.created).toBe(1);
  });

  const passwords = await test.step('import users on the screen', async () => {
    await tap(desk, /^Import and export/);
    await tap(desk, /^Import users/);
    const users = `${await download(desk, 'Download the template')}ravi,Ravi Patil,Technician,Satara`;
    await chooseFile(desk, 'Choose a file', 'staff.csv', Buffer.from(users));
    await tap(desk, 'Import 1 row');
    const file = await download(desk, /^Download the passwords/);
    await tap(desk, 'Done');
    return file;
  });

  await test.step('import units, answering what the file leaves open', async () => {
    await tap(desk, /^Import units/);
    await chooseFile(desk, 'Choose a file', 'base.xlsx', await unitsFile('1.22334E+11'));
    await pick(desk, 'Serial', 'Tag');
    await pick(desk, 'Region', 'One value for every row');
    await field(desk, 'Region for every row').fill('Satara');
    await tap(desk, 'Check again');
    await choose(desk, /^Day first/);
    await tap(desk, 'Check again');
    await expect(text(desk, 'Row 4 · Serial · 1.22334E+11')).toBeVisible();
    await expect(text(desk, 'Salesman')).toBeVisible();

    await chooseFile(
      desk,
      'Choose the corrected file',
      'base.xlsx',
      await unitsFile('0122334455667'),
    );
    await tap(desk, 'Import 1 row');
    await tap(desk, 'Done');
    expect(await download(desk, 'Export units')).toContain(
      '0122334455667,Surya 3 kW,2025-02-01,2030-02-01,सुनीता पाटील,09822011111,12 Market Rd,Satara',
    );
  });

  await test.step('the imported technician resolves a complaint on the imported unit', async () => {
    const { items: users } = (await admin.get('/api/users')).body;
    await admin.command('createComplaint', {
      id: crypto.randomUUID(),
      serialNo: '0122334455667',
      category: 'not-working',
      description: 'No output since Monday.',
      priority: 'P2',
      assigneeId: users.find(({ externalId }) => externalId === 'ravi').id,
    });

    const phone = await open(null);
    await signInFirstTime(phone, 'ravi', /^ravi,Ravi Patil,(\S+)/m.exec(passwords)[1]);
    await tap(phone, /^SC-100001/);
    await button(phone, 'Start').first().click();
    await openTab(phone, 'Work log');
    await tap(phone, 'Add entry');
    await choose(phone, 'Resolution');
    await field(phone, 'Details').fill('Replaced the fuse');
    await tap(phone, 'Save entry');
    await openTab(phone, 'Sign-off');
    await button(phone, 'Take sign-off').first().click();
    await drawSignature(phone);
    await tap(phone, 'Save signature');
    await button(phone, 'Resolve').first().click();
  });

  await expect
    .poll(() => exported(admin, 'complaints'))
    .toMatchObject([{ status: 'Resolved', assignee: 'Ravi Patil', customerName: 'सुनीता पाटील' }]);
});
