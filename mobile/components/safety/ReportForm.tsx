import type { ReactNode } from 'react';
import { reportsApi } from '@homestand/domain/api/reports';
import { createTextSchema } from '@homestand/domain/common/schemas';
import { REPORT_REASONS, type ReportKind } from '@homestand/domain/safety/report';
import { FieldError } from '@/components/forms/Field';
import { RadioRow } from '@/components/forms/RadioRow';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { useSheetDiscardGuard } from '@/hooks/useSheetClosing';
import { callApi } from '@/services/apiClient';
import { showToast } from '@/services/toasts';

/** Leaves room for the chosen reason within the request's `reason`. */
const MAX_DETAILS_LENGTH = 250;

const reportFormSchema = reportsApi.createReport.body
  .pick({ reason: true })
  .extend({ details: createTextSchema(MAX_DETAILS_LENGTH) });

export interface ReportSubject {
  kind: ReportKind;
  id: string;
}

export function ReportForm({ subject, onSent }: { subject: ReportSubject; onSent: () => void }): ReactNode {
  const form = useApiForm({
    schema: reportFormSchema,
    defaultValues: { reason: '', details: '' },
    async onSubmit({ reason, details }) {
      const body = { [`${subject.kind}Id`]: subject.id, reason: details ? `${reason}: ${details}` : reason };
      await callApi(reportsApi.createReport, { body });
      showToast('Report sent. Thank you.');
      onSent();
    },
  });
  useSheetDiscardGuard(Boolean(form.formState.dirtyFields.details));
  const reasonField = useField(form.control, 'reason');
  return (
    <>
      <SeparatedRows role="radiogroup" aria-label="Reason">
        {REPORT_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            isSelected={reason === reasonField.value}
            title={reason}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </SeparatedRows>
      <FieldError message={reasonField.error} />
      {reasonField.value !== '' && <TextField control={form.control} name="details" label="Details (optional)" />}
      <SubmitButton form={form} label="Send report" />
    </>
  );
}
