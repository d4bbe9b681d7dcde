import { DEFAULT_OUTCOME_POINTS } from '../../standings/standingsRules.ts';
import { BASE_GAME_SETTINGS } from '../gameSettings.ts';
import type { SportRules } from '../SportRules.ts';
import { BASE_TERMS } from '../terms.ts';
import { bowlingEventRules } from './events.ts';
import { bowlingResultRules } from './results.ts';
import { bowlingStatistics } from './statistics.ts';
import { bowlingStandings } from './standings.ts';

export const bowlingRules: SportRules = {
  name: 'Bowling',
  terms: {
    ...BASE_TERMS,
    game: 'match',
    games: 'matches',
    period: 'game',
    periods: 'games',
    player: 'bowler',
    matchday: 'night',
    playingArea: 'lane pair',
    playingAreas: 'lane pairs',
  },
  sideOrder: ['home', 'away'],
  results: bowlingResultRules,
  statistics: bowlingStatistics,
  events: bowlingEventRules,
  sheet: { periodDigitCount: 4, finalDigitCount: 4, finalLabel: 'Total pins', isFinalPeriodTotal: true },
  defaultSettings: { ...BASE_GAME_SETTINGS, periodCount: 3 },
  editableSettings: [
    'periodCount',
    'pointsPerGame',
    'pointsForTotalPins',
    'handicapPercent',
    'handicapBase',
    'qualifyingPercent',
  ],
  standings: bowlingStandings,
  defaultStandingsRules: { ...DEFAULT_OUTCOME_POINTS, tiebreakers: ['periodScoreFor'] },
};
