import { EMPTY_RESULT } from '../src/results/gameResult.ts';
import { resolveResult } from '../src/results/resultInput.ts';
import { getSportRules } from '../src/sports/registry.ts';

/** "25-20 X-1" becomes [[25, 20], [null, 1]]. */
export function parseScores(text) {
  return text
    .split(' ')
    .filter(Boolean)
    .map((pair) => pair.split('-').map((value) => (value === 'X' ? null : Number(value))));
}

export function createSettings(sport, overrides = {}) {
  return { ...getSportRules(sport).defaultSettings, ...overrides };
}

/** `scores` is the final score followed by any period scores. */
export function resolveScores(
  sport,
  scores,
  { settings, isKnockout = false, storedResult = EMPTY_RESULT, ...fields } = {},
) {
  const [[homeScore, awayScore], ...periodScores] = parseScores(scores);
  const input = { homeScore, awayScore, periodScores: periodScores.length > 0 ? periodScores : undefined, ...fields };
  const rules = getSportRules(sport).results;
  const { result, fieldErrors } = resolveResult(rules, storedResult, input, {
    settings: createSettings(sport, settings),
    isKnockout,
  });
  return { result, invalidFields: Object.keys(fieldErrors), outcome: rules.getOutcome(result) };
}
