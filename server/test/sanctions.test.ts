import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { bracketsApi } from '@homestand/domain/api/brackets';
import { gamesApi } from '@homestand/domain/api/games';
import { resultsApi } from '@homestand/domain/api/results';
import { sanctionsApi } from '@homestand/domain/api/sanctions';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { startTestBackend } from './support/backend.ts';
import { createCombatLeague } from './support/combat.ts';
import { createScorer } from './support/events.ts';
import { createTestLeague, getInstantFromNow } from './support/leagues.ts';

const backend = await startTestBackend();
const ACTIVE = { status: 'active', gamesRemaining: 1 };
const SERVED = { status: 'served', gamesRemaining: 0 };

async function createFixture() {
  const testLeague = await createTestLeague(backend);
  const { staff, teams, addGame, addPlayer, addResult, recordResult } = testLeague;
  const teamId = teams.Alpha.id;
  const player = await addPlayer('Alpha', 'Ana Ruiz');
  const game = await addGame('Alpha', 'Bravo', { startAt: getInstantFromNow(-30) });
  return {
    ...testLeague,
    teamId,
    player,
    game,
    scorer: createScorer(staff, game),
    createCard: (card) => ({ id: randomUUID(), type: 'card', card, teamId, playerId: player.id, minute: 30 }),
    recordStats: (stats, playerId = player.id) =>
      recordResult(game, { homeScore: 0, awayScore: 0, statLines: [{ teamId, playerId, stats }] }),
    playGame: (dayOffset, fields) =>
      addResult('Charlie', 'Alpha', 1, 1, { startAt: getInstantFromNow(dayOffset), ...fields }),
    listSanctions: async () =>
      (await backend.guest.call(sanctionsApi.listTeamSanctions, { params: { teamId } })).sanctions,
    addSanction: (fields) =>
      staff.call(sanctionsApi.createSanction, {
        params: { teamId },
        body: { playerId: player.id, reason: 'Abuse', ...fields },
      }),
    updateSanction: ({ id }, body) =>
      staff.call(sanctionsApi.updateSanction, { params: { teamId, sanctionId: id }, body }),
  };
}

test('a red card creates a one-game sanction that its own game does not serve', async () => {
  const { scorer, createCard, listSanctions, playGame, teamId, player } = await createFixture();
  await scorer.addEvents(createCard('red'));
  const [sanction] = await listSanctions();
  expect(sanction).toMatchObject({ ...ACTIVE, teamId, playerId: player.id, reason: 'Red card', opponentName: 'Bravo' });
  await scorer.finishGame();
  expect(await listSanctions()).toEqual([sanction]);
  await playGame(-23);
  expect(await listSanctions()).toMatchObject([{ ...SERVED, id: sanction.id }]);
});

test('a second yellow card is one sanction, and undoing it removes the sanction', async () => {
  const { scorer, createCard, listSanctions } = await createFixture();
  const secondYellow = createCard('yellow');
  await scorer.addEvents(createCard('yellow'));
  expect(await listSanctions()).toEqual([]);
  await scorer.addEvents(secondYellow);
  await scorer.addEvents(secondYellow);
  expect(await listSanctions()).toMatchObject([ACTIVE]);
  await scorer.addEvents({ type: 'void', targetId: secondYellow.id });
  expect(await listSanctions()).toEqual([]);
});

test('an earlier game, a bye, a postponement, a forfeit and a game in play serve nothing', async () => {
  const { staff, recordStats, listSanctions, playGame, addGame, addResult, teamId } = await createFixture();
  await recordStats({ redCards: 1 });
  await playGame(-37);
  await addResult('Bravo', 'Charlie', 2, 0, { startAt: getInstantFromNow(-23) });
  const postponedGame = await addGame('Alpha', 'Delta', { startAt: getInstantFromNow(-16) });
  await staff.call(scheduleApi.updateGame, { params: { gameId: postponedGame.id }, body: { status: 'postponed' } });
  await playGame(-9, { forfeitedBy: 'home', homeScore: undefined, awayScore: undefined });
  await createScorer(staff, await addGame('Alpha', 'Delta')).addEvents({ type: 'goal', teamId });
  expect(await listSanctions()).toMatchObject([ACTIVE]);
});

