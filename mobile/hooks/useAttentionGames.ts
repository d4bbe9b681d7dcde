import type { UseQueryResult } from '@tanstack/react-query';
import { eventsApi } from '@homestand/domain/api/events';
import { sheetsApi } from '@homestand/domain/api/sheets';
import type { Game } from '@homestand/domain/games/game';
import { isResultOverdue } from '@homestand/domain/leagues/attention';
import type { League } from '@homestand/domain/leagues/league';
import type { IconName } from '@/components/ui/Icon';
import { useApiQuery } from './useApiQuery';
import { useLeagueGames } from './useLeague';
import { useNowMs } from './useNowMs';

export interface AttentionGames {
  key: string;
  icon: IconName;
  title: string;
  /** The route under /game/:gameId that resolves one of the games. */
  gamePage: string;
  query: UseQueryResult<unknown>;
  games: Game[];
}

/** The lists of games that wait for staff. */
export function useAttentionGames(league: League): [AttentionGames, ...AttentionGames[]] {
  const nowMs = useNowMs();
  const gamesQuery = useLeagueGames(league.id);
  const heldEventsQuery = useApiQuery(eventsApi.listGamesWithHeldEvents, { params: { leagueId: league.id } });
  const proposalsQuery = useApiQuery(sheetsApi.listProposals, { params: { leagueId: league.id } });
  const games = gamesQuery.data?.games ?? [];
  return [
    {
      key: 'results',
      icon: 'create-outline',
      title: 'Results missing',
      gamePage: 'result',
      query: gamesQuery,
      games: games.filter((game) => isResultOverdue(game, league, nowMs)),
    },
    {
      key: 'postponed',
      icon: 'calendar-outline',
      title: 'Postponed, no new date',
      gamePage: 'schedule',
      query: gamesQuery,
      games: games.filter((game) => game.status === 'postponed'),
    },
    {
      key: 'undated',
      icon: 'time-outline',
      title: 'No date yet',
      gamePage: 'schedule',
      query: gamesQuery,
      games: games.filter((game) => game.status === 'scheduled' && game.startAt === null),
    },
    {
      key: 'heldEvents',
      icon: 'hourglass-outline',
      title: 'Late events to review',
      gamePage: 'held-events',
      query: heldEventsQuery,
      games: heldEventsQuery.data?.games ?? [],
    },
    {
      key: 'sheets',
      icon: 'document-text-outline',
      title: 'Score sheets to approve',
      gamePage: 'sheet',
      query: proposalsQuery,
      games: proposalsQuery.data?.games ?? [],
    },
  ];
}
