import { BASE_GAME_SETTINGS } from '../gameSettings.ts';
import type { SportRules } from '../SportRules.ts';
import { jiujitsuEventRules, mmaEventRules } from './events.ts';
import { jiujitsuResultRules, mmaResultRules } from './results.ts';
import { jiujitsuStatistics, mmaStatistics } from './statistics.ts';
import { combatStandings } from './standings.ts';

export const mmaRules: SportRules = {
  name: 'MMA',
  terms: {
    game: 'bout',
    games: 'bouts',
    score: 'point',
    scores: 'points',
    period: 'round',
    periods: 'rounds',
    player: 'fighter',
    team: 'academy',
    teams: 'academies',
    matchday: 'event',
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
  defaultStandingsRules: {
    pointsForWin: 3,
    pointsForDraw: 1,
    pointsForLoss: 0,
    tiebreakers: ['losses', 'headToHeadPoints'],
  },
};

export const jiujitsuRules: SportRules = {
  name: 'Jiu-Jitsu',
  terms: {
    game: 'match',
    games: 'matches',
    score: 'point',
    scores: 'points',
    period: 'round',
    periods: 'rounds',
    player: 'competitor',
    team: 'academy',
    teams: 'academies',
    matchday: 'event',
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
  defaultStandingsRules: {
    pointsForWin: 3,
    pointsForDraw: 1,
    pointsForLoss: 0,
    tiebreakers: ['losses', 'headToHeadPoints'],
  },
};
