import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { eventsApi } from '@homestand/domain/api/events';
import { resultsApi } from '@homestand/domain/api/results';
import { usersApi } from '@homestand/domain/api/users';
import { getGameTimeline } from '../src/events/timeline.ts';
import { startTestBackend } from './support/backend.ts';
import { createTestLeague } from './support/leagues.ts';
import { openTestSocket } from './support/sockets.ts';

const backend = await startTestBackend();
const callForGame = (client, endpoint, game, body) => client.call(endpoint, { params: { gameId: game.id }, body });
const getStoredResult = (game) => callForGame(backend.guest, resultsApi.getResult, game);
const createLine = (player, stats) => ({ playerId: player.id, teamId: player.teamId, stats });

/** A live game that Alpha leads 1-0. */
async function startGameWithGoal({ staff, addGame, addPlayer }) {
  const [game, scorer] = [await addGame('Alpha', 'Bravo'), await addPlayer('Alpha', 'Ana')];
  const events = [{ id: randomUUID(), type: 'goal', teamId: scorer.teamId, playerId: scorer.id, minute: 5 }];
  return callForGame(staff, eventsApi.addEvents, game, { events });
}

test('a result makes the game final and reaches subscribers', async () => {
  const { league, addGame, recordResult } = await createTestLeague(backend);
  const game = await addGame('Alpha', 'Bravo', { isKnockout: true });
  const { subscribe, takeMessage } = await openTestSocket(backend.url);
  await subscribe(`league:${league.id}`);
  const finalGame = await recordResult(game, { homeScore: 1, awayScore: 1, shootoutScore: [3, 4] });
  expect(finalGame).toMatchObject({ status: 'final', outcome: 'away', homeScore: 1, awayScore: 1 });
  expect((await takeMessage('game.updated')).game).toEqual(finalGame);
});

test('an invalid correction names its field and changes nothing', async () => {
  const [{ teams, addResult, addPlayer, recordResult }, other] = [
    await createTestLeague(backend),
    await createTestLeague(backend),
  ];
  const line = createLine(await addPlayer('Alpha', 'Ana'), { goals: 1 });
  const otherLeaguePlayer = await other.addPlayer('Alpha', 'Eve');
  const game = await addResult('Alpha', 'Bravo', 1, 0, { statLines: [line] });
  for (const [expectedField, fields] of [
    ['homeScore', { homeScore: undefined }],
    ['homeScore', { homeScore: -1 }],
    ['homeScore', { homeScore: '2' }],
    ['awayScore', { awayScore: 1e30 }],
    ['forfeitedBy', { forfeitedBy: 'neither' }],
    ['periodScores', { periodScores: [[1, 0]] }],
    ['periodScores.0', { periodScores: [[2, 0, 0]] }],
    ['statLines.0.teamId', { statLines: [{ ...line, teamId: teams.Delta.id }] }],
    ['statLines.0.playerId', { statLines: [{ ...line, playerId: otherLeaguePlayer.id }] }],
    ['statLines.1.playerId', { statLines: [line, line] }],
  ]) {
    await expect(recordResult(game, { homeScore: 2, awayScore: 0, ...fields })).rejects.toMatchObject({
      status: 400,
      fieldErrors: { [expectedField]: expect.any(String) },
    });
  }
  expect(await getStoredResult(game)).toMatchObject({ game, statLines: [line] });
});

