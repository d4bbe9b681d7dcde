import { expect, test } from 'vitest';
import { statisticsApi } from '@homestand/domain/api/statistics';
import { startTestBackend } from './support/backend.ts';
import { createStatisticsLeague } from './support/statistics.ts';

const backend = await startTestBackend();

async function createFixture() {
  const league = await createStatisticsLeague(backend, 'football', { Alpha: ['Ana', 'Eva'] });
  const { staff, players } = league;
  const toValues = (valuesByName) =>
    Object.entries(valuesByName).map(([name, value]) => ({ playerId: players[name].id, value }));
  const createStatistic = (body) => staff.call(statisticsApi.createManualStatistic, { params: league.params, body });
  const { id } = await createStatistic({ name: 'Saves', values: toValues({ Ana: 4, Eva: 0 }) });
  const params = { ...league.params, statisticId: id };
  return {
    ...league,
    params,
    toValues,
    createStatistic,
    updateStatistic: (body) => staff.call(statisticsApi.updateManualStatistic, { params, body }),
    listRows: (query) => league.listLeaders(id, query),
  };
}

test('staff enter, correct and remove values, and rename, reverse and delete the statistic', async () => {
  const { staff, params, players, toValues, updateStatistic, listRows } = await createFixture();
  expect(await listRows()).toEqual(['1 Ana 4', '2 Eva 0']);

  await updateStatistic({ name: 'Goals let in', isLowestFirst: true, values: toValues({ Eva: -1.5 }) });
  expect(await listRows()).toEqual(['1 Eva -1.5', '2 Ana 4']);
  const page = await backend.guest.call(statisticsApi.getPlayerStatistics, { params: { playerId: players.Ana.id } });
  expect(page.manualFigures).toMatchObject([{ label: 'Goals let in', text: '4' }]);

  await updateStatistic({ values: toValues({ Eva: null }) });
  expect(await listRows()).toEqual(['1 Ana 4']);

  await staff.call(statisticsApi.deleteManualStatistic, { params });
  await expect(staff.call(statisticsApi.getManualStatistic, { params })).rejects.toMatchObject({ status: 404 });
});

test("a value is listed in the division of the player's team", async () => {
  const { addDivision, addPlayer, players, toValues, updateStatistic, listRows } = await createFixture();
  const division = await addDivision('Second Division', ['Echo']);
  players.Ida = await addPlayer('Echo', 'Ida');
  await updateStatistic({ values: toValues({ Ida: 2 }) });
  expect(await listRows({ divisionId: division.id })).toEqual(['1 Ida 2']);
});

test('a name is used once in a league', async () => {
  const { createStatistic } = await createFixture();
  await expect(createStatistic({ name: ' SAVES' })).rejects.toMatchObject({
    fieldErrors: { name: 'This league already has a statistic with that name.' },
  });
});

test("another league's player, season or statistic is refused, and nothing changes", async () => {
  const [own, other] = [await createFixture(), await createFixture()];
  const values = [...own.toValues({ Ana: 9 }), ...other.toValues({ Ana: 1 })];
  await expect(own.updateStatistic({ values })).rejects.toMatchObject({ status: 400 });
  await expect(own.updateStatistic({ seasonId: other.league.currentSeasonId })).rejects.toMatchObject({ status: 400 });
  const params = { ...own.params, statisticId: other.params.statisticId };
  for (const endpoint of [statisticsApi.updateManualStatistic, statisticsApi.deleteManualStatistic]) {
    await expect(own.staff.call(endpoint, { params, body: {} })).rejects.toMatchObject({ status: 404 });
  }
  for (const { listRows } of [own, other]) expect(await listRows()).toEqual(['1 Ana 4', '2 Eva 0']);
});
