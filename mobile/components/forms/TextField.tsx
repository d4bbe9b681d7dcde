import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

/** Binds a field to a form from useApiForm. */
export interface ControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

type TextFieldProps<Values extends FieldValues, Output> = ControlProps<Values, Output> &
  Omit<FieldProps, 'error'> &
  InputProps;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={inputProps.label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={ref}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        accessibilityHint={fieldState.error?.message}
        {...inputProps}
      />
    </Field>
  );
}

/** Digits only, or null for none. */
export function parseDigits(text: string): number | null {
  const digits = text.replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}

/** A whole number of zero or more. An empty field has the value null. */
export function NumberField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control: props.control, name: props.name });
  return (
    <TextField
      inputMode="numeric"
      maxLength={4}
      value={String(value ?? '')}
      onChangeText={(text) => onChange(parseDigits(text))}
      {...props}
    />
  );
}
