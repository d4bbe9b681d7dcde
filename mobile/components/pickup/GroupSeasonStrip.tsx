import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SeasonStrip } from '@/components/statistics/StatFilters';
import { useLeague } from '@/hooks/useLeague';

/** The season that the group's tabs show, from the URL. Undefined for the current one. */
export function usePastSeasonId(groupId: string): string | undefined {
  const { seasonId } = useLocalSearchParams<{ seasonId?: string }>();
  const league = useLeague(groupId).data;
  return league?.seasons.find(({ id }) => id === seasonId && id !== league.currentSeasonId)?.id;
}

export function GroupSeasonStrip({ groupId }: { groupId: string }): ReactNode {
  const league = useLeague(groupId).data;
  const pastSeasonId = usePastSeasonId(groupId);
  return (
    league && (
      <SeasonStrip
        seasons={league.seasons}
        seasonId={pastSeasonId ?? league.currentSeasonId}
        onChange={(seasonId) => router.setParams({ seasonId })}
      />
    )
  );
}
