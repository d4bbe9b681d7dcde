import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { teamsApi } from '@homestand/domain/api/teams';
import { usersApi } from '@homestand/domain/api/users';
import { FIELD_ERRORS_BY_CONSTRAINT } from '../src/database/constraints.ts';
import { startTestBackend } from './support/backend.ts';
import { createTestLeague } from './support/leagues.ts';

const backend = await startTestBackend();

async function searchLeagueNames(query) {
  const { leagues } = await backend.guest.call(leaguesApi.searchLeagues, { query });
  return leagues.map((league) => league.name);
}

test('the finder ignores case, accents and word order, filters by sport and treats % as text', async () => {
  await createTestLeague(backend, { name: 'Liga de Pádel Málaga', sport: 'padel', teamNames: [] });
  await createTestLeague(backend, { name: 'Malaga 100% Football', teamNames: [] });
  expect(await searchLeagueNames({ query: 'MÁLAGA' })).toEqual(['Liga de Pádel Málaga', 'Malaga 100% Football']);
  expect(await searchLeagueNames({ query: ' malaga  padel' })).toEqual(['Liga de Pádel Málaga']);
  expect(await searchLeagueNames({ query: 'malaga', sport: 'football' })).toEqual(['Malaga 100% Football']);
  expect(await searchLeagueNames({ query: '%', sport: '' })).toEqual(['Malaga 100% Football']);
});

test("a user's roles name the leagues that they run or captain in", async () => {
  const { staff, league, teams, addTeamMember } = await createTestLeague(backend);
  const captain = await addTeamMember('Alpha');
  expect((await staff.call(usersApi.getCurrentUser, {})).roles).toEqual({ [league.id]: 'staff' });
  expect(await captain.call(usersApi.getCurrentUser, {})).toMatchObject({
    roles: { [league.id]: 'captain' },
    captainTeamIds: [teams.Alpha.id],
  });
});

test('an unknown time zone is refused by field name', async () => {
  await expect(createTestLeague(backend, { timeZone: 'Mars/Olympus' })).rejects.toMatchObject({
    status: 400,
    fieldErrors: { timeZone: expect.any(String) },
  });
});

test('a team name is unique within a division and may repeat in another', async () => {
  const { staff, params, division, addDivision } = await createTestLeague(backend, { teamNames: ['Águilas'] });
  const body = { name: 'aguilas', divisionId: division.id };
  await expect(staff.call(teamsApi.createTeam, { params, body })).rejects.toMatchObject({
    status: 409,
    fieldErrors: { name: expect.any(String) },
  });
  await addDivision('Women', ['Águilas']);
  expect((await backend.guest.call(leaguesApi.getLeague, { params })).teams).toHaveLength(2);
});

test("a team cannot be entered into another league's division", async () => {
  const [{ staff, params }, other] = [await createTestLeague(backend), await createTestLeague(backend)];
  const body = { name: 'Echo', divisionId: other.division.id };
  await expect(staff.call(teamsApi.createTeam, { params, body })).rejects.toMatchObject({
    fieldErrors: { divisionId: expect.any(String) },
  });
});

test('a duplicate division name is refused by field name', async () => {
  const { addDivision } = await createTestLeague(backend, { teamNames: [] });
  await expect(addDivision('first  division', [])).rejects.toMatchObject({
    status: 409,
    fieldErrors: { name: expect.any(String) },
  });
});

test('every constraint that has a message exists in the schema', async () => {
  const rows = await backend.context.database.queryRows(sql`SELECT indexname FROM pg_indexes`);
  expect(rows.map((row) => row.indexname)).toEqual(expect.arrayContaining(Object.keys(FIELD_ERRORS_BY_CONSTRAINT)));
});
