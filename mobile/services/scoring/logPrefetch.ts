import { gamesApi } from '@homestand/domain/api/games';
import { parseTopic } from '@homestand/domain/api/socketMessages';
import { canScoreGame } from '@homestand/domain/users/user';
import { selectIsOffline, useConnectivity } from '@/store/connectivity';
import { getServerNowMs } from '@/store/serverTime';
import { useSession } from '@/store/session';
import { hasErrorCode } from '../errorMessages';
import { findCachedGames, getGamesInput, type LeagueGames } from '../leagueGames';
import { getQueryKey, queryClient } from '../queryClient';
import { socketClient } from '../SocketClient';
import type { EventQueue } from './EventQueue';
import { isStartingSoon, REQUEST_INTERVAL_MS, selectPrefetchGames } from './prefetchPlan';

/** Lets a screen's own requests and rendering go first. */
const START_DELAY_MS = 1_500;

/**
 * Keeps the logs of the cached games that the user may score soon, so that their consoles open offline. Returns the
 * functions that stop doing so.
 */
export function watchScorableGames(eventQueue: EventQueue): (() => void)[] {
  const announcedUpdatesByLeagueId = new Map<string, string>();
  const deletedGameIds = new Set<string>();
  let delayTimer: ReturnType<typeof setTimeout> | undefined;

  function getLeagueUpdatedAt(leagueId: string): string {
    const queryKey = getQueryKey(gamesApi.listLeagueGames, getGamesInput(leagueId));
    const cachedAt = queryClient.getQueryData<LeagueGames>(queryKey)?.updatedAt ?? '';
    const announcedAt = announcedUpdatesByLeagueId.get(leagueId) ?? '';
    return cachedAt > announcedAt ? cachedAt : announcedAt;
  }

  async function prefetchLogs(): Promise<void> {
    const { user } = useSession.getState();
    if (!user) return;
    const nowMs = getServerNowMs();
    const games = selectPrefetchGames(
      findCachedGames((game) => canScoreGame(user, game)).filter((game) => isStartingSoon(game, nowMs)),
      { nowMs, getLeagueUpdatedAt, findRecord: (gameId) => eventQueue.records.findRecord({ userId: user.id, gameId }) },
    );
    for (const { id: gameId } of games.filter(({ id }) => !deletedGameIds.has(id))) {
      if (selectIsOffline(useConnectivity.getState())) return;
      await eventQueue.refreshLog({ userId: user.id, gameId }).catch((error: unknown) => {
        // A list that is not on screen can still hold a deleted game.
        if (hasErrorCode(error, 'not_found')) deletedGameIds.add(gameId);
      });
    }
  }

  function schedulePrefetch(): void {
    delayTimer ??= setTimeout(() => void prefetchLogs().finally(() => (delayTimer = undefined)), START_DELAY_MS);
  }

  const intervalTimer = setInterval(schedulePrefetch, REQUEST_INTERVAL_MS);
  return [
    () => clearInterval(intervalTimer),
    () => clearTimeout(delayTimer),
    queryClient.getQueryCache().subscribe((event) => {
      // `manual` marks a patch from the socket, which arrives with every event of a live game.
      if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual) schedulePrefetch();
    }),
    socketClient.addListener((message) => {
      if (message.type !== 'league.updated') return;
      announcedUpdatesByLeagueId.set(parseTopic(message.topic).id, message.updatedAt);
      schedulePrefetch();
    }),
  ];
}
