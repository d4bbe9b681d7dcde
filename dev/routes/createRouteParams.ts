import { chatApi } from '@homestand/domain/api/chat';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { postsApi } from '@homestand/domain/api/posts';
import { videosApi } from '@homestand/domain/api/videos';
import { getItemAt } from '@homestand/domain/common/collections';
import type { ApiClient } from '../backend/ApiClient.ts';
import type { DemoLeague } from '../demo/createDemoLeague.ts';
import type { RouteParams } from './routeCases.ts';

/** Values for each [parameter] under mobile/app/, from one demo league. */
export async function createRouteParams(
  staff: ApiClient,
  { league, games, players }: DemoLeague,
): Promise<RouteParams> {
  const player = getItemAt(players, 0);
  const params = { leagueId: league.id, gameId: getItemAt(games, 0).id, teamId: player.teamId ?? '' };
  const video = await staff.call(videosApi.addVideo, { params, body: { url: 'https://youtu.be/aaaaaaaaaaa' } });
  const invitation = await staff.call(invitationsApi.createLeagueInvitation, { params });
  const post = await staff.call(postsApi.createPost, {
    params,
    body: { title: 'Title', body: 'See https://example.com', videoUrl: 'aaaaaaaaaaa' },
  });
  const { channels } = await staff.call(chatApi.listChannels, {});
  const groupParams = { leagueId: getItemAt((await staff.call(pickupGroupsApi.listGroups, {})).leagueIds, 0) };
  const group = await staff.call(pickupGroupsApi.getGroup, { params: groupParams });
  const { attendances } = await staff.call(pickupGamesApi.listAttendances, { params: groupParams });
  return {
    leagueId: [league.id],
    // One played game and one that is still scheduled.
    gameId: [params.gameId, getItemAt(games, games.length - 1).id],
    teamId: [params.teamId],
    playerId: [player.id],
    divisionId: [getItemAt(league.divisions, 0).id],
    channelId: [getItemAt(channels, 0).id],
    postId: [post.id],
    gameVideoId: [video.id],
    token: [invitation.token],
    groupId: [group.id],
    pickupGameId: [getItemAt(attendances, 0).gameId],
    code: [group.code],
  };
}
