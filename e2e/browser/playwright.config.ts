import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: '../support/template.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
  },
});
