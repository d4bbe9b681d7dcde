import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useLeague } from '@/hooks/useLeague';
import { openLeagueHome } from '@/services/navigation';

/** A league's link chooses the league and opens Games. */
export default function LeagueLinkRoute(): null {
  const { leagueId } = useLocalSearchParams<{ leagueId: string }>();
  const { data, isPending } = useLeague(leagueId);
  // After an error, Games shows it.
  const kind = data?.kind ?? 'league';
  useEffect(() => {
    if (!isPending) openLeagueHome({ id: leagueId, kind });
  }, [leagueId, kind, isPending]);
  return null;
}
