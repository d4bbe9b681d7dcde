import { leaguesApi } from '@homestand/domain/api/leagues';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { pickupChargesApi } from '@homestand/domain/api/pickupCharges';
import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { postsApi } from '@homestand/domain/api/posts';
import { resultsApi } from '@homestand/domain/api/results';
import { statisticsApi } from '@homestand/domain/api/statistics';
import { teamsApi } from '@homestand/domain/api/teams';
import { TEAM_COLORS } from '@homestand/domain/teams/identity';
import { createTestGroup } from '../server/test/support/pickup.ts';
import { getVisibleText } from './support/actions.ts';
import { confirmDialog, getButton } from './support/controls.ts';
import { createTestLeague, expect, test } from './support/fixtures.ts';
import { fillScores, submitResult } from './support/resultForm.ts';

/** The socket opens and delivers no message, so the form's data becomes stale. */
const muteSocket = (page) => page.routeWebSocket(/\/ws$/, () => undefined);
const getInput = (page, name) => page.getByRole('textbox', { name, exact: true });

test('a stale team form saves its own change and keeps the newer one', async ({ openApp, backend }) => {
  const { staff, league, teams } = await createTestLeague(backend);
  const params = { teamId: teams.Alpha.id };
  const page = await openApp({
    path: `/team/${params.teamId}/edit`,
    leagueId: league.id,
    user: staff,
    prepare: muteSocket,
  });
  await getInput(page, 'Team name').fill('Alpha United');
  const color = TEAM_COLORS.find((value) => value !== teams.Alpha.color);
  await staff.call(teamsApi.updateTeam, { params, body: { color } });

  await getButton(page, 'Save team').click();
  await confirmDialog(page, 'Save both');
  await page.getByText('Team saved').waitFor();
  expect(await staff.call(teamsApi.getTeam, { params })).toMatchObject({ name: 'Alpha United', color });
});

test('an open result form replaces a newer result only after asking', async ({ openApp, backend }) => {
  const { staff, league, addGame } = await createTestLeague(backend);
  const game = await addGame('Alpha', 'Bravo');
  const params = { gameId: game.id };
  const getHomeScore = async () => (await staff.call(resultsApi.getResult, { params })).game.homeScore;
  const page = await openApp({ path: `/game/${game.id}/result`, leagueId: league.id, user: staff });
  await fillScores(page, game, { 'Final score': [1, 0] });
  await staff.call(resultsApi.recordResult, { params, body: { homeScore: 3, awayScore: 2 } });

  await submitResult(page);
  await expect(page.getByRole('alertdialog')).toContainText('Alpha 3–2 Bravo was saved');
  await confirmDialog(page, 'Keep editing');
  await expect(getVisibleText(page, 'Nothing was changed.')).toBeVisible();
  expect(await getHomeScore()).toBe(3);

  await submitResult(page);
  await confirmDialog(page, 'Save mine');
  await expect.poll(getHomeScore).toBe(1);
});

test('a stale line-up replaces a newer choice for the same player only after asking', async ({ openApp, backend }) => {
  const { organiser, group, addMember, addDate, saveLineups } = await createTestGroup(backend);
  const [ana, ben, gameId] = [await addMember('Ana'), await addMember('Ben'), await addDate()];
  const getLineups = async () => (await organiser.call(pickupGamesApi.getAttendance, { params: { gameId } })).lineups;
  const page = await openApp({ path: `/pickup/${group.id}/teams/${gameId}`, user: organiser, prepare: muteSocket });
  await getButton(page, 'Add Ana').click();
  await saveLineups(gameId, [], [ana, ben]);

  await getButton(page, 'Save teams').click();
  await confirmDialog(page, 'Keep editing');
  await expect(getButton(page, 'Leave out Ben')).toBeVisible();
  expect((await getLineups()).home).toEqual([]);

  await getButton(page, 'Save teams').click();
  await confirmDialog(page, 'Save mine');
  await expect.poll(getLineups).toEqual({ home: [ana.playerId], away: [ben.playerId] });
});

