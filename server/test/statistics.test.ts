import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { statisticsApi } from '@homestand/domain/api/statistics';
import { findStatMismatches } from '@homestand/domain/statistics/validateStatLines';
import { generateStatLines } from '../../dev/demo/generateStatLines.ts';
import { createRandom } from '../../dev/demo/random.ts';
import { getBoxScore } from '../src/statistics/boxScore.ts';
import { startTestBackend } from './support/backend.ts';
import { getInstantFromNow } from './support/leagues.ts';
import { startEmptySeason } from './support/seasons.ts';
import { createStatisticsLeague } from './support/statistics.ts';

const backend = await startTestBackend();
const { guest, context } = backend;

/** Each row as an object of cell texts by column key. */
function readRows({ columns, rows }) {
  return rows.map(({ cells, player, ...row }) => ({
    name: player?.name,
    ...row,
    ...Object.fromEntries(columns.map(({ key }, index) => [key, cells[index].text])),
  }));
}

const readFigures = (figures) => Object.fromEntries(figures.map(({ key, text }) => [key, text]));
const getTeamStatistics = (team) => guest.call(statisticsApi.getTeamStatistics, { params: { teamId: team.id } });

describe('leaders', () => {
  test('equal values share a rank and are listed by name', async () => {
    const { addResult, createLines, listLeaders, params } = await createStatisticsLeague(backend, 'football', {
      Alpha: ['Zoe', 'Ana', 'Eva', 'Ida', 'Uma'],
    });
    const statLines = createLines({
      Zoe: { goals: 2 },
      Ana: { goals: 2 },
      Eva: { goals: 3 },
      Ida: { goals: 1 },
      Uma: {},
    });
    await addResult('Alpha', 'Bravo', 8, 0, { statLines });
    expect(await listLeaders('goals')).toEqual(['1 Eva 3', '2 Ana 2', '2 Zoe 2', '4 Ida 1']);

    const { tables } = await guest.call(statisticsApi.getLeaders, { params });
    expect(tables[0]).toMatchObject({ key: 'goals', rowCount: 4, rows: { length: 3 } });
    expect(tables.map(({ key }) => key)).not.toContain('redCards');
  });

  test("a transfer adds up in the leader table and splits between the teams' pages", async () => {
    const { addResult, createLines, listLeaders, teams, players } = await createStatisticsLeague(backend, 'football', {
      Alpha: ['Ana'],
    });
    await addResult('Alpha', 'Charlie', 2, 0, {
      statLines: createLines({ Ana: { goals: 2 } }),
      startAt: getInstantFromNow(-7),
    });
    await context.database.execute(sql`UPDATE players SET team_id = ${teams.Bravo.id} WHERE id = ${players.Ana.id}`);
    players.Ana.teamId = teams.Bravo.id;
    await addResult('Delta', 'Bravo', 1, 1, { statLines: createLines({ Ana: { goals: 1 } }) });

    expect(await listLeaders('goals')).toEqual(['1 Ana 3']);
    expect(readRows((await getTeamStatistics(teams.Alpha)).tables[0])).toMatchObject([
      { goals: '2', note: 'Left the team' },
    ]);
    expect(readRows((await getTeamStatistics(teams.Bravo)).tables[0])).toMatchObject([{ goals: '1', note: null }]);

    const page = await guest.call(statisticsApi.getPlayerStatistics, { params: { playerId: players.Ana.id } });
    expect(page.team.name).toBe('Bravo');
    expect(readFigures(page.totals[0].figures)).toMatchObject({ appearances: '2', goals: '3' });
    expect(readRows(page.gameLogs[0])).toMatchObject([
      { opponent: { name: 'Delta' }, side: 'away', result: 'draw', goals: '1' },
      { opponent: { name: 'Charlie' }, side: 'home', result: 'win', goals: '2' },
    ]);
  });

  test('a game between divisions counts for each player in their own', async () => {
    const league = await createStatisticsLeague(backend, 'football', { Alpha: ['Ana'] });
    const secondDivision = await league.addDivision('Second Division', ['Echo']);
    league.players.Eva = await league.addPlayer('Echo', 'Eva');
    await league.addResult('Alpha', 'Echo', 2, 1, {
      statLines: league.createLines({ Ana: { goals: 2 }, Eva: { goals: 1 } }),
    });
    expect(await league.listLeaders('goals', { divisionId: league.division.id })).toEqual(['1 Ana 2']);
    expect(await league.listLeaders('goals', { divisionId: secondDivision.id })).toEqual(['1 Eva 1']);
    expect(await league.listLeaders('goals')).toEqual(['1 Ana 2', '2 Eva 1']);
  });

  test("a rate leader has played half the team's games, not counting forfeits", async () => {
    const { addResult, createLines, listLeaders } = await createStatisticsLeague(backend, 'basketball', {
      Alpha: ['Ana', 'Eva'],
    });
    await addResult('Alpha', 'Bravo', 50, 40, { statLines: createLines({ Ana: { points: 10 }, Eva: { points: 40 } }) });
    await addResult('Alpha', 'Charlie', 50, 40, { statLines: createLines({ Ana: { points: 15 } }) });
    await addResult('Alpha', 'Delta', undefined, undefined, { forfeitedBy: 'away' });
    expect(await listLeaders('pointsPerGame')).toEqual(['1 Eva 40.0', '2 Ana 12.5']);
    await addResult('Bravo', 'Alpha', 50, 40);
    expect(await listLeaders('pointsPerGame')).toEqual(['1 Ana 12.5']);
    expect(await listLeaders('points')).toEqual(['1 Eva 40', '2 Ana 25']);
  });

  test('the lowest ERA leads, and a pitcher without an out has none', async () => {
    const { addResult, createLines, listLeaders } = await createStatisticsLeague(backend, 'softball', {
      Alpha: ['Ana', 'Eva', 'Ida'],
    });
    const statLines = createLines({
      Ana: { outsPitched: 10, runsAllowed: 2, earnedRuns: 2 },
      Eva: { outsPitched: 11 },
      Ida: { outsPitched: 0, runsAllowed: 1, earnedRuns: 1 },
    });
    await addResult('Alpha', 'Bravo', 5, 3, { statLines });
    expect(await listLeaders('earnedRunAverage')).toEqual(['1 Eva 0.00', '2 Ana 4.20']);
  });

  test('a result corrected to a forfeit leaves no statistics', async () => {
    const { addResult, recordResult, createLines, listLeaders, teams } = await createStatisticsLeague(
      backend,
      'football',
      { Alpha: ['Ana'] },
    );
    const game = await addResult('Alpha', 'Bravo', 1, 0, { statLines: createLines({ Ana: { goals: 1 } }) });
    expect(await listLeaders('goals')).toHaveLength(1);
    await recordResult(game, { forfeitedBy: 'away' });
    expect(await listLeaders('goals')).toEqual([]);
    expect(await getTeamStatistics(teams.Alpha)).toMatchObject({ gameCount: 0, forfeitCount: 1, figures: [] });
  });

  test('knockout games are counted apart, and by default only when there are no others', async () => {
    const { addResult, createLines, listLeaders } = await createStatisticsLeague(backend, 'football', {
      Alpha: ['Ana'],
    });
    await addResult('Alpha', 'Bravo', 3, 0, { statLines: createLines({ Ana: { goals: 3 } }), isKnockout: true });
    expect(await listLeaders('goals')).toEqual(['1 Ana 3']);
    await addResult('Alpha', 'Bravo', 1, 0, { statLines: createLines({ Ana: { goals: 1 } }) });
    expect(await listLeaders('goals')).toEqual(['1 Ana 1']);
    expect(await listLeaders('goals', { stage: 'knockout' })).toEqual(['1 Ana 3']);
  });

  test('a past season is read by its id or by one of its divisions', async () => {
    const { addResult, createLines, listLeaders, league, division } = await createStatisticsLeague(
      backend,
      'football',
      { Alpha: ['Ana'] },
    );
    await addResult('Alpha', 'Bravo', 4, 0, { statLines: createLines({ Ana: { goals: 4 } }) });
    await startEmptySeason(backend, league);
    expect(await listLeaders('goals')).toEqual([]);
    expect(await listLeaders('goals', { seasonId: league.currentSeasonId })).toEqual(['1 Ana 4']);
    expect(await listLeaders('goals', { divisionId: division.id })).toEqual(['1 Ana 4']);
  });
});

