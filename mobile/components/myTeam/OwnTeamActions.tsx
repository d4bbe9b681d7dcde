import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Game } from '@homestand/domain/games/game';
import type { TeamDetail } from '@homestand/domain/teams/teamDetail';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { Field } from '@/components/forms/Field';
import { ScoringEntry } from '@/components/scoring/ScoringEntry';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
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

const SETTINGS_ROWS = [
  { path: 'table-settings/format', icon: 'timer-outline', title: 'Game format', subtitle: 'How long you play' },
  { path: 'members', icon: 'key-outline', title: 'Administrators', subtitle: 'Share or hand over the team' },
  { path: 'reports', icon: 'flag-outline', title: 'Reports', subtitle: 'From the team chat' },
] as const;

/** What a league's staff would find under Manage. */
export function OwnTeamSettingsRows({ leagueId, onOpen }: { leagueId: string; onOpen: () => void }): ReactNode {
  return (
    <Field label="My team">
      <SeparatedRows>
        {SETTINGS_ROWS.map(({ path, ...row }) => (
          <ListRow
            key={path}
            {...row}
            onPress={() => {
              onOpen();
              router.push(`/league/${leagueId}/${path}`);
            }}
          />
        ))}
      </SeparatedRows>
    </Field>
  );
}
