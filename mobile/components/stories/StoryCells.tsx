import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSportRules } from '@homestand/domain/sports/registry';
import { groupStoriesByAuthor } from '@homestand/domain/stories/playlist';
import type { Story, StoryFeed } from '@homestand/domain/stories/story';
import { ProfileAvatar } from '@/components/account/ProfileAvatar';
import { DISC_SIZE, DiscCell, IconDisc } from '@/components/ui/DiscCell';
import { layout, RADII } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { openStories, openStoryComposer, type StoryLocation } from '@/services/stories';
import { useSeenStoryIds } from '@/store/seenStories';
import { useCurrentUser } from '@/store/session';
import { StoryPhoto } from './StoryPhoto';

const RING_WIDTH = 2;

interface Cell {
  caption: string;
  label: string;
  coverStory: Story;
  isSeen: boolean;
  location: StoryLocation;
}

/** The authors in the league's sport, then the other sports. */
function listCells(
  { sport, stories, latestStories }: StoryFeed,
  seenIds: ReadonlySet<string>,
  userId?: string,
): Cell[] {
  const authorCells = groupStoriesByAuthor(stories, seenIds).map(({ firstStory, isSeen }) => ({
    caption: firstStory.author.id === userId ? 'Your story' : firstStory.author.username,
    label: `Stories by @${firstStory.author.username}`,
    coverStory: firstStory,
    isSeen,
    location: { storyId: firstStory.id },
  }));
  const sportCells = latestStories
    .filter((story) => story.sport !== sport)
    .map((story) => ({
      caption: getSportRules(story.sport).name,
      label: `${getSportRules(story.sport).name} stories`,
      coverStory: story,
      isSeen: seenIds.has(story.id),
      location: { sport: story.sport },
    }));
  return [...authorCells, ...sportCells];
}

/** Past maxCellCount, the last cell stands for all the remaining ones. */
function limitCells(cells: Cell[], maxCellCount: number): Cell[] {
  const [nextCell, ...laterCells] = cells.slice(maxCellCount - 1);
  if (!nextCell || laterCells.length === 0) return cells;
  const caption = maxCellCount === 1 ? 'Stories' : 'More stories';
  const coverCell = [nextCell, ...laterCells].find((cell) => !cell.isSeen) ?? nextCell;
  return [...cells.slice(0, maxCellCount - 1), { ...coverCell, caption, label: caption }];
}

interface StoryCellsProps {
  leagueId: string;
  feed: StoryFeed | undefined;
  /** Not counting the cell that posts. */
  maxCellCount: number;
}

/** The cells of a row of discs: the first posts a story, and the others open the viewer. */
export function StoryCells({ leagueId, feed, maxCellCount }: StoryCellsProps): ReactNode {
  const colors = useColors();
  const seenIds = useSeenStoryIds();
  const userId = useCurrentUser()?.id;
  const cells = limitCells(feed ? listCells(feed, seenIds, userId) : [], maxCellCount);
  return (
    <>
      <DiscCell caption="Post a story" onPress={() => void openStoryComposer(leagueId)}>
        <IconDisc icon="camera-outline" />
      </DiscCell>
      {cells.map(({ caption, label, coverStory, isSeen, location }) => (
        <DiscCell
          key={label}
          caption={caption}
          summary={`${label}, ${isSeen ? 'seen' : 'new'}`}
          onPress={() => openStories(leagueId, location)}
        >
          <View style={[layout.center, styles.ring, { borderColor: isSeen ? colors.separator : colors.primary }]}>
            <View style={styles.photo}>
              <ProfileAvatar profile={coverStory.author} size={DISC_SIZE - 4 * RING_WIDTH} />
              <StoryPhoto story={coverStory} size="small" />
            </View>
          </View>
        </DiscCell>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  ring: { width: DISC_SIZE, height: DISC_SIZE, borderRadius: RADII.full, borderWidth: RING_WIDTH },
  photo: { borderRadius: RADII.full, overflow: 'hidden' },
});
