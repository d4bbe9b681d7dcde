import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { leagueLogoApi, leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import type { Sport } from '@homestand/domain/sports/sport';
import { FormBody } from '@/components/forms/FormBody';
import { StepProgress } from '@/components/forms/StepProgress';
import { getDeviceTimeZone } from '@/components/forms/TimeZoneField';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { SportPicker } from '@/components/sports/SportPicker';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { useSaveImage } from '@/hooks/useSaveImage';
import { sendMutation } from '@/services/mutations';
import { openLeague } from '@/services/navigation';
import { refreshCurrentUser } from '@/services/profile';
import { LeagueFields, leagueFormSchema } from './LeagueFields';
import { openSetupStep, SETUP_STEP_COUNT } from './setupSteps';

function NewLeagueForm({ sport }: { sport: Sport }): ReactNode {
  // Set once the league is created, so that retrying a failed logo upload does not create a second one.
  const [createdId, setCreatedId] = useState<string>();
  const saveLogo = useSaveImage(leagueLogoApi, null);
  const form = useApiForm({
    schema: leagueFormSchema,
    defaultValues: { name: '', sport, timeZone: getDeviceTimeZone(), keepsLocalTimes: true, file: null },
    async onSubmit({ file, ...body }) {
      if (createdId) await sendMutation(leagueSetupApi.updateLeague, { params: { leagueId: createdId }, body });
      const leagueId = createdId ?? (await sendMutation(leaguesApi.createLeague, { body })).id;
      setCreatedId(leagueId);
      await Promise.all([saveLogo({ leagueId }, file), refreshCurrentUser()]);
      openLeague(leagueId);
      openSetupStep(leagueId, 'divisions');
    },
  });
  return (
    <FormBody form={form} submitLabel="Create league">
      <LeagueFields control={form.control} />
    </FormBody>
  );
}

export function NewLeagueScreen({ sport }: { sport: Sport | undefined }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
  return (
    <Screen avoidsKeyboard header={<Header title="New league" />}>
      <StepProgress stepIndex={sport ? 1 : 0} stepCount={SETUP_STEP_COUNT} />
      {sport ? (
        <NewLeagueForm sport={sport} />
      ) : (
        <ScreenScrollView contentContainerStyle={[styles.picker, { paddingBottom }]}>
          <Text role="heading" variant="heading">
            What does your league play?
          </Text>
          <SportPicker onSelect={(pickedSport) => router.push(`/new-league?sport=${pickedSport}`)} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ picker: { flexGrow: 1, gap: SPACING.gutter } });
