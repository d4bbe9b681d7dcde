import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountButton } from '@/components/account/AccountButton';
import { InboxButton } from '@/components/alerts/InboxButton';
import { ChatsButton } from '@/components/chat/ChatButtons';
import { OwnTeamCard } from '@/components/myTeam/OwnTeamCard';
import { GroupCard } from '@/components/pickup/GroupCard';
import { SportPicker } from '@/components/sports/SportPicker';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Button } from '@/components/ui/Button';
import { ScreenScrollView } from '@/components/ui/Lists';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { SPACING } from '@/constants/theme';
import { useOwnTeams } from '@/hooks/useOwnTeams';
import { usePickupGroups } from '@/hooks/usePickup';

/** The first screen while no league is chosen, and so the home of a user who only has groups or a standalone team. */
export function Welcome(): ReactNode {
  const groups = usePickupGroups().data?.groups.filter(({ isArchived }) => !isArchived) ?? [];
  const teams = useOwnTeams().data?.teams ?? [];
  const isHome = groups.length + teams.length > 0;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
  return (
    <ScreenScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <View style={styles.titleRow}>
        <Wordmark height={isHome ? 32 : 44} />
        <View style={styles.actions}>
          {isHome && (
            <>
              <InboxButton />
              <ChatsButton />
            </>
          )}
          <AccountButton />
        </View>
      </View>
      {teams.map((team) => (
        <OwnTeamCard key={team.id} team={team} />
      ))}
      {groups.map((group) => (
        <GroupCard key={group.id} group={group} />
      ))}
      <View>
        <Text role="heading" variant="heading">
          {isHome ? 'Follow a league' : 'Pick your sport'}
        </Text>
        <Text color="secondary">Live scores, standings and schedules for your league.</Text>
      </View>
      <SportPicker onSelect={(sport) => router.push(`/leagues?sport=${sport}`)} />
      <AdaptiveRow>
        <Button label="Search all leagues" onPress={() => router.push('/leagues')} style={styles.button} />
        <Button
          variant="outlined"
          label="Create a league"
          onPress={() => router.push('/new-league')}
          style={styles.button}
        />
      </AdaptiveRow>
      <AdaptiveRow>
        <Button
          variant="text"
          icon="people-outline"
          label="Pickup groups"
          onPress={() => router.push('/pickup')}
          style={styles.button}
        />
        <Button
          variant="text"
          icon="shirt-outline"
          label="My team"
          onPress={() => router.push('/my-team')}
          style={styles.button}
        />
      </AdaptiveRow>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gutter },
  button: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row' },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.tight,
    marginRight: -SPACING.inner,
  },
});
