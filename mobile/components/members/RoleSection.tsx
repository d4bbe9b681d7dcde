import { useState, type ReactNode } from 'react';
import type { MemberList } from '@homestand/domain/api/members';
import type { Member, MemberRole } from '@homestand/domain/members/member';
import { ROLE_TEXTS } from '@homestand/domain/members/roleTexts';
import { DisplayNameForm } from '@/components/account/ProfileRow';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { createInvitation, removeMember, revokeInvitation } from '@/services/members';
import { navigateBack } from '@/services/navigation';
import { showErrorToast } from '@/services/toasts';
import { requestConfirmation } from '@/store/confirmation';
import { useCurrentUser } from '@/store/session';
import { InvitationLinks } from './InvitationLinks';

export function getMemberName(member: Member): string {
  return member.displayName || 'No name yet';
}

interface RoleSectionProps {
  role: MemberRole;
  list: MemberList;
  /** The league for staff, and the team for the other roles. */
  owner: { id: string; name: string };
  canManage: boolean;
}

/** The holders of one role and its open links, with the controls to invite, revoke, remove and leave. */
export function RoleSection({ role, list, owner, canManage }: RoleSectionProps): ReactNode {
  const { sectionTitle, roleName, summary } = ROLE_TEXTS[role];
  const scope = { leagueId: list.leagueId, teamId: role === 'staff' ? null : owner.id };
  const members = list.members.filter((member) => member.role === role);
  const invitations = list.invitations.filter((invitation) => invitation.role === role);
  const userId = useCurrentUser()?.id;
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const closeNameSheet = (): void => setIsNameSheetOpen(false);

  async function confirmRemoval(member: Member): Promise<void> {
    const title = `Remove ${getMemberName(member)}?`;
    const revokedLinks = role === 'staff' ? 'Links that they made stop' : "The members' link stops";
    const message = `They stop being ${roleName} at once. ${revokedLinks} working too, so they can't rejoin.`;
    if (await requestConfirmation({ title, message, confirmLabel: 'Remove', isDestructive: true })) {
      await removeMember(scope, member.userId).catch(showErrorToast);
    }
  }

  async function confirmLeaving(member: Member): Promise<void> {
    const message = `You stop being ${roleName}, and need an invitation to come back.`;
    if (
      await requestConfirmation({ title: `Leave ${owner.name}?`, message, confirmLabel: 'Leave', isDestructive: true })
    ) {
      await removeMember(scope, member.userId).then(navigateBack, showErrorToast);
    }
  }

  function renderControl(member: Member): ReactNode {
    if (role === 'staff' && members.length === 1) return null;
    if (member.userId === userId)
      return <Button variant="destructiveText" label="Leave" onPress={() => void confirmLeaving(member)} />;
    const label = `Remove ${getMemberName(member)}`;
    return (
      canManage && (
        <IconButton
          icon="remove-circle-outline"
          color="red"
          label={label}
          onPress={() => void confirmRemoval(member)}
        />
      )
    );
  }

  return (
    <Section title={sectionTitle} detail={members.length > 0 ? String(members.length) : 'None yet'}>
      <Text color="secondary">{summary}</Text>
      {members.length > 0 && (
        <SeparatedRows>
          {members.map((member) => (
            <ListRow
              key={member.userId}
              leading={<Avatar person={{ name: member.displayName }} size={40} />}
              title={getMemberName(member)}
              subtitle={member.userId === userId ? 'You' : null}
              control={renderControl(member)}
            />
          ))}
        </SeparatedRows>
      )}
      {members.some((member) => member.userId === userId && member.displayName === '') && (
        <Notice
          message="Your invitations don't say who they are from."
          action={<Button variant="text" label="Add your name" onPress={() => setIsNameSheetOpen(true)} />}
        />
      )}
      <InvitationLinks
        role={role}
        invitations={invitations}
        canInvite={canManage}
        message={`Join ${owner.name} on Homestand as ${roleName}.`}
        createLink={() => createInvitation(scope, role)}
        revokeLink={(invitationId) => revokeInvitation(scope, invitationId)}
      />
      <Sheet title="Your name" isOpen={isNameSheetOpen} onClose={closeNameSheet}>
        <DisplayNameForm displayName="" onDone={closeNameSheet} />
      </Sheet>
    </Section>
  );
}
