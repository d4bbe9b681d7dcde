import { expect, test } from 'vitest';
import { repeatEvent, scoreGame } from '../../../test/scoreGame.ts';

const createRun = (teamId, fields) => ({ type: 'point', teamId, ...fields });
const createOuts = (teamId) => repeatEvent(3, { type: 'out', teamId });
const createScorelessInnings = (count) => repeatEvent(count, [...createOuts('B'), ...createOuts('A')]);

test('runs alone give a score and no line score', () => {
  const { result } = scoreGame('baseball', [createRun('A', { value: 3 }), createRun('B'), createRun('A')]);
  expect(result).toMatchObject({ homeScore: 4, awayScore: 1, periodScores: [] });
  expect(result.resultDetails).toEqual({});
});

test('a home team that leads does not bat in the last inning', () => {
  const events = [
    ...createOuts('B'),
    createRun('A'),
    ...createOuts('A'),
    ...createScorelessInnings(5),
    ...createOuts('B'),
  ];
  const { result, finishProblem } = scoreGame('softball', events);
  expect([result.periodScores[0], result.periodScores[6], finishProblem]).toEqual([[1, 0], [null, 0], null]);
  expect(() => scoreGame('softball', [...events, createRun('A')])).toThrow('already decided');
});

test('a tied game can finish or go to extra innings', () => {
  expect(scoreGame('baseball', createScorelessInnings(9)).finishProblem).toBeNull();
  const { liveStatus } = scoreGame('baseball', [...createScorelessInnings(9), { type: 'out', teamId: 'B' }]);
  expect(liveStatus).toMatchObject({ periodLabel: 'Top 10th', detail: '1 out' });
});

test('plays build the box score; walks, hit-by-pitch and sacrifices are not at-bats', () => {
  const createPlay = (type, fields) => ({ type, teamId: 'B', playerId: 'Batter', ...fields });
  const { result, stats, finishProblem } = scoreGame('baseball', [
    { type: 'pitcher', teamId: 'A', playerId: 'Pitcher' },
    createPlay('walk'),
    createPlay('walk', { variant: 'hitByPitch' }),
    createPlay('out', { variant: 'sacrificeFly' }),
    { type: 'error', teamId: 'A' },
    createRun('B', { playerId: 'Runner', assistId: 'Batter', variant: 'unearned' }),
    createPlay('hit', { value: 4 }),
    createPlay('out', { variant: 'strikeout' }),
  ]);
  expect(result).toMatchObject({
    awayScore: 2,
    periodScores: [[null, 2]],
    resultDetails: { hits: [0, 1], errors: [1, 0] },
  });
  expect(stats.Batter).toMatchObject({ atBats: 2, hits: 1, homeRuns: 1, runs: 1, runsBattedIn: 2, walks: 1 });
  expect(stats.Pitcher).toMatchObject({ outsPitched: 2, runsAllowed: 2, earnedRuns: 1, strikeoutsPitched: 1 });
  expect(finishProblem).toBeNull();
});

test('a run that names an earlier inning is added to it', () => {
  const { result, liveStatus } = scoreGame('baseball', [...createScorelessInnings(2), createRun('A', { period: 1 })]);
  expect([result.periodScores[0], liveStatus.periodLabel]).toEqual([[1, 0], 'End 2nd']);
});

test.each([
  [[{ type: 'periodStart' }, createRun('A')], 'other team is batting'],
  [repeatEvent(2, { type: 'out', teamId: 'B', value: 2 }), 'only three outs'],
])('refuses %j', (events, expectedMessage) => {
  expect(() => scoreGame('baseball', events)).toThrow(expectedMessage);
});
