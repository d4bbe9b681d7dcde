import { z } from 'zod';

/** A pickup group and a standalone team are leagues of their own kind, so they share all game code. */
export const leagueKindSchema = z.enum(['league', 'pickup', 'standalone']);
export type LeagueKind = z.infer<typeof leagueKindSchema>;

/** What users call the holders of role "staff". Plural, for the middle of a sentence. */
export const STAFF_NAMES: Record<LeagueKind, string> = {
  league: 'league staff',
  pickup: "the group's organisers",
  standalone: "the team's administrators",
};

export const UNAVAILABLE_MESSAGES: Record<LeagueKind, string> = {
  league: "Leagues don't have this.",
  pickup: "Pickup groups don't have this.",
  standalone: "Teams without a league don't have this.",
};

/** The line under a team's name. A standalone league has its team's name, which is not repeated. */
export function formatLeagueCaption(teamName: string, league: { name: string; kind: LeagueKind }): string {
  return league.kind === 'standalone' && league.name === teamName ? 'Independent team' : league.name;
}
