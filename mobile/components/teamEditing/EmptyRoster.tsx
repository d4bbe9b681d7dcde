import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { SportTerms } from '@homestand/domain/sports/SportRules';
import type { TeamSummary } from '@homestand/domain/teams/team';
import { EmptyState } from '@/components/ui/EmptyState';

/** Replaces the fields of a staff form that need one of the team's players. */
export function EmptyRoster({ team, terms }: { team: TeamSummary; terms: SportTerms }): ReactNode {
  return (
    <EmptyState
      icon="people-outline"
      title="No roster yet"
      message={`Add the ${terms.player}s of ${team.name} first.`}
      action={{ label: `Add ${terms.player}s`, onPress: () => router.push(`/team/${team.id}/roster/paste`) }}
    />
  );
}
