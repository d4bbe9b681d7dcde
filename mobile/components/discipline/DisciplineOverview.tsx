import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { SanctionList } from '@homestand/domain/api/sanctions';
import { formatCount } from '@homestand/domain/common/text';
import { describeCountdown, isSanctionActive, listSuspendedPlayerIds } from '@homestand/domain/discipline/sanction';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Card } from '@/components/ui/Surfaces';
import { SPACING } from '@/constants/theme';
import { SanctionSection, type SanctionListProps } from './SanctionSection';

function DisciplineStatus({ league, sanctions }: Omit<SanctionListProps, 'scope'>): ReactNode {
  const rules = getSportRules(league.sport);
  const { terms } = rules;
  const suspendedCount = listSuspendedPlayerIds(sanctions).length;
  if (sanctions.length === 0) {
    const message = `No ${terms.player} has been suspended.`;
    return <EmptyState icon="shield-checkmark-outline" title="Clean record" message={message} />;
  }
  return (
    <Card style={{ paddingVertical: SPACING.tight }}>
      {suspendedCount > 0 ? (
        <ListRow
          icon="warning-outline"
          color="orange"
          title={`${formatCount(suspendedCount, terms.player)} suspended`}
          subtitle={describeCountdown(rules)}
        />
      ) : (
        <ListRow icon="shield-checkmark-outline" color="green" title="Nobody is suspended" />
      )}
    </Card>
  );
}

interface DisciplineOverviewProps extends Omit<SanctionListProps, 'sanctions'> {
  query: UseQueryResult<SanctionList>;
  /** Given for staff only. */
  onAdd?: () => void;
}

export function DisciplineOverview({ query, onAdd, ...list }: DisciplineOverviewProps): ReactNode {
  return (
    <QueryBoundary query={query}>
      {({ sanctions }) => (
        <ScreenScrollView>
          <DisciplineStatus league={list.league} sanctions={sanctions} />
          {onAdd && <Button variant="outlined" icon="add" label="Add sanction" onPress={onAdd} />}
          <SanctionSection {...list} title="Suspended" sanctions={sanctions.filter(isSanctionActive)} />
          <SanctionSection {...list} title="History" sanctions={sanctions.filter((item) => !isSanctionActive(item))} />
        </ScreenScrollView>
      )}
    </QueryBoundary>
  );
}
