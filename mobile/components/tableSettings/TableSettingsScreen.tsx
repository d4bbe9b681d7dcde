import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { findDivisionLabel } from '@homestand/domain/links/linkTexts';
import type { DivisionStandings } from '@homestand/domain/standings/standings';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useStandings } from '@/hooks/useStandings';

export interface TableSettingsProps {
  league: LeagueDetail;
  /** Their names are unique labels. */
  divisions: DivisionStandings[];
}

type RenderContent = (props: TableSettingsProps) => ReactNode;

function StandingsBoundary({ league, children }: { league: LeagueDetail; children: RenderContent }): ReactNode {
  const addLabel = (division: DivisionStandings): DivisionStandings => ({
    ...division,
    name: findDivisionLabel(league, division.divisionId) ?? division.name,
  });
  return (
    <QueryBoundary query={useStandings(league.id)}>
      {({ divisions }) => children({ league, divisions: divisions.map(addLabel) })}
    </QueryBoundary>
  );
}

export function TableSettingsScreen({ title, children }: { title: string; children: RenderContent }): ReactNode {
  return (
    <LeagueStaffScreen title={title}>
      {(league) => <StandingsBoundary league={league}>{children}</StandingsBoundary>}
    </LeagueStaffScreen>
  );
}
