import { expect, test } from 'vitest';
import { gamesApi } from '@homestand/domain/api/games';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { standingsApi } from '@homestand/domain/api/standings';
import { buildGameImage } from '@homestand/domain/storyImages/gameImage';
import { buildStandingsImage } from '@homestand/domain/storyImages/tableImages';
import { startTestBackend } from './support/backend.ts';
import { createCombatLeague } from './support/combat.ts';
import { createTestLeague } from './support/leagues.ts';

const backend = await startTestBackend();
const { guest } = backend;
const loadGameImage = async ({ id }) => buildGameImage(await guest.call(gamesApi.getGame, { params: { gameId: id } }));

async function loadStandingsImage(fields) {
  const { params } = await createTestLeague(backend, fields);
  const { divisions } = await guest.call(standingsApi.getStandings, { params });
  return buildStandingsImage(await guest.call(leaguesApi.getLeague, { params }), divisions[0]);
}

test.each([
  ['football', ['Record', 'GD', 'Pts']],
  ['baseball', ['Record', 'RA', 'Pct']],
  ['bowling', ['Record', 'Pins', 'Pts']],
])('a %s table shows what decides its order', async (sport, expectedHeadings) => {
  expect((await loadStandingsImage({ sport })).keyColumns.map(({ heading }) => heading)).toEqual(expectedHeadings);
});

test('a table says when it is cut, and has no leader before the first result', async () => {
  const image = await loadStandingsImage({ teamNames: Array.from({ length: 22 }, (_value, index) => `Team ${index}`) });
  expect(image.rows).toHaveLength(20);
  expect(image).toMatchObject({ footnote: 'Top 20 of 22', hasSoleLeader: false });
});

test('a scheduled game shows its absolute start and no score', async () => {
  const { addGame } = await createTestLeague(backend);
  const image = await loadGameImage(await addGame('Alpha', 'Bravo', { startAt: '2030-06-01T15:00:00Z' }));
  expect(image).toMatchObject({ title: 'Up next', note: 'Sat 1 Jun, 15:00', sides: [{ score: '' }, { score: '' }] });
});

test('a finished semi-final is not headlined "Final"', async () => {
  const { addResult } = await createTestLeague(backend);
  const { id: gameId } = await addResult('Alpha', 'Bravo', 2, 1);
  const game = await guest.call(gamesApi.getGame, { params: { gameId } });
  expect(buildGameImage(game).title).toBe('Final');
  expect(buildGameImage({ ...game, roundName: 'Semi-finals' }).title).toBe('Result');
});

test('a bout won from behind on points shows its winner, not its score', async () => {
  const { addBout, recordEnding } = await createCombatLeague(backend, 'jiujitsu', { Ana: 'North', Bea: 'South' });
  const bout = await recordEnding(await addBout('Ana', 'Bea'), { method: 'submission', winner: 'home' }, [2, 4]);
  expect((await loadGameImage(bout)).sides).toMatchObject([
    { name: 'Ana', caption: 'North', score: 'W' },
    { name: 'Bea', caption: 'South', score: 'L' },
  ]);
});
