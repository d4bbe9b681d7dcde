import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { INVITATION_RULES, type Invitation, type InvitationRole } from '@homestand/domain/members/invitation';
import { ROLE_TEXTS } from '@homestand/domain/members/roleTexts';
import { Button } from '@/components/ui/Button';
import { useShareLink } from '@/hooks/useShareLink';
import { showErrorToast } from '@/services/toasts';
import { requestConfirmation } from '@/store/confirmation';
import { InvitationCard } from './InvitationCard';

interface InvitationLinksProps {
  role: InvitationRole;
  invitations: Invitation[];
  canInvite: boolean;
  /** Shared with each link. */
  message: string;
  createLink: () => Promise<Invitation>;
  revokeLink: (invitationId: string) => Promise<void>;
}

/** One role's open links, with the controls to create, share and revoke them. */
export function InvitationLinks({
  role,
  invitations,
  canInvite,
  message,
  createLink,
  revokeLink,
}: InvitationLinksProps): ReactNode {
  const shareLink = useShareLink();
  const creation = useMutation({ mutationFn: createLink, onSuccess: shareInvitation, onError: showErrorToast });

  function shareInvitation({ url }: Invitation): void {
    if (url !== null) shareLink(message, url);
  }

  async function confirmRevocation({ id }: Invitation): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Revoke this link?',
      message: 'Nobody can join with it any more. You can make a new one.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) await revokeLink(id).catch(showErrorToast);
  }

  return (
    <>
      {invitations.map((invitation) => (
        <InvitationCard
          key={invitation.id}
          invitation={invitation}
          onShare={() => shareInvitation(invitation)}
          onRevoke={() => void confirmRevocation(invitation)}
        />
      ))}
      {canInvite && (INVITATION_RULES[role].isSingleUse || invitations.length === 0) && (
        <Button
          variant="outlined"
          icon="person-add-outline"
          label={ROLE_TEXTS[role].inviteLabel}
          isLoading={creation.isPending}
          onPress={() => creation.mutate()}
        />
      )}
    </>
  );
}
