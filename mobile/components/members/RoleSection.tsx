import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { MemberList } from '@homestand/domain/api/members';
import { INVITATION_RULES, type Invitation } from '@homestand/domain/members/invitation';
import type { Member, MemberRole } from '@homestand/domain/members/member';
import { ROLE_TEXTS } from '@homestand/domain/members/roleTexts';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Text } from '@/components/ui/Text';
import { useShareLink } from '@/hooks/useShareLink';
import { createInvitation, removeMember, revokeInvitation } from '@/services/members';
import { navigateBack } from '@/services/navigation';
import { showErrorToast } from '@/services/toasts';
import { requestConfirmation } from '@/store/confirmation';
import { useCurrentUser } from '@/store/session';
import { InvitationCard } from './InvitationCard';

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
  const { sectionTitle, roleName, inviteLabel, summary } = ROLE_TEXTS[role];
  const scope = { leagueId: list.leagueId, teamId: role === 'staff' ? null : owner.id };
  const members = list.members.filter((member) => member.role === role);
  const invitations = list.invitations.filter((invitation) => invitation.role === role);
  const userId = useCurrentUser()?.id;
  const shareLink = useShareLink();
  const creation = useMutation({
    mutationFn: () => createInvitation(scope, role),
    onSuccess: shareInvitation,
    onError: showErrorToast,
  });

  function shareInvitation({ url }: Invitation): void {
    if (url !== null) shareLink(`Join ${owner.name} on Homestand as ${roleName}.`, url);
  }

  async function confirmRevocation(invitation: Invitation): Promise<void> {
    const message = 'Nobody can join with it any more. You can make a new one.';
    if (
      await requestConfirmation({ title: 'Revoke this link?', message, confirmLabel: 'Revoke', isDestructive: true })
    ) {
      await revokeInvitation(scope, invitation.id).catch(showErrorToast);
    }
  }

  async function confirmRemoval(member: Member): Promise<void> {
    const title = `Remove ${getMemberName(member)}?`;
    const revokedLinks = role === 'staff' ? 'Links that they made stop' : "The team's link stops";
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
      {invitations.map((invitation) => (
        <InvitationCard
          key={invitation.id}
          invitation={invitation}
          onShare={() => shareInvitation(invitation)}
          onRevoke={() => void confirmRevocation(invitation)}
        />
      ))}
      {canManage && (INVITATION_RULES[role].isSingleUse || invitations.length === 0) && (
        <Button
          variant="outlined"
          icon="person-add-outline"
          label={inviteLabel}
          isLoading={creation.isPending}
          onPress={() => creation.mutate()}
        />
      )}
    </Section>
  );
}
