import type { CrestOwner } from '../teams/identity.ts';
import type { InvitationPreview, InvitationRole } from './invitation.ts';

interface RoleTexts {
  sectionTitle: string;
  /** Follows "as" or "You're". */
  roleName: string;
  inviteLabel: string;
  summary: string;
  permissions: string[];
}

/** League roles are worded to fit both teams and academies. */
export const ROLE_TEXTS: Record<InvitationRole, RoleTexts> = {
  staff: {
    sectionTitle: 'Staff',
    roleName: 'league staff',
    inviteLabel: 'Invite staff',
    summary: 'Staff can change everything in the league.',
    permissions: [
      'Edit the league and its schedule',
      'Keep score and correct results',
      'Invite and remove staff and captains',
    ],
  },
  captain: {
    sectionTitle: 'Captains',
    roleName: 'captain',
    inviteLabel: 'Invite a captain',
    summary: 'Captains edit the name, logo and roster, and keep score.',
    permissions: ['Edit the name, logo and roster', 'Keep score live and enter results', 'Invite members'],
  },
  teamMember: {
    sectionTitle: 'Members',
    roleName: 'a member',
    inviteLabel: 'Invite members',
    summary: 'Athletes, coaches and parents all join with the same link.',
    permissions: ['Find the schedule under My teams', 'Chat with the other members'],
  },
  teamAdmin: {
    sectionTitle: 'Open invitations',
    roleName: 'a team administrator',
    inviteLabel: 'Invite an administrator',
    summary: 'Each link lets one person create one basketball team that plays outside a league.',
    permissions: [
      'Create a basketball team and load its roster',
      'Schedule opponents and score each game',
      'Share its results, statistics and videos',
    ],
  },
};

/** Whose name and crest an invitation shows. */
export function getInvitationOwner({ team, league }: InvitationPreview): CrestOwner {
  return team ?? league ?? { id: '', name: 'My team', logoUrl: null };
}

export function describeInvitation({ inviterName, role }: InvitationPreview): string {
  return `${inviterName ? `${inviterName} invites you` : "You're invited"} to join as ${ROLE_TEXTS[role].roleName}.`;
}
