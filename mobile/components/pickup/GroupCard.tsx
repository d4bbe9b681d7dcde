import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EndpointResponse } from '@homestand/domain/api/endpoint';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { formatCount, joinDetails } from '@homestand/domain/common/text';
import { getGroupPath } from '@homestand/domain/links/paths';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Crest } from '@/components/teams/Crest';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Separator, TouchableCard } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { useHasOfflineRsvp } from '@/hooks/usePickup';
import { useStartLabels } from '@/hooks/useStartLabels';
import { RSVP_STYLES } from './rsvpStyles';

type ListedGroup = EndpointResponse<typeof pickupGroupsApi.listGroups>['groups'][number];

export function GroupCard({ group }: { group: ListedGroup }): ReactNode {
  const { nextGame } = group;
  const hasOfflineRsvp = useHasOfflineRsvp(({ leagueId, isOwn }) => leagueId === group.id && isOwn);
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
        {hasOfflineRsvp ? (
          <Badge label="Not sent yet" color="orange" />
        ) : (
          nextGame && <Badge {...RSVP_STYLES[nextGame.rsvpStatus ?? 'unanswered']} />
        )}
      </View>
    </TouchableCard>
  );
}
