import sharp from 'sharp';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { scheduleGeneratorApi } from '@homestand/domain/api/scheduleGenerator';
import { seasonsApi } from '@homestand/domain/api/seasons';
import { teamsApi } from '@homestand/domain/api/teams';
import { getStandingsPath } from '@homestand/domain/links/paths';
import { createScheduleSettings } from '../server/test/support/schedules.ts';
import { getVisibleText, submitSignInForm } from './support/actions.ts';
import { createEmail, createTestLeague, expect, getInstantFromNow, test as base } from './support/fixtures.ts';
import { chooseImage } from './support/images.ts';
import { completeSetupSteps } from './support/leagueSetup.ts';

// A worker fixture of its own gives this file a new worker, and with it an empty database.
const test = base.extend({
  initialLeagues: [
    async ({ backend }, provide) => provide((await backend.guest.call(leaguesApi.searchLeagues, {})).leagues),
    { scope: 'worker', auto: true },
  ],
});

const getButton = (page, name) => page.getByRole('button', { name });
const confirmDialog = (page, name) => getButton(page.getByRole('alertdialog'), name).click();

async function pickOption(page, fieldName, optionName) {
  await getButton(page, fieldName).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Counts clicks, and each focus of a text field as one more tap. */
function installTapCounter() {
  window.tapCount = 0;
  document.addEventListener('pointerdown', () => window.tapCount++, true);
  document.addEventListener('focusin', ({ target }) => target.matches('input, textarea') && window.tapCount++);
}

test('a secretary sets up a league in 30 taps, invites a captain, postpones a matchday and starts the next season', async ({
  openApp,
  backend,
  initialLeagues,
}) => {
  test.slow();
  expect(initialLeagues).toEqual([]);
  const page = await openApp({
    timezoneId: 'Europe/Madrid',
    permissions: ['clipboard-read', 'clipboard-write'],
    prepare: (newPage) => newPage.addInitScript(installTapCounter),
  });
  await completeSetupSteps(page, backend, async (step) => {
    if (step !== 'details') return;
    await chooseImage(
      page,
      await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
        .png()
        .toBuffer(),
    );
    await getButton(page, 'Remove logo').waitFor();
  });
  await getButton(page, 'Publish 218 games').click();
  await expect(getButton(page, /Matchday 1 /)).toBeVisible();
  await expect(getButton(page, /Park behind the clubhouse/).first()).toBeVisible();
  const tapCount = await page.evaluate(() => window.tapCount);
  test.info().annotations.push({ type: 'tapCount', description: String(tapCount) });
  expect(tapCount).toBeLessThanOrEqual(30);

  const { leagues } = await backend.guest.call(leaguesApi.searchLeagues, { query: { query: 'Harbour' } });
  const params = { leagueId: leagues[0].id };
  const getLeague = () => backend.guest.call(leaguesApi.getLeague, { params });
  const { games } = await backend.guest.call(gamesApi.listLeagueGames, { params });
  expect(new Set(games.map((game) => game.homeTeamId + game.awayTeamId)).size).toBe(90 + 72 + 56);
  expect(await getLeague()).toMatchObject({ timeZone: 'Europe/Madrid', logoUrl: expect.any(String) });

  await getButton(page, 'Manage').click();
  await getButton(page, 'Invite the captains').click();
  await getButton(page, /Ashford Town/).click();
  await getButton(page, 'Invite a captain').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const captainPage = await openApp({
    path: new URL(await page.evaluate(() => navigator.clipboard.readText())).pathname,
  });
  await getButton(captainPage, 'Sign in to accept').click();
  await submitSignInForm(captainPage, backend, createEmail());
  await captainPage.getByRole('textbox', { name: 'Your name' }).fill('Callum Reid');
  await getButton(captainPage, 'Accept invitation').click();
  await captainPage.getByRole('tab', { name: 'Roster' }).click();
  await getButton(captainPage, 'Edit roster').click();
  await getButton(captainPage, 'Paste a list').click();
  await captainPage.getByRole('textbox').fill('7 Ana López');
  await getButton(captainPage, 'Add 1 player').click();
  await expect(getButton(captainPage, /Ana López/)).toBeVisible();

  await page.restartApp(`/league/${params.leagueId}/manage`);
  await getButton(page, /^Schedule/).click();
  await getButton(page, /Matchday 2 /).click();
  await page.getByRole('radio', { name: 'Postpone' }).click();
  await getButton(page, 'Postpone 13 games').click();
  await expect(getButton(page, /Matchday 2 /)).toContainText('13 postponed');
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Postponed, no new date/)).toContainText('13');

  await getButton(page, /^Seasons/).click();
  await getButton(page, 'Start a new season').click();
  await pickOption(page, /Ashford Town/, 'First');
  await pickOption(page, /Lakeside/, 'Premier');
  await getButton(page, 'Start season').click();
  await expect(getButton(page, 'Generate a schedule')).toBeVisible();
  const { seasons, divisions, teams } = await getLeague();
  expect(seasons).toHaveLength(2);
  expect(divisions.map(({ id }) => teams.filter(({ divisionId }) => divisionId === id).length)).toEqual([10, 9, 8]);
  expect(teams.find(({ name }) => name === 'Lakeside').divisionId).toBe(divisions[0].id);
});

