import { once } from 'node:events';
import { chatApi } from '@homestand/domain/api/chat';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { postsApi } from '@homestand/domain/api/posts';
import { usersApi } from '@homestand/domain/api/users';
import { videosApi } from '@homestand/domain/api/videos';
import { startTemporaryBackend } from '../../../dev/backend/startBackend.ts';
import { loadDemoData } from '../../../dev/demo/loadDemoData.ts';

/** Values for each [parameter] under app/. A route renders as many times as its shortest list has values. */
async function createRouteParams(staff, { league, games, players }) {
  const params = { leagueId: league.id, gameId: games[0].id, teamId: players[0].teamId };
  const video = await staff.call(videosApi.addVideo, { params, body: { url: 'https://youtu.be/aaaaaaaaaaa' } });
  const invitation = await staff.call(invitationsApi.createLeagueInvitation, { params });
  const post = await staff.call(postsApi.createPost, {
    params,
    body: { title: 'Title', body: 'See https://example.com', videoUrl: 'aaaaaaaaaaa' },
  });
  const { channels } = await staff.call(chatApi.listChannels, {});
  const [groupId] = (await staff.call(pickupGroupsApi.listGroups, {})).leagueIds;
  const { attendances } = await staff.call(pickupGamesApi.listAttendances, { params: { leagueId: groupId } });
  return {
    leagueId: [league.id],
    // One played game and one that is still scheduled.
    gameId: [params.gameId, games.at(-1).id],
    teamId: [params.teamId],
    playerId: [players[0].id],
    divisionId: [league.divisions[0].id],
    channelId: [channels[0].id],
    postId: [post.id],
    gameVideoId: [video.id],
    token: [invitation.token],
    groupId: [groupId],
    pickupGameId: [attendances[0].gameId],
    code: ['AC3K9X'],
  };
}

const backend = await startTemporaryBackend();
try {
  const demo = await loadDemoData(backend);
  const { staff } = demo;
  const leagues = await Promise.all(
    demo.leagues.map(async (demoLeague) => {
      const { name, sport } = demoLeague.league;
      return { name, sport, params: await createRouteParams(staff, demoLeague) };
    }),
  );
  const user = await staff.call(usersApi.getCurrentUser, {});
  process.send({ apiUrl: backend.url, staff: { token: staff.token, user }, leagues });
  await once(process, 'disconnect');
} finally {
  await backend.close();
}
