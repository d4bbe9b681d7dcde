import { groupBy, sumBy } from '../../common/collections.ts';
import type { Game } from '../../games/game.ts';
import { pickGameResult, type GameResult, type ScorePair } from '../../results/gameResult.ts';
import { getLeadingSide, getScorePair } from '../../results/scores.ts';
import type { StatLine } from '../../statistics/statLine.ts';
import type { GameSettings } from '../gameSettings.ts';
import {
  computeAbsentScore,
  computeHandicap,
  computeNightPoints,
  computeSeasonAverage,
  getGameKey,
  listGameKeys,
  sumTeamPins,
  type BowlerStats,
} from './night.ts';

/** A bowler's line in a final or voided game. */
export interface NightLine extends StatLine {
  gameId: string;
  /** YYYY-MM-DD in league time, or "infinity" for a game without a date. */
  nightDate: string;
  /** A withdrawal voided the game, and reinstating the team restores it. */
  isVoided: boolean;
}

export interface RevisedLine extends NightLine {
  previousStats: BowlerStats;
  average: number | null;
}

/** Keeps a manual value, and one that previousAverage does not give, such as a handicap under earlier settings. */
export function reviseStats(
  stats: BowlerStats,
  previousAverage: number | null,
  average: number | null,
  settings: GameSettings,
): BowlerStats {
  const revisedStats = { ...stats };
  const [previousHandicap, handicap] = [computeHandicap(previousAverage, settings), computeHandicap(average, settings)];
  const isHandicapComputed = !stats.isHandicapManual && (stats.handicap ?? 0) === previousHandicap;
  if (isHandicapComputed && handicap !== previousHandicap) revisedStats.handicap = handicap;
  if (stats.isAbsent && !stats.isAbsentScoreManual && previousAverage !== null && average !== null) {
    for (const key of listGameKeys(settings)) {
      if (stats[key] === computeAbsentScore(previousAverage)) revisedStats[key] = computeAbsentScore(average);
    }
  }
  return revisedStats;
}

/** A voided line's average includes the other voided lines, as it will once they are restored. */
function createAverageLookup(lines: readonly NightLine[]): (line: NightLine) => number | null {
  const linesByPlayerId = groupBy(lines, ({ playerId }) => playerId);
  return ({ playerId, nightDate, isVoided }) =>
    computeSeasonAverage(
      (linesByPlayerId.get(playerId) ?? [])
        .filter((line) => line.nightDate < nightDate && (isVoided || !line.isVoided))
        .map(({ stats }) => stats),
    );
}

/** The lines whose handicap or absent score changes when one season's previousLines are replaced by `lines`. */
export function listRevisedLines(
  previousLines: readonly NightLine[],
  lines: readonly NightLine[],
  settings: GameSettings,
): RevisedLine[] {
  const getPreviousAverage = createAverageLookup(previousLines);
  const getAverage = createAverageLookup(lines);
  const previousLinesByGameId = new Map(previousLines.map((line) => [line.gameId, line]));
  return lines.flatMap((line) => {
    const { nightDate, isVoided } = previousLinesByGameId.get(line.gameId) ?? line;
    const average = getAverage(line);
    const stats = reviseStats(line.stats, getPreviousAverage({ ...line, nightDate, isVoided }), average, settings);
    const isChanged = Object.keys(stats).some((key) => stats[key] !== line.stats[key]);
    return isChanged ? { ...line, stats, average, previousStats: line.stats } : [];
  });
}

/**
 * Adds the change in revisedLines to the game's team pins. A result without team pins is returned unchanged. A knockout
 * game that becomes level keeps its winner.
 */
export function reviseNightResult(
  game: Game,
  revisedLines: readonly RevisedLine[],
  settings: GameSettings,
): GameResult {
  if (game.periodScores.length === 0) return pickGameResult(game);
  const sumPinChanges = (teamId: string, gameKey: string): number =>
    sumBy(
      revisedLines.filter((line) => line.gameId === game.id && line.teamId === teamId),
      ({ stats, previousStats }) => (sumTeamPins([stats], gameKey) ?? 0) - (sumTeamPins([previousStats], gameKey) ?? 0),
    );
  const periodScores = game.periodScores.map(([homePins, awayPins], gameIndex): ScorePair => [
    (homePins ?? 0) + sumPinChanges(game.homeTeamId, getGameKey(gameIndex)),
    (awayPins ?? 0) + sumPinChanges(game.awayTeamId, getGameKey(gameIndex)),
  ]);
  const [homeScore, awayScore] = computeNightPoints(periodScores, settings);
  const winner = game.resultDetails.winner ?? getLeadingSide(getScorePair(game));
  const resultDetails = game.isKnockout && homeScore === awayScore && winner ? { winner } : {};
  return { ...pickGameResult(game), homeScore, awayScore, periodScores, resultDetails };
}
