import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/options';
import { SPACING } from '@/constants/theme';
import { Field, type FieldProps } from './Field';

/** A labelled group of chips that wraps. */
export function ChipGroup({ children, ...field }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.chips}>
        {children}
      </View>
    </Field>
  );
}

interface ChipsFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value[];
  onChange: (values: Value[]) => void;
}

/** Picks any number of options. The values keep the options' order. */
export function ChipsField<Value>({ options, value: values, onChange, ...field }: ChipsFieldProps<Value>): ReactNode {
  const toggleValue = (toggledValue: Value): void =>
    onChange(options.map(({ value }) => value).filter((value) => values.includes(value) !== (value === toggledValue)));
  return (
    <ChipGroup {...field}>
      {options.map(({ value, label }) => (
        <Chip
          key={String(value)}
          label={label}
          isSelected={values.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.tight } });
