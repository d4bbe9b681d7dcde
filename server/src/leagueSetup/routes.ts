import { leagueLogoApi, leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { allowAnyone, allowRoles, allowSignedIn } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { defineImageFieldRoutes } from '../images/routes.ts';
import { setLeagueArchived } from '../leagues/archive.ts';
import { listStaffLeagues } from '../leagues/queries.ts';
import { listTimeZones } from '../leagues/timeZones.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { createTeams } from '../teams/service.ts';
import { deleteLeague, deleteTeam, deleteVenue, deleteWithGames, getDeletionImpact } from './deletion.ts';
import { updateLeagueDetails } from './leagueDetails.ts';
import { saveDivisions, saveVenues } from './lists.ts';
import { moveTeam, transferPlayer } from './transfers.ts';

const allowStaff = allowRoles('staff');

export const leagueSetupRoutes: Route[] = [
  defineRoute(leagueSetupApi.listStaffLeagues, allowSignedIn, async ({ session }, { database }) => ({
    leagues: await listStaffLeagues(database, session.userId),
  })),
  defineRoute(leagueSetupApi.listTimeZones, allowAnyone, (_input, { clock }) =>
    Promise.resolve({ timeZones: listTimeZones(clock.now().toISOString()) }),
  ),
  defineRoute(leagueSetupApi.updateLeague, allowStaff, ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => updateLeagueDetails(write, body)),
  ),
  defineRoute(leagueSetupApi.setLeagueArchived, allowStaff, ({ scope, body }, context) =>
    setLeagueArchived(context, scope.leagueId, body.isArchived),
  ),
  ...defineImageFieldRoutes(leagueLogoApi, allowStaff, (write, _params, logoUrl) =>
    updateLeagueDetails(write, { logoUrl }),
  ),
  defineRoute(leagueSetupApi.getDeletionImpact, allowStaff, ({ scope, query }, { database }) =>
    getDeletionImpact(database, scope.leagueId, query.id),
  ),
  defineRoute(leagueSetupApi.deleteLeague, allowStaff, ({ scope }, context) =>
    writeLeague(context, scope.leagueId, deleteLeague),
  ),
  defineRoute(leagueSetupApi.saveDivisions, allowStaff, ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => saveDivisions(write, body)),
  ),
  defineRoute(leagueSetupApi.deleteDivision, allowStaff, ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => deleteWithGames(write, 'division', params.divisionId)),
  ),
  defineRoute(leagueSetupApi.saveVenues, allowStaff, ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => saveVenues(write, body)),
  ),
  defineRoute(leagueSetupApi.deleteVenue, allowStaff, ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => deleteVenue(write, params.venueId)),
  ),
  defineRoute(leagueSetupApi.createTeams, allowStaff, async ({ scope, body }, context) => ({
    teams: await writeLeague(context, scope.leagueId, (write) => createTeams(write, body.teams)),
  })),
  defineRoute(leagueSetupApi.moveTeam, allowStaff, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => moveTeam(write, params.teamId, body)),
  ),
  defineRoute(leagueSetupApi.deleteTeam, allowStaff, ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => deleteTeam(write, params.teamId)),
  ),
  defineRoute(leagueSetupApi.transferPlayer, allowStaff, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => transferPlayer(write, params.playerId, body)),
  ),
];
