import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { joinDetails } from '@homestand/domain/common/text';
import type { Competitor } from '@homestand/domain/competitors/competitor';
import { listDivisionOptions, type LeagueDetail } from '@homestand/domain/leagues/league';
import { findDivisionLabel } from '@homestand/domain/links/linkTexts';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Footer } from '@/components/forms/FormBody';
import { PlayerRow } from '@/components/teams/PlayerRow';
import { listTeamOptions } from '@/components/teams/teamOptions';
import { AdaptiveColumns } from '@/components/ui/AdaptiveColumns';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/Lists';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SelectorStrip } from '@/components/ui/SelectorStrip';
import { Separator } from '@/components/ui/Surfaces';
import { useCompetitors } from '@/hooks/useCompetitors';
import { openManagePage } from '@/services/management';

export function CompetitorsManager({ league }: { league: LeagueDetail }): ReactNode {
  const { terms } = getSportRules(league.sport);
  const [divisionId, setDivisionId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useCompetitors(league);
  const divisionOptions = listDivisionOptions(league);
  const competitors = query.data?.competitors.filter(
    ({ divisionIds }) => !divisionId || divisionIds.includes(divisionId),
  );

  function renderItem({ item: competitor }: { item: Competitor }): ReactElement {
    const { id, team, divisionIds } = competitor;
    const divisionLabels = divisionIds.map((enteredId) => findDivisionLabel(league, enteredId)).join(', ');
    return (
      <PlayerRow
        player={competitor}
        subtitle={joinDetails([team.name, divisionLabels || 'No division'])}
        onPress={() => router.push(`/team/${team.id}/roster/${id}`)}
      />
    );
  }

  return (
    <>
      <ScreenList
        data={competitors ?? []}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          divisionOptions.length > 1 ? (
            <SelectorStrip
              label="Division"
              options={[{ value: undefined, label: 'All' }, ...divisionOptions]}
              value={divisionId}
              onChange={setDivisionId}
            />
          ) : null
        }
        ListEmptyComponent={
          <QueryBoundary query={query}>
            {() => (
              <EmptyState
                icon="people-outline"
                title={`No ${terms.player}s yet`}
                message="Paste a list of names and academies to add them all at once."
              />
            )}
          </QueryBoundary>
        }
      />
      <Footer>
        <AdaptiveColumns>
          <Button
            variant={league.teams.length > 0 ? 'outlined' : 'primary'}
            label="Paste a list"
            onPress={() => openManagePage(league.id, 'add-competitors')}
          />
          {league.teams.length > 0 && <Button label={`Add ${terms.player}`} onPress={() => setIsPickerOpen(true)} />}
        </AdaptiveColumns>
      </Footer>
      <OptionSheet
        label="Which academy?"
        options={listTeamOptions(league)}
        value=""
        onChange={(teamId) => router.push(`/team/${teamId}/roster/new`)}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
