import { followingApi } from '@homestand/domain/api/following';
import { allowAnyone, allowOptionalSession, allowSignedIn, allowSignedInViewers } from '../access/policies.ts';
import { RawResponse } from '../http/RawResponse.ts';
import { defineCachedRoute, defineRoute, type Route } from '../http/route.ts';
import { deleteFollow, listFollows, updateFollowOrder, updateMutedKinds } from './followQueries.ts';
import { followTeam, getFollowingFeed, writeFollows } from './service.ts';
import { buildTeamCalendar } from './teamCalendar.ts';
import { searchPublicTeams } from './teamSearch.ts';

export const followingRoutes: Route[] = [
  defineRoute(followingApi.followTeam, allowSignedInViewers, ({ session: { userId }, params }, { database }) =>
    writeFollows(database, userId, (transaction) => followTeam(transaction, userId, params.teamId)),
  ),
  defineRoute(followingApi.unfollowTeam, allowSignedIn, ({ session: { userId }, params }, { database }) =>
    writeFollows(database, userId, (transaction) => deleteFollow(transaction, userId, params.teamId)),
  ),
  defineRoute(followingApi.setMutedKinds, allowSignedIn, ({ session: { userId }, params, body }, { database }) =>
    writeFollows(database, userId, (transaction) => updateMutedKinds(transaction, { userId, ...params, ...body })),
  ),
  defineRoute(followingApi.listFollows, allowSignedIn, async ({ session }, { database }) => ({
    follows: await listFollows(database, session.userId),
  })),
  defineRoute(followingApi.reorderFollows, allowSignedIn, ({ session: { userId }, body }, { database }) =>
    writeFollows(database, userId, (transaction) => updateFollowOrder(transaction, userId, body.teamIds)),
  ),
  defineRoute(followingApi.getFeed, allowOptionalSession, ({ userId, query }, context) =>
    getFollowingFeed(context, query.teamIds, userId),
  ),
  defineRoute(followingApi.searchTeams, allowAnyone, async ({ query }, { database }) => ({
    teams: await searchPublicTeams(database, query.query),
  })),
  defineCachedRoute(
    followingApi.getTeamCalendar,
    async ({ scope, params }, context) =>
      new RawResponse(await buildTeamCalendar(context, scope, params.teamId), {
        'Content-Type': 'text/calendar; charset=utf-8',
      }),
  ),
];
