import { getVisibleText, openTab } from './support/actions.ts';
import { createTestLeague, expect, test } from './support/fixtures.ts';

const getButton = (page, name) => page.getByRole('button', { name });
const getPickerHeading = (page) => page.getByRole('heading', { name: 'Pick your sport' });

test('a first launch leads from a sport to a league, and the app reopens on it', async ({ openApp, backend }) => {
  const { addGame } = await createTestLeague(backend, { name: 'Liga Ñandú de Pádel', sport: 'padel' });
  await createTestLeague(backend, { name: 'Harbour Doubles', sport: 'padel' });
  await createTestLeague(backend, { name: 'Copa Ñandú' });
  await addGame('Alpha', 'Bravo');

  const page = await openApp();
  await getButton(page, 'Padel').click();
  await expect(getButton(page, 'Harbour Doubles')).toBeVisible();
  await page.getByRole('searchbox').fill(' NANDU ');
  await expect(getButton(page, /teams/)).toHaveText([/Liga Ñandú de Pádel/]);
  await getButton(page, 'Liga Ñandú de Pádel').click();
  await expect(getButton(page, 'Alpha vs Bravo')).toBeVisible();
  await openTab(page, 'Standings');
  await expect(page).toHaveURL('/standings');

  await page.restartApp();
  await expect(getButton(page, 'Alpha vs Bravo')).toBeVisible();
});

test('Back returns from the finder to the picker, which fits a small phone', async ({ openApp }) => {
  const page = await openApp({ viewport: { width: 320, height: 568 } });
  await getButton(page, 'Jiu-Jitsu').click();
  await expect(page.getByRole('radio', { name: 'Jiu-Jitsu', checked: true })).toBeInViewport();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Search all leagues')).toBeInViewport({ ratio: 1 });

  await getButton(page, 'Search all leagues').click();
  await expect(page.getByRole('radio', { name: 'All', exact: true })).toBeChecked();
  await page.goBack();
  await expect(getPickerHeading(page)).toBeVisible();
});

test('the title changes the league, and Back from the finder keeps the current one', async ({ openApp, backend }) => {
  const { league } = await createTestLeague(backend, { name: 'Northgate Sunday' });
  await createTestLeague(backend, { name: 'Quayside Hoops', sport: 'basketball' });
  const page = await openApp({ leagueId: league.id });

  await getButton(page, 'Northgate Sunday, change league').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Northgate Sunday, change league').click();
  await page.getByRole('radio', { name: 'Football' }).click();
  await page.getByRole('searchbox').fill('quayside');
  await expect(getVisibleText(page, 'No leagues found')).toBeVisible();
  await getButton(page, 'Search all sports').click();
  await getButton(page, 'Quayside Hoops').click();
  await expect(getButton(page, 'Quayside Hoops, change league')).toBeVisible();
  await expect(page).toHaveURL('/games');

  await page.restartApp();
  await expect(getButton(page, 'Quayside Hoops, change league')).toBeVisible();
});

test('a sheet ends at the bottom of the screen when a field takes focus as it opens', async ({ openApp }) => {
  const page = await openApp({ reducedMotion: 'no-preference' });
  await getButton(page, 'Account').click();
  await page.getByRole('textbox', { name: 'Email' }).focus();
  // A trial click waits for the animation to end.
  await getButton(page, 'Email me a code').click({ trial: true });
  const { y, height } = await page.getByRole('dialog', { name: 'Account' }).boundingBox();
  expect(y + height).toBeGreaterThanOrEqual(page.viewportSize().height - 1);
});
