import fc from 'fast-check';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readSheets } from '../src/imports/spreadsheet/readSheets.ts';
import { startTestBackend } from './support/backend.ts';
import { createEmptyLeague, createWorkbook } from './support/imports.ts';

const backend = await startTestBackend();

const CLEAN_FILE = `Date,Time,Home,Away,Score
2027-03-06,18:30,Atlético Peñón,Río Verde,2-1
2027-04-17,09:00,Unión Sur,Atlético Peñón,
`;
const EXPECTED_GAMES = [
  '2027-03-06T17:30 Atlético Peñón 2-1 Río Verde',
  '2027-04-17T07:00 Unión Sur scheduled Atlético Peñón',
];

const replaceDates = (first, second) => CLEAN_FILE.replace('2027-03-06', first).replace('2027-04-17', second);
const createTimeCell = (hours) => ({ type: Number, value: hours / 24, format: 'hh:mm' });
const WORKBOOK_ROWS = [
  ['Spring season'],
  ['Date', 'Time', 'Home', 'Away', 'Home score', 'Away score'],
  [new Date('2027-03-06'), createTimeCell(18.5), 'Atlético Peñón', 'Río Verde', 2, 1],
  [new Date('2027-04-17'), createTimeCell(9), 'Unión Sur', 'Atlético Peñón'],
];

test.each([
  ['the clean file', CLEAN_FILE],
  ['semicolons and CRLF', CLEAN_FILE.replaceAll(',', ';').replaceAll('\n', '\r\n')],
  ['Windows-1252', iconv.encode(CLEAN_FILE, 'windows-1252')],
  ['tabs in UTF-16', iconv.encode(CLEAN_FILE.replaceAll(',', '\t'), 'utf16')],
  ['a byte order mark and upper-case headers', `\ufeff${CLEAN_FILE.replace(/.*/, (header) => header.toUpperCase())}`],
  [
    'a title, empty rows and a section heading',
    `Spring season\n\n${CLEAN_FILE.replace('2-1\n', '2-1\n,,,,\nApril\n')}`,
  ],
  ['day-first dates', replaceDates('6/3/27', '17/4/27')],
  ['month-first dates and a 12-hour clock', replaceDates('3/6/2027', '4/17/2027').replace('18:30', '6:30 PM')],
  ['English month names', replaceDates('Sat Mar 6 2027', '"April 17th, 2027"')],
  ['Spanish month names', replaceDates('sábado 6 de marzo de 2027', '17-abr-27')],
  ['spreadsheet day numbers', replaceDates('46452', '46494')],
  [
    'instants with offsets',
    replaceDates('2027-03-06T17:30:00Z', '2027-04-17T03:00:00-04:00').replace(/,\d\d:\d\d,/g, ',,'),
  ],
  [
    'Spanish headers where Fecha is the matchday',
    'Fecha;Día;Hora;Local;Visitante;Resultado\n1ª;06/03/2027;18.30 hs;Atlético Peñón;Río Verde;2 a 1\nFecha 2;17/04/2027;9h;Unión Sur;Atlético Peñón;-',
  ],
  [
    'football-data columns',
    'Div,Date,Time,HomeTeam,AwayTeam,FTHG,FTAG,FTR,HTHG,HS\nE0,06/03/2027,18:30,Atlético Peñón,Río Verde,2,1,H,0,9\nE0,17/04/2027,09:00,Unión Sur,Atlético Peñón',
  ],
  ['time ranges', CLEAN_FILE.replace('18:30', '6:30 PM - 7:30 PM').replace('09:00', '9:00-10:00')],
  ['one-letter meridiems', CLEAN_FILE.replace('18:30', '6:30p').replace('09:00', '9a')],
  ['times after the date', replaceDates('6 Mar 2027 6.30pm', '17/4/2027 9h').replace(/,\d\d:\d\d,/g, ',,')],
  ['a bye and footers', `${CLEAN_FILE},,Descansa: Río Verde\n\nPrinted 3 May 2027,,,,Page 1 of 1`],
  ['N/A as a score', CLEAN_FILE.replace(/,\n$/, ',N/A')],
  ['a workbook with a notes sheet', await createWorkbook({ Notes: [['Bring bibs']], Games: WORKBOOK_ROWS })],
])('%s gives the same games', async (_name, content) => {
  const league = await createEmptyLeague(backend, { timeZone: 'Europe/Madrid' });
  expect(await league.importGames(content)).toMatchObject({ createdCount: 2, updatedCount: 0 });
  expect(await league.describeGames()).toEqual(EXPECTED_GAMES);
  expect(await league.importGames(content)).toMatchObject({ createdCount: 0, updatedCount: 0 });
});

