import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Game } from '@homestand/domain/games/game';
import type { TeamDetail } from '@homestand/domain/teams/teamDetail';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { ScoringEntry } from '@/components/scoring/ScoringEntry';
import { Button } from '@/components/ui/Button';
import { useCurrentUser } from '@/store/session';

/** Under a standalone team's next game: what its administrator does each week. */
export function OwnTeamActions({ team, nextGame }: { team: TeamDetail; nextGame: Game | undefined }): ReactNode {
  const isAdministrator = isLeagueStaff(useCurrentUser(), team.leagueId);
  return (
    <>
      {nextGame && <ScoringEntry game={nextGame} />}
      {isAdministrator && (
        <Button
          variant={nextGame ? 'outlined' : 'primary'}
          icon="add"
          label="Schedule a game"
          onPress={() => router.push(`/league/${team.leagueId}/opponent`)}
        />
      )}
    </>
  );
}
