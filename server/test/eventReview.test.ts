import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { eventsApi } from '@homestand/domain/api/events';
import { resultsApi } from '@homestand/domain/api/results';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { listGameStatLines } from '../src/results/statLines.ts';
import { startTestBackend } from './support/backend.ts';
import { addEventIds, createScorer } from './support/events.ts';
import { createTestLeague } from './support/leagues.ts';

const backend = await startTestBackend();
const { database } = backend.context;
const { staff, teams, addGame, addPlayer, addTeamMember, recordResult, ...testLeague } =
  await createTestLeague(backend);
const [homeCaptain, awayCaptain] = [await addTeamMember('Alpha'), await addTeamMember('Bravo')];
const createGoal = (fields) => ({ id: randomUUID(), type: 'goal', teamId: teams.Alpha.id, ...fields });
const reviewEvents = (game, body) => staff.call(eventsApi.reviewHeldEvents, { params: { gameId: game.id }, body });

async function createFinalGame(events, gameFields) {
  const game = await addGame('Alpha', 'Bravo', gameFields);
  const scorer = createScorer(staff, game);
  await scorer.addEvents(...events);
  await scorer.finishGame();
  return { game, params: { gameId: game.id }, ...scorer };
}

describe('one scorer at a time', () => {
  test("a second phone sees the scorer and takes over; the first phone's later events are held", async () => {
    const game = await addGame('Alpha', 'Bravo');
    const first = createScorer(homeCaptain, game, randomUUID());
    const second = createScorer(awayCaptain, game, randomUUID());
    await first.addEvents({ type: 'clockStart' });
    expect((await second.claimGame()).scorer).toMatchObject({ userId: homeCaptain.userId, isThisDevice: false });
    expect((await second.claimGame(true)).scorer).toMatchObject({ userId: awayCaptain.userId, isThisDevice: true });

    const [missedGoal, repeatedGoal] = [createGoal({ minute: 10 }), createGoal({ minute: 30 })];
    expect(await first.addEvents(missedGoal, repeatedGoal)).toMatchObject({
      homeScore: 0,
      eventResults: [{ status: 'held' }, { status: 'held' }],
    });
    await expect(first.finishGame()).rejects.toMatchObject({ status: 409, code: 'other_scorer' });
    await second.addEvents(createGoal({ minute: 30 }));

    const review = { acceptedIds: [missedGoal.id], dismissedIds: [repeatedGoal.id] };
    expect(await reviewEvents(game, review)).toMatchObject({ status: 'live', homeScore: 2 });
    expect((await reviewEvents(game, review)).homeScore).toBe(2);
    expect((await first.addEvents(missedGoal, repeatedGoal)).eventResults).toMatchObject([
      { status: 'applied' },
      { status: 'dismissed' },
    ]);
    const { events, heldEventCount } = await second.getGameLog();
    expect([events.at(-1).id, heldEventCount]).toEqual([missedGoal.id, 0]);
  });

  test("requests without a device id are that user's one device, and staff can finish without one", async () => {
    const game = await addGame('Alpha', 'Bravo');
    await createScorer(homeCaptain, game).addEvents(createGoal());
    await createScorer(homeCaptain, game).addEvents(createGoal());
    await createScorer(homeCaptain, game, randomUUID()).addEvents(createGoal());
    await createScorer(awayCaptain, game).addEvents(createGoal());
    expect(await createScorer(staff, game).finishGame()).toMatchObject({ status: 'final', homeScore: 2 });
    expect((await createScorer(staff, game).getGameLog()).heldEventCount).toBe(2);
  });
});

