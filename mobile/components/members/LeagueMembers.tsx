import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { MemberList } from '@homestand/domain/api/members';
import { joinDetails } from '@homestand/domain/common/text';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { Sport } from '@homestand/domain/sports/sport';
import type { Team } from '@homestand/domain/teams/team';
import { formatTeamCount, listAllTeamGroups, type TeamGroup } from '@homestand/domain/teams/teamGroups';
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

interface TeamCaptainsProps extends Pick<TeamGroup, 'title' | 'teams'> {
  list: MemberList;
  sport: Sport;
}

function TeamCaptains({ list, sport, title, teams }: TeamCaptainsProps): ReactNode {
  const captainedCount = teams.filter((team) => list.members.some(({ teamId }) => teamId === team.id)).length;
  return (
    <Section title={title} detail={`${captainedCount} of ${formatTeamCount(teams.length, sport)}`}>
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
  // Team names are unique only within a division.
  const groups = listAllTeamGroups(league);
  return (
    <QueryBoundary query={useLeagueMembers(league.id)}>
      {(list) => (
        <ScreenScrollView>
          <OwnerCard owner={league} />
          <RoleSection role="staff" list={list} owner={league} canManage />
          {groups.map(({ divisionId, title, teams }) => (
            <TeamCaptains
              key={divisionId}
              list={list}
              sport={league.sport}
              title={joinDetails(['Captains', groups.length > 1 && title])}
              teams={teams}
            />
          ))}
        </ScreenScrollView>
      )}
    </QueryBoundary>
  );
}