test('the countdown follows game dates, not entry order, and reverts when the later game is reset', async () => {
  const { staff, recordStats, listSanctions, playGame } = await createFixture();
  const laterGame = await playGame(-23);
  await recordStats({ redCards: 1 });
  expect(await listSanctions()).toMatchObject([SERVED]);
  await staff.call(resultsApi.resetGame, { params: { gameId: laterGame.id } });
  expect(await listSanctions()).toMatchObject([ACTIVE]);
});

test('of games with an equal start, only one that finishes after the red card serves it', async () => {
  const { game, recordStats, listSanctions, playGame } = await createFixture();
  await playGame(0, { startAt: game.startAt });
  await recordStats({ redCards: 1 });
  expect(await listSanctions()).toMatchObject([ACTIVE]);
  await playGame(0, { startAt: game.startAt });
  expect(await listSanctions()).toMatchObject([SERVED]);
});

test.each([
  ['voiding the card', ({ scorer }, card) => scorer.correctEvents({ type: 'void', targetId: card.id })],
  ['retyping the stat lines', ({ recordStats }) => recordStats({ yellowCards: 1 })],
  ['resetting', ({ staff, game }) => staff.call(resultsApi.resetGame, { params: { gameId: game.id } })],
  ['deleting', ({ staff, game }) => staff.call(gamesApi.deleteGame, { params: { gameId: game.id } })],
])("%s removes a final game's sanction", async (_name, removeCard) => {
  const fixture = await createFixture();
  const card = fixture.createCard('red');
  await fixture.scorer.addEvents(card);
  await fixture.scorer.finishGame();
  await removeCard(fixture, card);
  expect(await fixture.listSanctions()).toEqual([]);
});

test('a corrected result keeps an adjusted sanction, and a corrected player starts a new one', async () => {
  const { game, recordStats, recordResult, listSanctions, updateSanction, addPlayer } = await createFixture();
  await recordStats({ redCards: 1 });
  const adjusted = await updateSanction((await listSanctions())[0], { gameCount: 3, reason: 'Violent conduct' });
  expect(adjusted).toMatchObject({ gamesRemaining: 3, reason: 'Violent conduct' });
  await recordResult(game, { homeScore: 2, awayScore: 0 });
  await recordStats({ redCards: 1, yellowCards: 1 });
  expect(await listSanctions()).toEqual([adjusted]);

  const { id: playerId } = await addPlayer('Alpha', 'Bea Soto');
  await recordStats({ redCards: 1 }, playerId);
  expect(await listSanctions()).toMatchObject([{ ...ACTIVE, playerId, reason: 'Red card' }]);
});

test('staff add a sanction that starts with the next game, then lift, restore and delete it', async () => {
  const { staff, teamId, player, addSanction, updateSanction, listSanctions, playGame } = await createFixture();
  await playGame(1);
  const sanction = await addSanction({ gameCount: 2 });
  await playGame(-2);
  expect(await listSanctions()).toMatchObject([{ gamesRemaining: 2, gameId: null }]);
  await playGame(7);
  expect(await updateSanction(sanction, { isLifted: true })).toMatchObject(SERVED);
  expect(await updateSanction(sanction, { isLifted: false })).toMatchObject(ACTIVE);
  const { sanctions } = await backend.guest.call(sanctionsApi.listPlayerSanctions, { params: { playerId: player.id } });
  expect(sanctions).toEqual(await listSanctions());
  await staff.call(sanctionsApi.deleteSanction, { params: { teamId, sanctionId: sanction.id } });
  expect(await listSanctions()).toEqual([]);
});

