import type { Game } from '@homestand/domain/games/game';
import { buildBoxScore, type BoxScore } from '@homestand/domain/statistics/boxScore';
import type { Database } from '../database/database.ts';
import { getLeague } from '../leagues/queries.ts';
import { listGameStatLines } from '../results/statLines.ts';
import { listPlayersByIds } from './queries.ts';

export async function getBoxScore(database: Database, game: Game): Promise<BoxScore> {
  const statLines = await listGameStatLines(database, game.id);
  if (statLines.length === 0) return { teams: [] };
  const playerIds = statLines.map(({ playerId }) => playerId);
  const [{ settings }, players] = await Promise.all([
    getLeague(database, game.leagueId, game.seasonId),
    listPlayersByIds(database, playerIds),
  ]);
  const playerLines = statLines.flatMap((line) =>
    players.filter(({ id }) => id === line.playerId).map((player) => ({ ...line, player })),
  );
  return buildBoxScore(game, settings, playerLines);
}
