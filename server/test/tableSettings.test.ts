import { describe, expect, test } from 'vitest';
import { gamesApi } from '@homestand/domain/api/games';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { startTestBackend } from './support/backend.ts';
import { createScorer } from './support/events.ts';
import { createTestLeague, getInstantFromNow } from './support/leagues.ts';
import { fetchTable, formatPoints } from './support/standings.ts';

const backend = await startTestBackend();
const teamNames = ['Alpha', 'Bravo', 'Charlie'];

test('changed points and tiebreakers apply to results already entered', async () => {
  const testLeague = await createTestLeague(backend, { teamNames });
  const { staff, params, addResult } = testLeague;
  await addResult('Alpha', 'Bravo', 1, 0);
  await addResult('Bravo', 'Charlie', 5, 0);
  expect(formatPoints(await fetchTable(testLeague))).toBe('Bravo 3, Alpha 3, Charlie 0');
  const standingsRules = { pointsForWin: 2, tiebreakers: ['headToHeadPoints'] };
  await staff.call(tableSettingsApi.updateRules, { params, body: { standingsRules } });
  expect(formatPoints(await fetchTable(testLeague))).toBe('Alpha 2, Bravo 2, Charlie 0');
});

test.each([
  ['volleyball', 'settings', 'periodCount', 4],
  ['football', 'settings', 'handicapPercent', 90],
  ['football', 'standingsRules', 'pointsForWin', 1],
  ['football', 'standingsRules', 'tiebreakers', ['periodScoreFor']],
  ['football', 'standingsRules', 'tiebreakers', ['wins', 'wins']],
])('%s refuses %s.%s = %j, at creation and later', async (sport, part, field, value) => {
  const body = { [part]: { [field]: value } };
  const expectedError = { status: 400, fieldErrors: { [`${part}.${field}`]: expect.any(String) } };
  await expect(createTestLeague(backend, { sport, ...body })).rejects.toMatchObject(expectedError);
  const { staff, params } = await createTestLeague(backend, { sport, teamNames: [] });
  await expect(staff.call(tableSettingsApi.updateRules, { params, body })).rejects.toMatchObject(expectedError);
});

test('an adjustment can be added, changed and removed, through its own team only', async () => {
  const testLeague = await createTestLeague(backend, { teamNames });
  const { staff, teams } = testLeague;
  const teamId = teams.Alpha.id;
  const { id } = await staff.call(tableSettingsApi.createAdjustment, {
    params: { teamId },
    body: { points: -3, reason: 'Late fees' },
  });
  expect(formatPoints(await fetchTable(testLeague))).toBe('Bravo 0, Charlie 0, Alpha -3');

  const params = { teamId, adjustmentId: id };
  const body = { points: -1, reason: 'Reduced on appeal' };
  await staff.call(tableSettingsApi.updateAdjustment, { params, body });
  await staff.call(tableSettingsApi.deleteAdjustment, { params: { ...params, teamId: teams.Bravo.id } });
  expect((await fetchTable(testLeague)).adjustments).toEqual([{ id, teamId, ...body }]);
  await staff.call(tableSettingsApi.deleteAdjustment, { params });
  expect(formatPoints(await fetchTable(testLeague))).toBe('Alpha 0, Bravo 0, Charlie 0');
});

test('a sport without points refuses an adjustment', async () => {
  const { staff, teams } = await createTestLeague(backend, { sport: 'basketball' });
  const request = staff.call(tableSettingsApi.createAdjustment, {
    params: { teamId: teams.Alpha.id },
    body: { points: -1, reason: 'Late fees' },
  });
  await expect(request).rejects.toMatchObject({ fieldErrors: { points: "This sport's table has no points." } });
});

test('only teams that share a rank can be ordered by hand, and the decision can be removed', async () => {
  const testLeague = await createTestLeague(backend, { teamNames });
  const { staff, params, teams } = testLeague;
  await testLeague.addResult('Alpha', 'Bravo', 1, 1);
  const settleTie = (...names) =>
    staff.call(tableSettingsApi.createTieDecision, {
      params,
      body: { teamIds: names.map((name) => teams[name].id), reason: 'Coin toss' },
    });
  await expect(settleTie('Charlie', 'Alpha')).rejects.toMatchObject({ code: 'teams_not_tied' });
  const decision = await settleTie('Bravo', 'Alpha');
  expect(formatPoints(await fetchTable(testLeague))).toBe('Bravo 1, Alpha 1, Charlie 0');
  await staff.call(tableSettingsApi.deleteTieDecision, { params: { ...params, decisionId: decision.id } });
  expect((await fetchTable(testLeague)).rows.map((row) => row.rank)).toEqual([1, 1, 3]);
});

