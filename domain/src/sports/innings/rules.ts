import { DEFAULT_OUTCOME_POINTS } from '../../standings/standingsRules.ts';
import { BASE_GAME_SETTINGS } from '../gameSettings.ts';
import type { SportRules } from '../SportRules.ts';
import { BASE_TERMS } from '../terms.ts';
import { inningsEventRules } from './events.ts';
import { inningsResultRules } from './results.ts';
import { inningsStatistics } from './statistics.ts';
import { inningsStandings } from './standings.ts';

export const baseballRules: SportRules = {
  name: 'Baseball',
  terms: {
    ...BASE_TERMS,
    score: 'run',
    scores: 'runs',
    period: 'inning',
    periods: 'innings',
    playingArea: 'field',
    playingAreas: 'fields',
  },
  sideOrder: ['away', 'home'],
  results: inningsResultRules,
  statistics: inningsStatistics,
  events: inningsEventRules,
  sheet: { periodDigitCount: 2, finalDigitCount: 2, finalLabel: 'Runs', extraPeriodCount: 2 },
  defaultSettings: { ...BASE_GAME_SETTINGS, periodCount: 9, forfeitScore: 9 },
  editableSettings: ['periodCount', 'forfeitScore', 'qualifyingPercent'],
  standings: inningsStandings,
  defaultStandingsRules: { ...DEFAULT_OUTCOME_POINTS, tiebreakers: ['scoreAgainst'] },
};

export const softballRules: SportRules = {
  ...baseballRules,
  name: 'Softball',
  defaultSettings: { ...BASE_GAME_SETTINGS, periodCount: 7, forfeitScore: 7 },
};
