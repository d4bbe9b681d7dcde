import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider, useFormContext } from 'react-hook-form';
import { MAX_WEEK_COUNT, pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { WEEK_MS } from '@homestand/domain/common/durations';
import { formatCount } from '@homestand/domain/common/text';
import type { Game } from '@homestand/domain/games/game';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getGroupPath } from '@homestand/domain/links/paths';
import { ATTENDANCE_REQUEST_LEAD_DAYS, type Attendance } from '@homestand/domain/pickup/attendance';
import { FormBody } from '@/components/forms/FormBody';
import { RemovableFormBody } from '@/components/forms/RemovableFormBody';
import { StepperField } from '@/components/forms/StepperField';
import { SwitchField } from '@/components/forms/SwitchField';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { NumberField } from '@/components/forms/TextField';
import { getStartAndPlaceValues, StartAndPlaceFields } from '@/components/schedule/StartAndPlaceFields';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { useLeagueGames } from '@/hooks/useLeague';
import { useNowMs } from '@/hooks/useNowMs';
import { useAttendance } from '@/hooks/usePickup';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';

const DEFAULT_WEEK_COUNT = 10;

function DateFields({ league }: { league: LeagueDetail }): ReactNode {
  const { control } = useFormContext<{ capacity: number | null }>();
  return (
    <>
      <StartAndPlaceFields league={league} />
      <NumberField
        control={control}
        name="capacity"
        label="Player limit"
        hint="Optional. Anyone past it goes on a waiting list."
      />
    </>
  );
}

interface NewDateFormProps {
  league: LeagueDetail;
  /** The latest date, whose weekday, time, place and limit the new one starts with. */
  template?: { game: Game; capacity: number | null };
}

function NewDateForm({ league, template }: NewDateFormProps): ReactNode {
  const elapsedWeekCount = Math.ceil((useNowMs() - Date.parse(template?.game.startAt ?? '')) / WEEK_MS);
  const form = useApiForm({
    schema: pickupGamesApi.scheduleGames.body,
    defaultValues: {
      ...getStartAndPlaceValues(template?.game, Math.max(1, elapsedWeekCount)),
      capacity: template?.capacity ?? null,
      weekCount: 1,
      requestsAttendance: true,
    },
    async onSubmit(body) {
      await sendMutation(pickupGamesApi.scheduleGames, { params: { leagueId: league.id }, body });
      showToast('Added to the schedule');
      navigateBack();
    },
  });
  const { value: weekCount = 1, onChange: setWeekCount } = useField(form.control, 'weekCount');
  return (
    <FormBody form={form} submitLabel={`Schedule ${formatCount(weekCount, 'date')}`}>
      <FormProvider {...form}>
        <DateFields league={league} />
      </FormProvider>
      <SeparatedRows>
        <SwitchRow
          title="Repeat every week"
          value={weekCount > 1}
          onChange={(isWeekly) => setWeekCount(isWeekly ? DEFAULT_WEEK_COUNT : 1)}
        />
        {weekCount > 1 && (
          <StepperField control={form.control} name="weekCount" label="Weeks" minimum={2} maximum={MAX_WEEK_COUNT} />
        )}
        <SwitchField
          control={form.control}
          name="requestsAttendance"
          title="Ask who's in"
          subtitle={`Members get an alert now${weekCount > 1 ? `, then ${ATTENDANCE_REQUEST_LEAD_DAYS} days before each later date` : ''}`}
        />
      </SeparatedRows>
    </FormBody>
  );
}

function NextDateForm({ league, game }: { league: LeagueDetail; game: Game }): ReactNode {
  // The first value is kept, so that a date which another organiser adds does not reset the form.
  const [template] = useState(game);
  return (
    <QueryBoundary query={useAttendance(template.id)}>
      {({ capacity }) => <NewDateForm league={league} template={{ game: template, capacity }} />}
    </QueryBoundary>
  );
}

export function DateScheduler({ league }: { league: LeagueDetail }): ReactNode {
  return (
    <QueryBoundary query={useLeagueGames(league.id)}>
      {({ games }) => {
        const latestGame = games.findLast(({ startAt }) => startAt !== null);
        return latestGame ? <NextDateForm league={league} game={latestGame} /> : <NewDateForm league={league} />;
      }}
    </QueryBoundary>
  );
}

function ExistingDateForm({
  league,
  game,
  attendance,
}: {
  league: LeagueDetail;
  game: Game;
  attendance: Attendance;
}): ReactNode {
  const params = { gameId: game.id };
  const form = useApiForm({
    schema: pickupGamesApi.updateGame.body,
    defaultValues: { ...getStartAndPlaceValues(game), capacity: attendance.capacity, includesLaterDates: false },
    isEditing: true,
    async onSubmit(body) {
      await sendMutation(pickupGamesApi.updateGame, { params, body });
      showToast('Saved');
      navigateBack();
    },
  });
  const isInSeries = game.status === 'scheduled' && attendance.laterDateCount > 0;
  const laterDates = formatCount(attendance.laterDateCount, 'later date');
  const removal = {
    label: `Delete this and ${laterDates}`,
    confirmation: {
      title: `Delete this and ${laterDates}?`,
      message: "Their answers and teams are removed too. This can't be undone.",
      confirmLabel: 'Delete',
    },
    sendRequest: () => sendMutation(pickupGamesApi.deleteSeries, { params }),
    onRemoved: () => router.dismissTo(getGroupPath(league.id)),
  };
  return (
    <RemovableFormBody form={form} submitLabel="Save changes" removal={isInSeries ? removal : undefined}>
      <FormProvider {...form}>
        <DateFields league={league} />
      </FormProvider>
      {isInSeries && (
        <SwitchField
          control={form.control}
          name="includesLaterDates"
          title={`Also change ${laterDates}`}
          subtitle="The rest of this weekly repeat"
        />
      )}
    </RemovableFormBody>
  );
}

export function DateEditor(props: { league: LeagueDetail; game: Game }): ReactNode {
  return (
    <QueryBoundary query={useAttendance(props.game.id)}>
      {(attendance) => <ExistingDateForm {...props} attendance={attendance} />}
    </QueryBoundary>
  );
}
