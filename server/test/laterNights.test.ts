import { expect, test } from 'vitest';
import { gamesApi } from '@homestand/domain/api/games';
import { resultsApi } from '@homestand/domain/api/results';
import { computeNightResult } from '@homestand/domain/sports/bowling/night';
import { startTestBackend } from './support/backend.ts';
import { getInstantFromNow } from './support/leagues.ts';
import { fetchTable, formatPoints } from './support/standings.ts';
import { createStatisticsLeague } from './support/statistics.ts';

const backend = await startTestBackend();
const createStats = (pins, handicap, isAbsent = 0) => ({ game1: pins, game2: pins, game3: pins, handicap, isAbsent });

/** Two nights of Ana (home) against Ben, with a handicap of 90% of 220. */
async function createFixture() {
  const testLeague = await createStatisticsLeague(
    backend,
    'bowling',
    { Alpha: ['Ana'], Bravo: ['Ben'] },
    { teamNames: ['Alpha', 'Bravo'], settings: { handicapPercent: 90, handicapBase: 220 } },
  );
  const { staff, league, addGame, recordResult, createLines } = testLeague;
  return {
    ...testLeague,
    firstNight: await addGame('Alpha', 'Bravo', { startAt: getInstantFromNow(-14) }),
    secondNight: await addGame('Alpha', 'Bravo', { startAt: getInstantFromNow(-7) }),
    recordNight: (game, Ana, Ben) =>
      recordResult(game, {
        ...computeNightResult({ home: [Ana], away: [Ben] }, league.settings),
        statLines: createLines({ Ana, Ben }),
      }),
    callForGame: (endpoint, game) => staff.call(endpoint, { params: { gameId: game.id } }),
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

test.each([
  ['resetting', resultsApi.resetGame],
  ['deleting', gamesApi.deleteGame],
])('a night entered late gives later nights their handicap, and %s it removes that', async (_action, endpoint) => {
  const { firstNight, secondNight, recordNight, callForGame } = await createFixture();
  const getFirstGamePins = async () => (await callForGame(gamesApi.getGame, secondNight)).periodScores[0];
  await recordNight(secondNight, createStats(160, 0), createStats(200, 0));
  await recordNight(firstNight, createStats(166, 0), createStats(200, 0));
  expect(await getFirstGamePins()).toEqual([208, 218]);
  await callForGame(endpoint, firstNight);
  expect(await getFirstGamePins()).toEqual([160, 200]);
});
