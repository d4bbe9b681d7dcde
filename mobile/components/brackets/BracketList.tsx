import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { findDivisionLabel } from '@homestand/domain/links/linkTexts';
import { Footer } from '@/components/forms/FormBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenList } from '@/components/ui/Lists';
import { Separator } from '@/components/ui/Surfaces';
import { openBracket, openBracketForm } from '@/services/brackets';

export function BracketList({ league }: { league: LeagueDetail }): ReactNode {
  return (
    <>
      <ScreenList
        data={league.brackets}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Separator}
        renderItem={({ item: { id, name, divisionId, hasEntrants } }) => (
          <ListRow
            icon="trophy-outline"
            title={name}
            subtitle={hasEntrants ? findDivisionLabel(league, divisionId ?? undefined) : 'Waiting for its qualifiers'}
            control={
              <IconButton icon="create-outline" label={`Edit ${name}`} onPress={() => openBracketForm(league.id, id)} />
            }
            onPress={() => openBracket(league.id, { bracketId: id })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="trophy-outline"
            title="No brackets yet"
            message="Seed one from the top of the table, or in your own order. Winners advance by themselves."
          />
        }
      />
      <Footer>
        <Button label="New bracket" icon="add" onPress={() => openBracketForm(league.id)} />
      </Footer>
    </>
  );
}
