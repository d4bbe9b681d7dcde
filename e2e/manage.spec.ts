import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { scheduleGeneratorApi } from '@homestand/domain/api/scheduleGenerator';
import { seasonsApi } from '@homestand/domain/api/seasons';
import { teamsApi } from '@homestand/domain/api/teams';
import { createTestBracket } from '../server/test/support/brackets.ts';
import { createCombatLeague } from '../server/test/support/combat.ts';
import { createScheduleSettings } from '../server/test/support/schedules.ts';
import { getVisibleText } from './support/actions.ts';
import { confirmDialog, getButtonContaining, pickOption, pressButtons } from './support/controls.ts';
import { createTestLeague, expect, getInstantFromNow, test } from './support/fixtures.ts';
import { recordShares, shareSubject } from './support/sharing.ts';

test("a fan shares a past season's table, and browses its leaders, games and team page", async ({
  openApp,
  backend,
}) => {
  const { staff, league, params, teams, addPlayer, addResult } = await createTestLeague(backend);
  const player = await addPlayer('Alpha', 'Ana López');
  await addResult('Alpha', 'Bravo', 2, 0, {
    statLines: [{ playerId: player.id, teamId: player.teamId, stats: { goals: 2 } }],
  });
  const page = await openApp({ leagueId: league.id, prepare: recordShares });
  const gameCard = getButtonContaining(page, /Alpha 2.*Bravo/);
  await gameCard.waitFor();
  await staff.call(seasonsApi.startSeason, {
    params,
    body: { name: 'Next', moves: [{ teamId: teams.Alpha.id, divisionId: null }] },
  });
  await expect(getVisibleText(page, 'No games scheduled')).toBeVisible();

  await getButtonContaining(page, 'Past seasons').click();
  await expect(getVisibleText(page, 'Alpha').first()).toBeVisible();
  const { path } = await shareSubject(page, 'standings');
  await getButtonContaining(page, 'Leaders').click();
  await expect(getVisibleText(page, 'Ana López').first()).toBeVisible();
  await getButtonContaining(page, 'Back').click();
  await page.getByRole('tab', { name: 'Games' }).first().click();
  await expect(gameCard).toBeVisible();

  await page.restartApp(`/team/${teams.Alpha.id}`);
  await page.getByRole('radio', { name: league.seasons[0].name }).click();
  await expect(getButtonContaining(page, /Bravo/)).toBeVisible();
  await page.getByRole('tab', { name: 'Stats' }).click();
  await page.getByRole('radio', { name: league.seasons[0].name, checked: false }).click();
  await expect(getVisibleText(page, 'Ana López').first()).toBeVisible();
  await page.restartApp(path);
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
  await getButtonContaining(page, 'Account').click();
  await getButtonContaining(page.getByRole('dialog'), 'Test League').click();
  await getButtonContaining(page, /Results missing/).click();
  await getButtonContaining(page, /Alpha vs Bravo/).click();
  await expect(page).toHaveURL(`/game/${pastGame.id}/result`);

  await page.restartApp(`/league/${league.id}/manage`);
  await getButtonContaining(page, /Transfer a player/).click();
  await pickOption(page, 'From:', 'Alpha');
  await pickOption(page, 'Player:', 'Ana López');
  await pickOption(page, 'To:', 'Delta');
  await getButtonContaining(page, 'Transfer player').click();
  await getButtonContaining(page, /^Schedule/).click();
  expect((await staff.call(teamsApi.listPlayers, { params: { teamId: teams.Delta.id } })).players).toMatchObject([
    { number: 7 },
  ]);

  await getButtonContaining(page, 'Undo').click();
  await expect(page.getByRole('alertdialog')).toContainText('11 games');
  await confirmDialog(page, 'Undo');
  await expect(getButtonContaining(page, /Matchday 1 /)).toBeHidden();
  await getButtonContaining(page, 'Add a game').click();
  await pickOption(page, 'Home:', 'Charlie');
  await pickOption(page, 'Away:', 'Delta');
  await pickOption(page, 'Date:', /^15 /);
  await getButtonContaining(page, 'Start time:').click();
  await getButtonContaining(page, 'Set 18:00').click();
  await page.getByRole('textbox', { name: 'Matchday' }).fill('9');
  await getButtonContaining(page, 'Add game').click();
  await expect(getButtonContaining(page, /Matchday 9 /)).toContainText('1 game');

  await getButtonContaining(page, /Matchday 9 /).click();
  await page.getByRole('radio', { name: 'Cancel' }).click();
  await getButtonContaining(page, 'Cancel 1 game').click();
  await confirmDialog(page, 'Yes, cancel');
  await getButtonContaining(page, /1 cancelled/).click();
  await getButtonContaining(page, 'Reinstate 1 game').click();
  await getButtonContaining(page, /Matchday 9 .*1 game\W*$/).click();
  await pickOption(page, 'Date:', /^16 /);
  await getButtonContaining(page, 'Move 1 game').click();
  await getButtonContaining(page, 'Add a game').waitFor();
  const { games } = await staff.call(teamsApi.listTeamGames, { params: { teamId: teams.Delta.id } });
  expect(games).toMatchObject([{ status: 'scheduled', startAt: expect.stringContaining('-16T18:00') }]);
});

