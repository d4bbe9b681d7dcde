import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PickupGroup } from '@homestand/domain/pickup/group';
import { splitTeamSchedule } from '@homestand/domain/teams/teamSchedule';
import { Footer } from '@/components/forms/FormBody';
import { GameCard, GameCardSkeletons } from '@/components/games/GameCard';
import { Button } from '@/components/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/Lists';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { layout, SPACING } from '@/constants/theme';
import { useLeague, useLeagueGames } from '@/hooks/useLeague';
import { useNowMs } from '@/hooks/useNowMs';
import { useAttendances, useIsOrganiser } from '@/hooks/usePickup';
import { useQueueRecord } from '@/hooks/useQueueRecord';
import { useRefresh } from '@/hooks/useRefresh';
import { openGroupTask } from '@/services/pickup';
import { DateCard } from './DateCard';
import { GroupNotices } from './GroupNotices';
import { GroupSeasonStrip, usePastSeasonId } from './GroupSeasonStrip';
import { RefusedRsvpNotices } from './RefusedRsvpNotices';

const LIST_OPTIONS = [
  { value: false, label: 'Upcoming' },
  { value: true, label: 'Results' },
];

function describeEmptyList(showsResults: boolean, isOrganiser: boolean): EmptyStateProps {
  if (showsResults)
    return {
      icon: 'trophy-outline',
      title: 'No results yet',
      message: 'Anyone in the group can open a date and keep the score.',
    };
  const message = isOrganiser
    ? 'Schedule one date, or the same time every week.'
    : 'They appear here as soon as an organiser adds them.';
  return { icon: 'calendar-outline', title: 'No dates scheduled', message };
}

export function GroupSchedule({ group }: { group: PickupGroup }): ReactNode {
  const isOrganiser = useIsOrganiser(group);
  const [showsResults, setShowsResults] = useState(false);
  const pastSeasonId = usePastSeasonId(group.id);
  const hasPastSeasons = (useLeague(group.id).data?.seasons.length ?? 0) > 1;
  const query = useLeagueGames(group.id, showsResults ? pastSeasonId : undefined);
  const attendances = useAttendances(group.id).data?.attendances;
  const games = query.data?.games ?? [];
  const { featuredGame, pastGames } = splitTeamSchedule(games, games[0]?.homeTeamId ?? '', useNowMs());
  // Downloads the next game's log, so that its console opens offline.
  useQueueRecord(featuredGame?.id ?? '', featuredGame !== undefined);
  const pastIds = new Set(pastGames.map(({ id }) => id));
  const items = (showsResults ? pastGames : games.filter(({ id }) => !pastIds.has(id))).map((game) => ({
    game,
    attendance: attendances?.find(({ gameId }) => gameId === game.id),
  }));

  return (
    <>
      <ScreenList
        refresh={useRefresh(query)}
        data={items}
        keyExtractor={({ game }) => game.id}
        getItemType={({ game }) => game.status}
        renderItem={({ item: { game, attendance } }) => (
          <View style={styles.item}>
            {game.status === 'scheduled' && !showsResults ? (
              <DateCard key={game.id} group={group} game={game} attendance={attendance} />
            ) : (
              <GameCard game={game} />
            )}
          </View>
        )}
        ListHeaderComponent={
          <View style={[layout.stack, styles.header]}>
            <RefusedRsvpNotices group={group} />
            <GroupNotices group={group} />
            {(games.length > 0 || showsResults || hasPastSeasons) && (
              <PillSwitch label="Show" options={LIST_OPTIONS} value={showsResults} onChange={setShowsResults} />
            )}
            {showsResults && <GroupSeasonStrip groupId={group.id} />}
          </View>
        }
        ListEmptyComponent={
          <QueryBoundary query={query} skeleton={<GameCardSkeletons count={3} />}>
            {() => <EmptyState {...describeEmptyList(showsResults, isOrganiser)} />}
          </QueryBoundary>
        }
      />
      {isOrganiser && (
        <Footer>
          <Button icon="add" label="Schedule a date" onPress={() => openGroupTask(group.id, 'new-date')} />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.gutter },
  item: { paddingBottom: SPACING.gutter },
});
