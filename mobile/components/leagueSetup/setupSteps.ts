import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { SportRules } from '@homestand/domain/sports/SportRules';
import { listActiveTeams } from '@homestand/domain/teams/teamGroups';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { openManagePage } from '@/services/management';

/** The steps that follow the league's creation, in order. */
export const SETUP_STEPS = ['divisions', 'teams', 'venues', 'schedule'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** Sport, then name, logo and time zone. */
export const CREATION_STEP_COUNT = 2;
export const SETUP_STEP_COUNT = CREATION_STEP_COUNT + SETUP_STEPS.length;

export interface SetupFormProps {
  league: LeagueDetail;
  /** Set during guided set-up. Without it, a saved form goes back. */
  onContinue?: () => void;
}

export function openSetupStep(leagueId: string, step: SetupStep): void {
  openManagePage(leagueId, `setup?step=${step}`);
}

/** One academy can hold an event of its own. */
export function hasEnoughTeams(league: LeagueDetail): boolean {
  return listActiveTeams(league).length >= (getSportRules(league.sport).hasCompetitors ? 1 : 2);
}

/** Those whom the "teams" step adds, in lower case. */
export function getEntrantsTerm({ terms, hasCompetitors }: SportRules): string {
  return hasCompetitors ? `${terms.player}s` : terms.teams;
}

export function createAddEntrantsAction({ id, sport }: LeagueDetail): EmptyStateProps['action'] {
  const rules = getSportRules(sport);
  return {
    label: `Add ${getEntrantsTerm(rules)}`,
    onPress: () => openManagePage(id, rules.hasCompetitors ? 'add-competitors' : 'add-teams'),
  };
}

/** For a season without games. Venues are optional, so they are asked for only in a league that has none. */
export function findOpenStep(league: LeagueDetail): SetupStep {
  const { divisions, venues } = league;
  if (divisions.length === 0) return 'divisions';
  if (!hasEnoughTeams(league)) return 'teams';
  return venues.length === 0 ? 'venues' : 'schedule';
}
