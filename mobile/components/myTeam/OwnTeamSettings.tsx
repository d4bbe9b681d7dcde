import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { useDeletion } from '@/hooks/useDeletion';
import { navigateToTab } from '@/services/navigation';

const SETTINGS_ROWS = [
  { path: 'manage/seasons', icon: 'archive-outline', title: 'Seasons', subtitle: 'Start the record again from zero' },
  { path: 'table-settings/format', icon: 'timer-outline', title: 'Game format', subtitle: 'How long you play' },
  { path: 'members', icon: 'key-outline', title: 'Administrators', subtitle: 'Share or hand over the team' },
  { path: 'reports', icon: 'flag-outline', title: 'Reports', subtitle: 'From the team chat' },
] as const;

/** What a league's staff would find under Manage. */
export function OwnTeamSettings({ league }: { league: LeagueDetail }): ReactNode {
  const deletion = useDeletion(league, 'league', () => navigateToTab('/games'));
  return (
    <ScreenScrollView>
      <SeparatedRows>
        {SETTINGS_ROWS.map(({ path, ...row }) => (
          <ListRow key={path} {...row} onPress={() => router.push(`/league/${league.id}/${path}`)} />
        ))}
      </SeparatedRows>
      <Button
        variant="destructiveText"
        label="Delete team"
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate(league)}
      />
    </ScreenScrollView>
  );
}
