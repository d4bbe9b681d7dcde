import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { statisticsApi } from '@homestand/domain/api/statistics';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getLeadersPath } from '@homestand/domain/links/paths';
import type { LeaderTable } from '@homestand/domain/statistics/leaders';
import { Field } from '@/components/forms/Field';
import { RemovableFormBody } from '@/components/forms/RemovableFormBody';
import { TextField } from '@/components/forms/TextField';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useField } from '@/hooks/useField';
import { useStatisticForm } from '@/hooks/useStatisticForm';
import { useEditableTable } from '@/hooks/useStatistics';
import { sendMutation } from '@/services/mutations';
import { showToast } from '@/services/toasts';
import { ManualValueFields } from './ManualValueFields';

const ORDER_OPTIONS = [
  { value: false, label: 'Highest leads' },
  { value: true, label: 'Lowest leads' },
];

interface FormProps {
  league: LeagueDetail;
  seasonId: string | undefined;
}

function ManualStatisticForm({ league, seasonId, table }: FormProps & { table?: LeaderTable }): ReactNode {
  const form = useStatisticForm(league.id, seasonId, table);
  const order = useField(form.control, 'isLowestFirst');
  const removal = table && {
    label: 'Delete statistic',
    confirmation: {
      title: `Delete ${table.label}?`,
      message: 'Its table and all its values go too, in all seasons.',
      confirmLabel: 'Delete',
    },
    sendRequest: () =>
      sendMutation(statisticsApi.deleteManualStatistic, { params: { leagueId: league.id, statisticId: table.key } }),
    onRemoved(): void {
      showToast('Statistic deleted');
      router.dismissTo(getLeadersPath(league.id, { seasonId }));
    },
  };
  return (
    <RemovableFormBody form={form} removal={removal} submitLabel="Save">
      <TextField control={form.control} name="name" label="Name" placeholder="Fair play awards" />
      <Field label="Order">
        <PillSwitch label="Order" options={ORDER_OPTIONS} value={order.value} onChange={order.onChange} />
      </Field>
      <ManualValueFields league={league} form={form} rows={table?.rows ?? []} />
    </RemovableFormBody>
  );
}

function SavedStatisticForm({ statisticId, ...props }: FormProps & { statisticId: string }): ReactNode {
  return (
    <QueryBoundary
      query={useEditableTable(props.league.id, statisticId, props.seasonId)}
      notFound={{ title: 'Statistic not found' }}
    >
      {(table) => <ManualStatisticForm table={table} {...props} />}
    </QueryBoundary>
  );
}

/** Creates a statistic when statisticId is omitted. */
export function ManualStatisticScreen({
  statisticId,
  seasonId,
}: {
  statisticId?: string;
  seasonId?: string;
}): ReactNode {
  return (
    <LeagueStaffScreen title={statisticId ? 'Edit statistic' : 'New statistic'}>
      {(league) =>
        statisticId ? (
          <SavedStatisticForm league={league} seasonId={seasonId} statisticId={statisticId} />
        ) : (
          <ManualStatisticForm league={league} seasonId={seasonId} />
        )
      }
    </LeagueStaffScreen>
  );
}
