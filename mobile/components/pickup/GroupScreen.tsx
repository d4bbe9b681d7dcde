import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails } from '@homestand/domain/common/text';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { getSportRules } from '@homestand/domain/sports/registry';
import { getDefaultColor } from '@homestand/domain/teams/identity';
import { ChatView } from '@/components/chat/ChatView';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { GroupPayments } from '@/components/pickupPayments/GroupPayments';
import { LeagueLeaders } from '@/components/statistics/LeagueLeaders';
import { GroupStories } from '@/components/stories/GroupStories';
import { IconButton } from '@/components/ui/IconButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { TabbedPages, type TabbedPage } from '@/components/ui/TabbedPages';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { StatScopeContext } from '@/contexts/statScope';
import { useLeague } from '@/hooks/useLeague';
import { useIsOrganiser, usePickupGroup } from '@/hooks/usePickup';
import { openGroupTask } from '@/services/pickup';
import { GroupSchedule } from './GroupSchedule';
import { usePastSeasonId } from './GroupSeasonStrip';
import { GroupStandings } from './GroupStandings';
import { GROUP_ERROR_STATES } from './GroupTaskScreen';

function GroupLeaders({ groupId }: { groupId: string }): ReactNode {
  const seasonId = usePastSeasonId(groupId);
  return (
    <QueryBoundary query={useLeague(groupId)}>
      {(league) => (
        <View style={styles.leaders}>
          <StatScopeContext value={{ seasonId }}>
            <LeagueLeaders
              league={league}
              location={{ seasonId: seasonId ?? league.currentSeasonId }}
              onEditStatistic={undefined}
            />
          </StatScopeContext>
        </View>
      )}
    </QueryBoundary>
  );
}

function buildPages(group: PickupGroup): TabbedPage[] {
  return [
    { key: 'schedule', title: 'Schedule', content: <GroupSchedule group={group} /> },
    { key: 'standings', title: 'Standings', content: <GroupStandings group={group} /> },
    { key: 'leaders', title: 'Leaders', content: <GroupLeaders groupId={group.id} /> },
    { key: 'chat', title: 'Chat', content: <ChatView channelId={group.id} /> },
    { key: 'stories', title: 'Stories', content: <GroupStories leagueId={group.id} /> },
    { key: 'payments', title: 'Payments', content: <GroupPayments group={group} /> },
  ];
}

function GroupHeader({ group }: { group: PickupGroup }): ReactNode {
  const isOrganiser = useIsOrganiser(group);
  const textProps = { color: 'white', align: 'center', numberOfLines: 1, maxFontSizeMultiplier: 1.2 } as const;
  return (
    <Header
      background={<View style={[layout.fill, { backgroundColor: getDefaultColor(group.id) }]} />}
      title={
        <>
          <Text role="heading" variant="title" {...textProps}>
            {group.name}
          </Text>
          <Text variant="caption" {...textProps}>
            {joinDetails([getSportRules(group.sport).name, formatCount(group.memberIds.length, 'member')])}
          </Text>
        </>
      }
      actions={
        <>
          <IconButton
            icon="people-outline"
            label="Members"
            color="white"
            onPress={() => openGroupTask(group.id, 'members')}
          />
          {isOrganiser && (
            <IconButton
              icon="settings-outline"
              label="Group settings"
              color="white"
              onPress={() => openGroupTask(group.id, 'settings')}
            />
          )}
        </>
      }
    />
  );
}

export function GroupScreen({ groupId, initialTab }: { groupId: string; initialTab?: string }): ReactNode {
  const query = usePickupGroup(groupId);
  return (
    <Screen avoidsKeyboard header={query.data ? <GroupHeader group={query.data} /> : <Header title="Pickup group" />}>
      <QueryBoundary query={query} {...GROUP_ERROR_STATES}>
        {(group) => <TabbedPages pages={buildPages(group)} initialKey={initialTab} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ leaders: { flex: 1, paddingTop: SPACING.inner } });
