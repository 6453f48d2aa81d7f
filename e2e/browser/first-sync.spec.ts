import { sampleId } from '@fsc/dev/sample/ids';
import { refuse } from '@fsc/domain/refusals';
import { expect } from '@playwright/test';
import { field, signIn, text } from './actions';
import { test } from './fixtures';

test('the list shows the cause when the first sync keeps failing', async ({ open }) => {
  const refusal = refuse('server-fault');
  const page = await open(null);
  await page.route('**/api/sync', (route) =>
    route.fulfill({ status: 500, contentType: 'application/problem+json', json: refusal }),
  );

  await signIn(page, 'technician');

  await expect(text(page, refusal.detail)).toBeVisible();
});

test('the unit form explains a lost connection until the first sync completes', async ({
  open,
}) => {
  const page = await open(null, { path: `/units/${sampleId('unit', 'INV-20931')}/edit` });
  await page.route('**/api/sync', (route) => route.abort());

  await signIn(page, 'supervisor');
  await expect(text(page, 'Not downloaded yet')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await expect(field(page, 'Serial number')).toHaveValue('INV-20931');
});
