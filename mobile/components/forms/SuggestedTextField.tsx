import type { ReactNode } from 'react';
import { normalizeSearchText } from '@homestand/domain/common/text';
import { Chip } from '@/components/ui/Chip';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { Field, type FieldProps } from './Field';
import { Input } from './Input';

const MAX_SUGGESTIONS = 12;

interface SuggestedTextFieldProps extends FieldProps {
  value: string | undefined;
  onChange: (value: string) => void;
  placeholder: string;
  suggestions: readonly string[];
}

/** A name that can be typed, or picked from those used before. */
export function SuggestedTextField({
  value = '',
  onChange,
  placeholder,
  suggestions,
  ...field
}: SuggestedTextFieldProps): ReactNode {
  const matches = suggestions.filter(
    (name) => name !== value && normalizeSearchText(name).includes(normalizeSearchText(value)),
  );
  return (
    <Field {...field}>
      <Input
        label={field.label}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        isInvalid={Boolean(field.error)}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {matches.length > 0 && (
        <HorizontalRow keyboardShouldPersistTaps="handled">
          {matches.slice(0, MAX_SUGGESTIONS).map((name) => (
            <Chip key={name} label={name} onPress={() => onChange(name)} />
          ))}
        </HorizontalRow>
      )}
    </Field>
  );
}
