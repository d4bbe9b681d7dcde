import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { resultsApi } from '@homestand/domain/api/results';
import { teamsApi } from '@homestand/domain/api/teams';

export function createEmail(prefix = 'user') {
  return `${prefix}-${randomUUID().slice(0, 8)}@homestand.test`;
}

export function getInstantFromNow(dayCount) {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString();
}

/** A league with one division, its own staff account, and helpers that take team names. Also used by e2e tests. */
export async function createTestLeague(
  backend,
  { teamNames = ['Alpha', 'Bravo', 'Charlie', 'Delta'], ...fields } = {},
) {
  const staffEmail = createEmail('staff');
  const staff = await backend.signIn(staffEmail);
  const league = await staff.call(leaguesApi.createLeague, {
    body: { name: 'Test League', sport: 'football', timeZone: 'UTC', ...fields },
  });
  const params = { leagueId: league.id };
  const teams = {};

  async function addDivision(name, divisionTeamNames, category = '') {
    const division = await staff.call(leaguesApi.createDivision, { params, body: { name, category } });
    for (const teamName of divisionTeamNames) {
      teams[teamName] = await staff.call(teamsApi.createTeam, {
        params,
        body: { name: teamName, divisionId: division.id },
      });
    }
    return division;
  }

  function addGame(homeName, awayName, gameFields = {}) {
    const body = {
      homeTeamId: teams[homeName].id,
      awayTeamId: teams[awayName].id,
      startAt: getInstantFromNow(0),
      ...gameFields,
    };
    return staff.call(gamesApi.createGame, { params, body });
  }

  function recordResult(game, body, client = staff) {
    return client.call(resultsApi.recordResult, { params: { gameId: game.id }, body });
  }

  /** Creates a final game. gameFields may also hold result fields, such as periodScores, statLines or forfeitedBy. */
  async function addResult(homeName, awayName, homeScore, awayScore, gameFields = {}) {
    return recordResult(await addGame(homeName, awayName, gameFields), { homeScore, awayScore, ...gameFields });
  }

  function addPlayer(teamName, name, number = null) {
    return staff.call(teamsApi.createPlayer, { params: { teamId: teams[teamName].id }, body: { name, number } });
  }

  /** Signs in a new user with role "captain" or "teamMember". */
  async function addTeamMember(teamName, role = 'captain') {
    const member = await backend.signIn(createEmail(role.toLowerCase()));
    await backend.context.database.execute(sql`
      INSERT INTO team_members (team_id, user_id, role) VALUES (${teams[teamName].id}, ${member.userId}, ${role})`);
    return member;
  }

  const division = await addDivision('First Division', teamNames);
  return {
    staff,
    staffEmail,
    league,
    params,
    division,
    teams,
    addDivision,
    addGame,
    recordResult,
    addResult,
    addPlayer,
    addTeamMember,
  };
}
