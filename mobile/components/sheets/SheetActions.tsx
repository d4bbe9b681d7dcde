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

const REMOVAL_TEXTS = {
  label: 'Remove sheet',
  toast: 'Sheet removed',
  title: 'Remove this sheet?',
  message: "Its photo and anything not yet confirmed are deleted. The saved result doesn't change.",
  confirmLabel: 'Remove',
};
const WITHDRAWAL_TEXTS = {
  label: 'Withdraw the change',
  toast: 'Change withdrawn',
  title: 'Withdraw this change?',
  message: 'The saved result and its sheet stay as they are.',
  confirmLabel: 'Withdraw',
};

export function SheetActions({
  game,
  sheet,
  onReplace,
  onCorrect,
}: SheetStepProps & { onCorrect?: () => void }): ReactNode {
  const isStaff = isLeagueStaff(useCurrentUser(), game.leagueId);
  const isWithdrawal = sheet.proposal !== null && sheet.hasEarlierSheet && !isStaff;
  const { label, toast, ...confirmation } = isWithdrawal ? WITHDRAWAL_TEXTS : REMOVAL_TEXTS;
  const deleteSheet = useApiMutation(sheetsApi.deleteSheet, () => showToast(toast));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({ ...confirmation, isDestructive: true });
    if (isConfirmed) deleteSheet.mutate({ params: { gameId: game.id } });
  }

  return (
    <SeparatedRows>
      {onCorrect && sheet.status === 'done' && (
        <ListRow
          icon="create-outline"
          title="Correct a mistake"
          subtitle={isStaff ? 'Change the result beside this photo' : 'League staff approve your change'}
          onPress={onCorrect}
        />
      )}
      <ListRow
        icon="camera-outline"
        title="Upload again"
        subtitle="A new photo replaces this one"
        onPress={onReplace}
      />
      {canRemoveSheet(sheet, isStaff) && (
        <ListRow
          icon="trash-outline"
          title={label}
          subtitle={sheet.hasEarlierSheet && !isWithdrawal ? 'Brings back the earlier sheet' : undefined}
          color="red"
          trailing={null}
          onPress={() => void confirmDeletion()}
        />
      )}
    </SeparatedRows>
  );
}
