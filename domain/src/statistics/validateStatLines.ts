import type { FieldErrors } from '../api/errors.ts';
import { getOpposingSide, type Side } from '../common/sides.ts';
import type { Game } from '../games/game.ts';
import type { GameResult } from '../results/gameResult.ts';
import type { GameSettings } from '../sports/gameSettings.ts';
import { getSportRules } from '../sports/registry.ts';
import type { Sport } from '../sports/sport.ts';
import type { StatCounts, StatField } from './StatisticsRules.ts';
import type { StatLine } from './statLine.ts';

export type ScoredGame = GameResult & Pick<Game, 'sport' | 'homeTeam' | 'awayTeam'>;

export function getStatFieldPath(lineIndex: number, statKey: string): string {
  return `statLines.${lineIndex}.stats.${statKey}`;
}

function checkFieldRanges(counts: StatCounts, fields: readonly StatField[], sportName: string): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const [key, value] of Object.entries(counts)) {
    const field = fields.find((candidate) => candidate.key === key);
    if (!field) fieldErrors[key] = `${sportName} has no statistic called "${key}".`;
    else if (!Number.isInteger(value)) fieldErrors[key] = field.notation?.errorMessage ?? 'Enter a whole number.';
    else if (value > field.maximum) {
      fieldErrors[key] = `${field.label} can be at most ${field.formatValue(field.maximum)}.`;
    }
  }
  return fieldErrors;
}

/** Finds lines that no game can produce. Keys come from getStatFieldPath. */
export function validateStatLines(sport: Sport, settings: GameSettings, statLines: readonly StatLine[]): FieldErrors {
  const { name, statistics } = getSportRules(sport);
  const fields = statistics.getGroups(settings).flatMap((group) => group.fields);
  return Object.fromEntries(
    statLines.flatMap(({ stats }, lineIndex) =>
      Object.entries({ ...statistics.validateCounts?.(stats), ...checkFieldRanges(stats, fields, name) }).map(
        ([key, message]) => [getStatFieldPath(lineIndex, key), message],
      ),
    ),
  );
}

/**
 * Sentences for staff about lines that do not add up to the result. These are warnings, not errors, because a scorer
 * may be unknown. A side without lines is not checked.
 */
export function findStatMismatches(game: ScoredGame, statLines: readonly StatLine[]): string[] {
  if (game.forfeitedBy) return [];
  const { sideOrder, statistics } = getSportRules(game.sport);
  const listSideLines = (side: Side): StatCounts[] =>
    statLines.filter((line) => line.teamId === game[`${side}Team`].id).map((line) => line.stats);

  return sideOrder.flatMap((side) => {
    const lines = listSideLines(side);
    if (lines.length === 0) return [];
    const opposingLines = listSideLines(getOpposingSide(side));
    return (statistics.listScoreChecks?.({ result: game, side, lines, opposingLines }) ?? [])
      .filter(({ lineTotal, resultTotal }) => lineTotal !== resultTotal)
      .map(
        ({ label, lineTotal, resultTotal }) =>
          `${game[`${side}Team`].name}: the players' ${label} add up to ${lineTotal}, but the result has ${resultTotal}.`,
      );
  });
}
