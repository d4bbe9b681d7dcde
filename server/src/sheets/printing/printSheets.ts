import { setImmediate as yieldEventLoop } from 'node:timers/promises';
import { groupBy } from '@homestand/domain/common/collections';
import type { PaperSize } from '@homestand/domain/sheets/paperSize';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Database } from '../../database/database.ts';
import { listGamesByIds } from '../../games/queries.ts';
import { createConflictError } from '../../http/errors.ts';
import { requireKnownIds } from '../../http/requireKnownIds.ts';
import { getLeague } from '../../leagues/queries.ts';
import { listRosterPlayers } from '../../players/queries.ts';
import { drawSheet } from './drawSheet.ts';
import { SheetDocument } from './SheetDocument.ts';

/** Returns a PDF with one blank sheet per game. */
export async function printSheets(
  database: Database,
  leagueId: string,
  gameIds: string[],
  paperSize: PaperSize,
): Promise<Buffer> {
  const games = (await listGamesByIds(database, gameIds)).filter((game) => game.leagueId === leagueId);
  requireKnownIds(gameIds, games, { gameIds: "Choose games from this league's schedule." });
  const players = await listRosterPlayers(
    database,
    games.flatMap((game) => [game.homeTeamId, game.awayTeamId]),
  );

  const document = new SheetDocument(paperSize);
  for (const [seasonId, seasonGames] of groupBy(games, (game) => game.seasonId)) {
    const { name: leagueName, sport, settings } = await getLeague(database, leagueId, seasonId);
    const { name: sportName, sheet: format } = getSportRules(sport);
    if (!format)
      throw createConflictError('no_printed_sheet', `${sportName} has no printed sheet. Attach a photo of your own.`);
    for (const game of seasonGames) {
      drawSheet(document, { leagueName, game, settings, format, players });
      await yieldEventLoop();
    }
  }
  return document.finishDocument();
}
