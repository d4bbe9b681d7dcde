import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { getSportRules } from '@homestand/domain/sports/registry';
import { isStandaloneTeam, type TeamDetail } from '@homestand/domain/teams/teamDetail';
import { isLeagueStaff, isStaffOrCaptain } from '@homestand/domain/users/user';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentUser } from '@/store/session';
import { TeamTasksSheet } from './TeamTasks';

/** The team header's button for staff and captains. A team member gets the member list only. */
export function ManageTeamButton({ team }: { team: TeamDetail }): ReactNode {
  const title = `Edit ${getSportRules(team.league.sport).terms.team}`;
  const user = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);

  if (!isStaffOrCaptain(user, team.leagueId, [team.id])) {
    return (
      user?.teamIds.includes(team.id) && (
        <IconButton
          icon="people-outline"
          label="Team members"
          color="white"
          onPress={() => router.push(`/team/${team.id}/members`)}
        />
      )
    );
  }
  return (
    <>
      <IconButton icon="create-outline" label={title} color="white" onPress={() => setIsOpen(true)} />
      <TeamTasksSheet team={team} title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {isStandaloneTeam(team) && isLeagueStaff(user, team.leagueId) && (
          <ListRow
            icon="settings-outline"
            title="Team settings"
            subtitle="Seasons, game format, administrators, deletion"
            onPress={() => {
              setIsOpen(false);
              router.push(`/league/${team.leagueId}/team-settings`);
            }}
          />
        )}
      </TeamTasksSheet>
    </>
  );
}
