import { randomUUID } from 'node:crypto';

/** Path parameters for any route: a new game and player of team Alpha, and an unknown id for every other name. */
export async function createRouteParams({ league, teams, addGame, addPlayer }, endpoint) {
  const createValues = {
    leagueId: () => league.id,
    teamId: () => teams.Alpha.id,
    gameId: async () => (await addGame('Alpha', 'Bravo')).id,
    playerId: async () => (await addPlayer('Alpha', randomUUID())).id,
  };
  const params = {};
  for (const [, name] of endpoint.path.matchAll(/:(\w+)/g)) params[name] = await (createValues[name] ?? randomUUID)();
  return params;
}
