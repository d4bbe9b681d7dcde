import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/options';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/contexts/fontScale';
import { Field, type FieldProps } from './Field';

interface ChipGroupProps extends FieldProps {
  isCompact?: boolean;
  children: ReactNode;
}

/** A labelled group of chips that wraps, unless `isCompact`. */
export function ChipGroup({ children, isCompact, ...field }: ChipGroupProps): ReactNode {
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={isCompact ? styles.compactChips : styles.chips}>
        {children}
      </View>
    </Field>
  );
}

interface ChipsFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  /** Keeps up to seven short options on one row, except with large text. */
  isSingleRow?: boolean;
  value: Value[];
  onChange: (values: Value[]) => void;
}

/** Picks any number of options. The values keep the options' order. */
export function ChipsField<Value>({
  options,
  isSingleRow,
  value: values,
  onChange,
  ...field
}: ChipsFieldProps<Value>): ReactNode {
  const isCompact = !useIsLargeText() && isSingleRow;
  const toggleValue = (toggledValue: Value): void =>
    onChange(options.map(({ value }) => value).filter((value) => values.includes(value) !== (value === toggledValue)));
  return (
    <ChipGroup {...field} isCompact={isCompact}>
      {options.map(({ value, label }) => (
        <Chip
          key={String(value)}
          label={label}
          isCompact={isCompact}
          isSelected={values.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.tight },
  // Seven 44-point targets need half of each gutter on a 320-point screen.
  compactChips: { flexDirection: 'row', marginHorizontal: -SPACING.gutter / 2 },
});
