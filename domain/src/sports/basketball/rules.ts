import { DEFAULT_OUTCOME_POINTS } from '../../standings/standingsRules.ts';
import { BASE_GAME_SETTINGS } from '../gameSettings.ts';
import type { SportRules } from '../SportRules.ts';
import { BASE_TERMS } from '../terms.ts';
import { basketballEventRules } from './events.ts';
import { basketballResultRules } from './results.ts';
import { basketballStatistics } from './statistics.ts';
import { basketballStandings } from './standings.ts';

export const basketballRules: SportRules = {
  name: 'Basketball',
  terms: {
    ...BASE_TERMS,
    period: 'quarter',
    periods: 'quarters',
    playingArea: 'court',
    playingAreas: 'courts',
  },
  sideOrder: ['home', 'away'],
  results: basketballResultRules,
  statistics: basketballStatistics,
  events: basketballEventRules,
  sheet: { periodDigitCount: 2, finalDigitCount: 3, finalLabel: 'Final', extraPeriodCount: 2 },
  defaultSettings: {
    ...BASE_GAME_SETTINGS,
    periodCount: 4,
    periodMinutes: 10,
    extraPeriodMinutes: 5,
    forfeitScore: 20,
  },
  editableSettings: ['periodCount', 'periodMinutes', 'extraPeriodMinutes', 'forfeitScore', 'qualifyingPercent'],
  standings: basketballStandings,
  defaultStandingsRules: { ...DEFAULT_OUTCOME_POINTS, tiebreakers: ['headToHeadPoints', 'scoreDifference'] },
};
