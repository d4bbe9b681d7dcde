import { expect, test } from 'vitest';
import { createGame } from '../../../test/createGame.ts';
import { createResultDraft, validateResultDraft } from '../../results/resultDraft.ts';
import { getSportRules } from '../registry.ts';
import { createBoutDraft, setJudgeCards } from './boutDraft.ts';

const CARDS = [
  [29, 28],
  [28, 29],
  [27, 30],
];

function validateBout(sport, changes, [home, away] = ['', ''], gameFields = {}) {
  const storedResult = {
    game: createGame({ sport, ...gameFields }),
    settings: getSportRules(sport).defaultSettings,
    statLines: [],
  };
  const draft = createResultDraft(storedResult);
  return validateResultDraft(
    { ...draft, scoreTexts: { home, away }, bout: { ...draft.bout, ...changes } },
    storedResult,
  );
}

test.each([
  ['mma', {}, 'method'],
  ['mma', { method: 'knockout' }, 'winner'],
  ['mma', { method: 'knockout', winner: 'home', time: { minutes: 1, seconds: 75 } }, 'elapsedSeconds'],
  ['mma', { method: 'knockout', winner: 'home', time: { minutes: 4, seconds: 0 } }, 'elapsedSeconds'],
  ['mma', { method: 'splitDecision', winner: 'away', judgeCards: [[29, null]] }, 'judgeCards'],
  ['mma', { method: 'splitDecision', winner: 'home', judgeCards: CARDS }, 'judgeCards'],
  ['jiujitsu', {}, 'winner'],
])('%s with %j has an error on %s', (sport, changes, field) => {
  expect(Object.keys(validateBout(sport, changes).fieldErrors)).toEqual([`resultDetails.${field}`]);
});

test('a no contest leaves out the winner and cards that were chosen before it', () => {
  const { input } = validateBout('mma', { method: 'noContest', winner: 'home', judgeCards: CARDS, round: 1 });
  expect(input.resultDetails).toEqual({ method: 'noContest', round: 1 });
});

test('the verdict follows the cards only once all are complete', () => {
  const bout = createBoutDraft(createGame({ sport: 'mma' }));
  expect(setJudgeCards(bout, [CARDS[0], [null, null], [null, null]]).method).toBeNull();
  expect(setJudgeCards(bout, CARDS)).toMatchObject({ method: 'splitDecision', winner: 'away' });
});

test('a corrected jiu-jitsu score changes the stored winner', () => {
  const stored = {
    status: 'final',
    outcome: 'home',
    homeScore: 4,
    resultDetails: { winner: 'home', method: 'points' },
  };
  expect(validateBout('jiujitsu', { advantages: [null, 1] }, ['2', '2'], stored).input.resultDetails).toMatchObject({
    winner: 'away',
    method: 'advantages',
  });
});
