import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { eventsApi } from '@homestand/domain/api/events';
import { gamesApi } from '@homestand/domain/api/games';
import { SPORTS } from '@homestand/domain/sports/sport';
import { startTestBackend } from './support/backend.ts';
import { createTestLeague, getInstantFromNow } from './support/leagues.ts';

const backend = await startTestBackend();
const getDetail = (game) => backend.guest.call(gamesApi.getGame, { params: { gameId: game.id } });
const formatResults = (results) =>
  results.map(
    ({ result, scoreFor, scoreAgainst, opponent }) => `${result} ${scoreFor}-${scoreAgainst} ${opponent.name}`,
  );

test('form and head-to-head count the games before this one, and positions are current', async () => {
  const { addResult } = await createTestLeague(backend);
  const onDay = (dayCount) => ({ startAt: getInstantFromNow(dayCount) });
  await addResult('Bravo', 'Alpha', 0, 2, onDay(-9));
  await addResult('Alpha', 'Bravo', 1, 1, onDay(-8));
  for (const dayCount of [-7, -6, -5, -4]) await addResult('Charlie', 'Alpha', -dayCount, 0, onDay(dayCount));
  const game = await addResult('Alpha', 'Bravo', 0, 1, onDay(-3));
  await addResult('Bravo', 'Alpha', 3, 0, onDay(-1));

  const { recentResults, headToHead, standings } = await getDetail(game);
  expect(formatResults(recentResults.home)).toEqual([
    'loss 0-4 Charlie',
    'loss 0-5 Charlie',
    'loss 0-6 Charlie',
    'loss 0-7 Charlie',
    'draw 1-1 Bravo',
  ]);
  expect(formatResults(recentResults.away)).toEqual(['draw 1-1 Alpha', 'loss 0-2 Alpha']);
  expect(headToHead).toMatchObject({ wins: 1, draws: 1, losses: 0 });
  expect(formatResults(headToHead.latestResults)).toEqual(['draw 1-1 Bravo', 'win 2-0 Bravo']);
  expect(standings).toMatchObject({ home: { rank: 3, points: 4 }, away: { rank: 2, points: 7 } });
});

test('an event shows in the timeline and box score of the next read', async () => {
  const { staff, teams, addGame, addPlayer } = await createTestLeague(backend);
  const game = await addGame('Alpha', 'Bravo');
  const player = await addPlayer('Alpha', 'Ada Moss');
  expect((await getDetail(game)).timeline).toEqual([]);

  const goal = { id: randomUUID(), type: 'goal', teamId: teams.Alpha.id, playerId: player.id, minute: 12 };
  await staff.call(eventsApi.addEvents, { params: { gameId: game.id }, body: { events: [goal] } });
  const detail = await getDetail(game);
  expect(detail).toMatchObject({ status: 'live', homeScore: 1, timeline: [{ eventId: goal.id, side: 'home' }] });
  expect(JSON.stringify(detail.boxScore)).toContain('Ada Moss');
});

test("without a game clock, a play's real time counts from its period's first play", async () => {
  const { staff, teams, addGame } = await createTestLeague(backend, { sport: 'volleyball' });
  const game = await addGame('Alpha', 'Bravo');
  const events = [100_000, 70_000, 5_000].map((ageMs) => ({
    id: randomUUID(),
    type: 'point',
    teamId: teams.Alpha.id,
    ageMs,
  }));
  await staff.call(eventsApi.addEvents, { params: { gameId: game.id }, body: { events } });
  expect((await getDetail(game)).timeline.map((entry) => entry.realElapsedSeconds)).toEqual([0, 30, 95]);
});

test.each(SPORTS)('the detail of a first %s game is that game with its league', async (sport) => {
  const { league, addGame } = await createTestLeague(backend, { sport, teamNames: ['Alpha', 'Bravo'] });
  const game = await addGame('Alpha', 'Bravo');
  expect(await getDetail(game)).toMatchObject({ ...game, league: { name: league.name, settings: league.settings } });
});
