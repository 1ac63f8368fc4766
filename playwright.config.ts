// The browser journeys. They serve dist/web, which `npm run test:browser` builds first.
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
