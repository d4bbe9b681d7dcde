import { expect, test } from 'vitest';
import { bracketsApi } from '@homestand/domain/api/brackets';
import { flashApi } from '@homestand/domain/api/flash';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { resultsApi } from '@homestand/domain/api/results';
import { standingsApi } from '@homestand/domain/api/standings';
import { selectQualifiers } from '@homestand/domain/brackets/seeding';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { startTestBackend } from './support/backend.ts';
import { createEmail, createTestLeague } from './support/leagues.ts';

const backend = await startTestBackend();
const staff = await backend.signIn(createEmail());

async function createTournament(fields) {
  const entrants = [...'ABCDEF'].map((name) => ({ name }));
  const defaults = {
    name: 'Cup',
    sport: 'basketball',
    timeZone: 'Europe/Madrid',
    localStartAt: '2031-01-11T10:00',
    gameMinutes: 30,
    venueCount: 2,
    entrants,
  };
  const league = await staff.call(flashApi.createTournament, { body: { ...defaults, ...fields } });
  const params = { leagueId: league.id, bracketId: league.brackets[0]?.id };
  return { league, params, ...(await staff.call(gamesApi.listLeagueGames, { params })) };
}

function describeGames(games) {
  return games.map((game) => `${game.startAt.slice(11, 16)} ${game.venue.name} ${formatMatchup(game)}`).sort();
}

test('the knockout after the groups has no games until its qualifiers are confirmed', async () => {
  const { league, params, games } = await createTournament({ format: 'groups' });
  expect(league.divisions.map(({ name }) => name)).toEqual(['Group A', 'Group B']);
  expect(league.settings).toMatchObject({ periodCount: 4, periodMinutes: 6 });
  expect(games).toHaveLength(6);
  for (const { id, homeTeam, awayTeam } of games) {
    const body = { homeScore: homeTeam.name > awayTeam.name ? 21 : 9, awayScore: 15 };
    await staff.call(resultsApi.recordResult, { params: { gameId: id }, body });
  }
  const bracket = await staff.call(bracketsApi.getBracket, { params });
  expect(bracket).toMatchObject({ hasEntrants: false, entrantCount: 4, games: [] });
  const { divisions } = await staff.call(standingsApi.getStandings, { params });
  const expectedZones = [{ name: 'Knockout', kind: 'playoffs', firstRank: 1, lastRank: 2 }];
  expect(divisions.map(({ zones }) => zones)).toEqual([expectedZones, expectedZones]);

  const { tables } = await staff.call(bracketsApi.listCandidates, { params });
  const body = { ...bracket, entrantIds: selectQualifiers(tables, 2) };
  const confirmedBracket = await staff.call(bracketsApi.updateBracket, { params, body });
  expect(describeGames(confirmedBracket.games)).toEqual(['10:30 Court 1 E vs C', '10:30 Court 2 F vs D']);
});

test('competitors level on wins qualify in standings order, by head-to-head and not by name', async () => {
  const entrants = [...'ABCD'].map((name) => ({ name }));
  const { params, games } = await createTournament({ sport: 'jiujitsu', format: 'groups', groupCount: 1, entrants });
  const winnerLoserPairs = ['BA', 'AC', 'AD', 'BD', 'CB', 'DC'];
  for (const { id, homePlayer, awayPlayer } of games) {
    const winner = winnerLoserPairs.includes(homePlayer.name + awayPlayer.name) ? 'home' : 'away';
    const body = { homeScore: 0, awayScore: 0, resultDetails: { winner, method: 'submission' } };
    await staff.call(resultsApi.recordResult, { params: { gameId: id }, body });
  }
  const candidates = await staff.call(bracketsApi.listCandidates, { params });
  const [{ entrantIds, ranks }] = candidates.tables;
  const names = entrantIds.map((id) => candidates.entrants.find((entrant) => entrant.id === id).player.name);
  expect({ names, ranks }).toEqual({ names: [...'BADC'], ranks: [1, 2, 3, 4] });
});

test('a knockout of competitors creates each academy once, uses mats and can be deleted', async () => {
  const entrants = [{ name: 'Sam' }, { name: 'Ana', academyName: 'Atlas' }, { name: 'Ivo', academyName: 'ATLAS' }];
  const { league, params, games } = await createTournament({ sport: 'jiujitsu', entrants });
  expect(league.teams.map(({ name }) => name)).toEqual(['Atlas', 'Independent']);
  expect(describeGames(games)).toEqual(['09:00 Mat 1 Ana vs Sam']);
  await staff.call(leagueSetupApi.deleteLeague, { params });
  await expect(staff.call(leaguesApi.getLeague, { params })).rejects.toMatchObject({ status: 404 });
});

test('entrants can share a name only as competitors of different academies', async () => {
  const createEntrants = (...academyNames) => academyNames.map((academyName) => ({ name: 'Ana Silva', academyName }));
  const { games } = await createTournament({ sport: 'jiujitsu', entrants: createEntrants('Atlas', 'Lotus') });
  expect(games.map(({ homeTeam, awayTeam }) => [homeTeam.name, awayTeam.name])).toEqual([['Atlas', 'Lotus']]);
  for (const fields of [
    { sport: 'jiujitsu', entrants: createEntrants('Atlas', 'ATLAS') },
    { sport: 'jiujitsu', entrants: createEntrants('Independent', undefined) },
    { sport: 'basketball', entrants: createEntrants('Atlas', 'Lotus') },
  ]) {
    await expect(createTournament(fields)).rejects.toMatchObject({ fieldErrors: { entrants: 'List each name once.' } });
  }
});

test('a round robin has no bracket, and the finder marks and filters it', async () => {
  await createTestLeague(backend, { sport: 'padel' });
  const { league, games } = await createTournament({ sport: 'padel', format: 'roundRobin' });
  expect([games.length, league.brackets]).toEqual([15, []]);
  const listFlags = async (type) =>
    (await backend.guest.call(leaguesApi.searchLeagues, { query: { sport: 'padel', type } })).leagues.map(
      ({ isFlash }) => isFlash,
    );
  expect(await listFlags()).toEqual([true, false]);
  expect(await listFlags('flash')).toEqual([true]);
});
