import { describe, expect, test } from 'vitest';
import { repeatEvent, scoreGame } from '../../../test/scoreGame.ts';
import { countPadelGames } from './padelGames.ts';

const createPoint = (teamId, fields) => ({ type: 'point', teamId, ...fields });

/** Alternating points, then the leader's remaining ones. */
function createPoints(...scores) {
  return scores.flatMap(([home, away]) => [
    ...repeatEvent(Math.min(home, away), [createPoint('A'), createPoint('B')]),
    ...repeatEvent(Math.abs(home - away), createPoint(home > away ? 'A' : 'B')),
  ]);
}

describe('volleyball', () => {
  const sets = [
    [25, 23],
    [29, 31],
    [25, 0],
    [20, 25],
    [15, 13],
  ];

  test('sets go to 25 and the decider to 15, won by 2', () => {
    const { result, finishProblem, timeline } = scoreGame('volleyball', createPoints(...sets));
    expect(result).toMatchObject({ homeScore: 3, awayScore: 2, periodScores: sets });
    expect(finishProblem).toBeNull();
    expect(timeline.filter(({ isKeyEvent }) => isKeyEvent).map(({ score }) => score)).toEqual(sets);
  });

  test('25-24 does not end a set', () => {
    const { liveStatus, finishProblem } = scoreGame('volleyball', createPoints([25, 24]));
    expect(liveStatus).toMatchObject({ periodLabel: 'Set 1', detail: '25–24' });
    expect(finishProblem).toContain('enough sets for a best of 5');
  });

  test('no set follows the deciding one', () => {
    expect(() => scoreGame('volleyball', createPoints(...sets, [1, 0]))).toThrow('already decided');
  });

  test('a value adds that many points, within one set', () => {
    expect(scoreGame('volleyball', [createPoint('B', { value: 25 })]).result.awayScore).toBe(1);
    expect(() => scoreGame('volleyball', repeatEvent(2, createPoint('B', { value: 13 })))).toThrow(
      'more than this set',
    );
  });

  test("an ace is also one of the player's points", () => {
    const { stats } = scoreGame('volleyball', [createPoint('A', { playerId: 'Ana', variant: 'ace' })]);
    expect(stats).toEqual({ Ana: { points: 1, aces: 1 } });
  });
});

describe('padel', () => {
  test('6-6 starts a tiebreak to 7, won by 2', () => {
    expect(scoreGame('padel', createPoints([6, 6], [7, 6])).liveStatus.detail).toBe('6–6 (7–6)');
    const { result, finishProblem } = scoreGame('padel', createPoints([6, 6], [8, 6], [7, 5]));
    expect(result).toMatchObject({
      homeScore: 2,
      awayScore: 0,
      periodScores: [
        [7, 6],
        [7, 5],
      ],
    });
    expect(finishProblem).toBeNull();
  });

  test('6-4 3-6 [10-8] is 2-1 in sets and 10-10 in games', () => {
    const settings = { hasSuperTiebreak: true };
    const { result, context } = scoreGame('padel', createPoints([6, 4], [3, 6], [10, 8]), { settings });
    expect([result.homeScore, result.awayScore]).toEqual([2, 1]);
    expect(countPadelGames(result.periodScores, context.settings)).toEqual([10, 10]);
  });

  test.each([
    ['time runs out with one side ahead', createPoints([6, 4], [2, 3]), [1, 0]],
    ['time runs out with sets level', createPoints([6, 4], [3, 6], [2, 3]), [1, 2]],
    ['the leaders retire', [...createPoints([6, 4], [3, 0]), { type: 'ending', teamId: 'B' }], [1, 2]],
  ])('the match can finish when %s', (_name, events, expectedScore) => {
    const { result, finishProblem } = scoreGame('padel', events);
    expect([result.homeScore, result.awayScore, finishProblem]).toEqual([...expectedScore, null]);
  });
});