test.each([
  ['an ambiguous date', replaceDates('6/3/2027', '7/4/2027'), 400, 'does the day or the month come first'],
  ['mixed date orders', replaceDates('3/16/2027', '17/4/2027'), 400, '“3/16/2027” has the month first'],
  ['two-digit years first', replaceDates('27-03-06', '27-04-17'), 400, '“27-03-06” may start with the year'],
  ['a date without a year', replaceDates('6/3', '17/4'), 400, '“6/3” has no year'],
  [
    'an impossible date',
    `\n\n${replaceDates('2027-02-30', '2027-04-17')}`,
    400,
    'Row 4: The date “2027-02-30” does not exist',
  ],
  ['a skipped hour', CLEAN_FILE.replace('2027-03-06,18:30', '2027-03-28,02:30'), 400, 'The clocks skip 02:30'],
  ['a score turned into a date', CLEAN_FILE.replace('2-1', '02-Jan'), 400, 'turned it into a date'],
  ['an unquoted comma', CLEAN_FILE.replace('Río Verde', 'Verde, Río'), 400, 'more cells than there are columns'],
  ['an unclosed quote', CLEAN_FILE.replace('Río', '"Río'), 400, 'Row 2 has a quotation mark'],
  ['unknown headers', CLEAN_FILE.replace('Home,Away', 'Heim,Gast'), 400, 'Home team, Away team'],
  [
    'a repeated header',
    'Date,Home,Away,Score,Score\n2027-03-06,A,B,1-0,2-1',
    400,
    'Several columns are called “Score”',
  ],
  ['two sheets of games', await createWorkbook({ North: WORKBOOK_ROWS, South: WORKBOOK_ROWS }), 400, 'several sheets'],
  ['garbled accents', CLEAN_FILE.replace('Unión', 'UniÃ³n'), 400, 'unreadable characters'],
  ['accents garbled on a Mac', CLEAN_FILE.replace('Unión', 'Uni√≥n'), 400, 'unreadable characters'],
  ['a garbled apostrophe', CLEAN_FILE.replace('Unión', 'Oâ€™Brien'), 400, 'unreadable characters'],
  ['a letter lost on saving', iconv.encode(CLEAN_FILE.replace('Unión', 'Wisła'), 'windows-1252'), 400, '“Wis?a Sur”'],
  ['an afternoon time without PM', CLEAN_FILE.replace('18:30', '3:00'), 400, 'write it like 15:00'],
  ['a time range with one meridiem', CLEAN_FILE.replace('18:30', '7:30-8:30 PM'), 400, 'is not a time'],
  ['an empty file', '\n', 400, 'empty'],
  ['a header alone', 'Date,Home,Away', 400, 'no rows'],
  ['an archive that is no workbook', zipSync({ 'notes.txt': Buffer.from('notes') }), 400, 'CSV or .xlsx'],
  ['too many bytes', 'x'.repeat(5 * 1024 * 1024 + 1), 413, '5 MB'],
  ['too many rows', `Date,Home,Away\n${'2027-03-06,A,B\n'.repeat(20_001)}`, 413, '20,000 rows'],
  [
    'too many unpacked bytes',
    zipSync({ 'xl/sharedStrings.xml': Buffer.alloc(51 * 1024 * 1024) }, { level: 1 }),
    413,
    '50 MB',
  ],
  [
    'a stray cell in the last row',
    zipSync({ 'xl/worksheets/sheet1.xml': Buffer.from('<c r="A1048576"><v>1</v></c>') }),
    413,
    '20,000 rows',
  ],
])('%s is refused with its cause, and nothing is written', async (_name, content, status, expectedText) => {
  const league = await createEmptyLeague(backend, { timeZone: 'Europe/Madrid' });
  await expect(league.importGames(content)).rejects.toMatchObject({
    status,
    message: expect.stringContaining(expectedText),
  });
  expect(await league.getLeague()).toMatchObject({ divisions: [], teams: [] });
});

