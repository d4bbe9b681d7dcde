import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { bracketsApi } from '@homestand/domain/api/brackets';
import { eventsApi } from '@homestand/domain/api/events';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { resultsApi } from '@homestand/domain/api/results';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { videosApi } from '@homestand/domain/api/videos';
import { buildGameChanges, moveGames } from '@homestand/domain/scheduling/matchdayChanges';
import { startTestBackend } from './support/backend.ts';
import { createTestBracket } from './support/brackets.ts';
import { createCombatLeague } from './support/combat.ts';
import { createTestLeague } from './support/leagues.ts';

const backend = await startTestBackend();
const CONFIRMATION_ERROR = { status: 409, code: 'confirmation_required' };

async function createPlayoffs(bracketFields, leagueFields) {
  const testLeague = await createTestLeague(backend, leagueFields);
  return { ...testLeague, ...(await createTestBracket(testLeague, bracketFields)) };
}

test('winners advance, and a correction replaces them while the next game keeps its time', async () => {
  const { staff, recordScore, findGame, listMatchups } = await createPlayoffs({ thirdPlaceName: 'Bronze' });
  await Promise.all([recordScore(2, 1, 0), recordScore(3, 1, 0)]);
  expect((await listMatchups()).slice(2)).toEqual(['Final: Alpha vs Bravo', 'Bronze: Charlie vs Delta']);

  const startAt = '2031-05-01T18:00:00.000Z';
  await staff.call(scheduleApi.updateGame, { params: { gameId: (await findGame(1)).id }, body: { startAt } });
  const semiFinal = await recordScore(2, 0, 1);
  expect((await listMatchups()).slice(2)).toEqual(['Final: Bravo vs Delta', 'Bronze: Alpha vs Charlie']);
  expect(await findGame(1)).toMatchObject({ startAt, isKnockout: true });

  await staff.call(resultsApi.resetGame, { params: { gameId: semiFinal.id } });
  expect(await listMatchups()).toEqual(['Semi-finals: Bravo 1–0 Charlie', 'Semi-finals: Alpha vs Delta']);
});

test('once the next game has begun, a change of winner changes nothing until staff confirm it', async () => {
  const { staff, teams, recordScore, findGame, listMatchups, updateBracket, addTeamMember } = await createPlayoffs();
  const params = { gameId: (await recordScore(2, 1, 0)).id };
  await recordScore(3, 1, 0);
  const finalParams = { gameId: (await findGame(1)).id };
  const events = [{ id: randomUUID(), type: 'goal', teamId: teams.Alpha.id, minute: 3 }];
  await staff.call(eventsApi.addEvents, { params: finalParams, body: { events } });
  await recordScore(2, 5, 0);
  const expectedMatchups = await listMatchups();

  const body = { homeScore: 0, awayScore: 1 };
  const query = { confirmed: true };
  await expect(recordScore(2, 0, 1)).rejects.toThrow('Alpha 1–0 Bravo (Final) has already begun');
  await expect(staff.call(resultsApi.resetGame, { params })).rejects.toMatchObject(CONFIRMATION_ERROR);
  await expect(staff.call(gamesApi.deleteGame, { params })).rejects.toMatchObject(CONFIRMATION_ERROR);
  await expect(updateBracket({ entrantIds: [teams.Alpha.id, teams.Delta.id] })).rejects.toMatchObject(
    CONFIRMATION_ERROR,
  );
  const captain = await addTeamMember('Alpha');
  await expect(captain.call(resultsApi.recordResult, { params: finalParams, query, body })).rejects.toMatchObject({
    status: 403,
  });
  expect(await listMatchups()).toEqual(expectedMatchups);

  await staff.call(resultsApi.recordResult, { params, query, body });
  expect((await listMatchups()).at(-1)).toBe('Final: Bravo vs Delta');
});

test("games take their round's name, venues and local time, and follow a change to them", async () => {
  const { staff, params, updateBracket, listGames } = await createPlayoffs({}, { timeZone: 'Europe/Madrid' });
  const venue = await staff.call(leaguesApi.createVenue, { params, body: { name: 'Hall' } });
  const { slotPlans } = await updateBracket({
    gameMinutes: 90,
    rounds: [
      { name: 'Last four', bestOf: 3, localStartAt: '2031-03-22T10:00', venueIds: [venue.id] },
      { name: 'Gran Final', localStartAt: '2031-04-12T12:00' },
    ],
  });
  const games = await listGames();
  expect(games.map(({ startAt }) => startAt.slice(5, 16)).sort()).toEqual([
    '03-22T09:00',
    '03-22T10:30',
    '03-29T09:00',
    '03-29T10:30',
    '04-05T08:00',
    '04-05T09:30',
  ]);
  expect(new Set(games.map((game) => `${game.roundName} ${game.venue.name}`))).toEqual(new Set(['Last four Hall']));
  expect(slotPlans).toEqual([{ slot: 1, startAt: '2031-04-12T10:00:00.000Z', utcOffsetMinutes: 120, venue: null }]);
});

