import { getFieldErrors, type FieldErrors } from '../api/errors.ts';
import type { StoredResult } from '../api/results.ts';
import type { BySide, Side } from '../common/sides.ts';
import { hasScore } from '../games/game.ts';
import { buildBoutResult, createBoutDraft, validateBoutDraft, type BoutDraft } from '../sports/combat/boutDraft.ts';
import { getSportRules } from '../sports/registry.ts';
import type { StatLine } from '../statistics/statLine.ts';
import { validateStatLines } from '../statistics/validateStatLines.ts';
import type { ForfeitedBy, PeriodScore, ScorePair } from './gameResult.ts';
import { resolveResult, resultInputSchema, type ResultInput } from './resultInput.ts';
import { getScorePair } from './scores.ts';

export const BLANK_PAIR: PeriodScore = [null, null];
const BLANK_SCORE_TEXTS = { home: '', away: '' };

/** A result as it is being typed. In each pair, null is a blank field. */
export interface ResultDraft {
  isForfeit: boolean;
  forfeitedBy: ForfeitedBy | null;
  /** Text, because "2." is on the way to 2.5. */
  scoreTexts: BySide<string>;
  periodScores: PeriodScore[];
  shootoutScore: PeriodScore;
  /** Of a level knockout game in bowling. */
  tiebreakWinner: Side | null;
  hasExtraTime: boolean;
  hits: PeriodScore;
  errors: PeriodScore;
  statLines: StatLine[];
  bout: BoutDraft;
}

function formatScoreTexts([home, away]: ScorePair): BySide<string> {
  return { home: String(home), away: String(away) };
}

function parseScoreText(text: string): number | undefined {
  const score = Number(text.replace(',', '.'));
  return text === '' || Number.isNaN(score) ? undefined : score;
}

/** A score is undefined while its field holds no number. */
export function getDraftScore({ scoreTexts }: ResultDraft): Pick<ResultInput, 'homeScore' | 'awayScore'> {
  return { homeScore: parseScoreText(scoreTexts.home), awayScore: parseScoreText(scoreTexts.away) };
}

function isBlank(pair: PeriodScore): boolean {
  return pair.every((value) => value === null);
}

function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function createResultDraft({ game, statLines }: StoredResult): ResultDraft {
  const isPlayed = hasScore(game) && game.forfeitedBy === null;
  const { hasExtraTime = false, hits = BLANK_PAIR, errors = BLANK_PAIR, winner = null } = game.resultDetails;
  return {
    isForfeit: game.forfeitedBy !== null,
    forfeitedBy: game.forfeitedBy,
    scoreTexts:
      isPlayed && !getSportRules(game.sport).isScoreless ? formatScoreTexts(getScorePair(game)) : BLANK_SCORE_TEXTS,
    periodScores: isPlayed ? game.periodScores : [],
    shootoutScore: game.shootoutScore ?? BLANK_PAIR,
    tiebreakWinner: winner,
    hasExtraTime,
    hits,
    errors,
    statLines,
    bout: createBoutDraft(game),
  };
}

/** The final score follows the periods, unless the user has typed a different one. */
export function setDraftPeriods(
  draft: ResultDraft,
  enteredScores: readonly PeriodScore[],
  { game, settings }: StoredResult,
): ResultDraft {
  const computeScoreTexts = (scores: PeriodScore[]): BySide<string> =>
    scores.length === 0
      ? BLANK_SCORE_TEXTS
      : formatScoreTexts(getSportRules(game.sport).results.computeScore(scores, settings));
  const periodScores = enteredScores.slice(0, enteredScores.findLastIndex((score) => !isBlank(score)) + 1);
  const derivedTexts = [BLANK_SCORE_TEXTS, computeScoreTexts(draft.periodScores)];
  // A live score comes from its periods too, but leaves out the set in play.
  if (game.periodScores.length > 0) derivedTexts.push(formatScoreTexts(getScorePair(game)));
  const isScoreDerived = derivedTexts.some((texts) => isSameJson(texts, draft.scoreTexts));
  return { ...draft, periodScores, scoreTexts: isScoreDerived ? computeScoreTexts(periodScores) : draft.scoreTexts };
}

export function isDraftLevel(draft: ResultDraft): boolean {
  const { homeScore, awayScore } = getDraftScore(draft);
  return homeScore !== undefined && homeScore === awayScore;
}

/** Leaves out what the user did not touch, so the server keeps it or, if the new score contradicts it, drops it. */
function buildRequestBody(draft: ResultDraft, storedResult: StoredResult): Partial<Record<keyof ResultInput, unknown>> {
  if (draft.isForfeit) return { forfeitedBy: draft.forfeitedBy ?? '' };
  const { sport } = storedResult.game;
  if (getSportRules(sport).hasCompetitors) return buildBoutResult(sport, draft.bout, getDraftScore(draft));
  const initialDraft = createResultDraft(storedResult);
  const omitBlank = (pair: PeriodScore): PeriodScore | undefined => (isBlank(pair) ? undefined : pair);
  const omitUnchanged = (selectValue: (source: ResultDraft) => unknown): unknown =>
    isSameJson(selectValue(draft), selectValue(initialDraft)) ? undefined : selectValue(draft);
  return {
    ...getDraftScore(draft),
    shootoutScore: isDraftLevel(draft) && !isBlank(draft.shootoutScore) ? draft.shootoutScore : null,
    periodScores: omitUnchanged(({ periodScores }) => periodScores),
    statLines: omitUnchanged(({ statLines }) => statLines),
    resultDetails: omitUnchanged((source) => ({
      hasExtraTime: source.hasExtraTime || undefined,
      hits: omitBlank(source.hits),
      errors: omitBlank(source.errors),
      winner: isDraftLevel(source) ? (source.tiebreakWinner ?? undefined) : undefined,
    })),
  };
}

export interface DraftValidation {
  /** Null while there are field errors. */
  input: ResultInput | null;
  fieldErrors: FieldErrors;
  /** True when saving would remove stored period scores that contradict the new score. */
  dropsPeriodScores: boolean;
}

/** Runs the server's own checks, so that the form can show their errors before it sends anything. */
export function validateResultDraft(draft: ResultDraft, storedResult: StoredResult): DraftValidation {
  const { game, settings } = storedResult;
  const { data: input, error } = resultInputSchema.safeParse(buildRequestBody(draft, storedResult));
  if (error) return { input: null, fieldErrors: getFieldErrors(error), dropsPeriodScores: false };

  const resolved = resolveResult(getSportRules(game.sport).results, game, input, {
    settings,
    isKnockout: game.isKnockout,
  });
  const fieldErrors = {
    ...resolved.fieldErrors,
    ...validateStatLines(game.sport, settings, input.statLines ?? []),
    ...(!draft.isForfeit && validateBoutDraft(game.sport, draft.bout)),
  };
  return {
    input: Object.keys(fieldErrors).length === 0 ? input : null,
    fieldErrors,
    dropsPeriodScores: !draft.isForfeit && resolved.result.periodScores.length < draft.periodScores.length,
  };
}
