import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FollowedTeamsRow } from '@/components/following/FollowedTeamsRow';
import { StoryCells } from '@/components/stories/StoryCells';
import { DISC_SIZE, DiscGroup, DiscRow } from '@/components/ui/DiscCell';
import { createStyleHook } from '@/contexts/theme';
import { useStoryFeed } from '@/hooks/useStories';

/** In a shorter window, a second row of discs would push the first game off the screen. */
const MIN_HEIGHT_FOR_TWO_ROWS = 700;

/** Stories and followed teams. They share one row in a short window and while there are no stories. */
export function GamesDiscRows({ leagueId }: { leagueId: string }): ReactNode {
  const styles = useStyles();
  const feed = useStoryFeed(leagueId).data;
  const hasTwoRows = useWindowDimensions().height >= MIN_HEIGHT_FOR_TWO_ROWS && Boolean(feed?.latestStories.length);
  const stories = (
    <DiscGroup label="Stories">
      <StoryCells leagueId={leagueId} feed={feed} isCollapsed={!hasTwoRows} />
      {!hasTwoRows && <View style={styles.divider} />}
    </DiscGroup>
  );
  return (
    <>
      {hasTwoRows && (
        <View style={styles.storiesRow}>
          <DiscRow>{stories}</DiscRow>
        </View>
      )}
      <FollowedTeamsRow leading={!hasTwoRows && stories} />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  storiesRow: { paddingBottom: 4 },
  divider: { alignSelf: 'flex-start', width: 1, height: DISC_SIZE, backgroundColor: colors.separator },
}));
