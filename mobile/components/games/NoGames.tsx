import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { findOpenStep, openSetupStep } from '@/components/leagueSetup/setupSteps';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentUser } from '@/store/session';

export function NoGames({ league, isPastSeason }: { league: LeagueDetail; isPastSeason: boolean }): ReactNode {
  const isStaff = isLeagueStaff(useCurrentUser(), league.id);
  const state = { icon: 'calendar-outline', title: 'No games scheduled' } as const;
  if (isPastSeason) return <EmptyState {...state} message="None were published that season." />;
  if (!isStaff)
    return <EmptyState {...state} message="The schedule appears here as soon as the league publishes it." />;
  const step = findOpenStep(league);
  const { terms, hasCompetitors } = getSportRules(league.sport);
  const scheduleLabel = hasCompetitors ? `Add ${terms.games}` : 'Generate a schedule';
  return (
    <EmptyState
      {...state}
      message={`A few taps give you a whole ${hasCompetitors ? terms.matchday : 'season'}.`}
      action={{
        label: step === 'schedule' ? scheduleLabel : 'Continue set-up',
        onPress: () => openSetupStep(league.id, step),
      }}
    />
  );
}
