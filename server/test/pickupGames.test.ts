import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { eventsApi } from '@homestand/domain/api/events';
import { gamesApi } from '@homestand/domain/api/games';
import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { resultsApi } from '@homestand/domain/api/results';
import { seasonsApi } from '@homestand/domain/api/seasons';
import { statisticsApi } from '@homestand/domain/api/statistics';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { teamsApi } from '@homestand/domain/api/teams';
import { PICKUP_SPORTS } from '@homestand/domain/pickup/group';
import { generateResult } from '../../dev/demo/generateResult.ts';
import { createRandom } from '../../dev/demo/random.ts';
import { requestAttendanceJob } from '../src/pickup/jobs.ts';
import { startTestBackend } from './support/backend.ts';
import { createScorer } from './support/events.ts';
import { createTestGroup, getLocalStartAt, listUserAlertBodies, sendRsvp } from './support/pickup.ts';

const backend = await startTestBackend();

const listAlertBodies = (user) => listUserAlertBodies(backend, user);
const listIds = ({ rsvps }, status) => rsvps.filter((rsvp) => rsvp.status === status).map(({ playerId }) => playerId);

test('twenty simultaneous RSVPs for the last spot admit exactly one', async () => {
  const { organiser, addMember, addDate } = await createTestGroup(backend);
  const members = await Promise.all(Array.from({ length: 20 }, (_value, index) => addMember(`Member ${index}`)));
  const gameId = await addDate({ capacity: 2 });
  await sendRsvp(organiser, gameId);
  const responses = await Promise.all(members.map((member) => sendRsvp(member, gameId)));
  const admitted = members.filter(({ playerId }, index) => listIds(responses[index], 'in').includes(playerId));
  expect(admitted).toHaveLength(1);
  const attendance = await organiser.call(pickupGamesApi.getAttendance, { params: { gameId } });
  expect(listIds(attendance, 'in')).toEqual([organiser.playerId, admitted[0].playerId]);
  expect(listIds(attendance, 'waiting')).toHaveLength(19);
});

test('the waiting list keeps its order, and each promotion or demotion is announced', async () => {
  const { organiser, addMember, addDate, saveLineups } = await createTestGroup(backend);
  const [ana, ben, cam] = await Promise.all(['Ana', 'Ben', 'Cam'].map(addMember));
  const date = { localStartAt: '2099-01-08T19:00', capacity: 2 };
  const gameId = await addDate(date);
  for (const member of [organiser, ana, ben, cam, ben]) await sendRsvp(member, gameId);
  await saveLineups(gameId, [organiser], [ana]);

  const attendance = await sendRsvp(ana, gameId, 'no');
  expect(listIds(attendance, 'in')).toEqual([organiser.playerId, ben.playerId]);
  expect(attendance.lineups.away).toEqual([]);
  expect(await listAlertBodies(ben)).toEqual(["A spot opened up. You're in for Thu 8 Jan, 19:00."]);
  for (const capacity of [3, 2])
    await organiser.call(pickupGamesApi.updateGame, { params: { gameId }, body: { ...date, capacity } });
  expect(await listAlertBodies(cam)).toEqual([
    expect.stringContaining("You're in"),
    expect.stringContaining('waiting list'),
  ]);
  expect(await listAlertBodies(ana)).toEqual([]);
});

test('a request reaches every other member, and a reminder only the silent', async () => {
  const { organiser, addMember, addDate } = await createTestGroup(backend);
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(addMember));
  const gameId = await addDate({ localStartAt: '2099-01-08T19:00', venueName: 'The Cage', requestsAttendance: true });
  await sendRsvp(ana, gameId, 'no');
  expect(await organiser.call(pickupGamesApi.requestAttendance, { params: { gameId } })).toEqual({ recipientCount: 1 });
  const question = 'Are you in for Thu 8 Jan, 19:00 at The Cage?';
  expect(await Promise.all([organiser, ana, ben].map(listAlertBodies))).toEqual([
    [],
    [question],
    [question, `Reminder: ${question}`],
  ]);
});

