import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { eventsApi } from '@homestand/domain/api/events';
import type { Game } from '@homestand/domain/games/game';
import { UNSTORED_META } from '@/services/queryClient';
import { eventQueue } from '@/services/scoring/appQueue';
import { getRecordKey, listPendingItems, type QueueRecord } from '@/services/scoring/queueRecord';
import { useAccountId, useCurrentUser } from '@/store/session';
import { useApiQuery } from './useApiQuery';

interface QueueRecordQuery {
  record: QueueRecord | undefined;
  /** The state of the download. The log itself is in `record`. */
  query: UseQueryResult<unknown>;
}

/** The game's log and queue as stored on the phone, also after the sign-in has expired. isEnabled keeps it current. */
export function useQueueRecord(gameId: string, isEnabled = true): QueueRecordQuery {
  const isSignedIn = useCurrentUser() !== null;
  const recordId = { gameId, userId: useAccountId() ?? '' };
  const record = useStore(eventQueue.records.store, (records) => records[getRecordKey(recordId)]);

  /** The response to pending items tells the queue whether anything else has changed. */
  function isAffectedByGame(game: Game): boolean {
    const current = game.id === gameId && eventQueue.records.findRecord(recordId);
    return current ? listPendingItems(current).length === 0 && game.updatedAt > current.log.updatedAt : false;
  }

  const query = useApiQuery<typeof eventsApi.getGameLog, Partial<Pick<Game, 'leagueId'>>>(
    eventsApi.getGameLog,
    { params: { gameId } },
    {
      enabled: isEnabled && isSignedIn,
      staleTime: 0,
      async queryFn() {
        await eventQueue.refreshLog(recordId);
        return { leagueId: eventQueue.records.findRecord(recordId)?.log.leagueId };
      },
      meta: { isAffectedByGame, ...UNSTORED_META },
    },
  );
  return { record, query };
}
