import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { eventsApi } from '@homestand/domain/api/events';
import { gamesApi } from '@homestand/domain/api/games';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { resultsApi } from '@homestand/domain/api/results';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { getResultNote } from '@homestand/domain/games/gameLabels';
import { computeNightResult } from '@homestand/domain/sports/bowling/night';
import { startTestBackend } from './support/backend.ts';
import { createTestBracket } from './support/brackets.ts';
import { getInstantFromNow } from './support/leagues.ts';
import { fetchTable, formatPoints } from './support/standings.ts';
import { createStatisticsLeague } from './support/statistics.ts';

const backend = await startTestBackend();
const createStats = (pins, handicap, isAbsent = 0) => ({ game1: pins, game2: pins, game3: pins, handicap, isAbsent });

/** Two nights of Ana (home), the second against Ben, with a handicap of 90% of 220. */
async function createFixture(firstOpponent = 'Bravo') {
  const testLeague = await createStatisticsLeague(
    backend,
    'bowling',
    { Alpha: ['Ana'], Bravo: ['Ben'] },
    {
      teamNames: [...new Set(['Alpha', 'Bravo', firstOpponent])],
      settings: { handicapPercent: 90, handicapBase: 220 },
    },
  );
  const { staff, league, addGame, recordResult, createLines } = testLeague;
  return {
    ...testLeague,
    firstNight: await addGame('Alpha', firstOpponent, { startAt: getInstantFromNow(-14) }),
    secondNight: await addGame('Alpha', 'Bravo', { startAt: getInstantFromNow(-7) }),
    recordNight: (game, Ana, Ben) =>
      recordResult(game, {
        ...computeNightResult({ home: [Ana], away: [Ben] }, league.settings),
        statLines: createLines(game.awayTeam.name === 'Bravo' ? { Ana, Ben } : { Ana }),
      }),
    callForGame: (endpoint, game, body) => staff.call(endpoint, { params: { gameId: game.id }, body }),
    callForTeam: (endpoint, name, body) =>
      staff.call(endpoint, { params: { teamId: testLeague.teams[name].id }, body }),
    getFirstGamePins: async (game) =>
      (await staff.call(gamesApi.getGame, { params: { gameId: game.id } })).periodScores[0],
  };
}

test('correcting an earlier night recalculates the handicap, pins and points of a later one', async () => {
  const fixture = await createFixture();
  const { firstNight, secondNight, recordNight, callForGame } = fixture;
  await recordNight(firstNight, createStats(116, 0), createStats(200, 0));
  await recordNight(secondNight, createStats(160, 93), createStats(200, 18));
  expect(formatPoints(await fetchTable(fixture))).toBe('Bravo 4, Alpha 4');

  await recordNight(firstNight, createStats(166, 0), createStats(200, 0));
  expect(await callForGame(resultsApi.getResult, secondNight)).toMatchObject({
    game: { periodScores: Array(3).fill([208, 218]) },
    statLines: [{ stats: createStats(160, 48) }, { stats: createStats(200, 18) }],
  });
  expect(formatPoints(await fetchTable(fixture))).toBe('Bravo 8, Alpha 0');
  expect(await callForGame(resultsApi.getResultHistory, secondNight)).toMatchObject({
    mismatches: [],
    entries: [
      { source: 'averageChange', previousResult: { homeScore: 4 }, result: { homeScore: 0 } },
      { source: 'form' },
    ],
  });
});

test('an absent score follows the corrected average, and an overtyped handicap is kept', async () => {
  const { firstNight, secondNight, recordNight, callForGame } = await createFixture();
  await recordNight(firstNight, createStats(116, 0), createStats(200, 0));
  await recordNight(secondNight, createStats(106, 93, 1), createStats(200, 5));
  await recordNight(firstNight, createStats(166, 0), createStats(150, 0));
  expect(await callForGame(resultsApi.getResult, secondNight)).toMatchObject({
    game: { periodScores: Array(3).fill([204, 205]) },
    statLines: [{ stats: createStats(156, 48, 1) }, { stats: createStats(200, 5) }],
  });
});

