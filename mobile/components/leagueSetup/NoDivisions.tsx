import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { EmptyState } from '@/components/ui/EmptyState';
import { openManagePage } from '@/services/management';

export function NoDivisions({ league }: { league: LeagueDetail }): ReactNode {
  const { terms } = getSportRules(league.sport);
  return (
    <EmptyState
      icon="layers-outline"
      title="No divisions yet"
      message={`Every ${terms.game} belongs to a division.`}
      action={{ label: 'Add a division', onPress: () => openManagePage(league.id, 'divisions') }}
    />
  );
}