test('short Western European text decodes exactly from UTF-8 and Windows-1252', async () => {
  const name = fc.constantFrom('Atlético Peñón', 'José', 'Müller', 'São João', 'O’Brien', 'Ñandú', 'and the team');
  const rowsArbitrary = fc.array(fc.tuple(name, name), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(rowsArbitrary, fc.constantFrom('utf8', 'windows-1252'), async (rows, encoding) => {
      const [sheet] = await readSheets(iconv.encode(['Name,Team', ...rows].join('\n'), encoding));
      expect(sheet.rows.slice(1).map(({ cells }) => cells)).toEqual(rows);
    }),
    { numRuns: 500 },
  );
});

const encodeGame = (homeName, awayName, encoding) =>
  iconv.encode(`Date,Home,Away\n2027-03-06,${homeName},${awayName}`, encoding);

test.each([
  ['Atlético Peñón', '2ª División Nº 1'],
  ['São João', 'Simões'],
  ['Saint-Étienne', 'Genève'],
  ['Brøndby', 'Næstved'],
  ['Cantù', 'Forlì'],
  ['Santa Mònica', 'Sacré-Cœur'],
  ['O’Brien’s Café', 'Grün-Weiß – Süd'],
])('Windows-1252 text with %s and %s imports without a question', async (homeName, awayName) => {
  const league = await createEmptyLeague(backend, { timeZone: 'America/Chicago' });
  const { encodingSamples } = await league.importGames(encodeGame(homeName, awayName, 'windows-1252'));
  expect(await league.describeGames()).toEqual([`2027-03-06T18:00 ${homeName} scheduled ${awayName}`]);
  expect(encodingSamples.map(({ encoding }) => encoding)).toContain('windows-1250');
});

test.each([
  ['macintosh', 'UTC', 'José', 'Muñoz'],
  ['macintosh', 'UTC', 'García', 'Sur'],
  ['macintosh', 'UTC', 'Raúl', 'Sur'],
  ['macintosh', 'UTC', 'Müller', 'Ost'],
  ['macintosh', 'UTC', 'O’Brien', 'Town'],
  ['macintosh', 'UTC', 'Álvaro', 'Óscar'],
  ['macintosh', 'UTC', 'Jörg', 'Schäfer'],
  ['macintosh', 'UTC', 'Zoë', 'Sam'],
  ['cp850', 'UTC', 'Seán', 'Sam'],
  ['cp850', 'UTC', 'Niccolò', 'Donà'],
  ['windows-1250', 'UTC', 'Gergő', 'Szűcs'],
  ['cp850', 'UTC', 'Peñón', 'Atlético'],
  ['windows-1250', 'UTC', 'Wisła', 'Łódź'],
  ['windows-1250', 'UTC', 'Dvořák', 'Kučera'],
  ['windows-1250', 'Europe/Budapest', 'Győr', 'Pécs'],
  ['windows-1250', 'Europe/Prague', 'Plzeň', 'Zlín'],
  ['windows-1254', 'UTC', 'Beşiktaş', 'Kasımpaşa'],
  ['windows-1257', 'Europe/Riga', 'Rīga', 'Liepāja'],
  ['windows-1251', 'UTC', 'Динамо', 'Зенит'],
  ['windows-1253', 'UTC', 'Άρης', 'Ολυμπιακός'],
  ['shift_jis', 'Asia/Tokyo', '鹿島', '浦和'],
])('%s text in %s is not guessed, and `encoding` imports %s and %s', async (encoding, timeZone, homeName, awayName) => {
  const league = await createEmptyLeague(backend, { timeZone });
  const content = encodeGame(homeName, awayName, encoding);
  await expect(league.importGames(content)).rejects.toMatchObject({
    status: 400,
    fieldErrors: { encoding: expect.stringContaining('which alphabet') },
  });
  const { encodingSamples } = await league.importGames(content, { dryRun: true });
  expect(encodingSamples).toContainEqual({ encoding, sample: expect.stringContaining(homeName) });

  await league.importGames(content, { encoding });
  expect(await league.listGames()).toMatchObject([{ homeTeam: { name: homeName }, awayTeam: { name: awayName } }]);
});

