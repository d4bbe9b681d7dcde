import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { JOIN_CODE_LENGTH, normalizeJoinCode } from '@homestand/domain/pickup/joinCode';
import { Field } from '@/components/forms/Field';
import { FormBody } from '@/components/forms/FormBody';
import { Input } from '@/components/forms/Input';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Text } from '@/components/ui/Text';
import { layout, RADII } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { sendMutation } from '@/services/mutations';
import { requireSignIn } from '@/store/accountSheet';
import { enterGroup } from './enterGroup';

interface CodeFieldProps {
  value: string;
  error: string | undefined;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** One invisible input over six cells, so that pasting and screen readers work as in any text field. */
function CodeField({ value, error, onChange, onSubmit }: CodeFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Field label="Group code" hint="Ask anyone in the group for it." error={error}>
      <View>
        <View aria-hidden style={layout.row}>
          {Array.from({ length: JOIN_CODE_LENGTH }, (_value, index) => (
            <View
              key={index}
              style={[
                layout.center,
                styles.cell,
                index === value.length && styles.activeCell,
                error !== undefined && styles.invalidCell,
              ]}
            >
              <Text variant="largeTitle" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <Input
          label="Group code"
          value={value}
          onChangeText={(text) => onChange(normalizeJoinCode(text).slice(0, JOIN_CODE_LENGTH))}
          onSubmitEditing={onSubmit}
          autoFocus={value === ''}
          autoCapitalize="characters"
          autoCorrect={false}
          caretHidden
          enterKeyHint="go"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

export function JoinScreen({ initialCode = '' }: { initialCode?: string }): ReactNode {
  const form = useApiForm({
    schema: pickupGroupsApi.joinGroup.body,
    defaultValues: { code: normalizeJoinCode(initialCode) },
    async onSubmit(body) {
      if (await requireSignIn()) await enterGroup(await sendMutation(pickupGroupsApi.joinGroup, { body }));
    },
  });
  return (
    <Screen avoidsKeyboard header={<Header title="Join a group" />}>
      <FormBody form={{ ...form, hasUnsavedChanges: false }} submitLabel="Join group">
        <CodeField {...useField(form.control, 'code')} onSubmit={form.submit} />
      </FormBody>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  cell: {
    flex: 1,
    minHeight: 64,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  activeCell: { borderColor: colors.primary },
  invalidCell: { borderColor: colors.red },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
