import { z } from 'zod';
import { currencySchema } from '../money/currencies.ts';
import { getSportRules } from '../sports/registry.ts';
import { SPORTS, sportSchema } from '../sports/sport.ts';

export const MAX_GROUP_PLAYERS = 200;

/** The sports that are played between two sides. */
export const PICKUP_SPORTS = SPORTS.filter((sport) => !getSportRules(sport).hasCompetitors);

export const groupPlayerSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    userId: z.string().nullable().describe('Null for a guest and for a former member'),
    role: z.enum(['organiser', 'member', 'guest', 'former']),
  })
  .meta({ id: 'GroupPlayer' });
export type GroupPlayer = z.infer<typeof groupPlayerSchema>;

export const groupSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  sport: sportSchema,
  isArchived: z.boolean(),
});
export type GroupSummary = z.infer<typeof groupSummarySchema>;

export const pickupGroupSchema = groupSummarySchema
  .extend({
    code: z.string(),
    currency: currencySchema,
    organiserId: z.string().nullable().describe('The organiser who joined first'),
    memberIds: z.array(z.string()),
    players: z.array(groupPlayerSchema).describe('In name order'),
  })
  .meta({ id: 'PickupGroup' });
export type PickupGroup = z.infer<typeof pickupGroupSchema>;

export function listActivePlayers({ players }: Pick<PickupGroup, 'players'>): GroupPlayer[] {
  return players.filter(({ role }) => role !== 'former');
}

export function listUserIds(players: readonly GroupPlayer[]): string[] {
  return players.flatMap(({ userId }) => userId ?? []);
}
