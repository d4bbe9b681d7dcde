import { EMPTY_RESULT, type PeriodScore, type ScorePair } from '../results/gameResult.ts';
import type { ResultContext, ResultRules } from '../results/ResultRules.ts';
import { isSameScore, sumPeriodScores } from '../results/scores.ts';
import type { ParsedResult } from './sheet.ts';
import type { SheetFormat } from './SheetFormat.ts';

export interface SheetContext extends ResultContext {
  rules: ResultRules;
  format: SheetFormat;
}

/** The numbers on a sheet. Null is an empty cell. */
export interface SheetValues {
  periods: PeriodScore[];
  final: PeriodScore;
  shootout: PeriodScore;
}

export interface AssembledResult {
  result: ParsedResult;
  /**
   * "verified": valid, and the written final agrees with the periods. "unverified": valid, but one of the two is
   * missing. "invalid": they agree, but the sport's rules refuse the result. "contradictory": they disagree.
   */
  consistency: 'verified' | 'unverified' | 'invalid' | 'contradictory';
}

/** Returns null when `values` give no score. */
export function assembleResult(
  { periods, final, shootout }: SheetValues,
  context: SheetContext,
): AssembledResult | null {
  const { rules, format, settings } = context;
  const writtenPeriods = periods.slice(0, periods.findLastIndex((pair) => pair.some((value) => value !== null)) + 1);
  const hasPeriods = writtenPeriods.length > 0;
  const hasFinal = !final.includes(null);
  if (!hasPeriods && (!hasFinal || format.isFinalPeriodTotal)) return null;

  // Scorers leave out zeros.
  const filledPeriods = writtenPeriods.map(([home, away]): PeriodScore => [home ?? 0, away ?? 0]);
  const computedScore = rules.computeScore(filledPeriods, settings);
  const expectedFinal = format.isFinalPeriodTotal ? sumPeriodScores(filledPeriods) : computedScore;
  const filledFinal: ScorePair = [final[0] ?? expectedFinal[0], final[1] ?? expectedFinal[1]];
  const [homeScore, awayScore] = format.isFinalPeriodTotal ? computedScore : filledFinal;
  const shootoutScore: ScorePair | null = shootout.some(Boolean) ? [shootout[0] ?? 0, shootout[1] ?? 0] : null;
  const createResult = (periodScores: PeriodScore[]): ParsedResult => ({
    homeScore,
    awayScore,
    periodScores,
    shootoutScore,
  });

  // An empty last home cell stays empty where the sport allows it: it is a half-inning not played.
  const openEndedPeriods = writtenPeriods.map(([home, away], index): PeriodScore => [
    index === writtenPeriods.length - 1 ? home : (home ?? 0),
    away ?? 0,
  ]);
  const validResult = [openEndedPeriods, filledPeriods]
    .map(createResult)
    .find((result) => Object.keys(rules.validateResult({ ...EMPTY_RESULT, ...result }, context)).length === 0);
  const result = validResult ?? createResult(filledPeriods);
  const isFinalExpected = !hasPeriods || isSameScore(filledFinal, expectedFinal);
  if (!isFinalExpected && (format.isFinalPeriodTotal || !validResult)) return { result, consistency: 'contradictory' };
  if (!validResult) return { result, consistency: 'invalid' };
  return { result, consistency: hasPeriods && hasFinal && isFinalExpected ? 'verified' : 'unverified' };
}
