import { describe, expect, test } from 'vitest';
import { createDivisionSeason } from '../../test/createDivisionSeason.ts';
import { formatColumnValue, listStandingsColumns } from './columns.ts';
import { buildDivisionStandings } from './divisionStandings.ts';
import { buildStandingsHistory } from './history.ts';
import { findTiedRows } from './standings.ts';

const buildRows = (...division) => buildDivisionStandings(createDivisionSeason(...division)).rows;
const formatRanks = (rows) => rows.map(({ rank, teamId }) => `${rank}${teamId}`).join(' ');
const repeatGame = (count, game) => Array(count).fill(game);
const withTiebreakers = (...tiebreakers) => ({ standingsRules: { tiebreakers } });
const parsePeriods = (text) => ({ periodScores: text.split(' ').map((score) => score.split('-').map(Number)) });

describe('every table', () => {
  test('a team with no final game has a row of zeros', () => {
    const rows = buildRows('AB', [
      ['A', 'B'],
      ['A', 'B', 2, 0, { status: 'live' }],
    ]);
    const zeros = { rank: 1, gamesPlayed: 0, wins: 0, draws: 0, losses: 0, scoreFor: 0, scoreAgainst: 0, points: 0 };
    expect(rows).toMatchObject([zeros, zeros]);
  });

  test('A 1-0 B and B 5-0 C is B, A, C, and A, B, C with head-to-head first', () => {
    const games = [
      ['A', 'B', 1, 0],
      ['B', 'C', 5, 0],
    ];
    const rows = buildRows('ABC', games);
    expect(formatRanks(rows)).toBe('1B 2A 3C');
    expect(rows.map((row) => row.tieExplanation)).toEqual([
      'Level on 3 points. Ahead on goal difference, +4 to +1.',
      null,
      null,
    ]);
    expect(['A', 'B', 'C'].map((teamId) => formatRanks(findTiedRows(rows, teamId)))).toEqual(['1B 2A', '1B 2A', '']);
    expect(formatRanks(buildRows('ABC', games, withTiebreakers('headToHeadPoints', 'scoreDifference')))).toBe(
      '1A 2B 3C',
    );
  });

  test('head-to-head among three teams is one table of their games, forfeits included', () => {
    const games = [
      ['A', 'B', 1, 0],
      ['B', 'C', 0, 0, { forfeitedBy: 'away' }],
      ['C', 'A', 1, 0],
      ['A', 'D', 1, 0],
      ['B', 'D', 1, 0],
      ['C', 'D', 9, 0],
    ];
    const rows = buildRows('ABCD', games, withTiebreakers('headToHeadPoints', 'headToHeadScoreDifference'));
    expect(formatRanks(rows)).toBe('1B 2A 3C 4D');
    expect(rows[0].tieExplanation).toBe(
      'Level on 6 points and head-to-head points (3). Ahead on head-to-head goal difference, +2 to 0.',
    );
  });

  test('head-to-head is skipped until every pair of the tied teams has met', () => {
    const games = [
      ['A', 'B', 1, 0],
      ['B', 'D', 4, 0],
      ['C', 'D', 2, 0],
    ];
    const rows = buildRows('ABCD', games, withTiebreakers('headToHeadPoints', 'scoreDifference'));
    expect(formatRanks(rows)).toBe('1B 2C 3A 4D');
    expect(rows[0].tieExplanation).toContain('Head-to-head counts once the tied teams have all met.');
  });

  test('teams level on everything share a rank, by name, until staff settle the tie', () => {
    const games = [
      ['A', 'D', 1, 0],
      ['C', 'B', 1, 1],
    ];
    expect(formatRanks(buildRows('DCBA', games))).toBe('1A 2B 2C 4D');
    const tieDecisions = [{ teamIds: ['C', 'B'], reason: 'Coin toss' }];
    const rows = buildRows('ABCD', games, { tieDecisions });
    expect(formatRanks(rows)).toBe('1A 2C 3B 4D');
    expect(rows[1].tieExplanation).toBe(
      "Level on 1 point, goal difference (0) and goals for (1). Ahead by the league's decision: Coin toss",
    );
    expect(formatRanks(buildRows('ABCD', [...games, ['A', 'C', 1, 0]], { tieDecisions }))).toBe('1A 2B 3C 4D');
  });

  test('10-4-1 is .700, and 8-5 trails 10-4 by 1.5', () => {
    const games = [
      ...repeatGame(10, ['A', 'X', 1, 0]),
      ...repeatGame(4, ['A', 'X', 0, 1]),
      ...repeatGame(8, ['B', 'X', 1, 0]),
      ...repeatGame(5, ['B', 'X', 0, 1]),
    ];
    const rows = buildRows('AB', games, { sport: 'baseball' });
    expect(rows.map((row) => [row.record, formatColumnValue('gamesBehind', row)])).toEqual([
      ['10-4', '–'],
      ['8-5', '1.5'],
    ]);
    const [row] = buildRows('A', [...games, ['A', 'X', 2, 2]], { sport: 'baseball' });
    expect([row.record, formatColumnValue('winPercentage', row)]).toEqual(['10-4-1', '.700']);
    const hasTiesColumn = (tableRows) => listStandingsColumns('baseball', tableRows).some(({ key }) => key === 'draws');
    expect([hasTiesColumn(rows), hasTiesColumn([row])]).toEqual([false, true]);
  });

  test.each([
    ['football', 3, 0],
    ['basketball', 20, 0],
    ['baseball', 9, 0],
    ['softball', 7, 0],
    ['volleyball', 3, 75],
    ['padel', 2, 12],
  ])('a %s forfeit counts %i-0', (sport, scoreFor, periodScoreFor) => {
    const [row] = buildRows('AB', [['A', 'B', 0, 0, { forfeitedBy: 'home' }]], { sport });
    expect(row).toMatchObject({ teamId: 'B', wins: 1, scoreFor, scoreAgainst: 0, periodScoreFor });
  });

  test('a double forfeit is a loss for each team, at 0-0', () => {
    const expectedRow = { gamesPlayed: 1, losses: 1, draws: 0, scoreFor: 0, points: 0, form: ['loss'] };
    expect(buildRows('AB', [['A', 'B', 0, 0, { forfeitedBy: 'both' }]])).toMatchObject([expectedRow, expectedRow]);
  });

  test('adjustments can take a total below zero', () => {
    const adjustments = [
      { teamId: 'A', points: -6 },
      { teamId: 'A', points: 1 },
    ];
    expect(buildRows('AB', [['A', 'B', 1, 0]], { adjustments })[1]).toMatchObject({ teamId: 'A', points: -2 });
  });
});

