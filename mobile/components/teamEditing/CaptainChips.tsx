import { useState, type ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Team } from '@homestand/domain/teams/team';
import { Chip } from '@/components/ui/Chip';
import { useCurrentUser } from '@/store/session';
import { TeamTasksSheet } from './TeamTasks';

function EditTeamChip({ team, label }: { team: Team; label: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip icon="create-outline" label={label} onPress={() => setIsOpen(true)} />
      <TeamTasksSheet team={team} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** One shortcut for each team of `league` that the user captains. */
export function CaptainChips({ league }: { league: LeagueDetail }): ReactNode {
  const captainTeamIds = useCurrentUser()?.captainTeamIds ?? [];
  const teams = league.teams.filter(({ id }) => captainTeamIds.includes(id));
  const { terms } = getSportRules(league.sport);
  return teams.map((team) => (
    <EditTeamChip key={team.id} team={team} label={`Edit ${teams.length === 1 ? terms.team : team.name}`} />
  ));
}
