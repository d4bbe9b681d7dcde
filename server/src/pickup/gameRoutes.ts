import { pickupGamesApi } from '@homestand/domain/api/pickupGames';
import { defineRoute, type Route } from '../http/route.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { requestAttendance, REQUESTS_PER_GAME, saveRsvp } from './attendance.ts';
import { getAttendance, listScheduledAttendances } from './attendanceQueries.ts';
import { saveLineups } from './lineups.ts';
import { allowMembers, allowOrganisers } from './policies.ts';
import { deleteSeries, scheduleGames, updatePickupGame } from './schedule.ts';

export const pickupGameRoutes: Route[] = [
  defineRoute(pickupGamesApi.scheduleGames, allowOrganisers, ({ scope, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => scheduleGames(write, body)),
  ),
  defineRoute(pickupGamesApi.updateGame, allowOrganisers, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => updatePickupGame(write, params.gameId, body)),
  ),
  defineRoute(pickupGamesApi.deleteSeries, allowOrganisers, ({ scope, params }, context) =>
    writeLeague(context, scope.leagueId, (write) => deleteSeries(write, params.gameId)),
  ),
  defineRoute(pickupGamesApi.listAttendances, allowMembers, async ({ scope }, { database }) => ({
    attendances: await listScheduledAttendances(database, scope.leagueId),
  })),
  defineRoute(pickupGamesApi.getAttendance, allowMembers, ({ params }, { database }) =>
    getAttendance(database, params.gameId),
  ),
  defineRoute(pickupGamesApi.requestAttendance, allowOrganisers, async ({ scope, params }, context) => {
    await context.rateLimiter.consume(REQUESTS_PER_GAME, params.gameId);
    return writeLeague(context, scope.leagueId, (write) => requestAttendance(write, params.gameId));
  }),
  defineRoute(pickupGamesApi.setOwnRsvp, allowMembers, ({ scope, session: { userId }, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => saveRsvp(write, params.gameId, { userId }, body.answer)),
  ),
  defineRoute(pickupGamesApi.setPlayerRsvp, allowOrganisers, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) =>
      saveRsvp(write, params.gameId, { id: params.playerId }, body.answer),
    ),
  ),
  defineRoute(pickupGamesApi.saveLineups, allowOrganisers, ({ scope, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => saveLineups(write, params.gameId, body)),
  ),
];
