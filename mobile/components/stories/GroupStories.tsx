import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '@homestand/domain/common/text';
import { groupStoriesByAuthor, type AuthorStories } from '@homestand/domain/stories/playlist';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Touchable } from '@/components/ui/Touchable';
import { layout, RADII, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/contexts/contentWidth';
import { createStyleHook } from '@/contexts/theme';
import { useRefresh } from '@/hooks/useRefresh';
import { useStoryFeed } from '@/hooks/useStories';
import { openStories, openStoryComposer } from '@/services/stories';
import { useSeenStoryIds } from '@/store/seenStories';
import { StoryByline } from './StoryByline';
import { StoryPhoto } from './StoryPhoto';

const MIN_TILE_WIDTH = 180;

function AuthorTile({ leagueId, stories, firstStory, isSeen }: AuthorStories & { leagueId: string }): ReactNode {
  const styles = useStyles();
  const columnCount = Math.max(2, Math.floor(useContentWidth() / MIN_TILE_WIDTH));
  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <Touchable
        summary={`Stories by @${firstStory.author.username}, ${isSeen ? 'seen' : 'new'}`}
        onPress={() => openStories(leagueId, { storyId: firstStory.id })}
        style={styles.tile}
      >
        <StoryPhoto story={firstStory} size="small" />
        <View style={styles.badge}>{!isSeen && <Badge label="New" />}</View>
        <View style={styles.byline}>
          <StoryByline story={firstStory} detail={formatCount(stories.length, 'story', 'stories')} />
        </View>
      </Touchable>
    </View>
  );
}

/** The Stories tab of a pickup group: one tile per member who has posted. */
export function GroupStories({ leagueId }: { leagueId: string }): ReactNode {
  const styles = useStyles();
  const query = useStoryFeed(leagueId);
  const seenIds = useSeenStoryIds();
  const postAction = { label: 'Post a story', onPress: (): void => void openStoryComposer(leagueId) };
  return (
    <ScreenScrollView refresh={useRefresh(query)}>
      <QueryBoundary query={query}>
        {({ stories }) =>
          stories.length === 0 ? (
            <EmptyState
              icon="camera-outline"
              title="No stories right now"
              message="Post a picture from the game. Only this group sees it, for 24 hours."
              action={postAction}
            />
          ) : (
            <View style={layout.stack}>
              <Button icon="camera-outline" {...postAction} />
              <View style={styles.grid}>
                {groupStoriesByAuthor(stories, seenIds).map((group) => (
                  <AuthorTile key={group.firstStory.author.id} leagueId={leagueId} {...group} />
                ))}
              </View>
            </View>
          )
        }
      </QueryBoundary>
    </ScreenScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.tight },
  cell: { padding: SPACING.tight },
  tile: {
    aspectRatio: 3 / 4,
    justifyContent: 'space-between',
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  badge: { flexDirection: 'row', padding: SPACING.inner },
  byline: { flexDirection: 'row', padding: SPACING.inner, backgroundColor: colors.scrim },
}));