test('of two captains who enter a result at once, one is refused, and staff can still correct it', async () => {
  const { addGame, addTeamMember, recordResult } = await createTestLeague(backend);
  const game = await addGame('Alpha', 'Bravo');
  const captains = [await addTeamMember('Alpha'), await addTeamMember('Bravo')];
  const responses = await Promise.all(
    captains.map((captain, awayScore) =>
      recordResult(game, { homeScore: 1, awayScore }, captain).catch((error) => error),
    ),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([403, 'final']);
  expect(await recordResult(game, { homeScore: 0, awayScore: 4 })).toMatchObject({ outcome: 'away' });
});

test('a corrected score keeps events and stat lines, and staff are told that they no longer add up', async () => {
  const testLeague = await createTestLeague(backend);
  const { staff, recordResult } = testLeague;
  const game = await callForGame(staff, eventsApi.finishGame, await startGameWithGoal(testLeague));
  const listMismatches = async () => (await callForGame(staff, resultsApi.getResultHistory, game)).mismatches;
  expect(await listMismatches()).toEqual([]);

  await recordResult(game, { homeScore: 0, awayScore: 2 });
  expect((await getStoredResult(game)).statLines).toMatchObject([{ stats: { goals: 1 } }]);
  expect(await listMismatches()).toEqual([
    'The timeline adds up to 1–0, but the result is 0–2.',
    expect.stringMatching(/^Alpha: /),
  ]);

  await recordResult(game, { forfeitedBy: 'home' });
  expect(await getStoredResult(game)).toMatchObject({ game: { homeScore: 0, awayScore: 3 }, statLines: [] });
});

test('the history says who changed the result from what to what, and skips a repeated request', async () => {
  const { staff, addGame, addTeamMember, recordResult } = await createTestLeague(backend);
  const [game, captain] = [await addGame('Alpha', 'Bravo'), await addTeamMember('Bravo')];
  await captain.call(usersApi.updateCurrentUser, { body: { displayName: 'Noor' } });
  await recordResult(game, { homeScore: 1, awayScore: 2 }, captain);
  await recordResult(game, { homeScore: 2, awayScore: 2 });
  await recordResult(game, { homeScore: 2, awayScore: 2 });
  await callForGame(staff, resultsApi.resetGame, game);
  expect((await callForGame(staff, resultsApi.getResultHistory, game)).entries).toMatchObject([
    { source: 'reset', userName: '', previousResult: { homeScore: 2 }, result: null },
    { source: 'form', userName: '', previousResult: { homeScore: 1 }, result: { homeScore: 2 } },
    { source: 'form', userName: 'Noor', previousResult: null, result: { homeScore: 1 } },
  ]);
});

test('an abandoned game that is reset leaves no score, statistics or events', async () => {
  const testLeague = await createTestLeague(backend);
  const game = await startGameWithGoal(testLeague);
  await callForGame(testLeague.staff, resultsApi.resetGame, game);
  expect(await getStoredResult(game)).toMatchObject({
    game: { status: 'scheduled', homeScore: 0, periodScores: [], liveStatus: null, startAt: game.startAt },
    statLines: [],
  });
  expect(await getGameTimeline(backend.context.database, game.id)).toEqual([]);
});

test("a bowler's average counts only games bowled on earlier dates in league time", async () => {
  const { addGame, addResult, addPlayer } = await createTestLeague(backend, {
    sport: 'bowling',
    timeZone: 'America/Denver',
  });
  const bowler = await addPlayer('Alpha', 'Ana');
  await addPlayer('Bravo', 'Ben');
  const addNight = (localTime, stats) =>
    addResult('Alpha', 'Charlie', 3, 1, {
      startAt: `2027-01-${localTime}:00-07:00`,
      statLines: [createLine(bowler, stats)],
    });
  await addNight('04T19:00', { game1: 90, game2: 90, game3: 90, isAbsent: 1 });
  await addNight('10T21:00', { game1: 150, game2: 170, game3: 180 });
  await addNight('11T10:00', { game1: 300 });
  await addNight('18T19:00', { game1: 300 });
  const game = await addGame('Alpha', 'Bravo', { startAt: '2027-01-11T19:00:00-07:00' });
  expect((await callForGame(backend.guest, resultsApi.listBowlers, game)).bowlers).toMatchObject([
    { name: 'Ana', average: 166 },
    { name: 'Ben', average: null },
  ]);
});
