import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { FONTS, layout, RADII } from '@/constants/theme';
import { Text } from '@/components/ui/Text';
import { createStyleHook } from '@/contexts/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCountedCondition, type CountChanger } from '@/hooks/useConditionCount';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Lets FormBody count the field errors that it contains. */
export const ErrorCountContext = createContext<CountChanger>(() => undefined);

/** `label` names the field in the announcement. */
export function FieldError({ message, label }: { message: string | undefined; label?: string }): ReactNode {
  useAnnouncement(message && label ? `${label}: ${message}` : message);
  useCountedCondition(Boolean(message), use(ErrorCountContext));
  if (!message) return null;
  return (
    <Text role="alert" color="red">
      {message}
    </Text>
  );
}

/** A visible label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={layout.tightStack}>
      <Text color="secondary">{label}</Text>
      {children}
      <FieldError message={error} label={label} />
      {Boolean(hint) && !error && (
        <Text variant="caption" color="tertiary">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The box that text inputs and pickers share. */
export const useInputStyles = createStyleHook((colors) => ({
  box: {
    minHeight: 54,
    paddingHorizontal: 16,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  // No lineHeight: iOS misplaces single-line input text that has one.
  text: { fontFamily: FONTS.regular, fontSize: 16, color: colors.primary, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 110, paddingVertical: 14, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.red },
}));
