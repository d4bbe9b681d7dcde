import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createGame } from '../../test/createGame.ts';
import { createSettings, parseScores } from '../../test/results.ts';
import { getLastNightGames } from '../games/lastNight.ts';
import { battingGroup } from '../sports/innings/batting.ts';
import { formatInningsPitched, parseInningsPitched, pitchingGroup } from '../sports/innings/pitching.ts';
import { getSportRules } from '../sports/registry.ts';
import { SPORTS } from '../sports/sport.ts';
import { listTeamGames } from './appearances.ts';
import { formatStatistic } from './definitions.ts';
import { removeFromGroup, upsertStatLine } from './editStatLines.ts';
import { manualValueTextSchema } from './manualStatistic.ts';
import { findStatMismatches, validateStatLines } from './validateStatLines.ts';

function formatSeasonValue(sport, key, games, settingChanges = {}) {
  const { statistics, defaultSettings } = getSportRules(sport);
  const settings = { ...defaultSettings, ...settingChanges };
  const columns = statistics.getGroups(settings).flatMap((group) => group.seasonColumns);
  const statistic = columns.find((column) => column.key === key);
  return formatStatistic(statistic, statistic.getValue(games, settings));
}

const NIGHT_OF_500 = { game1: 160, game2: 170, game3: 170 };

test.each([
  ['baseball', 'outsPitched', [{ outsPitched: 5 }, { outsPitched: 5 }], '3.1'],
  ['softball', 'earnedRunAverage', [{ earnedRuns: 2, outsPitched: 10 }], '4.20'],
  ['baseball', 'earnedRunAverage', [{ earnedRuns: 2, outsPitched: 10 }], '5.40'],
  ['baseball', 'earnedRunAverage', [{ earnedRuns: 2, outsPitched: 0 }], '–'],
  ['baseball', 'whip', [{ walksAllowed: 1, hitsAllowed: 3, outsPitched: 10 }], '1.20'],
  ['baseball', 'whip', [{ walksAllowed: 1 }], '–'],
  ['baseball', 'battingAverage', [{ hits: 1, atBats: 3 }], '.333'],
  ['baseball', 'battingAverage', [{ hits: 1, atBats: 1 }, { atBats: 4 }], '.200'],
  ['baseball', 'battingAverage', [{ hits: 1, atBats: 1, walks: 1, hitByPitch: 1, sacrificeFlies: 1 }], '1.000'],
  ['baseball', 'battingAverage', [{ walks: 2 }], '–'],
  [
    'baseball',
    'onBasePercentage',
    [{ hits: 1, atBats: 4, walks: 2, hitByPitch: 1, sacrificeFlies: 1, sacrificeBunts: 1 }],
    '.500',
  ],
  ['baseball', 'slugging', [{ atBats: 8, hits: 4, doubles: 1, triples: 1, homeRuns: 1 }], '1.250'],
  ['basketball', 'pointsPerGame', [{ points: 21 }, {}], '10.5'],
  ['bowling', 'average', [NIGHT_OF_500], '166'],
  ['bowling', 'average', [NIGHT_OF_500, { game3: 100, handicap: 40 }], '150'],
  ['bowling', 'highSeries', [NIGHT_OF_500, { game1: 200, handicap: 90 }], '500'],
])('%s %s of %j is %s', (sport, key, games, expectedText) => {
  expect(formatSeasonValue(sport, key, games)).toBe(expectedText);
});

test("the averages list shows the handicap of a bowler's next night", () => {
  expect(formatSeasonValue('bowling', 'currentHandicap', [NIGHT_OF_500], { handicapPercent: 90 })).toBe('48');
});

test.each(SPORTS)('%s has unique leader keys, and its main statistic is a season column', (sport) => {
  const { statistics, defaultSettings } = getSportRules(sport);
  const groups = statistics.getGroups(defaultSettings);
  const leaderKeys = groups.flatMap((group) => group.leaderCategories.map(({ key }) => key));
  expect(new Set(leaderKeys).size).toBe(leaderKeys.length);
  for (const group of groups) expect(group.seasonColumns).toContain(group.leaderCategories[0]);
});

describe('typed values', () => {
  test('innings pitched survive formatting and parsing', () => {
    fc.assert(fc.property(fc.nat(999), (outCount) => parseInningsPitched(formatInningsPitched(outCount)) === outCount));
  });

  test.each([
    ['3', 9],
    ['3.', 9],
    ['3,1', 10],
    ['.2', 2],
    ['', 0],
    ['3.3', null],
    ['3.10', null],
    ['-1', null],
  ])('innings "%s" are %s outs', (text, expectedOuts) => {
    expect(parseInningsPitched(text)).toBe(expectedOuts);
  });

  test.each([
    ['12', 12],
    ['-1,5', -1.5],
    [' ', null],
    ['-', undefined],
    ['1e3', undefined],
    ['0.0001', undefined],
    ['1000000', undefined],
  ])('manual value "%s" is %s', (text, expectedValue) => {
    expect(manualValueTextSchema.safeParse(text).data).toBe(expectedValue);
  });
});

