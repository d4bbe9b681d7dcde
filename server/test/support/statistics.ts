import { statisticsApi } from '@homestand/domain/api/statistics';
import { createTestLeague } from './leagues.ts';

/** A test league with rosters, and helpers that take player names. */
export async function createStatisticsLeague(backend, sport, playerNamesByTeam, leagueFields = {}) {
  const testLeague = await createTestLeague(backend, { sport, ...leagueFields });
  const players = {};
  for (const [teamName, playerNames] of Object.entries(playerNamesByTeam)) {
    for (const name of playerNames) players[name] = await testLeague.addPlayer(teamName, name);
  }

  function createLines(statsByName) {
    return Object.entries(statsByName).map(([name, stats]) => ({
      playerId: players[name].id,
      teamId: players[name].teamId,
      stats,
    }));
  }

  /** One whole table as "<rank> <name> <value>" rows. */
  async function listLeaders(statistic, query = {}) {
    const { tables } = await backend.guest.call(statisticsApi.getLeaders, {
      params: testLeague.params,
      query: { statistic, ...query },
    });
    return tables.flatMap(({ rows }) => rows.map(({ rank, player, text }) => `${rank} ${player.name} ${text}`));
  }

  return { ...testLeague, players, createLines, listLeaders };
}
