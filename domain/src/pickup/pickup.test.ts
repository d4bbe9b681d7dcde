import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getSportRules } from '../sports/registry.ts';
import { applyRsvpChange } from './attendance.ts';
import { buildBalancedTeams, buildRandomTeams } from './buildTeams.ts';
import { JOIN_CODE_ALPHABET, normalizeJoinCode } from './joinCode.ts';
import { computePlayerStandings } from './playerStandings.ts';

const randomSources = fc.infiniteStream(fc.nat(999)).map((values) => () => values.next().value / 1000);

test.each([' ac3 k9x ', 'AC3-K9X', 'Join us: https://example.test/join/ac3k9x?from=chat'])(
  '%j is code AC3K9X',
  (text) => {
    expect(normalizeJoinCode(text)).toBe('AC3K9X');
  },
);

test.each(['0O', '1IL', '2Z', '5S', '6G', '8B', 'UV'])('codes use at most one of %s', (characters) => {
  expect([...characters].filter((character) => JOIN_CODE_ALPHABET.includes(character)).length).toBeLessThan(2);
});

test('built teams list each player once and differ in size by at most one', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(10), { maxLength: 23 }), randomSources, (winCounts, getRandom) => {
      const records = winCounts.map((wins, index) => ({ playerId: `p${index}`, wins, draws: 0, gamesPlayed: 10 }));
      const playerIds = records.map(({ playerId }) => playerId);
      for (const { home, away } of [
        buildRandomTeams(playerIds, getRandom),
        buildBalancedTeams(playerIds, records, getRandom),
      ]) {
        expect([...home, ...away].sort()).toEqual(playerIds.toSorted());
        expect(Math.abs(home.length - away.length)).toBeLessThanOrEqual(1);
      }
    }),
  );
});

test('balancing pairs the best record with the worst', () => {
  const records = Object.entries({ best: 9, good: 6, worst: 2 }).map(([playerId, wins]) => ({
    playerId,
    wins,
    draws: 0,
    gamesPlayed: 10,
  }));
  fc.assert(
    fc.property(randomSources, (getRandom) => {
      const { home, away } = buildBalancedTeams(['best', 'good', 'new', 'worst'], records, getRandom);
      expect([home.sort(), away.sort()]).toContainEqual(['best', 'worst']);
    }),
  );
});

test("each player gets their side's result", () => {
  const { defaultSettings: settings, defaultStandingsRules: standingsRules } = getSportRules('football');
  const rows = computePlayerStandings(
    ['A', 'B', 'C', 'D', 'absent'].map((id) => ({ id, name: id })),
    [
      {
        lineups: { home: ['A', 'B'], away: ['C', 'D'] },
        homeScore: 3,
        awayScore: 1,
        periodScores: [],
        outcome: 'home',
      },
      { lineups: { home: ['C'], away: ['A'] }, homeScore: 2, awayScore: 2, periodScores: [], outcome: 'draw' },
    ],
    { sport: 'football', settings, standingsRules },
  );
  expect(rows).toMatchObject([
    { playerId: 'A', rank: 1, points: 4, scoreFor: 5, scoreAgainst: 3, form: ['win', 'draw'] },
    { playerId: 'B', rank: 2, points: 3 },
    { playerId: 'C', rank: 3, points: 1, form: ['loss', 'draw'] },
    { playerId: 'D', rank: 4, points: 0 },
  ]);
});

test('an unsent answer joins the waiting list, keeps its position when repeated, and takes a freed spot', () => {
  const applyAnswers = (...answers) =>
    answers
      .map(([playerId, answer, gameId = 'game']) => ({ gameId, playerId, answer }))
      .reduce(applyRsvpChange, { gameId: 'game', capacity: 1, rsvps: [] })
      .rsvps.map(({ playerId, status }) => `${playerId} ${status}`);
  expect(applyAnswers(['A', 'yes'], ['B', 'yes'], ['A', 'yes'], ['C', 'yes', 'other'])).toEqual(['A in', 'B waiting']);
  expect(applyAnswers(['A', 'yes'], ['B', 'yes'], ['A', 'no'])).toEqual(['B in', 'A out']);
});