describe('default tiebreakers', () => {
  test.each([
    [
      'basketball',
      [
        ['B', 'A', 61, 60],
        ['A', 'X', 90, 50],
        ['X', 'B', 70, 60],
      ],
      'head-to-head wins, 1 to 0',
    ],
    [
      'softball',
      [
        ['A', 'X', 15, 4],
        ['B', 'X', 2, 1],
      ],
      'fewer runs allowed, 1 to 4',
    ],
    [
      'volleyball',
      [
        ['A', 'X', 3, 1],
        ['B', 'X', 3, 0],
      ],
      'set ratio, MAX to 3.000',
    ],
    [
      'volleyball',
      [
        ['A', 'X', 3, 0, parsePeriods('25-20 25-20 25-20')],
        ['B', 'X', 3, 0, parsePeriods('25-10 25-20 25-20')],
      ],
      'point ratio, 1.500 to 1.250',
    ],
    [
      'padel',
      [
        ['A', 'X', 2, 0, parsePeriods('7-6 7-5')],
        ['B', 'X', 2, 0, parsePeriods('6-0 6-0')],
      ],
      'game difference, +12 to +3',
    ],
    ['bowling', [['A', 'B', 2, 2, parsePeriods('601-600 601-600 500-600')]], 'total pins, 1,800 to 1,702'],
  ])('%s', (sport, games, expectedText) => {
    const rows = buildRows('AB', games, { sport });
    expect(formatRanks(rows)).toBe('1B 2A');
    expect(rows[0].tieExplanation).toContain(`Ahead on ${expectedText}.`);
  });

  test('unrounded ratios decide, and the explanation shows enough digits', () => {
    const games = [
      ['A', 'X', 3, 0, parsePeriods('1001-1000')],
      ['B', 'X', 3, 0, parsePeriods('901-900')],
    ];
    expect(buildRows('AB', games, { sport: 'volleyball' })[0].tieExplanation).toContain('1.0011 to 1.0010');
  });

  test.each([true, false])(
    '6-4 3-6 [10-8] is 2-1 in sets and 10-10 in games (hasSuperTiebreak now %s)',
    (hasSuperTiebreak) => {
      const [row] = buildRows('AB', [['A', 'B', 2, 1, parsePeriods('6-4 3-6 10-8')]], {
        sport: 'padel',
        settings: { hasSuperTiebreak },
      });
      expect(row).toMatchObject({ scoreFor: 2, scoreAgainst: 1, periodScoreFor: 10, periodScoreAgainst: 10 });
    },
  );

  test("bowling keeps half points and shows last night's", () => {
    const rows = buildRows(
      'ABC',
      [
        ['A', 'C', 3, 1],
        ['A', 'B', 2.5, 1.5],
      ],
      { sport: 'bowling' },
    );
    expect(rows.map((row) => `${row.points} ${formatColumnValue('lastNightPoints', row)}`)).toEqual([
      '5.5 2.5',
      '1.5 1.5',
      '1 –',
    ]);
  });
});

