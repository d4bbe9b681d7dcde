import { z } from 'zod';
import { leagueSummarySchema } from '../leagues/league.ts';
import { teamSummarySchema } from '../teams/team.ts';
import { memberRoleSchema } from './member.ts';

/** "teamAdmin" comes from an operator, belongs to no league, and lets its holder create a standalone team. */
const invitationRoleSchema = z.enum([...memberRoleSchema.options, 'teamAdmin']);
export type InvitationRole = z.infer<typeof invitationRoleSchema>;

export const INVITATION_RULES: Record<InvitationRole, { isSingleUse: boolean; lifetimeDays: number }> = {
  staff: { isSingleUse: true, lifetimeDays: 7 },
  captain: { isSingleUse: true, lifetimeDays: 7 },
  teamMember: { isSingleUse: false, lifetimeDays: 30 },
  teamAdmin: { isSingleUse: true, lifetimeDays: 30 },
};

const invitationStatusSchema = z.enum(['open', 'used', 'expired', 'revoked']);
export type InvitationStatus = z.infer<typeof invitationStatusSchema>;

export const CLOSED_INVITATION_MESSAGES: Record<Exclude<InvitationStatus, 'open'>, string> = {
  used: 'This link works once, and someone has already used it. Ask for a new one.',
  expired: 'This link has expired. Ask for a new one.',
  revoked: 'This link was revoked. Ask for a new one.',
};

/** An open invitation, as those who manage it see it. */
export const invitationSchema = z
  .object({
    id: z.string(),
    role: invitationRoleSchema,
    teamId: z.string().nullable(),
    expiresAt: z.string(),
    inviterName: z.string(),
    url: z.string().nullable().describe("Null for another person's single-use link"),
  })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;

/** What the holder of a link sees before accepting it. */
export const invitationPreviewSchema = z
  .object({
    role: invitationRoleSchema,
    status: invitationStatusSchema,
    expiresAt: z.string(),
    inviterName: z.string(),
    league: leagueSummarySchema.nullable().describe('Null for role teamAdmin'),
    team: teamSummarySchema.nullable(),
  })
  .meta({ id: 'InvitationPreview' });
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;