describe('held events', () => {
  test('an event after the final is listed for staff, and accepting it changes the result', async () => {
    const { game, params, addEvents } = await createFinalGame([createGoal()]);
    const lateGoal = createGoal({ teamId: teams.Bravo.id });
    expect(await addEvents(lateGoal)).toMatchObject({ awayScore: 0, eventResults: [{ status: 'held' }] });
    expect((await staff.call(eventsApi.listHeldEvents, { params })).heldEvents).toMatchObject([
      { event: lateGoal, reason: 'It arrived after the game was final.' },
    ]);
    const { games } = await staff.call(eventsApi.listGamesWithHeldEvents, { params: testLeague.params });
    expect(games).toContainEqual(expect.objectContaining({ id: game.id, heldEventCount: 1 }));
    expect(await reviewEvents(game, { acceptedIds: [lateGoal.id] })).toMatchObject({ awayScore: 1, outcome: 'draw' });
  });

  test('accepting an incomplete log keeps a typed result', async () => {
    const game = await recordResult(await addGame('Alpha', 'Bravo'), { homeScore: 3, awayScore: 1 });
    const goal = createGoal();
    await createScorer(homeCaptain, game).addEvents(goal);
    expect(await reviewEvents(game, { acceptedIds: [goal.id] })).toMatchObject({ homeScore: 3, awayScore: 1 });
  });

  test('a cancelled game holds events, and cannot take them or finish', async () => {
    const game = await addGame('Alpha', 'Bravo');
    await staff.call(scheduleApi.updateGame, { params: { gameId: game.id }, body: { status: 'cancelled' } });
    const { addEvents, finishGame } = createScorer(homeCaptain, game);
    const goal = createGoal();
    expect(await addEvents(goal)).toMatchObject({ status: 'cancelled', eventResults: [{ status: 'held' }] });
    await expect(finishGame()).rejects.toMatchObject({ status: 409 });
    await expect(reviewEvents(game, { acceptedIds: [goal.id] })).rejects.toMatchObject({ status: 409 });
  });
});

describe('corrections to a final game', () => {
  test('they re-derive result and stat lines, each with an audit entry, also after a transfer', async () => {
    const [ana, bea] = [await addPlayer('Alpha', 'Ana'), await addPlayer('Alpha', 'Bea')];
    const goals = [createGoal({ playerId: ana.id }), createGoal({ playerId: bea.id })];
    const { game, params, correctEvents } = await createFinalGame(goals);
    await database.execute(sql`UPDATE players SET team_id = ${teams.Bravo.id} WHERE id = ${bea.id}`);

    await correctEvents(createGoal({ targetId: goals[0].id, playerId: bea.id }));
    expect(await listGameStatLines(database, game.id)).toEqual([
      { playerId: bea.id, teamId: teams.Alpha.id, stats: { goals: 2 } },
    ]);
    const removals = addEventIds(goals.map(({ id }) => ({ type: 'void', targetId: id })));
    expect(await correctEvents(...removals)).toMatchObject({ status: 'final', homeScore: 0, outcome: 'draw' });
    await correctEvents(...removals);
    expect(await listGameStatLines(database, game.id)).toEqual([]);
    const { entries } = await staff.call(resultsApi.getResultHistory, { params });
    const removal = { previousSummary: 'Bea, Goal, Alpha', summary: null };
    expect(entries.map(({ source, eventChanges }) => [source, eventChanges])).toEqual([
      ['eventCorrection', [removal, removal]],
      ['eventCorrection', [{ previousSummary: 'Ana, Goal, Alpha', summary: 'Bea, Goal, Alpha' }]],
      ['liveScoring', []],
    ]);
  });

  test('they are all or none, and must leave a possible result', async () => {
    const goal = createGoal();
    const { correctEvents, getGameLog } = await createFinalGame([goal], { isKnockout: true });
    await expect(correctEvents(createGoal(), createGoal({ teamId: null }))).rejects.toMatchObject({ status: 400 });
    await expect(correctEvents({ type: 'void', targetId: goal.id })).rejects.toMatchObject({ code: 'cannot_finish' });
    expect(await getGameLog()).toMatchObject({ homeScore: 1, events: [goal] });
  });
});
