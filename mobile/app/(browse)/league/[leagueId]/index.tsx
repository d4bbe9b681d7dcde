import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { openLeague } from '@/services/navigation';

/** A league's link chooses the league and opens Games. */
export default function LeagueLinkRoute(): null {
  const { leagueId } = useLocalSearchParams<{ leagueId: string }>();
  useEffect(() => openLeague(leagueId), [leagueId]);
  return null;
}
