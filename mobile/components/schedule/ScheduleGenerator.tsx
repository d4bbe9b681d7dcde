import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { scheduleGeneratorApi } from '@homestand/domain/api/scheduleGenerator';
import { listDivisionTeams, type LeagueDetail } from '@homestand/domain/leagues/league';
import { createDefaultSettings } from '@homestand/domain/scheduling/defaultSettings';
import {
  scheduleSettingsSchema,
  type SchedulePlan,
  type ScheduleSettings,
} from '@homestand/domain/scheduling/scheduleSettings';
import { FormBody } from '@/components/forms/FormBody';
import { NotEnoughEntrants } from '@/components/leagueSetup/NotEnoughEntrants';
import { Button } from '@/components/ui/Button';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useApiForm } from '@/hooks/useApiForm';
import { useGeneratedSchedules } from '@/hooks/useGeneratedSchedules';
import { useNowMs } from '@/hooks/useNowMs';
import { callApi } from '@/services/apiClient';
import { SchedulePreview } from './SchedulePreview';
import { ScheduleSettingsFields } from './ScheduleSettingsFields';

function GeneratorForm({
  league,
  lastSettings,
}: {
  league: LeagueDetail;
  lastSettings: ScheduleSettings | null;
}): ReactNode {
  const [preview, setPreview] = useState<{ settings: ScheduleSettings; plan: SchedulePlan; isOpen: boolean }>();
  const form = useApiForm({
    schema: scheduleSettingsSchema,
    defaultValues: createDefaultSettings(league, lastSettings, dayjs(useNowMs()).format('YYYY-MM-DD')),
    async onSubmit(settings) {
      const plan = await callApi(scheduleGeneratorApi.previewSchedule, {
        params: { leagueId: league.id },
        body: settings,
      });
      setPreview({ settings, plan, isOpen: true });
    },
  });
  if (preview?.isOpen) {
    return <SchedulePreview league={league} {...preview} onClose={() => setPreview({ ...preview, isOpen: false })} />;
  }
  // A preview saves nothing, so the settings are still unsaved after it.
  const hasUnsavedChanges = form.hasUnsavedChanges || preview !== undefined;
  return (
    <FormBody form={{ ...form, hasUnsavedChanges }} submitLabel="Preview schedule">
      <ScheduleSettingsFields league={league} control={form.control} />
      <Button
        variant="text"
        label="Import a schedule you already have"
        onPress={() => router.push(`/league/${league.id}/import/games`)}
      />
    </FormBody>
  );
}

export function ScheduleGenerator({ league }: { league: LeagueDetail }): ReactNode {
  const query = useGeneratedSchedules(league.id);
  if (!league.divisions.some(({ id }) => listDivisionTeams(league, id).length > 1)) {
    return <NotEnoughEntrants league={league} message="A schedule needs two teams in one division." />;
  }
  return (
    <QueryBoundary query={query}>
      {({ lastSettings }) => <GeneratorForm league={league} lastSettings={lastSettings} />}
    </QueryBoundary>
  );
}
