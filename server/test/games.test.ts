import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { GAMES_PAGE_SIZE, gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { insertGames } from '../src/games/queries.ts';
import { writeLeague } from '../src/leagues/writeLeague.ts';
import { startTestBackend } from './support/backend.ts';
import { createTestLeague, getInstantFromNow } from './support/leagues.ts';

const backend = await startTestBackend();
const listGames = (params, query = {}) => backend.guest.call(gamesApi.listLeagueGames, { params, query });

test("a game carries its venue's note and the league's UTC offset on its own date", async () => {
  const { staff, params, addGame } = await createTestLeague(backend, { timeZone: 'Europe/Madrid' });
  const venue = await staff.call(leaguesApi.createVenue, { params, body: { name: 'Park', note: 'Gate 2' } });
  await addGame('Alpha', 'Bravo', { startAt: '2027-04-03T10:00:00+02:00' });
  await addGame('Charlie', 'Delta', { startAt: '2027-03-27T10:00:00+01:00', venueId: venue.id });
  expect((await listGames(params)).games).toMatchObject([
    { startAt: '2027-03-27T09:00:00.000Z', utcOffsetMinutes: 60, venue: { note: 'Gate 2' } },
    { startAt: '2027-04-03T08:00:00.000Z', utcOffsetMinutes: 120, venue: null },
  ]);
});

test("a game cannot use one team twice, or another league's team or venue", async () => {
  const [{ addGame }, other] = [await createTestLeague(backend), await createTestLeague(backend)];
  const venue = await other.staff.call(leaguesApi.createVenue, { params: other.params, body: { name: 'Park' } });
  await expect(addGame('Alpha', 'Alpha')).rejects.toHaveProperty('fieldErrors.awayTeamId');
  await expect(addGame('Alpha', 'Bravo', { homeTeamId: other.teams.Alpha.id })).rejects.toHaveProperty(
    'fieldErrors.homeTeamId',
  );
  await expect(addGame('Alpha', 'Bravo', { venueId: venue.id })).rejects.toHaveProperty('fieldErrors.venueId');
});

test('a game between two divisions is listed in both', async () => {
  const { params, division, addDivision, addGame } = await createTestLeague(backend);
  const secondDivision = await addDivision('Second Division', ['Echo']);
  await addGame('Alpha', 'Bravo');
  const crossDivisionGame = await addGame('Alpha', 'Echo');
  expect((await listGames(params, { divisionId: division.id })).games).toHaveLength(2);
  expect((await listGames(params, { divisionId: secondDivision.id })).games).toEqual([crossDivisionGame]);
});

test('since lists later changes and deletions, even when the clock moves backwards', async () => {
  const { staff, params, addGame } = await createTestLeague(backend);
  await addGame('Alpha', 'Bravo');
  const deletedGame = await addGame('Alpha', 'Charlie');
  const { updatedAt } = await listGames(params);
  backend.clock.offsetMs = -60_000;
  const addedGame = await addGame('Charlie', 'Delta');
  await staff.call(gamesApi.deleteGame, { params: { gameId: deletedGame.id } });

  const changes = await listGames(params, { since: updatedAt });
  expect(changes).toMatchObject({ games: [addedGame], deletedIds: [deletedGame.id] });
  expect(await listGames(params, { since: changes.updatedAt })).toMatchObject({ games: [], deletedIds: [] });
});

test('a client that polls since during concurrent writes misses no game', async () => {
  const { params, addGame } = await createTestLeague(backend);
  const seenIds = new Set();
  let since;
  let isWriting = true;
  const writes = Promise.all(Array.from({ length: 40 }, () => addGame('Alpha', 'Bravo'))).finally(
    () => (isWriting = false),
  );
  for (let isLastPoll = false; !isLastPoll;) {
    isLastPoll = !isWriting;
    const page = await listGames(params, { since });
    page.games.forEach((game) => seenIds.add(game.id));
    since = page.updatedAt;
  }
  expect(seenIds).toEqual(new Set((await writes).map((game) => game.id)));
});

test('pages hold each game once, and a write between pages is found by since', async () => {
  const { league, params, teams, addGame } = await createTestLeague(backend);
  const fields = {
    homeTeamId: teams.Alpha.id,
    awayTeamId: teams.Bravo.id,
    startAt: getInstantFromNow(1),
    isKnockout: false,
  };
  const games = Array.from({ length: GAMES_PAGE_SIZE + 20 }, () => ({ ...fields, id: randomUUID() }));
  await writeLeague(backend.context, league.id, (write) => insertGames(write, games));

  const firstPage = await listGames(params);
  const earlierGame = await addGame('Charlie', 'Delta', { startAt: getInstantFromNow(-1) });
  const lastPage = await listGames(params, { cursor: firstPage.nextCursor });
  expect(lastPage.nextCursor).toBeNull();
  expect([...firstPage.games, ...lastPage.games].map((game) => game.id)).toEqual(games.map((game) => game.id).sort());
  expect((await listGames(params, { since: lastPage.updatedAt })).games).toEqual([earlierGame]);
});

test('a repeated read costs one query, and its ETag holds until the games change', async () => {
  const { league, addGame } = await createTestLeague(backend);
  const url = `${backend.url}/leagues/${league.id}/games`;
  // fetch adds "Cache-Control: no-cache" to a conditional request unless the header is set.
  const headers = { 'If-None-Match': (await fetch(url)).headers.get('ETag'), 'Cache-Control': 'max-age=0' };
  const initialQueryCount = backend.getQueryCount();
  const response = await fetch(url, { headers });
  expect(response.status).toBe(304);
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect([...response.headers].join().length).toBeLessThan(320);
  expect(backend.getQueryCount() - initialQueryCount).toBe(1);
  await addGame('Alpha', 'Bravo');
  expect((await fetch(url, { headers })).status).toBe(200);
});

test('JSON omits the security headers of documents, and a page keeps them', async () => {
  const { league } = await createTestLeague(backend);
  const [json, page] = await Promise.all(
    ['leagues', 'league'].map((name) => fetch(`${backend.url}/${name}/${league.id}`)),
  );
  expect(json.headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect(json.headers.has('Content-Security-Policy')).toBe(false);
  expect(page.status).toBe(200);
  expect(page.headers.has('Content-Security-Policy')).toBe(true);
  expect(page.headers.has('Cross-Origin-Opener-Policy')).toBe(true);
});
