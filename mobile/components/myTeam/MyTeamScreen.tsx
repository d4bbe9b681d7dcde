import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import type { EndpointResponse } from '@homestand/domain/api/endpoint';
import { legalPagesApi } from '@homestand/domain/api/legalPages';
import { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import { getTeamPath } from '@homestand/domain/links/paths';
import type { TeamSummary } from '@homestand/domain/teams/team';
import { FormBody } from '@/components/forms/FormBody';
import { TextField } from '@/components/forms/TextField';
import { getDeviceTimeZone, TimeZoneField } from '@/components/forms/TimeZoneField';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { layout } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { useField } from '@/hooks/useField';
import { useOwnTeams } from '@/hooks/useOwnTeams';
import { resolveApiUrl } from '@/services/apiClient';
import { openExternalUrl } from '@/services/externalLinks';
import { sendMutation } from '@/services/mutations';
import { SIGN_IN_ACTION } from '@/store/accountSheet';
import { useCurrentUser } from '@/store/session';
import { OwnTeamCard } from './OwnTeamCard';

function NewTeamForm(): ReactNode {
  const form = useApiForm({
    schema: standaloneTeamsApi.createTeam.body,
    defaultValues: { name: '', timeZone: getDeviceTimeZone() },
    async onSubmit(body) {
      const team = await sendMutation(standaloneTeamsApi.createTeam, { body });
      router.replace(`${getTeamPath(team.id)}?tab=roster`);
    },
  });
  return (
    <FormBody form={form} submitLabel="Create team">
      <TextField
        control={form.control}
        name="name"
        label="Team name"
        placeholder="Northside Herons"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TimeZoneField {...useField(form.control, 'timeZone')} />
      <Notice message="My team is for basketball only for now. For another sport, create a pickup group or a league." />
    </FormBody>
  );
}

function InvitationNeeded(): ReactNode {
  const signInAction = useCurrentUser() ? undefined : SIGN_IN_ACTION;
  return (
    <ScreenScrollView>
      <EmptyState
        icon="basketball-outline"
        title="By invitation, for basketball"
        message="My team keeps the roster, games and statistics of a basketball team that has no league. For now you need an invitation link from the people who run Homestand."
        action={signInAction}
      />
      <SeparatedRows>
        <ListRow
          icon="mail-outline"
          title="Ask for an invitation"
          onPress={() => openExternalUrl(resolveApiUrl(legalPagesApi.getContactPage.path))}
        />
        <ListRow
          icon="people-outline"
          title="Create a pickup group"
          subtitle="For games among friends"
          onPress={() => router.push('/pickup/new')}
        />
        <ListRow
          icon="trophy-outline"
          title="Create a league"
          subtitle="For any sport, with no invitation"
          onPress={() => router.push('/new-league')}
        />
      </SeparatedRows>
    </ScreenScrollView>
  );
}

function OwnTeams({ teams }: { teams: TeamSummary[] }): ReactNode {
  return (
    <ScreenScrollView contentContainerStyle={layout.stack}>
      {teams.map((team) => (
        <OwnTeamCard key={team.id} team={team} />
      ))}
    </ScreenScrollView>
  );
}

export function MyTeamScreen(): ReactNode {
  const isSignedIn = useCurrentUser() !== null;
  const query = useOwnTeams();

  function renderContent({ teams, canCreateTeam }: EndpointResponse<typeof standaloneTeamsApi.listTeams>): ReactNode {
    const [firstTeam] = teams;
    if (canCreateTeam) return <NewTeamForm />;
    if (!firstTeam) return <InvitationNeeded />;
    // A cached response can predate an invitation that was just accepted.
    return teams.length === 1 && !query.isFetching ? (
      <Redirect href={getTeamPath(firstTeam.id)} />
    ) : (
      <OwnTeams teams={teams} />
    );
  }

  return (
    <Screen avoidsKeyboard header={<Header title="My team" />}>
      {isSignedIn ? <QueryBoundary query={query}>{renderContent}</QueryBoundary> : <InvitationNeeded />}
    </Screen>
  );
}
