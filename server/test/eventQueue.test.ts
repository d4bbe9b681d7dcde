import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { authApi } from '@homestand/domain/api/auth';
import { eventsApi } from '@homestand/domain/api/events';
import { gamesApi } from '@homestand/domain/api/games';
import { rostersApi } from '@homestand/domain/api/rosters';
import { getScorePair } from '@homestand/domain/results/scores';
import { StorageWriteError } from '../../mobile/services/scoring/RecordStorage.ts';
import { startTestBackend } from './support/backend.ts';
import { createTestBracket } from './support/brackets.ts';
import { createScorer } from './support/events.ts';
import { createTestLeague } from './support/leagues.ts';
import { createScoringPhone } from './support/scoringPhone.ts';

const backend = await startTestBackend();
const { staff, staffEmail, teams, addGame, addPlayer, addTeamMember } = await createTestLeague(backend);
const HOME_GOAL = { type: 'goal', side: 'home' };

async function startOfflineGame(client = staff) {
  const game = await addGame('Alpha', 'Bravo');
  const phone = await createScoringPhone(client, game);
  phone.isOffline = true;
  return { game, phone, getServerLog: createScorer(staff, game).getGameLog };
}

async function addRemovedPlayer() {
  const { id } = await addPlayer('Alpha', randomUUID());
  await staff.call(rostersApi.removePlayer, { params: { playerId: id } });
  return id;
}

const listIds = (items) => items.map(({ id }) => id);
const listReasons = (phone) => phone.getRecord().items.map(({ rejectionReason }) => rejectionReason);

test('dropped requests and responses, retries and restarts end with the same game on phone and server', async () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('goal', 'goal', 'goalByNewPlayer', 'undo', 'edit', 'retry', 'restart'),
    side: fc.constantFrom('home', 'away'),
    minute: fc.integer({ min: 1, max: 45 }),
  });
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 25, size: 'max' });
  const faultsArbitrary = fc.array(fc.constantFrom('none', 'dropRequest', 'dropResponse'), { minLength: 30 });

  async function assertSameGame(steps, faults) {
    const { phone, getServerLog } = await startOfflineGame();
    Object.assign(phone, { isOffline: false, faults: [...faults] });
    const expectedIds = [];
    const goals = [];
    for (const { action, side, minute } of steps) {
      if (action === 'retry') await phone.queue.flush();
      if (action === 'restart') await phone.restart();
      if (action.startsWith('goal')) {
        const playerId = action === 'goalByNewPlayer' ? await phone.addPlayer(side) : null;
        goals.push({ side, id: await phone.addEvent({ type: 'goal', side, minute, playerId }) });
        expectedIds.push(goals.at(-1).id);
      }
      if (action === 'undo' && goals.length > 0) {
        expectedIds.push(await phone.addEvent({ type: 'void', targetId: goals.pop().id }));
      }
      if (action === 'edit' && goals.length > 0) {
        const goal = Object.assign(goals[minute % goals.length], { side });
        expectedIds.push(await phone.addEvent({ type: 'goal', side, minute, targetId: goal.id }));
      }
      expect(listIds(phone.getProjection().events)).toEqual(expectedIds);
    }
    const expectedScore = ['home', 'away'].map((side) => goals.filter((goal) => goal.side === side).length);
    const projection = phone.getProjection();
    expect(getScorePair(projection.game)).toEqual(expectedScore);

    await phone.finishGame();
    await phone.queue.flush();
    await phone.restart();
    await phone.reconnect();
    const log = await getServerLog();
    const omitTimes = (events) => events.map(({ occurredAt, ...fields }) => fields);
    expect(omitTimes(log.events)).toEqual(omitTimes(projection.events));
    expect([log.status, getScorePair(log)]).toEqual(['final', expectedScore]);
    expect(phone.getRecord()?.items ?? []).toEqual([]);
  }

  await fc.assert(fc.asyncProperty(stepsArbitrary, faultsArbitrary, assertSameGame), { numRuns: 40 });
}, 240_000);

