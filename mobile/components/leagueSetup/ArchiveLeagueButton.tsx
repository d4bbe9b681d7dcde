import type { ReactNode } from 'react';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import type { League } from '@homestand/domain/leagues/league';
import { Button } from '@/components/ui/Button';
import { useApiMutation } from '@/hooks/useApiMutation';
import { showToast } from '@/services/toasts';
import { requestConfirmation } from '@/store/confirmation';

/** Archives a league or a group, or restores an archived one. */
export function ArchiveLeagueButton({ league }: { league: Pick<League, 'id' | 'name' | 'isArchived'> }): ReactNode {
  const { mutate, isPending } = useApiMutation(leagueSetupApi.setLeagueArchived);

  async function toggleArchived(): Promise<void> {
    const isArchived = !league.isArchived;
    const confirmation = {
      title: `Archive ${league.name}?`,
      message:
        'Its results and tables stay readable. It no longer shows in search, and needs nobody to run it. Anyone who still runs it can restore it.',
      confirmLabel: 'Archive',
    };
    if (isArchived && !(await requestConfirmation(confirmation))) return;
    mutate(
      { params: { leagueId: league.id }, body: { isArchived } },
      { onSuccess: () => showToast(isArchived ? 'Archived' : 'Restored') },
    );
  }

  return (
    <Button
      variant="outlined"
      icon="archive-outline"
      label={league.isArchived ? 'Restore from archive' : 'Archive'}
      isLoading={isPending}
      onPress={() => void toggleArchived()}
    />
  );
}
