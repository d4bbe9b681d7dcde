import { expect, test } from 'vitest';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { scheduleGeneratorApi } from '@homestand/domain/api/scheduleGenerator';
import { buildGameChanges, moveGames } from '@homestand/domain/scheduling/matchdayChanges';
import { startTestBackend } from './support/backend.ts';
import { createTestLeague } from './support/leagues.ts';
import { createScheduleSettings } from './support/schedules.ts';

const backend = await startTestBackend();
const { previewSchedule, createSchedule, listSchedules, undoSchedule } = scheduleGeneratorApi;
const listGames = (params, query) => backend.guest.call(gamesApi.listLeagueGames, { params, query });

test('a preview writes nothing, and publishing creates exactly its games, once', async () => {
  const { staff, params, division } = await createTestLeague(backend);
  const venue = await staff.call(leaguesApi.createVenue, { params, body: { name: 'Mill Park' } });
  const body = createScheduleSettings([division], { venueIds: [venue.id], times: ['10:00', '12:00'] });
  const { plannedGames } = await staff.call(previewSchedule, { params, body });
  expect(plannedGames).toHaveLength(12);
  expect((await listGames(params)).games).toEqual([]);

  const responses = await Promise.all([1, 2].map(() => staff.sendRequest(createSchedule, { params, body })));
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect((await listGames(params)).games).toMatchObject(plannedGames);
});

test('wall-clock times hold across a daylight-saving change, and a skipped time is not used', async () => {
  const { staff, params, division } = await createTestLeague(backend, {
    timeZone: 'Europe/Madrid',
    teamNames: ['Alpha', 'Bravo'],
  });
  await staff.call(createSchedule, {
    params,
    body: createScheduleSettings([division], { weekdays: [0], times: ['02:30'] }),
  });
  expect((await listGames(params)).games).toMatchObject([
    { startAt: '2031-03-23T01:30:00.000Z', utcOffsetMinutes: 60 },
    { startAt: '2031-04-06T00:30:00.000Z', utcOffsetMinutes: 120 },
  ]);
});

test('undoing a schedule keeps played games, other games and its settings', async () => {
  const { staff, params, division, addGame, recordResult } = await createTestLeague(backend);
  const manualGame = await addGame('Alpha', 'Bravo');
  const body = createScheduleSettings([division]);
  const schedule = await staff.call(createSchedule, { params, body });
  const { games, updatedAt } = await listGames(params);
  await recordResult(games[1], { homeScore: 1, awayScore: 0 });
  expect((await staff.call(listSchedules, { params })).schedules).toMatchObject([
    { unplayedCount: 10, playedCount: 1 },
  ]);

  await staff.call(undoSchedule, { params: { ...params, scheduleId: schedule.id } });
  expect((await listGames(params)).games.map(({ id }) => id)).toEqual([manualGame.id, games[1].id]);
  expect((await listGames(params, { since: updatedAt })).deletedIds).toHaveLength(10);
  expect(await staff.call(listSchedules, { params })).toMatchObject({ schedules: [], lastSettings: body });
});

test('a game added in venue time keeps that time when its matchday moves into summer', async () => {
  const { staff, params, addGame } = await createTestLeague(backend, { timeZone: 'Europe/Madrid' });
  const game = await addGame('Alpha', 'Bravo', { startAt: undefined, localStartAt: '2031-03-22T10:00' });
  expect(game.startAt).toBe('2031-03-22T09:00:00.000Z');
  await staff.call(scheduleApi.updateGames, {
    params,
    body: { changes: buildGameChanges(moveGames([game], '2031-04-05T10:00'), 'move') },
  });
  expect((await listGames(params)).games[0].startAt).toBe('2031-04-05T08:00:00.000Z');
});

test("another league's divisions, venues, games and schedules are refused", async () => {
  const { staff, params, division } = await createTestLeague(backend);
  const other = await createTestLeague(backend);
  const venue = await other.staff.call(leaguesApi.createVenue, { params: other.params, body: { name: 'Mill Park' } });
  const schedule = await other.staff.call(createSchedule, {
    params: other.params,
    body: createScheduleSettings([other.division]),
  });
  const changes = buildGameChanges((await listGames(other.params)).games, 'cancel');
  const responses = await Promise.all([
    staff.sendRequest(createSchedule, { params, body: createScheduleSettings([other.division]) }),
    staff.sendRequest(createSchedule, { params, body: createScheduleSettings([division], { venueIds: [venue.id] }) }),
    staff.sendRequest(scheduleApi.updateGames, { params, body: { changes } }),
    staff.sendRequest(undoSchedule, { params: { ...params, scheduleId: schedule.id } }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([400, 400, 404, 404]);
});
