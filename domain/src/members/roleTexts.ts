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

export const ROLE_TEXTS: Record<InvitationRole, RoleTexts> = {
  staff: {
    sectionTitle: 'Staff',
    roleName: 'league staff',
    inviteLabel: 'Invite staff',
    summary: 'Staff can change everything in the league.',
    permissions: [
      'Edit teams and the schedule',
      'Score games and correct results',
      'Invite and remove staff and captains',
    ],
  },
  captain: {
    sectionTitle: 'Captains',
    roleName: 'captain',
    inviteLabel: 'Invite a captain',
    summary: 'Captains edit the team and its roster, and score its games.',
    permissions: ["Edit the team's name, logo and roster", "Score the team's games live", 'Invite team members'],
  },
  teamMember: {
    sectionTitle: 'Members',
    roleName: 'a team member',
    inviteLabel: 'Invite the team',
    summary: 'Players, coaches and parents all join with the same link.',
    permissions: ["Find the team's games under My teams", 'See who else is in the team'],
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
