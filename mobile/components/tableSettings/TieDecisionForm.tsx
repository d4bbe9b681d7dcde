import { useState, type ReactNode } from 'react';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { listSharedRankGroups } from '@homestand/domain/standings/standings';
import { Field } from '@/components/forms/Field';
import { FormBody } from '@/components/forms/FormBody';
import { OrderedList } from '@/components/forms/OrderedList';
import { TextField } from '@/components/forms/TextField';
import { EmptyState } from '@/components/ui/EmptyState';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import type { TableSettingsProps } from './TableSettingsScreen';

/** Orders the teams that share a rank with teamId. */
export function TieDecisionForm({ league, divisions, teamId }: TableSettingsProps & { teamId: string }): ReactNode {
  // Read once, because saving ends the tie.
  const [tiedRows = []] = useState(
    divisions
      .flatMap(({ rows }) => listSharedRankGroups(rows))
      .find((rows) => rows.some((row) => row.teamId === teamId)),
  );
  const form = useApiForm({
    schema: tableSettingsApi.createTieDecision.body,
    defaultValues: { teamIds: tiedRows.map((row) => row.teamId), reason: '' },
    async onSubmit(body) {
      await sendMutation(tableSettingsApi.createTieDecision, { params: { leagueId: league.id }, body });
      navigateBack();
    },
  });
  const { value: teamIds, onChange } = useField(form.control, 'teamIds');
  if (!tiedRows[0])
    return (
      <EmptyState icon="podium-outline" title="No tie to settle" message="This team doesn't share its position." />
    );

  return (
    <FormBody form={form} submitLabel="Save order">
      <Field label="Order" hint="It applies for as long as these teams are level on everything.">
        <OrderedList
          values={teamIds}
          firstNumber={tiedRows[0].rank}
          getLabel={(id) => tiedRows.find((row) => row.teamId === id)?.teamName ?? ''}
          onChange={onChange}
        />
      </Field>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="Everyone can read it, such as “Coin toss”."
      />
    </FormBody>
  );
}