test('deleting a team, then the league, says what goes and reaches another phone', async ({ openApp, backend }) => {
  const { staff, league, addResult } = await createTestLeague(backend);
  await addResult('Alpha', 'Bravo', 2, 0);
  const fanPage = await openApp({ leagueId: league.id });
  await getButtonContaining(fanPage, /Alpha.*Bravo/).waitFor();
  const page = await openApp({ leagueId: league.id, user: staff });
  await getButtonContaining(page, 'Manage').click();
  await getButtonContaining(page, /^Teams/).click();
  await getButtonContaining(page, 'Alpha').click();
  await getButtonContaining(page, 'Delete team').click();
  await expect(page.getByRole('alertdialog')).toContainText('This also deletes 1 game and 1 result.');
  await confirmDialog(page, 'Delete');
  await expect(getVisibleText(fanPage, 'No games scheduled')).toBeVisible();

  await getButtonContaining(page, 'Add teams').waitFor();
  await getButtonContaining(page, 'Back').click();
  await getButtonContaining(page, /League details/).click();
  await getButtonContaining(page, 'Delete league').click();
  await expect(page.getByRole('alertdialog')).toContainText('3 teams');
  await confirmDialog(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'Pick your sport' })).toBeVisible();
  await expect(getVisibleText(fanPage, 'League not found')).toBeVisible();
});

