import type { StoredResult } from '../api/results.ts';
import { createResultDraft, type ResultDraft } from '../results/resultDraft.ts';
import { resolveResult, type ResultInput } from '../results/resultInput.ts';
import { getSportRules } from '../sports/registry.ts';
import type { ParsedResult, ScoreSheet } from './sheet.ts';

/** Omits what the sheet does not say, so that the game keeps it. */
function convertToInput(
  { periodScores, shootoutScore, ...score }: ParsedResult,
  { game, settings }: StoredResult,
): ResultInput {
  const hasExtraTime =
    getSportRules(game.sport).sheet?.hasKnockoutShootout &&
    game.isKnockout &&
    periodScores.length > settings.periodCount;
  return {
    ...score,
    ...(periodScores.length > 0 && { periodScores }),
    ...(shootoutScore && { shootoutScore }),
    ...(hasExtraTime && { resultDetails: { hasExtraTime } }),
  };
}

/** What the confirmation form starts from: a captain's proposal, else an unapplied reading, else the stored result. */
export function createSheetDraft(
  { status, proposal, parsedResult }: Pick<ScoreSheet, 'status' | 'proposal' | 'parsedResult'>,
  storedResult: StoredResult,
): ResultDraft {
  const input = proposal?.input ?? (parsedResult && convertToInput(parsedResult, storedResult));
  if (!input || status === 'done') return createResultDraft(storedResult);
  const { game, settings, statLines } = storedResult;
  const { result } = resolveResult(getSportRules(game.sport).results, game, input, {
    settings,
    isKnockout: game.isKnockout,
  });
  return createResultDraft({
    settings,
    game: { ...game, ...result, status: 'final' },
    statLines: input.statLines ?? statLines,
  });
}
