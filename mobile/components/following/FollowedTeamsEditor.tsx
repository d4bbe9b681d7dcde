import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Crest } from '@/components/teams/Crest';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { playHaptic } from '@/services/haptics';
import { changeFollows, useFollows } from '@/store/follows';
import { FollowedTeamList } from './FollowedTeamList';

function moveFollow(fromIndex: number, toIndex: number): void {
  const teamIds = useFollows.getState().follows.map(({ team }) => team.id);
  teamIds.splice(toIndex, 0, ...teamIds.splice(fromIndex, 1));
  playHaptic('selection');
  changeFollows({ type: 'reorder', teamIds });
}

function ReorderList(): ReactNode {
  const follows = useFollows((state) => state.follows);
  return (
    <SeparatedRows>
      {follows.map(({ team }, index) => (
        <ListRow
          key={team.id}
          leading={<Crest owner={team} size={28} />}
          title={team.name}
          control={
            <>
              <IconButton
                icon="arrow-up"
                label={`Move ${team.name} up`}
                disabled={index === 0}
                onPress={() => moveFollow(index, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={`Move ${team.name} down`}
                disabled={index === follows.length - 1}
                onPress={() => moveFollow(index, index + 1)}
              />
            </>
          }
        />
      ))}
    </SeparatedRows>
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
