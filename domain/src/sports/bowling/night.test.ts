import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSettings } from '../../../test/results.ts';
import { reviseStats } from './averageChanges.ts';
import { computeAverage, computeHandicap, computeNightPoints, computeNightResult, getBowledGames } from './night.ts';
import { createAbsentStats, createBowlerStats, resetManualValues, setBowlerCount } from './nightDraft.ts';

test('an average truncates: 500 pins in 3 games is 166', () => {
  expect([computeAverage(500, 3), computeAverage(0, 0)]).toEqual([166, null]);
});

test.each([
  [90, 166, 48],
  [70, 130, 63],
  [90, 230, 0],
  [0, 166, 0],
  [90, null, 0],
])('%i percent of 220 at an average of %s is a handicap of %i', (handicapPercent, average, expected) => {
  expect(computeHandicap(average, createSettings('bowling', { handicapPercent }))).toBe(expected);
});

test("an absent bowler's average minus 10 counts for the team, with handicap, and in no average", () => {
  const settings = createSettings('bowling', { handicapPercent: 90 });
  const absentStats = createAbsentStats(166, settings);
  expect(getBowledGames(absentStats)).toEqual([]);
  expect(computeNightResult({ home: [absentStats], away: [{ game1: 204, game2: 210, game3: 150 }] }, settings)).toEqual(
    {
      homeScore: 2.5,
      awayScore: 1.5,
      periodScores: [
        [204, 204],
        [204, 210],
        [204, 150],
      ],
    },
  );
});

test('every point of a night is awarded', () => {
  const pinsArbitrary = fc.array(fc.tuple(fc.nat(3), fc.nat(3)), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(pinsArbitrary, fc.nat(5), fc.nat(5), (periodScores, pointsPerGame, pointsForTotalPins) => {
      const [home, away] = computeNightPoints(
        periodScores,
        createSettings('bowling', { pointsPerGame, pointsForTotalPins }),
      );
      expect(home + away).toBe(3 * pointsPerGame + pointsForTotalPins);
    }),
  );
});

test.each([
  ['a handicap', createBowlerStats, 'handicap', 48, 18],
  ['an absent score', createAbsentStats, 'game1', 156, 190],
])('%s that is typed as computed is kept until it is reset', (_name, createStats, key, count, revisedCount) => {
  const settings = createSettings('bowling', { handicapPercent: 90 });
  const stats = setBowlerCount(createStats(166, settings), key, count);
  expect(reviseStats(stats, 166, 200, settings)[key]).toBe(count);
  expect(reviseStats(resetManualValues(stats, 166, settings), 166, 200, settings)[key]).toBe(revisedCount);
});

test('typed pins do not make the handicap manual', () => {
  const settings = createSettings('bowling', { handicapPercent: 90 });
  const stats = setBowlerCount(createBowlerStats(166, settings), 'game1', 150);
  expect(reviseStats(stats, 166, 200, settings)).toEqual({ game1: 150, handicap: 18, isAbsent: 0 });
});
