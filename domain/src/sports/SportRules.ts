import type { Side } from '../common/sides.ts';
import type { EventRules } from '../events/EventRules.ts';
import type { ResultRules } from '../results/ResultRules.ts';
import type { SheetFormat } from '../sheets/SheetFormat.ts';
import type { StandingsFormat } from '../standings/StandingsFormat.ts';
import type { StandingsRules } from '../standings/standingsRules.ts';
import type { StatisticsRules } from '../statistics/StatisticsRules.ts';
import type { GameSettings } from './gameSettings.ts';

/** A sport's words as users see them, in lower case. */
export interface SportTerms {
  game: string;
  games: string;
  score: string;
  scores: string;
  period: string;
  periods: string;
  player: string;
  team: string;
  teams: string;
  matchday: string;
  playingArea: string;
  playingAreas: string;
}

/** Everything that differs between sports. Code outside sports/ reads this and never branches on the sport. */
export interface SportRules {
  name: string;
  terms: SportTerms;
  /** Contests are between two players, and teams are their academies. */
  hasCompetitors?: boolean;
  /** A result is a winner and a method, and no score is shown. */
  isScoreless?: boolean;
  /** Display order of the two sides. */
  sideOrder: readonly [Side, Side];
  results: ResultRules;
  statistics: StatisticsRules;
  events: EventRules;
  /** Absent when a score sheet is only attached, and its result is typed. */
  sheet?: SheetFormat;
  defaultSettings: GameSettings;
  editableSettings: readonly (keyof GameSettings)[];
  /** Present when settings.periodCount is a best-of count, which can take only these values. */
  periodCountOptions?: readonly number[];
  standings: StandingsFormat;
  defaultStandingsRules: StandingsRules;
}
