import type { EndpointInput } from '@homestand/domain/api/endpoint';
import { gamesApi } from '@homestand/domain/api/games';
import type { Game } from '@homestand/domain/games/game';
import { mergeGames, selectNearestGames } from '@homestand/domain/games/gameLists';
import { callApi } from './apiClient';
import { getQueryKey, queryClient } from './queryClient';

export interface LeagueGames {
  games: Game[];
  seasonId: string;
  /** The next request's `since`. Null when `games` is only part of the season. */
  updatedAt: string | null;
}

export function getGamesInput(leagueId: string, seasonId?: string): EndpointInput<typeof gamesApi.listLeagueGames> {
  return { params: { leagueId }, query: seasonId ? { seasonId } : undefined };
}

function getCachedGames(leagueId: string, seasonId?: string): LeagueGames | undefined {
  return queryClient.getQueryData(getQueryKey(gamesApi.listLeagueGames, getGamesInput(leagueId, seasonId)));
}

/** Downloads a season (default: the current one) once, and afterwards only what changed. */
export async function fetchLeagueGames(
  leagueId: string,
  requestedSeasonId?: string,
  since = getCachedGames(leagueId, requestedSeasonId)?.updatedAt ?? null,
): Promise<LeagueGames> {
  const input = { params: { leagueId }, query: { seasonId: requestedSeasonId, since: since ?? undefined } };
  const { games, deletedIds, seasonId, updatedAt, nextCursor } = await callApi(gamesApi.listLeagueGames, input);
  for (let cursor = nextCursor; cursor !== null;) {
    const page = await callApi(gamesApi.listLeagueGames, { ...input, query: { ...input.query, seasonId, cursor } });
    games.push(...page.games);
    cursor = page.nextCursor;
  }

  // Read after the requests, because socket messages may have patched the cache meanwhile.
  const cached = getCachedGames(leagueId, requestedSeasonId);
  if (cached?.seasonId !== seasonId)
    return since
      ? fetchLeagueGames(leagueId, requestedSeasonId, null)
      : { games: mergeGames([], games), seasonId, updatedAt };
  const knownGames = since ? cached.games : cached.games.filter((game) => game.updatedAt > updatedAt);
  return { games: mergeGames(knownGames, games, deletedIds), seasonId, updatedAt };
}

export function applyLeagueGame(data: LeagueGames, game: Game): LeagueGames {
  return game.seasonId === data.seasonId ? { ...data, games: mergeGames(data.games, [game]) } : data;
}

/** The half of the games nearest to today, for a season that does not fit the phone's storage. */
export function shrinkLeagueGames({ games, seasonId }: LeagueGames): LeagueGames {
  return { games: selectNearestGames(games, Date.now(), Math.floor(games.length / 2)), seasonId, updatedAt: null };
}

/** The newest copy of each matching game in any cached list, so a screen can draw before its own request answers. */
export function findCachedGames(isMatch: (game: Game) => boolean): Game[] {
  const copies = queryClient
    .getQueriesData<{ games?: Game[] }>({})
    .flatMap(([, data]) => data?.games?.filter(isMatch) ?? []);
  return mergeGames([], copies);
}

export function findCachedGame(gameId: string): Game | undefined {
  return findCachedGames((game) => game.id === gameId)[0];
}
