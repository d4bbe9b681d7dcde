import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usersApi } from '@homestand/domain/api/users';
import type { User } from '@homestand/domain/users/user';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { layout } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { saveProfile } from '@/services/profile';

export function DisplayNameForm({ displayName, onDone }: { displayName: string; onDone: () => void }): ReactNode {
  const form = useApiForm({
    schema: usersApi.updateCurrentUser.body,
    defaultValues: { displayName },
    isEditing: true,
    onSubmit: (body) => saveProfile(body).then(onDone),
  });
  return (
    <View style={layout.stack}>
      <TextField
        control={form.control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Save name" />
      <Button variant="text" label="Cancel" onPress={onDone} />
    </View>
  );
}

/** The signed-in user; a tap edits the display name. */
export function ProfileRow({ user }: { user: User }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) return <DisplayNameForm displayName={user.displayName} onDone={() => setIsEditing(false)} />;
  return (
    <ListRow
      leading={<Avatar person={{ name: user.displayName || user.email }} size={50} />}
      title={user.displayName || 'Add your name'}
      subtitle={user.email}
      trailing={<Icon name="create-outline" color="secondary" />}
      onPress={() => setIsEditing(true)}
    />
  );
}
