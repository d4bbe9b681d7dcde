import type { ReactNode } from 'react';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { ROLE_TEXTS } from '@homestand/domain/members/roleTexts';
import { InvitationLinks } from '@/components/members/InvitationLinks';
import { ScreenScrollView } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTeamAdminInvitations } from '@/hooks/useMembers';
import { useRefresh } from '@/hooks/useRefresh';
import { sendMutation } from '@/services/mutations';

export function TeamAdminInvitations(): ReactNode {
  const { sectionTitle, summary } = ROLE_TEXTS.teamAdmin;
  const query = useTeamAdminInvitations();
  return (
    <ScreenScrollView refresh={useRefresh(query)}>
      <QueryBoundary query={query}>
        {({ invitations }) => (
          <Section title={sectionTitle} detail={String(invitations.length)}>
            <Text color="secondary">{summary}</Text>
            <InvitationLinks
              role="teamAdmin"
              invitations={invitations}
              canInvite
              message="You're invited to run your basketball team on Homestand."
              createLink={() => sendMutation(standaloneTeamsApi.createInvitation, {})}
              revokeLink={(invitationId) =>
                sendMutation(standaloneTeamsApi.revokeInvitation, { params: { invitationId } })
              }
            />
          </Section>
        )}
      </QueryBoundary>
    </ScreenScrollView>
  );
}
