import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { newPlayerSchema, type NewPlayer } from '@homestand/domain/api/rosters';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { NumberField, TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { layout, SPACING } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { useSheetDiscardGuard } from '@/hooks/useSheetClosing';

interface NewPlayerFormProps {
  onSubmit: (player: NewPlayer) => Promise<void>;
  onCancel: () => void;
}

export function NewPlayerForm({ onSubmit, onCancel }: NewPlayerFormProps): ReactNode {
  const form = useApiForm({ schema: newPlayerSchema, defaultValues: { name: '', number: null }, onSubmit });
  useSheetDiscardGuard(form.hasUnsavedChanges);

  async function confirmCancel(): Promise<void> {
    if (!form.hasUnsavedChanges || (await confirmDiscard())) onCancel();
  }

  return (
    <View style={layout.stack}>
      <View style={styles.fields}>
        <View style={layout.fill}>
          <TextField
            control={form.control}
            name="name"
            label="Name"
            hint="They join the team's roster."
            autoFocus
            autoCapitalize="words"
            autoCorrect={false}
            onSubmitEditing={form.submit}
          />
        </View>
        <View style={styles.number}>
          <NumberField control={form.control} name="number" label="Number" hint="Optional" maxLength={3} />
        </View>
      </View>
      <SubmitButton form={form} label="Add and choose" />
      <Button variant="text" label="Back to the roster" onPress={() => void confirmCancel()} />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', gap: SPACING.inner }, number: { width: 76 } });
