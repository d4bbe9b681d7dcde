import { z } from 'zod';
import { groupBy } from '../common/collections.ts';
import { medalCountsSchema, medalSchema } from '../competitors/medals.ts';
import { playerSummarySchema, teamSummarySchema } from '../teams/team.ts';
import { formResultSchema } from './form.ts';
import { rankRangeSchema } from './rankRanges.ts';
import { totalsSchema } from './totals.ts';
import { zoneSchema } from './zones.ts';

export const standingsViewSchema = z.enum(['overall', 'home', 'away', 'live'], 'Choose overall, home, away or live.');
export type StandingsView = z.infer<typeof standingsViewSchema>;

export const withdrawalModeSchema = z.enum(['forfeitRemaining', 'voidAll'], 'Choose what happens to its games.');
export type WithdrawalMode = z.infer<typeof withdrawalModeSchema>;

export const adjustmentSchema = z
  .object({ id: z.string(), teamId: z.string(), points: z.number(), reason: z.string() })
  .meta({ id: 'Adjustment' });
export type Adjustment = z.infer<typeof adjustmentSchema>;

export const tieDecisionSchema = z
  .object({ id: z.string(), teamIds: z.array(z.string()).describe('Best first'), reason: z.string() })
  .meta({ id: 'TieDecision' });
export type TieDecision = z.infer<typeof tieDecisionSchema>;

const rankedTeamSchema = z.object({
  rank: z.number(),
  teamId: z.string(),
  ...totalsSchema.shape,
  record: z.string().describe("Wins, draws and losses in the sport's order"),
  form: z.array(formResultSchema).describe('The last five results, oldest first'),
  movement: z
    .number()
    .describe('Positions gained since the previous matchday; in the live view, over the official table'),
});

export const standingsRowSchema = rankedTeamSchema
  .extend({
    teamName: z.string(),
    team: teamSummarySchema,
    player: playerSummarySchema.nullish().describe('Set in a table of competitors; the team is then the academy'),
    medal: medalSchema.optional().describe("The competitor's best medal in the division"),
    gamesBehind: z.number().optional(),
    lastNightPoints: z.number().optional().describe("Bowling only, when the team played on the division's last night"),
    tieExplanation: z.string().nullable().describe('What separates the row from the next one, when the two are tied'),
    rankRange: rankRangeSchema.nullable().describe('Bounds of the final position, once the schedule is complete'),
    liveScore: z.object({ scoreFor: z.number(), scoreAgainst: z.number() }).nullable(),
    withdrawalMode: withdrawalModeSchema.nullable(),
  })
  .meta({ id: 'StandingsRow' });
export type StandingsRow = z.infer<typeof standingsRowSchema>;

export const divisionStandingsSchema = z
  .object({
    divisionId: z.string(),
    name: z.string(),
    rows: z.array(standingsRowSchema),
    zones: z.array(zoneSchema),
    isScheduleComplete: z.boolean(),
    adjustments: z.array(adjustmentSchema),
    tieDecisions: z.array(tieDecisionSchema),
    liveGameIds: z.array(z.string()),
  })
  .meta({ id: 'DivisionStandings' });
export type DivisionStandings = z.infer<typeof divisionStandingsSchema>;

/** One team's position in its table, for screens that do not show the table. */
export const teamStandingSchema = rankedTeamSchema
  .extend({
    divisionId: z.string().nullable().describe('Null for an academy, whose rank is in the medal table'),
    divisionName: z.string(),
    teamCount: z.number(),
    medals: medalCountsSchema.optional(),
  })
  .meta({ id: 'TeamStanding' });
export type TeamStanding = z.infer<typeof teamStandingSchema>;

/** Parsing drops the fields that only a table needs. */
export function buildTeamStanding({ divisionId, name, rows }: DivisionStandings, row: StandingsRow): TeamStanding {
  return teamStandingSchema.parse({ ...row, divisionId, divisionName: name, teamCount: rows.length });
}

/** The competitor's id in a table of competitors, otherwise the team's. */
export function getRowEntrantId({ player, teamId }: StandingsRow): string {
  return player?.id ?? teamId;
}

export const standingsHistorySchema = z.object({
  matchdays: z.array(
    z.object({
      key: z.string(),
      name: z.string().nullable(),
      axisLabel: z.string().describe("The matchday's number, or its day and month"),
      medianGame: z.object({ startAt: z.string(), utcOffsetMinutes: z.number() }).optional(),
    }),
  ),
  teams: z.array(z.object({ team: teamSummarySchema, ranks: z.array(z.number()).describe('One per matchday') })),
});
export type StandingsHistory = z.infer<typeof standingsHistorySchema>;

/** The consecutive rows that are tied with teamId on the primary criterion. Empty when it is not tied. */
export function findTiedRows(rows: readonly StandingsRow[], teamId: string): StandingsRow[] {
  let firstIndex = rows.findIndex((row) => row.teamId === teamId);
  let lastIndex = firstIndex;
  while (rows[firstIndex - 1]?.tieExplanation) firstIndex--;
  while (rows[lastIndex]?.tieExplanation) lastIndex++;
  return firstIndex === lastIndex ? [] : rows.slice(firstIndex, lastIndex + 1);
}

/** The groups of teams that are level on everything, which staff can order by hand. */
export function listSharedRankGroups(rows: readonly StandingsRow[]): StandingsRow[][] {
  return [...groupBy(rows, (row) => row.rank).values()].filter(
    (group) => group.length > 1 && group.some((row) => row.gamesPlayed > 0),
  );
}
