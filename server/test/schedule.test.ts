import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { writeLeague } from '../src/leagues/writeLeague.ts';
import { updateGameSchedules } from '../src/schedule/service.ts';
import { startTestBackend } from './support/backend.ts';
import { createTestLeague } from './support/leagues.ts';

const backend = await startTestBackend();
const { staff, league, addGame, addResult } = await createTestLeague(backend, { timeZone: 'Europe/Madrid' });
const updateGame = (game, body) => staff.call(scheduleApi.updateGame, { params: { gameId: game.id }, body });

test('venue time is converted with the offset of its own date', async () => {
  const game = await addGame('Alpha', 'Bravo');
  expect(await updateGame(game, { localStartAt: '2027-03-27T10:00' })).toMatchObject({
    startAt: '2027-03-27T09:00:00.000Z',
    utcOffsetMinutes: 60,
  });
  expect(await updateGame(game, { localStartAt: '2027-04-03T10:00' })).toMatchObject({
    startAt: '2027-04-03T08:00:00.000Z',
    utcOffsetMinutes: 120,
  });
});

test.each([
  [{ localStartAt: '2027-03-28T02:30' }, 'localStartAt'],
  [{ localStartAt: '2027-02-30T10:00' }, 'localStartAt'],
  [{ localStartAt: '2027-02-03T10:00Z' }, 'localStartAt'],
  [{ localStartAt: '2027-02-03T10:00', startAt: '2027-02-03T10:00:00Z' }, 'localStartAt'],
  [{ startAt: null }, 'startAt'],
  [{ status: 'final' }, 'status'],
])('the change %j is refused at %s', async (body, expectedField) => {
  await expect(updateGame(await addGame('Alpha', 'Bravo'), body)).rejects.toHaveProperty([
    'fieldErrors',
    expectedField,
  ]);
});

test("a game cannot move to another league's venue", async () => {
  const other = await createTestLeague(backend);
  const venue = await other.staff.call(leaguesApi.createVenue, { params: other.params, body: { name: 'Park' } });
  await expect(updateGame(await addGame('Alpha', 'Bravo'), { venueId: venue.id })).rejects.toHaveProperty(
    'fieldErrors.venueId',
  );
});

test('a game postponed without a date keeps its matchday, and a new date schedules it again', async () => {
  const game = await addGame('Alpha', 'Bravo', { matchday: 4 });
  expect(await updateGame(game, { status: 'postponed', startAt: null })).toMatchObject({
    id: game.id,
    status: 'postponed',
    startAt: null,
    matchday: 4,
  });
  await expect(updateGame(game, { status: 'scheduled' })).rejects.toHaveProperty('fieldErrors.startAt');
  expect(await updateGame(game, { localStartAt: '2027-05-01T18:00' })).toMatchObject({
    status: 'scheduled',
    matchday: 4,
  });
});

test('the schedule revision counts real changes only', async () => {
  const game = await addGame('Alpha', 'Bravo');
  for (const body of [{ status: 'cancelled' }, { status: 'cancelled' }, {}, { status: 'scheduled' }])
    await updateGame(game, body);
  expect(
    await backend.context.database.queryRow(
      sql`SELECT schedule_revision AS revision, status FROM games WHERE id = ${game.id}`,
    ),
  ).toEqual({ revision: 2, status: 'scheduled' });
});

test('a final game can be moved, but not cancelled', async () => {
  const game = await addResult('Alpha', 'Bravo', 2, 1);
  expect(await updateGame(game, { matchday: 2 })).toMatchObject({ status: 'final', homeScore: 2, matchday: 2 });
  await expect(updateGame(game, { status: 'cancelled' })).rejects.toMatchObject({ status: 409 });
});

test('one write postpones several games', async () => {
  const games = [await addGame('Alpha', 'Bravo'), await addGame('Charlie', 'Delta')];
  await writeLeague(backend.context, league.id, (write) =>
    updateGameSchedules(
      write,
      games.map((game) => ({ game, change: { status: 'postponed' } })),
    ),
  );
  const changes = await staff.call(gamesApi.listLeagueGames, {
    params: { leagueId: league.id },
    query: { since: games[1].updatedAt },
  });
  expect(changes.games.map((game) => game.status)).toEqual(['postponed', 'postponed']);
});
