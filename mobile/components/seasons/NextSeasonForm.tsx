import type { ReactNode } from 'react';
import { seasonsApi } from '@homestand/domain/api/seasons';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { suggestNextSeasonName } from '@homestand/domain/leagues/seasonNames';
import { FormBody } from '@/components/forms/FormBody';
import { TextField } from '@/components/forms/TextField';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';

/** For a pickup group or a standalone team, which has no teams to move between divisions. */
export function NextSeasonForm({ league }: { league: LeagueDetail }): ReactNode {
  const currentName = league.seasons.find(({ id }) => id === league.currentSeasonId)?.name ?? '';
  const form = useApiForm({
    schema: seasonsApi.startSeason.body,
    defaultValues: { name: suggestNextSeasonName(currentName) },
    async onSubmit(body) {
      await sendMutation(seasonsApi.startSeason, { params: { leagueId: league.id }, body });
      showToast(`${body.name} has started`);
      navigateBack();
    },
  });
  return (
    <FormBody form={form} submitLabel="Start season">
      <TextField control={form.control} name="name" label="Season name" />
      <Text color="secondary">
        {`Wins, losses and statistics start again from zero, and upcoming games move to the new season. The results so far stay under ${currentName}.`}
      </Text>
    </FormBody>
  );
}
