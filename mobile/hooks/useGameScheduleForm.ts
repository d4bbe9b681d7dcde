import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { formatVenueTime, getVenueDate } from '@homestand/domain/common/venueTime';
import type { Game } from '@homestand/domain/games/game';
import { scheduleChangeSchema, type ScheduleChange } from '@homestand/domain/scheduling/scheduleChange';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { useApiForm, type FormStatus } from './useApiForm';

const formSchema = z
  .object({
    hasDate: z.boolean(),
    date: z.string().nullable(),
    time: z.string().nullable(),
    venueId: scheduleChangeSchema.shape.venueId,
    matchday: scheduleChangeSchema.shape.matchday,
  })
  .refine(({ hasDate, date }) => !hasDate || date !== null, { path: ['date'], error: 'Choose a date.' })
  .refine(({ hasDate, time }) => !hasDate || time !== null, { path: ['time'], error: 'Choose a time.' });
type FormValues = z.infer<typeof formSchema>;

function buildScheduleChange(game: Game, { hasDate, date, time, venueId, matchday }: FormValues): ScheduleChange {
  if (!hasDate) return { status: 'postponed', startAt: null };
  return {
    localStartAt: `${date}T${time}`,
    venueId,
    matchday,
    status: game.status === 'postponed' ? 'scheduled' : undefined,
  };
}

export function useGameScheduleForm(game: Game, isPostponing: boolean): UseFormReturn<FormValues> & FormStatus {
  const { startAt, utcOffsetMinutes, venueId, matchday } = game;
  return useApiForm({
    schema: formSchema,
    defaultValues: {
      hasDate: !isPostponing,
      date: startAt === null || isPostponing ? null : getVenueDate(startAt, utcOffsetMinutes),
      time: startAt === null ? null : formatVenueTime(startAt, utcOffsetMinutes),
      venueId,
      matchday,
    },
    isEditing: true,
    async onSubmit(values) {
      await sendMutation(scheduleApi.updateGame, {
        params: { gameId: game.id },
        body: buildScheduleChange(game, values),
      });
      showToast(isPostponing ? 'Postponed' : 'Changes saved');
      navigateBack();
    },
  });
}
