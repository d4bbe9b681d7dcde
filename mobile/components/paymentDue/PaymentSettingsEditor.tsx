import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { paymentDueApi, type PaymentSettings } from '@homestand/domain/api/paymentDue';
import { LIMITS } from '@homestand/domain/common/limits';
import { formatDueDate, PAYMENT_NOTICE_DAYS } from '@homestand/domain/paymentDue/paymentNotice';
import { DateField } from '@/components/forms/DateTimeFields';
import { FormBody } from '@/components/forms/FormBody';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { useNowMs } from '@/hooks/useNowMs';
import { usePaymentSettings } from '@/hooks/usePaymentSettings';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';

function AlertPreview({ paymentDueAt }: { paymentDueAt: string }): ReactNode {
  const remainingDays = dayjs(paymentDueAt).diff(dayjs(useNowMs()).startOf('day'), 'day');
  if (remainingDays < 0)
    return <Notice tone="warning" message="This date has passed, so nobody is told. Choose the next due date." />;
  const start =
    remainingDays > PAYMENT_NOTICE_DAYS ? `on ${formatDueDate(paymentDueAt, -PAYMENT_NOTICE_DAYS)}` : 'straight away';
  return (
    <Notice
      message={`Captains and staff get a notification and an email ${start}, once per due date. They see a banner until the day ends.`}
    />
  );
}

function PaymentSettingsForm({ leagueId, settings }: { leagueId: string; settings: PaymentSettings }): ReactNode {
  const form = useApiForm({
    schema: paymentDueApi.updateSettings.body,
    defaultValues: settings,
    isEditing: true,
    async onSubmit(body) {
      await sendMutation(paymentDueApi.updateSettings, { params: { leagueId }, body });
      navigateBack();
    },
  });
  const { control } = form;
  const chargesForApp = useWatch({ control, name: 'chargesForApp' });
  const { value: paymentDueAt = null, onChange: setPaymentDueAt, error } = useField(control, 'paymentDueAt');
  return (
    <FormBody form={form} submitLabel="Save">
      <SwitchField
        control={control}
        name="chargesForApp"
        title="The league charges for the app"
        subtitle="Homestand reminds captains and staff. It takes no payments."
      />
      {chargesForApp && (
        <>
          <DateField label="Due date" value={paymentDueAt} onChange={setPaymentDueAt} error={error} />
          {paymentDueAt !== null && <AlertPreview paymentDueAt={paymentDueAt} />}
          <TextField
            control={control}
            name="paymentNote"
            label="Amount and how to pay"
            hint="Optional. Only captains and staff see it."
            maxLength={LIMITS.noteLength}
            multiline
          />
        </>
      )}
    </FormBody>
  );
}

export function PaymentSettingsEditor({ leagueId }: { leagueId: string }): ReactNode {
  return (
    <QueryBoundary query={usePaymentSettings(leagueId)}>
      {(settings) => <PaymentSettingsForm leagueId={leagueId} settings={settings} />}
    </QueryBoundary>
  );
}
