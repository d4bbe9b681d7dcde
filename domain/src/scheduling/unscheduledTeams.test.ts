import { expect, test } from 'vitest';
import { createGame } from '../../test/createGame.ts';
import { listUnscheduledTeams } from './unscheduledTeams.ts';

test('late and moved teams are unscheduled; inactive teams and divisions without a schedule are not', () => {
  const divisionIdsByTeamId = {
    A: 'one',
    B: 'one',
    late: 'one',
    moved: 'one',
    cupOnly: 'one',
    C: 'two',
    inactive: null,
  };
  const teams = Object.entries(divisionIdsByTeamId).map(([id, divisionId]) => ({ id, divisionId }));
  const games = [
    ['A', 'B'],
    ['moved', 'C'],
    ['cupOnly', 'A', true],
  ].map(([homeTeamId, awayTeamId, isKnockout = false]) =>
    createGame({
      homeTeamId,
      awayTeamId,
      isKnockout,
      divisionId: divisionIdsByTeamId[homeTeamId],
      awayDivisionId: divisionIdsByTeamId[awayTeamId],
    }),
  );
  expect(listUnscheduledTeams(teams, games).map(({ id }) => id)).toEqual(['late', 'moved', 'cupOnly']);
});
