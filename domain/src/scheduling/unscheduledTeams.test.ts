import { expect, test } from 'vitest';
import { createGame } from '../../test/createGame.ts';
import { listUnscheduledTeams } from './unscheduledTeams.ts';

const DIVISION_IDS = { A: 'one', B: 'one', C: 'one', D: 'one', E: 'two', inactive: null };

test.each([
  [
    'a late team',
    [
      ['A', 'B'],
      ['A', 'C'],
    ],
    ['D'],
  ],
  [
    'a moved team that kept its games',
    [
      ['A', 'B'],
      ['A', 'C'],
      ['D', 'E'],
    ],
    ['D'],
  ],
  [
    'a team with only a knockout game',
    [
      ['A', 'B'],
      ['A', 'C'],
      ['D', 'A', true],
    ],
    ['D'],
  ],
  [
    'a complete schedule',
    [
      ['A', 'B'],
      ['C', 'D'],
    ],
    [],
  ],
  ['the first game of a schedule', [['A', 'B']], []],
])('the unscheduled teams with %s', (_name, pairings, expectedIds) => {
  const teams = Object.entries(DIVISION_IDS).map(([id, divisionId]) => ({ id, divisionId }));
  const games = pairings.map(([homeTeamId, awayTeamId, isKnockout = false]) =>
    createGame({
      homeTeamId,
      awayTeamId,
      isKnockout,
      divisionId: DIVISION_IDS[homeTeamId],
      awayDivisionId: DIVISION_IDS[awayTeamId],
    }),
  );
  expect(listUnscheduledTeams(teams, games).map(({ id }) => id)).toEqual(expectedIds);
});
