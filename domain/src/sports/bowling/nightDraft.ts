import type { StoredResult } from '../../api/results.ts';
import type { Side } from '../../common/sides.ts';
import type { PeriodScore } from '../../results/gameResult.ts';
import { setDraftPeriods, type ResultDraft } from '../../results/resultDraft.ts';
import { setSideValue } from '../../results/scores.ts';
import type { GameSettings } from '../gameSettings.ts';
import { computeAbsentScore, computeHandicap, listGameKeys, sumTeamPins, type BowlerStats } from './night.ts';

/** A bowler's line before any pins are entered. */
export function createBowlerStats(average: number | null, settings: GameSettings): BowlerStats {
  return { handicap: computeHandicap(average, settings), isAbsent: 0 };
}

/** Without an average the games stay blank, for the scorer to enter the score that the league uses. */
export function createAbsentStats(average: number | null, settings: GameSettings): BowlerStats {
  const games =
    average === null ? [] : listGameKeys(settings).map((key) => [key, computeAbsentScore(average)] as const);
  return { ...createBowlerStats(average, settings), ...Object.fromEntries(games), isAbsent: 1 };
}

/** Sets one typed cell, or clears it when count is null. A typed handicap or absent score is flagged as manual. */
export function setBowlerCount(stats: BowlerStats, key: string, count: number | null): BowlerStats {
  const { [key]: _previousCount, ...newStats } = stats;
  if (count !== null) newStats[key] = count;
  if (key === 'handicap') newStats.isHandicapManual = 1;
  else if (stats.isAbsent) newStats.isAbsentScoreManual = 1;
  return newStats;
}

/** Returns the handicap and absent score to those of `average`. Without an average, a typed absent score stays. */
export function resetManualValues(stats: BowlerStats, average: number | null, settings: GameSettings): BowlerStats {
  const { isHandicapManual: _handicapFlag, isAbsentScoreManual: _absentScoreFlag, ...counts } = stats;
  return { ...counts, ...(stats.isAbsent ? createAbsentStats : createBowlerStats)(average, settings) };
}

/** Replaces one bowler's line, or removes it when stats is null, and recomputes that team's pins. */
export function setDraftBowler(
  draft: ResultDraft,
  { side, playerId, stats }: { side: Side; playerId: string; stats: BowlerStats | null },
  storedResult: StoredResult,
): ResultDraft {
  const teamId = storedResult.game[`${side}TeamId`];
  const linesByPlayerId = new Map(draft.statLines.map((line) => [line.playerId, line]));
  if (stats) linesByPlayerId.set(playerId, { playerId, teamId, stats });
  else linesByPlayerId.delete(playerId);
  const statLines = [...linesByPlayerId.values()];

  const teamStats = statLines.filter((line) => line.teamId === teamId).map((line) => line.stats);
  const periodScores = listGameKeys(storedResult.settings).map((gameKey, gameIndex): PeriodScore =>
    setSideValue(draft.periodScores[gameIndex], side, sumTeamPins(teamStats, gameKey)),
  );
  return setDraftPeriods({ ...draft, statLines }, periodScores, storedResult);
}
