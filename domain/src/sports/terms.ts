import type { SportTerms } from './SportRules.ts';

export const BASE_TERMS = {
  game: 'game',
  games: 'games',
  score: 'point',
  scores: 'points',
  player: 'player',
  team: 'team',
  teams: 'teams',
  matchday: 'matchday',
} satisfies Partial<SportTerms>;
