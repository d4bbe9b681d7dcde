import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useRefresh } from '@/hooks/useRefresh';
import { useReportQueue } from '@/hooks/useReports';
import { ReportedItemCard } from './ReportedItemCard';

/** A league's or group's open reports or, for null, all of them. */
export function ReportQueue({ leagueId }: { leagueId: string | null }): ReactNode {
  const query = useReportQueue(leagueId);
  return (
    <ScreenScrollView refresh={useRefresh(query)}>
      <QueryBoundary query={query}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((item) => <ReportedItemCard key={item.reportId} item={item} leagueId={leagueId} />)
          ) : (
            <EmptyState
              icon="shield-checkmark-outline"
              title="No open reports"
              message="You get an alert when there is something to review."
            />
          )
        }
      </QueryBoundary>
    </ScreenScrollView>
  );
}
