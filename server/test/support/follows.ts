import { followingApi } from '@homestand/domain/api/following';
import { usersApi } from '@homestand/domain/api/users';
import { createEmail } from './leagues.ts';

/** Signs in a new user who follows `teams`. The client also carries the user's `email`. */
export async function createFollower(backend, ...teams) {
  const email = createEmail('fan');
  const follower = await backend.signIn(email);
  for (const team of teams) await follower.call(followingApi.followTeam, { params: { teamId: team.id } });
  return Object.assign(follower, { email });
}

export async function getFollowedTeamIds(client) {
  return (await client.call(usersApi.getCurrentUser, {})).followedTeamIds;
}

export async function fetchCalendarText(client, team) {
  return (await client.sendRequest(followingApi.getTeamCalendar, { params: { teamId: team.id } })).text();
}
