import type { Side } from '../common/sides.ts';
import { joinDetails } from '../common/text.ts';
import type { Game } from '../games/game.ts';
import { formatSideScore, getSideName } from '../games/gameLabels.ts';
import { formatBoutEnding } from '../sports/combat/boutLabels.ts';
import type { Decision } from '../sports/combat/decisions.ts';
import { BOUT_METHOD_LABELS } from '../sports/combat/methods.ts';
import { getSportRules } from '../sports/registry.ts';
import type { Sport } from '../sports/sport.ts';
import type { ForfeitedBy, GameResult, PeriodScore } from './gameResult.ts';
import { getSideIndex } from './scores.ts';

type Matchup = Pick<Game, 'sport' | 'homeTeam' | 'awayTeam' | 'homePlayer' | 'awayPlayer'>;

/** "2–1", in the sport's side order. */
export function formatScorePair(score: PeriodScore, sport: Sport): string {
  return getSportRules(sport)
    .sideOrder.map((side) => score[getSideIndex(side)] ?? 'X')
    .join('–');
}

/** As formatSideScore, but "W" or "L" in a bout that has a winner, who can be behind on points. */
export function formatSideResult(game: Game, side: Side): string {
  const { winner } = game.resultDetails;
  if (!winner) return formatSideScore(game, side);
  return side === winner ? 'W' : 'L';
}

export function getBothSidesLabel({ sport, homePlayer }: Matchup): string {
  const { terms } = getSportRules(sport);
  return `Both ${homePlayer ? `${terms.player}s` : terms.teams}`;
}

/** "Ana wins by split decision." or "Ana wins by KO." */
export function formatVerdict(game: Matchup, { winner, method }: Decision): string {
  const label = BOUT_METHOD_LABELS[method];
  const methodText = label === label.toUpperCase() ? label : label.toLowerCase();
  return winner ? `${getSideName(game, winner)} wins by ${methodText}.` : "It's a draw.";
}

function formatForfeit(forfeitedBy: ForfeitedBy, game: Matchup): string {
  return `${forfeitedBy === 'both' ? getBothSidesLabel(game) : getSideName(game, forfeitedBy)} forfeited`;
}

/** Everything in a result besides its score, on one line. Empty when there is nothing. */
export function formatResultDetails(result: GameResult, game: Matchup): string {
  const { forfeitedBy, periodScores, shootoutScore, resultDetails } = result;
  if (forfeitedBy) return formatForfeit(forfeitedBy, game);
  const { hasExtraTime, hits, errors, winner, judgeCards } = resultDetails;
  const formatPair = (score: PeriodScore): string => formatScorePair(score, game.sport);
  return joinDetails([
    periodScores.map(formatPair).join(', '),
    hasExtraTime && 'Extra time',
    shootoutScore && `${formatPair(shootoutScore)} pens`,
    hits && `Hits ${formatPair(hits)}`,
    errors && `Errors ${formatPair(errors)}`,
    winner && `${getSideName(game, winner)} won`,
    formatBoutEnding(result),
    judgeCards?.map(formatPair).join(', '),
  ]);
}
