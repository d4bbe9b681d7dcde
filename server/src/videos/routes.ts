import { videosApi } from '@homestand/domain/api/videos';
import { allowRoles } from '../access/policies.ts';
import { defineCachedRoute, defineRoute, type Route } from '../http/route.ts';
import { deleteVideo, listNewestVideos, saveVideoOrder } from './queries.ts';
import { addVideo, setVideoMarks, updateVideo, writeGameVideos } from './service.ts';

const allowEditors = allowRoles('staff', 'captain');

export const videoRoutes: Route[] = [
  defineRoute(videosApi.addVideo, allowEditors, (request, context) =>
    writeGameVideos(context, request, (write) => addVideo(write, request.params.gameId, request.body)),
  ),
  defineRoute(videosApi.updateVideo, allowEditors, (request, context) =>
    writeGameVideos(context, request, (write) => updateVideo(write, request.params, request.body)),
  ),
  defineRoute(videosApi.setVideoMarks, allowEditors, (request, context) =>
    writeGameVideos(context, request, (write) => setVideoMarks(write, request.params, request.body)),
  ),
  defineRoute(videosApi.reorderVideos, allowEditors, (request, context) =>
    writeGameVideos(context, request, (write) =>
      saveVideoOrder(write.transaction, request.params.gameId, request.body.ids),
    ),
  ),
  defineRoute(videosApi.removeVideo, allowEditors, (request, context) =>
    writeGameVideos(context, request, (write) => deleteVideo(write.transaction, request.params)),
  ),
  defineCachedRoute(videosApi.listTeamVideos, async ({ scope }, { database }) => ({
    leagueId: scope.leagueId,
    videos: await listNewestVideos(database, scope.teamIds),
  })),
];
