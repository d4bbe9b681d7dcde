import { useState, type ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { UsernameForm } from './UsernameForm';

export function UsernameRow({ username }: { username: string | null }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) return <UsernameForm onDone={() => setIsEditing(false)} />;
  return (
    <ListRow
      icon="at"
      title={username ? `@${username}` : 'Choose a username'}
      subtitle="Shown in chats and on stories"
      trailing={<Icon name="create-outline" color="secondary" />}
      onPress={() => setIsEditing(true)}
    />
  );
}
