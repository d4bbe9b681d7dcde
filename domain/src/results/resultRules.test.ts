import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSettings, parseScores, resolveScores } from '../../test/results.ts';
import { countPadelGames } from '../sports/sets/padelGames.ts';
import { SPORTS } from '../sports/sport.ts';
import { buildLineScore } from './lineScore.ts';

const SUPER_TIEBREAK = { settings: { hasSuperTiebreak: true } };
const BEST_OF_THREE = { settings: { periodCount: 3 } };
const KNOCKOUT = { isKnockout: true };
const SIX_SCORELESS_INNINGS = '0-0 '.repeat(6);

test.each([
  ['football', '1-1', {}, 'draw'],
  ['football', '2-1 0-1 2-0', {}, 'home'],
  ['football', '1-1', { ...KNOCKOUT, shootoutScore: [3, 4] }, 'away'],
  ['football', '2-1 1-0 0-1 0-0 1-0', KNOCKOUT, 'home'],
  ['basketball', '45-47 10-10 10-10 10-10 10-10 5-7', {}, 'away'],
  ['baseball', '3-3', {}, 'draw'],
  ['baseball', '1-2 1-1 0-1 0-0 0-0 X-0', {}, 'away'],
  ['softball', `2-1 ${SIX_SCORELESS_INNINGS} 1-1 1-0`, {}, 'home'],
  ['volleyball', '3-0 25-23 31-29 25-0', {}, 'home'],
  ['volleyball', '2-3 25-20 25-20 20-25 20-25 13-15', {}, 'away'],
  ['volleyball', '2-1 25-20 20-25 15-9', BEST_OF_THREE, 'home'],
  ['padel', '2-1 7-5 6-7 6-0', {}, 'home'],
  ['padel', '2-1 6-4 3-6 10-8', SUPER_TIEBREAK, 'home'],
  ['padel', '1-0 6-4 2-3', {}, 'home'],
  ['padel', '1-2 6-4 2-1', {}, 'away'],
  ['bowling', '2.5-1.5 700-700 710-690 650-660', {}, 'home'],
  ['bowling', '2-2', {}, 'draw'],
])('%s accepts %s %j', (sport, scores, fields, expectedOutcome) => {
  expect(resolveScores(sport, scores, fields)).toMatchObject({ invalidFields: [], outcome: expectedOutcome });
});

test.each([
  ['football', '1.5-1', {}, 'homeScore'],
  ['football', '2-1 1-0 0-1', {}, 'periodScores'],
  ['football', '1-0 1-0 X-0', {}, 'periodScores.1'],
  ['football', '1-0 0-0 0-0 1-0', {}, 'periodScores.2'],
  ['football', '1-1', KNOCKOUT, 'shootoutScore'],
  ['football', '1-1', { shootoutScore: [4, 3] }, 'shootoutScore'],
  ['football', '2-1', { ...KNOCKOUT, shootoutScore: [4, 3] }, 'shootoutScore'],
  ['football', '2-1', { resultDetails: { winner: 'away' } }, 'resultDetails.winner'],
  ['basketball', '70-70', {}, 'awayScore'],
  ['basketball', '46-40 11-10 10-10 10-10 10-10 5-0', {}, 'periodScores.4'],
  ['baseball', '1-0 X-0 1-0', {}, 'periodScores.0'],
  ['baseball', '1-0 0-0 1-X', {}, 'periodScores.1'],
  ['baseball', '3-3', KNOCKOUT, 'awayScore'],
  ['softball', `0-2 ${SIX_SCORELESS_INNINGS} 0-1 0-1`, {}, 'periodScores.7'],
  ['volleyball', '3-0 25-24 25-0 25-0', {}, 'periodScores.0'],
  ['volleyball', '3-0 25-0 27-24 25-0', {}, 'periodScores.1'],
  ['volleyball', '3-1 25-0 25-0 25-0 0-25', {}, 'periodScores.3'],
  ['volleyball', '3-2 25-0 25-0 0-25 0-25 25-20', {}, 'periodScores.4'],
  ['volleyball', '3-1 25-0 25-0 25-0', {}, 'periodScores'],
  ['volleyball', '2-1', {}, 'homeScore'],
  ['volleyball', '0-3', BEST_OF_THREE, 'awayScore'],
  ['padel', '2-0 6-5 6-0', {}, 'periodScores.0'],
  ['padel', '2-0 6-0 7-4', {}, 'periodScores.1'],
  ['padel', '2-1 6-4 3-6 10-8', {}, 'periodScores.2'],
  ['padel', '2-1 6-4 3-6 12-8', SUPER_TIEBREAK, 'periodScores.2'],
  ['padel', '1-1', {}, 'awayScore'],
  ['padel', '3-0', {}, 'homeScore'],
  ['bowling', '3-2', {}, 'awayScore'],
  ['bowling', '2.25-1.75', {}, 'homeScore'],
  ['bowling', '2.5-1', {}, 'awayScore'],
  ['bowling', '4-0 700-600 700-600 500-600', {}, 'periodScores'],
])('%s refuses %s %j at %s', (sport, scores, fields, expectedField) => {
  expect(resolveScores(sport, scores, fields).invalidFields).toEqual([expectedField]);
});

