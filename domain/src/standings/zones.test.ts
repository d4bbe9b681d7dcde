import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDivisionSeason } from '../../test/createDivisionSeason.ts';
import { buildDivisionStandings } from './divisionStandings.ts';
import { rankDivision } from './divisionSeason.ts';
import { COMMON_TIEBREAKERS } from './standingsRules.ts';
import { getZoneMark, suggestZone, zonesSchema } from './zones.ts';

const TEAM_IDS = [...'ABCD'];
const createZone = (kind, firstRank, lastRank) => ({ name: kind, kind, firstRank, lastRank });
const ZONE_LAYOUTS = [
  [createZone('title', 1, 1), createZone('relegation', 4, 4)],
  [createZone('promotion', 1, 1), createZone('playoffs', 2, 3)],
  [createZone('playoffs', 1, 2)],
  [createZone('relegation', 3, 4)],
];

/** Narrow and wide margins, so that the tiebreakers can go either way. */
const SCORES_BY_SPORT = {
  football: ['1-0', '30-0', '1-1'],
  baseball: ['1-0', '30-0', '1-1'],
  basketball: ['61-60', '160-60'],
  volleyball: ['3-0', '3-2'],
  padel: ['2-0', '2-1'],
  bowling: ['4-0', '2.5-1.5', '2-2'],
};

function listPossibleResults(sport) {
  const scores = SCORES_BY_SPORT[sport].map((text) => text.split('-').map(Number));
  const awayWins = scores.filter(([home, away]) => home !== away).map(([home, away]) => [away, home]);
  return [...scores, ...awayWins, [0, 0, { forfeitedBy: 'both' }]];
}

/** Every way in which the pairings can end, a cancellation included. */
function enumerateCompletions([pairing, ...otherPairings], results) {
  if (!pairing) return [[]];
  return enumerateCompletions(otherPairings, results).flatMap((games) => [
    games,
    ...results.map((result) => [[...pairing, ...result], ...games]),
  ]);
}

function isMarkCorrect({ type, zone }, bestPosition, worstPosition) {
  return {
    clinched: zone.firstRank <= bestPosition && worstPosition <= zone.lastRank,
    atLeast: worstPosition <= zone.lastRank,
    safe: worstPosition < zone.firstRank,
    eliminated: bestPosition > zone.lastRank,
  }[type];
}

test.each(Object.keys(SCORES_BY_SPORT))('a %s mark holds in every possible end of the season', (sport) => {
  const results = listPossibleResults(sport);
  // X plays in another division.
  const pairingArbitrary = fc.shuffledSubarray([...TEAM_IDS, 'X'], { minLength: 2, maxLength: 2 });
  const seasonArbitrary = fc.record({
    playedGames: fc.array(
      fc.tuple(pairingArbitrary, fc.constantFrom(...results)).map((parts) => parts.flat()),
      { maxLength: 16, size: 'max' },
    ),
    pairings: fc.array(pairingArbitrary, { maxLength: 3 }),
    zones: fc.constantFrom(...ZONE_LAYOUTS),
    standingsRules: fc.record({
      pointsForWin: fc.constantFrom(2, 3),
      pointsForLoss: fc.nat(1),
      tiebreakers: fc.shuffledSubarray([...COMMON_TIEBREAKERS]),
    }),
    adjustments: fc.array(
      fc.record({ teamId: fc.constantFrom(...TEAM_IDS), points: fc.integer({ min: -4, max: 4 }) }),
      { maxLength: 1 },
    ),
  });
  const checkedMarkTypes = new Set();

  fc.assert(
    fc.property(seasonArbitrary, ({ playedGames, pairings, ...fields }) => {
      const createSeason = (games) =>
        createDivisionSeason(TEAM_IDS, [...playedGames, ...games], { ...fields, sport, isScheduleComplete: true });
      const { rows } = buildDivisionStandings(createSeason(pairings));
      const marks = new Map(rows.map((row) => [row.teamId, getZoneMark(fields.zones, row.rankRange)]));
      return enumerateCompletions(pairings, results).every((games) =>
        rankDivision(createSeason(games)).every(({ entrant, rank }, _index, finalRows) => {
          const mark = marks.get(entrant.id);
          if (mark && pairings.length > 0) checkedMarkTypes.add(mark.type);
          return !mark || isMarkCorrect(mark, rank, finalRows.filter((row) => row.rank <= rank).length);
        }),
      );
    }),
  );
  expect([...checkedMarkTypes].sort()).toEqual(['atLeast', 'clinched', 'eliminated', 'safe']);
});

test('marks appear only once the schedule is complete', () => {
  const zones = [createZone('title', 1, 1)];
  const games = [
    ['A', 'B', 1, 0],
    ['A', 'B', 1, 0],
    ['A', 'B'],
  ];
  const listMarkTypes = (isScheduleComplete) =>
    buildDivisionStandings(createDivisionSeason('AB', games, { isScheduleComplete })).rows.map(
      (row) => getZoneMark(zones, row.rankRange)?.type,
    );
  expect(listMarkTypes(false)).toEqual([undefined, undefined]);
  expect(listMarkTypes(true)).toEqual(['clinched', 'eliminated']);
});

test('zones are sorted by rank and cannot overlap', () => {
  const [titleZone, relegationZone] = ZONE_LAYOUTS[0];
  expect(zonesSchema.parse([relegationZone, titleZone])).toEqual([titleZone, relegationZone]);
  expect(zonesSchema.safeParse([titleZone, createZone('playoffs', 1, 4)]).error.issues).toMatchObject([
    { path: [1, 'lastRank'], message: 'These positions overlap with title.' },
  ]);
});

test('a suggested playoff zone takes two positions, when both are free', () => {
  const titleZone = suggestZone('title', [], 8);
  expect(suggestZone('playoffs', [titleZone], 8)).toMatchObject({ firstRank: 2, lastRank: 3 });
  expect(suggestZone('playoffs', [titleZone], 2)).toMatchObject({ firstRank: 2, lastRank: 2 });
});
