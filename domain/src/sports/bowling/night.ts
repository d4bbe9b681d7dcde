import { sumBy } from '../../common/collections.ts';
import type { BySide } from '../../common/sides.ts';
import type { GameResult, PeriodScore, ScorePair } from '../../results/gameResult.ts';
import { getLeadingSide, sumPeriodScores } from '../../results/scores.ts';
import type { StatLine } from '../../statistics/statLine.ts';
import type { GameSettings } from '../gameSettings.ts';

export const MAX_GAME_PINS = 300;
export const ABSENT_PENALTY_PINS = 10;

/**
 * Keys: game1..gameN (scratch pins, or the absent score), handicap (per game) and the flags (0 or 1) isAbsent,
 * isHandicapManual and isAbsentScoreManual.
 */
export type BowlerStats = StatLine['stats'];

export function getGameKey(gameIndex: number): string {
  return `game${gameIndex + 1}`;
}

export function listGameKeys({ periodCount }: GameSettings): string[] {
  return Array.from({ length: periodCount }, (_, gameIndex) => getGameKey(gameIndex));
}

export function sumPins(games: readonly number[]): number {
  return sumBy(games, (pins) => pins);
}

/** Scratch pins of the games that count in an average. An absent bowler has none. */
export function getBowledGames(stats: BowlerStats): number[] {
  if (stats.isAbsent) return [];
  return Object.entries(stats)
    .filter(([key]) => /^game\d+$/.test(key))
    .map(([, pins]) => pins);
}

/** Truncated. Returns null when gameCount is 0. */
export function computeAverage(pins: number, gameCount: number): number | null {
  return gameCount === 0 ? null : Math.floor(pins / gameCount);
}

export function computeSeasonAverage(nights: readonly BowlerStats[]): number | null {
  const games = nights.flatMap(getBowledGames);
  return computeAverage(sumPins(games), games.length);
}

/** Pins per game. Multiplies before dividing: 0.7 * 90 is below 63 in floating point. */
export function computeHandicap(average: number | null, { handicapBase, handicapPercent }: GameSettings): number {
  return average === null ? 0 : Math.floor((Math.max(0, handicapBase - average) * handicapPercent) / 100);
}

export function computeAbsentScore(average: number): number {
  return Math.max(0, average - ABSENT_PENALTY_PINS);
}

function awardPoints(pins: PeriodScore, points: number): ScorePair {
  const winner = getLeadingSide(pins);
  if (winner === null) return [points / 2, points / 2];
  return winner === 'home' ? [points, 0] : [0, points];
}

/** periodScores holds team pins per game. */
export function computeNightPoints(periodScores: readonly PeriodScore[], settings: GameSettings): ScorePair {
  if (periodScores.length === 0) return [0, 0];
  return sumPeriodScores([
    ...periodScores.map((pins) => awardPoints(pins, settings.pointsPerGame)),
    awardPoints(sumPeriodScores(periodScores), settings.pointsForTotalPins),
  ]);
}

export function getPointsPerNight({ periodCount, pointsPerGame, pointsForTotalPins }: GameSettings): number {
  return periodCount * pointsPerGame + pointsForTotalPins;
}

/** Includes the handicap of each bowler who has a score in that game. Returns null when none has. */
export function sumTeamPins(teamStats: readonly BowlerStats[], gameKey: string): number | null {
  const scores = teamStats.flatMap(({ [gameKey]: pins, handicap = 0 }) => (pins === undefined ? [] : pins + handicap));
  return scores.length === 0 ? null : sumPins(scores);
}

export function computeNightResult(
  statsBySide: BySide<readonly BowlerStats[]>,
  settings: GameSettings,
): Pick<GameResult, 'homeScore' | 'awayScore' | 'periodScores'> {
  const allStats = [...statsBySide.home, ...statsBySide.away];
  const gameKeys = listGameKeys(settings);
  const periodScores = gameKeys
    .slice(0, gameKeys.findLastIndex((gameKey) => allStats.some((stats) => gameKey in stats)) + 1)
    .map((gameKey): ScorePair => [
      sumTeamPins(statsBySide.home, gameKey) ?? 0,
      sumTeamPins(statsBySide.away, gameKey) ?? 0,
    ]);
  const [homeScore, awayScore] = computeNightPoints(periodScores, settings);
  return { homeScore, awayScore, periodScores };
}
