import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs axe's WCAG and best-practice rules. A failure lets the test go on to its other screens. */
export async function expectAccessible(page: Page, screen = page.url()) {
  const { violations } = await new AxeBuilder({ page })
    .options({
      resultTypes: ['violations'],
      rules: { 'label-content-name-mismatch': { enabled: true } },
    })
    // The app has no frames from other origins, which are all that the slower mode adds.
    .setLegacyMode()
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(faults, screen).toEqual([]);
}
