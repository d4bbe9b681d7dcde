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
