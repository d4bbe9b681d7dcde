import { DEFAULT_OUTCOME_POINTS } from '../../standings/standingsRules.ts';
import { BASE_GAME_SETTINGS } from '../gameSettings.ts';
import type { SportRules, SportTerms } from '../SportRules.ts';
import { BASE_TERMS } from '../terms.ts';
import { padelEventRules, volleyballEventRules } from './events.ts';
import { padelResultRules, volleyballResultRules } from './results.ts';
import { padelStatistics, volleyballStatistics } from './statistics.ts';
import { padelStandings, volleyballStandings } from './standings.ts';

const TERMS: SportTerms = {
  ...BASE_TERMS,
  game: 'match',
  games: 'matches',
  score: 'set',
  scores: 'sets',
  period: 'set',
  periods: 'sets',
  playingArea: 'court',
  playingAreas: 'courts',
};

export const volleyballRules: SportRules = {
  name: 'Volleyball',
  terms: TERMS,
  sideOrder: ['home', 'away'],
  results: volleyballResultRules,
  statistics: volleyballStatistics,
  events: volleyballEventRules,
  sheet: { periodDigitCount: 2, finalDigitCount: 1, finalLabel: 'Sets' },
  defaultSettings: { ...BASE_GAME_SETTINGS, periodCount: 5 },
  editableSettings: ['periodCount', 'qualifyingPercent'],
  periodCountOptions: [1, 3, 5],
  standings: volleyballStandings,
  defaultStandingsRules: { ...DEFAULT_OUTCOME_POINTS, tiebreakers: ['scoreRatio', 'periodScoreRatio'] },
};

export const padelRules: SportRules = {
  name: 'Padel',
  terms: TERMS,
  sideOrder: ['home', 'away'],
  results: padelResultRules,
  statistics: padelStatistics,
  events: padelEventRules,
  sheet: { periodDigitCount: 2, finalDigitCount: 1, finalLabel: 'Sets' },
  defaultSettings: { ...BASE_GAME_SETTINGS, periodCount: 3 },
  editableSettings: ['hasSuperTiebreak', 'qualifyingPercent'],
  standings: padelStandings,
  defaultStandingsRules: { ...DEFAULT_OUTCOME_POINTS, tiebreakers: ['scoreDifference', 'periodScoreDifference'] },
};
