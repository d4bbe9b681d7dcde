import sql from 'sql-template-tag';
import type { EndpointBody, EndpointResponse } from '@homestand/domain/api/endpoint';
import type { standaloneTeamsApi } from '@homestand/domain/api/standaloneTeams';
import type { Team } from '@homestand/domain/teams/team';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import { insertDivision } from '../divisions/queries.ts';
import { followJoinedTeam } from '../following/service.ts';
import { createForbiddenError } from '../http/errors.ts';
import { createInitializedLeague } from '../leagues/service.ts';
import { publishAccessChange } from '../realtime/publish.ts';
import { buildTeamSummaryJson } from '../teams/queries.ts';
import { createTeam } from '../teams/service.ts';

type Api = typeof standaloneTeamsApi;

export function listUserTeams(database: Database, userId: string): Promise<EndpointResponse<Api['listTeams']>> {
  return database.queryRow(sql`
    SELECT coalesce(json_agg(${buildTeamSummaryJson('teams')} ORDER BY teams.search_name), '[]') AS teams,
      EXISTS (SELECT FROM standalone_team_grants WHERE user_id = ${userId}) AS "canCreateTeam"
    FROM leagues JOIN teams ON teams.id = standalone_team_id
    WHERE leagues.id IN (
      SELECT league_id FROM league_members WHERE user_id = ${userId}
      UNION SELECT id FROM leagues JOIN team_members ON team_id = standalone_team_id WHERE user_id = ${userId}
    )`);
}

/** Returns false when the user already has an unused grant. */
export async function insertTeamGrant(transaction: Database, userId: string): Promise<boolean> {
  return (
    (await transaction.execute(
      sql`INSERT INTO standalone_team_grants (user_id) VALUES (${userId}) ON CONFLICT DO NOTHING`,
    )) > 0
  );
}

export function createStandaloneTeam(
  context: ServerContext,
  userId: string,
  input: EndpointBody<Api['createTeam']>,
): Promise<Team> {
  return createInitializedLeague(context, userId, { ...input, kind: 'standalone' }, async (write) => {
    const { transaction, league } = write;
    if ((await transaction.execute(sql`DELETE FROM standalone_team_grants WHERE user_id = ${userId}`)) === 0) {
      throw createForbiddenError('My team is by invitation. Ask the people who run Homestand for one.');
    }
    // The team is alone in a division, whose table is its record.
    const division = await insertDivision(write, { name: 'Independent team', category: '' });
    const team = await createTeam(write, { name: input.name, divisionId: division.id });
    await transaction.execute(sql`UPDATE leagues SET standalone_team_id = ${team.id} WHERE id = ${league.id}`);
    await followJoinedTeam(transaction, userId, team.id);
    await publishAccessChange(transaction, userId);
    return team;
  });
}
