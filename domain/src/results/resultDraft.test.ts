import { expect, test } from 'vitest';
import { createGame } from '../../test/createGame.ts';
import { createSettings, parseScores } from '../../test/results.ts';
import { fillScorelessInnings } from '../sports/innings/results.ts';
import { getSportRules } from '../sports/registry.ts';
import { createResultDraft, setDraftPeriods, validateResultDraft } from './resultDraft.ts';

function openForm(sport, gameFields = {}) {
  const storedResult = { game: createGame({ sport, ...gameFields }), settings: createSettings(sport), statLines: [] };
  return { storedResult, draft: createResultDraft(storedResult) };
}

test('the final score follows the periods until a different one is typed', () => {
  const { storedResult, draft } = openForm('basketball');
  const periodScores = parseScores('20-18 15-22 X-X X-X');
  expect(setDraftPeriods(draft, periodScores, storedResult)).toMatchObject({
    scoreTexts: { home: '35', away: '40' },
    periodScores: periodScores.slice(0, 2),
  });
  const scoreTexts = { home: '70', away: '68' };
  expect(setDraftPeriods({ ...draft, scoreTexts }, periodScores, storedResult).scoreTexts).toEqual(scoreTexts);
});

test('the score of a live match follows the sets that complete it', () => {
  const { storedResult, draft } = openForm('volleyball', {
    status: 'live',
    homeScore: 2,
    periodScores: parseScores('25-1 25-1 7-9'),
  });
  expect(setDraftPeriods(draft, parseScores('25-1 25-1 25-9'), storedResult).scoreTexts).toEqual({
    home: '3',
    away: '0',
  });
});

test('a new score alone is valid, with a warning that it removes the stored periods', () => {
  const { storedResult, draft } = openForm('football', {
    status: 'final',
    homeScore: 1,
    periodScores: parseScores('1-0 0-0'),
  });
  expect(validateResultDraft(draft, storedResult).dropsPeriodScores).toBe(false);
  expect(validateResultDraft({ ...draft, scoreTexts: { home: '2', away: '0' } }, storedResult)).toMatchObject({
    input: { homeScore: 2, awayScore: 0 },
    dropsPeriodScores: true,
  });
});

test('bowling points take a decimal comma', () => {
  const { storedResult, draft } = openForm('bowling');
  const { input } = validateResultDraft({ ...draft, scoreTexts: { home: '2,5', away: '1.5' } }, storedResult);
  expect(input).toMatchObject({ homeScore: 2.5, awayScore: 1.5 });
});

test.each([
  [{}, ['homeScore', 'awayScore']],
  [{ isForfeit: true }, ['forfeitedBy']],
  [{ scoreTexts: { home: '1', away: '0' }, hits: [5, null] }, ['resultDetails.hits.1']],
])('the incomplete draft %j is refused at %j', (changes, expectedFields) => {
  const { storedResult, draft } = openForm('baseball');
  expect(Object.keys(validateResultDraft({ ...draft, ...changes }, storedResult).fieldErrors)).toEqual(expectedFields);
});

test.each([
  ['basketball', '10-10 10-10 10-10 10-9', 4],
  ['basketball', '10-10 10-10 10-10 10-10', 5],
  ['volleyball', '', 3],
  ['volleyball', '25-20 20-25', 4],
  ['padel', '6-4 3-6', 3],
])('a %s form with periods "%s" has %i rows', (sport, scores, expectedCount) => {
  const context = { settings: createSettings(sport), isKnockout: false };
  expect(getSportRules(sport).results.getPeriodCount(parseScores(scores), context)).toBe(expectedCount);
});

test.each([
  ['2-X X-1', '2-0 0-1 X-0'],
  ['X-1', '0-1 0-0 0-0'],
  ['X-X X-X 1-X', '0-0 0-0 1-0'],
])('the three-inning line "%s" is filled as "%s"', (scores, expectedScores) => {
  expect(fillScorelessInnings(parseScores(scores), { periodCount: 3 })).toEqual(parseScores(expectedScores));
});
