import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { projectGame } from '@homestand/domain/events/projectGame';
import { buildTimeline } from '@homestand/domain/events/timeline';
import type { PartialGameDetail } from '@homestand/domain/games/gameDetail';
import { listItemEvents, listItemPlayers, listPendingItems, type QueueRecord } from '@/services/scoring/queueRecord';
import { useGame } from './useGame';
import { useQueueRecord } from './useQueueRecord';

/** Returns undefined when every event has been sent. */
function projectUnsentEvents(record: QueueRecord): PartialGameDetail | undefined {
  const { log } = record;
  const pendingItems = listPendingItems(record);
  const pendingEvents = listItemEvents(pendingItems);
  if (pendingEvents.length === 0) return undefined;
  const { game, events } = projectGame(log, pendingEvents);
  return { ...game, timeline: buildTimeline(events, log.context, [...log.players, ...listItemPlayers(pendingItems)]) };
}

/** The game with this phone's unsent events applied, so the scorer's board is right without a signal. */
export function useBoardGame(gameId: string): UseQueryResult<PartialGameDetail> {
  const query = useGame(gameId);
  const { record } = useQueueRecord(gameId, false);
  const projectedGame = useMemo(() => record && projectUnsentEvents(record), [record]);
  if (!projectedGame || query.data?.status === 'final') return query;
  return { ...query, data: { ...query.data, ...projectedGame } } as UseQueryResult<PartialGameDetail>;
}
