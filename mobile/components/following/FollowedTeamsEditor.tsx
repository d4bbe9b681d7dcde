import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { OrderedList } from '@/components/forms/OrderedList';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Text } from '@/components/ui/Text';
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

export function FollowedTeamsEditor(): ReactNode {
  const [isReordering, setIsReordering] = useState(false);
  const canReorder = useFollows(({ follows }) => follows.length > 1);
  return (
    <Screen header={<Header title="Followed teams" />}>
      <ScreenScrollView>
        {isReordering ? <ReorderList /> : <FollowedTeamList onNavigate={(path) => router.push(path)} />}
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
