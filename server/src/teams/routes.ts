import { teamLogoApi, teamsApi } from '@homestand/domain/api/teams';
import { allowRoles } from '../access/policies.ts';
import { defineCachedRoute, defineRoute, type Route } from '../http/route.ts';
import { defineImageFieldRoutes } from '../images/routes.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { listSidePlayers } from '../pickup/lineups.ts';
import { listRosterPlayers } from '../players/queries.ts';
import { addPlayer } from '../rosters/service.ts';
import { listTeamGames } from './games.ts';
import { updateTeam } from './queries.ts';
import { createTeam, editTeam, getTeamDetail } from './service.ts';

export const teamRoutes: Route[] = [
  defineRoute(teamsApi.createTeam, allowRoles('staff'), ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => createTeam(write, body)),
  ),
  defineCachedRoute(teamsApi.getTeam, ({ scope, params }, { database }) =>
    getTeamDetail(database, scope, params.teamId),
  ),
  defineRoute(teamsApi.updateTeam, allowRoles('staff', 'captain'), ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => editTeam(write, params.teamId, body)),
  ),
  ...defineImageFieldRoutes(teamLogoApi, allowRoles('staff', 'captain'), (write, { teamId }, logoUrl) =>
    updateTeam(write, teamId, { logoUrl }),
  ),
  defineCachedRoute(teamsApi.listTeamGames, async ({ scope, params, query }, { database }) => ({
    leagueId: scope.leagueId,
    games: await listTeamGames(database, params.teamId, query.seasonId ?? scope.currentSeasonId),
  })),
  defineCachedRoute(teamsApi.listPlayers, async ({ scope, params, query }, { database }) => ({
    leagueId: scope.leagueId,
    players: query.pickupGameId
      ? await listSidePlayers(database, query.pickupGameId, params.teamId)
      : await listRosterPlayers(database, [params.teamId]),
  })),
  defineRoute(teamsApi.createPlayer, allowRoles('staff', 'captain'), ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => addPlayer(write, params.teamId, body)),
  ),
];
