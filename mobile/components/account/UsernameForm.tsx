import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usersApi } from '@homestand/domain/api/users';
import { USERNAME_RULE } from '@homestand/domain/users/profile';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { layout } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { saveProfile } from '@/services/profile';
import { useCurrentUser } from '@/store/session';

/** onDone runs after a save, and adds a Cancel button. */
export function UsernameForm({ onDone }: { onDone?: () => void }): ReactNode {
  const username = useCurrentUser()?.username ?? '';
  const form = useApiForm({
    schema: usersApi.updateCurrentUser.body,
    defaultValues: { username },
    isEditing: username !== '',
    onSubmit: (body) => saveProfile(body).then(onDone),
  });
  return (
    <View style={layout.stack}>
      <TextField
        control={form.control}
        name="username"
        label="Username"
        hint={`Others see it in chats and on stories. ${USERNAME_RULE}`}
        placeholder="@username"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Save username" />
      {onDone && <Button variant="text" label="Cancel" onPress={onDone} />}
    </View>
  );
}
