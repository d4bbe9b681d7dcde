import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { capitalizeText, formatCount } from '@homestand/domain/common/text';
import { getSportRules } from '@homestand/domain/sports/registry';
import { hasStandingsPoints } from '@homestand/domain/standings/criteria';
import { describeRankingOrder } from '@homestand/domain/standings/labels';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { DivisionSettings } from './DivisionSettings';
import type { TableSettingsProps } from './TableSettingsScreen';

export function TableSettings({ league, divisions }: TableSettingsProps): ReactNode {
  const { terms, hasCompetitors } = getSportRules(league.sport);
  const hasTeams = !hasCompetitors && divisions.some(({ rows }) => rows.length > 0);
  const openForm = (path: string): void => router.push(`/league/${league.id}/table-settings/${path}`);
  return (
    <ScreenScrollView>
      <SeparatedRows>
        <ListRow
          icon="podium-outline"
          title="Ranking rules"
          subtitle={hasCompetitors ? 'The order of the medal table and of the records' : describeRankingOrder(league)}
          onPress={() => openForm('ranking')}
        />
        <ListRow
          icon="stopwatch-outline"
          title={`${capitalizeText(terms.game)} format`}
          subtitle={formatCount(league.settings.periodCount, terms.period, terms.periods)}
          onPress={() => openForm('format')}
        />
        {hasTeams && hasStandingsPoints(league.sport) && (
          <ListRow icon="swap-vertical-outline" title="Adjust a team's points" onPress={() => openForm('adjustment')} />
        )}
        {hasTeams && <ListRow icon="exit-outline" title="Withdraw a team" onPress={() => openForm('withdrawal')} />}
      </SeparatedRows>
      {!hasCompetitors &&
        divisions.map((division) => (
          <DivisionSettings key={division.divisionId} leagueId={league.id} division={division} onOpenForm={openForm} />
        ))}
    </ScreenScrollView>
  );
}
