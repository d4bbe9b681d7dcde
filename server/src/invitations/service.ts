import { randomUUID } from 'node:crypto';
import { ApiError } from '@homestand/domain/api/errors';
import type { CreatedInvitation } from '@homestand/domain/api/invitations';
import { leagueSummarySchema } from '@homestand/domain/leagues/league';
import {
  CLOSED_INVITATION_MESSAGES,
  INVITATION_RULES,
  type Invitation,
  type InvitationPreview,
} from '@homestand/domain/members/invitation';
import { hasMemberRole, type MemberRole } from '@homestand/domain/members/member';
import type { User } from '@homestand/domain/users/user';
import type { LeagueGrant } from '../access/policies.ts';
import type { ServerContext } from '../context.ts';
import { followJoinedTeam } from '../following/service.ts';
import { getLeague } from '../leagues/queries.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { getMemberScope, listManagedRoles, requireManagedRole } from '../members/permissions.ts';
import { upsertMember } from '../members/queries.ts';
import { enqueuePaymentAlerts } from '../paymentDue/jobs.ts';
import { publishAccessChange } from '../realtime/publish.ts';
import { getUser } from '../users/service.ts';
import {
  closeInvitation,
  getInvitation,
  getInvitationRole,
  insertInvitation,
  listOpenInvitations,
  revokeTeamLink,
} from './queries.ts';
import { buildInvitationUrl, deriveToken, hashToken } from './tokens.ts';

const DAY_MS = 86_400_000;

export async function createInvitation(
  context: ServerContext,
  grant: LeagueGrant,
  role: MemberRole,
): Promise<CreatedInvitation> {
  requireManagedRole(grant, role);
  const { leagueId, teamId } = getMemberScope(grant);
  const { isSingleUse, lifetimeDays } = INVITATION_RULES[role];
  const id = randomUUID();
  const token = deriveToken(context.settings, id);
  const tokenHash = hashToken(token);

  return writeLeague(context, leagueId, async (write) => {
    const { transaction, now } = write;
    if (!isSingleUse) await revokeTeamLink(write, teamId);
    const expiresAt = new Date(now.getTime() + lifetimeDays * DAY_MS).toISOString();
    await insertInvitation(transaction, {
      id,
      tokenHash,
      leagueId,
      teamId,
      role,
      inviterId: grant.session.userId,
      expiresAt,
    });
    const { inviterName } = await getInvitation(transaction, tokenHash, now);
    return { id, role, teamId, expiresAt, inviterName, token, url: buildInvitationUrl(context.settings, token) };
  });
}

export async function listInvitations(
  { database, clock, settings }: ServerContext,
  grant: LeagueGrant,
): Promise<Invitation[]> {
  const rows = await listOpenInvitations(database, getMemberScope(grant), listManagedRoles(grant), clock.now());
  return rows.map(({ id, role, teamId, expiresAt, inviterId, inviterName, tokenHash }) => {
    const token = deriveToken(settings, id);
    // A single-use link is shown to its inviter only, so removing that user revokes every such link that they know.
    const isShared = !INVITATION_RULES[role].isSingleUse || inviterId === grant.session.userId;
    // The hashes differ after JWT_SECRET changes.
    const url = isShared && hashToken(token).equals(tokenHash) ? buildInvitationUrl(settings, token) : null;
    return { id, role, teamId, expiresAt, inviterName, url };
  });
}

export async function revokeInvitation(
  context: ServerContext,
  grant: LeagueGrant,
  invitationId: string,
): Promise<void> {
  requireManagedRole(grant, await getInvitationRole(context.database, getMemberScope(grant), invitationId));
  await writeLeague(context, grant.scope.leagueId, (write) => closeInvitation(write, invitationId, 'revoked'));
}

export async function getInvitationPreview(
  { database, clock }: ServerContext,
  token: string,
): Promise<InvitationPreview> {
  const { role, status, expiresAt, inviterName, leagueId, team } = await getInvitation(
    database,
    hashToken(token),
    clock.now(),
  );
  const league = leagueSummarySchema.parse(await getLeague(database, leagueId));
  return { role, status, expiresAt, inviterName, league, team };
}

export async function acceptInvitation(context: ServerContext, token: string, userId: string): Promise<User> {
  const { leagueId, tokenHash } = await getInvitation(context.database, hashToken(token), context.clock.now());
  await writeLeague(context, leagueId, async (write) => {
    const { transaction, now } = write;
    // Read again under the league's lock, so that only one of two concurrent callers finds the link open.
    const invitation = await getInvitation(transaction, tokenHash, now);
    if (hasMemberRole(await getUser({ ...context, database: transaction }, userId), invitation)) return;
    if (invitation.status !== 'open') {
      throw new ApiError(410, {
        code: `invitation_${invitation.status}`,
        message: CLOSED_INVITATION_MESSAGES[invitation.status],
      });
    }
    await upsertMember(transaction, invitation, userId);
    if (invitation.teamId !== null) await followJoinedTeam(transaction, userId, invitation.teamId);
    if (INVITATION_RULES[invitation.role].isSingleUse) await closeInvitation(write, invitation.id, 'used');
    await enqueuePaymentAlerts(transaction, now, leagueId);
    await publishAccessChange(transaction, userId);
  });
  return getUser(context, userId);
}