test('a split typed offline edits the one that another organiser added meanwhile', async ({ openApp, backend }) => {
  const { organiser, group, params, addDate, saveLineups } = await createTestGroup(backend);
  const gameId = await addDate();
  await saveLineups(gameId, [organiser], []);
  const page = await openApp({ path: `/pickup/${group.id}/charge?gameId=${gameId}`, user: organiser });
  await getInput(page, 'Total (EUR)').fill('60');
  page.network.setOffline(true);
  await getButton(page, 'Save cost').click();
  await getVisibleText(page, "Can't reach Homestand").waitFor();
  const body = { period: 'Pitch hire', amount: '50', isSplit: true, gameId, playerIds: [organiser.playerId] };
  await organiser.call(pickupChargesApi.createCharge, { params, body });

  page.network.setOffline(false);
  await getButton(page, 'Save cost').click();
  await confirmDialog(page, 'Save mine');
  await expect
    .poll(async () => (await organiser.call(pickupChargesApi.listCharges, { params })).charges)
    .toMatchObject([{ period: 'Pitch hire', amountMinor: 6_000 }]);
});

test('an open list form shows a newer edit beside its typed text, and saves without asking', async ({
  openApp,
  backend,
}) => {
  const { staff, league, params } = await createTestLeague(backend);
  const saveVenues = (venues) => staff.call(leagueSetupApi.saveVenues, { params, body: { venues } });
  const [park] = (await saveVenues([{ name: 'Park', note: '' }])).venues;
  const page = await openApp({ path: `/league/${league.id}/manage/venues`, leagueId: league.id, user: staff });
  await getInput(page, 'Note for visitors').fill('Gate B');

  await saveVenues([
    { ...park, name: 'Mill Park' },
    { name: 'Hall', note: '' },
  ]);
  await expect(getInput(page, 'Name')).toHaveCount(2);
  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Keep editing');
  await getButton(page, 'Save venues').click();
  await expect
    .poll(async () => (await staff.call(leaguesApi.getLeague, { params })).venues)
    .toMatchObject([
      { name: 'Hall', note: '' },
      { name: 'Mill Park', note: 'Gate B' },
    ]);
});

test('a value that is cleared on another device leaves an open form, which keeps its focus', async ({
  openApp,
  backend,
}) => {
  const { staff, league, params, addPlayer } = await createTestLeague(backend);
  const { id: playerId } = await addPlayer('Alpha', 'Ana');
  const createBody = (value) => ({ name: 'Awards', isLowestFirst: false, values: [{ playerId, value }] });
  const { id: statisticId } = await staff.call(statisticsApi.createManualStatistic, { params, body: createBody(3) });
  const page = await openApp({
    path: `/league/${league.id}/statistic?statisticId=${statisticId}`,
    leagueId: league.id,
    user: staff,
  });
  await expect(getInput(page, 'Ana')).toHaveValue('3');
  await getInput(page, 'Name').fill('Fair play');

  await staff.call(statisticsApi.updateManualStatistic, { params: { ...params, statisticId }, body: createBody(null) });
  await expect(getInput(page, 'Ana')).toHaveValue('');
  await expect(getInput(page, 'Name')).toHaveValue('Fair play');
  await expect(getInput(page, 'Name')).toBeFocused();
});

test('typed text stays when another device deletes the post', async ({ openApp, backend }) => {
  const { staff, league, params } = await createTestLeague(backend);
  const { id: postId } = await staff.call(postsApi.createPost, { params, body: { title: 'Season opens' } });
  const page = await openApp({
    path: `/league/${league.id}/posts/edit?postId=${postId}`,
    leagueId: league.id,
    user: staff,
  });
  await getInput(page, 'Title').fill('Season opens on Sunday');
  await staff.call(postsApi.deletePost, { params: { ...params, postId } });

  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(getVisibleText(page, "That isn't here any more.")).toBeVisible();
  await expect(getInput(page, 'Title')).toHaveValue('Season opens on Sunday');
});
