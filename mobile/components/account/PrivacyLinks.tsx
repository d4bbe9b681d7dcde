import type { ReactNode } from 'react';
import { Field } from '@/components/forms/Field';
import { ListRow } from '@/components/ui/ListRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { navigateFromAccountSheet } from '@/services/navigation';

export function PrivacyLinks(): ReactNode {
  return (
    <Field label="Privacy and safety">
      <SeparatedRows>
        <ListRow icon="ban-outline" title="Blocked users" onPress={() => navigateFromAccountSheet('/blocked-users')} />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          onPress={() => navigateFromAccountSheet('/delete-account')}
        />
      </SeparatedRows>
    </Field>
  );
}