test('a manual handicap is kept when it equals the computed one', async () => {
  const { firstNight, secondNight, recordNight, getFirstGamePins } = await createFixture();
  await recordNight(firstNight, createStats(166, 0), createStats(166, 0));
  await recordNight(secondNight, { ...createStats(160, 48), isHandicapManual: 1 }, createStats(150, 48));
  await recordNight(firstNight, createStats(200, 0), createStats(200, 0));
  expect(await getFirstGamePins(secondNight)).toEqual([160 + 48, 150 + 18]);
});

test.each([
  ['resetting', resultsApi.resetGame],
  ['deleting', gamesApi.deleteGame],
])('a night entered late gives later nights their handicap, and %s it removes that', async (_action, endpoint) => {
  const { firstNight, secondNight, recordNight, callForGame, getFirstGamePins } = await createFixture();
  await recordNight(secondNight, createStats(160, 0), createStats(200, 0));
  await recordNight(firstNight, createStats(166, 0), createStats(200, 0));
  expect(await getFirstGamePins(secondNight)).toEqual([208, 218]);
  await callForGame(endpoint, firstNight);
  expect(await getFirstGamePins(secondNight)).toEqual([160, 200]);
});

test("voiding, reinstating and deleting a team recalculate its opponents' later nights", async () => {
  const { firstNight, secondNight, recordNight, callForTeam, getFirstGamePins } = await createFixture('Charlie');
  await recordNight(firstNight, createStats(166, 0), createStats(200, 0));
  await recordNight(secondNight, createStats(160, 48), createStats(200, 0));
  await callForTeam(tableSettingsApi.withdrawTeam, 'Charlie', { mode: 'voidAll' });
  expect(await getFirstGamePins(secondNight)).toEqual([160, 200]);
  await callForTeam(tableSettingsApi.reinstateTeam, 'Charlie');
  expect(await getFirstGamePins(secondNight)).toEqual([208, 200]);
  await callForTeam(leagueSetupApi.deleteTeam, 'Charlie');
  expect(await getFirstGamePins(secondNight)).toEqual([160, 200]);
});

test('a voided night comes back with the handicap of a correction that was made meanwhile', async () => {
  const { firstNight, secondNight, recordNight, callForTeam, callForGame } = await createFixture('Charlie');
  await recordNight(firstNight, createStats(166, 0), createStats(200, 0));
  await recordNight(secondNight, createStats(160, 48), createStats(200, 0));
  await callForTeam(tableSettingsApi.withdrawTeam, 'Bravo', { mode: 'voidAll' });
  await recordNight(firstNight, createStats(200, 0), createStats(200, 0));
  expect((await callForGame(gamesApi.getGame, secondNight)).status).toBe('cancelled');
  await callForTeam(tableSettingsApi.reinstateTeam, 'Bravo');
  expect(await callForGame(resultsApi.getResult, secondNight)).toMatchObject({
    game: { outcome: 'away', periodScores: Array(3).fill([178, 200]) },
    statLines: [{ stats: createStats(160, 18) }, { stats: createStats(200, 0) }],
  });
});

test('moving a played night past another recalculates both', async () => {
  const { firstNight, secondNight, recordNight, callForGame, getFirstGamePins } = await createFixture();
  await recordNight(firstNight, createStats(166, 0), createStats(200, 0));
  await recordNight(secondNight, createStats(160, 48), createStats(200, 18));
  const movedNight = await callForGame(scheduleApi.updateGame, firstNight, { startAt: getInstantFromNow(-2) });
  expect(movedNight.periodScores[0]).toEqual([166 + 54, 200 + 18]);
  expect(await getFirstGamePins(secondNight)).toEqual([160, 200]);
});

