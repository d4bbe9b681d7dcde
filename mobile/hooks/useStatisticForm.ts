import { z } from 'zod';
import { statisticsApi } from '@homestand/domain/api/statistics';
import type { LeaderTable } from '@homestand/domain/statistics/leaders';
import { manualValueTextSchema } from '@homestand/domain/statistics/manualStatistic';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { useApiForm } from './useApiForm';

const formSchema = statisticsApi.createManualStatistic.body
  .pick({ name: true, isLowestFirst: true })
  .extend({ valuesByPlayerId: z.record(z.string(), manualValueTextSchema.optional()) });

export type StatisticForm = ReturnType<typeof useApiForm<z.input<typeof formSchema>, z.output<typeof formSchema>>>;

/** Creates a manual statistic, or edits the one whose whole table is given. */
export function useStatisticForm(
  leagueId: string,
  seasonId: string | undefined,
  table: LeaderTable | undefined,
): StatisticForm {
  const storedRows = table?.rows ?? [];
  return useApiForm({
    schema: formSchema,
    defaultValues: {
      name: table?.label ?? '',
      isLowestFirst: table?.isLowestFirst ?? false,
      valuesByPlayerId: Object.fromEntries(storedRows.map(({ player, text }) => [player.id, text])),
    },
    isEditing: table !== undefined,
    async onSubmit({ valuesByPlayerId, ...fields }) {
      // Only changed values are sent, so that two people can fill in different teams at once.
      const storedValues = new Map(storedRows.map(({ player, value }) => [player.id, value]));
      const values = Object.entries(valuesByPlayerId)
        .map(([playerId, value = null]) => ({ playerId, value }))
        .filter(({ playerId, value }) => value !== (storedValues.get(playerId) ?? null));
      const body = { ...fields, seasonId, values };
      await (table
        ? sendMutation(statisticsApi.updateManualStatistic, { params: { leagueId, statisticId: table.key }, body })
        : sendMutation(statisticsApi.createManualStatistic, { params: { leagueId }, body }));
      showToast('Statistic saved');
      navigateBack();
    },
  });
}