test('titles and names that contain delimiters do not change how a table splits', async () => {
  const titles = fc.subarray(['Roster, spring, 2027', 'Club; under 17', 'Hawks | Eagles', 'Updated 3 May, 2027']);
  const header = fc.constantFrom(['Name', 'Number'], ['JUGADOR', 'DORSAL'], ['Name', 'Number', 'Team']);
  const names = fc.array(fc.constantFrom('Ana López', 'Reed, Sam', 'Kim; Lee'), { minLength: 1, maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(
      titles,
      header,
      names,
      fc.constantFrom(',', ';', '\t', '|'),
      async (titles, header, names, delimiter) => {
        const rows = [header, ...names.map((name, index) => [name, String(index), 'Hawks'].slice(0, header.length))];
        const [sheet] = await readSheets(Buffer.from([...titles, Papa.unparse(rows, { delimiter })].join('\n')));
        expect(sheet.rows.slice(titles.length).map(({ cells }) => cells)).toEqual(rows);
      },
    ),
    { numRuns: 300 },
  );
});

test.each([';', '\t'])('two unknown columns split on %j below a title with a comma', async (delimiter) => {
  const [sheet] = await readSheets(Buffer.from(`Kader, 2027\nSpieler${delimiter}Trikot\nGroß, Jan${delimiter}7`));
  expect(sheet.rows.at(-1).cells).toEqual(['Groß, Jan', '7']);
});

test.each([
  ['Date,Home,Score,Away,Score', 'A,2,B,1', 'A 2-1 B'],
  ['Fecha,Local,Goles,Goles,Visitante', 'A,2,1,B', 'A 2-1 B'],
  ['Fecha,Local,Resultado,,Visitante', 'A,2,1,B', 'A 2-1 B'],
  ['Date,Away,Runs,Home,Runs', 'B,1,A,2', 'A 2-1 B'],
  ['Date,Home,,,,Away', 'A,2,-,1,B', 'A 2-1 B'],
  ['Date,Home,,Away', 'A,2 - 1,B', 'A 2-1 B'],
  ['Date,Home,Pts,Away,Pts', 'A,3,B,0', 'A scheduled B'],
  ['Date,Home,Score,Away', 'A,P-P,B', 'A postponed B'],
  ['Fecha,Local,Visitante,Resultado', 'A,B,Anulado', 'A cancelled B'],
])('%s with the cells %s gives %s', async (header, cells, expectedGame) => {
  const league = await createEmptyLeague(backend);
  await league.importGames(`${header}\n2027-03-06 00:00:00,${cells}`);
  expect(await league.describeGames()).toEqual([`2027-03-06T12:00 ${expectedGame}`]);
});

test('a score that a workbook stored as a duration keeps its hours', async () => {
  const league = await createEmptyLeague(backend, { sport: 'basketball' });
  const scoreCell = { ...createTimeCell(78 + 55 / 60), format: '[h]:mm:ss' };
  await league.importGames(
    await createWorkbook({
      Games: [
        ['Date', 'Home', 'Away', 'Score'],
        ['2027-03-06', 'A', 'B', scoreCell],
      ],
    }),
  );
  expect(await league.describeGames()).toEqual(['2027-03-06T12:00 A 78-55 B']);
});

test.each([
  ['text', 'Date,Time,Home,Away\n2027-03-06,7:30,A,B\n2027-03-06,8:30,C,D'],
  ['a workbook', await createWorkbook({ Games: [WORKBOOK_ROWS[1], ['2027-03-06', createTimeCell(3), 'A', 'B']] })],
])('the preview warns when times in %s may lack their PM', async (_name, content) => {
  const league = await createEmptyLeague(backend);
  expect((await league.importGames(content, { dryRun: true })).notices).toEqual([expect.stringContaining('morning')]);
});

test.each([
  'Nombre;Primer apellido;Segundo apellido;Equipo\nAna;Pérez;Gil;Total 90\nAna;Ruiz;;Total 90\nTotal jugadoras: 2',
  'Equipo,Apellido paterno,Apellido materno,Nombre(s)\nTotal 90,Pérez,Gil,Ana\nTotal 90,Ruiz,,Ana',
  'First,Last,#,Team\nAna,Pérez Gil,N/A,Total 90\nAna,Ruiz,4,Total 90\n\nUpdated 3 May 2027,,,',
])('a roster with split names and a footer gives full names: %j', async (content) => {
  const league = await createEmptyLeague(backend);
  const { rows } = await league.importRosters(content);
  expect(rows.filter(({ status }) => status === 'created').map(({ title }) => title)).toEqual([
    'Ana Pérez Gil',
    'Ana Ruiz',
  ]);
});

test('dateOrder answers the day and month question', async () => {
  const league = await createEmptyLeague(backend);
  await league.importGames('Date,Home,Away\n3/4/2027,A,B', { dateOrder: 'mdy' });
  expect(await league.describeGames()).toEqual(['2027-03-04T12:00 A scheduled B']);
});

test('unknown headers come back with samples, and a mapping imports the file', async () => {
  const league = await createEmptyLeague(backend, { sport: 'volleyball' });
  const content = iconv.encode(
    '"Datum und Uhrzeit";"ST";"Mannschaft 1";"Mannschaft 2";"Ergebnis";"Spieldauer";\r\n"19.09.2026, 14:30:00";"Spieltag 3";"Grün-Weiß Süd";"TV Mühlen";"-";\r\n',
    'windows-1252',
  );
  const preview = await league.importGames(content, { dryRun: true });
  expect(preview.question.option).toBe('columnMapping');
  expect(preview.columns).toContainEqual({ name: 'Mannschaft 1', samples: ['Grün-Weiß Süd'] });

  const columnMapping = JSON.stringify({
    date: 'Datum und Uhrzeit',
    homeTeam: 'Mannschaft 1',
    awayTeam: 'Mannschaft 2',
    score: 'Ergebnis',
    matchday: 'ST',
  });
  await league.importGames(content, { columnMapping });
  expect(await league.listGames()).toMatchObject([
    { startAt: '2026-09-19T14:30:00.000Z', matchday: 3, status: 'scheduled', awayTeam: { name: 'TV Mühlen' } },
  ]);
});

test('a file without a header keeps its first row', async () => {
  const league = await createEmptyLeague(backend);
  const columnMapping = JSON.stringify({ date: 'Column 1', homeTeam: 'Column 2', awayTeam: 'Column 3' });
  expect(await league.importGames('2027-03-06\tA\tB\n2027-03-13\tB\tA', { columnMapping })).toMatchObject({
    createdCount: 2,
  });
});

test('a commented header, comments and dates without a year import across New Year', async () => {
  const league = await createEmptyLeague(backend, { sport: 'padel' });
  const content =
    '#\n# id,  dia, hora, Zona, Local, Visitante\n# ---\n$fase\n1, 20/12, 19:00, Zona A, Norte, Sur  \n\n2, 9/1, 19:30, Zona B, Este, Oeste\n# 12/1, 19:00, final, Norte, Este\n';
  const report = await league.importGames(content, { firstMonth: '2026-12' });
  expect(report.newNames.divisions).toEqual(['Zona A', 'Zona B']);
  expect(await league.describeGames()).toEqual([
    '2026-12-20T19:00 Norte scheduled Sur',
    '2027-01-09T19:30 Este scheduled Oeste',
  ]);
});
