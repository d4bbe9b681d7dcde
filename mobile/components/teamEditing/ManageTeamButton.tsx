import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { getSportRules } from '@homestand/domain/sports/registry';
import { isStandaloneTeam, type TeamDetail } from '@homestand/domain/teams/teamDetail';
import { isLeagueStaff, isStaffOrCaptain } from '@homestand/domain/users/user';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Sheet } from '@/components/ui/Sheet';
import { useCurrentUser } from '@/store/session';

const TASKS = [
  {
    path: 'edit',
    icon: 'color-palette-outline',
    title: 'Name, colour and logo',
    subtitle: 'How it looks everywhere',
  },
  { path: 'roster', icon: 'shirt-outline', title: 'Roster', subtitle: 'Add, edit and remove names' },
  { path: 'members', icon: 'people-outline', title: 'Captains and members', subtitle: 'Invite people with a link' },
] as const;

/** onOpen receives a path relative to /team/:teamId/. */
export function TeamTaskRows({
  onOpen,
  children,
}: {
  onOpen: (path: string) => void;
  children?: ReactNode;
}): ReactNode {
  return (
    <SeparatedRows>
      {TASKS.map(({ path, ...row }) => (
        <ListRow key={path} {...row} onPress={() => onOpen(path)} />
      ))}
      {children}
    </SeparatedRows>
  );
}

/** The team header's button for staff and captains. A team member gets the member list only. */
export function ManageTeamButton({ team }: { team: TeamDetail }): ReactNode {
  const title = `Edit ${getSportRules(team.league.sport).terms.team}`;
  const user = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);

  function openTask(path: string): void {
    setIsOpen(false);
    router.push(`/team/${team.id}/${path}`);
  }

  if (!isStaffOrCaptain(user, team.leagueId, [team.id])) {
    return (
      user?.teamIds.includes(team.id) && (
        <IconButton icon="people-outline" label="Team members" color="white" onPress={() => openTask('members')} />
      )
    );
  }
  return (
    <>
      <IconButton icon="create-outline" label={title} color="white" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} subtitle={team.name}>
        <TeamTaskRows onOpen={openTask}>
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
        </TeamTaskRows>
      </Sheet>
    </>
  );
}
