import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { Button } from '@/components/ui/Button';
import { useLeagueGames } from '@/hooks/useLeague';
import { openBracketForm } from '@/services/brackets';

export function QualifiersButton({ leagueId, bracketId }: { leagueId: string; bracketId: string }): ReactNode {
  return (
    <Button
      label="Confirm qualifiers"
      icon="checkmark-circle-outline"
      onPress={() => openBracketForm(leagueId, bracketId)}
    />
  );
}

/** For staff. Shown once the groups are over, until the knockout has its entrants. */
export function QualifiersPrompt({ league }: { league: LeagueDetail }): ReactNode {
  const games = useLeagueGames(league.id).data?.games;
  const bracket = league.brackets.find(({ hasEntrants }) => !hasEntrants);
  if (!bracket || !games?.every(({ status }) => status === 'final' || status === 'cancelled')) return null;
  return <QualifiersButton leagueId={league.id} bracketId={bracket.id} />;
}