test("a fan browses a past season's table, leaders, games and team page", async ({ openApp, backend }) => {
  const { staff, league, params, division, teams, addPlayer, addResult } = await createTestLeague(backend);
  const player = await addPlayer('Alpha', 'Ana López');
  await addResult('Alpha', 'Bravo', 2, 0, {
    statLines: [{ playerId: player.id, teamId: player.teamId, stats: { goals: 2 } }],
  });
  const page = await openApp({ leagueId: league.id });
  const gameCard = getButton(page, /Alpha 2.*Bravo/);
  await gameCard.waitFor();
  await staff.call(seasonsApi.startSeason, {
    params,
    body: { name: 'Next', moves: [{ teamId: teams.Alpha.id, divisionId: null }] },
  });
  await expect(getVisibleText(page, 'No games scheduled')).toBeVisible();

  await getButton(page, 'Past seasons').click();
  await expect(getVisibleText(page, 'Alpha').first()).toBeVisible();
  await getButton(page, 'Leaders').click();
  await expect(getVisibleText(page, 'Ana López').first()).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Games' }).first().click();
  await expect(gameCard).toBeVisible();

  await page.restartApp(`/team/${teams.Alpha.id}`);
  await page.getByRole('radio', { name: league.seasons[0].name }).click();
  await expect(getButton(page, /Bravo/)).toBeVisible();
  await page.getByRole('tab', { name: 'Stats' }).click();
  await page.getByRole('radio', { name: league.seasons[0].name, checked: false }).click();
  await expect(getVisibleText(page, 'Ana López').first()).toBeVisible();
  await page.restartApp(getStandingsPath(league.id, division.id));
  await expect(getVisibleText(page, 'Alpha').first()).toBeVisible();
});

