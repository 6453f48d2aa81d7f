import { expect } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { button, tap, text } from './actions';
import { download } from './files';
import { test } from './fixtures';
import { goOffline } from './network';

test('a technician exports the list as it is filtered, and nothing else', async ({ open }) => {
  const page = await open('technician', { path: '/?q=INV-20931&status=Open' });

  await tap(page, 'Export');
  const file = await download(page, 'Export complaints');
  expect(parse(file, { bom: true, columns: true })).toMatchObject([
    { serialNo: 'INV-20931', status: 'Open' },
  ]);
  await expect(button(page, 'Export replacements')).toHaveCount(0);

  await goOffline(page);
  await tap(page, 'Export complaints');
  await expect(text(page, 'This needs a connection')).toBeVisible();
});
