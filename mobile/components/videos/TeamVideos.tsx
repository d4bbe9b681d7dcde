import type { ReactNode } from 'react';
import { videosApi } from '@homestand/domain/api/videos';
import { getTeamSide } from '@homestand/domain/games/game';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenGrid } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Separator } from '@/components/ui/Surfaces';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRefresh } from '@/hooks/useRefresh';
import { VideoLinkRow } from './VideoLinkRow';

/** The whole Videos page of a team, with its own scrolling. */
export function TeamVideos({ teamId }: { teamId: string }): ReactNode {
  const query = useApiQuery(
    videosApi.listTeamVideos,
    { params: { teamId } },
    { meta: { isAffectedByGame: (game) => getTeamSide(game, teamId) !== null } },
  );
  const refresh = useRefresh(query);
  return (
    <QueryBoundary query={query}>
      {({ videos }) => (
        <ScreenGrid
          refresh={refresh}
          data={videos}
          keyExtractor={(video) => video.id}
          renderItem={({ item }) => <VideoLinkRow video={item} />}
          ItemSeparatorComponent={Separator}
          ListEmptyComponent={
            <EmptyState
              icon="videocam-outline"
              title="No videos yet"
              message="Streams, replays and highlights appear here once they are added."
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
