import { DEFAULT_OUTCOME_POINTS } from '../../standings/standingsRules.ts';
import { BASE_GAME_SETTINGS } from '../gameSettings.ts';
import type { SportRules } from '../SportRules.ts';
import { BASE_TERMS } from '../terms.ts';
import { jiujitsuEventRules, mmaEventRules } from './events.ts';
import { jiujitsuResultRules, mmaResultRules } from './results.ts';
import { jiujitsuStatistics, mmaStatistics } from './statistics.ts';
import { combatStandings } from './standings.ts';

const COMBAT_TERMS = {
  ...BASE_TERMS,
  period: 'round',
  periods: 'rounds',
  team: 'academy',
  teams: 'academies',
  matchday: 'event',
};

export const mmaRules: SportRules = {
  name: 'MMA',
  terms: {
    ...COMBAT_TERMS,
    game: 'bout',
    games: 'bouts',
    player: 'fighter',
    playingArea: 'cage',
    playingAreas: 'cages',
  },
  hasCompetitors: true,
  isScoreless: true,
  sideOrder: ['home', 'away'],
  results: mmaResultRules,
  statistics: mmaStatistics,
  events: mmaEventRules,
  defaultSettings: { ...BASE_GAME_SETTINGS, periodCount: 3, periodMinutes: 3 },
  editableSettings: ['periodCount', 'periodMinutes'],
  standings: { ...combatStandings, hasRegularDraws: true },
  defaultStandingsRules: { ...DEFAULT_OUTCOME_POINTS, tiebreakers: ['losses', 'headToHeadPoints'] },
};

export const jiujitsuRules: SportRules = {
  name: 'Jiu-Jitsu',
  terms: {
    ...COMBAT_TERMS,
    game: 'match',
    games: 'matches',
    player: 'competitor',
    playingArea: 'mat',
    playingAreas: 'mats',
  },
  hasCompetitors: true,
  sideOrder: ['home', 'away'],
  results: jiujitsuResultRules,
  statistics: jiujitsuStatistics,
  events: jiujitsuEventRules,
  defaultSettings: { ...BASE_GAME_SETTINGS, periodCount: 1, periodMinutes: 5 },
  editableSettings: ['periodMinutes'],
  standings: combatStandings,
  defaultStandingsRules: { ...DEFAULT_OUTCOME_POINTS, tiebreakers: ['losses', 'headToHeadPoints'] },
};
