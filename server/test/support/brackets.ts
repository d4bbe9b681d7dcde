import { bracketsApi } from '@homestand/domain/api/brackets';
import { formatMatchup } from '@homestand/domain/games/gameLabels';

/** Creates a bracket of the test league's teams in their order, with helpers that take slots. */
export async function createTestBracket({ staff, league, teams, recordResult }, fields = {}) {
  const body = { name: 'Playoffs', entrantIds: Object.values(teams).map(({ id }) => id), ...fields };
  const bracket = await staff.call(bracketsApi.createBracket, { params: { leagueId: league.id }, body });
  const params = { leagueId: league.id, bracketId: bracket.id };
  const listGames = async () => (await staff.call(bracketsApi.getBracket, { params })).games;
  const findGame = async (slot, gameNumber = 1) =>
    (await listGames()).find((game) => game.bracketSlot === slot && game.seriesGameNumber === gameNumber);
  return {
    bracket,
    params,
    listGames,
    findGame,
    listMatchups: async () => (await listGames()).map((game) => `${game.roundName}: ${formatMatchup(game)}`),
    recordScore: async (slot, homeScore, awayScore, gameNumber) =>
      recordResult(await findGame(slot, gameNumber), { homeScore, awayScore }),
    updateBracket: (changes) => staff.call(bracketsApi.updateBracket, { params, body: { ...body, ...changes } }),
  };
}
