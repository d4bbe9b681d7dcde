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

export const GROUP_ERROR_STATES = {
  notFound: {
    title: 'Group not found',
    action: { label: 'See my groups', onPress: (): void => router.dismissTo('/pickup') },
  },
  forbidden: {
    title: "You're not in this group",
    message: 'Only its members can see it. Ask one of them for the code.',
    action: { label: 'Join with a code', onPress: (): void => router.replace('/pickup/join') },
  },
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
      <QueryBoundary query={usePickupGroup(groupId)} {...GROUP_ERROR_STATES}>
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
