import { competitorsApi } from '@homestand/domain/api/competitors';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { leagueSetupApi } from '@homestand/domain/api/leagueSetup';
import { resultsApi } from '@homestand/domain/api/results';
import { createEmail, getInstantFromNow } from './leagues.ts';

/** A league with the divisions Light and Open. academiesByName's competitors enter Light. Also used by e2e tests. */
export async function createCombatLeague(backend, sport, academiesByName) {
  const staff = await backend.signIn(createEmail('staff'));
  const league = await staff.call(leaguesApi.createLeague, { body: { name: 'Test Open', sport, timeZone: 'UTC' } });
  const params = { leagueId: league.id };
  const {
    divisions: [light, open],
  } = await staff.call(leagueSetupApi.saveDivisions, {
    params,
    body: { divisions: ['Light', 'Open'].map((name) => ({ name, category: '' })) },
  });
  const inputs = Object.entries(academiesByName).map(([name, academyName]) => ({
    name,
    academyName,
    divisionIds: [light.id],
  }));
  const response = await staff.call(competitorsApi.addCompetitors, { params, body: { competitors: inputs } });
  const competitors = Object.fromEntries(response.competitors.map((competitor) => [competitor.name, competitor]));

  function addBout(homeName, awayName, fields = {}) {
    const body = {
      divisionId: light.id,
      homePlayerId: competitors[homeName].id,
      awayPlayerId: competitors[awayName].id,
      startAt: getInstantFromNow(0),
      ...fields,
    };
    return staff.call(competitorsApi.createBout, { params, body });
  }

  function recordEnding(game, resultDetails, [homeScore, awayScore] = [0, 0]) {
    return staff.call(resultsApi.recordResult, {
      params: { gameId: game.id },
      body: { homeScore, awayScore, resultDetails },
    });
  }

  return { staff, league, params, light, open, competitors, addBout, recordEnding };
}
