import { joinDetails } from '@homestand/domain/common/text';
import type { Game } from '@homestand/domain/games/game';
import { formatMatchup, getStartLabels } from '@homestand/domain/games/gameLabels';
import { getMatchdayName } from '@homestand/domain/games/matchdays';
import type { SheetFailure } from '@homestand/domain/sheets/sheet';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { ServerContext } from '../context.ts';
import { listGamesByIds } from '../games/queries.ts';
import type { ReadFailure } from '../sheetReader/SheetReader.ts';

export const READER_ERROR: SheetFailure = {
  code: 'reader_error',
  message: "The sheet couldn't be read this time. Upload the photo again, or type the result.",
};

/** Names only a game of the same league, since another league can be private. */
async function describeOtherGame({ database, clock }: ServerContext, game: Game, otherGameId: string): Promise<string> {
  const [other] = await listGamesByIds(database, [otherGameId]);
  if (other?.leagueId !== game.leagueId) return `a ${getSportRules(game.sport).terms.game} that isn't in this league`;
  const details = joinDetails([getMatchdayName(other), getStartLabels(other, clock.now().getTime(), null)?.date]);
  return `${formatMatchup({ ...other, status: 'scheduled' })}${details && ` (${details})`}`;
}

export async function describeReadFailure(
  context: ServerContext,
  game: Game,
  failure: ReadFailure,
): Promise<SheetFailure> {
  const term = getSportRules(game.sport).terms.game;
  if (failure.failureCode === 'other_game') {
    const otherGame = await describeOtherGame(context, game, failure.gameId);
    return { code: 'other_game', message: `This sheet is for ${otherGame}. Upload the one printed for this ${term}.` };
  }
  const messages = {
    blank: 'No score is written on this sheet. Fill in the boxes and take another photo, or type the result.',
    cropped:
      'Part of the sheet is cut off. Take another photo that shows the black squares on both edges, or type the result.',
    no_table: `No score for ${game.homeTeam.name} and ${game.awayTeam.name} was found in this photo. Take one of the whole sheet, flat and in good light, or type the result.`,
    attachment_only: `The sheet is attached. Type the result of the ${term} from it.`,
  };
  return { code: failure.failureCode, message: messages[failure.failureCode] };
}