test('an impossible line is refused at its field, and the game stays unplayed', async () => {
  const { addResult, createLines, teams } = await createStatisticsLeague(backend, 'baseball', { Alpha: ['Ana'] });
  await expect(
    addResult('Alpha', 'Bravo', 1, 0, { statLines: createLines({ Ana: { atBats: 1, hits: 2 } }) }),
  ).rejects.toMatchObject({
    status: 400,
    fieldErrors: { 'statLines.0.stats.hits': "Hits can't be more than at-bats." },
  });
  expect((await getTeamStatistics(teams.Alpha)).gameCount).toBe(0);
});

test('a box score has batting and pitching with totals', async () => {
  const { addResult, createLines } = await createStatisticsLeague(backend, 'baseball', {
    Alpha: ['Ana', 'Eva', 'Ida'],
  });
  const statLines = createLines({
    Eva: { atBats: 4, hits: 2, runs: 1, outsPitched: 5 },
    Ana: { atBats: 3, hits: 1, runs: 1 },
    Ida: { outsPitched: 5 },
  });
  const game = await addResult('Alpha', 'Bravo', 2, 0, { statLines });
  const { teams } = await getBoxScore(context.database, game);
  expect(teams[0].tables.map(readRows)).toMatchObject([
    [{ name: 'Eva' }, { name: 'Ana' }, { name: undefined, atBats: '7', hits: '3' }],
    [{ name: 'Eva', outsPitched: '1.2' }, { name: 'Ida' }, { name: undefined, outsPitched: '3.1' }],
  ]);
});

