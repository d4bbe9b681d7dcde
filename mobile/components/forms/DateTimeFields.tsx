import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { formatVenueTime, getVenueDate } from '@homestand/domain/common/venueTime';
import { usePlatform } from '@/contexts/platform';
import { useNowMs } from '@/hooks/useNowMs';
import type { DateTimePickerProps } from '@/platform/DateTimePickerProps';
import type { FieldProps } from './Field';
import { PickerField } from './SelectField';

const DEFAULT_TIME = '18:00';

/** Values are wall-clock text with no time zone. Null means not chosen. */
interface WallClockFieldProps extends FieldProps {
  value: string | null;
  onChange: (value: string) => void;
}

type DateTimeFieldProps = FieldProps &
  Pick<DateTimePickerProps, 'mode' | 'value' | 'onChange'> & { valueLabel: string | undefined };

function DateTimeField({ mode, value, onChange, ...field }: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePicker
        mode={mode}
        title={field.label}
        value={value}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** The value is YYYY-MM-DD. */
export function DateField({ value, onChange, ...field }: WallClockFieldProps): ReactNode {
  const today = dayjs(useNowMs()).format('YYYY-MM-DD');
  return (
    <DateTimeField
      {...field}
      mode="date"
      valueLabel={value === null ? undefined : dayjs(value).format('ddd D MMM YYYY')}
      value={new Date(`${value ?? today}T12:00:00Z`)}
      onChange={(date) => onChange(getVenueDate(date.getTime(), 0))}
    />
  );
}

/** The value is HH:mm. */
export function TimeField({ value, onChange, ...field }: WallClockFieldProps): ReactNode {
  return (
    <DateTimeField
      {...field}
      mode="time"
      valueLabel={value ?? undefined}
      value={new Date(`2000-01-01T${value ?? DEFAULT_TIME}:00Z`)}
      onChange={(date) => onChange(formatVenueTime(date.toISOString(), 0))}
    />
  );
}
