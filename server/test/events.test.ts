import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { gamesApi } from '@homestand/domain/api/games';
import { resultsApi } from '@homestand/domain/api/results';
import { formatClock } from '@homestand/domain/events/gameClock';
import { countQueries } from '../../dev/backend/countQueries.ts';
import { getGameTimeline } from '../src/events/timeline.ts';
import { listGameStatLines } from '../src/results/statLines.ts';
import { startTestBackend } from './support/backend.ts';
import { addEventIds, createScorer } from './support/events.ts';
import { createTestLeague, getInstantFromNow } from './support/leagues.ts';
import { openTestSocket } from './support/sockets.ts';

const backend = await startTestBackend();
const { database } = backend.context;
const { staff, league, teams, addGame, addPlayer, recordResult } = await createTestLeague(backend);
const [ana, bea, opponent] = [
  await addPlayer('Alpha', 'Ana'),
  await addPlayer('Alpha', 'Bea'),
  await addPlayer('Bravo', 'Olga'),
];
const createGoal = (fields) => ({ type: 'goal', teamId: teams.Alpha.id, ...fields });

async function createScoredGame(gameFields) {
  const game = await addGame('Alpha', 'Bravo', gameFields);
  return { game, params: { gameId: game.id }, ...createScorer(staff, game) };
}

describe('adding events', () => {
  test('the first event makes the game live for subscribers, and Finish publishes it once', async () => {
    const { game, params, addEvents, finishGame } = await createScoredGame();
    const { subscribe, messages } = await openTestSocket(backend.url);
    await subscribe(`league:${league.id}`);
    await addEvents({ type: 'clockStart' }, createGoal({ playerId: ana.id, assistId: bea.id }));
    await expect
      .poll(() => messages.at(-1)?.game, { timeout: 15_000 })
      .toMatchObject({ status: 'live', homeScore: 1, liveStatus: { period: 1, periodLabel: '1st half' } });

    const finalGame = await finishGame();
    expect(finalGame).toMatchObject({ status: 'final', outcome: 'home', liveStatus: null });
    expect(await finishGame()).toEqual(finalGame);
    expect((await staff.call(resultsApi.getResultHistory, { params })).entries).toMatchObject([
      { source: 'liveScoring' },
    ]);
    expect(await listGameStatLines(database, game.id)).toMatchObject([
      { stats: { goals: 1 } },
      { stats: { assists: 1 } },
    ]);
    expect(await getGameTimeline(database, game.id)).toMatchObject([{ title: 'Ana', timeLabel: "1'", score: [1, 0] }]);
  });

  test('repeated and concurrent requests apply an event once', async () => {
    const { addEvents } = await createScoredGame();
    const [goal] = addEventIds([createGoal()]);
    const [first, second] = await Promise.all([addEvents(goal, goal), addEvents(goal, goal)]);
    expect(first.homeScore).toBe(1);
    expect(second).toEqual(first);
  });

  test('a rejected event has its reason, blocks no other, and stays rejected on a retry', async () => {
    const { addEvents } = await createScoredGame();
    const events = addEventIds([
      { type: 'periodEnd' },
      createGoal({ addedMinute: 31 }),
      createGoal({ playerId: opponent.id }),
      createGoal({ id: 'one' }),
      createGoal({ minute: 5 }),
    ]);
    const response = await addEvents(...events);
    expect(response.homeScore).toBe(1);
    expect(response.eventResults).toMatchObject([
      { id: events[0].id, status: 'rejected', reason: 'Play has not started yet.' },
      { id: events[1].id, status: 'rejected', field: 'addedMinute', reason: 'Added time can be from 0 to 30 minutes.' },
      { status: 'rejected', field: 'playerId', reason: "Choose one of this team's players." },
      { id: null, status: 'rejected', field: 'id' },
      { status: 'applied', reason: null },
    ]);
    expect(await addEvents(...events)).toEqual(response);
  });

  test.each([
    ['teamId', { teamId: teams.Charlie.id }],
    ['teamId', { teamId: null }],
    ['playerId', { playerId: randomUUID() }],
    ['type', { type: 'touchdown' }],
    ['minute', { minute: -1 }],
    ['variant', { variant: 'a\0b' }],
  ])('a request whose only event has an invalid %s is a 400 and changes nothing', async (field, fields) => {
    const { game, params, addEvents } = await createScoredGame();
    await expect(addEvents(createGoal(fields))).rejects.toMatchObject({
      status: 400,
      fieldErrors: { [`events.0.${field}`]: expect.any(String) },
    });
    expect(await staff.call(gamesApi.getGame, { params })).toMatchObject(game);
  });

  test('a request takes 500 events and no more, in order, and the timeline needs three queries', async () => {
    const { game, addEvents, getGameLog } = await createScoredGame();
    const events = addEventIds(Array(501).fill(createGoal({ playerId: ana.id })));
    await expect(addEvents(...events)).rejects.toMatchObject({ status: 413, message: expect.stringContaining('500') });
    expect((await addEvents(...events.slice(1))).homeScore).toBe(500);
    expect((await getGameLog()).events).toMatchObject(events.slice(1));
    expect(await countQueries(backend, () => getGameTimeline(database, game.id))).toBe(3);
  });

  test('a half scored offline keeps its clock and minutes', async () => {
    const { game, addEvents } = await createScoredGame();
    const { liveStatus } = await addEvents(
      { type: 'clockStart', elapsedMs: 0, ageMs: 40 * 60_000 },
      createGoal({ period: 1, elapsedMs: 11.5 * 60_000, ageMs: 28 * 60_000 }),
    );
    expect(formatClock(liveStatus.clock, Date.now())).toMatch(/^40:/);
    expect(await getGameTimeline(database, game.id)).toMatchObject([{ timeLabel: "12'" }]);
  });

  test('edits and undo change the live game, and undoing everything makes it scheduled again', async () => {
    const { game, addEvents } = await createScoredGame();
    const [goal] = addEventIds([createGoal({ playerId: ana.id })]);
    await addEvents(goal);
    const replacement = createGoal({ targetId: goal.id, teamId: teams.Bravo.id, playerId: opponent.id });
    expect(await addEvents(replacement)).toMatchObject({ status: 'live', homeScore: 0, awayScore: 1 });
    expect(await addEvents({ type: 'void', targetId: goal.id })).toMatchObject({
      status: 'scheduled',
      awayScore: 0,
      liveStatus: null,
    });
    expect(await listGameStatLines(database, game.id)).toEqual([]);
  });
});

