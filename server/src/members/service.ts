import type { MemberList } from '@homestand/domain/api/members';
import type { LeagueGrant } from '../access/policies.ts';
import type { ServerContext } from '../context.ts';
import { createConflictError, createNotFoundError } from '../http/errors.ts';
import { revokeInvitationsByInviter, revokeTeamLink } from '../invitations/queries.ts';
import { listInvitations } from '../invitations/service.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { publishAccessChange } from '../realtime/publish.ts';
import { getMemberScope, requireManagedRole } from './permissions.ts';
import { deleteMember, listMembers } from './queries.ts';

export async function getMemberList(context: ServerContext, grant: LeagueGrant): Promise<MemberList> {
  return {
    leagueId: grant.scope.leagueId,
    members: await listMembers(context.database, getMemberScope(grant)),
    invitations: await listInvitations(context, grant),
  };
}

/** Runs under the league's lock, so two staff members cannot remove each other at the same moment. */
export function removeMember(context: ServerContext, grant: LeagueGrant, userId: string): Promise<void> {
  const scope = getMemberScope(grant);
  return writeLeague(context, scope.leagueId, async (write) => {
    const members = (await listMembers(write.transaction, scope)).filter(({ teamId }) => teamId === scope.teamId);
    const member = members.find((candidate) => candidate.userId === userId);
    if (!member) throw createNotFoundError('Member');
    const isLeaving = userId === grant.session.userId;
    if (!isLeaving) requireManagedRole(grant, member.role);

    // Links that the user holds are revoked, because they would grant the role again.
    if (member.role === 'staff') {
      if (members.length === 1 && !write.league.isArchived) {
        throw createConflictError(
          'last_staff_member',
          'A league needs at least one staff member. Invite another first, or archive the league.',
        );
      }
      await revokeInvitationsByInviter(write, userId);
    } else if (!isLeaving) {
      await revokeTeamLink(write, scope.teamId);
    }
    await deleteMember(write.transaction, scope, userId);
    await publishAccessChange(write.transaction, userId);
  });
}
