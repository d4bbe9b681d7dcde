import type { ReactNode } from 'react';
import { getReportsPath } from '@homestand/domain/links/paths';
import { Field } from '@/components/forms/Field';
import { ListRow } from '@/components/ui/ListRow';
import { useReportQueue } from '@/hooks/useReports';
import { navigateFromAccountSheet } from '@/services/navigation';

export function OperatorLinks(): ReactNode {
  const reportCount = useReportQueue(null).data?.items.length;
  return (
    <Field label="Operator">
      <ListRow
        icon="flag-outline"
        title="Reports"
        subtitle={reportCount === undefined ? null : `${reportCount} open`}
        onPress={() => navigateFromAccountSheet(getReportsPath(null))}
      />
      <ListRow
        icon="newspaper-outline"
        title="Posts for every league"
        onPress={() => navigateFromAccountSheet('/platform-posts')}
      />
      <ListRow
        icon="basketball-outline"
        title="My team invitations"
        onPress={() => navigateFromAccountSheet('/my-team/invitations')}
      />
    </Field>
  );
}
