import { expect, test } from 'vitest';
import { repeatEvent, scoreGame, START_MS } from '../../../test/scoreGame.ts';
import { formatClock } from '../../events/gameClock.ts';

const createBasket = (teamId, value, fields) => ({ type: 'point', teamId, value, ...fields });

test('baskets, fouls and optional statistics add up per player', () => {
  const { result, stats } = scoreGame('basketball', [
    ...[1, 2, 3].map((value) => createBasket('A', value, { playerId: 'Ana' })),
    createBasket('B', 2),
    { type: 'foul', teamId: 'A', playerId: 'Ana' },
    { type: 'stat', teamId: 'A', playerId: 'Ana', variant: 'rebounds' },
  ]);
  expect(result).toMatchObject({ homeScore: 6, awayScore: 2, periodScores: [] });
  expect(stats.Ana).toEqual({ points: 6, freeThrows: 1, twoPointers: 1, threePointers: 1, fouls: 1, rebounds: 1 });
});

test.each([0, 4])('a basket is not worth %i', (value) => {
  expect(() => scoreGame('basketball', [createBasket('A', value)])).toThrow('1, 2 or 3 points');
});

test('a tied game goes to overtime, and no other game does', () => {
  const quarters = repeatEvent(4, [{ type: 'periodStart' }, createBasket('A', 2), createBasket('B', 2)]);
  expect(scoreGame('basketball', quarters).finishProblem).toContain('overtime');
  const overtime = [...quarters, { type: 'periodStart' }, createBasket('B', 3)];
  const { result, finishProblem, liveStatus } = scoreGame('basketball', overtime);
  expect([result.periodScores[4], finishProblem, liveStatus.periodLabel]).toEqual([[0, 3], null, 'Overtime']);
  expect(() => scoreGame('basketball', [...overtime, { type: 'periodStart' }])).toThrow('only for a tied game');
});

test('the clock counts down to 0:00, and real time includes its pauses', () => {
  const { liveStatus, timeline } = scoreGame('basketball', [
    { type: 'clockStart' },
    { type: 'clockPause', atSeconds: 60 },
    { type: 'clockStart', atSeconds: 100 },
    createBasket('A', 2, { atSeconds: 130 }),
  ]);
  expect(timeline).toMatchObject([{ timeLabel: '8:30', elapsedSeconds: 90, realElapsedSeconds: 130 }]);
  expect(formatClock(liveStatus.clock, START_MS + 700_000)).toBe('0:00');
});
