import { expect, test } from 'vitest';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { startTestBackend } from './support/backend.ts';
import { createTestLeague } from './support/leagues.ts';
import { startEmptySeason } from './support/seasons.ts';
import { fetchTable, formatPoints } from './support/standings.ts';
import { createStatisticsLeague } from './support/statistics.ts';

const backend = await startTestBackend();

test('a change of points applies to one season only', async () => {
  const testLeague = await createTestLeague(backend, { teamNames: ['Alpha', 'Bravo'] });
  const { staff, league, params } = testLeague;
  const query = { seasonId: league.currentSeasonId };
  await testLeague.addResult('Alpha', 'Bravo', 1, 0);
  await startEmptySeason(backend, league);

  await staff.call(tableSettingsApi.updateRules, { params, body: { standingsRules: { pointsForWin: 2 } } });
  expect(formatPoints(await fetchTable(testLeague, query))).toBe('Alpha 3, Bravo 0');
  await staff.call(tableSettingsApi.updateRules, { params, query, body: { standingsRules: { pointsForWin: 4 } } });
  expect(formatPoints(await fetchTable(testLeague, query))).toBe('Alpha 4, Bravo 0');
  expect((await staff.call(leaguesApi.getLeague, { params })).standingsRules.pointsForWin).toBe(2);
});

test("staff cannot change the rules of another league's season", async () => {
  const { staff, params } = await createTestLeague(backend, { teamNames: [] });
  const { league: otherLeague } = await createTestLeague(backend, { teamNames: [] });
  const request = staff.call(tableSettingsApi.updateRules, {
    params,
    query: { seasonId: otherLeague.currentSeasonId },
    body: { standingsRules: { pointsForWin: 2 } },
  });
  await expect(request).rejects.toMatchObject({ status: 404 });
});

test('a past season keeps its innings for ERA and its forfeit score for corrections', async () => {
  const { staff, league, params, addGame, addResult, recordResult, createLines, listLeaders } =
    await createStatisticsLeague(backend, 'baseball', { Alpha: ['Ana'] });
  await addResult('Alpha', 'Bravo', 3, 2, {
    statLines: createLines({ Ana: { outsPitched: 10, runsAllowed: 2, earnedRuns: 2 } }),
  });
  const unplayedGame = await addGame('Charlie', 'Delta');
  await startEmptySeason(backend, league);
  await staff.call(tableSettingsApi.updateRules, { params, body: { settings: { periodCount: 7, forfeitScore: 7 } } });

  expect(await listLeaders('earnedRunAverage', { seasonId: league.currentSeasonId })).toEqual(['1 Ana 5.40']);
  expect(await recordResult(unplayedGame, { forfeitedBy: 'away' })).toMatchObject({ homeScore: 9, awayScore: 0 });
});
