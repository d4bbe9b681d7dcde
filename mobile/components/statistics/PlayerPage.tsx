import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { getSportRules } from '@homestand/domain/sports/registry';
import { isStaffOrCaptain } from '@homestand/domain/users/user';
import { CompetitorBouts, CompetitorRecords } from '@/components/competitors/CompetitorRecords';
import { PlayerDiscipline } from '@/components/discipline/PlayerDiscipline';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenScrollView } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import type { StatScope } from '@/contexts/statScope';
import { useDefaultLeague } from '@/hooks/useDefaultLeague';
import { useRefresh } from '@/hooks/useRefresh';
import { usePlayerStatistics, type PlayerStatisticsData } from '@/hooks/useStatistics';
import { useCurrentUser } from '@/store/session';
import { FigureCard, FigureRows, FIGURES_PER_ROW } from './Figures';
import { GameLogTable } from './GameLogTable';
import { PlayerHeader, PlayerHeaderSkeleton } from './PlayerHeader';
import { SeasonStrip, StageSwitch } from './StatFilters';
import { StatLegend } from './StatTableView';

function PlayerSections({ data }: { data: PlayerStatisticsData }): ReactNode {
  const { league, totals, manualFigures, gameLogs, records, games } = data;
  const { terms } = getSportRules(league.sport);
  if (gameLogs.length + manualFigures.length + records.length + games.length === 0) {
    const message = `They appear here once this ${terms.player} is entered in a result.`;
    return <EmptyState icon="stats-chart-outline" title="No statistics this season" message={message} />;
  }
  return (
    <>
      <CompetitorRecords data={data} />
      <CompetitorBouts data={data} />
      {totals.map(({ key, label, figures }) => (
        <Section key={key} title={label}>
          <FigureCard figures={figures.slice(0, FIGURES_PER_ROW)} />
          <FigureRows figures={figures.slice(FIGURES_PER_ROW)} />
        </Section>
      ))}
      {manualFigures.length > 0 && (
        <Section title="Kept by the league">
          <FigureRows figures={manualFigures} />
        </Section>
      )}
      {gameLogs.map((log) => (
        <Section key={log.key} title={log.label}>
          <GameLogTable log={log} />
          <StatLegend columns={log.columns} />
        </Section>
      ))}
    </>
  );
}

function EditPlayerButton({ data: { league, player } }: { data: PlayerStatisticsData }): ReactNode {
  const user = useCurrentUser();
  if (player.teamId === null || !isStaffOrCaptain(user, league.id, [player.teamId])) return null;
  return (
    <IconButton
      icon="create-outline"
      label={`Edit ${getSportRules(league.sport).terms.player}`}
      onPress={() => router.push(`/team/${player.teamId}/roster/${player.id}`)}
    />
  );
}

export function PlayerPage({ playerId, initialScope }: { playerId: string; initialScope: StatScope }): ReactNode {
  const [seasonId, setSeasonId] = useState(initialScope.seasonId);
  const [stage, setStage] = useState(initialScope.stage);
  const query = usePlayerStatistics(playerId, { seasonId, stage });
  const refresh = useRefresh(query);
  useDefaultLeague(query.data?.league);
  const actions = query.data && <EditPlayerButton data={query.data} />;
  return (
    <Screen isWide header={<Header title={query.data?.league.name ?? 'Player'} actions={actions} />}>
      <QueryBoundary query={query} skeleton={<PlayerHeaderSkeleton />} notFound={{ title: 'Player not found' }}>
        {(data) => (
          <ScreenScrollView refresh={refresh}>
            <PlayerHeader player={data.player} team={data.team} isPickup={data.league.kind === 'pickup'} />
            <PlayerDiscipline league={data.league} playerId={playerId} />
            <SeasonStrip seasons={data.seasons} seasonId={data.seasonId} onChange={setSeasonId} />
            <StageSwitch selection={data} onChange={setStage} />
            <PlayerSections data={data} />
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}