test('a basketball box score lists the top scorer first', async () => {
  const { addResult, createLines } = await createStatisticsLeague(backend, 'basketball', { Alpha: ['Ana', 'Eva'] });
  const game = await addResult('Alpha', 'Bravo', 30, 20, {
    statLines: createLines({ Ana: { points: 9 }, Eva: { points: 21 } }),
  });
  const { teams } = await getBoxScore(context.database, game);
  expect(readRows(teams[0].tables[0])).toMatchObject([{ name: 'Eva' }, { name: 'Ana' }, { points: '30' }]);
});

test("padel players get their pair's sets and games", async () => {
  const { addResult, createLines, teams } = await createStatisticsLeague(backend, 'padel', { Bravo: ['Ana'] });
  const periodScores = [
    [4, 6],
    [5, 7],
  ];
  await addResult('Alpha', 'Bravo', 0, 2, { periodScores, statLines: createLines({ Ana: {} }) });
  const { figures, tables } = await getTeamStatistics(teams.Bravo);
  expect(readFigures(figures)).toMatchObject({ scoreFor: '2', unitsFor: '13', unitsAgainst: '9', winRate: '100%' });
  expect(readRows(tables[0])).toMatchObject([{ name: 'Ana', wins: '1', unitsFor: '13' }]);
});

test("the players of the night share last night's best scratch series, and an absence is in no average", async () => {
  const { addResult, createLines, params, division } = await createStatisticsLeague(backend, 'bowling', {
    Alpha: ['Ana', 'Eva'],
    Bravo: ['Ida', 'Uma'],
  });
  const createSeries = (pins, fields) => ({ game1: pins, game2: pins, game3: pins, ...fields });
  await addResult('Alpha', 'Bravo', 4, 0, {
    startAt: getInstantFromNow(-8),
    periodScores: Array(3).fill([250, 100]),
    statLines: createLines({ Eva: createSeries(250), Uma: createSeries(100) }),
  });
  await addResult('Alpha', 'Bravo', 4, 0, {
    startAt: getInstantFromNow(-1),
    periodScores: Array(3).fill([420, 400]),
    statLines: createLines({
      Ana: createSeries(180),
      Eva: createSeries(240, { isAbsent: 1 }),
      Ida: createSeries(180),
      Uma: createSeries(151, { handicap: 69 }),
    }),
  });

  const summary = await guest.call(statisticsApi.getNightSummary, { params, query: { divisionId: division.id } });
  expect(summary.playersOfTheNight).toMatchObject([
    { player: { name: 'Ana' }, value: 540, parts: [180, 180, 180] },
    { player: { name: 'Ida' }, value: 540 },
  ]);
  expect(readRows(summary.tables[0])).toMatchObject([
    { name: 'Eva', note: 'Alpha', average: '250', gameCount: '3' },
    { name: 'Ana' },
    { name: 'Ida' },
    { name: 'Uma', average: '125', gameCount: '6' },
  ]);
});

test.each([
  ['football', 4, 2],
  ['basketball', 81, 67],
  ['baseball', 11, 3],
])('generated %s lines are accepted and add up to the score', async (sport, homeScore, awayScore) => {
  const createNames = (prefix) => Array.from({ length: 12 }, (_value, index) => `${prefix} ${index}`);
  const league = await createStatisticsLeague(backend, sport, { Alpha: createNames('Ana'), Bravo: createNames('Eva') });
  const game = await league.addResult('Alpha', 'Bravo', homeScore, awayScore);
  const statLines = generateStatLines(game, Object.values(league.players), createRandom(1));
  await league.recordResult(game, { homeScore, awayScore, statLines });
  expect(await getBoxScore(context.database, game)).toMatchObject({ teams: { length: 2 } });
  expect(findStatMismatches(game, statLines)).toEqual([]);
});
