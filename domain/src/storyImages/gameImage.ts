import type { Side } from '../common/sides.ts';
import { joinDetails } from '../common/text.ts';
import { listScorers } from '../games/board.ts';
import { hasScore } from '../games/game.ts';
import type { GameDetail } from '../games/gameDetail.ts';
import { getResultNote, getStatusLabel, hasLost } from '../games/gameLabels.ts';
import { getMatchdayName } from '../games/matchdays.ts';
import { formatStartAndVenue } from '../links/linkTexts.ts';
import { buildLineScore } from '../results/lineScore.ts';
import { formatSideResult } from '../results/resultLabels.ts';
import { getSportRules } from '../sports/registry.ts';
import { buildIdentity, type GameImage, type GameImageSide } from './storyImage.ts';

/** Twelve innings with runs, hits and errors. A longer game loses its first periods. */
const MAX_LINE_SCORE_COLUMNS = 15;
const MAX_SCORER_COUNT = 5;

export function buildGameImage(game: GameDetail): GameImage {
  const { league, sponsors } = game;
  const { name: sportName, sideOrder } = getSportRules(game.sport);
  const columns = hasScore(game) ? buildLineScore(game, league.settings).columns.slice(-MAX_LINE_SCORE_COLUMNS) : [];
  const isScheduled = game.status === 'scheduled';

  function buildSide(side: Side): GameImageSide {
    return {
      ...buildIdentity(game[`${side}Team`], game[`${side}Player`]),
      score: formatSideResult(game, side),
      hasLost: hasLost(game, side),
      scorers: listScorers(game, side, MAX_SCORER_COUNT),
      lineScoreValues: columns.map(({ values }) => values[side]),
    };
  }

  // On a bracket's game, the headline "Final" would read as its round.
  const statusLabel =
    game.status === 'final' && game.roundName !== null && !game.forfeitedBy ? 'Result' : getStatusLabel(game);
  return {
    type: 'game',
    title: isScheduled ? 'Up next' : statusLabel,
    subtitle: joinDetails([game.standings.home?.divisionName, getMatchdayName(game)]) || sportName,
    league,
    sponsors,
    sides: [buildSide(sideOrder[0]), buildSide(sideOrder[1])],
    note:
      (isScheduled ? formatStartAndVenue({ ...game, venue: null }) : game.liveStatus?.periodLabel) ||
      getResultNote(game),
    lineScoreColumns: columns,
    footnote: formatStartAndVenue(isScheduled ? { ...game, startAt: null } : game),
  };
}
