import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { followingApi } from '@homestand/domain/api/following';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { scheduleApi } from '@homestand/domain/api/schedule';
import { videosApi } from '@homestand/domain/api/videos';
import { MAX_FOLLOWED_TEAMS } from '@homestand/domain/following/follows';
import { countQueries } from '../../dev/backend/countQueries.ts';
import { startTestBackend } from './support/backend.ts';
import { createFollower, fetchCalendarText, getFollowedTeamIds } from './support/follows.ts';
import { createTestLeague, getInstantFromNow } from './support/leagues.ts';
import { openTestSocket } from './support/sockets.ts';

const backend = await startTestBackend();
const { database } = backend.context;
const getIds = (items) => items.map(({ id }) => id);
const getFeed = (client, teams) => client.call(followingApi.getFeed, { query: { teamIds: getIds(teams).join() } });

describe('follows', () => {
  test('following and unfollowing are idempotent, and a stale reorder restores nothing', async () => {
    const { Alpha, Bravo, Charlie, Delta } = (await createTestLeague(backend)).teams;
    const fan = await createFollower(backend, Alpha, Bravo, Alpha, Charlie, Delta);
    expect(await getFollowedTeamIds(fan)).toEqual(getIds([Alpha, Bravo, Charlie, Delta]));
    await fan.call(followingApi.unfollowTeam, { params: { teamId: Bravo.id } });
    await fan.call(followingApi.unfollowTeam, { params: { teamId: Bravo.id } });
    await fan.call(followingApi.reorderFollows, { body: { teamIds: getIds([Delta, Bravo]) } });
    expect(await getFollowedTeamIds(fan)).toEqual(getIds([Delta, Alpha, Charlie]));
  });

  test('one follow past the limit is refused with the limit stated', async () => {
    const { league, teams } = await createTestLeague(backend);
    const fan = await createFollower(backend);
    await database.execute(sql`
      WITH new_teams AS (
        INSERT INTO teams (id, league_id, name, search_name, color, updated_at)
        SELECT gen_random_uuid(), ${league.id}, index, index, '#000000', now() FROM generate_series(1, ${MAX_FOLLOWED_TEAMS}) index
        RETURNING id
      ) INSERT INTO follows (user_id, team_id, sort_index) SELECT ${fan.userId}, id, 0 FROM new_teams`);
    await expect(fan.call(followingApi.followTeam, { params: { teamId: teams.Alpha.id } })).rejects.toMatchObject({
      status: 413,
      message: 'You can follow at most 200 teams.',
    });
    expect(await getFollowedTeamIds(fan)).not.toContain(teams.Alpha.id);
  });

  test("a user's topic announces changes, and only to that user", async () => {
    const { teams, staff } = await createTestLeague(backend);
    const fan = await createFollower(backend);
    const topic = `user:${fan.userId}`;
    expect(await (await openTestSocket(backend.url)).subscribe(topic)).toMatchObject({ code: 'unauthenticated' });
    expect(await (await openTestSocket(backend.url, staff.token)).subscribe(topic)).toMatchObject({
      code: 'forbidden',
    });
    const socket = await openTestSocket(backend.url, fan.token);
    await socket.subscribe(topic);
    await fan.call(followingApi.followTeam, { params: { teamId: teams.Alpha.id } });
    expect(await socket.takeMessage('user.updated')).toMatchObject({ endpointPath: '/me/follows' });
  });
});

