import { type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HAIRLINE, layout, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import type { FormStatus } from '@/hooks/useApiForm';
import { useConditionCount } from '@/hooks/useConditionCount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { ErrorCountContext } from './Field';
import { SubmitButton } from './SubmitButton';

/** Holds a screen's main action above the home bar. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
  return <View style={[layout.stack, useStyles().footer, { paddingBottom }]}>{children}</View>;
}

interface FormBodyProps {
  form: FormStatus;
  submitLabel: string;
  children: ReactNode;
}

/** The body of a form inside `<Screen avoidsKeyboard>`: scrolling fields, a fixed submit button and a discard guard. */
export function FormBody({ form, submitLabel, children }: FormBodyProps): ReactNode {
  useDiscardGuard(form.hasUnsavedChanges);
  const [errorCount, changeErrorCount] = useConditionCount();
  // An invalid field can be scrolled away or hidden, and the button would then seem to do nothing.
  const errorSummary =
    form.fieldErrorMessage && errorCount > 0 ? 'Check the fields marked in red.' : form.fieldErrorMessage;
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[layout.sections, useStyles().fields]}>
        <ErrorCountContext value={changeErrorCount}>{children}</ErrorCountContext>
      </ScrollView>
      <Footer>
        <SubmitButton form={{ ...form, errorMessage: form.errorMessage ?? errorSummary ?? null }} label={submitLabel} />
      </Footer>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  fields: { padding: SPACING.gutter, paddingBottom: SPACING.section },
  footer: { padding: SPACING.gutter, borderTopWidth: HAIRLINE, borderColor: colors.separator },
}));
