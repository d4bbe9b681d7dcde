import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { standingsApi } from '@homestand/domain/api/standings';
import { getTeamStandings } from '../src/standings/service.ts';
import { startTestBackend } from './support/backend.ts';
import { createTestLeague, getInstantFromNow } from './support/leagues.ts';
import { fetchTable, formatPoints } from './support/standings.ts';

const backend = await startTestBackend();

test('rank, record and form of teams in several leagues take one query', async () => {
  const football = await createTestLeague(backend);
  const baseball = await createTestLeague(backend, { sport: 'baseball' });
  await football.addResult('Alpha', 'Bravo', 1, 1, { startAt: getInstantFromNow(-2) });
  await football.addResult('Charlie', 'Alpha', 0, 2, { startAt: getInstantFromNow(-1) });
  await baseball.addResult('Alpha', 'Bravo', 9, 2);

  const teamIds = [football.teams.Alpha.id, baseball.teams.Bravo.id];
  const initialQueryCount = backend.getQueryCount();
  const standings = await getTeamStandings(backend.context.database, teamIds);
  expect(backend.getQueryCount() - initialQueryCount).toBe(1);
  expect(teamIds.map((teamId) => standings.get(teamId))).toMatchObject([
    { rank: 1, teamCount: 4, points: 4, record: '1-1-0', form: ['draw', 'win'], divisionName: 'First Division' },
    { rank: 4, record: '0-1', form: ['loss'] },
  ]);
  expect((await fetchTable(baseball)).rows[0]).not.toHaveProperty('points');
});

test('knockout, postponed and cancelled games do not count, and a game across divisions counts in both', async () => {
  const testLeague = await createTestLeague(backend, { teamNames: ['Alpha', 'Bravo'] });
  const { staff, addGame, addResult, addDivision } = testLeague;
  const secondDivision = await addDivision('Second Division', ['Echo']);
  await addResult('Bravo', 'Echo', 2, 2);
  await addResult('Alpha', 'Bravo', 5, 0, { isKnockout: true });
  for (const status of ['postponed', 'cancelled']) {
    await staff.call(scheduleApi.updateGame, {
      params: { gameId: (await addGame('Alpha', 'Bravo')).id },
      body: { status },
    });
  }
  expect(formatPoints(await fetchTable(testLeague))).toBe('Bravo 1, Alpha 0');
  expect(formatPoints(await fetchTable(testLeague, { divisionId: secondDivision.id }))).toBe('Echo 1');
});

test("another league's division or season is not found", async () => {
  const { params } = await createTestLeague(backend);
  const { league, division } = await createTestLeague(backend);
  for (const query of [{ divisionId: division.id }, { seasonId: league.currentSeasonId }]) {
    await expect(backend.guest.call(standingsApi.getStandings, { params, query })).rejects.toMatchObject({
      status: 404,
    });
  }
});

test('no read after a committed result is stale, with other reads in flight', async () => {
  const testLeague = await createTestLeague(backend);
  const game = await testLeague.addGame('Alpha', 'Bravo');
  for (let homeScore = 1; homeScore <= 25; homeScore++) {
    const concurrentReads = [1, 2, 3].map(() => fetchTable(testLeague));
    await testLeague.recordResult(game, { homeScore, awayScore: 0 });
    expect((await fetchTable(testLeague)).rows[0].scoreFor).toBe(homeScore);
    await Promise.all(concurrentReads);
  }
});

test('corrected results give the same table as right first entries', async () => {
  const pairings = [
    ['Alpha', 'Bravo'],
    ['Bravo', 'Charlie'],
    ['Charlie', 'Alpha'],
  ];
  const resultArbitrary = fc.oneof(
    fc.record({ homeScore: fc.nat(3), awayScore: fc.nat(3) }),
    fc.record({ forfeitedBy: fc.constantFrom('home', 'away', 'both') }),
  );

  /** Records each game's results in order, and returns the rows without their ids. */
  async function buildRows(resultsByGame) {
    const testLeague = await createTestLeague(backend);
    for (const [index, results] of resultsByGame.entries()) {
      const game = await testLeague.addGame(...pairings[index], { startAt: getInstantFromNow(index - 5) });
      for (const result of results) await testLeague.recordResult(game, result);
    }
    return (await fetchTable(testLeague)).rows.map((row) => ({ ...row, teamId: null, team: null }));
  }

  await fc.assert(
    fc.asyncProperty(
      fc.tuple(...pairings.map(() => fc.array(resultArbitrary, { minLength: 2, maxLength: 3 }))),
      async (resultsByGame) => {
        const expectedRows = await buildRows(resultsByGame.map((results) => results.slice(-1)));
        expect(await buildRows(resultsByGame)).toEqual(expectedRows);
      },
    ),
    { numRuns: 10 },
  );
});