test('a rejected event keeps its reason, blocks no other event, and is accepted once corrected', async () => {
  const { phone, getServerLog } = await startOfflineGame();
  const rejectedId = await phone.addEvent({ ...HOME_GOAL, playerId: await addRemovedPlayer() });
  await phone.addEvent({ type: 'goal', side: 'away' });
  await phone.finishGame();
  await phone.reconnect();
  await phone.restart();
  expect(listReasons(phone)).toEqual([
    "Choose one of this team's players.",
    expect.stringMatching(/score has changed/),
  ]);
  expect(await getServerLog()).toMatchObject({ status: 'live', homeScore: 0, awayScore: 1 });

  await phone.addEvent(HOME_GOAL, rejectedId);
  await phone.finishGame();
  await phone.reconnect();
  expect(await getServerLog()).toMatchObject({ status: 'final', homeScore: 1, awayScore: 1 });
  expect(listReasons(phone)).toEqual([]);
});

test('an item that is past a limit is rejected, and blocks no later event', async () => {
  const { phone, getServerLog } = await startOfflineGame();
  await phone.addPlayer('home', 'a'.repeat(81));
  await phone.addEvent(HOME_GOAL);
  await phone.reconnect();
  expect(listReasons(phone)).toEqual(['Use at most 80 characters.']);
  expect(await getServerLog()).toMatchObject({ homeScore: 1 });
});

test('a rejection that leaves the score as confirmed does not stop Finish, and an undone one is dropped', async () => {
  const { phone, getServerLog } = await startOfflineGame();
  const card = { type: 'card', card: 'yellow', side: 'home', playerId: await addRemovedPlayer() };
  await phone.addEvent({ type: 'void', targetId: await phone.addEvent(card) });
  await phone.addEvent(card);
  await phone.finishGame();
  await phone.reconnect();
  expect((await getServerLog()).status).toBe('final');
  expect(listReasons(phone)).toEqual(["Choose one of this team's players."]);
});

test('a rejected event that was edited, undone and restored is one item with its latest fields', async () => {
  const { phone } = await startOfflineGame();
  const goal = { ...HOME_GOAL, playerId: await addRemovedPlayer() };
  const targetId = await phone.addEvent({ ...goal, minute: 5 });
  for (const correction of [{ ...goal, minute: 6 }, { type: 'void' }, { ...goal, minute: 7 }]) {
    await phone.addEvent({ ...correction, targetId });
  }
  await phone.reconnect();
  expect(phone.getRecord().items).toMatchObject([
    { id: targetId, event: { minute: 7, targetId: null }, rejectionReason: "Choose one of this team's players." },
  ]);
});

test('a Finish that is withdrawn while its score is being checked is not published', async () => {
  const { phone, getServerLog } = await startOfflineGame();
  await phone.addEvent(HOME_GOAL);
  await phone.reconnect();
  phone.client = {
    userId: staff.userId,
    async call(endpoint, input) {
      await phone.queue.discardItem(phone.recordId, phone.getRecord().items[0]?.id);
      return staff.call(endpoint, input);
    },
  };
  await phone.finishGame();
  await phone.reconnect();
  expect((await getServerLog()).status).toBe('live');
});

test('a Finish that removes a begun game from a series is published only when it is sent again', async () => {
  const testLeague = await createTestLeague(backend, { teamNames: ['Alpha', 'Bravo'] });
  const { findGame, recordScore } = await createTestBracket(testLeague, { rounds: [{ name: 'Final', bestOf: 3 }] });
  await recordScore(1, 0, 1);
  await createScorer(testLeague.staff, await findGame(1, 3)).addEvents(HOME_GOAL);
  const phone = await createScoringPhone(testLeague.staff, await findGame(1, 2));
  await phone.addEvent(HOME_GOAL);
  await phone.finishGame();
  await phone.reconnect();
  const [item] = phone.getRecord().items;
  expect(item).toMatchObject({ changesBracket: true, rejectionReason: expect.stringContaining('has already begun') });

  await phone.queue.addItem(phone.recordId, { ...item, rejectionReason: undefined }, item.id);
  await phone.reconnect();
  expect([(await findGame(1, 2)).status, await findGame(1, 3)]).toEqual(['final', undefined]);
});

