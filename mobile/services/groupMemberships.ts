import type { Query } from '@tanstack/react-query';
import { chatApi } from '@homestand/domain/api/chat';
import type { UntypedEndpointInput } from '@homestand/domain/api/endpoint';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import type { StoredResult } from '@homestand/domain/api/results';
import type { Game } from '@homestand/domain/games/game';
import { eventQueue } from '@/services/scoring/appQueue';
import { useSession } from '@/store/session';
import { eraseQueries, getLeagueIds, queryClient } from './queryClient';
import { queryStorage } from './queryStorage';

function getQueryInput(query: Query): UntypedEndpointInput | undefined {
  return query.queryKey[1] as UntypedEndpointInput | undefined;
}

function listCachedGroupIds(queries: Query[]): string[] {
  return queries.flatMap(({ queryKey, state }) => {
    const data = state.data as Partial<Game> | undefined;
    return (queryKey[0] === pickupGroupsApi.getGroup.path ? data?.id : data?.pickupGroupId) ?? [];
  });
}

async function deleteGroupData(queries: Query[], groupIds: string[]): Promise<void> {
  const groupQueries = queries.filter((query) => {
    const input = getQueryInput(query);
    // The conversation list quotes each channel's last message.
    if (query.queryKey[0] === chatApi.listChannels.path) return true;
    return [
      ...getLeagueIds(input, query.state.data),
      input?.params?.channelId ?? '',
      (query.state.data as Partial<StoredResult> | undefined)?.game?.leagueId ?? '',
    ].some((id) => groupIds.includes(id));
  });
  eraseQueries(groupQueries);
  await queryStorage.removeQueries(groupQueries);
  await eventQueue.evictEmptyRecords(0, ({ log }) => groupIds.includes(log.leagueId));
}

/** Deletes what the phone holds of a group once the user is no longer in it. Returns the function that stops doing so. */
export function watchGroupMemberships(): () => void {
  return useSession.subscribe(({ user }, previousState) => {
    if (!user) return;
    const queries = queryClient.getQueryCache().getAll();
    const knownIds = [...(previousState.user?.pickupGroupIds ?? []), ...listCachedGroupIds(queries)];
    const lostIds = knownIds.filter((id) => !user.pickupGroupIds.includes(id));
    if (lostIds.length > 0) void deleteGroupData(queries, lostIds);
  });
}
