import { refuse } from '@fsc/domain/refusals';
import { expect } from '@playwright/test';
import { newComplaint } from '../support/sample';
import { text } from './actions';
import { test } from './fixtures';

test('a server error while fetching a complaint is not reported as "Not permitted"', async ({
  open,
  server,
}) => {
  const page = await open('supervisor');
  await page.route(/\/api\/(sync|complaints)/, (route) =>
    route.fulfill({
      status: 500,
      contentType: 'application/problem+json',
      json: refuse('server-fault'),
    }),
  );
  const complaint = newComplaint();
  const supervisor = await server.as('supervisor');
  await supervisor.command('createComplaint', complaint);

  await page.goto(`/complaints/${complaint.id}`);

  await expect(text(page, 'Could not load this')).toBeVisible();
});
