import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { leagueLogoApi, leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { FormBody } from '@/components/forms/FormBody';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Button } from '@/components/ui/Button';
import { useApiForm } from '@/hooks/useApiForm';
import { useDeletion } from '@/hooks/useDeletion';
import { useField } from '@/hooks/useField';
import { useSaveImage } from '@/hooks/useSaveImage';
import { sendMutation } from '@/services/mutations';
import { navigateBack, navigateToTab } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { usePreferences } from '@/store/preferences';
import { ArchiveLeagueButton } from './ArchiveLeagueButton';
import { LeagueFields, leagueFormSchema } from './LeagueFields';

function closeDeletedLeague(leagueId: string): void {
  if (usePreferences.getState().leagueId === leagueId) usePreferences.setState({ leagueId: null });
  navigateToTab('/games');
}

export function LeagueDetailsForm({ league }: { league: LeagueDetail }): ReactNode {
  const { name, sport, timeZone, logoUrl } = league;
  const params = { leagueId: league.id };
  const saveLogo = useSaveImage(leagueLogoApi, logoUrl);
  const deletion = useDeletion(league, 'league', closeDeletedLeague);
  const form = useApiForm({
    schema: leagueFormSchema,
    defaultValues: { name, sport, timeZone, keepsLocalTimes: true, file: logoUrl },
    isEditing: true,
    async onSubmit({ file, ...body }) {
      await sendMutation(leagueSetupApi.updateLeague, { params, body });
      await saveLogo(params, file);
      showToast('League saved');
      navigateBack();
    },
  });
  const keepsLocalTimes = useField(form.control, 'keepsLocalTimes');
  const hasNewTimeZone = useWatch({ control: form.control, name: 'timeZone' }) !== timeZone;

  return (
    <FormBody
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !deletion.isPending }}
      submitLabel="Save league"
    >
      <LeagueFields control={form.control} leagueId={league.id} />
      {hasNewTimeZone && (
        <SwitchRow
          title="Keep start times as written"
          subtitle={
            keepsLocalTimes.value
              ? '10:00 stays 10:00, now in the new zone.'
              : 'Start times are converted to the new zone.'
          }
          value={keepsLocalTimes.value}
          onChange={keepsLocalTimes.onChange}
        />
      )}
      <ArchiveLeagueButton league={league} />
      <Button
        variant="destructiveText"
        label="Delete league"
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate(league)}
      />
    </FormBody>
  );
}