describe('ending a game', () => {
  test('a game without events finishes 0-0, unless it needs a winner', async () => {
    expect(await (await createScoredGame()).finishGame()).toMatchObject({ status: 'final', outcome: 'draw' });
    const { finishGame } = await createScoredGame({ isKnockout: true });
    await expect(finishGame()).rejects.toMatchObject({ status: 409, code: 'cannot_finish' });
  });

  test('a shootout decides a drawn knockout game', async () => {
    const { addEvents, finishGame } = await createScoredGame({ isKnockout: true });
    const kicks = [0, 1, 2].flatMap(() => [
      { type: 'shootout', teamId: teams.Alpha.id, scored: false },
      { type: 'shootout', teamId: teams.Bravo.id, scored: true },
    ]);
    await addEvents(createGoal(), createGoal({ teamId: teams.Bravo.id }), ...kicks);
    expect(await finishGame()).toMatchObject({ homeScore: 1, awayScore: 1, shootoutScore: [0, 3], outcome: 'away' });
  });

  test('a typed result ends a live game and keeps its events and stat lines', async () => {
    const { game, addEvents } = await createScoredGame();
    await addEvents({ type: 'clockStart' }, createGoal({ playerId: ana.id }));
    expect(await recordResult(game, { homeScore: 3, awayScore: 1 })).toMatchObject({
      status: 'final',
      homeScore: 3,
      periodScores: [],
      liveStatus: null,
    });
    expect(await getGameTimeline(database, game.id)).toHaveLength(1);
    expect(await listGameStatLines(database, game.id)).toMatchObject([{ playerId: ana.id, stats: { goals: 1 } }]);
  });

  test('a reset clears the log, and a late retry does not bring it back', async () => {
    const { params, addEvents, getGameLog } = await createScoredGame();
    const [goal] = addEventIds([createGoal()]);
    await addEvents(goal);
    await staff.call(resultsApi.resetGame, { params });
    expect(await addEvents(goal)).toMatchObject({ status: 'scheduled', eventResults: [{ status: 'dismissed' }] });
    expect(await getGameLog()).toMatchObject({ events: [], scorer: null });
    expect((await addEvents(createGoal())).homeScore).toBe(1);
  });
});

describe('other sports', () => {
  const NULL_FIELDS = {
    minute: null,
    addedMinute: null,
    playerId: null,
    assistId: null,
    card: null,
    inPlayerId: null,
    scored: null,
  };

  test.each([
    ['basketball', [3, 2], 5],
    ['baseball', [2, 1], 3],
    ['softball', [1], 1],
    ['volleyball', [25, 25, 25], 3],
    ['padel', [6, 6], 2],
    ['jiujitsu', [4], 4],
  ])("%s finishes from the contract's minimal events", async (sport, values, expectedScore) => {
    const testLeague = await createTestLeague(backend, { sport, teamNames: ['Alpha', 'Bravo'] });
    const game = await testLeague.addGame('Alpha', 'Bravo');
    const { addEvents, finishGame } = createScorer(testLeague.staff, game);
    await addEvents(
      ...values.map((value) => ({ ...NULL_FIELDS, gameId: game.id, type: 'point', teamId: game.awayTeamId, value })),
    );
    expect(await finishGame()).toMatchObject({ outcome: 'away', homeScore: 0, awayScore: expectedScore });
  });

  test('bowling takes each handicap from the average before the night', async () => {
    const testLeague = await createTestLeague(backend, { sport: 'bowling', teamNames: ['Alpha', 'Bravo'] });
    const bowlers = [await testLeague.addPlayer('Alpha', 'Ana'), await testLeague.addPlayer('Bravo', 'Bea')];
    const balls = [Array(21).fill(5), Array(12).fill(10)].flatMap((values, index) =>
      values.map((value) => ({ type: 'frame', teamId: bowlers[index].teamId, playerId: bowlers[index].id, value })),
    );
    const [firstNight, secondNight] = [
      createScorer(testLeague.staff, await testLeague.addGame('Alpha', 'Bravo', { startAt: getInstantFromNow(-7) })),
      createScorer(testLeague.staff, await testLeague.addGame('Alpha', 'Bravo')),
    ];
    await firstNight.addEvents(...balls);
    await firstNight.finishGame();
    await secondNight.addEvents(...balls);
    // A change of settings reaches the game in play, and not the final one.
    await database.execute(sql`
      UPDATE seasons SET settings = settings || '{"handicapPercent": 90}' WHERE league_id = ${testLeague.league.id}`);
    expect((await secondNight.finishGame()).periodScores).toEqual([[150 + 63, 300]]);
    expect((await firstNight.getGameLog()).context.settings.handicapPercent).toBe(0);
  });
});
