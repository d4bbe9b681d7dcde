import { playerPhotoApi, rostersApi } from '@homestand/domain/api/rosters';
import { allowRoles, allowViewers } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { defineImageFieldRoutes } from '../images/routes.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { removePlayer, searchPlayers, updatePlayer } from './queries.ts';
import { addPlayers } from './service.ts';

const allowRosterEditors = allowRoles('staff', 'captain');

export const rosterRoutes: Route[] = [
  // Not cached: one entry per keystroke would evict the responses that many users share.
  defineRoute(rostersApi.searchPlayers, allowViewers, async ({ scope, query }, { database }) => ({
    players: await searchPlayers(database, scope, query),
  })),
  defineRoute(rostersApi.createPlayers, allowRosterEditors, async ({ scope, params, body }, context) => ({
    players: await writeLeague(context, scope.leagueId, (write) => addPlayers(write, params.teamId, body.players)),
  })),
  defineRoute(rostersApi.updatePlayer, allowRosterEditors, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => updatePlayer(write, params.playerId, body)),
  ),
  defineRoute(rostersApi.removePlayer, allowRosterEditors, ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => removePlayer(write, params.playerId)),
  ),
  ...defineImageFieldRoutes(playerPhotoApi, allowRosterEditors, (write, { playerId }, photoUrl) =>
    updatePlayer(write, playerId, { photoUrl }),
  ),
];
