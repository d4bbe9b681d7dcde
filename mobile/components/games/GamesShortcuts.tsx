import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { BracketChip } from '@/components/brackets/BracketLinks';
import { QualifiersPrompt } from '@/components/brackets/QualifiersPrompt';
import { PastSeasonsChip } from '@/components/seasons/PastSeasonsChip';
import { CaptainChips } from '@/components/teamEditing/CaptainChips';
import { Chip } from '@/components/ui/Chip';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { openLeaders } from '@/services/leaders';
import { openManagePage } from '@/services/management';
import { useCurrentUser } from '@/store/session';

export function GamesShortcuts({ league }: { league: LeagueDetail }): ReactNode {
  const isStaff = isLeagueStaff(useCurrentUser(), league.id);
  return (
    <>
      <HorizontalRow>
        {isStaff && <Chip icon="settings-outline" label="Manage" onPress={() => openManagePage(league.id)} />}
        {!isStaff && <CaptainChips league={league} />}
        <BracketChip league={league} />
        <Chip icon="stats-chart-outline" label="Leaders" onPress={() => openLeaders(league.id)} />
        <Chip icon="people-outline" label="Pickup" onPress={() => router.push('/pickup')} />
        <PastSeasonsChip league={league} />
        <Chip icon="search-outline" label="Leagues" onPress={() => router.push('/leagues')} />
        <Chip icon="basketball-outline" label="My team" onPress={() => router.push('/my-team')} />
      </HorizontalRow>
      {isStaff && <QualifiersPrompt league={league} />}
    </>
  );
}
