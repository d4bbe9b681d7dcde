import type { Side } from '@homestand/domain/common/sides';
import { joinDetails } from '@homestand/domain/common/text';
import { formatCompetition, type GameDetail } from '@homestand/domain/games/gameDetail';
import { getResultNote, getSideName, getStatusLabel } from '@homestand/domain/games/gameLabels';
import { getMatchdayName } from '@homestand/domain/games/matchdays';
import { formatGameHeadline, formatStartAndVenue } from '@homestand/domain/links/linkTexts';
import { formatSideResult } from '@homestand/domain/results/resultLabels';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { CrestOwner } from '@homestand/domain/teams/identity';
import type { Preview } from './preview.ts';

export function createGamePreview(detail: GameDetail): Preview {
  // Messengers keep a preview for days, so a game in play is previewed as it was before the start.
  const game: GameDetail = detail.status === 'live' ? { ...detail, status: 'scheduled' } : detail;
  const [leftSide, rightSide] = getSportRules(game.sport).sideOrder;
  const getOwner = (side: Side): CrestOwner => ({ ...game[`${side}Team`], name: getSideName(game, side) });
  const scores = [leftSide, rightSide].map((side) => formatSideResult(game, side));
  const startAndVenue = formatStartAndVenue(game);
  return {
    title: formatGameHeadline(game),
    description: joinDetails([startAndVenue, formatCompetition(game)]),
    card: {
      layout: 'matchup',
      footer: joinDetails([game.league.name, getMatchdayName(game)]),
      teams: [getOwner(leftSide), getOwner(rightSide)],
      headline: scores.includes('') ? 'VS' : scores.join('–'),
      status: game.status === 'scheduled' ? '' : joinDetails([getStatusLabel(game), getResultNote(game)]),
      overline: startAndVenue,
    },
  };
}
