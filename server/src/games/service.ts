import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { EndpointBody, EndpointQuery, EndpointResponse } from '@homestand/domain/api/endpoint';
import { GAMES_PAGE_SIZE, type gamesApi } from '@homestand/domain/api/games';
import { idSchema, instantSchema } from '@homestand/domain/common/schemas';
import type { Game } from '@homestand/domain/games/game';
import type { LeagueScope } from '../access/queries.ts';
import type { Database } from '../database/database.ts';
import { decodeCursor, encodeCursor } from '../http/cursor.ts';
import { createValidationError } from '../http/errors.ts';
import { requireKnownIds } from '../http/requireKnownIds.ts';
import { convertLocalStartAt } from '../leagues/timeZones.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { applyWithdrawalsToNewGames } from '../standings/withdrawals.ts';
import { listEnteredTeamIds } from '../teams/queries.ts';
import { listVenues } from '../venues/queries.ts';
import { getGame, insertGames, listDeletedGameIds, listSeasonGames, type NewGame } from './queries.ts';

// The cursor carries the first page's updatedAt, so a write between two pages is found by the next `since` request.
const cursorSchema = z.object({ id: idSchema, startAt: instantSchema.nullable(), updatedAt: instantSchema });

export async function getGamesPage(
  database: Database,
  scope: LeagueScope,
  { seasonId = scope.currentSeasonId, divisionId, since, cursor }: EndpointQuery<typeof gamesApi.listLeagueGames>,
): Promise<EndpointResponse<typeof gamesApi.listLeagueGames>> {
  const { leagueId } = scope;
  const after = cursor === undefined ? undefined : decodeCursor(cursorSchema, cursor);
  const updatedAt = after?.updatedAt ?? scope.updatedAt;
  const rows = await listSeasonGames(database, {
    leagueId,
    seasonId,
    divisionId,
    since,
    after,
    limit: GAMES_PAGE_SIZE + 1,
  });
  const games = rows.slice(0, GAMES_PAGE_SIZE);
  const lastGame = rows.length > GAMES_PAGE_SIZE ? games.at(-1) : undefined;
  return {
    games,
    deletedIds: since && !after ? await listDeletedGameIds(database, leagueId, since) : [],
    seasonId,
    updatedAt,
    nextCursor: lastGame ? encodeCursor({ id: lastGame.id, startAt: lastGame.startAt, updatedAt }) : null,
  };
}

/** Returns the new game's id. The caller has checked both sides. */
export async function scheduleGame(
  write: LeagueWrite,
  input: EndpointBody<typeof gamesApi.createGame> & Pick<NewGame, 'divisionId' | 'homePlayerId' | 'awayPlayerId'>,
): Promise<string> {
  const { transaction, league } = write;
  const venues = await listVenues(transaction, league.id);
  requireKnownIds([input.venueId], venues, { venueId: "Choose one of this league's venues." });
  const id = randomUUID();
  const startAt = input.localStartAt
    ? convertLocalStartAt(input.localStartAt, league.timeZone)
    : (input.startAt ?? null);
  await insertGames(write, [{ ...input, id, startAt }]);
  return id;
}

export async function createGame(
  write: LeagueWrite,
  userId: string,
  input: EndpointBody<typeof gamesApi.createGame>,
): Promise<Game> {
  const { transaction, league } = write;
  const enteredTeamIds = await listEnteredTeamIds(transaction, league.currentSeasonId, [
    input.homeTeamId,
    input.awayTeamId,
  ]);
  for (const field of ['homeTeamId', 'awayTeamId'] as const) {
    if (!enteredTeamIds.includes(input[field]))
      throw createValidationError({ [field]: 'Choose a team that plays this season.' });
  }
  const id = await scheduleGame(write, input);
  await applyWithdrawalsToNewGames(write, userId, [id]);
  return getGame(transaction, id);
}
