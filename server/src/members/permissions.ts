import { memberRoleSchema, type MemberRole, type MemberScope } from '@homestand/domain/members/member';
import type { LeagueGrant } from '../access/policies.ts';
import { createForbiddenError } from '../http/errors.ts';

/** The league or team that the request's path names. */
export function getMemberScope({ scope }: LeagueGrant): MemberScope {
  return { leagueId: scope.leagueId, teamId: scope.teamIds[0] ?? null };
}

/** The roles that the caller may grant and remove. */
export function listManagedRoles({ roles }: LeagueGrant): MemberRole[] {
  if (roles.includes('staff')) return memberRoleSchema.options;
  return roles.includes('captain') ? ['teamMember'] : [];
}

export function requireManagedRole(grant: LeagueGrant, role: MemberRole): void {
  if (listManagedRoles(grant).includes(role)) return;
  throw createForbiddenError(`Only league staff${role === 'teamMember' ? " or the team's captain" : ''} can do this.`);
}
