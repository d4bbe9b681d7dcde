import { z } from 'zod';
import type { Game } from '../games/game.ts';

export const themePreferenceSchema = z.enum(['light', 'dark', 'system']);
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    username: z.string().nullable(),
    hasAcceptedTerms: z.boolean(),
    theme: themePreferenceSchema,
    isOperator: z.boolean(),
    roles: z.record(z.string(), z.enum(['staff', 'captain'])).describe('Highest role by league id'),
    teamIds: z.array(z.string()).describe('Teams that the user is a member or captain of'),
    captainTeamIds: z.array(z.string()),
    pickupGroupIds: z.array(z.string()),
    followedTeamIds: z.array(z.string()),
    blockedUserIds: z.array(z.string()),
    acceptsAlertEmails: z.boolean(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

// These decide which controls the app shows. The server checks permissions again on every request.

export function isLeagueStaff(user: User | null, leagueId: string): boolean {
  return user?.roles[leagueId] === 'staff';
}

export function isStaffOrCaptain(user: User | null, leagueId: string, teamIds: readonly string[]): boolean {
  return isLeagueStaff(user, leagueId) || teamIds.some((teamId) => user?.captainTeamIds.includes(teamId));
}

export function canScoreGame(user: User | null, { leagueId, homeTeamId, awayTeamId }: Game): boolean {
  return isStaffOrCaptain(user, leagueId, [homeTeamId, awayTeamId]) || Boolean(user?.pickupGroupIds.includes(leagueId));
}
