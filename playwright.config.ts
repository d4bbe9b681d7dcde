import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/web/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: '50%',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.ts', workers: 1, use: { timezoneId: 'Europe/London' } },
    { name: 'crawl', testMatch: 'crawl/*.ts', fullyParallel: true, timeout: 1_200_000 },
  ],
});
