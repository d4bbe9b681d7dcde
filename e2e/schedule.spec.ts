import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { createTestLeague, expect, test } from './support/fixtures.ts';
import { chooseGameAction } from './support/resultForm.ts';

test("staff in another time zone move a game in the venue's time", async ({ openApp, backend }) => {
  const { staff, params, addGame } = await createTestLeague(backend, { timeZone: 'Europe/Madrid' });
  await staff.call(leaguesApi.createVenue, { params, body: { name: 'Mill Park' } });
  const game = await addGame('Alpha', 'Bravo', { startAt: '2031-03-22T10:00:00+01:00' });
  const page = await openApp({ path: `/game/${game.id}`, user: staff, timezoneId: 'America/Los_Angeles' });

  await chooseGameAction(page, 'Change time or venue');
  await page.getByRole('button', { name: 'Date: Sat 22 Mar 2031' }).click();
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('radio', { name: '12 April 2031' }).click();
  await page.getByRole('button', { name: 'Start time: 10:00' }).click();
  await page.getByRole('radio', { name: 'Hour 19' }).click();
  await page.getByRole('radio', { name: 'Minute 30' }).click();
  await page.getByRole('button', { name: 'Set 19:30' }).click();
  await page.getByRole('button', { name: 'Venue: No venue' }).click();
  await page.getByRole('radio', { name: 'Mill Park' }).click();
  await page.getByRole('textbox', { name: 'Matchday' }).fill('9');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('button', { name: 'Enter result' })).toBeVisible();
  expect(await staff.call(gamesApi.getGame, { params: { gameId: game.id } })).toMatchObject({
    startAt: '2031-04-12T17:30:00.000Z',
    venue: { name: 'Mill Park' },
    matchday: 9,
  });
});

test("staff postpone, cancel, reinstate and delete a game, and another device's card follows", async ({
  openApp,
  backend,
}) => {
  const { league, staff, addGame } = await createTestLeague(backend);
  const game = await addGame('Alpha', 'Bravo', { matchday: 1 });
  const card = (await openApp({ leagueId: league.id })).getByRole('button', { name: 'Alpha vs Bravo' });
  const page = await openApp({ path: `/game/${game.id}`, user: staff });
  const confirmAction = (name) => page.getByRole('alertdialog').getByRole('button', { name }).click();

  await chooseGameAction(page, 'Postpone');
  await expect(page.getByRole('dialog')).toBeHidden();
  // An invalid value in a field that is hidden again must not block saving.
  await page.getByRole('radio', { name: 'New date' }).click();
  await page.getByRole('textbox', { name: 'Matchday number' }).fill('0');
  await page.getByRole('radio', { name: 'No date yet' }).click();
  await page.getByRole('button', { name: 'Postpone' }).click();
  await expect(card).toContainText('Postponed');
  await chooseGameAction(page, 'Cancel game');
  await confirmAction('Cancel game');
  await expect(card).toContainText('Cancelled');
  await page.getByRole('button', { name: 'Reinstate game' }).click();
  await expect(card).toContainText('Postponed');
  await chooseGameAction(page, 'Delete game');
  await confirmAction('Delete');
  await expect(card).toBeHidden();
  await expect(page).toHaveURL(/\/games$/);
});

test('staff move one game from the schedule manager and are warned of a clash', async ({ openApp, backend }) => {
  const { league, staff, addGame } = await createTestLeague(backend);
  await addGame('Alpha', 'Bravo', { startAt: '2031-03-22T10:00:00Z', matchday: 1 });
  await addGame('Charlie', 'Alpha', { startAt: '2031-03-29T15:00:00Z', matchday: 2 });
  const page = await openApp({ path: `/league/${league.id}/manage/schedule`, leagueId: league.id, user: staff });
  await page.getByRole('button', { name: /Matchday 1 / }).click();
  await page.getByRole('button', { name: /Alpha.*Bravo/ }).click();
  await chooseGameAction(page, 'Change time or venue');
  const warning = page.getByText('A team is already playing that day: Charlie vs Alpha at 15:00.');
  await page.getByRole('button', { name: 'Date: Sat 22 Mar 2031' }).click();
  await expect(warning).toBeHidden();
  await page.getByRole('radio', { name: '29 March 2031' }).click();
  await expect(warning).toBeVisible();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByRole('button', { name: 'Enter result' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Alpha.*Bravo/ })).toContainText('Sat 29 Mar');
});
