import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { bracketsApi } from '@homestand/domain/api/brackets';
import { competitorsApi } from '@homestand/domain/api/competitors';
import { eventsApi } from '@homestand/domain/api/events';
import { exportsApi } from '@homestand/domain/api/exports';
import { followingApi } from '@homestand/domain/api/following';
import { gamesApi } from '@homestand/domain/api/games';
import { importsApi } from '@homestand/domain/api/imports';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { resultsApi } from '@homestand/domain/api/results';
import { rostersApi } from '@homestand/domain/api/rosters';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { seasonsApi } from '@homestand/domain/api/seasons';
import { standingsApi } from '@homestand/domain/api/standings';
import { statisticsApi } from '@homestand/domain/api/statistics';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { teamsApi } from '@homestand/domain/api/teams';
import { startTestBackend } from './support/backend.ts';
import { createCombatLeague } from './support/combat.ts';
import { createTestLeague } from './support/leagues.ts';

const backend = await startTestBackend();
const { guest } = backend;
const ACADEMIES = { Ana: 'Atlas', Bea: 'Bravo', Cleo: 'Cobra', Ada: 'ATLAS', Bia: 'Bravo' };
const KNOCKOUT = { winner: 'away', method: 'knockout', round: 2, elapsedSeconds: 74 };

async function listRecords(params) {
  const { divisions } = await guest.call(standingsApi.getStandings, { params });
  return divisions.map(({ rows }) =>
    rows.map(({ player, record, medal }) => [player.name, record, medal].filter(Boolean).join(' ')),
  );
}

async function listEntries(params) {
  const { competitors } = await guest.call(competitorsApi.listCompetitors, { params });
  return competitors.map(({ name, team, divisionIds }) => `${name} ${team.name} ${divisionIds.length}`);
}

async function fetchText(path) {
  return (await fetch(backend.url + path)).text();
}

test('an MMA record is W-L-D per division, with no contests apart', async () => {
  const { params, open, competitors, addBout, recordEnding } = await createCombatLeague(backend, 'mma', ACADEMIES);
  await recordEnding(await addBout('Bea', 'Ana'), KNOCKOUT);
  await recordEnding(await addBout('Ana', 'Cleo'), { method: 'draw' });
  await recordEnding(await addBout('Ana', 'Bia'), { method: 'noContest' });
  await recordEnding(await addBout('Ana', 'Ada', { divisionId: open.id }), { winner: 'away', method: 'submission' });
  expect(await listRecords(params)).toEqual([
    ['Ana 1-0-1 (1 NC)', 'Ada 0-0-0', 'Bia 0-0-0 (1 NC)', 'Cleo 0-0-1', 'Bea 0-1-0'],
    ['Ada 1-0-0', 'Ana 0-1-0'],
  ]);

  const profile = await guest.call(statisticsApi.getPlayerStatistics, { params: { playerId: competitors.Ana.id } });
  expect(profile.records.map(({ divisionName, record }) => `${divisionName} ${record}`)).toEqual([
    'Light 1-0-1 (1 NC)',
    'Open 0-1-0',
  ]);
  expect(profile.games).toHaveLength(4);
  expect(Object.fromEntries(profile.totals[0].figures.map(({ label, text }) => [label, text]))).toMatchObject({
    Wins: '1',
    Losses: '1',
    Knockouts: '1',
    Submissions: '0',
  });

  const { tables } = await guest.call(statisticsApi.getLeaders, { params });
  expect(tables.map(({ label, rows }) => `${label}: ${rows.map(({ player }) => player.name)}`)).toEqual([
    'Wins: Ada,Ana',
    'Finishes: Ada,Ana',
    'Knockouts: Ana',
    'Submissions: Ada',
  ]);
});

test("a bout's detail, page and calendar entry are about its fighters, not their academies", async () => {
  const { params, competitors, addBout, recordEnding } = await createCombatLeague(backend, 'mma', ACADEMIES);
  const bout = await recordEnding(await addBout('Bea', 'Ana'), KNOCKOUT);
  await recordEnding(await addBout('Ada', 'Bia'), KNOCKOUT);
  const rematch = await guest.call(gamesApi.getGame, { params: { gameId: (await addBout('Ana', 'Bea')).id } });
  expect(rematch).toMatchObject({
    standings: { home: { record: '1-0-0', divisionName: 'Light' }, away: { record: '0-1-0' } },
    recentResults: { home: [{ opponent: { name: 'Bea' }, result: 'win', scoreText: 'KO' }] },
    headToHead: { wins: 1, losses: 0 },
  });
  const page = await fetchText(`/game/${bout.id}`);
  expect(page).toMatch(/Final: Ana beat Bea \(KO · R2\s1:14\)/);
  expect(page).not.toContain('0–0');
  expect(await fetchText(`/teams/${bout.homeTeamId}/calendar.ics`)).toContain('SUMMARY:Ana beat Bea');
  expect(await fetchText(`/league/${params.leagueId}/standings`)).toContain(`/player/${competitors.Ana.id}`);
  expect(await fetchText(`/player/${competitors.Ana.id}`)).toContain('1-0-0');
});

