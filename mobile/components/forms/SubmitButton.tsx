import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { layout } from '@/constants/theme';
import type { FormStatus } from '@/hooks/useApiForm';

export function SubmitButton({ form, label }: { form: FormStatus; label: string }): ReactNode {
  return (
    <View style={layout.stack}>
      {form.errorMessage !== null && <Notice tone="error" message={form.errorMessage} />}
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submit} />
    </View>
  );
}
