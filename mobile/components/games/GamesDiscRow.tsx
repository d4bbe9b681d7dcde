import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FollowedTeamsRow } from '@/components/following/FollowedTeamsRow';
import { StoryCells } from '@/components/stories/StoryCells';
import { DISC_CELL_WIDTH, DISC_SIZE, DiscGroup } from '@/components/ui/DiscCell';
import { HAIRLINE } from '@/constants/theme';
import { useContentWidth } from '@/contexts/contentWidth';
import { createStyleHook } from '@/contexts/theme';
import { useStoryFeed } from '@/hooks/useStories';
import { useFollows } from '@/store/follows';

const MAX_RESERVED_TEAM_CELLS = 2;

/** Stories and followed teams in one row. Stories take only the cells that leave the first teams on screen. */
export function GamesDiscRow({ leagueId }: { leagueId: string }): ReactNode {
  const styles = useStyles();
  const feed = useStoryFeed(leagueId).data;
  const teamCellCount = useFollows(({ follows }) => Math.min(Math.max(follows.length, 1), MAX_RESERVED_TEAM_CELLS));
  // One more cell posts a story.
  const freeCellCount = Math.floor(useContentWidth() / DISC_CELL_WIDTH) - teamCellCount - 1;
  return (
    <FollowedTeamsRow
      leading={
        <DiscGroup label="Stories">
          <StoryCells leagueId={leagueId} feed={feed} maxCellCount={Math.max(freeCellCount, 1)} />
          <View style={styles.divider} />
        </DiscGroup>
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  divider: { width: HAIRLINE, height: DISC_SIZE, backgroundColor: colors.separator },
}));
