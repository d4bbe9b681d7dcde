import { expect, test } from 'vitest';
import { computeMedalTable } from './medals.ts';

function listRanks(medalsByName, ordering) {
  const awards = Object.entries(medalsByName).flatMap(([name, medals]) =>
    medals.split(' ').map((medal) => ({ medal, team: { id: name, name } })),
  );
  return computeMedalTable(awards, ordering).rows.map(({ rank, team, points }) => `${rank} ${team.name} ${points}`);
}

const MEDALS_BY_NAME = {
  Delta: 'silver silver silver silver silver',
  Charlie: 'gold bronze bronze bronze',
  Bravo: 'gold silver',
  Alpha: 'gold bronze',
};

test('the default order is gold, then silver, then bronze', () => {
  expect(listRanks(MEDALS_BY_NAME)).toEqual(['1 Bravo 12', '2 Charlie 12', '3 Alpha 10', '4 Delta 15']);
});

test('9-3-1 points rank by their total, and equal totals share a rank', () => {
  expect(listRanks(MEDALS_BY_NAME, 'points')).toEqual(['1 Delta 15', '2 Bravo 12', '2 Charlie 12', '4 Alpha 10']);
});

test('the medals of competitors without an academy are not ranked as one academy', () => {
  expect(listRanks({ Independent: 'gold gold', Alpha: 'gold' })).toEqual(['1 Alpha 9']);
});
