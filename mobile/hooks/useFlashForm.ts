import dayjs from 'dayjs';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { flashApi } from '@homestand/domain/api/flash';
import { parseEntrantList } from '@homestand/domain/flash/entrantList';
import { flashTournamentSchema, type FlashTournament } from '@homestand/domain/flash/flashTournament';
import type { Sport } from '@homestand/domain/sports/sport';
import { getDeviceTimeZone } from '@/components/forms/TimeZoneField';
import { sendMutation } from '@/services/mutations';
import { openLeague } from '@/services/navigation';
import { refreshCurrentUser } from '@/services/profile';
import { showToast } from '@/services/toasts';
import { useApiForm, type FormStatus } from './useApiForm';
import { useNowMs } from './useNowMs';

/** `entrants` is the pasted text. */
type FlashFormValues = Omit<FlashTournament, 'entrants'> & { entrants: string };

const formSchema = z.custom<FlashFormValues>().transform((values, context) => {
  const result = flashTournamentSchema.safeParse({ ...values, ...parseEntrantList(values.entrants, values.sport) });
  // An issue of one entrant is shown under the text that lists them all.
  for (const { path, message } of result.error?.issues ?? [])
    context.addIssue({ code: 'custom', path: path.slice(0, 1), message });
  return result.data ?? z.NEVER;
});

export function useFlashForm(sport: Sport): UseFormReturn<FlashFormValues, unknown, FlashTournament> & FormStatus {
  return useApiForm({
    schema: formSchema,
    defaultValues: {
      name: '',
      sport,
      entrants: '',
      format: 'knockout',
      groupCount: 2,
      qualifiersPerGroup: 2,
      hasThirdPlace: false,
      localStartAt: dayjs(useNowMs()).add(1, 'hour').format('YYYY-MM-DDTHH:00'),
      timeZone: getDeviceTimeZone(),
      gameMinutes: 20,
      venueCount: 1,
    },
    async onSubmit(body) {
      const league = await sendMutation(flashApi.createTournament, { body });
      await refreshCurrentUser();
      showToast('Tournament created');
      openLeague(league.id);
    },
  });
}
