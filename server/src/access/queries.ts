import sql from 'sql-template-tag';
import type { LeagueKind } from '@homestand/domain/leagues/leagueKind';
import type { Database } from '../database/database.ts';
import { createNotFoundError } from '../http/errors.ts';

export type LeagueRole = 'staff' | 'leagueMember' | 'captain' | 'teamMember';

/** The league that a request's path belongs to. */
export interface LeagueScope {
  leagueId: string;
  currentSeasonId: string;
  updatedAt: string;
  isPrivate: boolean;
  kind: LeagueKind;
  /** The path's team, or both teams of its game: "captain" and "teamMember" refer to these. */
  teamIds: string[];
}

const SCOPE_COLUMNS = sql`
  leagues.id AS "leagueId", leagues.current_season_id AS "currentSeasonId",
  leagues.updated_at AS "updatedAt", leagues.is_private AS "isPrivate", leagues.kind`;

const SCOPE_SOURCES = {
  leagueId: {
    resourceName: 'League',
    buildQuery: (id: string) => sql`SELECT ${SCOPE_COLUMNS}, '{}'::text[] AS "teamIds" FROM leagues WHERE id = ${id}`,
  },
  gameId: {
    resourceName: 'Game',
    buildQuery: (id: string) => sql`
      SELECT ${SCOPE_COLUMNS}, ARRAY[home_team_id, away_team_id] AS "teamIds"
      FROM games JOIN leagues ON leagues.id = league_id WHERE games.id = ${id}`,
  },
  teamId: {
    resourceName: 'Team',
    buildQuery: (id: string) => sql`
      SELECT ${SCOPE_COLUMNS}, ARRAY[teams.id] AS "teamIds"
      FROM teams JOIN leagues ON leagues.id = league_id WHERE teams.id = ${id}`,
  },
  playerId: {
    resourceName: 'Player',
    buildQuery: (id: string) => sql`
      SELECT ${SCOPE_COLUMNS}, array_remove(ARRAY[team_id], NULL) AS "teamIds"
      FROM players JOIN leagues ON leagues.id = league_id WHERE players.id = ${id}`,
  },
};

/** Resolves the first path parameter. A query that uses any later parameter must restrict it to this scope. */
export async function getLeagueScope(database: Database, params: Record<string, string>): Promise<LeagueScope> {
  const [paramName = '', id = ''] = Object.entries(params)[0] ?? [];
  if (!(paramName in SCOPE_SOURCES)) throw new Error(`Path parameter "${paramName}" does not identify a league`);
  const { resourceName, buildQuery } = SCOPE_SOURCES[paramName as keyof typeof SCOPE_SOURCES];
  const scope = await database.queryOptionalRow<LeagueScope>(buildQuery(id));
  if (!scope) throw createNotFoundError(resourceName);
  return scope;
}

export async function listRoles(database: Database, userId: string, scope: LeagueScope): Promise<LeagueRole[]> {
  const rows = await database.queryRows<{ role: LeagueRole }>(sql`
    SELECT role FROM league_members WHERE user_id = ${userId} AND league_id = ${scope.leagueId}
    UNION
    SELECT role FROM team_members WHERE user_id = ${userId} AND team_id = ANY(${scope.teamIds})`);
  return rows.map((row) => row.role);
}
