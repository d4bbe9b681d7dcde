import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountButton } from '@/components/account/AccountButton';
import { Footer } from '@/components/forms/FormBody';
import { GameCardSkeletons } from '@/components/games/GameCard';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { AdaptiveColumns } from '@/components/ui/AdaptiveColumns';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { layout } from '@/constants/theme';
import { usePickupGroups } from '@/hooks/usePickup';
import { useRefresh } from '@/hooks/useRefresh';
import { useCurrentUser } from '@/store/session';
import { GroupCard } from './GroupCard';

const NO_GROUPS = (
  <EmptyState
    icon="people-outline"
    title="Play with friends"
    message="See who's in, pick the teams, keep the score and split the cost. Create a group, or join one with its code."
  />
);

export function GroupListScreen(): ReactNode {
  const isSignedIn = useCurrentUser() !== null;
  const query = usePickupGroups();
  return (
    <Screen header={<Header title="Pickup groups" actions={<AccountButton />} />}>
      <ScreenScrollView refresh={useRefresh(query)} contentContainerStyle={layout.stack}>
        {isSignedIn ? (
          <QueryBoundary query={query} skeleton={<GameCardSkeletons count={3} />}>
            {({ groups }) =>
              groups.length === 0 ? NO_GROUPS : groups.map((group) => <GroupCard key={group.id} group={group} />)
            }
          </QueryBoundary>
        ) : (
          NO_GROUPS
        )}
      </ScreenScrollView>
      <Footer>
        <AdaptiveColumns>
          <Button label="Join with a code" onPress={() => router.push('/pickup/join')} />
          <Button variant="outlined" label="Create a group" onPress={() => router.push('/pickup/new')} />
        </AdaptiveColumns>
      </Footer>
    </Screen>
  );
}
