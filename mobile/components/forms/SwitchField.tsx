import type { ComponentProps, ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from './SwitchRow';
import type { ControlProps } from './TextField';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: ControlProps<Values, Output> & Omit<ComponentProps<typeof SwitchRow>, 'value' | 'onChange'>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow {...row} value={value} onChange={onChange} />;
}
