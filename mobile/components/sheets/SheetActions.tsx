import type { ReactNode } from 'react';
import { sheetsApi } from '@homestand/domain/api/sheets';
import type { Game } from '@homestand/domain/games/game';
import { canRemoveSheet, type ScoreSheet } from '@homestand/domain/sheets/sheet';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { ListRow } from '@/components/ui/ListRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { useApiMutation } from '@/hooks/useApiMutation';
import { showToast } from '@/services/toasts';
import { requestConfirmation } from '@/store/confirmation';
import { useCurrentUser } from '@/store/session';

export interface SheetStepProps {
  game: Game;
  sheet: ScoreSheet;
  onReplace: () => void;
}

export function SheetActions({ game, sheet, onReplace }: SheetStepProps): ReactNode {
  const canRemove = canRemoveSheet(sheet, isLeagueStaff(useCurrentUser(), game.leagueId));
  const deleteSheet = useApiMutation(sheetsApi.deleteSheet, () => showToast('Sheet removed'));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this sheet?',
      message: "Its photo and anything not yet confirmed are deleted. The saved result doesn't change.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) deleteSheet.mutate({ params: { gameId: game.id } });
  }

  return (
    <SeparatedRows>
      <ListRow
        icon="camera-outline"
        title="Upload again"
        subtitle="A new photo replaces this one"
        onPress={onReplace}
      />
      {canRemove && (
        <ListRow
          icon="trash-outline"
          title="Remove sheet"
          subtitle={sheet.hasEarlierSheet ? 'Brings back the earlier sheet' : undefined}
          color="red"
          trailing={null}
          onPress={() => void confirmDeletion()}
        />
      )}
    </SeparatedRows>
  );
}
