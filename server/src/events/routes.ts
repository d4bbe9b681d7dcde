import { eventsApi } from '@homestand/domain/api/events';
import { allowRoles } from '../access/policies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { correctEvents, reviewHeldEvents } from './corrections.ts';
import { addGamePlayer } from './gamePlayers.ts';
import { listGamesWithHeldEvents, listHeldEvents } from './queries.ts';
import { claimScorer } from './scorers.ts';
import { addEvents, finishGame, getGameLog } from './service.ts';

const allowScorers = allowRoles('staff', 'captain', 'leagueMember');
const allowStaff = allowRoles('staff');

export const eventRoutes: Route[] = [
  defineRoute(
    eventsApi.getGameLog,
    allowScorers,
    ({ scope, session: { userId }, params, query: { deviceId } }, { database }) =>
      getGameLog(database, params.gameId, { userId, deviceId }, scope.updatedAt),
  ),
  defineRoute(eventsApi.addEvents, allowScorers, ({ scope, session: { userId }, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) =>
      addEvents(write, params.gameId, { userId, deviceId: body.deviceId }, body.events),
    ),
  ),
  defineRoute(eventsApi.addGamePlayer, allowScorers, ({ scope, roles, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => addGamePlayer(write, params.gameId, body, roles)),
  ),
  defineRoute(eventsApi.finishGame, allowScorers, ({ scope, session: { userId }, roles, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => finishGame(write, params.gameId, { userId, ...body }, roles)),
  ),
  defineRoute(eventsApi.claimGame, allowScorers, ({ scope, session: { userId }, params, body }, context) =>
    writeLeague(context, scope.leagueId, async (write) => {
      const device = { userId, deviceId: body.deviceId };
      await claimScorer(write, params.gameId, device, body.takeOver);
      return getGameLog(write.transaction, params.gameId, device, write.updatedAt);
    }),
  ),
  defineRoute(eventsApi.correctEvents, allowStaff, ({ scope, session, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => correctEvents(write, params.gameId, session.userId, body.events)),
  ),
  defineRoute(eventsApi.listGamesWithHeldEvents, allowStaff, async ({ scope }, { database }) => ({
    games: await listGamesWithHeldEvents(database, scope.leagueId),
  })),
  defineRoute(eventsApi.listHeldEvents, allowStaff, async ({ scope, params }, { database }) => ({
    leagueId: scope.leagueId,
    heldEvents: await listHeldEvents(database, params.gameId),
  })),
  defineRoute(eventsApi.reviewHeldEvents, allowStaff, ({ scope, session, params, body }, context) =>
    writeLeague(context, scope.leagueId, (write) => reviewHeldEvents(write, params.gameId, session.userId, body)),
  ),
];
