import type { StandingsFormat } from '../../standings/StandingsFormat.ts';

export const combatStandings: StandingsFormat = {
  primaryCriterion: 'wins',
  columns: ['wins', 'losses', 'draws', 'noContests'],
  hasRegularDraws: false,
};
