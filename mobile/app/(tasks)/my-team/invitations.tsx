import type { ReactNode } from 'react';
import { OperatorScreen } from '@/components/account/OperatorScreen';
import { TeamAdminInvitations } from '@/components/myTeam/TeamAdminInvitations';

export default function TeamAdminInvitationsRoute(): ReactNode {
  return (
    <OperatorScreen title="My team invitations">
      <TeamAdminInvitations />
    </OperatorScreen>
  );
}
