import { randomUUID } from 'node:crypto';
import { ApiError } from '@homestand/domain/api/errors';
import type { CreatedInvitation } from '@homestand/domain/api/invitations';
import { DAY_MS } from '@homestand/domain/common/durations';
import { leagueSummarySchema } from '@homestand/domain/leagues/league';
import {
  CLOSED_INVITATION_MESSAGES,
  INVITATION_RULES,
  type Invitation,
  type InvitationPreview,
  type InvitationRole,
} from '@homestand/domain/members/invitation';
import { hasMemberRole, type MemberRole, type MemberScope } from '@homestand/domain/members/member';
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
import { insertTeamGrant } from '../standaloneTeams/teams.ts';
import { getUser } from '../users/service.ts';
import {
  closeInvitation,
  closeTeamAdminInvitation,
  getInvitation,
  getInvitationRole,
  insertInvitation,
  listOpenInvitations,
  revokeTeamLink,
  type InvitationRow,
  type InvitationScope,
  type NewInvitation,
} from './queries.ts';
import { buildInvitationUrl, deriveToken, hashToken } from './tokens.ts';

export async function issueInvitation(
  { database, clock, settings }: ServerContext,
  fields: Omit<NewInvitation, 'id' | 'tokenHash' | 'expiresAt'>,
): Promise<CreatedInvitation> {
  const { role, teamId } = fields;
  const id = randomUUID();
  const token = deriveToken(settings, id);
  const tokenHash = hashToken(token);
  const now = clock.now();
  const expiresAt = new Date(now.getTime() + INVITATION_RULES[role].lifetimeDays * DAY_MS).toISOString();
  await insertInvitation(database, { ...fields, id, tokenHash, expiresAt });
  const { inviterName } = await getInvitation(database, tokenHash, now);
  return { id, role, teamId, expiresAt, inviterName, token, url: buildInvitationUrl(settings, token) };
}

export function createInvitation(
  context: ServerContext,
  grant: LeagueGrant,
  role: MemberRole,
): Promise<CreatedInvitation> {
  requireManagedRole(grant, role);
  const scope = getMemberScope(grant);
  return writeLeague(context, scope.leagueId, async (write) => {
    if (!INVITATION_RULES[role].isSingleUse) await revokeTeamLink(write, scope.teamId);
    return issueInvitation(
      { ...context, database: write.transaction },
      { ...scope, role, inviterId: grant.session.userId },
    );
  });
}

export function listInvitations(context: ServerContext, grant: LeagueGrant): Promise<Invitation[]> {
  return listScopeInvitations(context, getMemberScope(grant), listManagedRoles(grant), grant.session.userId);
}

export async function listScopeInvitations(
  { database, clock, settings }: ServerContext,
  scope: InvitationScope,
  roles: InvitationRole[],
  callerId: string,
): Promise<Invitation[]> {
  const rows = await listOpenInvitations(database, scope, roles, clock.now());
  return rows.map(({ id, role, teamId, expiresAt, inviterId, inviterName, tokenHash }) => {
    const token = deriveToken(settings, id);
    // A single-use link is shown to its inviter only, so removing that user revokes every such link that they know.
    const isShared = !INVITATION_RULES[role].isSingleUse || inviterId === callerId;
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
  const league = leagueId === null ? null : leagueSummarySchema.parse(await getLeague(database, leagueId));
  return { role, status, expiresAt, inviterName, league, team };
}

function requireOpenInvitation({ status }: InvitationRow): void {
  if (status !== 'open')
    throw new ApiError(410, { code: `invitation_${status}`, message: CLOSED_INVITATION_MESSAGES[status] });
}

function acceptTeamAdminInvitation(
  { database }: ServerContext,
  invitation: InvitationRow,
  userId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (!(await insertTeamGrant(transaction, userId))) return;
    requireOpenInvitation(invitation);
    await closeTeamAdminInvitation(transaction, invitation.id, 'used');
  });
}

function acceptLeagueInvitation(
  context: ServerContext,
  { tokenHash, ...member }: MemberScope & { role: MemberRole; tokenHash: Buffer },
  userId: string,
): Promise<void> {
  return writeLeague(context, member.leagueId, async (write) => {
    const { transaction, now } = write;
    // Read again under the league's lock, so that only one of two concurrent callers finds the link open.
    const invitation = await getInvitation(transaction, tokenHash, now);
    if (hasMemberRole(await getUser({ ...context, database: transaction }, userId), member)) return;
    requireOpenInvitation(invitation);
    await upsertMember(transaction, member, userId);
    if (invitation.teamId !== null) await followJoinedTeam(transaction, userId, invitation.teamId);
    if (INVITATION_RULES[invitation.role].isSingleUse) await closeInvitation(write, invitation.id, 'used');
    await enqueuePaymentAlerts(transaction, now, member.leagueId);
    await publishAccessChange(transaction, userId);
  });
}

export async function acceptInvitation(context: ServerContext, token: string, userId: string): Promise<User> {
  const invitation = await getInvitation(context.database, hashToken(token), context.clock.now());
  const { leagueId, role } = invitation;
  if (role === 'teamAdmin' || leagueId === null) await acceptTeamAdminInvitation(context, invitation, userId);
  else await acceptLeagueInvitation(context, { ...invitation, leagueId, role }, userId);
  return getUser(context, userId);
}
