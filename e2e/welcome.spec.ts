import { getVisibleText, openTab } from './support/actions.ts';
import { getButtonContaining } from './support/controls.ts';
import { createTestLeague, expect, test } from './support/fixtures.ts';

const getPickerHeading = (page) => page.getByRole('heading', { name: 'Pick your sport' });

test('a first launch leads from a sport to a league, and the app reopens on it', async ({ openApp, backend }) => {
  const { addGame } = await createTestLeague(backend, { name: 'Liga Ñandú de Pádel', sport: 'padel' });
  await createTestLeague(backend, { name: 'Harbour Doubles', sport: 'padel' });
  await createTestLeague(backend, { name: 'Copa Ñandú' });
  await addGame('Alpha', 'Bravo');

  const page = await openApp();
  await getButtonContaining(page, 'Padel').click();
  await expect(getButtonContaining(page, 'Harbour Doubles')).toBeVisible();
  await page.getByRole('searchbox').fill(' NANDU ');
  await expect(getButtonContaining(page, /teams/)).toHaveText([/Liga Ñandú de Pádel/]);
  await getButtonContaining(page, 'Liga Ñandú de Pádel').click();
  await expect(getButtonContaining(page, 'Alpha vs Bravo')).toBeVisible();
  await openTab(page, 'Standings');
  await expect(page).toHaveURL('/standings');

  await page.restartApp();
  await expect(getButtonContaining(page, 'Alpha vs Bravo')).toBeVisible();
});

test('Back returns from the finder to the picker, which fits a small phone', async ({ openApp }) => {
  const page = await openApp({ viewport: { width: 320, height: 568 } });
  await getButtonContaining(page, 'Jiu-Jitsu').click();
  await expect(page.getByRole('radio', { name: 'Jiu-Jitsu', checked: true })).toBeInViewport();
  await getButtonContaining(page, 'Back').click();
  await expect(getButtonContaining(page, 'Search all leagues')).toBeInViewport({ ratio: 1 });

  await getButtonContaining(page, 'Search all leagues').click();
  await expect(page.getByRole('radio', { name: 'All', exact: true })).toBeChecked();
  await page.goBack();
  await expect(getPickerHeading(page)).toBeVisible();
});

test('the title changes the league, and Back from the finder keeps the current one', async ({ openApp, backend }) => {
  const { league } = await createTestLeague(backend, { name: 'Northgate Sunday' });
  await createTestLeague(backend, { name: 'Quayside Hoops', sport: 'basketball' });
  const page = await openApp({ leagueId: league.id });

  await getButtonContaining(page, 'Northgate Sunday, change league').click();
  await getButtonContaining(page, 'Back').click();
  await getButtonContaining(page, 'Northgate Sunday, change league').click();
  await page.getByRole('radio', { name: 'Football' }).click();
  await page.getByRole('searchbox').fill('quayside');
  await expect(getVisibleText(page, 'No leagues found')).toBeVisible();
  await getButtonContaining(page, 'Search all sports').click();
  await getButtonContaining(page, 'Quayside Hoops').click();
  await expect(getButtonContaining(page, 'Quayside Hoops, change league')).toBeVisible();
  await expect(page).toHaveURL('/games');

  await page.restartApp();
  await expect(getButtonContaining(page, 'Quayside Hoops, change league')).toBeVisible();
});

test('a sheet ends at the bottom of the screen when a field takes focus as it opens', async ({ openApp }) => {
  const page = await openApp({ reducedMotion: 'no-preference' });
  await getButtonContaining(page, 'Account').click();
  await page.getByRole('textbox', { name: 'Email' }).focus();
  // A trial click waits for the animation to end.
  await getButtonContaining(page, 'Email me a code').click({ trial: true });
  const { y, height } = await page.getByRole('dialog', { name: 'Account' }).boundingBox();
  expect(y + height).toBeGreaterThanOrEqual(page.viewportSize().height - 1);
});
