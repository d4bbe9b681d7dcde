import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatCount } from '@homestand/domain/common/text';
import { Footer } from '@/components/forms/FormBody';
import { OwnerCard } from '@/components/teams/OwnerCard';
import { PlayerRow } from '@/components/teams/PlayerRow';
import { AdaptiveColumns } from '@/components/ui/AdaptiveColumns';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/Lists';
import { Separator } from '@/components/ui/Surfaces';
import type { TeamEditorProps } from './TeamEditorScreen';

export function RosterEditor({ team, players, terms }: TeamEditorProps): ReactNode {
  const openRosterRoute = (segment: string): void => router.push(`/team/${team.id}/roster/${segment}`);
  const subtitle =
    players.length > 0 ? `${formatCount(players.length, terms.player)} · Tap one to edit or remove` : null;
  return (
    <>
      <ScreenList
        data={players}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PlayerRow player={item} onPress={() => openRosterRoute(item.id)} />}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={<OwnerCard owner={team} subtitle={subtitle} />}
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title="Start the roster"
            message={`Paste the list from a chat or a spreadsheet, or add ${terms.player}s one by one.`}
          />
        }
      />
      <Footer>
        <AdaptiveColumns>
          <Button variant="outlined" label="Paste a list" onPress={() => openRosterRoute('paste')} />
          <Button label={`Add ${terms.player}`} onPress={() => openRosterRoute('new')} />
        </AdaptiveColumns>
      </Footer>
    </>
  );
}
