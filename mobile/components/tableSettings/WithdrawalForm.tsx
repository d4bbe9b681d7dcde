import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { idSchema } from '@homestand/domain/common/schemas';
import { WITHDRAWAL_TEXTS } from '@homestand/domain/standings/footnotes';
import { withdrawalModeSchema, type StandingsRow } from '@homestand/domain/standings/standings';
import { Field } from '@/components/forms/Field';
import { FormBody } from '@/components/forms/FormBody';
import { RadioRow } from '@/components/forms/RadioRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useField } from '@/hooks/useField';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { requestConfirmation } from '@/store/confirmation';
import type { TableSettingsProps } from './TableSettingsScreen';
import { TeamField } from './TeamField';

const MODE_LABEL = 'What happens to its games';

/** Changes or undoes the withdrawal of withdrawnTeamId, or withdraws a team. */
export function WithdrawalForm({
  divisions,
  withdrawnTeamId,
}: TableSettingsProps & { withdrawnTeamId?: string }): ReactNode {
  const findRow = (teamId: string | undefined): StandingsRow | undefined =>
    divisions.flatMap(({ rows }) => rows).find((row) => row.teamId === teamId);
  const reinstatement = useApiMutation(tableSettingsApi.reinstateTeam, navigateBack);
  const form = useApiForm({
    schema: tableSettingsApi.withdrawTeam.body.extend({ teamId: idSchema }),
    defaultValues: {
      teamId: withdrawnTeamId ?? '',
      mode: findRow(withdrawnTeamId)?.withdrawalMode ?? 'forfeitRemaining',
    },
    isEditing: withdrawnTeamId !== undefined,
    async onSubmit({ teamId, mode }) {
      await sendMutation(tableSettingsApi.withdrawTeam, { params: { teamId }, body: { mode } });
      navigateBack();
    },
  });
  const { control } = form;
  const { value: mode, onChange: setMode } = useField(control, 'mode');
  const row = findRow(useWatch({ control, name: 'teamId' }));

  async function confirmWithdrawal({ teamName }: StandingsRow): Promise<void> {
    const message = WITHDRAWAL_TEXTS[mode].description;
    if (
      await requestConfirmation({
        title: `Withdraw ${teamName}?`,
        message,
        confirmLabel: 'Withdraw',
        isDestructive: true,
      })
    )
      form.submit();
  }

  async function confirmReinstatement({ teamId, teamName }: StandingsRow): Promise<void> {
    const message = 'Its games go back to how they were before it withdrew.';
    if (await requestConfirmation({ title: `Reinstate ${teamName}?`, message, confirmLabel: 'Reinstate' })) {
      reinstatement.mutate({ params: { teamId } });
    }
  }

  return (
    <FormBody
      form={{
        ...form,
        submit: row ? () => void confirmWithdrawal(row) : form.submit,
        hasUnsavedChanges: form.hasUnsavedChanges && !reinstatement.isPending,
      }}
      submitLabel={withdrawnTeamId ? 'Save changes' : 'Withdraw team'}
    >
      <TeamField control={control} name="teamId" divisions={divisions} isFixed={Boolean(withdrawnTeamId)} />
      <Field label={MODE_LABEL}>
        <SeparatedRows role="radiogroup" aria-label={MODE_LABEL}>
          {withdrawalModeSchema.options.map((option) => (
            <RadioRow
              key={option}
              isSelected={option === mode}
              title={WITHDRAWAL_TEXTS[option].label}
              subtitle={WITHDRAWAL_TEXTS[option].description}
              onPress={() => setMode(option)}
            />
          ))}
        </SeparatedRows>
      </Field>
      <Notice message="You can reinstate the team later, with every result. Playoff games don't change." />
      {row?.withdrawalMode && (
        <Button
          variant="outlined"
          label="Reinstate team"
          isLoading={reinstatement.isPending}
          onPress={() => void confirmReinstatement(row)}
        />
      )}
    </FormBody>
  );
}
