import type { ComponentProps, ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { FieldError } from './Field';
import { Stepper } from './Stepper';
import type { ControlProps } from './TextField';

/** A labelled row for a small whole number. */
export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  ...stepper
}: ControlProps<Values, Output> & Omit<ComponentProps<typeof Stepper>, 'value' | 'onChange'>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <View>
      <ListRow title={stepper.label} control={<Stepper {...stepper} value={value} onChange={onChange} />} />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