test('events outlive an expired sign-in and a sign-out, and are never sent as another user', async () => {
  const client = await backend.signIn(staffEmail);
  const { phone, getServerLog } = await startOfflineGame(client);
  const eventId = await phone.addEvent(HOME_GOAL);
  await client.call(authApi.signOut, {});
  for (const currentClient of [client, null, await addTeamMember('Bravo')]) {
    phone.client = currentClient;
    await phone.queue.evictEmptyRecords(0);
    await phone.restart();
    await phone.reconnect();
    await expect(phone.queue.refreshLog(phone.recordId)).rejects.toThrow();
    expect((await getServerLog()).events).toEqual([]);
  }
  phone.client = staff;
  await phone.reconnect();
  expect(listIds((await getServerLog()).events)).toEqual([eventId]);
});

test('a failed write frees storage and is retried once; an event that is not stored is not shown or sent', async () => {
  const { phone, getServerLog } = await startOfflineGame();
  phone.failingWriteCount = 1;
  await phone.addEvent(HOME_GOAL);
  expect(phone.freeStorageCount).toBe(1);
  phone.failingWriteCount = 2;
  await expect(phone.addEvent(HOME_GOAL)).rejects.toThrow(StorageWriteError);
  expect(phone.getProjection().game.homeScore).toBe(1);
  await phone.reconnect();
  expect((await getServerLog()).homeScore).toBe(1);
});

test('offline events are held after a take-over, also when their phone takes the game back', async () => {
  const { game, phone, getServerLog } = await startOfflineGame();
  const heldId = await phone.addEvent(HOME_GOAL);
  await createScorer(await addTeamMember('Bravo'), game).addEvents(HOME_GOAL);
  phone.isOffline = false;
  await phone.queue.takeOver(phone.recordId);
  expect(phone.getRecord()).toMatchObject({ items: [], log: { homeScore: 1, heldEventCount: 1 } });

  await staff.call(eventsApi.reviewHeldEvents, { params: { gameId: game.id }, body: { acceptedIds: [heldId] } });
  await phone.addEvent(HOME_GOAL);
  await phone.reconnect();
  expect(listIds(phone.getProjection().events)).toEqual(listIds((await getServerLog()).events));
  expect(phone.getProjection().game.homeScore).toBe(3);
});

test('the events of a deleted game are rejected with that reason', async () => {
  const { game, phone } = await startOfflineGame();
  await phone.addEvent(HOME_GOAL);
  await staff.call(gamesApi.deleteGame, { params: { gameId: game.id } });
  await phone.reconnect();
  expect(listReasons(phone)).toEqual(['This game was deleted.']);
});

test("a scoring captain adds a player to either team once, moves no existing player, and can't after the end", async () => {
  const game = await addGame('Charlie', 'Delta');
  const captain = await addTeamMember('Charlie');
  const addGamePlayer = (id, teamId = teams.Delta.id) =>
    captain.call(eventsApi.addGamePlayer, { params: { gameId: game.id }, body: { id, teamId, name: 'Dee' } });
  const playerId = randomUUID();
  for (const id of [playerId, playerId, (await addPlayer('Alpha', 'Ana')).id]) await addGamePlayer(id);
  const scorer = createScorer(captain, game);
  expect((await scorer.getGameLog()).players).toMatchObject([{ id: playerId, teamId: teams.Delta.id }]);

  await expect(addGamePlayer(randomUUID(), teams.Alpha.id)).rejects.toMatchObject({ status: 400 });
  await scorer.finishGame();
  await expect(addGamePlayer(randomUUID())).rejects.toMatchObject({ code: 'game_final' });
});
