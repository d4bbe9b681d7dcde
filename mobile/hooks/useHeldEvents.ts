import type { UseQueryResult } from '@tanstack/react-query';
import type { EndpointResponse } from '@homestand/domain/api/endpoint';
import { eventsApi } from '@homestand/domain/api/events';
import { formatCount } from '@homestand/domain/common/text';
import type { HeldGroup } from '@homestand/domain/events/heldEvents';
import { requestConfirmation } from '@/store/confirmation';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

interface HeldEvents {
  query: UseQueryResult<EndpointResponse<typeof eventsApi.listHeldEvents>>;
  acceptGroups: (groups: HeldGroup[]) => void;
  dismissGroups: (groups: HeldGroup[]) => Promise<void>;
  isSaving: boolean;
}

function listEventIds(groups: HeldGroup[]): string[] {
  return groups.flatMap(({ eventIds }) => eventIds);
}

export function useHeldEvents(gameId: string): HeldEvents {
  const params = { gameId };
  const review = useApiMutation(eventsApi.reviewHeldEvents);
  return {
    query: useApiQuery(eventsApi.listHeldEvents, { params }, { staleTime: 0 }),
    isSaving: review.isPending,
    acceptGroups: (groups) => review.mutate({ params, body: { acceptedIds: listEventIds(groups) } }),
    async dismissGroups(groups) {
      const isConfirmed = await requestConfirmation({
        title: `Dismiss ${formatCount(groups.length, 'event')}?`,
        message: "A dismissed event never counts. This can't be undone.",
        confirmLabel: 'Dismiss',
        isDestructive: true,
      });
      if (isConfirmed) review.mutate({ params, body: { dismissedIds: listEventIds(groups) } });
    },
  };
}
