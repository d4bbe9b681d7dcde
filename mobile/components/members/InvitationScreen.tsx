import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { usersApi } from '@homestand/domain/api/users';
import { nameSchema } from '@homestand/domain/common/schemas';
import { formatLeagueCaption } from '@homestand/domain/leagues/leagueKind';
import { CLOSED_INVITATION_MESSAGES, type InvitationPreview } from '@homestand/domain/members/invitation';
import { hasMemberRole } from '@homestand/domain/members/member';
import { describeInvitation, getInvitationOwner, ROLE_TEXTS } from '@homestand/domain/members/roleTexts';
import { getSportRules } from '@homestand/domain/sports/registry';
import { FormBody } from '@/components/forms/FormBody';
import { TextField } from '@/components/forms/TextField';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Crest } from '@/components/teams/Crest';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Card } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { useDefaultLeague } from '@/hooks/useDefaultLeague';
import { useInvitation } from '@/hooks/useMembers';
import { sendMutation } from '@/services/mutations';
import { openLeagueHome } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { requireSignIn } from '@/store/accountSheet';
import { updateSessionUser, useCurrentUser, useSession } from '@/store/session';
import { formatExpiry } from './InvitationCard';

const CLOSED_STATES = {
  used: { icon: 'checkmark-done-outline', title: 'Invitation already used' },
  expired: { icon: 'time-outline', title: 'Invitation expired' },
  revoked: { icon: 'close-outline', title: 'Invitation revoked' },
} as const;

const NOT_FOUND = { title: 'Invitation not found', message: 'The link may be incomplete. Ask for it again.' };

function openInvitationOwner({ league, team }: InvitationPreview): void {
  if (team) router.replace(`/team/${team.id}`);
  else if (league) openLeagueHome(league);
  else router.replace('/my-team');
}

interface InvitationProps {
  token: string;
  invitation: InvitationPreview;
}

function AcceptanceForm({ token, invitation }: InvitationProps): ReactNode {
  const { league, team, expiresAt } = invitation;
  const { roleName, permissions } = ROLE_TEXTS[invitation.role];
  const user = useCurrentUser();
  // Member lists show names and never email addresses, so an account without a name is asked for one.
  const needsName = user?.displayName === '';
  const form = useApiForm({
    schema: z.object({ displayName: needsName ? nameSchema : z.string() }),
    defaultValues: { displayName: '' },
    async onSubmit(body) {
      if (!(await requireSignIn())) return;
      if (needsName) await sendMutation(usersApi.updateCurrentUser, { body });
      else if (!useSession.getState().user?.displayName) return;
      updateSessionUser(await sendMutation(invitationsApi.acceptInvitation, { params: { token } }));
      showToast(`You're now ${roleName}`);
      openInvitationOwner(invitation);
    },
  });

  return (
    <FormBody form={form} submitLabel={user ? 'Accept invitation' : 'Sign in to accept'}>
      <View style={[layout.center, layout.tightStack]}>
        <Crest owner={getInvitationOwner(invitation)} size={80} />
        <Text role="heading" variant="largeTitle" align="center" style={styles.spaced}>
          {getInvitationOwner(invitation).name}
        </Text>
        {team && (
          <Text color="secondary" align="center">
            {league && formatLeagueCaption(team.name, league)}
          </Text>
        )}
        <Text variant="row" align="center" style={styles.spaced}>
          {describeInvitation(invitation)}
        </Text>
      </View>
      {needsName && (
        <TextField
          control={form.control}
          name="displayName"
          label="Your name"
          hint="The others see this name, and never your email address."
          autoComplete="name"
          onSubmitEditing={form.submit}
        />
      )}
      <Card style={layout.stack}>
        <Text variant="label" color="secondary">
          You will be able to
        </Text>
        {permissions.map((permission) => (
          <View key={permission} style={layout.row}>
            <Icon name="checkmark" size={18} color="green" />
            <Text variant="row" style={layout.fill}>
              {permission}
            </Text>
          </View>
        ))}
      </Card>
      <Text variant="caption" color="tertiary" align="center">
        {formatExpiry(expiresAt)}
      </Text>
    </FormBody>
  );
}

function InvitationContent({ token, invitation }: InvitationProps): ReactNode {
  const { role, status, league, team } = invitation;
  const user = useCurrentUser();
  useDefaultLeague(league);
  const teamTerm = league ? getSportRules(league.sport).terms.team : 'team';
  const action = {
    label: `View the ${!team && league?.kind === 'league' ? 'league' : teamTerm}`,
    onPress: () => openInvitationOwner(invitation),
  };
  if (
    user &&
    league &&
    role !== 'teamAdmin' &&
    hasMemberRole(user, { role, leagueId: league.id, teamId: team?.id ?? null })
  ) {
    const title = `You're ${ROLE_TEXTS[role].roleName}`;
    return (
      <EmptyState
        icon="checkmark"
        title={title}
        message={`You have already joined ${(team ?? league).name}.`}
        action={action}
      />
    );
  }
  if (status === 'open') return <AcceptanceForm token={token} invitation={invitation} />;
  return <EmptyState {...CLOSED_STATES[status]} message={CLOSED_INVITATION_MESSAGES[status]} action={action} />;
}

export function InvitationScreen({ token }: { token: string }): ReactNode {
  return (
    <Screen avoidsKeyboard header={<Header title="Invitation" />}>
      <QueryBoundary query={useInvitation(token)} notFound={NOT_FOUND}>
        {(invitation) => <InvitationContent token={token} invitation={invitation} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ spaced: { marginTop: SPACING.inner } });
