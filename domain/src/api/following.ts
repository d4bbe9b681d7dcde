import { z } from 'zod';
import { LIMITS } from '../common/limits.ts';
import { createTextSchema, idSchema } from '../common/schemas.ts';
import { followingFeedSchema, listedTeamSchema } from '../following/feed.ts';
import {
  FOLLOW_LIMIT_MESSAGE,
  followSchema,
  MAX_FOLLOWED_TEAMS,
  TEAM_ALERT_KINDS,
  teamAlertKindSchema,
} from '../following/follows.ts';
import { defineEndpoint } from './endpoint.ts';

export const TEAM_SEARCH_LIMIT = 50;

const teamIdsSchema = z.array(idSchema).max(MAX_FOLLOWED_TEAMS, FOLLOW_LIMIT_MESSAGE);

export const followingApi = {
  followTeam: defineEndpoint({ method: 'POST', path: '/teams/:teamId/follow', summary: 'Follow a team. Idempotent.' }),
  unfollowTeam: defineEndpoint({
    method: 'DELETE',
    path: '/teams/:teamId/follow',
    summary: 'Unfollow a team. Idempotent.',
  }),
  setMutedKinds: defineEndpoint({
    method: 'PATCH',
    path: '/teams/:teamId/follow',
    summary: 'Set which kinds of alert are switched off for a followed team.',
    body: z.object({ mutedKinds: z.array(teamAlertKindSchema).max(TEAM_ALERT_KINDS.length) }),
  }),
  listFollows: defineEndpoint({
    method: 'GET',
    path: '/me/follows',
    summary: "List the followed teams in the user's order.",
    response: z.object({ follows: z.array(followSchema) }),
  }),
  reorderFollows: defineEndpoint({
    method: 'PUT',
    path: '/me/follows/order',
    summary: 'Reorder the followed teams. Teams that are not listed follow in their present order.',
    body: z.object({ teamIds: teamIdsSchema }),
  }),
  getFeed: defineEndpoint({
    method: 'GET',
    path: '/following',
    summary: 'Get positions, games and videos of teams in any leagues. Teams that the caller may not see are omitted.',
    query: z.object({
      teamIds: z
        .string()
        .default('')
        .transform((text) => text.split(',').filter(Boolean))
        .pipe(teamIdsSchema)
        .describe('Comma-separated'),
    }),
    response: followingFeedSchema,
  }),
  searchTeams: defineEndpoint({
    method: 'GET',
    path: '/teams',
    summary: `Find up to ${TEAM_SEARCH_LIMIT} teams of any public league by words of the team's, division's or league's name.`,
    query: z.object({ query: createTextSchema(LIMITS.nameLength).default('') }),
    response: z.object({ teams: z.array(listedTeamSchema) }),
  }),
  getTeamCalendar: defineEndpoint({
    method: 'GET',
    path: '/teams/:teamId/calendar.ics',
    summary: "The team's games of the current season as an iCalendar feed.",
  }),
};
