import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { openAccountSheet } from '@/store/accountSheet';
import { useCurrentUser } from '@/store/session';

export function AccountButton(): ReactNode {
  return (
    <IconButton
      icon={useCurrentUser() ? 'person-circle' : 'person-circle-outline'}
      size={28}
      label="Account"
      onPress={() => void openAccountSheet('account')}
    />
  );
}
