import { expect, test } from 'vitest';
import { formatOmittedTies, truncateRanking } from './rankings.ts';

const createRanking = (ranks) => ({ rows: ranks.map((rank) => ({ rank })) });

test.each([
  [[], 0, null],
  [[1, 1], 2, null],
  [[1, 2, 3, 4, 4], 3, null],
  [[1, 2, 3, 3, 3, 6], 5, null],
  [[1, 2, 2, 2, 2, 2, 7], 3, '3 more tied for 2nd'],
])('ranks %j cut to three rows, or five with a tie, keep %i', (ranks, expectedRowCount, expectedNote) => {
  const ranking = truncateRanking(createRanking(ranks), 3, 5);
  expect(ranking.rows).toHaveLength(expectedRowCount);
  expect(formatOmittedTies(ranking)).toBe(expectedNote);
});

test('a second cut counts the rows that the first left out only while it ends in the same tie', () => {
  const ranking = truncateRanking(createRanking([1, 2, 2, 2, 2, 2]), 3);
  expect([8, 2, 1].map((rowCount) => formatOmittedTies(truncateRanking(ranking, rowCount)))).toEqual([
    '3 more tied for 2nd',
    '4 more tied for 2nd',
    null,
  ]);
});
