import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { AttentionGameList } from '@/components/manage/AttentionGameList';

export default function AttentionRoute(): ReactNode {
  const { list } = useLocalSearchParams<{ list?: string }>();
  return (
    <LeagueStaffScreen title="Needs attention">
      {(league) => <AttentionGameList league={league} listKey={list} />}
    </LeagueStaffScreen>
  );
}
