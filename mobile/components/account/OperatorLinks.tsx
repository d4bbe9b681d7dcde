import type { ReactNode } from 'react';
import { Field } from '@/components/forms/Field';
import { ListRow } from '@/components/ui/ListRow';
import { navigateFromAccountSheet } from '@/services/navigation';

export function OperatorLinks(): ReactNode {
  return (
    <Field label="Operator">
      <ListRow
        icon="newspaper-outline"
        title="Posts for every league"
        onPress={() => navigateFromAccountSheet('/platform-posts')}
      />
    </Field>
  );
}
