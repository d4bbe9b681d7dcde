import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { formatTeamCount, listAllTeamGroups } from '@homestand/domain/teams/teamGroups';
import { Footer } from '@/components/forms/FormBody';
import { UnscheduledTeamsNotice } from '@/components/schedule/UnscheduledTeamsNotice';
import { Crest } from '@/components/teams/Crest';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { openManagePage } from '@/services/management';

export function TeamsManager({ league }: { league: LeagueDetail }): ReactNode {
  const { terms } = getSportRules(league.sport);
  const groups = listAllTeamGroups(league);
  return (
    <>
      <ScreenScrollView>
        <UnscheduledTeamsNotice league={league} />
        {groups.length === 0 && (
          <EmptyState
            icon="shirt-outline"
            title={`No ${terms.teams} yet`}
            message="Paste a list to add them all at once."
          />
        )}
        {groups.map(({ divisionId, title, teams }) => (
          <Section key={divisionId} title={title} detail={formatTeamCount(teams.length, league.sport)}>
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
        <Button icon="add" label={`Add ${terms.teams}`} onPress={() => openManagePage(league.id, 'add-teams')} />
      </Footer>
    </>
  );
}
