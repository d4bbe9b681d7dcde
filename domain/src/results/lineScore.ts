import type { BySide, Side } from '../common/sides.ts';
import type { Game } from '../games/game.ts';
import type { GameSettings } from '../sports/gameSettings.ts';
import { getSportRules } from '../sports/registry.ts';
import type { GameResult, PeriodScore } from './gameResult.ts';
import { getLeadingSide } from './scores.ts';

export interface LineScoreColumn {
  /** Short heading: "Q1", "R", "Pins". */
  label: string;
  /** In full, for screen readers: "Quarter 1", "Runs". */
  name: string;
  isTotal: boolean;
  values: BySide<string>;
  /** Set only for a finished period that is won by itself, as a set or a bowling game is. */
  winner: Side | null;
}

export interface LineScore {
  /** Periods, then totals. Empty when the game has nothing to show but its score. */
  columns: LineScoreColumn[];
}

export function buildLineScore(game: GameResult & Pick<Game, 'sport' | 'status'>, settings: GameSettings): LineScore {
  const rules = getSportRules(game.sport).results;
  const isFinal = game.status === 'final';
  // During play, a missing half-inning is still to come.
  const formatValue = (value: number | null): string => String(value ?? (isFinal ? 'X' : ''));
  const formatValues = ([home, away]: PeriodScore): BySide<string> => ({
    home: formatValue(home),
    away: formatValue(away),
  });

  const finishedPeriodCount = game.periodScores.length - (isFinal ? 0 : 1);
  const columns = [
    ...game.periodScores.map((score, periodIndex) => ({
      label: rules.getPeriodLabel(periodIndex, settings),
      name: rules.getPeriodName(periodIndex, settings),
      isTotal: false,
      values: formatValues(score),
      winner: rules.hasPeriodWinners && periodIndex < finishedPeriodCount ? getLeadingSide(score) : null,
    })),
    ...rules
      .getTotalColumns(game)
      .map((column) => ({ ...column, isTotal: true, values: formatValues(column.values), winner: null })),
  ];
  return { columns: columns.length > 1 ? columns : [] };
}
