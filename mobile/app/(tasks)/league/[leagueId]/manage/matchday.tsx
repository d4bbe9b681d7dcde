import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { capitalizeText } from '@homestand/domain/common/text';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { MatchdayEditor } from '@/components/schedule/MatchdayEditor';

export default function MatchdayRoute(): ReactNode {
  const { matchdayKey } = useLocalSearchParams<{ matchdayKey?: string }>();
  return (
    <LeagueStaffScreen title={({ terms }) => capitalizeText(terms.matchday)}>
      {(league) => <MatchdayEditor league={league} matchdayKey={matchdayKey} />}
    </LeagueStaffScreen>
  );
}
