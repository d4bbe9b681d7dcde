import { z } from 'zod';
import type { Side } from '../common/sides.ts';
import { liveStatusSchema } from '../events/liveStatus.ts';
import { venueSchema } from '../leagues/league.ts';
import type { LeagueKind } from '../leagues/leagueKind.ts';
import { gameResultSchema, outcomeSchema } from '../results/gameResult.ts';
import { sportSchema } from '../sports/sport.ts';
import { playerSummarySchema, teamSummarySchema } from '../teams/team.ts';

const gameStatusSchema = z.enum(['scheduled', 'live', 'final', 'postponed', 'cancelled']);
export type GameStatus = z.infer<typeof gameStatusSchema>;

/** Self-contained, so a card can be drawn from a socket message or without its league. */
export const gameSchema = z
  .object({
    id: z.string(),
    leagueId: z.string(),
    pickupGroupId: z.string().nullable().describe('Equals leagueId in a pickup game'),
    teamId: z.string().nullable().describe('The standalone team whose game this is'),
    opponentName: z.string().nullable().describe("That team's opponent"),
    seasonId: z.string(),
    sport: sportSchema,
    divisionId: z.string().nullable().describe("The home team's division"),
    awayDivisionId: z.string().nullable(),
    homeTeamId: z.string(),
    awayTeamId: z.string(),
    homeTeam: teamSummarySchema,
    awayTeam: teamSummarySchema,
    homePlayerId: z
      .string()
      .nullable()
      .describe('Set in a bout between competitors; the teams are then their academies'),
    awayPlayerId: z.string().nullable(),
    homePlayer: playerSummarySchema.nullable(),
    awayPlayer: playerSummarySchema.nullable(),
    venueId: z.string().nullable(),
    venue: venueSchema.nullable(),
    startAt: z.string().nullable().describe('Null while the game has no date'),
    utcOffsetMinutes: z.number().describe("The league's UTC offset at startAt"),
    matchday: z.number().nullable(),
    status: gameStatusSchema,
    ...gameResultSchema.shape,
    outcome: outcomeSchema.nullable().describe('Null until the game is final'),
    liveStatus: liveStatusSchema.nullable(),
    isKnockout: z.boolean(),
    roundName: z.string().nullable(),
    bracketId: z.string().nullable(),
    bracketSlot: z.number().nullable(),
    seriesGameNumber: z.number().nullable().describe('From 1, in a bracket'),
    videoIds: z.array(z.string()),
    sheetStatus: z.enum(['none', 'uploading', 'reading', 'scoring', 'applying', 'done', 'failed']),
    updatedAt: z.string(),
  })
  .meta({ id: 'Game' });
export type Game = z.infer<typeof gameSchema>;

export function hasScore(game: Pick<Game, 'status'>): boolean {
  return game.status === 'live' || game.status === 'final';
}

export function isPostponedOrCancelled({ status }: Pick<Game, 'status'>): boolean {
  return status === 'postponed' || status === 'cancelled';
}

/** Returns null when teamId is not one of the game's teams. */
export function getTeamSide(game: Pick<Game, 'homeTeamId' | 'awayTeamId'>, teamId: string): Side | null {
  if (teamId === game.homeTeamId) return 'home';
  return teamId === game.awayTeamId ? 'away' : null;
}

export function getLeagueKind({ pickupGroupId, teamId }: Pick<Game, 'pickupGroupId' | 'teamId'>): LeagueKind {
  if (pickupGroupId) return 'pickup';
  return teamId ? 'standalone' : 'league';
}
