import { z } from 'zod';
import { isLeagueStaff, type User } from '../users/user.ts';

export const memberRoleSchema = z.enum(['staff', 'captain', 'teamMember']);
export type MemberRole = z.infer<typeof memberRoleSchema>;

/** A league's staff when teamId is null, and otherwise one team's captains and members. */
export interface MemberScope {
  leagueId: string;
  teamId: string | null;
}

export const memberSchema = z
  .object({
    userId: z.string(),
    displayName: z.string(),
    role: memberRoleSchema,
    teamId: z.string().nullable().describe('Null for staff'),
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

/** A captain also counts as a member of the team. */
export function hasMemberRole(user: User, { leagueId, teamId, role }: MemberScope & { role: MemberRole }): boolean {
  if (teamId === null) return isLeagueStaff(user, leagueId);
  return (role === 'captain' ? user.captainTeamIds : user.teamIds).includes(teamId);
}
