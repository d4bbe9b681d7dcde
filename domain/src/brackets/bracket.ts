import { z } from 'zod';
import { hasUniqueItems } from '../common/collections.ts';
import { createIntegerSchema, idSchema, nameSchema } from '../common/schemas.ts';
import type { Side } from '../common/sides.ts';
import { gameSchema, type Game } from '../games/game.ts';
import { playerSummarySchema, teamSummarySchema, type TeamSummary } from '../teams/team.ts';
import { bracketSummarySchema } from './bracketSummary.ts';
import { roundSchema } from './rounds.ts';
import { countRounds } from './slots.ts';

export const MAX_BRACKET_ENTRANTS = 512;

export const gameMinutesSchema = createIntegerSchema(1, 600).describe('From one start to the next at a venue');

/** A team, or a competitor with the team that they represent. */
export const entrantSchema = z
  .object({
    id: z.string().describe("The player's id for a competitor, otherwise the team's"),
    team: teamSummarySchema,
    player: playerSummarySchema.nullable(),
  })
  .meta({ id: 'Entrant' });
export type Entrant = z.infer<typeof entrantSchema>;

const seededEntrantSchema = entrantSchema.extend({ seed: z.number() });
export type SeededEntrant = z.infer<typeof seededEntrantSchema>;

const bracketSchema = bracketSummarySchema.extend({
  leagueId: z.string(),
  seasonId: z.string(),
  entrantCount: z.number(),
  entrants: z.array(seededEntrantSchema).describe('Best seed first'),
  rounds: z.array(roundSchema).describe('The final is last'),
  thirdPlaceName: z.string().nullable().describe('Null without a third-place game'),
  gameMinutes: z.number(),
});
export type Bracket = z.infer<typeof bracketSchema>;

const slotPlanSchema = gameSchema
  .pick({ startAt: true, utcOffsetMinutes: true, venue: true })
  .extend({ slot: z.number() });
export type SlotPlan = z.infer<typeof slotPlanSchema>;

export const bracketDetailSchema = bracketSchema
  .extend({
    games: z.array(gameSchema),
    slotPlans: z.array(slotPlanSchema).describe('The time and venue of each series that waits for an entrant'),
  })
  .meta({ id: 'Bracket' });
export type BracketDetail = z.infer<typeof bracketDetailSchema>;

export const bracketInputSchema = z.object({
  name: nameSchema,
  divisionId: idSchema.nullable().default(null),
  entrantIds: z
    .array(idSchema)
    .min(2, 'Add at least two entrants.')
    .max(MAX_BRACKET_ENTRANTS, `Use at most ${MAX_BRACKET_ENTRANTS} entrants.`)
    .refine(hasUniqueItems, 'List each entrant once.')
    .describe('Team ids or player ids, best seed first'),
  separatesTeammates: z.boolean().default(false).describe('Exchanges seeds so that teammates miss each other at first'),
  rounds: z
    .array(roundSchema)
    .max(countRounds(MAX_BRACKET_ENTRANTS), 'There are too many rounds.')
    .default([])
    .describe('The last is the final; missing early rounds get defaults'),
  thirdPlaceName: nameSchema.nullable().default(null),
  gameMinutes: gameMinutesSchema.optional(),
});
export type BracketInput = z.infer<typeof bracketInputSchema>;

/** An entrant, or a row of a table. */
export type EntrantIdentity = Pick<Entrant, 'team'> & Partial<Pick<Entrant, 'player'>>;

/** A competitor's crest is their initials on their academy's colour. */
export function getEntrantCrest({ team, player }: EntrantIdentity): TeamSummary {
  return player ? { id: player.id, name: player.name, color: team.color, logoUrl: null } : team;
}

export function getSideEntrant(game: Game, side: Side): Entrant {
  return { id: getEntrantId(game, side), team: game[`${side}Team`], player: game[`${side}Player`] };
}

export function getEntrantName({ team, player }: EntrantIdentity): string {
  return (player ?? team).name;
}

export function getEntrantId(game: Pick<Game, `${Side}TeamId` | `${Side}PlayerId`>, side: Side): string {
  return game[`${side}PlayerId`] ?? game[`${side}TeamId`];
}
