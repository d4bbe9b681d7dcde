import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getVenueTime } from '@homestand/domain/common/venueTime';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, RADII, TOUCH_TARGET } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import type { DateTimePickerProps } from '@/platform/DateTimePickerProps';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MAX_WEEKS_PER_MONTH = 6;
const TIME_UNITS = [
  { unit: 'hour', label: 'Hour', values: Array.from({ length: 24 }, (_, hour) => hour) },
  { unit: 'minute', label: 'Minute', values: Array.from({ length: 12 }, (_, index) => index * 5) },
] as const;

type ContentProps = Pick<DateTimePickerProps, 'value' | 'onChange'>;

interface CellProps {
  text: string;
  label: string;
  columnCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function Cell({ text, label, columnCount, isSelected, onPress }: CellProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[layout.center, { width: `${100 / columnCount}%` }]}
    >
      <View style={[layout.center, styles.disc, isSelected && styles.selected]}>
        <Text variant={isSelected ? 'rowStrong' : 'row'} color={isSelected ? 'page' : 'primary'}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

function Calendar({ value, onChange }: ContentProps): ReactNode {
  const styles = useStyles();
  const selectedDate = getVenueTime(value.getTime(), 0);
  const [month, setMonth] = useState(selectedDate.startOf('month'));
  const dates = Array.from({ length: month.daysInMonth() }, (_, index) => month.add(index, 'day'));
  const firstColumnIndex = WEEKDAYS.indexOf(month.format('ddd'));
  return (
    <>
      <View style={layout.row}>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => setMonth(month.add(-1, 'month'))} />
        <Text variant="heading" align="center" aria-live="polite" style={layout.fill}>
          {month.format('MMMM YYYY')}
        </Text>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => setMonth(month.add(1, 'month'))} />
      </View>
      <View style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="label" color="secondary" align="center" style={layout.fill}>
            {weekday}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day" style={[styles.grid, styles.month]}>
        <View style={{ width: `${(100 * firstColumnIndex) / WEEKDAYS.length}%` }} />
        {dates.map((date) => (
          <Cell
            key={date.date()}
            text={date.format('D')}
            label={date.format('D MMMM YYYY')}
            columnCount={WEEKDAYS.length}
            isSelected={date.isSame(selectedDate, 'day')}
            onPress={() => onChange(date.toDate())}
          />
        ))}
      </View>
    </>
  );
}

function TimeGrid({ value, onChange }: ContentProps): ReactNode {
  const styles = useStyles();
  const [time, setTime] = useState(getVenueTime(value.getTime(), 0));
  return (
    <>
      {TIME_UNITS.map(({ unit, label, values }) => (
        <View key={unit} style={layout.tightStack}>
          <Text variant="label" color="secondary">
            {label}
          </Text>
          <View role="radiogroup" aria-label={label} style={styles.grid}>
            {values.map((unitValue) => (
              <Cell
                key={unitValue}
                text={String(unitValue).padStart(2, '0')}
                label={`${label} ${unitValue}`}
                columnCount={6}
                isSelected={time.get(unit) === unitValue}
                onPress={() => setTime(time.set(unit, unitValue))}
              />
            ))}
          </View>
        </View>
      ))}
      <Button label={`Set ${time.format('HH:mm')}`} onPress={() => onChange(time.toDate())} />
    </>
  );
}

export function BrowserDateTimePicker({ mode, value, onChange, ...sheet }: DateTimePickerProps): ReactNode {
  const Content = mode === 'date' ? Calendar : TimeGrid;

  function selectValue(selectedValue: Date): void {
    onChange(selectedValue);
    sheet.onClose();
  }

  return (
    <Sheet {...sheet}>
      <Content value={value} onChange={selectValue} />
    </Sheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The negative margin fits seven touch targets on a 320-point screen.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -10 },
  month: { minHeight: MAX_WEEKS_PER_MONTH * TOUCH_TARGET },
  disc: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADII.full },
  selected: { backgroundColor: colors.primary },
}));