describe('the Following feed', () => {
  test('gives a guest positions, last results, coming games and videos across leagues, and no other game', async () => {
    const football = await createTestLeague(backend);
    const basketball = await createTestLeague(backend, { sport: 'basketball' });
    await football.addResult('Alpha', 'Delta', 0, 0, { startAt: getInstantFromNow(-14) });
    const lastResult = await football.addResult('Bravo', 'Alpha', 1, 3, { startAt: getInstantFromNow(-7) });
    const laterGame = await football.addGame('Alpha', 'Charlie', { startAt: getInstantFromNow(3) });
    const soonerGame = await basketball.addGame('Delta', 'Bravo', { startAt: getInstantFromNow(2) });
    await football.addGame('Bravo', 'Delta', { startAt: getInstantFromNow(3) });
    await football.staff.call(videosApi.addVideo, {
      params: { gameId: lastResult.id },
      body: { url: 'https://youtu.be/abcdefghijk' },
    });

    const feed = await getFeed(backend.guest, [football.teams.Alpha, basketball.teams.Bravo]);
    expect(getIds(feed.games)).toEqual(getIds([lastResult, soonerGame, laterGame]));
    expect(feed.teams).toMatchObject([
      { name: 'Alpha', gameMinutes: 110, standing: { rank: 1, points: 4, form: ['draw', 'win'] } },
      { name: 'Bravo', league: { sport: 'basketball' } },
    ]);
    expect(feed.videos).toMatchObject([{ videoId: 'abcdefghijk', game: { id: lastResult.id } }]);
  });

  test('runs as many statements for twelve teams in three leagues as for one', async () => {
    const testLeagues = await Promise.all([1, 2, 3].map(() => createTestLeague(backend)));
    const teams = testLeagues.flatMap((testLeague) => Object.values(testLeague.teams));
    const countStatements = (feedTeams) => countQueries(backend, () => getFeed(backend.guest, feedTeams));
    expect(await countStatements(teams)).toBe(await countStatements(teams.slice(0, 1)));
  });

  test("a private league's teams can be seen, found and followed by nobody outside it", async () => {
    const { league, teams, staff, addGame } = await createTestLeague(backend, { name: 'Hidden Valley' });
    await addGame('Alpha', 'Bravo', { startAt: getInstantFromNow(1) });
    const outsider = await createFollower(backend, teams.Alpha);
    await database.execute(sql`UPDATE leagues SET is_private = true WHERE id = ${league.id}`);

    for (const client of [backend.guest, outsider]) {
      expect(await getFeed(client, [teams.Alpha])).toEqual({ leagueIds: [], teams: [], games: [], videos: [] });
    }
    expect(await outsider.call(followingApi.listFollows, {})).toEqual({ follows: [] });
    expect(await outsider.call(followingApi.searchTeams, { query: { query: 'hidden' } })).toEqual({ teams: [] });
    expect((await outsider.sendRequest(followingApi.followTeam, { params: { teamId: teams.Bravo.id } })).status).toBe(
      403,
    );
    expect((await getFeed(staff, [teams.Alpha])).games).toHaveLength(1);
  });
});

test('team search spans leagues, ignoring case and accents', async () => {
  await createTestLeague(backend, { name: 'Liga Norte', teamNames: ['Águilas', 'Osos'] });
  await createTestLeague(backend, { name: 'Liga Sur', teamNames: ['Aguilas Rojas'] });
  const findNames = async (query) =>
    (await backend.guest.call(followingApi.searchTeams, { query: { query } })).teams.map(({ name }) => name);
  expect(await findNames('AGUILAS')).toEqual(['Águilas', 'Aguilas Rojas']);
  expect(await findNames('águilas norte')).toEqual(['Águilas']);
});

test('team and league search find any part of a name, down to one character of any script', async () => {
  const { addDivision } = await createTestLeague(backend, {
    name: 'Yorkshire 東京 Combination',
    teamNames: ['Northwick 100%', 'Зенит', '北京国安'],
  });
  await addDivision('Veterans', ['Zulu Yorkers']);
  for (const [query, expectedNames] of Object.entries({
    thwi: ['Northwick 100%'],
    '%': ['Northwick 100%'],
    'wick 0': ['Northwick 100%'],
    ЕН: ['Зенит'],
    国: ['北京国安'],
    veter: ['Zulu Yorkers'],
    '東京 rans zu': ['Zulu Yorkers'],
    york: ['Zulu Yorkers', 'Northwick 100%', 'Зенит', '北京国安'],
    'northwick veterans': [],
    n_rth: [],
  })) {
    const { teams } = await backend.guest.call(followingApi.searchTeams, { query: { query } });
    expect(
      teams.map(({ name }) => name),
      query,
    ).toEqual(expectedNames);
  }
  for (const query of ['shire', '京', 'nation yo']) {
    const { leagues } = await backend.guest.call(leaguesApi.searchLeagues, { query: { query } });
    expect(leagues, query).toMatchObject([{ name: 'Yorkshire 東京 Combination' }]);
  }
});

