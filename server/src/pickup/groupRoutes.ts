import { pickupGroupsApi } from '@homestand/domain/api/pickupGroups';
import { computePlayerStandings } from '@homestand/domain/pickup/playerStandings';
import { allowSignedIn } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { getLeague } from '../leagues/queries.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { listLineupGames } from './attendanceQueries.ts';
import { getGroup, listUserGroups } from './groupQueries.ts';
import { createGroup, joinGroup, updateGroup } from './groups.ts';
import { replaceCode } from './joinCodes.ts';
import { mergeGuest } from './mergeGuest.ts';
import { addGuest, removeGroupPlayer, renameGuest, setMemberRole } from './players.ts';
import { allowMembers, allowOrganisers } from './policies.ts';

export const pickupGroupRoutes: Route[] = [
  defineRoute(pickupGroupsApi.listGroups, allowSignedIn, async ({ session }, { database, clock }) => {
    const groups = await listUserGroups(database, session.userId, clock.now());
    return { groups, leagueIds: groups.map(({ id }) => id) };
  }),
  defineRoute(pickupGroupsApi.createGroup, allowSignedIn, ({ session, body }, context) =>
    createGroup(context, session.userId, body),
  ),
  defineRoute(pickupGroupsApi.joinGroup, allowSignedIn, ({ session: { userId }, body, ipAddress }, context) =>
    joinGroup(context, { ...body, userId, ipAddress }),
  ),
  defineRoute(pickupGroupsApi.getGroup, allowMembers, ({ scope }, { database }) => getGroup(database, scope.leagueId)),
  defineRoute(pickupGroupsApi.updateGroup, allowOrganisers, ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => updateGroup(write, body)),
  ),
  defineRoute(pickupGroupsApi.changeCode, allowOrganisers, ({ scope }, context) =>
    writeLeague(context, scope.leagueId, replaceCode),
  ),
  defineRoute(pickupGroupsApi.addGuest, allowOrganisers, ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => addGuest(write, body.name)),
  ),
  defineRoute(pickupGroupsApi.renameGuest, allowOrganisers, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => renameGuest(write, params.playerId, body.name)),
  ),
  defineRoute(pickupGroupsApi.mergeGuest, allowOrganisers, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => mergeGuest(write, params.playerId, body.memberPlayerId)),
  ),
  defineRoute(pickupGroupsApi.setRole, allowOrganisers, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => setMemberRole(write, params.playerId, body.role)),
  ),
  defineRoute(pickupGroupsApi.removePlayer, allowOrganisers, ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => removeGroupPlayer(write, { id: params.playerId })),
  ),
  defineRoute(pickupGroupsApi.leaveGroup, allowMembers, ({ scope, session: { userId } }, context) =>
    writeLeague(context, scope.leagueId, (write) => removeGroupPlayer(write, { userId })),
  ),
  defineRoute(pickupGroupsApi.getStandings, allowMembers, async ({ scope, query }, { database }) => {
    const { leagueId } = scope;
    const seasonId = query.seasonId ?? scope.currentSeasonId;
    const [{ players }, games, league] = await Promise.all([
      getGroup(database, leagueId),
      listLineupGames(database, leagueId, seasonId),
      getLeague(database, leagueId, seasonId),
    ]);
    return { rows: computePlayerStandings(players, games, league) };
  }),
];