test("another team's player, another league's sanction and deleting a card's sanction are refused", async () => {
  const { staff, teamId, addPlayer, addSanction, recordStats, listSanctions } = await createFixture();
  const opponent = await addPlayer('Bravo', 'Cleo Marsh');
  await expect(addSanction({ playerId: opponent.id })).rejects.toMatchObject({
    fieldErrors: { playerId: "Choose one of this team's players." },
  });
  await recordStats({ redCards: 1 });
  const [sanction] = await listSanctions();
  const otherLeague = await createFixture();
  await expect(otherLeague.updateSanction(sanction, { isLifted: true })).rejects.toMatchObject({ status: 404 });
  await expect(
    staff.call(sanctionsApi.deleteSanction, { params: { teamId, sanctionId: sanction.id } }),
  ).rejects.toMatchObject({ status: 409 });
  expect(await listSanctions()).toEqual([sanction]);
});

test("the next game's scorer sees who is suspended until it is served", async () => {
  const { staff, player, scorer, createCard, addGame } = await createFixture();
  await scorer.addEvents(createCard('red'));
  expect((await scorer.getGameLog()).suspendedPlayerIds).toEqual([]);
  await scorer.finishGame();
  const nextScorer = createScorer(staff, await addGame('Delta', 'Alpha'));
  expect((await nextScorer.getGameLog()).suspendedPlayerIds).toEqual([player.id]);
  await nextScorer.finishGame();
  expect((await createScorer(staff, await addGame('Alpha', 'Delta')).getGameLog()).suspendedPlayerIds).toEqual([]);
});

/** Ana is suspended for two events. Ada is her teammate. */
async function createCombatFixture(sport) {
  const league = await createCombatLeague(backend, sport, { Ana: 'Atlas', Ada: 'Atlas', Bea: 'Bravo', Cleo: 'Cobra' });
  const { id: playerId, team } = league.competitors.Ana;
  const params = { teamId: team.id };
  await league.staff.call(sanctionsApi.createSanction, { params, body: { playerId, reason: 'Abuse', gameCount: 2 } });
  return {
    ...league,
    scheduleBout: (name, dayOffset) => league.addBout(name, 'Bea', { startAt: getInstantFromNow(dayOffset) }),
    finishBout: (bout) => league.recordEnding(bout, { method: 'submission', winner: 'home' }),
    getEventsRemaining: async () =>
      (await backend.guest.call(sanctionsApi.listTeamSanctions, { params })).sanctions[0].gamesRemaining,
  };
}

test.each(['mma', 'jiujitsu'])("%s sanctions count the league's finished events, not bouts", async (sport) => {
  const { scheduleBout, finishBout, getEventsRemaining } = await createCombatFixture(sport);
  // An event that began before the sanction.
  for (const dayOffset of [-1, 0, 1]) await finishBout(await scheduleBout('Ada', dayOffset));
  expect(await getEventsRemaining()).toBe(2);

  const secondDayBout = await scheduleBout('Ada', 8);
  for (const dayOffset of [7, 7]) await finishBout(await scheduleBout('Ada', dayOffset));
  expect(await getEventsRemaining()).toBe(2);
  await finishBout(secondDayBout);
  expect(await getEventsRemaining()).toBe(1);

  await finishBout(await scheduleBout('Cleo', 14));
  expect(await getEventsRemaining()).toBe(0);
});

test('an event with a missing result counts once a later event has begun', async () => {
  const { scheduleBout, finishBout, getEventsRemaining } = await createCombatFixture('mma');
  await scheduleBout('Cleo', 3);
  for (const dayOffset of [7, 14]) {
    await scheduleBout('Cleo', dayOffset);
    await finishBout(await scheduleBout('Ada', dayOffset));
  }
  expect(await getEventsRemaining()).toBe(1);
});

test('an undated bracket counts as one event when its final ends', async () => {
  const { staff, params, competitors, finishBout, getEventsRemaining } = await createCombatFixture('jiujitsu');
  const entrantIds = ['Ada', 'Bea', 'Cleo'].map((name) => competitors[name].id);
  await staff.call(bracketsApi.createBracket, { params, body: { name: 'Light', entrantIds } });
  for (const expectedCount of [2, 1]) {
    const { games } = await staff.call(gamesApi.listLeagueGames, { params });
    await finishBout(games.find(({ status }) => status === 'scheduled'));
    expect(await getEventsRemaining()).toBe(expectedCount);
  }
});
