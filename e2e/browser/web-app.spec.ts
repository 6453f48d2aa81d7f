import { expect } from '@playwright/test';
import { test } from './fixtures';

test('the app can be installed, and its page runs only its own scripts', async ({
  page,
  server,
}) => {
  await page.goto(server.url);
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await expect(page.addScriptTag({ content: 'globalThis.ran = true' })).rejects.toThrow(
    'Content Security Policy',
  );
});
