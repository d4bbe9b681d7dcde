import type { ReactNode } from 'react';
import { seasonsApi } from '@homestand/domain/api/seasons';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { FormBody } from '@/components/forms/FormBody';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useApiForm } from '@/hooks/useApiForm';
import { useDeletion } from '@/hooks/useDeletion';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';

export function SeasonForm({
  league,
  seasonId = league.currentSeasonId,
}: {
  league: LeagueDetail;
  seasonId?: string;
}): ReactNode {
  const name = league.seasons.find(({ id }) => id === seasonId)?.name ?? '';
  const deletion = useDeletion(league, 'season', navigateBack);
  const form = useApiForm({
    schema: seasonsApi.renameSeason.body,
    defaultValues: { name },
    isEditing: true,
    async onSubmit(body) {
      await sendMutation(seasonsApi.renameSeason, { params: { leagueId: league.id, seasonId }, body });
      navigateBack();
    },
  });
  const isDeletable = league.seasons.length > 1;
  return (
    <FormBody
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !deletion.isPending }}
      submitLabel="Save season"
    >
      <TextField control={form.control} name="name" label="Season name" />
      {isDeletable && seasonId === league.currentSeasonId && (
        <Notice message="Started it by mistake? Delete it, and the season before becomes the current one again." />
      )}
      {isDeletable && (
        <Button
          variant="destructiveText"
          label="Delete season"
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate({ id: seasonId, name })}
        />
      )}
    </FormBody>
  );
}
