import { randomUUID } from 'node:crypto';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { leaguesApi } from '@homestand/domain/api/leagues';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { LeagueKind } from '@homestand/domain/leagues/leagueKind';
import { getSportRules } from '@homestand/domain/sports/registry';
import { listBracketSummaries } from '../brackets/queries.ts';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import { listDivisions } from '../divisions/queries.ts';
import { createNotFoundError } from '../http/errors.ts';
import { listLeagueTeams } from '../teams/queries.ts';
import { listVenues } from '../venues/queries.ts';
import { getLeaguePublishing } from './publishing.ts';
import { getLeague, insertLeague, insertSeason, insertStaffMember, listSeasons } from './queries.ts';
import { mergeLeagueRules } from './rules.ts';
import { requireValidTimeZone } from './timeZones.ts';
import { writeLeague, type LeagueWrite } from './writeLeague.ts';

export async function getLeagueDetail(database: Database, leagueId: string, seasonId: string): Promise<LeagueDetail> {
  const seasons = await listSeasons(database, leagueId);
  if (!seasons.some((season) => season.id === seasonId)) throw createNotFoundError('Season');
  return {
    ...(await getLeague(database, leagueId, seasonId)),
    ...(await getLeaguePublishing(database, leagueId)),
    seasons,
    divisions: await listDivisions(database, leagueId, seasonId),
    teams: await listLeagueTeams(database, leagueId, seasonId),
    venues: await listVenues(database, leagueId),
    brackets: await listBracketSummaries(database, seasonId),
  };
}

type NewLeague = EndpointBody<typeof leaguesApi.createLeague> & { kind?: LeagueKind };

export function createLeague(
  context: ServerContext,
  userId: string,
  { kind = 'league', ...input }: NewLeague,
): Promise<LeagueDetail> {
  requireValidTimeZone(input.timeZone);
  const rules = getSportRules(input.sport);
  const now = context.clock.now();
  const season = {
    id: randomUUID(),
    name: String(now.getUTCFullYear()),
    ...mergeLeagueRules(
      input.sport,
      { settings: rules.defaultSettings, standingsRules: rules.defaultStandingsRules },
      input,
    ),
  };
  const league = { ...input, kind, id: randomUUID(), currentSeasonId: season.id };
  return context.database.runTransaction(async (transaction) => {
    await insertLeague(transaction, league, now);
    await insertSeason(transaction, league.id, season, now);
    await insertStaffMember(transaction, league.id, userId);
    return getLeagueDetail(transaction, league.id, season.id);
  });
}

/** Creates the league and runs `initialize` on it, in one transaction. */
export function createInitializedLeague<Result>(
  context: ServerContext,
  userId: string,
  input: NewLeague,
  initialize: (write: LeagueWrite) => Promise<Result>,
): Promise<Result> {
  return context.database.runTransaction(async (database) => {
    const { id } = await createLeague({ ...context, database }, userId, input);
    return writeLeague({ ...context, database }, id, initialize);
  });
}