const DATED_ROUNDS = [
  { name: 'Semi-finals', localStartAt: '2031-03-15T10:00' },
  { name: 'Final', localStartAt: '2031-03-22T12:00' },
];

test('later rounds move with the rest of the schedule, by wall-clock time and once per repeated request', async () => {
  const { staff, params, listGames, findGame, recordScore } = await createPlayoffs(
    { rounds: DATED_ROUNDS },
    { timeZone: 'Europe/Madrid' },
  );
  const changes = (await listGames()).map(({ id }) => ({ gameId: id, change: { localStartAt: '2031-03-29T11:00' } }));
  const moveSchedule = () => staff.call(scheduleApi.updateGames, { params, body: { changes, movesLaterRounds: true } });
  await moveSchedule();
  await moveSchedule();
  for (const slot of [2, 3]) await recordScore(slot, 1, 0);
  expect((await findGame(2)).startAt).toBe('2031-03-29T10:00:00.000Z');
  expect((await findGame(1)).startAt).toBe('2031-04-05T11:00:00.000Z');
});

test('moved rounds avoid skipped dates, and stay after the games that moved past one', async () => {
  const testLeague = await createTestLeague(backend);
  const { staff, addGame } = testLeague;
  const { params } = await createTestBracket(testLeague, { rounds: DATED_ROUNDS });
  const games = await Promise.all(
    ['07', '14'].map((day) => addGame('Alpha', 'Bravo', { startAt: `2031-03-${day}T10:00:00Z` })),
  );
  const skippedDates = ['2031-03-21', '2031-04-05'];
  const changes = buildGameChanges(moveGames(games, '2031-03-14T10:00', skippedDates), 'move');
  const input = { params, body: { changes, movesLaterRounds: true, skippedDates } };
  await staff.call(scheduleApi.updateGames, input);
  await staff.call(scheduleApi.updateGames, input);
  const { rounds } = await staff.call(bracketsApi.getBracket, { params });
  expect(changes[1].change.localStartAt).toBe('2031-03-28T10:00');
  expect(rounds.map((round) => round.localStartAt)).toEqual(['2031-03-29T10:00', '2031-04-12T12:00']);
});

test("moving a schedule leaves earlier rounds and another division's bracket", async () => {
  const testLeague = await createTestLeague(backend);
  const { staff, division, addDivision, addGame } = testLeague;
  const { params } = await createTestBracket(testLeague, { rounds: DATED_ROUNDS, divisionId: division.id });
  const otherDivision = await addDivision('Second Division', ['Echo', 'Foxtrot']);
  const game = await addGame('Echo', 'Foxtrot', { startAt: '2031-03-16T10:00:00Z' });
  for (const [localStartAt, divisionId, expectedFinalStart] of [
    ['2031-03-17T10:00', otherDivision.id, '2031-03-22T12:00'],
    ['2031-03-18T10:00', null, '2031-03-23T12:00'],
  ]) {
    const changes = [{ gameId: game.id, change: { localStartAt } }];
    await staff.call(scheduleApi.updateGames, { params, body: { changes, divisionId, movesLaterRounds: true } });
    const { rounds } = await staff.call(bracketsApi.getBracket, { params });
    expect(rounds.map((round) => round.localStartAt)).toEqual(['2031-03-15T10:00', expectedFinalStart]);
  }
});

test('a final that a moved semi-final overtakes has no date until its round gets a new one', async () => {
  const { staff, params, findGame, recordScore, updateBracket } = await createPlayoffs({
    rounds: DATED_ROUNDS,
    thirdPlaceName: 'Bronze',
  });
  const body = { localStartAt: '2031-03-29T10:00' };
  await staff.call(scheduleApi.updateGame, { params: { gameId: (await findGame(3)).id }, body });
  const { slotPlans } = await staff.call(bracketsApi.getBracket, { params });
  expect(slotPlans.map(({ startAt }) => startAt)).toEqual([null, null]);

  for (const slot of [2, 3]) await recordScore(slot, 1, 0);
  for (const slot of [0, 1]) expect(await findGame(slot)).toMatchObject({ status: 'scheduled', startAt: null });
  await updateBracket({ rounds: [DATED_ROUNDS[0], { name: 'Final', localStartAt: '2031-04-05T12:00' }] });
  expect((await findGame(1)).startAt).toBe('2031-04-05T12:00:00.000Z');
});

test('competitors enter with their academies, and teammates are kept apart', async () => {
  const testLeague = await createTestLeague(backend, { sport: 'jiujitsu' });
  const entrantIds = [];
  for (const [name, academy] of Object.entries({ Ana: 'Alpha', Bea: 'Bravo', Bia: 'Bravo', Ada: 'Alpha' })) {
    entrantIds.push((await testLeague.addPlayer(academy, name)).id);
  }
  const { recordScore, listMatchups } = await createTestBracket(testLeague, { entrantIds, separatesTeammates: true });
  await recordScore(2, 2, 0);
  await recordScore(3, 0, 2);
  expect(await listMatchups()).toEqual(['Semi-finals: Bea 0–2 Ada', 'Semi-finals: Ana 2–0 Bia', 'Final: Ana vs Ada']);
  expect(await recordScore(1, 0, 4)).toMatchObject({ outcome: 'away', awayTeamId: testLeague.teams.Alpha.id });
});

