import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { exportsApi } from '@homestand/domain/api/exports';
import { resultsApi } from '@homestand/domain/api/results';
import { startTestBackend } from './support/backend.ts';
import { createEmptyLeague, createImportClient, readFirstSheet } from './support/imports.ts';
import { createTestLeague } from './support/leagues.ts';

const backend = await startTestBackend();

async function createLeague(fields) {
  const testLeague = await createTestLeague(backend, fields);
  return { ...testLeague, ...createImportClient(testLeague) };
}

describe('games', () => {
  test("a dry run lists what would be created and each row's problem, and writes nothing", async () => {
    const league = await createLeague({ sport: 'basketball', teamNames: ['Río Verde'] });
    const content =
      'Date,Home,Away,Score,Venue\n2027-03-06,RIOVERDE,Newcomers,70-61,Hall\n2027-03-07,rio  verde,Newcomers,60-60,\nsoon,Río Verde,Newcomers,,\n2027-03-09,Río Verde,,,';
    const report = await league.importGames(content, { dryRun: true });
    expect(report.newNames).toEqual({ divisions: [], teams: ['Newcomers'], venues: ['Hall'] });
    expect(report.rows.map((row) => `${row.rowNumber} ${row.status}`)).toEqual([
      '3 problem',
      '4 problem',
      '5 problem',
      '2 created',
    ]);
    await expect(league.importGames(content)).rejects.toMatchObject({ code: 'invalid_rows' });
    expect(await league.getLeague()).toMatchObject({ teams: [{ name: 'Río Verde' }], venues: [] });
  });

  test('games of the same teams on one date stay apart, in order', async () => {
    const league = await createLeague();
    const createContent = (scores) =>
      `Date,Home,Away,Score\n${scores.map((score) => `2027-03-06,Alpha,Bravo,${score}`).join('\n')}`;
    await league.importGames(createContent(['1-0', '2-0', '3-0', '4-0', '']));
    expect(await league.importGames(createContent(['1-0', '2-0', '3-0', '4-0', '5-0']))).toMatchObject({
      createdCount: 0,
      updatedCount: 1,
    });
    expect((await league.listGames()).map((game) => game.homeScore)).toEqual([1, 2, 3, 4, 5]);
  });

  test("a row with the second game's time updates the second game", async () => {
    const league = await createLeague();
    await league.importGames('Date,Time,Home,Away\n2027-03-06,10:00,Alpha,Bravo\n2027-03-06,15:00,Alpha,Bravo');
    await league.importGames('Date,Time,Home,Away,Score\n2027-03-06,15:00,Alpha,Bravo,0-0');
    expect(await league.describeGames()).toEqual([
      '2027-03-06T10:00 Alpha scheduled Bravo',
      '2027-03-06T15:00 Alpha 0-0 Bravo',
    ]);
  });

  test('blank cells clear nothing, and a changed final score needs confirming', async () => {
    const league = await createLeague();
    const header = 'Date,Home,Away,Score,Time,Venue,Matchday\n2027-03-06,Alpha,Bravo,';
    await league.importGames(`${header}2-1,18:30,Mill Park,4`);
    expect(await league.importGames(`${header},,,`)).toMatchObject({ createdCount: 0, updatedCount: 0 });
    await expect(league.importGames(`${header}2-2`)).rejects.toMatchObject({
      status: 409,
      message: expect.stringContaining('was 2–1'),
    });
    expect(await league.importGames(`${header}2-2`, { confirmScoreChanges: true })).toMatchObject({ updatedCount: 1 });

    const [game] = await league.listGames();
    expect(game).toMatchObject({
      awayScore: 2,
      startAt: '2027-03-06T18:30:00.000Z',
      venue: { name: 'Mill Park' },
      matchday: 4,
    });
    const { entries } = await league.staff.call(resultsApi.getResultHistory, { params: { gameId: game.id } });
    expect(entries.map((entry) => entry.source)).toEqual(['import', 'import']);
  });

  test("a Game ID moves its game, and cannot reach another league's", async () => {
    const [league, otherLeague] = [await createLeague(), await createLeague()];
    const game = await league.addGame('Alpha', 'Bravo', { startAt: '2027-03-06T18:30:00Z' });
    const createContent = (...rows) => ['Game ID,Date,Home,Away', ...rows.map((row) => `${game.id},${row}`)].join('\n');
    await league.importGames(createContent('2027-05-01,Alpha,Bravo'));
    expect(await otherLeague.importGames(createContent('2027-06-01,Alpha,Bravo'))).toMatchObject({ createdCount: 1 });
    await expect(league.importGames(createContent('2027-05-01,Alpha,Delta'))).rejects.toThrow(
      'belongs to Alpha vs Bravo',
    );
    await expect(league.importGames(createContent('2027-05-01,Alpha,Bravo', '2027-05-08,Alpha,Bravo'))).rejects.toThrow(
      'same Game ID',
    );
    expect(await league.describeGames()).toEqual(['2027-05-01T18:30 Alpha scheduled Bravo']);
  });

  test("a division code is read as its teams' division, and other teams get a new one", async () => {
    const league = await createLeague();
    const importRow = async (row) => (await league.importGames(`Div,Date,HomeTeam,AwayTeam\n${row}`)).newNames;
    expect(await importRow('E0,2027-03-06,Alpha,Bravo')).toMatchObject({ divisions: [], teams: [] });
    expect(await importRow('E0,2027-03-13,Alpha,Newcomers')).toMatchObject({ divisions: [], teams: ['Newcomers'] });
    expect(await importRow('E1,2027-03-06,Echo,Foxtrot')).toMatchObject({
      divisions: ['E1'],
      teams: ['Echo', 'Foxtrot'],
    });
  });

  test("an unknown division name with another division's team names requires divisionId", async () => {
    const league = await createLeague();
    const content = 'Division,Date,Home,Away\nWomen,2027-03-06,Alpha,Bravo';
    await expect(league.importGames(content)).rejects.toThrow('There is no division called “Women”');
    const preview = await league.importGames(content, { dryRun: true, divisionId: league.division.id });
    expect(preview).toMatchObject({ createdCount: 1, newNames: { divisions: [], teams: [] } });

    const women = await league.addDivision('Women', []);
    expect((await league.importGames(content)).newNames.teams).toEqual(['Alpha', 'Bravo']);
    expect(await league.listGames()).toMatchObject([{ divisionId: women.id }]);
  });

  test('games cross divisions, and clubs keep one team in each of several divisions', async () => {
    const league = await createLeague();
    await league.addDivision('West', ['Echo']);
    const women = await league.addDivision('Women', []);
    const importRow = (row, body) => league.importGames(`Date,Home,Away\n2027-03-06,${row}`, body);
    expect((await importRow('Alpha,Echo')).newNames.teams).toEqual([]);
    await expect(importRow('Golf,Hotel')).rejects.toThrow('no division for Golf');
    expect((await importRow('Alpha,Bravo', { divisionId: women.id })).newNames.teams).toEqual(['Alpha', 'Bravo']);
    await expect(importRow('Alpha,Bravo')).rejects.toThrow('no division for Alpha');
  });

  test('bouts have competitors, their own division, a winner and a method', async () => {
    const league = await createLeague({ sport: 'mma' });
    const ana = await league.addPlayer('Alpha', 'Ana López');
    const report = await league.importGames(`Date,Division,Fighter 1,Academy 1,Fighter 2,Academy 2,Winner,Method
2027-03-06,Flyweight,ana lopez,Alpha,Bea Ruiz,Bravo,Bea Ruiz,TKO
2027-03-06,Flyweight,Cleo Park,Alpha,Ana López,Alpha,,`);
    expect(report.newNames).toMatchObject({ divisions: ['Flyweight'], teams: [] });
    const divisionId = (await league.getLeague()).divisions[1].id;
    expect(await league.listGames()).toMatchObject([
      { divisionId, homePlayerId: ana.id, outcome: 'away', resultDetails: { method: 'technicalKnockout' } },
      { divisionId, homePlayer: { name: 'Cleo Park' }, awayPlayerId: ana.id },
    ]);
    expect(await league.importGames(await league.downloadExport(exportsApi.exportGames))).toMatchObject({
      rowCounts: { unchanged: 2 },
    });
  });
});