test('each later date of a weekly repeat is requested once, three days before, unless the organiser declined', async () => {
  const { organiser, addMember, addDate } = await createTestGroup(backend);
  const ana = await addMember('Ana');
  const date = { localStartAt: getLocalStartAt(2), weekCount: 3 };
  await addDate({ ...date, requestsAttendance: true });
  await addDate(date);
  for (const [elapsedDays, expectedCounts] of [
    [3.9, [0, 1]],
    [4.1, [1, 2]],
    [5, [1, 2]],
    [11.1, [2, 3]],
  ]) {
    backend.clock.offsetMs = Date.parse(`${date.localStartAt}Z`) + elapsedDays * 86_400_000 - Date.now();
    await requestAttendanceJob.run({}, backend.context);
    const alertBodies = await Promise.all([organiser, ana].map(listAlertBodies));
    expect(alertBodies.map(({ length }) => length)).toEqual(expectedCounts);
  }
});

test('a weekly repeat keeps its local time across daylight saving, and moves or goes from one date on', async () => {
  const { addMember, organiser, params, addDate } = await createTestGroup(backend, { timeZone: 'Europe/Madrid' });
  const ana = await addMember('Ana');
  const listGames = async () => (await organiser.call(gamesApi.listLeagueGames, { params })).games;
  const listStarts = async () => (await listGames()).map(({ startAt }) => startAt.slice(5, 16));
  await addDate({ localStartAt: '2099-03-19T19:00', weekCount: 3 });
  expect(await listStarts()).toEqual(['03-19T18:00', '03-26T18:00', '04-02T17:00']);

  const [, { id: gameId, pickupGroupId }] = await listGames();
  expect(pickupGroupId).toBe(params.leagueId);
  await sendRsvp(ana, gameId);
  await organiser.call(pickupGamesApi.updateGame, {
    params: { gameId },
    body: { localStartAt: '2099-03-27T20:00', includesLaterDates: true },
  });
  expect(await listStarts()).toEqual(['03-19T18:00', '03-27T19:00', '04-03T18:00']);
  await organiser.call(pickupGamesApi.deleteSeries, { params: { gameId } });
  expect(await listStarts()).toEqual(['03-19T18:00']);
  expect(await listAlertBodies(ana)).toEqual([
    'The game on Thu 26 Mar, 19:00 is now on Fri 27 Mar, 20:00.',
    'The game on Fri 27 Mar, 20:00 is cancelled.',
  ]);
});

test("a member scores; only the organiser corrects or deletes, and the players' tables follow", async () => {
  const { organiser, params: groupParams, addMember, addDate, saveLineups, getGroup } = await createTestGroup(backend);
  const [ana, ben, cam] = await Promise.all(['Ana', 'Ben', 'Cam'].map(addMember));
  const params = { ...groupParams, gameId: await addDate() };
  await saveLineups(params.gameId, [ana, organiser], [ben]);
  const { homeTeamId, awayTeamId } = await ben.call(eventsApi.getGameLog, { params });
  const addGoal = (teamId, { playerId }) =>
    ben.call(eventsApi.addEvents, { params, body: { events: [{ id: randomUUID(), type: 'goal', teamId, playerId }] } });
  const listPoints = async () =>
    (await ben.call(pickupGroupsApi.getStandings, { params })).rows.map(
      ({ playerName, points }) => `${playerName} ${points}`,
    );

  await addGoal(homeTeamId, ana);
  await addGoal(homeTeamId, cam);
  for (const scorer of [ana, cam]) await expect(addGoal(awayTeamId, scorer)).rejects.toMatchObject({ status: 400 });
  await ben.call(eventsApi.addGamePlayer, { params, body: { id: randomUUID(), teamId: awayTeamId, name: 'Dee' } });
  await ben.call(eventsApi.finishGame, { params, body: {} });
  expect((await getGroup()).players).toContainEqual(expect.objectContaining({ name: 'Dee', role: 'guest' }));
  expect(await listPoints()).toEqual(['Ana 3', 'Cam 3', 'Olga 3', 'Ben 0', 'Dee 0']);
  expect(
    (await ben.call(statisticsApi.getLeaders, { params })).tables[0].rows.map(({ player }) => player.name),
  ).toEqual(['Ana', 'Cam']);
  const { players } = await ben.call(teamsApi.listPlayers, {
    params: { teamId: homeTeamId },
    query: { pickupGameId: params.gameId },
  });
  expect(players.map(({ name }) => name)).toEqual(['Ana', 'Cam', 'Olga']);
  await expect(saveLineups(params.gameId, [cam], [ana])).rejects.toMatchObject({ code: 'player_has_statistics' });

  const correction = { params, body: { homeScore: 2, awayScore: 3 } };
  for (const endpoint of [resultsApi.recordResult, gamesApi.deleteGame]) {
    await expect(ben.call(endpoint, correction)).rejects.toMatchObject({
      status: 403,
      message: expect.stringContaining('organisers'),
    });
  }
  await organiser.call(resultsApi.recordResult, correction);
  await saveLineups(params.gameId, [ana, cam], [ben, organiser]);
  expect(await listPoints()).toEqual(['Ben 3', 'Olga 3', 'Ana 0', 'Cam 0']);
  await organiser.call(gamesApi.deleteGame, { params });
  expect(await listPoints()).toEqual([]);
});

