import { expect, test } from 'vitest';
import { gamesApi } from '@homestand/domain/api/games';
import { buildBoard } from '@homestand/domain/games/board';
import { startTestBackend } from './support/backend.ts';
import { createCombatLeague } from './support/combat.ts';
import { createScorer } from './support/events.ts';
import { createTestLeague } from './support/leagues.ts';

const backend = await startTestBackend();

/** Each event is team Alpha's, and `name` names its player. */
async function buildScoredBoard(sport, events) {
  const { staff, teams, addGame, addPlayer } = await createTestLeague(backend, { sport });
  const game = await addGame('Alpha', 'Bravo');
  const playerIds = {};
  for (const { name, ...event } of events) {
    if (name) playerIds[name] ??= (await addPlayer('Alpha', name)).id;
    await createScorer(staff, game).addEvents({ ...event, teamId: teams.Alpha.id, playerId: playerIds[name] });
  }
  const board = buildBoard(await backend.guest.call(gamesApi.getGame, { params: { gameId: game.id } }), null);
  return board.sides.map((side) => [
    `${side.name} ${side.score}`,
    ...side.scorers.map(({ name, detail }) => `${name} ${detail}`.trim()),
  ]);
}

test("football lists each scorer's minutes, and an own goal under the side that it counts for", async () => {
  const sides = await buildScoredBoard('football', [
    { type: 'goal', name: 'Ana', minute: 12 },
    { type: 'goal', name: 'Bea', minute: 20, variant: 'ownGoal' },
    { type: 'goal', name: 'Ana', minute: 40, variant: 'penalty' },
    { type: 'goal', minute: 44 },
  ]);
  expect(sides).toEqual([
    ['Alpha 3', "Ana 12', 40' pen", "Goal 44'"],
    ['Bravo 1', "Bea 20' og"],
  ]);
});

test('a long list of scorers keeps the latest and counts the others', async () => {
  const events = ['Ana', 'Bea', 'Cleo', 'Dora'].map((name, index) => ({ type: 'goal', name, minute: index + 1 }));
  expect((await buildScoredBoard('football', events))[0]).toEqual([
    'Alpha 4',
    '2 earlier scorers',
    "Cleo 3'",
    "Dora 4'",
  ]);
});

test('basketball lists the leading scorers by points', async () => {
  const [home] = await buildScoredBoard('basketball', [
    { type: 'point', name: 'Ana', value: 3 },
    { type: 'point', name: 'Bea', value: 2 },
    { type: 'point', name: 'Bea', value: 2 },
    { type: 'foul', name: 'Cleo' },
  ]);
  expect(home).toEqual(['Alpha 7', 'Bea 4 PTS', 'Ana 3 PTS']);
});

test('baseball puts the away side first, and a game that has not started shows zeros', async () => {
  expect(await buildScoredBoard('baseball', [])).toEqual([['Bravo 0'], ['Alpha 0']]);
});

test("jiu-jitsu lists each competitor's academy and advantages", async () => {
  const { staff, addBout } = await createCombatLeague(backend, 'jiujitsu', { Ana: 'Atlas', Bea: 'Boreal' });
  const game = await addBout('Ana', 'Bea');
  await createScorer(staff, game).addEvents({ type: 'advantage', side: 'away' });
  const { sides } = buildBoard(await backend.guest.call(gamesApi.getGame, { params: { gameId: game.id } }), null);
  expect(sides.map(({ scorers }) => scorers.map(({ name, detail }) => `${name} ${detail}`.trim()))).toEqual([
    ['Atlas', 'Advantages 0'],
    ['Boreal', 'Advantages 1'],
  ]);
});

test('a bout that is won from behind shows its winner in place of the points', async () => {
  const { addBout, recordEnding } = await createCombatLeague(backend, 'jiujitsu', { Ana: 'Atlas', Bea: 'Lotus' });
  const bout = await recordEnding(await addBout('Ana', 'Bea'), { method: 'submission', winner: 'away' }, [8, 0]);
  const board = buildBoard(await backend.guest.call(gamesApi.getGame, { params: { gameId: bout.id } }), null);
  expect(board.sides.map(({ name, score }) => `${name} ${score}`)).toEqual(['Ana L', 'Bea W']);
});
