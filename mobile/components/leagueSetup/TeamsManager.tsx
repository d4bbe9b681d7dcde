import type { ReactNode } from 'react';
import { formatCount } from '@homestand/domain/common/text';
import { listDivisionTeams, listEntryOptions, type LeagueDetail } from '@homestand/domain/leagues/league';
import { Footer } from '@/components/forms/FormBody';
import { Crest } from '@/components/teams/Crest';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { openManagePage } from '@/services/management';

export function TeamsManager({ league }: { league: LeagueDetail }): ReactNode {
  const groups = listEntryOptions(league)
    .map((option) => ({ ...option, teams: listDivisionTeams(league, option.value) }))
    .filter(({ teams }) => teams.length > 0);
  return (
    <>
      <ScreenScrollView>
        {groups.length === 0 && (
          <EmptyState icon="shirt-outline" title="No teams yet" message="Paste a list to add them all at once." />
        )}
        {groups.map(({ value, label, teams }) => (
          <Section key={value} title={label} detail={formatCount(teams.length, 'team')}>
            <SeparatedRows>
              {teams.map((team) => (
                <ListRow
                  key={team.id}
                  leading={<Crest owner={team} size={28} />}
                  title={team.name}
                  onPress={() => openManagePage(league.id, `team/${team.id}`)}
                />
              ))}
            </SeparatedRows>
          </Section>
        ))}
      </ScreenScrollView>
      <Footer>
        <Button icon="add" label="Add teams" onPress={() => openManagePage(league.id, 'add-teams')} />
      </Footer>
    </>
  );
}
