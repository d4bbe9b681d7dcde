import { useState, type ReactNode } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { SelectionProps } from '@/components/ui/options';
import { OptionSheet, type RowOption } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout } from '@/constants/theme';
import { Field, useInputStyles, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  leading?: ReactNode;
  icon?: IconName;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  valueLabel,
  leading,
  icon = 'chevron-down',
  onPress,
  ...field
}: PickerFieldProps): ReactNode {
  const styles = useInputStyles();
  return (
    <Field {...field}>
      <Touchable
        summary={`${field.label}: ${valueLabel ?? 'not chosen'}`}
        onPress={onPress}
        style={[layout.row, styles.box, Boolean(field.error) && styles.invalid]}
      >
        {leading}
        <Text variant="row" color={valueLabel ? 'primary' : 'tertiary'} numberOfLines={2} style={layout.fill}>
          {valueLabel ?? 'Choose'}
        </Text>
        <Icon name={icon} size={18} color="secondary" />
      </Touchable>
    </Field>
  );
}

export function SelectField<Value>({
  hint,
  error,
  ...selection
}: FieldProps & SelectionProps<Value, RowOption<Value>>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selection.options.find((option) => option.value === selection.value);
  return (
    <>
      <PickerField
        label={selection.label}
        hint={hint}
        error={error}
        valueLabel={selectedOption?.label}
        leading={selectedOption?.leading}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...selection} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
