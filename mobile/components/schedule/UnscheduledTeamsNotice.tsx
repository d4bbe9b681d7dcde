import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { listUnscheduledTeams } from '@homestand/domain/scheduling/unscheduledTeams';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLeagueGames } from '@/hooks/useLeague';
import { openManagePage } from '@/services/management';

export function UnscheduledTeamsNotice({ league }: { league: LeagueDetail }): ReactNode {
  const teams = listUnscheduledTeams(league.teams, useLeagueGames(league.id).data?.games ?? []);
  const { terms } = getSportRules(league.sport);
  if (!teams[0]) return null;
  return (
    <Notice
      tone="warning"
      message={
        teams.length === 1
          ? `${teams[0].name} has no ${terms.games} in its division.`
          : `${teams.length} teams have no ${terms.games} in their division.`
      }
      action={<Button variant="text" label="Generate" onPress={() => openManagePage(league.id, 'generate')} />}
    />
  );
}
