import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { idSchema } from '@homestand/domain/common/schemas';
import { formatNumber } from '@homestand/domain/standings/metrics';
import type { DivisionStandings } from '@homestand/domain/standings/standings';
import { EditedItemBoundary } from '@/components/forms/EditedItemBoundary';
import { RemovableFormBody } from '@/components/forms/RemovableFormBody';
import { TextField } from '@/components/forms/TextField';
import { Notice } from '@/components/ui/Notice';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import type { TableSettingsProps } from './TableSettingsScreen';
import { TeamField } from './TeamField';

const SIGN_OPTIONS = [
  { value: -1, label: 'Deduct' },
  { value: 1, label: 'Add' },
];

// A numeric keypad has no minus key, so the sign is a field of its own.
const bodySchema = tableSettingsApi.createAdjustment.body;
const formSchema = bodySchema.extend({
  teamId: idSchema,
  sign: z.number(),
  points: z
    .string()
    .transform((text) => Math.abs(Number(text.replace(',', '.'))))
    .pipe(bodySchema.shape.points),
});

interface AdjustmentFieldsProps {
  divisions: DivisionStandings[];
  adjustment: DivisionStandings['adjustments'][number] | undefined;
}

function AdjustmentFields({ divisions, adjustment }: AdjustmentFieldsProps): ReactNode {
  const params = adjustment && { teamId: adjustment.teamId, adjustmentId: adjustment.id };
  const form = useApiForm({
    schema: formSchema,
    defaultValues: {
      teamId: adjustment?.teamId ?? '',
      sign: Math.sign(adjustment?.points ?? -1),
      points: adjustment ? String(Math.abs(adjustment.points)) : '',
      reason: adjustment?.reason ?? '',
    },
    isEditing: adjustment !== undefined,
    async onSubmit({ teamId, sign, points, reason }) {
      const body = { points: sign * points, reason };
      await (params
        ? sendMutation(tableSettingsApi.updateAdjustment, { params, body })
        : sendMutation(tableSettingsApi.createAdjustment, { params: { teamId }, body }));
      navigateBack();
    },
  });
  const { control } = form;
  const { value: sign, onChange: setSign } = useField(control, 'sign');
  const [teamId, pointsText] = useWatch({ control, name: ['teamId', 'points'] });
  const row = divisions.flatMap(({ rows }) => rows).find((candidate) => candidate.teamId === teamId);
  const magnitude = formSchema.shape.points.safeParse(pointsText).data;
  const pointsChange = magnitude === undefined ? 0 : sign * magnitude - (adjustment?.points ?? 0);

  const removal = params && {
    label: 'Remove adjustment',
    confirmation: {
      title: 'Remove this adjustment?',
      message: 'Its points and its footnote leave the table.',
      confirmLabel: 'Remove',
    },
    sendRequest: () => sendMutation(tableSettingsApi.deleteAdjustment, { params }),
  };

  return (
    <RemovableFormBody form={form} removal={removal} submitLabel="Save adjustment">
      <TeamField control={control} name="teamId" divisions={divisions} isFixed={Boolean(adjustment)} />
      <PillSwitch label="Deduct or add" options={SIGN_OPTIONS} value={sign} onChange={setSign} />
      <TextField control={control} name="points" label="Points" inputMode="decimal" maxLength={5} />
      <TextField control={control} name="reason" label="Reason" hint="Everyone sees it under the table." />
      {row?.points !== undefined && pointsChange !== 0 && (
        <Notice
          message={`Points for ${row.teamName} go from ${formatNumber(row.points)} to ${formatNumber(row.points + pointsChange)}.`}
        />
      )}
    </RemovableFormBody>
  );
}

/** Edits the adjustment with adjustmentId, or adds a new one. */
export function AdjustmentForm({ divisions, adjustmentId }: TableSettingsProps & { adjustmentId?: string }): ReactNode {
  return (
    <EditedItemBoundary items={divisions.flatMap(({ adjustments }) => adjustments)} itemId={adjustmentId}>
      {(adjustment) => <AdjustmentFields divisions={divisions} adjustment={adjustment} />}
    </EditedItemBoundary>
  );
}