describe('withdrawals', () => {
  async function createFixture() {
    const testLeague = await createTestLeague(backend, { teamNames });
    const { staff, params, teams, addGame, addResult } = testLeague;
    await addResult('Alpha', 'Bravo', 2, 1, { startAt: getInstantFromNow(-7) });
    const postponedGame = await addGame('Alpha', 'Charlie', { startAt: getInstantFromNow(-1) });
    await staff.call(scheduleApi.updateGame, { params: { gameId: postponedGame.id }, body: { status: 'postponed' } });
    return {
      ...testLeague,
      nextGame: await addGame('Bravo', 'Alpha', { startAt: getInstantFromNow(7) }),
      withdrawTeam: (name, mode) =>
        staff.call(tableSettingsApi.withdrawTeam, { params: { teamId: teams[name].id }, body: { mode } }),
      reinstateTeam: (name) => staff.call(tableSettingsApi.reinstateTeam, { params: { teamId: teams[name].id } }),
      async listGameStates() {
        const { games } = await staff.call(gamesApi.listLeagueGames, { params });
        return games.map((game) => (game.status === 'final' ? `${game.homeScore}-${game.awayScore}` : game.status));
      },
    };
  }
  const INITIAL_STATES = ['2-1', 'postponed', 'scheduled'];

  test('either choice applies, can replace the other, and is undone by reinstating', async () => {
    const fixture = await createFixture();
    await fixture.withdrawTeam('Alpha', 'voidAll');
    expect(await fixture.listGameStates()).toEqual(['cancelled', 'cancelled', 'cancelled']);
    expect((await fetchTable(fixture)).rows).toMatchObject([
      { teamName: 'Bravo', gamesPlayed: 0 },
      { teamName: 'Charlie' },
      { teamName: 'Alpha', rank: 3, gamesPlayed: 0, withdrawalMode: 'voidAll' },
    ]);
    await fixture.withdrawTeam('Alpha', 'forfeitRemaining');
    expect(await fixture.listGameStates()).toEqual(['2-1', '0-3', '3-0']);
    expect(formatPoints(await fetchTable(fixture))).toBe('Charlie 3, Bravo 3, Alpha 3');
    await fixture.reinstateTeam('Alpha');
    expect(await fixture.listGameStates()).toEqual(INITIAL_STATES);
  });

  test('a game between two withdrawn teams follows whichever is still withdrawn', async () => {
    const { withdrawTeam, reinstateTeam, listGameStates } = await createFixture();
    await withdrawTeam('Alpha', 'forfeitRemaining');
    await withdrawTeam('Bravo', 'forfeitRemaining');
    expect(await listGameStates()).toEqual(['2-1', '0-3', '0-0']);
    await reinstateTeam('Alpha');
    expect(await listGameStates()).toEqual(['2-1', 'postponed', '0-3']);
    await reinstateTeam('Bravo');
    expect(await listGameStates()).toEqual(INITIAL_STATES);
  });

  test('reinstating keeps a result that staff entered after the withdrawal', async () => {
    const { withdrawTeam, reinstateTeam, listGameStates, recordResult, nextGame } = await createFixture();
    await withdrawTeam('Alpha', 'forfeitRemaining');
    await recordResult(nextGame, { homeScore: 4, awayScore: 4 });
    await reinstateTeam('Alpha');
    expect(await listGameStates()).toEqual(['2-1', 'postponed', '4-4']);
  });

  test.each([
    ['forfeitRemaining', '3-0'],
    ['voidAll', 'cancelled'],
  ])('%s applies to a game scheduled after the withdrawal', async (mode, expectedState) => {
    const { withdrawTeam, reinstateTeam, listGameStates, addGame } = await createFixture();
    await withdrawTeam('Alpha', mode);
    await addGame('Charlie', 'Alpha', { startAt: getInstantFromNow(14) });
    await addGame('Charlie', 'Bravo', { startAt: getInstantFromNow(21) });
    expect((await listGameStates()).slice(3)).toEqual([expectedState, 'scheduled']);
    await reinstateTeam('Alpha');
    expect(await listGameStates()).toEqual([...INITIAL_STATES, 'scheduled', 'scheduled']);
  });

  test('a team with a game in play cannot withdraw', async () => {
    const { staff, withdrawTeam, nextGame } = await createFixture();
    await createScorer(staff, nextGame).addEvents({ type: 'goal', teamId: nextGame.homeTeamId, minute: 3 });
    await expect(withdrawTeam('Alpha', 'voidAll')).rejects.toMatchObject({ code: 'game_in_play' });
  });
});
