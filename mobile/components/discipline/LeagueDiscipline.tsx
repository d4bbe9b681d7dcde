import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { findDivisionLabel } from '@homestand/domain/links/linkTexts';
import { getSportRules } from '@homestand/domain/sports/registry';
import { NotEnoughEntrants } from '@/components/leagueSetup/NotEnoughEntrants';
import { Crest } from '@/components/teams/Crest';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useLeagueSanctions } from '@/hooks/useSanctions';
import { DisciplineOverview } from './DisciplineOverview';

export function LeagueDiscipline({ league }: { league: LeagueDetail }): ReactNode {
  const [isPickingTeam, setIsPickingTeam] = useState(false);
  const query = useLeagueSanctions(league.id);
  if (league.teams.length === 0)
    return <NotEnoughEntrants league={league} message="A sanction needs someone on a roster." />;
  return (
    <>
      <DisciplineOverview query={query} league={league} scope="league" onAdd={() => setIsPickingTeam(true)} />
      <OptionSheet
        label={`Which ${getSportRules(league.sport).terms.team}?`}
        options={league.teams.map((team) => ({
          value: team.id,
          label: team.name,
          subtitle: findDivisionLabel(league, team.divisionId ?? undefined),
          leading: <Crest owner={team} size={28} />,
        }))}
        value=""
        onChange={(teamId) => router.push(`/team/${teamId}/sanction`)}
        isOpen={isPickingTeam}
        onClose={() => setIsPickingTeam(false)}
      />
    </>
  );
}