test("another league's entrant, division, venue or bracket is refused", async () => {
  const { staff, teams, params, updateBracket, addPlayer } = await createPlayoffs();
  const other = await createPlayoffs();
  const venue = await other.staff.call(leaguesApi.createVenue, { params: other.params, body: { name: 'Hall' } });
  for (const changes of [
    { entrantIds: [teams.Alpha.id, other.teams.Alpha.id] },
    { entrantIds: [teams.Alpha.id, teams.Alpha.id] },
    { entrantIds: [teams.Alpha.id, (await addPlayer('Bravo', 'Bea')).id] },
    { divisionId: other.division.id },
    { rounds: [{ name: 'Final', venueIds: [venue.id] }] },
  ]) {
    await expect(updateBracket(changes)).rejects.toMatchObject({ status: 400 });
  }
  const foreignParams = { ...params, bracketId: other.bracket.id };
  await expect(staff.call(bracketsApi.deleteBracket, { params: foreignParams })).rejects.toMatchObject({ status: 404 });
});

test('a deleted team leaves a bye, and a deleted bracket takes its games', async () => {
  const { staff, teams, params, recordScore, listMatchups, listGames } = await createPlayoffs();
  const { updatedAt: since } = await recordScore(3, 1, 0);
  await staff.call(leagueSetupApi.deleteTeam, { params: { teamId: teams.Delta.id } });
  expect(await listMatchups()).toEqual(['Semi-finals: Bravo 1–0 Charlie', 'Final: Alpha vs Bravo']);

  const gameIds = (await listGames()).map(({ id }) => id);
  await staff.call(bracketsApi.deleteBracket, { params });
  expect(await staff.call(gamesApi.listLeagueGames, { params, query: { since } })).toMatchObject({
    games: [],
    deletedIds: expect.arrayContaining(gameIds),
  });
  expect((await staff.call(leaguesApi.getLeague, { params })).brackets).toEqual([]);
});

test("the league's public page leads to the rounds as text and the champion", async () => {
  const { league, recordScore } = await createPlayoffs(
    { rounds: [{ name: '<b>Cup</b>' }] },
    { teamNames: ['Alpha', 'Bravo'] },
  );
  await recordScore(1, 0, 2);
  const leaguePage = await (await fetch(`${backend.url}/league/${league.id}`)).text();
  const [, path] = leaguePage.match(/href="([^"]*)"[^>]*>Bracket</);
  const text = await (await fetch(backend.url + path)).text();
  expect(text).toContain('Champion: Bravo');
  expect(text).toContain('&lt;b&gt;Cup');
});

test('independent competitors keep their seeds when teammates are separated', async () => {
  const academiesByName = { Ana: undefined, Bea: 'Bravo', Cleo: 'Cobra', Dana: undefined };
  const { staff, params, competitors } = await createCombatLeague(backend, 'jiujitsu', academiesByName);
  const entrantIds = Object.keys(academiesByName).map((name) => competitors[name].id);
  const body = { name: 'Light', entrantIds, separatesTeammates: true };
  const { entrants } = await staff.call(bracketsApi.createBracket, { params, body });
  expect(entrants.map(({ id }) => id)).toEqual(entrantIds);
});

test('an unplayed game keeps its videos and time through a correction, and through a reset', async () => {
  const { staff, recordScore, findGame } = await createPlayoffs();
  const callForSlot = async (endpoint, slot, body) =>
    staff.call(endpoint, { params: { gameId: (await findGame(slot)).id }, body });
  await Promise.all([recordScore(2, 1, 0), recordScore(3, 1, 0)]);
  const startAt = '2031-05-04T15:00:00.000Z';
  await callForSlot(scheduleApi.updateGame, 1, { startAt });
  await callForSlot(videosApi.addVideo, 1, { url: 'https://youtu.be/abcdefghijk', title: 'Stream' });
  const expectedFields = { startAt, videoIds: ['abcdefghijk'], videos: [{ title: 'Stream' }] };

  await recordScore(2, 0, 1);
  expect(await callForSlot(gamesApi.getGame, 1)).toMatchObject({ ...expectedFields, awayTeam: { name: 'Delta' } });
  await callForSlot(resultsApi.resetGame, 2);
  expect(await findGame(1)).toBeUndefined();
  await recordScore(2, 1, 0);
  expect(await callForSlot(gamesApi.getGame, 1)).toMatchObject({ ...expectedFields, homeTeam: { name: 'Alpha' } });
});

test('an undated game\'s public page says "No date yet" only until it is played', async () => {
  const { findGame, recordScore } = await createPlayoffs();
  const { id } = await findGame(2);
  const fetchPage = async () => (await fetch(`${backend.url}/game/${id}`)).text();
  expect(await fetchPage()).toContain('No date yet');
  await recordScore(2, 1, 0);
  expect(await fetchPage()).not.toContain('No date yet');
});
