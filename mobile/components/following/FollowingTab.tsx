import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@homestand/domain/common/text';
import { AccountButton } from '@/components/account/AccountButton';
import { InboxButton } from '@/components/alerts/InboxButton';
import { GameCard, GameCardSkeletons } from '@/components/games/GameCard';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenGrid } from '@/components/ui/Lists';
import { QueryError } from '@/components/ui/QueryBoundary';
import { SectionHeading } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { VideoLinkRow } from '@/components/videos/VideoLinkRow';
import { HEADER_HEIGHT, layout, SPACING } from '@/constants/theme';
import { useFollowingFeed } from '@/hooks/useFollowingFeed';
import { useNowMs } from '@/hooks/useNowMs';
import { useRefresh } from '@/hooks/useRefresh';
import { useMyTeamIds } from '@/store/follows';
import { FeaturedGameCard } from './FeaturedGameCard';
import { buildFeedItems, type FeedItem } from './feedItems';
import { FollowedTeamsRow } from './FollowedTeamsRow';
import { OverlapWarning } from './OverlapWarning';
import { TeamFinder } from './TeamFinder';
import { TeamPanel } from './TeamPanel';

function TitleRow(): ReactNode {
  return (
    <View style={styles.titleRow}>
      <Text role="heading" variant="largeTitle" style={layout.fill}>
        Following
      </Text>
      <IconButton icon="add" size={28} label="Find teams to follow" onPress={() => router.push('/find-teams')} />
      <InboxButton />
      <AccountButton />
    </View>
  );
}

function Feed(): ReactNode {
  const { query, teams, games, videos } = useFollowingFeed();
  const nowMs = useNowMs();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = useMemo(
    () => buildFeedItems({ teams, games, videos }, nowMs, isExpanded),
    [teams, games, videos, nowMs, isExpanded],
  );

  function renderContent(item: FeedItem): ReactNode {
    switch (item.type) {
      case 'heading':
        return <SectionHeading title={item.title} />;
      case 'featuredGame':
      case 'game': {
        const Card = item.type === 'game' ? GameCard : FeaturedGameCard;
        const [overlappingGame, ...moreGames] = item.overlappingGames;
        const card = <Card game={item.game} caption={item.caption} style={layout.grow} />;
        if (!overlappingGame) return card;
        return (
          <OverlapWarning game={overlappingGame} moreCount={moreGames.length}>
            {card}
          </OverlapWarning>
        );
      }
      case 'laterGamesToggle': {
        const { laterCount, terms } = item;
        const label = isExpanded
          ? `Hide later ${terms.games}`
          : `Show ${formatCount(laterCount, `later ${terms.game}`, `later ${terms.games}`)}`;
        return <Button variant="outlined" label={label} onPress={() => setIsExpanded(!isExpanded)} />;
      }
      case 'team':
        return (
          <TeamPanel
            team={item.team}
            keyGames={item.keyGames}
            isScheduleLoaded={Boolean(query.data?.teams.some(({ id }) => id === item.team.id))}
          />
        );
      case 'video':
        return <VideoLinkRow video={item.video} />;
    }
  }

  return (
    <ScreenGrid
      refresh={useRefresh(query)}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      isFullWidth={(item) => item.type === 'heading' || item.type === 'laterGamesToggle'}
      renderItem={({ item }) => (
        <View style={item.type === 'heading' ? styles.heading : styles.item}>{renderContent(item)}</View>
      )}
      ListHeaderComponent={
        <>
          <TitleRow />
          <FollowedTeamsRow />
        </>
      }
      ListEmptyComponent={
        <View style={styles.heading}>{query.error ? <QueryError query={query} /> : <GameCardSkeletons />}</View>
      }
    />
  );
}

export function FollowingTab(): ReactNode {
  if (useMyTeamIds().length > 0) return <Feed />;
  return (
    <TeamFinder
      introduction={
        <View>
          <TitleRow />
          <Text role="heading" variant="heading">
            Who do you follow?
          </Text>
          <Text color="secondary">
            Star your teams to see their next games and latest results here, even with no signal.
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: HEADER_HEIGHT, marginRight: -SPACING.inner },
  item: { flexGrow: 1, paddingTop: SPACING.gutter },
  heading: { paddingTop: SPACING.section },
});