test('a live MMA bout shows no score', async () => {
  const { staff, addBout } = await createCombatLeague(backend, 'mma', ACADEMIES);
  const params = { gameId: (await addBout('Ana', 'Bea')).id };
  const events = ['clockStart', 'periodEnd'].map((type) => ({ id: randomUUID(), type, period: 1 }));
  await staff.call(eventsApi.addEvents, { params, body: { events } });
  expect((await guest.call(gamesApi.getGame, { params })).timeline.at(-1)).toMatchObject({
    kind: 'periodEnd',
    score: null,
  });
  expect(await fetchText(`/game/${params.gameId}`)).toContain('Live: Ana vs Bea (End of round 1)');
});

test('a competitor behind 0-8 wins by submission', async () => {
  const { params, addBout, recordEnding } = await createCombatLeague(backend, 'jiujitsu', {
    Ana: 'Atlas',
    Bea: 'Bravo',
  });
  await recordEnding(await addBout('Bea', 'Ana'), { winner: 'home', method: 'submission' }, [0, 8]);
  expect((await listRecords(params))[0]).toEqual(['Bea 1-0', 'Ana 0-1']);
});

/** The better seed wins every bout. */
async function playBracket(thirdPlaceName) {
  const testLeague = await createCombatLeague(backend, 'jiujitsu', ACADEMIES);
  const { staff, params, light, competitors, recordEnding } = testLeague;
  const entrantIds = Object.values(competitors).map(({ id }) => id);
  const bracket = await staff.call(bracketsApi.createBracket, {
    params,
    body: { name: 'Light', divisionId: light.id, entrantIds, thirdPlaceName },
  });
  for (let roundIndex = 0; roundIndex < bracket.rounds.length; roundIndex++) {
    const { games } = await guest.call(gamesApi.listLeagueGames, { params });
    for (const game of games.filter(({ outcome }) => !outcome)) {
      const winner = entrantIds.indexOf(game.homePlayerId) < entrantIds.indexOf(game.awayPlayerId) ? 'home' : 'away';
      await recordEnding(game, { winner, method: 'submission' });
    }
  }
  return testLeague;
}

test('the league finder counts academies', async () => {
  const { league } = await createCombatLeague(backend, 'mma', { Ana: 'Atlas', Ada: 'Atlas', Bea: 'Bravo' });
  const { leagues } = await guest.call(leaguesApi.searchLeagues, { query: { query: league.name } });
  expect(leagues.find(({ id }) => id === league.id).teamCount).toBe(2);
});

test('a bye is not a win, both losing semi-finalists take bronze, and the medal order is a setting', async () => {
  const { staff, params, competitors } = await playBracket(null);
  expect((await listRecords(params))[0]).toEqual([
    'Ana 2-0 gold',
    'Bea 1-1 silver',
    'Ada 1-1 bronze',
    'Cleo 0-1 bronze',
    'Bia 0-1',
  ]);
  expect((await guest.call(standingsApi.getStandings, { params })).medalTable).toMatchObject({
    ordering: 'medals',
    rows: [
      { team: { name: 'Atlas' }, gold: 1, bronze: 1, points: 10 },
      { team: { name: 'Bravo' }, silver: 1 },
      { team: { name: 'Cobra' }, bronze: 1 },
    ],
  });
  const { standing } = await guest.call(teamsApi.getTeam, { params: { teamId: competitors.Bea.teamId } });
  expect(standing).toMatchObject({ rank: 2, teamCount: 3, record: '1-2', medals: { gold: 0, silver: 1, bronze: 0 } });

  await staff.call(tableSettingsApi.updateRules, { params, body: { standingsRules: { medalOrdering: 'points' } } });
  expect(await fetchText(`/league/${params.leagueId}/standings`)).toContain('9 for gold');
});

test('a transfer moves unplayed bouts and undecided brackets, and leaves results and medals', async () => {
  const { staff, params, light, competitors, addBout, recordEnding } = await createCombatLeague(
    backend,
    'mma',
    ACADEMIES,
  );
  const { Ana, Bea, Cleo } = competitors;
  const transferBea = ({ teamId }) =>
    staff.call(leagueSetupApi.transferPlayer, { params: { playerId: Bea.id }, body: { teamId, number: null } });
  const getAwayAcademyName = async ({ id }) =>
    (await guest.call(gamesApi.getGame, { params: { gameId: id } })).awayTeam.name;
  const playedBout = await addBout('Ada', 'Bea');
  await recordEnding(playedBout, KNOCKOUT);
  const {
    games: [final],
  } = await staff.call(bracketsApi.createBracket, {
    params,
    body: { name: 'Light', divisionId: light.id, entrantIds: [Ana.id, Bea.id] },
  });

  await transferBea(Cleo);
  expect([await getAwayAcademyName(playedBout), await getAwayAcademyName(final)]).toEqual(['Bravo', 'Cobra']);
  await recordEnding(final, KNOCKOUT);
  await transferBea(Bea);
  const { medalTable } = await guest.call(standingsApi.getStandings, { params });
  expect(medalTable.rows.map(({ team }) => team.name)).toEqual(['Cobra', 'Atlas']);
});

