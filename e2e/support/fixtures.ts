import { test as base, expect } from '@playwright/test';
import { startTemporaryBackend } from '../../dev/backend/startBackend.ts';
import { createStoredItems } from '../../dev/web/createStoredItems.ts';
import { serveWebBuild } from '../../dev/web/serveWebBuild.ts';
import { startNetworkProxy } from '../../server/test/support/networkProxy.ts';

export { expect };
export { createEmail, createTestLeague, getInstantFromNow } from '../../server/test/support/leagues.ts';

/** Chromium logs every 4xx response and dropped connection; the app handles those. */
const NETWORK_LOG_PATTERN = /Failed to load resource|WebSocket connection to/;

export const test = base.extend({
  backend: [
    async ({}, provide) => {
      const backend = await startTemporaryBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],

  /**
   * Opens the app on a new device (a browser context) and returns its page, extended with:
   * - network: the device's link to the API (see networkProxy.ts);
   * - restartApp(path): a cold start that keeps the device's storage.
   * `leagueId` and `user` (an ApiClient) start it with that league chosen and signed in. Other options go to Playwright.
   * Any uncaught error or console error fails the test.
   */
  openApp: async ({ browser, backend }, provide) => {
    const cleanups = [];
    const errors = [];
    await provide(async ({ path = '/', leagueId, user, prepare, ...contextOptions } = {}) => {
      const network = await startNetworkProxy(backend.url);
      const webServer = await serveWebBuild(network.url);
      const localStorage = await createStoredItems({ leagueId, user });
      const context = await browser.newContext({
        baseURL: webServer.url,
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin: webServer.url, localStorage }] },
        ...contextOptions,
      });
      cleanups.push(() => context.close(), webServer.close, network.close);

      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) errors.push(message.text());
      });
      page.network = network;
      page.restartApp = async (restartPath = '/') => {
        // The query cache reaches storage after a short delay.
        await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 400)));
        await page.goto(restartPath);
      };
      await prepare?.(page);
      await page.goto(path);
      return page;
    });
    for (const cleanup of cleanups) await cleanup();
    expect(errors).toEqual([]);
  },
});