describe('rosters', () => {
  const listPlayers = async (league) =>
    (await readFirstSheet(await league.downloadExport(exportsApi.exportRosters))).slice(1).map((row) => row.slice(1));

  test.each([
    [
      'English headers',
      'Team,Player,#\nRío Verde,Ana López,7\nRío Verde,Ana López,9\nUnión,Sam Reed,\nUnión,sam reed,\n,Total,3',
    ],
    [
      'Spanish headers under a title',
      'Planteles\n\nNOMBRE;APELLIDO;Nº;ACADEMIA\nAna;López;#7;Río Verde\nAna;López;9.0;rio verde\n;;;\nSam;Reed;;Unión\n',
    ],
  ])('%s create teams and players once', async (_name, content) => {
    const league = await createEmptyLeague(backend, { sport: 'jiujitsu' });
    expect(await league.importRosters(content)).toMatchObject({ createdCount: 3 });
    expect(await league.importRosters(content)).toMatchObject({ createdCount: 0, updatedCount: 0 });
    expect(await listPlayers(league)).toEqual([
      ['Río Verde', 'Ana López', 7],
      ['Río Verde', 'Ana López', 9],
      ['Unión', 'Sam Reed', null],
    ]);
  });

  test.each([',', ';', '\t'])('two columns under a title are split at %j', async (delimiter) => {
    const league = await createLeague();
    await league.importRosters('Squad\nTeam;Name\nAlpha;Ana'.replaceAll(';', delimiter));
    expect(await listPlayers(league)).toEqual([['Alpha', 'Ana', null]]);
  });

  test('a file without teams asks for one, changes numbers and clears none', async () => {
    const league = await createLeague();
    await league.addPlayer('Alpha', 'Ana López', 7);
    await league.addPlayer('Alpha', 'Sam Reed', 8);
    const content = 'Name,Number\nana lopez,\nSAM REED,11';
    await expect(league.importRosters(content)).rejects.toThrow('Which team');
    await expect(league.importRosters(content, { teamId: (await createLeague()).teams.Alpha.id })).rejects.toThrow(
      'Choose a team',
    );
    expect(await league.importRosters(content, { teamId: league.teams.Alpha.id })).toMatchObject({
      createdCount: 0,
      updatedCount: 1,
    });
    expect(await listPlayers(league)).toEqual([
      ['Alpha', 'Ana López', 7],
      ['Alpha', 'Sam Reed', 11],
    ]);
  });
});