test.each(PICKUP_SPORTS)('a %s line-up without stat lines has standings and valid statistics', async (sport) => {
  const { organiser, group, addMember, addDate, saveLineups } = await createTestGroup(backend, { sport });
  const params = { leagueId: group.id, gameId: await addDate(), playerId: organiser.playerId };
  await saveLineups(params.gameId, [organiser], [await addMember('Ana')]);
  const { league } = await organiser.call(gamesApi.getGame, { params });
  const body = sport === 'bowling' ? { homeScore: 3, awayScore: 1 } : generateResult(league, 0.5, createRandom(1));
  await organiser.call(resultsApi.recordResult, { params, body });
  expect((await organiser.call(pickupGroupsApi.getStandings, { params })).rows).toMatchObject([
    { gamesPlayed: 1 },
    { gamesPlayed: 1 },
  ]);
  for (const endpoint of [statisticsApi.getLeaders, statisticsApi.getPlayerStatistics]) {
    expect(JSON.stringify(await organiser.call(endpoint, { params }))).not.toMatch(/NaN|Infinity/);
  }
  expect((await organiser.call(resultsApi.listBowlers, { params })).bowlers).toHaveLength(2);
});

test('a volleyball match finishes after one set once the group plays best of 1', async () => {
  const { organiser, params, addDate } = await createTestGroup(backend, { sport: 'volleyball' });
  const { addEvents, finishGame } = createScorer(organiser, { id: await addDate() });
  await addEvents({ type: 'point', side: 'away', value: 20 }, { type: 'point', side: 'home', value: 25 });
  await expect(finishGame()).rejects.toThrow('best of 5');
  await organiser.call(tableSettingsApi.updateRules, { params, body: { settings: { periodCount: 1 } } });
  expect(await finishGame()).toMatchObject({ status: 'final', homeScore: 1, periodScores: [[25, 20]] });
});

test('a new season starts the standings again and keeps the coming dates with their answers', async () => {
  const { organiser, params, addMember, addDate, saveLineups } = await createTestGroup(backend);
  const gameId = await addDate({ localStartAt: getLocalStartAt(-7) });
  await saveLineups(gameId, [organiser], [await addMember('Ana')]);
  const { seasonId } = await organiser.call(resultsApi.recordResult, {
    params: { gameId },
    body: { homeScore: 2, awayScore: 1 },
  });
  const nextGameId = await addDate();
  await sendRsvp(organiser, nextGameId);
  await organiser.call(seasonsApi.startSeason, { params, body: { name: 'Spring' } });

  const listRows = async (query) => (await organiser.call(pickupGroupsApi.getStandings, { params, query })).rows;
  expect(await listRows({})).toEqual([]);
  expect(await listRows({ seasonId })).toMatchObject([{ points: 3 }, { points: 0 }]);
  expect((await organiser.call(gamesApi.listLeagueGames, { params })).games).toMatchObject([{ id: nextGameId }]);
  expect((await organiser.call(pickupGamesApi.listAttendances, { params })).attendances).toMatchObject([
    { rsvps: [{ status: 'in' }] },
  ]);
});

test('the organiser who moves a date is not alerted about it', async () => {
  const { organiser, addMember, addDate } = await createTestGroup(backend);
  const ana = await addMember('Ana');
  const gameId = await addDate();
  for (const member of [organiser, ana]) await sendRsvp(member, gameId);
  await organiser.call(pickupGamesApi.updateGame, { params: { gameId }, body: { localStartAt: getLocalStartAt(3) } });
  expect(await listAlertBodies(ana)).toEqual([expect.stringContaining('is now on')]);
  expect(await listAlertBodies(organiser)).toEqual([]);
});
