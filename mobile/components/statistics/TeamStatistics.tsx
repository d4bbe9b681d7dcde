import { useState, type ReactNode } from 'react';
import { capitalizeText, formatCount } from '@homestand/domain/common/text';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { SportTerms } from '@homestand/domain/sports/SportRules';
import type { Stage } from '@homestand/domain/statistics/appearances';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatScopeContext } from '@/contexts/statScope';
import { useRefresh } from '@/hooks/useRefresh';
import { useTeamStatistics, type TeamStatisticsData } from '@/hooks/useStatistics';
import { useTeam } from '@/hooks/useTeam';
import { FigureCard } from './Figures';
import { SeasonTable } from './SeasonTable';
import { SeasonStrip, StageSwitch } from './StatFilters';

function formatGameCount({ gameCount, forfeitCount }: TeamStatisticsData, terms: SportTerms): string {
  const playedText = formatCount(gameCount, terms.game, terms.games);
  return forfeitCount === 0 ? playedText : `${playedText} · ${formatCount(forfeitCount, 'forfeit')} left out`;
}

function TeamSections({ data }: { data: TeamStatisticsData }): ReactNode {
  const { terms } = getSportRules(data.sport);
  if (data.gameCount === 0) {
    const message = `They appear here after the ${terms.team}'s first ${terms.game}.`;
    return <EmptyState icon="stats-chart-outline" title="No statistics yet" message={message} />;
  }
  return (
    <>
      <Section title={capitalizeText(terms.team)} detail={formatGameCount(data, terms)}>
        <FigureCard figures={data.figures} />
      </Section>
      {data.tables.map((table) => (
        <SeasonTable key={table.key} title={table.label} table={table} />
      ))}
      {data.tables.length === 0 && (
        <Notice message={`Each ${terms.player}'s numbers appear here once they are entered with a result.`} />
      )}
    </>
  );
}

/** The team page's Stats tab. */
export function TeamStatistics({ teamId }: { teamId: string }): ReactNode {
  const [seasonId, setSeasonId] = useState<string>();
  const [stage, setStage] = useState<Stage>();
  const team = useTeam(teamId).data;
  const query = useTeamStatistics(teamId, { seasonId, stage });
  return (
    <ScreenScrollView refresh={useRefresh(query)}>
      {team && (
        <SeasonStrip seasons={team.seasons} seasonId={seasonId ?? team.currentSeasonId} onChange={setSeasonId} />
      )}
      <StageSwitch selection={query.data} onChange={setStage} />
      <QueryBoundary query={query} skeleton={<SkeletonRows />}>
        {(data) => (
          <StatScopeContext value={{ seasonId, stage }}>
            <TeamSections data={data} />
          </StatScopeContext>
        )}
      </QueryBoundary>
    </ScreenScrollView>
  );
}
