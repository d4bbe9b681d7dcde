import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { OrderedList } from '@/components/forms/OrderedList';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Text } from '@/components/ui/Text';
import { useFollowedTeamRows } from '@/hooks/useFollowedTeamRows';
import { useFollows } from '@/store/follows';
import { FollowedTeamList } from './FollowedTeamList';
import { reorderFollows } from './reorderFollows';

function ReorderList(): ReactNode {
  const follows = useFollows((state) => state.follows);
  const namesById = new Map(follows.map(({ team }) => [team.id, team.name]));
  return (
    <>
      <OrderedList
        values={[...namesById.keys()]}
        getLabel={(teamId) => namesById.get(teamId) ?? ''}
        onChange={reorderFollows}
      />
      <Text color="secondary">You can also hold a crest on Games or Following and drag it.</Text>
    </>
  );
}

function TeamList(): ReactNode {
  if (useFollowedTeamRows().length > 0) return <FollowedTeamList onNavigate={(path) => router.push(path)} />;
  return (
    <EmptyState
      icon="star-outline"
      title="No teams yet"
      message="Follow a team to have its games, results and alerts at hand."
      action={{ label: 'Follow a team', onPress: () => router.push('/find-teams') }}
    />
  );
}

export function FollowedTeamsEditor(): ReactNode {
  const [isReordering, setIsReordering] = useState(false);
  const canReorder = useFollows(({ follows }) => follows.length > 1);
  return (
    <Screen header={<Header title="Followed teams" />}>
      <ScreenScrollView>
        {isReordering ? <ReorderList /> : <TeamList />}
        {isReordering ? (
          <Button label="Done" onPress={() => setIsReordering(false)} />
        ) : (
          canReorder && (
            <Button variant="outlined" icon="swap-vertical" label="Reorder" onPress={() => setIsReordering(true)} />
          )
        )}
      </ScreenScrollView>
    </Screen>
  );
}
