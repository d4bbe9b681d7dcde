import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EndpointResponse } from '@homestand/domain/api/endpoint';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { formatCount, joinDetails } from '@homestand/domain/common/text';
import { getGroupPath } from '@homestand/domain/links/paths';
import { getSportRules } from '@homestand/domain/sports/registry';
import { AccountButton } from '@/components/account/AccountButton';
import { Footer } from '@/components/forms/FormBody';
import { GameCardSkeletons } from '@/components/games/GameCard';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Crest } from '@/components/teams/Crest';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ScreenScrollView } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Separator, TouchableCard } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { usePickupGroups } from '@/hooks/usePickup';
import { useRefresh } from '@/hooks/useRefresh';
import { useStartLabels } from '@/hooks/useStartLabels';
import { useCurrentUser } from '@/store/session';
import { RSVP_STYLES } from './rsvpStyles';

type ListedGroup = EndpointResponse<typeof pickupGroupsApi.listGroups>['groups'][number];

const NO_GROUPS = (
  <EmptyState
    icon="people-outline"
    title="Play with friends"
    message="See who's in, pick the teams, keep the score and split the cost. Create a group, or join one with its code."
  />
);

function GroupCard({ group }: { group: ListedGroup }): ReactNode {
  const { nextGame } = group;
  const start = useStartLabels(nextGame ?? { startAt: null, utcOffsetMinutes: 0 });
  return (
    <TouchableCard onPress={() => router.push(getGroupPath(group.id))} style={layout.stack}>
      <View style={[layout.row, layout.stack]}>
        <Crest owner={{ ...group, logoUrl: null }} size={50} />
        <View style={layout.fill}>
          <Text variant="title" numberOfLines={2}>
            {group.name}
          </Text>
          <Text color="secondary">
            {joinDetails([
              getSportRules(group.sport).name,
              formatCount(group.memberCount, 'member'),
              group.isArchived && 'Archived',
            ])}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="tertiary" />
      </View>
      <Separator />
      <View style={layout.row}>
        <Icon name="calendar-outline" size={18} color="secondary" />
        <Text color={start ? 'primary' : 'secondary'} style={layout.fill}>
          {start ? `${start.date}, ${start.time}` : 'No date scheduled'}
        </Text>
        {nextGame && <Badge {...RSVP_STYLES[nextGame.rsvpStatus ?? 'silent']} />}
      </View>
    </TouchableCard>
  );
}

export function GroupListScreen(): ReactNode {
  const isSignedIn = useCurrentUser() !== null;
  const query = usePickupGroups();
  return (
    <Screen header={<Header title="Pickup groups" actions={<AccountButton />} />}>
      <ScreenScrollView refresh={useRefresh(query)} contentContainerStyle={layout.stack}>
        {isSignedIn ? (
          <QueryBoundary query={query} skeleton={<GameCardSkeletons count={3} />}>
            {({ groups }) =>
              groups.length === 0 ? NO_GROUPS : groups.map((group) => <GroupCard key={group.id} group={group} />)
            }
          </QueryBoundary>
        ) : (
          NO_GROUPS
        )}
      </ScreenScrollView>
      <Footer>
        <View style={layout.row}>
          <Button label="Join with a code" onPress={() => router.push('/pickup/join')} style={layout.fill} />
          <Button
            variant="outlined"
            label="Create a group"
            onPress={() => router.push('/pickup/new')}
            style={layout.fill}
          />
        </View>
      </Footer>
    </Screen>
  );
}
