import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { EmptyState } from '@/components/ui/EmptyState';
import { createAddEntrantsAction, getEntrantsTerm } from './setupSteps';

/** Replaces a form whose pickers would be empty. `message` states what the form needs. */
export function NotEnoughEntrants({ league, message }: { league: LeagueDetail; message: string }): ReactNode {
  const rules = getSportRules(league.sport);
  return (
    <EmptyState
      icon={rules.hasCompetitors ? 'people-outline' : 'shirt-outline'}
      title={`Not enough ${getEntrantsTerm(rules)}`}
      message={message}
      action={createAddEntrantsAction(league)}
    />
  );
}