test.each([
  ['football', { rebounds: 1 }, 'rebounds', 'no statistic called "rebounds"'],
  ['football', { yellowCards: 3, redCards: 1 }, 'yellowCards', 'at most 2'],
  ['football', { yellowCards: 2 }, 'redCards', 'second yellow'],
  ['basketball', { points: 5, threePointers: 2 }, 'points', 'at least 6'],
  ['baseball', { atBats: 2, hits: 3, strikeouts: 1 }, 'hits', "Hits can't be more than at-bats."],
  ['baseball', { atBats: 2, hits: 1, strikeouts: 2 }, 'strikeouts', 'at-bats'],
  ['baseball', { atBats: 4, hits: 1, doubles: 1, triples: 1 }, 'doubles', 'more than hits'],
  ['softball', { runsAllowed: 1, earnedRuns: 2 }, 'earnedRuns', 'runs allowed'],
  ['softball', { outsPitched: NaN }, 'outsPitched', '3.1'],
  ['volleyball', { points: 2, kills: 3 }, 'kills', 'more than points'],
  ['bowling', { game1: 301 }, 'game1', 'at most 300'],
  ['bowling', { game4: 100 }, 'game4', 'no statistic'],
])('%s refuses the line %j at %s', (sport, stats, key, expectedText) => {
  expect(validateStatLines(sport, getSportRules(sport).defaultSettings, [{ stats: {} }, { stats }])).toEqual({
    [`statLines.1.stats.${key}`]: expect.stringContaining(expectedText),
  });
});

describe('lines against the result', () => {
  const game = createGame({ status: 'final', homeScore: 2, awayScore: 0 });
  const createLine = (side, stats) => ({ teamId: game[`${side}Team`].id, stats });

  test("an own goal counts for the opponent's score", () => {
    expect(findStatMismatches(game, [createLine('home', { goals: 1 }), createLine('away', { ownGoals: 1 })])).toEqual(
      [],
    );
  });

  test('a difference names the team and both numbers', () => {
    expect(findStatMismatches(game, [createLine('home', { goals: 3 })])).toEqual([
      `${game.homeTeam.name}: the players' goals add up to 3, but the result has 2.`,
    ]);
  });

  test('pitching is checked only when it was entered', () => {
    const baseballGame = { ...game, sport: 'baseball', awayScore: 1 };
    expect(findStatMismatches(baseballGame, [createLine('home', { runs: 2 })])).toEqual([]);
    expect(findStatMismatches(baseballGame, [createLine('home', { runs: 2, outsPitched: 27 })])).toEqual([
      expect.stringContaining('runs allowed add up to 0'),
    ]);
  });

  test("bowling pins include handicaps and an absent bowler's score", () => {
    const bowlingGame = { ...game, sport: 'bowling', periodScores: [[320, 0]] };
    const lines = [createLine('home', { game1: 150, handicap: 30 }), createLine('home', { game1: 140, isAbsent: 1 })];
    expect(findStatMismatches(bowlingGame, lines)).toEqual([]);
    expect(findStatMismatches(bowlingGame, lines.slice(1))).toHaveLength(1);
  });
});

test('a player who bats and pitches has one line, which lasts until both parts are removed', () => {
  const owner = { playerId: 'player', teamId: 'team' };
  const lines = upsertStatLine(upsertStatLine([], owner, battingGroup, { walks: 1 }), owner, pitchingGroup);
  expect(lines).toEqual([{ ...owner, stats: { walks: 1, outsPitched: 0 } }]);
  const pitchingLines = removeFromGroup(lines, 'player', battingGroup);
  expect(pitchingLines).toEqual([{ ...owner, stats: { outsPitched: 0 } }]);
  expect(removeFromGroup(pitchingLines, 'player', pitchingGroup)).toEqual([]);
});

test.each([true, false])(
  'a super tiebreak is one padel game, as in the table (hasSuperTiebreak %s)',
  (hasSuperTiebreak) => {
    const league = { sport: 'padel', settings: createSettings('padel', { hasSuperTiebreak }) };
    const game = createGame({ periodScores: parseScores('6-4 3-6 10-8'), statLines: [] });
    expect(listTeamGames([game], league)[0].resultCounts).toMatchObject({ unitsFor: 10, unitsAgainst: 10 });
  },
);

test('last night is the latest league date with a played game', () => {
  const [earlier, early, late, ...ignored] = [
    { startAt: '2027-01-05T02:00:00Z' },
    { startAt: '2027-01-05T23:00:00Z' },
    { startAt: '2027-01-06T03:00:00Z' },
    { startAt: '2027-01-12T23:00:00Z', status: 'live' },
    { startAt: '2027-02-02T23:00:00Z', forfeitedBy: 'home' },
    { startAt: null },
  ].map((fields) => createGame({ status: 'final', utcOffsetMinutes: -360, ...fields }));
  expect(getLastNightGames([...ignored, late, early, earlier])).toEqual([late, early]);
});
