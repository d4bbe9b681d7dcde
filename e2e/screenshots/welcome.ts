import { createTestLeague } from '../support/fixtures.ts';
import { captureScreen, test } from '../support/screenshots.ts';

test('sport picker and league finder', async ({ openApp, demo }) => {
  await createTestLeague(demo.backend, {
    name: 'Asociación Metropolitana de Fútbol Amateur y Veteranos del Río de la Plata',
  });
  const page = await openApp();
  await page.getByRole('heading', { name: 'Pick your sport' }).waitFor();
  await captureScreen(page, 'welcome');

  await page.getByRole('button', { name: 'Search all leagues' }).click();
  await page.getByRole('button', { name: demo.getLeague('football').league.name }).waitFor();
  await captureScreen(page, 'finder');

  await page.route(/sport=baseball/, () => undefined);
  await page.getByRole('radio', { name: 'Baseball' }).click();
  await captureScreen(page, 'finder-loading');

  await page.getByRole('radio', { name: 'Padel' }).click();
  await page.getByRole('searchbox').fill('Riverside');
  await page.getByText('No leagues found').waitFor();
  await captureScreen(page, 'finder-empty');

  page.network.setOffline(true);
  await page.getByRole('searchbox').fill('Costa');
  await page.getByText('No connection').waitFor();
  await captureScreen(page, 'finder-offline');
});
