import { expect, test } from 'vitest';
import { repeatEvent, scoreGame } from '../../test/scoreGame.ts';
import { findEventShift, findRestorableEvent, listEventChanges } from './corrections.ts';

const createGoal = (playerId, fields) => ({ type: 'goal', teamId: 'A', minute: 12, playerId, ...fields });
const createRemoval = (targetId) => ({ type: 'void', targetId });

test('event changes list the net effect of added, replaced and voided events', () => {
  const { log, context } = scoreGame('football', [
    createGoal('Ana'),
    createGoal('Abe'),
    createGoal('Abe', { targetId: '0', minute: 50 }),
    createRemoval('1'),
    createGoal('Ana', { minute: 3 }),
    createGoal('Ana', { id: 'undone' }),
    createRemoval('undone'),
  ]);
  const players = ['Ana', 'Abe'].map((name) => ({ id: name, name }));
  const game = { homeTeam: { name: 'Alpha' } };
  expect(listEventChanges(log.slice(0, 2), log.slice(2), { game, context, players })).toEqual([
    { previousSummary: "1st half, 12', Ana, Goal, Alpha", summary: "2nd half, 50', Abe, Goal, Alpha" },
    { previousSummary: "1st half, 12', Abe, Goal, Alpha", summary: null },
    { previousSummary: null, summary: "1st half, 3', Ana, Goal, Alpha" },
  ]);
});

test.each([
  [[], undefined],
  [[createRemoval('1')], { id: '1', assistId: 'Ana' }],
  [[createRemoval('1'), createRemoval('0')], { id: '0' }],
  [[createRemoval('1'), createRemoval('0'), createGoal('Ana', { targetId: '0' })], { id: '1' }],
  [[createRemoval('1'), createRemoval('1')], { id: '1' }],
  [[createRemoval('1'), createGoal('Ana')], undefined],
])('after %j the restorable event is %j', (events, expectedFields) => {
  const goals = [createGoal('Ana'), createGoal('Abe'), createGoal('Abe', { targetId: '1', assistId: 'Ana' })];
  const { log, context } = scoreGame('football', [...goals, ...events]);
  expect(findRestorableEvent(log, context, [])?.event).toEqual(
    expectedFields && expect.objectContaining(expectedFields),
  );
});

const POINTS = [{ type: 'point', teamId: 'B' }, ...repeatEvent(27, { type: 'point', teamId: 'A' })];
const BALLS = [3, 4, 2, 1].map((value) => ({ type: 'frame', teamId: 'A', playerId: 'Ana', value }));

test.each([
  ['volleyball', createRemoval('0'), undefined, POINTS],
  ['volleyball', createRemoval('1'), { previousLabel: 'Set 2', label: 'Set 1' }, POINTS],
  ['volleyball', createRemoval('26'), undefined, POINTS],
  ['bowling', { ...BALLS[0], targetId: '0', value: 5 }, undefined, BALLS],
  ['bowling', { ...BALLS[0], targetId: '0', value: 10 }, { previousLabel: 'Game 1 F1', label: 'Game 1 F2' }, BALLS],
  ['bowling', createRemoval('0'), { previousLabel: 'Game 1 F2', label: 'Game 1 F1' }, BALLS],
])('%s: the correction %j shifts %j', (sport, correction, expectedShift, events) => {
  const { log, context } = scoreGame(sport, [...events, correction]);
  expect(findEventShift(log.slice(0, -1), log.at(-1), context)).toEqual(expectedShift);
});