describe('views', () => {
  const games = [
    ['A', 'B', 1, 0],
    ['C', 'A', 3, 0],
    ['C', 'B', 0, 9],
  ];
  const division = createDivisionSeason('ABC', [...games, ['A', 'C', 1, 0, { status: 'live' }]]);

  test('movement is against the previous matchday', () => {
    const { rows } = buildDivisionStandings(division);
    expect([formatRanks(rows), rows.map((row) => row.movement)]).toEqual(['1B 2A 3C', [2, 0, -2]]);
  });

  test('form is the last five results, oldest first', () => {
    const [row] = buildRows('A', [...repeatGame(4, ['A', 'X', 1, 0]), ['X', 'A', 1, 1], ['X', 'A', 1, 0]]);
    expect(row.form).toEqual(['win', 'win', 'win', 'draw', 'loss']);
  });

  test("a forfeit joins a team's form once that team has no earlier game to play", () => {
    const rows = buildRows('ABCD', [
      ['B', 'D'],
      ['A', 'B', 3, 0, { forfeitedBy: 'away' }],
    ]);
    expect(Object.fromEntries(rows.map(({ teamId, form }) => [teamId, form]))).toEqual({
      A: ['win'],
      B: [],
      C: [],
      D: [],
    });
  });

  test('the live table keeps the official rank ranges, whatever the score in play', () => {
    const season = createDivisionSeason(
      'ABC',
      [...repeatGame(2, ['A', 'B', 1, 0]), ['B', 'C', 5, 0, { status: 'live' }]],
      { isScheduleComplete: true },
    );
    expect(buildDivisionStandings(season, 'live').rows).toMatchObject([
      { teamId: 'A', rankRange: { best: 1, worst: 1 } },
      { teamId: 'B', rankRange: { best: 2, worst: 3 } },
      { teamId: 'C', rankRange: { best: 2, worst: 3 } },
    ]);
  });

  test('movement agrees with the positions chart when a game is forfeited in advance', () => {
    const season = createDivisionSeason('ABC', [
      ['A', 'B', 1, 0],
      ['A', 'C', 1, 0],
      ['C', 'B', 3, 0, { matchday: 9, forfeitedBy: 'away' }],
    ]);
    expect(buildStandingsHistory(season).teams.map(({ team, ranks }) => `${team.id} ${ranks}`)).toEqual([
      'A 1,1',
      'C 2,2',
      'B 3,3',
    ]);
    expect(buildDivisionStandings(season).rows.map(({ movement }) => movement)).toEqual([0, 0, 0]);
  });

  test('home and away count one side each', () => {
    const findRow = (view) => buildDivisionStandings(division, view).rows.find((row) => row.teamId === 'A');
    expect(findRow('home')).toMatchObject({ gamesPlayed: 1, points: 3, form: ['win'] });
    expect(findRow('away')).toMatchObject({ gamesPlayed: 1, points: 0, form: ['loss'] });
  });

  test('the live table counts and marks games in play', () => {
    expect(buildDivisionStandings(division, 'live').rows).toMatchObject([
      { teamId: 'A', points: 6, movement: 1, liveScore: { scoreFor: 1, scoreAgainst: 0 } },
      { teamId: 'B', movement: -1, liveScore: null },
      { teamId: 'C', liveScore: { scoreFor: 0, scoreAgainst: 1 } },
    ]);
  });

  test('a level live game is not a draw in basketball', () => {
    const basketball = createDivisionSeason('AB', [['A', 'B', 40, 40, { status: 'live' }]], { sport: 'basketball' });
    expect(buildDivisionStandings(basketball, 'live').rows[0]).toMatchObject({
      gamesPlayed: 0,
      liveScore: { scoreFor: 40 },
    });
  });

  test('earlier tables and the history leave out later games and later adjustments', () => {
    const adjusted = { ...division, adjustments: [{ teamId: 'A', points: -9, createdAt: '2027-01-02T20:00:00Z' }] };
    expect(formatRanks(buildDivisionStandings(adjusted, 'overall', 'Matchday 1').rows)).toBe('1A 2C 3B');
    const { teams } = buildStandingsHistory(adjusted);
    expect(teams.map(({ team, ranks }) => `${team.id} ${ranks}`)).toEqual(['B 3,2,1', 'C 2,1,2', 'A 1,3,3']);
  });

  test('games without a matchday number are grouped by date', () => {
    const { matchdays } = buildStandingsHistory(
      createDivisionSeason(
        'ABC',
        games.map((game) => [...game, { matchday: null }]),
      ),
    );
    expect(matchdays.map(({ axisLabel }) => axisLabel)).toEqual(['1 Jan', '2 Jan', '3 Jan']);
  });

  test.each([
    ['forfeited in advance', { forfeitedBy: 'away' }],
    ['brought forward', { startAt: '2027-01-03T18:00:00Z' }],
  ])('a game %s does not advance the matchday', (_name, fields) => {
    const unplayedGames = [4, 9, 9].map((matchday) => ['B', 'C', undefined, undefined, { matchday }]);
    const season = createDivisionSeason('ABC', [
      ...games,
      ['A', 'B', 3, 0, { matchday: 9, ...fields }],
      ...unplayedGames,
    ]);
    expect(buildStandingsHistory(season).matchdays.at(-1).name).toBe('Matchday 3');
  });
});
