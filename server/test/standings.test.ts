import { expect, test } from 'vitest';
import { standingsApi } from '@homestand/domain/api/standings';
import { getTeamStandings } from '../src/standings/service.ts';
import { startTestBackend } from './support/backend.ts';
import { createTestLeague, getInstantFromNow } from './support/leagues.ts';

const backend = await startTestBackend();

test('rank, record and form of teams in several leagues take one query', async () => {
  const football = await createTestLeague(backend);
  const baseball = await createTestLeague(backend, { sport: 'baseball' });
  await football.addResult('Alpha', 'Bravo', 1, 1, { startAt: getInstantFromNow(-2) });
  await football.addResult('Charlie', 'Alpha', 0, 2, { startAt: getInstantFromNow(-1) });
  await baseball.addResult('Alpha', 'Bravo', 9, 2);

  const teamIds = [football.teams.Alpha.id, baseball.teams.Bravo.id];
  const initialQueryCount = backend.getQueryCount();
  const standings = await getTeamStandings(backend.context.database, teamIds);
  expect(backend.getQueryCount() - initialQueryCount).toBe(1);
  expect(teamIds.map((teamId) => standings.get(teamId))).toMatchObject([
    { rank: 1, teamCount: 4, points: 4, record: '1-1-0', form: ['draw', 'win'], divisionName: 'First Division' },
    { rank: 4, record: '0-1', form: ['loss'] },
  ]);
  const { divisions } = await backend.guest.call(standingsApi.getStandings, { params: baseball.params });
  expect(divisions[0].rows[0]).not.toHaveProperty('points');
});
