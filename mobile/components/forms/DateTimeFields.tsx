import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatVenueTime, getVenueDate } from '@homestand/domain/common/venueTime';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { usePlatform } from '@/contexts/platform';
import { useNowMs } from '@/hooks/useNowMs';
import type { DateTimePickerProps } from '@/platform/DateTimePickerProps';
import { ChipGroup } from './ChipsField';
import type { FieldProps } from './Field';
import { PickerField } from './SelectField';

export const DEFAULT_TIME = '18:00';

/** Values are wall-clock text with no time zone. Null means not chosen. */
interface WallClockFieldProps extends FieldProps {
  value: string | null;
  onChange: (value: string) => void;
}

type Mode = DateTimePickerProps['mode'];
type WallClockPickerProps = Pick<WallClockFieldProps, 'value' | 'onChange'> &
  Omit<DateTimePickerProps, 'value' | 'onChange'>;

function formatValue(mode: Mode, value: string): string {
  return mode === 'date' ? dayjs(value).format('ddd D MMM YYYY') : value;
}

function WallClockPicker({ value, onChange, ...picker }: WallClockPickerProps): ReactNode {
  const { DateTimePicker } = usePlatform();
  const today = dayjs(useNowMs()).format('YYYY-MM-DD');
  const isDate = picker.mode === 'date';
  return (
    <DateTimePicker
      {...picker}
      value={new Date(isDate ? `${value ?? today}T12:00:00Z` : `2000-01-01T${value ?? DEFAULT_TIME}:00Z`)}
      onChange={(date) => onChange(isDate ? getVenueDate(date.getTime(), 0) : formatVenueTime(date.toISOString(), 0))}
    />
  );
}

function DateTimeField({ mode, value, onChange, ...field }: WallClockFieldProps & { mode: Mode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        valueLabel={value === null ? undefined : formatValue(mode, value)}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() => setIsOpen(true)}
      />
      <WallClockPicker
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
export function DateField(props: WallClockFieldProps): ReactNode {
  return <DateTimeField {...props} mode="date" />;
}

/** The value is HH:mm. */
export function TimeField(props: WallClockFieldProps): ReactNode {
  return <DateTimeField {...props} mode="time" />;
}

interface DateTimeListFieldProps extends FieldProps {
  mode: Mode;
  value: string[];
  onChange: (values: string[]) => void;
}

/** A sorted set of dates or of times. */
export function DateTimeListField({ mode, value: values, onChange, ...field }: DateTimeListFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ChipGroup {...field}>
      {values.map((value) => (
        <Chip
          key={value}
          icon="close"
          label={formatValue(mode, value)}
          aria-label={`Remove ${formatValue(mode, value)}`}
          onPress={() => onChange(values.filter((other) => other !== value))}
        />
      ))}
      <Button
        variant="text"
        icon="add"
        label={`Add a ${mode}`}
        onPress={() => setIsOpen(true)}
        style={styles.addButton}
      />
      <WallClockPicker
        mode={mode}
        title={field.label}
        value={values.at(-1) ?? null}
        onChange={(value) => onChange([...new Set([...values, value])].sort())}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ addButton: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.tight } });
