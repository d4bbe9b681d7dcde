import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { findOpenStep, openSetupStep } from '@/components/leagueSetup/setupSteps';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentUser } from '@/store/session';

export function NoGames({ league, isPastSeason }: { league: LeagueDetail; isPastSeason: boolean }): ReactNode {
  const isStaff = isLeagueStaff(useCurrentUser(), league.id);
  const state = { icon: 'calendar-outline', title: 'No games scheduled' } as const;
  if (isPastSeason) return <EmptyState {...state} message="None were published that season." />;
  if (!isStaff) return <EmptyState {...state} message="Games appear here as soon as the league publishes them." />;
  const step = findOpenStep(league);
  return (
    <EmptyState
      {...state}
      message="A few taps give you a whole season."
      action={{
        label: step === 'schedule' ? 'Generate a schedule' : 'Continue set-up',
        onPress: () => openSetupStep(league.id, step),
      }}
    />
  );
}
