import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumBy } from '../common/collections.ts';
import { parseEntrantList } from './entrantList.ts';
import { findFormatProblem } from './flashTournament.ts';
import { planFlashTournament } from './planFlashTournament.ts';

const SETTINGS = {
  format: 'groups',
  groupCount: 2,
  qualifiersPerGroup: 2,
  hasThirdPlace: true,
  gameMinutes: 20,
  venueCount: 2,
};

test('eight teams in two groups on two courts take six batches, then the semi-finals and the final', () => {
  expect(planFlashTournament(8, SETTINGS)).toMatchObject({
    groups: [
      [0, 3, 4, 7],
      [1, 2, 5, 6],
    ],
    knockoutRounds: [
      { name: 'Semi-finals', gameCount: 2, offsetMinutes: 120 },
      { name: 'Final', gameCount: 2, offsetMinutes: 140 },
    ],
    totalMinutes: 160,
  });
});

test('each pair of a group meets once, and no entrant or venue has two games at one time', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 64 }),
      fc.integer({ min: 1, max: 8 }),
      fc.integer({ min: 1, max: 12 }),
      (entrantCount, groupCount, venueCount) => {
        const settings = { ...SETTINGS, groupCount, venueCount };
        fc.pre(findFormatProblem(entrantCount, settings) === null);
        const { groups, groupGames } = planFlashTournament(entrantCount, settings);
        const pairKeys = new Set(groupGames.map(({ home, away }) => [home, away].sort().join()));
        expect(pairKeys.size).toBe(sumBy(groups, ({ length }) => (length * (length - 1)) / 2));
        const bookings = groupGames.flatMap(({ home, away, venueIndex, offsetMinutes }) =>
          [home, away, `venue ${venueIndex % venueCount}`].map((resource) => `${resource} at ${offsetMinutes}`),
        );
        expect(new Set(bookings).size).toBe(3 * pairKeys.size);
      },
    ),
  );
});

test.each([
  [3, {}, 'groupCount'],
  [5, { qualifiersPerGroup: 3 }, 'qualifiersPerGroup'],
  [5, { groupCount: 1, qualifiersPerGroup: 1 }, 'qualifiersPerGroup'],
  [21, { format: 'roundRobin' }, 'format'],
])('%i entrants with %j are refused on %s', (entrantCount, overrides, field) => {
  expect(findFormatProblem(entrantCount, { ...SETTINGS, ...overrides }).field).toBe(field);
});

test('only a competitor line has an academy', () => {
  const text = 'Ana Ruiz, Atlas\nJean-Luc Roy - Nord\nMia Chen (Lotus)\nIvo Sá\tAtlas\nSam';
  expect(parseEntrantList(text, 'jiujitsu').entrants.map(Object.values)).toEqual([
    ['Ana Ruiz', 'Atlas'],
    ['Jean-Luc Roy', 'Nord'],
    ['Mia Chen', 'Lotus'],
    ['Ivo Sá', 'Atlas'],
    ['Sam', undefined],
  ]);
  expect(parseEntrantList('Ruiz - Sá\nRoy (B)', 'padel').entrants).toEqual([
    { name: 'Ruiz - Sá' },
    { name: 'Roy (B)' },
  ]);
});