test('staff enter a missing result, transfer a player, undo a schedule, and add and move a matchday', async ({
  openApp,
  backend,
}) => {
  const { staff, league, params, division, teams, addGame, addPlayer } = await createTestLeague(backend);
  await addPlayer('Alpha', 'Ana López', 7);
  const pastGame = await addGame('Alpha', 'Bravo', { startAt: getInstantFromNow(-2) });
  await staff.call(scheduleGeneratorApi.createSchedule, { params, body: createScheduleSettings([division]) });
  const page = await openApp({ leagueId: league.id, user: staff });
  await getButton(page, 'Account').click();
  await getButton(page.getByRole('dialog'), 'Test League').click();
  await getButton(page, /Results missing/).click();
  await getButton(page, /Alpha vs Bravo/).click();
  await expect(page).toHaveURL(`/game/${pastGame.id}/result`);

  await page.restartApp(`/league/${league.id}/manage`);
  await getButton(page, /Transfer a player/).click();
  await pickOption(page, 'From:', 'Alpha');
  await pickOption(page, 'Player:', 'Ana López');
  await pickOption(page, 'To:', 'Delta');
  await getButton(page, 'Transfer player').click();
  await getButton(page, /^Schedule/).click();
  expect((await staff.call(teamsApi.listPlayers, { params: { teamId: teams.Delta.id } })).players).toMatchObject([
    { number: 7 },
  ]);

  await getButton(page, 'Undo').click();
  await expect(page.getByRole('alertdialog')).toContainText('11 games');
  await confirmDialog(page, 'Undo');
  await expect(getButton(page, /Matchday 1 /)).toBeHidden();
  await getButton(page, 'Add a game').click();
  await pickOption(page, 'Home:', 'Charlie');
  await pickOption(page, 'Away:', 'Delta');
  await pickOption(page, 'Date:', /^15 /);
  await getButton(page, 'Start time:').click();
  await getButton(page, 'Set 18:00').click();
  await page.getByRole('textbox', { name: 'Matchday' }).fill('9');
  await getButton(page, 'Add game').click();
  await expect(getButton(page, /Matchday 9 /)).toContainText('1 game');

  await getButton(page, /Matchday 9 /).click();
  await page.getByRole('radio', { name: 'Cancel' }).click();
  await getButton(page, 'Cancel 1 game').click();
  await confirmDialog(page, 'Yes, cancel');
  await getButton(page, /1 cancelled/).click();
  await getButton(page, 'Reinstate 1 game').click();
  await getButton(page, /Matchday 9 .*1 game\W*$/).click();
  await pickOption(page, 'New date:', /^16 /);
  await getButton(page, 'Move 1 game').click();
  await getButton(page, 'Add a game').waitFor();
  const { games } = await staff.call(teamsApi.listTeamGames, { params: { teamId: teams.Delta.id } });
  expect(games).toMatchObject([{ status: 'scheduled', startAt: expect.stringContaining('-16T18:00') }]);
});

test('deleting a team, then the league, says what goes and reaches another phone', async ({ openApp, backend }) => {
  const { staff, league, addResult } = await createTestLeague(backend);
  await addResult('Alpha', 'Bravo', 2, 0);
  const fanPage = await openApp({ leagueId: league.id });
  await getButton(fanPage, /Alpha.*Bravo/).waitFor();
  const page = await openApp({ leagueId: league.id, user: staff });
  await getButton(page, 'Manage').click();
  await getButton(page, /^Teams/).click();
  await getButton(page, 'Alpha').click();
  await getButton(page, 'Delete team').click();
  await expect(page.getByRole('alertdialog')).toContainText('This also deletes 1 game and 1 result.');
  await confirmDialog(page, 'Delete');
  await expect(getVisibleText(fanPage, 'No games scheduled')).toBeVisible();

  await getButton(page, 'Add teams').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, /League details/).click();
  await getButton(page, 'Delete league').click();
  await expect(page.getByRole('alertdialog')).toContainText('3 teams');
  await confirmDialog(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'Pick your sport' })).toBeVisible();
  await expect(getVisibleText(fanPage, 'League not found')).toBeVisible();
});

test('returning to a set-up step edits what it saved', async ({ openApp, backend }) => {
  const { staff, league, params } = await createTestLeague(backend);
  const page = await openApp({ leagueId: league.id, user: staff, path: `/league/${league.id}/manage/setup` });
  await getButton(page, 'Add a division').click();
  await getButton(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Teams in Division 2' }).waitFor();
  await getButton(page, 'Back').click();
  await page.getByRole('textbox', { name: 'Name' }).last().fill('Veterans');
  await getButton(page, 'Delete Division 1').click();
  await expect(page.getByRole('alertdialog')).toContainText('4 teams stay in the league');
  await confirmDialog(page, 'Delete');
  await expect(getButton(page, 'Delete Division 2')).toBeHidden();
  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Keep editing');
  await getButton(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Teams in Veterans' }).waitFor();
  expect((await staff.call(leaguesApi.getLeague, { params })).divisions).toHaveLength(1);
});
