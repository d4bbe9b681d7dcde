import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { AccessBoundary } from '@/components/ui/AccessBoundary';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useLeague } from '@/hooks/useLeague';
import { usePickupGroup } from '@/hooks/usePickup';

export const GROUP_NOT_FOUND = {
  title: 'Group not found',
  action: { label: 'See my groups', onPress: (): void => router.dismissTo('/pickup') },
};

interface GroupTaskScreenProps {
  title: string;
  /** Default: organisers only. */
  allowsMembers?: boolean;
  children: (group: PickupGroup, league: LeagueDetail) => ReactNode;
}

/** The frame of a route under /pickup/:groupId. */
export function GroupTaskScreen({ title, allowsMembers = false, children }: GroupTaskScreenProps): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const leagueQuery = useLeague(groupId);
  return (
    <Screen avoidsKeyboard header={<Header title={title} />}>
      <QueryBoundary query={usePickupGroup(groupId)} notFound={GROUP_NOT_FOUND}>
        {(group) => (
          <AccessBoundary
            isAllowed={(user) => allowsMembers || isLeagueStaff(user, groupId)}
            message="Only the group's organisers can change this."
          >
            <QueryBoundary query={leagueQuery}>{(league) => children(group, league)}</QueryBoundary>
          </AccessBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}
