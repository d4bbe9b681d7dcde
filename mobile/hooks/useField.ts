import { useController, type Control, type FieldValues, type Path, type PathValue } from 'react-hook-form';

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** The props that bind a picker to one field of a form. */
export function useField<Values extends FieldValues, Name extends Path<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
): FieldBinding<PathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
