import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@homestand/domain/common/text';
import { findPastSeasonId, type LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { AcademyMedals } from '@/components/competitors/AcademyMedals';
import { createAddEntrantsAction, getEntrantsTerm } from '@/components/leagueSetup/setupSteps';
import { PastSeasonsChip } from '@/components/seasons/PastSeasonsChip';
import { SponsorBanner } from '@/components/sponsors/SponsorBanner';
import { BowlingNight } from '@/components/statistics/BowlingNight';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SelectorStrip } from '@/components/ui/SelectorStrip';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import type { DivisionSelection, TableMode } from '@/hooks/useDivisionSelection';
import { useRefresh } from '@/hooks/useRefresh';
import { useStandings } from '@/hooks/useStandings';
import { openBracket } from '@/services/brackets';
import { openLeaders } from '@/services/leaders';
import { useCurrentUser } from '@/store/session';
import { DivisionTable } from './DivisionTable';
import { StandingsSkeleton } from './StandingsSkeleton';
import { getHistoryTitle } from './TableHistory';

const VIEW_OPTIONS = [
  { value: 'overall', label: 'Overall' },
  { value: 'home', label: 'Home' },
  { value: 'away', label: 'Away' },
  { value: 'form', label: 'Form' },
] as const;

const COMPETITOR_VIEW_OPTIONS = [
  { value: 'overall', label: 'Records' },
  { value: 'medals', label: 'Medal table' },
] as const;

interface LeagueStandingsProps {
  league: LeagueDetail;
  selection: DivisionSelection;
  /** Scrolls with the table. */
  title?: ReactNode;
}

export function LeagueStandings({ league, selection, title }: LeagueStandingsProps): ReactNode {
  const { options, option, selectDivision, chosenView, setChosenView, officialQuery, officialDivision } = selection;
  const { terms, statistics, hasCompetitors } = getSportRules(league.sport);
  const seasonId = findPastSeasonId(league);
  const canEditTable = isLeagueStaff(useCurrentUser(), league.id) && !seasonId;

  const isSelected = ({ divisionId }: { divisionId: string }): boolean => divisionId === option?.value;

  const liveGameCount = officialDivision?.liveGameIds.length ?? 0;
  const view = chosenView === 'live' && liveGameCount === 0 ? 'overall' : chosenView;
  const query = useStandings(league.id, { seasonId, view: view === 'form' || view === 'medals' ? 'overall' : view });

  // Knockout games count in no table of teams, so this table would stay at zero.
  const isKnockoutOnly =
    league.isFlash &&
    !hasCompetitors &&
    liveGameCount === 0 &&
    league.brackets.some(({ divisionId }) => divisionId === option?.value) &&
    officialDivision?.rows.every(({ gamesPlayed }) => gamesPlayed === 0);

  return (
    <ScreenScrollView refresh={useRefresh(officialQuery)} contentContainerStyle={styles.content}>
      <View>
        {title}
        <HorizontalRow>
          {liveGameCount > 0 && (
            <Chip
              role="switch"
              icon="radio-outline"
              color="red"
              label="Live table"
              isSelected={view === 'live'}
              onPress={() => setChosenView(view === 'live' ? 'overall' : 'live')}
            />
          )}
          <Chip
            icon="stats-chart-outline"
            label="Leaders"
            onPress={() => openLeaders(league.id, { seasonId, divisionId: option?.value })}
          />
          {!hasCompetitors && officialDivision?.rows.some((row) => row.gamesPlayed > 0) && (
            <Chip
              icon="analytics-outline"
              label={getHistoryTitle(seasonId)}
              onPress={() =>
                router.push({
                  pathname: `/league/${league.id}/table-history/${officialDivision.divisionId}`,
                  params: { seasonId },
                })
              }
            />
          )}
          {!seasonId && <PastSeasonsChip league={league} />}
          {canEditTable && (
            <Chip
              icon="options-outline"
              label="Table settings"
              onPress={() => router.push(`/league/${league.id}/table-settings`)}
            />
          )}
        </HorizontalRow>
        {hasCompetitors && (
          <View style={styles.viewSwitch}>
            <PillSwitch<TableMode>
              label="View"
              options={COMPETITOR_VIEW_OPTIONS}
              value={view}
              onChange={setChosenView}
            />
          </View>
        )}
        {options.length > 1 && view !== 'medals' && (
          <SelectorStrip label="Division" options={options} value={option?.value} onChange={selectDivision} />
        )}
      </View>
      {!hasCompetitors && !isKnockoutOnly && Boolean(officialDivision?.rows.length) && (
        <PillSwitch<TableMode>
          label="View"
          options={VIEW_OPTIONS}
          value={view === 'live' ? 'overall' : view}
          onChange={setChosenView}
        />
      )}
      {view === 'live' && (
        <Text color="red">As it stands, with {formatCount(liveGameCount, terms.game, terms.games)} in play</Text>
      )}
      <View style={layout.sections}>
        <QueryBoundary query={query} skeleton={<StandingsSkeleton />}>
          {({ divisions, medalTable }) => {
            if (view === 'medals') return <AcademyMedals table={medalTable} />;
            if (isKnockoutOnly)
              return (
                <EmptyState
                  icon="trophy-outline"
                  title="A straight knockout"
                  message="There is no table. The bracket shows who is still in."
                  action={{ label: 'View bracket', onPress: () => openBracket(league.id) }}
                />
              );
            const division = divisions.find(isSelected);
            return option && division?.rows.length ? (
              <DivisionTable
                key={division.divisionId}
                league={league}
                division={division}
                title={options.length === 1 ? option.label : undefined}
                seasonId={seasonId}
                isFormView={view === 'form'}
                isPlaceholder={query.isPlaceholderData}
                canSettleTies={canEditTable && view === 'overall'}
              />
            ) : (
              <EmptyState
                icon="podium-outline"
                title="No table yet"
                message={`It appears here as soon as the league adds ${getEntrantsTerm(getSportRules(league.sport))}.`}
                action={canEditTable && league.kind === 'league' ? createAddEntrantsAction(league) : undefined}
              />
            );
          }}
        </QueryBoundary>
        <SponsorBanner sponsors={league.sponsors} placement="standings" />
        {statistics.nightAward && option && <BowlingNight league={league} divisionId={option.value} />}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.inner, paddingTop: 0 },
  viewSwitch: { paddingVertical: SPACING.inner },
});