test("team search by a league's name that over 1,000 teams share returns the first in name order", async () => {
  const { league, division } = await createTestLeague(backend, { name: 'Megapolis', teamNames: [] });
  await backend.context.database.execute(sql`
    WITH new_teams AS (
      INSERT INTO teams (id, league_id, name, search_name, color, updated_at)
      SELECT gen_random_uuid(), ${league.id}, number, number, '#000000', now() FROM generate_series(2200, 1000, -1) number
      RETURNING id
    ) INSERT INTO division_entries SELECT ${league.currentSeasonId}, id, ${division.id} FROM new_teams`);
  const { teams } = await backend.guest.call(followingApi.searchTeams, { query: { query: 'megapolis' } });
  expect(teams.map(({ name }) => Number(name))).toEqual(Array.from({ length: 50 }, (_value, index) => 1000 + index));
});

describe('the calendar feed', () => {
  test('keeps a UID and raises SEQUENCE through a move and a cancellation', async () => {
    const { staff, teams, addGame } = await createTestLeague(backend, { timeZone: 'Europe/Madrid' });
    const game = await addGame('Alpha', 'Bravo', { startAt: '2030-05-04T10:00:00+02:00' });
    await addGame('Charlie', 'Delta');
    const updateGame = (body) => staff.call(scheduleApi.updateGame, { params: { gameId: game.id }, body });
    const getEventLines = async () =>
      (await fetchCalendarText(backend.guest, teams.Alpha)).match(/^(UID|SEQUENCE|DTSTART|SUMMARY|STATUS):.*/gm);

    expect(await getEventLines()).toEqual([
      `UID:${game.id}`,
      'SEQUENCE:0',
      'DTSTART:20300504T080000Z',
      'SUMMARY:Alpha vs Bravo',
      'STATUS:CONFIRMED',
    ]);
    await updateGame({ startAt: '2030-05-05T09:30:00Z' });
    await updateGame({ status: 'cancelled' });
    expect(await getEventLines()).toEqual([
      `UID:${game.id}`,
      'SEQUENCE:2',
      'DTSTART:20300505T093000Z',
      'SUMMARY:Cancelled: Alpha vs Bravo',
      'STATUS:CANCELLED',
    ]);
  });

  test("escapes users' text and folds lines at 75 octets", async () => {
    const name = 'Ñandúes, "A";\r\nBEGIN:VEVENT';
    const { staff, params, teams, addGame } = await createTestLeague(backend, { teamNames: [name, 'Bravo'] });
    const venue = await staff.call(leaguesApi.createVenue, {
      params,
      body: { name: 'Park, north', note: 'é'.repeat(200) },
    });
    await addGame(name, 'Bravo', { venueId: venue.id });

    const response = await backend.guest.sendRequest(followingApi.getTeamCalendar, {
      params: { teamId: teams[name].id },
    });
    const lines = (await response.text()).split('\r\n');
    expect(response.headers.get('Content-Type')).toBe('text/calendar; charset=utf-8');
    expect(lines.filter((line) => line.startsWith('BEGIN:VEVENT'))).toHaveLength(1);
    expect(lines).toContain('LOCATION:Park\\, north');
    expect(lines.filter((line) => Buffer.byteLength(line) > 75 || /[\r\n]/.test(line))).toEqual([]);
  });
});