test('a recalculated knockout game sends its new winner through', async () => {
  const fixture = await createFixture('Charlie');
  const { firstNight, recordNight, teams } = fixture;
  await recordNight(firstNight, createStats(116, 0), createStats(200, 0));
  const { findGame } = await createTestBracket(fixture, {
    entrantIds: [teams.Charlie.id, teams.Alpha.id, teams.Bravo.id],
  });
  await recordNight(await findGame(3), createStats(160, 93), createStats(200, 0));
  expect((await findGame(1)).awayTeam.name).toBe('Alpha');
  await recordNight(firstNight, createStats(216, 0), createStats(200, 0));
  expect((await findGame(1)).awayTeam.name).toBe('Bravo');
});

test('a knockout game that becomes level keeps its winner, until staff or a later correction change it', async () => {
  const fixture = await createFixture('Charlie');
  const { firstNight, recordNight, recordResult, callForGame, teams } = fixture;
  await recordNight(firstNight, createStats(116, 0), createStats(200, 0));
  const { findGame } = await createTestBracket(fixture, {
    entrantIds: [teams.Charlie.id, teams.Alpha.id, teams.Bravo.id],
  });
  const semiFinal = await findGame(3);
  await recordNight(semiFinal, createStats(152, 93), createStats(200, 0));

  await recordNight(firstNight, createStats(166, 0), createStats(200, 0));
  const levelScore = { homeScore: 2, awayScore: 2 };
  expect(await callForGame(resultsApi.getResultHistory, semiFinal)).toMatchObject({
    mismatches: [],
    entries: [{ source: 'averageChange', result: { ...levelScore, resultDetails: { winner: 'home' } } }, {}],
  });
  expect(getResultNote(await findGame(3))).toBe('Tiebreak');
  expect((await findGame(1)).awayTeam.name).toBe('Alpha');

  await expect(recordResult(semiFinal, { ...levelScore, resultDetails: {} })).rejects.toThrow('needs a winner');
  await recordResult(semiFinal, { ...levelScore, resultDetails: { winner: 'away' } });
  expect((await findGame(1)).awayTeam.name).toBe('Bravo');

  await recordNight(firstNight, createStats(160, 0), createStats(200, 0));
  expect(await findGame(3)).toMatchObject({ homeScore: 4, periodScores: Array(3).fill([152 + 54, 200]) });
  expect(getResultNote(await findGame(3))).toBeNull();
  expect((await findGame(1)).awayTeam.name).toBe('Alpha');
});

test('a league night may be level, and takes no tiebreak winner', async () => {
  const { firstNight, recordResult } = await createFixture();
  const levelScore = { homeScore: 2, awayScore: 2 };
  expect((await recordResult(firstNight, levelScore)).outcome).toBe('draw');
  await expect(recordResult(firstNight, { ...levelScore, resultDetails: { winner: 'home' } })).rejects.toThrow('only');
});

test('a night that was scored live is recalculated, and a timeline edit keeps the new values', async () => {
  const { firstNight, secondNight, recordNight, callForGame, createLines, getFirstGamePins } = await createFixture();
  const [ana, ben] = createLines({ Ana: {}, Ben: {} });
  await recordNight(firstNight, createStats(220, 0), createStats(200, 0));
  const balls = Array.from({ length: 20 }, () => ({ ...ana, id: randomUUID(), type: 'frame', value: 4 }));
  const absence = { ...ben, id: randomUUID(), type: 'absence', value: 190 };
  await callForGame(eventsApi.addEvents, secondNight, { events: [...balls, absence] });
  await callForGame(eventsApi.finishGame, secondNight, {});
  await recordNight(firstNight, createStats(166, 0), createStats(160, 0));
  expect(await getFirstGamePins(secondNight)).toEqual([80 + 48, 150 + 54]);

  const correction = { ...balls[0], id: randomUUID(), targetId: balls[0].id, value: 5 };
  await callForGame(eventsApi.correctEvents, secondNight, { events: [correction] });
  expect(await getFirstGamePins(secondNight)).toEqual([81 + 48, 150 + 54]);
  expect((await callForGame(resultsApi.getResultHistory, secondNight)).mismatches).toEqual([]);
});
