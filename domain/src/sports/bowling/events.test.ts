import { expect, test } from 'vitest';
import { scoreGame } from '../../../test/scoreGame.ts';
import { buildScorecard } from './frames.ts';

const repeatPins = (count, pins) => Array(count).fill(pins);
const createBalls = (balls, playerId = 'Ana', teamId = 'A') =>
  balls.map((value) => ({ type: 'frame', teamId, playerId, value }));

test.each([
  ['twelve strikes', repeatPins(12, 10), { game1: 300, strikes: 12, spares: 0 }],
  ['eleven strikes and a miss', [...repeatPins(11, 10), 0], { game1: 290, strikes: 11, spares: 0 }],
  ['21 fives', repeatPins(21, 5), { game1: 150, strikes: 0, spares: 10 }],
  ['X, 7, 3 in the tenth', [...repeatPins(18, 0), 10, 7, 3], { game1: 20, strikes: 1, spares: 1 }],
  ['a miss, then ten pins', [0, 10, 4], { game1: 18, strikes: 0, spares: 1 }],
  ['a ball after an open tenth', [...repeatPins(20, 1), 7], { game1: 20, game2: 7, strikes: 0, spares: 0 }],
])('scores %s', (_name, balls, expectedStats) => {
  expect(scoreGame('bowling', createBalls(balls)).stats.Ana).toEqual(expectedStats);
});

test.each([
  ['X, 7, 5 in the tenth', [...repeatPins(18, 0), 10, 7, 5], 'at most 3 pins'],
  ['11 pins', [11], 'at most 10 pins'],
  ['a fourth game', repeatPins(37, 10), 'has finished'],
])('refuses %s', (_name, balls, expectedMessage) => {
  expect(() => scoreGame('bowling', createBalls(balls))).toThrow(expectedMessage);
});

test('a scorecard has marks, running totals and the standing pins', () => {
  expect(buildScorecard([10, 7, 3, 4])).toEqual({
    frames: [
      { marks: ['X'], runningTotal: 20 },
      { marks: ['7', '/'], runningTotal: 34 },
      { marks: ['4'], runningTotal: 38 },
    ],
    total: 38,
    frameNumber: 3,
    standingPins: 6,
  });
});

test("team pins include handicap and an absent bowler's average minus 10", () => {
  const { result, stats, finishProblem } = scoreGame(
    'bowling',
    [{ type: 'absence', teamId: 'B', playerId: 'Bea' }, ...createBalls(repeatPins(21, 5))],
    { settings: { handicapPercent: 90 }, averagesByPlayerId: { Ana: 166, Bea: 220 } },
  );
  expect(stats).toMatchObject({ Ana: { game1: 150, handicap: 48 }, Bea: { game1: 210, isAbsent: 1 } });
  expect(result).toMatchObject({ homeScore: 0, awayScore: 2, periodScores: [[198, 210]] });
  expect(finishProblem).toBeNull();
});

test('a night cannot finish in the middle of a game', () => {
  const events = [...createBalls(repeatPins(12, 10)), ...createBalls([3], 'Bea', 'B')];
  expect(scoreGame('bowling', events).finishProblem).toContain('middle of a game');
});

test('a forgotten ball or frame is inserted before a later ball, and can be edited and voided there', () => {
  const scoreInsertion = (balls, fields, ...laterEvents) =>
    scoreGame('bowling', [...createBalls(balls), { ...createBalls([0])[0], id: 'new', ...fields }, ...laterEvents])
      .stats.Ana.game1;
  expect(scoreInsertion([7, 3, 5], { beforeId: '1', value: 2 })).toBe(17);
  expect(scoreInsertion([10, 10, 4, 2], { beforeId: '1', value: 7, nextValue: 3 })).toBe(20 + 20 + 16 + 6);
  expect(scoreInsertion([4, 2], { beforeId: '0', value: 3 }, { ...createBalls([10])[0], targetId: 'new' })).toBe(22);
  expect(scoreInsertion([4, 2], { beforeId: '0', value: 10 }, { type: 'void', targetId: 'new' })).toBe(6);
  expect(() => scoreInsertion([10, 10], { beforeId: '1', value: 7 })).toThrow('A later event');
  expect(() => scoreInsertion([7, 3], { beforeId: '1', value: 5 })).toThrow(/^This ball can take at most 3/);
  expect(() => scoreInsertion([7], { beforeId: 'unknown' })).toThrow('not in this game');
});

test('a level night finishes, unless it is a knockout game, which needs its tiebreak winner', () => {
  const events = [...createBalls(repeatPins(21, 5)), ...createBalls(repeatPins(21, 5), 'Bea', 'B')];
  expect(scoreGame('bowling', events).finishProblem).toBeNull();
  expect(scoreGame('bowling', events, { isKnockout: true }).finishProblem).toContain('who won the tiebreak');
});