describe('exports', () => {
  const FORMULA_NAME = '=SUM(1,2)';

  test('exported games import again unchanged, and rebuild the season in an empty league', async () => {
    const timeZone = 'America/New_York';
    const league = await createLeague({
      timeZone,
      teamNames: [FORMULA_NAME, 'Bravo', 'TBD', 'Libre', 'Who?me', '#REF!'],
    });
    await league.addDivision('West', ['Echo']);
    const getStart = (day) => ({ startAt: `2027-03-${day}T02:30:00Z` });
    await league.addResult(FORMULA_NAME, 'Bravo', 2, 1, {
      ...getStart(11),
      periodScores: [
        [1, 1],
        [1, 0],
      ],
    });
    await league.addResult('Bravo', 'Echo', 1, 1, { ...getStart(12), isKnockout: true, shootoutScore: [4, 3] });
    await league.addResult('Echo', 'Bravo', 0, 0, { ...getStart(20), forfeitedBy: 'home' });
    await league.addGame('Libre', 'TBD', getStart(21));
    await league.addGame('Who?me', '#REF!', getStart(22));
    await league.importGames('Date,Home,Away,Status\n,Bravo,Echo,Postponed\n2027-04-01,Echo,Bravo,Cancelled');
    const workbook = await league.downloadExport(exportsApi.exportGames);
    const games = await league.listGames();

    expect(await league.importGames(workbook)).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      rowCounts: { unchanged: 7 },
    });
    expect(await league.listGames()).toEqual(games);
    const emptyLeague = await createEmptyLeague(backend, { timeZone });
    await emptyLeague.importGames(workbook);
    expect(await emptyLeague.describeGames()).toEqual(await league.describeGames());
  });

  test('a level bowling knockout game keeps its tiebreak winner', async () => {
    const league = await createLeague({ sport: 'bowling' });
    await league.addResult('Alpha', 'Bravo', 2, 2, { isKnockout: true, resultDetails: { winner: 'away' } });
    const workbook = await league.downloadExport(exportsApi.exportGames);
    expect(await league.importGames(workbook)).toMatchObject({ rowCounts: { unchanged: 1 } });
    const emptyLeague = await createEmptyLeague(backend, { sport: 'bowling' });
    await emptyLeague.importGames(workbook);
    expect(await emptyLeague.listGames()).toMatchObject([{ homeScore: 2, awayScore: 2, outcome: 'away' }]);
  });

  test.each(Object.entries(exportsApi))('%s keeps a name that starts with = as text', async (_name, endpoint) => {
    const league = await createLeague({ teamNames: [FORMULA_NAME, 'Bravo'] });
    await league.addGame(FORMULA_NAME, 'Bravo');
    await league.addPlayer(FORMULA_NAME, 'Ana');
    const workbook = await league.downloadExport(endpoint);
    expect((await readFirstSheet(workbook)).flat()).toContain(FORMULA_NAME);
    expect(strFromU8(unzipSync(workbook)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
  });

  test('the table has numbers in rank order', async () => {
    const league = await createLeague({ teamNames: ['Alpha', 'Bravo'] });
    await league.addResult('Alpha', 'Bravo', 0, 2);
    const rows = await readFirstSheet(await league.downloadExport(exportsApi.exportStandings));
    expect(rows.map((row) => row.slice(1, 4))).toEqual([
      ['Position', 'Team', 'Points'],
      [1, 'Bravo', 3],
      [2, 'Alpha', 0],
    ]);
    expect(rows[2]).toContain(-2);
  });
});

test('the preview warns of a new game whose teams have an unplayed game that the file lacks', async () => {
  const league = await createEmptyLeague(backend);
  const content = 'Date,Time,Home,Away\n2027-03-06,15:00,A,B\n';
  const listNotices = async (file) => (await league.importGames(file, { dryRun: true })).notices;
  await league.importGames(content);
  expect(await listNotices(content.replace('03-06', '03-13'))).toEqual([expect.stringContaining('Row 2 adds A vs B')]);
  expect(await listNotices(`${content}2027-03-13,15:00,A,B`)).toEqual([]);
});

test('a name in quotation marks keeps them through an import and an export', async () => {
  const league = await createEmptyLeague(backend);
  await league.importGames('Date,Home,Away\n2027-03-06,"""Los Pibes""", "Sur"');
  expect(await league.describeGames()).toEqual(['2027-03-06T12:00 "Los Pibes" scheduled Sur']);
  const report = await league.importGames(await league.downloadExport(exportsApi.exportGames));
  expect(report.rowCounts).toMatchObject({ unchanged: 1, created: 0 });
});
