import { z } from 'zod';
import { bracketSummarySchema } from '../brackets/bracketSummary.ts';
import { postSchema } from '../content/post.ts';
import { sponsorSchema } from '../content/sponsor.ts';
import { gameSettingsSchema } from '../sports/gameSettings.ts';
import { sportSchema } from '../sports/sport.ts';
import { standingsRulesSchema } from '../standings/standingsRules.ts';
import { teamSchema, type Team } from '../teams/team.ts';
import { leagueKindSchema } from './leagueKind.ts';

export const seasonSchema = z.object({ id: z.string(), name: z.string() }).meta({ id: 'Season' });
export type Season = z.infer<typeof seasonSchema>;

export const divisionSchema = z
  .object({ id: z.string(), leagueId: z.string(), seasonId: z.string(), name: z.string(), category: z.string() })
  .meta({ id: 'Division' });
export type Division = z.infer<typeof divisionSchema>;

export const venueSchema = z.object({ id: z.string(), name: z.string(), note: z.string() }).meta({ id: 'Venue' });
export type Venue = z.infer<typeof venueSchema>;

export const leagueSummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    sport: sportSchema,
    logoUrl: z.string().nullable(),
    isFlash: z.boolean(),
    kind: leagueKindSchema,
  })
  .meta({ id: 'LeagueSummary' });
export type LeagueSummary = z.infer<typeof leagueSummarySchema>;

export const leagueSchema = leagueSummarySchema.extend({
  timeZone: z.string(),
  isArchived: z.boolean(),
  currentSeasonId: z.string(),
  settings: gameSettingsSchema,
  standingsRules: standingsRulesSchema,
});
export type League = z.infer<typeof leagueSchema>;

const leaguePublishingSchema = z.object({
  ownContentOnly: z.boolean(),
  chargesForApp: z.boolean(),
  paymentDueAt: z.string().nullable().describe('YYYY-MM-DD'),
  pinnedNewsId: z.string().nullable(),
  pinnedPost: postSchema.nullable(),
  sponsors: z.array(sponsorSchema),
});
export type LeaguePublishing = z.infer<typeof leaguePublishingSchema>;

export const leagueDetailSchema = leagueSchema
  .extend({
    ...leaguePublishingSchema.shape,
    seasons: z.array(seasonSchema),
    divisions: z.array(divisionSchema),
    teams: z.array(teamSchema),
    venues: z.array(venueSchema),
    brackets: z.array(bracketSummarySchema),
  })
  .meta({ id: 'League' });
export type LeagueDetail = z.infer<typeof leagueDetailSchema>;

/** The division's name, with its category when another of `divisions` has the same name. */
export function getDivisionLabel({ id, name, category }: Division, divisions: readonly Division[]): string {
  const isAmbiguous = divisions.some((other) => other.id !== id && other.name === name);
  return isAmbiguous && category ? `${name} (${category})` : name;
}

/** A null divisionId lists the teams that do not play in the season. */
export function listDivisionTeams({ teams }: Pick<LeagueDetail, 'teams'>, divisionId: string | null): Team[] {
  return teams.filter((team) => team.divisionId === divisionId);
}

export function listDivisionOptions({
  divisions,
}: Pick<LeagueDetail, 'divisions'>): { value: string; label: string }[] {
  return divisions.map((division) => ({ value: division.id, label: getDivisionLabel(division, divisions) }));
}

/** The divisions that a team can be entered into, and null for none. */
export function listEntryOptions(league: Pick<LeagueDetail, 'divisions'>): { value: string | null; label: string }[] {
  return [...listDivisionOptions(league), { value: null, label: 'Not playing' }];
}

/** The season that `divisions` belong to, unless it is the current one. */
export function findPastSeasonId({ divisions, currentSeasonId }: LeagueDetail): string | undefined {
  return divisions.find(({ seasonId }) => seasonId !== currentSeasonId)?.seasonId;
}
