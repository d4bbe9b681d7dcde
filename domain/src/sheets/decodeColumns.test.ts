import { expect, test } from 'vitest';
import { getSportRules } from '../sports/registry.ts';
import { decodeColumns } from './decodeColumns.ts';
import { isMostlyIllegible } from './sheet.ts';

/** A cell is a certain value, or a list of [value, probability]. The last of `pairs` is the final. */
function decodePairs(sport, pairs, shootout = null) {
  const { results: rules, sheet: format, defaultSettings: settings } = getSportRules(sport);
  const createCell = (cell) => ({
    region: { x: 0, y: 0, width: 1, height: 1 },
    candidates: (Array.isArray(cell) ? cell : [[cell, 1]]).map(([value, probability]) => ({ value, probability })),
  });
  const createColumn = (kind, [home, away]) => ({ kind, cells: { home: createCell(home), away: createCell(away) } });
  const columns = pairs.map((pair, index) => createColumn(index === pairs.length - 1 ? 'final' : 'period', pair));
  if (shootout) columns.push(createColumn('shootout', shootout));
  const decoded = decodeColumns(columns, { rules, format, settings, isKnockout: shootout !== null });
  return (
    decoded && {
      ...decoded.result,
      doubtful: decoded.cells.filter((cell) => cell.isDoubtful).map(({ path, side }) => `${path} ${side}`),
      isMostlyIllegible: isMostlyIllegible(decoded.cells),
    }
  );
}

const createUncertainCell = (likelyValue, otherValue) => [
  [likelyValue, 0.9],
  [otherValue, 0.1],
];
const EMPTY = [null, null];

test('an uncertain digit that the sum confirms is not doubtful', () => {
  expect(
    decodePairs('football', [
      [createUncertainCell(1, 7), 0],
      [2, 1],
      [3, 1],
    ]),
  ).toMatchObject({ homeScore: 3, doubtful: [] });
});

test('a misread digit is repaired from the sum, and marked with the finals', () => {
  expect(
    decodePairs('football', [
      [createUncertainCell(7, 1), 0],
      [2, 1],
      [3, 1],
    ]),
  ).toMatchObject({
    homeScore: 3,
    periodScores: [
      [1, 0],
      [2, 1],
    ],
    doubtful: ['periodScores.0 home', 'score home', 'score away'],
  });
});

test("a number that no rule checks, such as a set loser's games, is doubtful even when read with certainty", () => {
  expect(
    decodePairs('padel', [
      [6, 0],
      [4, 6],
      [7, 6],
      [2, 1],
    ]).doubtful,
  ).toEqual(['periodScores.0 away', 'periodScores.1 home', 'periodScores.2 away']);
});

test('unchecked numbers do not make a sheet illegible, because another photo would not clear them', () => {
  const decoded = decodePairs('padel', [
    [6, 0],
    [4, 6],
    [6, 2],
    [createUncertainCell(7, 2), 1],
  ]);
  // More than half of the eight cells.
  expect(decoded.doubtful.length).toBeGreaterThan(4);
  expect(decoded.isMostlyIllegible).toBe(false);
});

test("a set loser's points are not doubtful when the two-point margin determines them", () => {
  expect(
    decodePairs('volleyball', [
      [25, 27],
      [15, 25],
      [29, 31],
      [0, 3],
    ]).doubtful,
  ).toEqual(['periodScores.1 home']);
});

test('a shootout is doubtful, because no sum includes it', () => {
  const pairs = [
    [1, 0],
    [0, 1],
    [0, 0],
    [0, 0],
    [1, 1],
  ];
  expect(decodePairs('football', pairs, [4, 3]).doubtful).toEqual(['shootoutScore home', 'shootoutScore away']);
});

test("a scorer's wrong sum is kept as written, with every number doubtful", () => {
  const { homeScore, doubtful } = decodePairs('football', [
    [1, 0],
    [2, 1],
    [4, 1],
  ]);
  expect([homeScore, doubtful.length]).toEqual([4, 6]);
});

test('a final without periods is doubtful', () => {
  expect(decodePairs('football', [EMPTY, EMPTY, [2, 0]])).toMatchObject({
    homeScore: 2,
    periodScores: [],
    doubtful: ['score home', 'score away'],
  });
});

test('empty cells are zeros, except a last half-inning', () => {
  const pairs = [[3, null], EMPTY, [null, 1], [3, 1]];
  expect(decodePairs('baseball', pairs).periodScores).toEqual([
    [3, 0],
    [0, 0],
    [null, 1],
  ]);
  expect(decodePairs('basketball', pairs).periodScores.at(-1)).toEqual([0, 1]);
});

test('an empty sheet, one final alone and total pins alone give no result', () => {
  expect(decodePairs('football', [EMPTY, [createUncertainCell(null, 1), createUncertainCell(null, 1)]])).toBeNull();
  expect(decodePairs('football', [EMPTY, [2, null]])).toBeNull();
  expect(decodePairs('bowling', [EMPTY, [2400, 2300]])).toBeNull();
});