test('an undated bracket bout is scheduled again after a reset or a reinstatement', async () => {
  const { staff, params, light, competitors, recordEnding } = await createCombatLeague(backend, 'mma', ACADEMIES);
  const body = { name: 'Light', divisionId: light.id, entrantIds: [competitors.Ana.id, competitors.Bea.id] };
  const [bout] = (await staff.call(bracketsApi.createBracket, { params, body })).games;
  const input = { params: { gameId: bout.id } };
  const expectedFields = { status: 'scheduled', startAt: null };

  await recordEnding(bout, KNOCKOUT);
  await staff.call(resultsApi.resetGame, input);
  expect(await guest.call(gamesApi.getGame, input)).toMatchObject(expectedFields);
  for (const status of ['cancelled', 'scheduled'])
    await staff.call(scheduleApi.updateGame, { ...input, body: { status } });
  expect(await guest.call(gamesApi.getGame, input)).toMatchObject(expectedFields);
});

test('a third-place bout leaves one bronze', async () => {
  const [records] = await listRecords((await playBracket('Bronze')).params);
  expect(records.filter((record) => record.endsWith('bronze'))).toEqual(['Cleo 1-1 bronze']);
});

test('entries can be repeated, imported, exported, replaced and carried into the next season', async () => {
  const { staff, params, open, competitors } = await createCombatLeague(backend, 'jiujitsu', { Ana: 'Atlas' });
  await staff.call(competitorsApi.addCompetitors, {
    params,
    body: { competitors: [{ name: 'ANA', academyName: 'átlas', divisionIds: [open.id] }, { name: 'Sam' }] },
  });
  const importRosters = (file) => staff.call(importsApi.importRosters, { params, body: {}, file });
  await importRosters(new Blob(['Name,Academy,Division\nBea,Bravo,Light\nBea,Bravo,Open\nSam,Independent,Heavy']));
  expect(await listEntries(params)).toEqual(['Ana Atlas 2', 'Bea Bravo 2', 'Sam Independent 1']);
  const exportedFile = await (await staff.sendRequest(exportsApi.exportRosters, { params })).blob();
  expect(await importRosters(exportedFile)).toMatchObject({ createdCount: 0, updatedCount: 0 });

  await staff.call(competitorsApi.setDivisions, {
    params: { playerId: competitors.Ana.id },
    body: { divisionIds: [] },
  });
  await staff.call(seasonsApi.startSeason, { params, body: { name: 'Next' } });
  expect(await listRecords(params)).toEqual([['Bea 0-0'], ['Bea 0-0'], ['Sam 0-0']]);
  const { teams } = await guest.call(followingApi.searchTeams, { query: { query: 'Independent' } });
  expect(teams).toMatchObject([{ name: 'Independent', divisionId: null }]);
});

test("a renamed competitor's bouts count as changed", async () => {
  const { staff, params, competitors, addBout } = await createCombatLeague(backend, 'mma', ACADEMIES);
  const { updatedAt } = await addBout('Ana', 'Bea');
  await staff.call(rostersApi.updatePlayer, { params: { playerId: competitors.Ana.id }, body: { name: 'Anna' } });
  const { games } = await guest.call(gamesApi.listLeagueGames, { params, query: { since: updatedAt } });
  expect(games).toMatchObject([{ homePlayer: { name: 'Anna' } }]);
});

test("another league's ids, a bout against oneself and a second spelling of an academy are refused", async () => {
  const { staff, competitors, addBout } = await createCombatLeague(backend, 'mma', ACADEMIES);
  const other = await createCombatLeague(backend, 'mma', ACADEMIES);
  const football = await createTestLeague(backend);
  for (const sendRequest of [
    () => addBout('Ana', 'Ana'),
    () => addBout('Ana', 'Bea', { awayPlayerId: other.competitors.Bea.id }),
    () => addBout('Ana', 'Bea', { divisionId: other.light.id }),
    () =>
      staff.call(competitorsApi.setDivisions, {
        params: { playerId: competitors.Ana.id },
        body: { divisionIds: [other.light.id] },
      }),
    () => staff.call(teamsApi.updateTeam, { params: { teamId: competitors.Bea.teamId }, body: { name: 'atlas' } }),
    () =>
      football.staff.call(competitorsApi.addCompetitors, {
        params: football.params,
        body: { competitors: [{ name: 'Ana' }] },
      }),
    () =>
      football.staff.call(teamsApi.createTeam, { params: football.params, body: { name: 'Echo', divisionId: null } }),
  ]) {
    await expect(sendRequest()).rejects.toHaveProperty('fieldErrors', expect.any(Object));
  }
});
