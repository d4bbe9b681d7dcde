import { expect, test } from 'vitest';
import { parseScores, resolveScores } from '../../../test/results.ts';

const createDecision = (method, cards, winner) => ({ method, winner, judgeCards: parseScores(cards) });

test.each([
  ['mma', '0-0', { winner: 'away', method: 'technicalKnockout', round: 2, elapsedSeconds: 95 }, 'away'],
  ['mma', '0-0', createDecision('unanimousDecision', '30-27 29-28 29-28', 'home'), 'home'],
  ['mma', '0-0', createDecision('splitDecision', '29-28 27-30 29-28', 'home'), 'home'],
  ['mma', '0-0', createDecision('majorityDecision', '28-29 28-29 28-28', 'away'), 'away'],
  ['mma', '0-0', createDecision('draw', '29-28 28-28 28-28'), 'draw'],
  ['mma', '0-0', { method: 'noContest' }, 'noContest'],
  ['jiujitsu', '0-8', { winner: 'home', method: 'submission' }, 'home'],
  ['jiujitsu', '4-2', { advantages: [0, 3] }, 'home'],
  ['jiujitsu', '2-2', { advantages: [0, 1], penalties: [0, 2] }, 'away'],
  ['jiujitsu', '2-2', { advantages: [1, 1], penalties: [0, 1] }, 'home'],
  ['jiujitsu', '0-0', { winner: 'away', method: 'refereeDecision' }, 'away'],
])('%s accepts %s with %j', (sport, score, resultDetails, expectedOutcome) => {
  expect(resolveScores(sport, score, { resultDetails })).toMatchObject({ invalidFields: [], outcome: expectedOutcome });
});

test.each([
  ['mma', '0-0', { method: 'knockout' }, 'winner'],
  ['mma', '0-0', { winner: 'home', method: 'draw' }, 'winner'],
  ['mma', '0-0', { winner: 'home', method: 'advantages' }, 'method'],
  ['mma', '0-0', { winner: 'home', method: 'knockout', round: 4 }, 'round'],
  ['mma', '0-0', { winner: 'home', method: 'knockout', elapsedSeconds: 181 }, 'elapsedSeconds'],
  ['mma', '0-0', createDecision('unanimousDecision', '29-28 28-29 29-28', 'home'), 'judgeCards'],
  ['mma', '0-0', createDecision('splitDecision', '29-28 28-29 29-28', 'away'), 'judgeCards'],
  ['jiujitsu', '2-2', {}, 'winner'],
  ['jiujitsu', '2-2', { method: 'draw' }, 'method'],
  ['jiujitsu', '0-8', { winner: 'home', method: 'points' }, 'winner'],
  ['jiujitsu', '0-8', { winner: 'home', method: 'refereeDecision' }, 'method'],
])('%s refuses %s with %j', (sport, score, resultDetails, expectedKey) => {
  expect(resolveScores(sport, score, { resultDetails }).invalidFields).toContain(`resultDetails.${expectedKey}`);
});

test('a corrected score keeps a win by submission, but not a win on points', () => {
  const correctScore = (method) => {
    const { result: storedResult } = resolveScores('jiujitsu', '4-2', { resultDetails: { winner: 'home', method } });
    return resolveScores('jiujitsu', '2-4', { storedResult }).outcome;
  };
  expect(['submission', 'points'].map(correctScore)).toEqual(['home', 'away']);
});