test('a shootout score is accepted exactly when some sequence of kicks ends on it', () => {
  const reachableScores = new Set();
  function takeKick(kickCount, first, second) {
    const roundCount = Math.max(5, Math.ceil(kickCount / 2));
    const isDecided =
      first > second + roundCount - Math.floor(kickCount / 2) || second > first + roundCount - Math.ceil(kickCount / 2);
    if (isDecided) return reachableScores.add(`${first}-${second}`).add(`${second}-${first}`);
    if (kickCount === 14) return;
    takeKick(kickCount + 1, first, second);
    takeKick(kickCount + 1, first + 1 - (kickCount % 2), second + (kickCount % 2));
  }
  takeKick(0, 0, 0);

  const candidates = Array.from({ length: 64 }, (_, index) => [index % 8, Math.floor(index / 8)]);
  const acceptedScores = candidates.filter(
    (shootoutScore) => resolveScores('football', '0-0', { ...KNOCKOUT, shootoutScore }).invalidFields.length === 0,
  );
  expect(new Set(acceptedScores.map((score) => score.join('-')))).toEqual(reachableScores);
});

test.each([
  ['football', '3-0'],
  ['basketball', '20-0'],
  ['baseball', '9-0'],
  ['softball', '7-0'],
  ['volleyball', '3-0 25-0 25-0 25-0'],
  ['padel', '2-0 6-0 6-0'],
  ['bowling', '4-0'],
  ['mma', '0-0'],
  ['jiujitsu', '0-0'],
])('a %s forfeit awards %s, and a double forfeit is two losses at 0-0', (sport, expectedScores) => {
  const [[homeScore, awayScore], ...periodScores] = parseScores(expectedScores);
  expect(resolveScores(sport, '1-5', { forfeitedBy: 'away' })).toMatchObject({
    result: { homeScore, awayScore, periodScores },
    outcome: 'home',
  });
  expect(resolveScores(sport, '1-5', { forfeitedBy: 'both' })).toMatchObject({
    result: { homeScore: 0, awayScore: 0, periodScores: [] },
    outcome: 'doubleLoss',
  });
});

test('a correction keeps the details that still fit and drops the others', () => {
  const { result: storedResult } = resolveScores('football', '1-1 1-0 0-1', { ...KNOCKOUT, shootoutScore: [4, 3] });
  const correctScore = (score) => resolveScores('football', score, { ...KNOCKOUT, storedResult }).result;
  expect(correctScore('1-1')).toEqual(storedResult);
  expect(correctScore('2-2')).toMatchObject({ periodScores: [], shootoutScore: [4, 3] });
  expect(correctScore('1-2')).toMatchObject({ periodScores: [], shootoutScore: null });
});

test("a score entered over a forfeit keeps none of the forfeit's sets", () => {
  const { result: storedResult } = resolveScores('volleyball', '0-0', { forfeitedBy: 'away' });
  expect(resolveScores('volleyball', '3-0', { storedResult }).result).toMatchObject({
    periodScores: [],
    forfeitedBy: null,
  });
});

test('a corrected score has the errors and outcome of a first entry, whatever was stored', () => {
  const scoreArbitrary = fc.tuple(fc.nat(4), fc.nat(4)).map((score) => score.join('-'));
  fc.assert(
    fc.property(
      fc.constantFrom(...SPORTS),
      fc.array(scoreArbitrary, { minLength: 1, maxLength: 4 }),
      scoreArbitrary,
      (sport, storedScores, score) => {
        const { result: storedResult } = resolveScores(sport, storedScores.join(' '));
        const { invalidFields, outcome } = resolveScores(sport, score);
        expect(resolveScores(sport, score, { storedResult })).toMatchObject({ invalidFields, outcome });
      },
    ),
  );
});

test('a super tiebreak counts as one game: 6-4 3-6 [10-8] is 10-10', () => {
  expect(countPadelGames(parseScores('6-4 3-6 10-8'), createSettings('padel', SUPER_TIEBREAK.settings))).toEqual([
    10, 10,
  ]);
});

test.each([
  ['football', '1-0 0-0 0-0 1-0 0-0', KNOCKOUT, '1H:0 2H:0 ET1:1 ET2:0 T:1'],
  ['basketball', '7-6 1-1 1-1 1-1 1-1 1-1 2-1', {}, 'Q1:1 Q2:1 Q3:1 Q4:1 OT:1 2OT:2 T:7'],
  ['baseball', '2-0 2-0 X-0', { resultDetails: { hits: [5, 1], errors: [0, 2] } }, '1:2 2:X R:2 H:5 E:0'],
  ['padel', '2-1 6-4 3-6 10-8', SUPER_TIEBREAK, '1:6 2:3 STB:10 Sets:2'],
  ['bowling', '4-0 700-1 650-1 600-1', {}, 'G1:700 G2:650 G3:600 Pins:1950 Pts:4'],
  ['football', '1-0', {}, ''],
])('the %s line score of %s', (sport, scores, fields, expectedHomeRow) => {
  const { result } = resolveScores(sport, scores, fields);
  const { columns } = buildLineScore({ ...result, sport, status: 'final' }, createSettings(sport, fields.settings));
  expect(columns.map(({ label, values }) => `${label}:${values.home}`).join(' ')).toBe(expectedHomeRow);
});
