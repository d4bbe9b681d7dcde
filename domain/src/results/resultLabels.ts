import type { Game } from '../games/game.ts';
import { BOUT_METHOD_LABELS } from '../sports/combat/methods.ts';
import { getSportRules } from '../sports/registry.ts';
import type { Sport } from '../sports/sport.ts';
import type { ForfeitedBy, GameResult, PeriodScore } from './gameResult.ts';
import { getSideIndex } from './scores.ts';

type Matchup = Pick<Game, 'sport' | 'homeTeam' | 'awayTeam'>;

/** "2–1", in the sport's side order. */
export function formatScorePair(score: PeriodScore, sport: Sport): string {
  return getSportRules(sport)
    .sideOrder.map((side) => score[getSideIndex(side)] ?? 'X')
    .join('–');
}

function formatForfeit(forfeitedBy: ForfeitedBy, game: Matchup): string {
  return `${forfeitedBy === 'both' ? 'Both teams' : game[`${forfeitedBy}Team`].name} forfeited`;
}

/** Everything in a result besides its score, on one line. Empty when there is nothing. */
export function formatResultDetails(
  { forfeitedBy, periodScores, shootoutScore, resultDetails }: GameResult,
  game: Matchup,
): string {
  if (forfeitedBy) return formatForfeit(forfeitedBy, game);
  const { hasExtraTime, hits, errors, winner, method } = resultDetails;
  const formatPair = (score: PeriodScore): string => formatScorePair(score, game.sport);
  return [
    periodScores.map(formatPair).join(', '),
    hasExtraTime && 'Extra time',
    shootoutScore && `${formatPair(shootoutScore)} pens`,
    hits && `Hits ${formatPair(hits)}`,
    errors && `Errors ${formatPair(errors)}`,
    winner && `${game[`${winner}Team`].name} won`,
    method && BOUT_METHOD_LABELS[method],
  ]
    .filter(Boolean)
    .join(' · ');
}