test('returning to a set-up step edits what it saved', async ({ openApp, backend }) => {
  const { staff, league, params } = await createTestLeague(backend);
  const page = await openApp({ leagueId: league.id, user: staff, path: `/league/${league.id}/manage/setup` });
  await getButtonContaining(page, 'Add a division').click();
  await getButtonContaining(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Teams in Division 2' }).waitFor();
  await getButtonContaining(page, 'Back').click();
  await page.getByRole('textbox', { name: 'Name' }).last().fill('Veterans');
  await getButtonContaining(page, 'Delete Division 1').click();
  await expect(page.getByRole('alertdialog')).toContainText('4 teams stay in the league');
  await confirmDialog(page, 'Delete');
  await expect(getButtonContaining(page, 'Delete Division 2')).toBeHidden();
  await getButtonContaining(page, 'Back').click();
  await confirmDialog(page, 'Keep editing');
  await getButtonContaining(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Teams in Veterans' }).waitFor();
  expect((await staff.call(leaguesApi.getLeague, { params })).divisions).toHaveLength(1);
});

test('a matchday of bouts lists the fighters, and moves with the rest of the schedule', async ({
  openApp,
  backend,
}) => {
  const { staff, league, params, addBout } = await createCombatLeague(backend, 'mma', { Ana: 'North', Bea: 'North' });
  await addBout('Ana', 'Bea', { startAt: '2041-03-09T17:30:00Z', matchday: 1 });
  await addBout('Bea', 'Ana', { startAt: '2041-03-16T19:00:00Z', matchday: 2 });
  const page = await openApp({ leagueId: league.id, user: staff, path: `/league/${league.id}/manage/schedule` });
  await getButtonContaining(page, /^Event 1/).click();
  await expect(getButtonContaining(page, /Ana.*Bea.*17:30/)).toBeVisible();
  await pickOption(page, 'Date:', /^16 /);
  await pressButtons(page, 'Start time:');
  await page.getByRole('dialog').getByRole('radio', { name: 'Hour 18' }).click();
  await pressButtons(page, 'Set 18:30');
  await page.getByRole('switch', { name: 'Move the rest of the schedule too' }).click();
  await pressButtons(page, 'Move 2 bouts');
  await getButtonContaining(page, 'Add a bout').waitFor();
  const { games } = await staff.call(gamesApi.listLeagueGames, { params });
  expect(games.map(({ startAt }) => startAt.slice(0, 16)).sort()).toEqual(['2041-03-16T18:30', '2041-03-23T20:00']);
});

test('the rest of a generated schedule moves around its skipped dates', async ({ openApp, backend }) => {
  const { staff, league, params, division } = await createTestLeague(backend);
  await staff.call(scheduleGeneratorApi.createSchedule, {
    params,
    body: createScheduleSettings([division], {
      meetingCount: 1,
      startDate: '2041-03-09',
      skippedDates: ['2041-03-23'],
    }),
  });
  const page = await openApp({ leagueId: league.id, user: staff, path: `/league/${league.id}/manage/schedule` });
  await getButtonContaining(page, /^Matchday 1/).click();
  await pickOption(page, 'Date:', /^16 /);
  await page.getByRole('switch', { name: 'Move the rest of the schedule too' }).click();
  await pressButtons(page, 'Move 6 games');
  await getButtonContaining(page, 'Add a game').waitFor();
  const { games } = await staff.call(gamesApi.listLeagueGames, { params });
  expect([...new Set(games.map(({ startAt }) => startAt.slice(5, 10)))].sort()).toEqual(['03-16', '03-30', '04-06']);
});

test('a final that is not drawn yet moves with its semi-finals', async ({ openApp, backend }) => {
  const testLeague = await createTestLeague(backend);
  const { staff, league } = testLeague;
  const { findGame, recordScore } = await createTestBracket(testLeague, {
    rounds: [
      { name: 'Semi-finals', localStartAt: '2041-03-09T10:00' },
      { name: 'Final', localStartAt: '2041-03-10T12:00' },
    ],
  });
  const page = await openApp({ leagueId: league.id, user: staff, path: `/league/${league.id}/manage/schedule` });
  await getButtonContaining(page, /^Semi-finals/).click();
  await pickOption(page, 'Date:', /^16 /);
  await expect(page.getByText("Rounds that aren't drawn yet keep their times.")).toBeVisible();
  await page.getByRole('switch', { name: 'Move the rest of the schedule too' }).click();
  await pressButtons(page, 'Move 2 games');
  await getButtonContaining(page, 'Add a game').waitFor();
  for (const slot of [2, 3]) await recordScore(slot, 1, 0);
  expect((await findGame(1)).startAt).toBe('2041-03-17T12:00:00.000Z');
});

test('a form that needs teams leads to adding them', async ({ openApp, backend }) => {
  const { staff, league } = await createTestLeague(backend, { teamNames: [] });
  const page = await openApp({ leagueId: league.id, user: staff });
  await pressButtons(page, 'Manage');
  for (const buttonNames of [[/^Discipline/], [/^Schedule/, 'Add a game'], [/^Brackets/, 'New bracket']]) {
    await pressButtons(page, ...buttonNames);
    await expect(getButtonContaining(page, 'Add teams')).toBeVisible();
    await pressButtons(page, ...buttonNames.map(() => 'Back'));
  }
  await pressButtons(page, /^Transfer/, 'Add teams');
  await page.getByRole('textbox').fill('Alpha\nBravo');
  await pressButtons(page, 'Add 2 teams');
  await expect(getButtonContaining(page, 'Transfer player')).toBeVisible();
});
