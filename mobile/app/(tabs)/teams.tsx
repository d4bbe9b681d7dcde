import { memo, type ReactNode } from 'react';
import { LeagueTabScreen } from '@/components/leagues/LeagueTabScreen';
import { TeamsTab } from '@/components/teams/TeamsTab';
import { SkeletonRows } from '@/components/ui/Skeleton';

export default memo(function TeamsRoute(): ReactNode {
  return <LeagueTabScreen skeleton={<SkeletonRows />}>{(league) => <TeamsTab league={league} />}</LeagueTabScreen>;
});
