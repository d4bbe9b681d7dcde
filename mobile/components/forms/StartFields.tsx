import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { AdaptiveColumns } from '@/components/ui/AdaptiveColumns';
import { useNowMs } from '@/hooks/useNowMs';
import { DateField, DEFAULT_TIME, TimeField } from './DateTimeFields';

/** A date beside a time, as one YYYY-MM-DDTHH:mm value. Choosing either gives the other a default. */
export function StartFields({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (value: string) => void;
}): ReactNode {
  const today = dayjs(useNowMs()).format('YYYY-MM-DD');
  const [date = null, time = null] = value?.split('T') ?? [];
  return (
    <AdaptiveColumns weights={[3, 2]}>
      <DateField label="Date" value={date} onChange={(newDate) => onChange(`${newDate}T${time ?? DEFAULT_TIME}`)} />
      <TimeField label="Start time" value={time} onChange={(newTime) => onChange(`${date ?? today}T${newTime}`)} />
    </AdaptiveColumns>
  );
}
