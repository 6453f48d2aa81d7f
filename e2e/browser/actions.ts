import { SAMPLE_PASSWORD } from '@fsc/dev/sample/accounts';
import { expect, type Page } from '@playwright/test';

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function tap(page: Page, name: string | RegExp) {
  return button(page, name).click();
}

/**
 * Call after navigating when the previous screen has a control with the same name. That screen stays
 * mounted but hidden, and Playwright never re-resolves a locator whose element is still attached.
 */
export function waitForScreen(page: Page, title: string) {
  return expect(page.getByRole('heading', { name: title, exact: true, level: 1 })).toBeVisible();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function choose(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name }).click();
}

/** Screens under the current one stay in the page, so these look only at what is visible. */
export function field(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function text(page: Page, words: string | RegExp) {
  return page.getByText(words).filter({ visible: true });
}

export async function pick(page: Page, label: string, option: string) {
  await tap(page, new RegExp(`^${label}: `));
  await page.getByRole('dialog').getByRole('button', { name: option }).click();
}

/** The badges in the open complaint's header. */
export function status(page: Page) {
  return page.getByRole('group', { name: 'Status' });
}

export function syncLine(page: Page) {
  return button(page, /^(All sent|\d+ pending sync|Needs attention)/);
}

export function expectAllSent(page: Page) {
  return expect(syncLine(page)).toHaveText(/All sent/);
}

export async function signIn(page: Page, username: string, password = SAMPLE_PASSWORD) {
  await field(page, 'Username').fill(username);
  await field(page, 'Password').fill(password);
  await tap(page, 'Sign in');
}

export async function drawSignature(page: Page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.scrollIntoViewIfNeeded();
  const { x, y } = await pad.boundingBox();
  await page.mouse.move(x + 40, y + 110);
  await page.mouse.down();
  for (let step = 1; step <= 8; step += 1) {
    await page.mouse.move(x + 40 + step * 25, y + (step % 2 ? 40 : 130));
  }
  await page.mouse.up();
}

/** Stops the page's timers, so that no timeout expires. Call `page.clock.install` before it loads. */
export function pauseClock(page: Page) {
  // `pauseAt` needs a future time. A jump past the 10 s request timeout would fail a sync in flight.
  return page.clock.pauseAt(Date.now() + 4000);
}
