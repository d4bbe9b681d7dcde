import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { MemberList } from '@homestand/domain/api/members';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { Team } from '@homestand/domain/teams/team';
import { formatTeamCount } from '@homestand/domain/teams/teamGroups';
import { Crest } from '@/components/teams/Crest';
import { OwnerCard } from '@/components/teams/OwnerCard';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { useLeagueMembers } from '@/hooks/useMembers';
import { getMemberName, RoleSection } from './RoleSection';

function describeCaptains({ members, invitations }: MemberList, team: Team): string {
  const captains = members.filter(({ teamId }) => teamId === team.id);
  if (captains.length > 0) return captains.map(getMemberName).join(', ');
  return invitations.some(({ teamId }) => teamId === team.id) ? 'Invited, not accepted yet' : 'No captain yet';
}

function TeamCaptains({ list, league: { sport, teams } }: { list: MemberList; league: LeagueDetail }): ReactNode {
  const captainedCount = teams.filter((team) => list.members.some(({ teamId }) => teamId === team.id)).length;
  return (
    <Section title="Captains" detail={`${captainedCount} of ${formatTeamCount(teams.length, sport)}`}>
      <SeparatedRows>
        {teams.map((team) => (
          <ListRow
            key={team.id}
            leading={<Crest owner={team} size={40} />}
            title={team.name}
            subtitle={describeCaptains(list, team)}
            onPress={() => router.push(`/team/${team.id}/members`)}
          />
        ))}
      </SeparatedRows>
    </Section>
  );
}

export function LeagueMembers({ league }: { league: LeagueDetail }): ReactNode {
  return (
    <QueryBoundary query={useLeagueMembers(league.id)}>
      {(list) => (
        <ScreenScrollView>
          <OwnerCard owner={league} />
          <RoleSection role="staff" list={list} owner={league} canManage />
          {league.teams.length > 0 && <TeamCaptains list={list} league={league} />}
        </ScreenScrollView>
      )}
    </QueryBoundary>
  );
}
