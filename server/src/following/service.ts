import { followingApi } from '@homestand/domain/api/following';
import type { FollowingFeed } from '@homestand/domain/following/feed';
import { FOLLOW_LIMIT_MESSAGE, MAX_FOLLOWED_TEAMS } from '@homestand/domain/following/follows';
import { estimateGameMinutes } from '@homestand/domain/games/gameDuration';
import { getAcademyStandings } from '../competitors/records.ts';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import { createTooLargeError } from '../http/errors.ts';
import { publishUserChange } from '../realtime/publish.ts';
import { getTeamStandings } from '../standings/service.ts';
import { listNewestVideos } from '../videos/queries.ts';
import { listFeedGames } from './feedQueries.ts';
import { insertFollow, listFollows, lockUser } from './followQueries.ts';
import { listVisibleTeams } from './teamQueries.ts';

const FEED_VIDEO_COUNT = 5;
const MAX_GAMES_PER_TEAM = 10;
/** Shared between the teams, so that the largest feed fits one entry of the phone's storage. */
const MAX_SCHEDULED_GAMES = 250;

/** Runs a change to the user's follows under their lock, and tells their devices at commit. */
export function writeFollows(
  database: Database,
  userId: string,
  callback: (transaction: Database) => Promise<void>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await lockUser(transaction, userId);
    await callback(transaction);
    await publishUserChange(transaction, userId, followingApi.listFollows);
  });
}

export async function followTeam(transaction: Database, userId: string, teamId: string): Promise<void> {
  await insertFollow(transaction, userId, teamId);
  if ((await listFollows(transaction, userId)).length > MAX_FOLLOWED_TEAMS)
    throw createTooLargeError(FOLLOW_LIMIT_MESSAGE);
}

/** A new team member gets the team's alerts and reminders, unless they are at MAX_FOLLOWED_TEAMS. */
export async function followJoinedTeam(transaction: Database, userId: string, teamId: string): Promise<void> {
  if ((await listFollows(transaction, userId)).length >= MAX_FOLLOWED_TEAMS) return;
  await insertFollow(transaction, userId, teamId);
  await publishUserChange(transaction, userId, followingApi.listFollows);
}

/** Runs the same statements for any number of teams. userId is null for a guest. */
export async function getFollowingFeed(
  { database, clock }: ServerContext,
  requestedTeamIds: string[],
  userId: string | null,
): Promise<FollowingFeed> {
  const teams = await listVisibleTeams(database, requestedTeamIds, userId);
  const teamIds = teams.map((team) => team.id);
  const gameLimit = Math.min(MAX_GAMES_PER_TEAM, Math.floor(MAX_SCHEDULED_GAMES / teams.length));
  const [standingsByTeamId, standingsByAcademyId, games, videos] = await Promise.all([
    getTeamStandings(database, teamIds),
    getAcademyStandings(database, teams),
    listFeedGames(database, teamIds, gameLimit, clock.now()),
    listNewestVideos(database, teamIds, FEED_VIDEO_COUNT),
  ]);
  return {
    leagueIds: [...new Set(teams.map((team) => team.leagueId))].sort(),
    teams: teams.map(({ settings, ...team }) => ({
      ...team,
      standing: standingsByAcademyId.get(team.id) ?? standingsByTeamId.get(team.id) ?? null,
      gameMinutes: estimateGameMinutes(team.league.sport, settings),
    })),
    games,
    videos,
  };
}
