import sql, { type Sql } from 'sql-template-tag';
import type { InvitationRole, InvitationStatus } from '@homestand/domain/members/invitation';
import type { MemberRole, MemberScope } from '@homestand/domain/members/member';
import type { TeamSummary } from '@homestand/domain/teams/team';
import type { Database } from '../database/database.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { buildTeamSummaryJson } from '../teams/queries.ts';

/** leagueId is null for role "teamAdmin". */
export interface InvitationScope {
  leagueId: string | null;
  teamId: string | null;
}

export interface NewInvitation extends InvitationScope {
  id: string;
  tokenHash: Buffer;
  role: InvitationRole;
  inviterId: string;
  expiresAt: string;
}

export interface InvitationRow extends NewInvitation {
  status: InvitationStatus;
  inviterName: string;
  team: TeamSummary | null;
}

function buildInvitationSelect(now: Date): Sql {
  return sql`
    SELECT invitations.id, token_hash AS "tokenHash", invitations.league_id AS "leagueId", team_id AS "teamId", role,
      inviter_id AS "inviterId", users.display_name AS "inviterName", expires_at AS "expiresAt",
      CASE WHEN invitations.status = 'open' AND expires_at <= ${now} THEN 'expired' ELSE invitations.status END AS status,
      CASE WHEN team_id IS NOT NULL THEN ${buildTeamSummaryJson('teams')} END AS team
    FROM invitations JOIN users ON users.id = inviter_id LEFT JOIN teams ON teams.id = team_id`;
}

export function getInvitation(database: Database, tokenHash: Buffer, now: Date): Promise<InvitationRow> {
  return database.queryRow(sql`${buildInvitationSelect(now)} WHERE token_hash = ${tokenHash}`);
}

/** A null teamId lists the whole league's. */
export function listOpenInvitations(
  database: Database,
  { leagueId, teamId }: InvitationScope,
  roles: InvitationRole[],
  now: Date,
): Promise<InvitationRow[]> {
  return database.queryRows(sql`
    ${buildInvitationSelect(now)}
    WHERE invitations.league_id ${leagueId ? sql`= ${leagueId}` : sql`IS NULL`}
      AND (${teamId}::uuid IS NULL OR team_id = ${teamId})
      AND role = ANY(${roles}) AND invitations.status = 'open' AND expires_at > ${now}
    ORDER BY expires_at`);
}

export async function insertInvitation(transaction: Database, invitation: NewInvitation): Promise<void> {
  const { id, tokenHash, leagueId, teamId, role, inviterId, expiresAt } = invitation;
  await transaction.execute(sql`
    INSERT INTO invitations (id, token_hash, league_id, team_id, role, inviter_id, expires_at)
    VALUES (${id}, ${tokenHash}, ${leagueId}, ${teamId}, ${role}, ${inviterId}, ${expiresAt})`);
}

export async function getInvitationRole(
  database: Database,
  { leagueId, teamId }: MemberScope,
  invitationId: string,
): Promise<MemberRole> {
  const { role } = await database.queryRow<{ role: MemberRole }>(sql`
    SELECT role FROM invitations
    WHERE id = ${invitationId} AND league_id = ${leagueId} AND team_id IS NOT DISTINCT FROM ${teamId}`);
  return role;
}

async function closeInvitations(
  { transaction, league, now }: LeagueWrite,
  status: 'used' | 'revoked',
  condition: Sql,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE invitations SET status = ${status}
    WHERE league_id = ${league.id} AND status = 'open' AND expires_at > ${now} AND ${condition}`);
}

export function closeInvitation(write: LeagueWrite, invitationId: string, status: 'used' | 'revoked'): Promise<void> {
  return closeInvitations(write, status, sql`id = ${invitationId}`);
}

export function revokeTeamLink(write: LeagueWrite, teamId: string | null): Promise<void> {
  return closeInvitations(write, 'revoked', sql`team_id = ${teamId} AND role = 'teamMember'`);
}

export function revokeInvitationsByInviter(write: LeagueWrite, inviterId: string): Promise<void> {
  return closeInvitations(write, 'revoked', sql`inviter_id = ${inviterId}`);
}

/** Throws RowNotFoundError unless the invitation is still open. */
export async function closeTeamAdminInvitation(
  database: Database,
  invitationId: string,
  status: 'used' | 'revoked',
): Promise<void> {
  await database.queryRow(sql`
    UPDATE invitations SET status = ${status} WHERE id = ${invitationId} AND role = 'teamAdmin' AND status = 'open' RETURNING id`);
}
