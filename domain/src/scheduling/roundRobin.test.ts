import { expect, test } from 'vitest';
import { createRoundRobin } from './roundRobin.ts';

const createEntrants = (count) => Array.from({ length: count }, (_value, index) => index);

test('5 teams play 10 games on 5 matchdays', () => {
  expect(createRoundRobin(createEntrants(5)).map((pairings) => pairings.length)).toEqual([2, 2, 2, 2, 2]);
});

test('2 to 40 teams meet once each, play once per matchday and host within one game of each other', () => {
  for (let teamCount = 2; teamCount <= 40; teamCount++) {
    const entrants = createEntrants(teamCount);
    const matchdays = createRoundRobin(entrants);
    const pairKeys = matchdays.flat().map(({ home, away }) => [home, away].sort().join());
    expect(pairKeys).toHaveLength((teamCount * (teamCount - 1)) / 2);
    expect(new Set(pairKeys).size).toBe(pairKeys.length);
    for (const pairings of matchdays) {
      expect(new Set(pairings.flatMap(({ home, away }) => [home, away])).size).toBe(pairings.length * 2);
    }
    const homeCounts = entrants.map((entrant) => matchdays.flat().filter(({ home }) => home === entrant).length);
    expect(Math.max(...homeCounts) - Math.min(...homeCounts)).toBeLessThanOrEqual(1);
  }
});
