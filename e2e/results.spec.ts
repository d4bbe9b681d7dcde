import { resultsApi } from '@homestand/domain/api/results';
import { parseScores } from '../domain/test/results.ts';
import { getVisibleText } from './support/actions.ts';
import { createTestLeague, expect, getInstantFromNow, test } from './support/fixtures.ts';
import { chooseGameAction, fillScores, getScoreInput, submitResult } from './support/resultForm.ts';

async function createGameInLeague(backend, leagueFields = {}, gameFields = {}) {
  const testLeague = await createTestLeague(backend, leagueFields);
  const game = await testLeague.addGame('Alpha', 'Bravo', gameFields);
  return {
    ...testLeague,
    game,
    formOptions: { path: `/game/${game.id}/result`, user: testLeague.staff, leagueId: game.leagueId },
  };
}

async function saveAndReadResult(page, backend, game) {
  await submitResult(page);
  await expect(page.getByRole('button', { name: /^Save result/ })).toBeHidden();
  const storedResult = await backend.guest.call(resultsApi.getResult, { params: { gameId: game.id } });
  return { ...storedResult.game, statLines: storedResult.statLines };
}

test("staff enter, correct and reset a result, and another device's card follows with no refresh", async ({
  openApp,
  backend,
}) => {
  const { staff, game, addPlayer } = await createGameInLeague(backend);
  await addPlayer('Alpha', 'Ana Ruiz');
  const fanPage = await openApp({ leagueId: game.leagueId });
  const card = fanPage.getByRole('button', { name: /Alpha.*Bravo/ });
  await expect(card).toHaveAccessibleName(/Alpha vs Bravo/);

  const page = await openApp({ path: `/game/${game.id}`, user: staff });
  await page.getByRole('button', { name: 'Enter result' }).click();
  await fillScores(page, game, { 'First half': [0, 0], 'Second half': [1, 0] });
  await page.getByRole('button', { name: 'Add player statistics' }).click();
  await page.getByRole('button', { name: 'Ana Ruiz', exact: true }).click();
  await page.getByRole('button', { name: 'Increase Goals, Ana Ruiz' }).click();
  await submitResult(page);
  await expect(card).toHaveAccessibleName(/Alpha 1–0 Bravo/);

  await page.getByRole('button', { name: 'Correct result' }).click();
  await expect(getScoreInput(page, 'Second half', 'Alpha')).toHaveValue('1');
  await fillScores(page, game, { 'Final score': [0, 2] });
  await expect(getVisibleText(page, 'The halves below no longer match')).toBeVisible();
  await submitResult(page);
  await expect(card).toHaveAccessibleName(/Alpha 0–2 Bravo/);
  await expect(page.getByRole('button', { name: 'Correct result' })).toBeVisible();
  await expect(getVisibleText(page, /goals add up to 1/).first()).toBeVisible();

  await chooseGameAction(page, 'Reset to not played');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Reset' }).click();
  await expect(card).toHaveAccessibleName(/Alpha vs Bravo/);
  await chooseGameAction(page, 'Result history');
  await expect(getVisibleText(page, / by a member with no name yet$/)).toHaveText([/^Reset/, /^Corrected/, /^Entered/]);
});

test('a captain whose game became final meanwhile sees the permission message and keeps the input', async ({
  openApp,
  backend,
}) => {
  const { game, formOptions, addTeamMember, recordResult } = await createGameInLeague(backend);
  const page = await openApp({ ...formOptions, user: await addTeamMember('Bravo') });
  await fillScores(page, game, { 'Final score': [0, 5] });
  await recordResult(game, { homeScore: 1, awayScore: 1 });
  await submitResult(page);
  await expect(page.getByRole('alert')).toContainText(
    "You don't have permission. Only league staff can change a final result.",
  );
  await expect(getScoreInput(page, 'Final score', 'Bravo')).toHaveValue('5');
});

test('football: a drawn knockout game asks for its shootout, and a failed save loses nothing', async ({
  openApp,
  backend,
}) => {
  const { game, formOptions } = await createGameInLeague(backend, {}, { isKnockout: true });
  const page = await openApp(formOptions);
  await fillScores(page, game, { 'Final score': [1, 1] });
  await submitResult(page);
  await expect(getVisibleText(page, 'A knockout game needs a winner')).toBeVisible();
  await fillScores(page, game, { Penalties: [4, 3] });
  page.network.setOffline(true);
  await submitResult(page);
  await expect(getVisibleText(page, "Can't reach Homestand")).toBeVisible();
  page.network.setOffline(false);
  expect(await saveAndReadResult(page, backend, game)).toMatchObject({ shootoutScore: [4, 3], outcome: 'home' });
});

test('basketball: level quarters add an overtime', async ({ openApp, backend }) => {
  const { game, formOptions } = await createGameInLeague(backend, { sport: 'basketball' });
  const page = await openApp(formOptions);
  await fillScores(page, game, {
    'Quarter 1': [20, 15],
    'Quarter 2': [15, 20],
    'Quarter 3': [10, 12],
    'Quarter 4': [12, 10],
    Overtime: [6, 9],
  });
  expect(await saveAndReadResult(page, backend, game)).toMatchObject({ homeScore: 63, awayScore: 66 });
});

test('softball: only the scoring innings are typed, and the unplayed half-inning is an X', async ({
  openApp,
  backend,
}) => {
  const { game, formOptions } = await createGameInLeague(backend, { sport: 'softball' });
  const page = await openApp(formOptions);
  await fillScores(page, game, { 'Inning 2': [3, 1], Hits: [8, 4], Errors: [0, 2] });
  await page.getByRole('button', { name: 'Fill blank innings with 0' }).click();
  expect(await saveAndReadResult(page, backend, game)).toMatchObject({
    periodScores: parseScores('0-0 3-1 0-0 0-0 0-0 0-0 X-0'),
    resultDetails: { hits: [8, 4], errors: [0, 2] },
  });
});

test('volleyball: an impossible set is refused beside its field, and the input is kept', async ({
  openApp,
  backend,
}) => {
  const { game, formOptions } = await createGameInLeague(backend, { sport: 'volleyball' });
  const page = await openApp(formOptions);
  await fillScores(page, game, { 'Set 1': [25, 20], 'Set 2': [25, 24], 'Set 3': [31, 29] });
  await submitResult(page);
  await expect(getVisibleText(page, /^A set ends at 25/)).toBeVisible();
  await getScoreInput(page, 'Set 2', 'Bravo').fill('23');
  expect(await saveAndReadResult(page, backend, game)).toMatchObject({
    homeScore: 3,
    periodScores: parseScores('25-20 25-23 31-29'),
  });
});

test('padel: one set each adds the super tiebreak, and a forfeit then replaces the sets', async ({
  openApp,
  backend,
}) => {
  const { game, formOptions } = await createGameInLeague(backend, {
    sport: 'padel',
    settings: { hasSuperTiebreak: true },
  });
  const page = await openApp(formOptions);
  await fillScores(page, game, { 'Set 1': [6, 4], 'Set 2': [3, 6], 'Super tiebreak': [10, 8] });
  expect(await saveAndReadResult(page, backend, game)).toMatchObject({ homeScore: 2, awayScore: 1 });

  await page.goto(formOptions.path);
  await page.getByRole('radio', { name: 'Forfeit' }).click();
  await page.getByRole('radio', { name: /^Alpha/ }).click();
  expect(await saveAndReadResult(page, backend, game)).toMatchObject({
    forfeitedBy: 'home',
    periodScores: parseScores('0-6 0-6'),
  });
});

test('bowling: the grid applies handicap and absent scores from earlier nights, and previews the points', async ({
  openApp,
  backend,
}) => {
  const { game, formOptions, addPlayer, addResult } = await createGameInLeague(backend, {
    sport: 'bowling',
    settings: { handicapPercent: 90 },
  });
  const statLines = [await addPlayer('Alpha', 'Ana'), await addPlayer('Bravo', 'Ben')].map(({ id, teamId }) => ({
    playerId: id,
    teamId,
    stats: { game1: 150, game2: 170, game3: 180 },
  }));
  await addResult('Alpha', 'Bravo', 2, 2, { startAt: getInstantFromNow(-7), statLines });

  const page = await openApp(formOptions);
  await expect(getScoreInput(page, 'Handicap', 'Ana')).toHaveValue('48');
  await page.getByRole('checkbox', { name: 'Absent, Ben' }).click();
  for (const [gameIndex, pins] of ['156', '301', '150'].entries())
    await getScoreInput(page, `Game ${gameIndex + 1}`, 'Ana').fill(pins);
  await submitResult(page);
  await expect(getVisibleText(page, /^Game 2 can be at most 300/)).toBeVisible();
  await getScoreInput(page, 'Game 2', 'Ana').fill('201');
  for (const name of ['Ana', 'Ben']) await getScoreInput(page, 'Handicap', name).fill('4');
  await getScoreInput(page, 'Handicap', 'Ana').fill('48');
  await page.getByRole('button', { name: 'Recalculate, Ben' }).click();
  await expect(page.getByRole('button', { name: 'Save result 2.5–1.5' })).toBeVisible();
  expect(await saveAndReadResult(page, backend, game)).toMatchObject({
    periodScores: parseScores('204-204 249-204 198-204'),
    statLines: [
      { stats: { game1: 156, handicap: 48, isAbsent: 1 } },
      { stats: { game2: 201, handicap: 48, isAbsent: 0, isHandicapManual: 1 } },
    ],
  });
});

test('bowling: a level knockout game asks who won the tiebreak', async ({ openApp, backend }) => {
  const { game, formOptions } = await createGameInLeague(backend, { sport: 'bowling' }, { isKnockout: true });
  const page = await openApp(formOptions);
  await fillScores(page, game, { 'Game 1': [500, 490], 'Game 2': [500, 490], 'Game 3': [400, 490] });
  await submitResult(page);
  await expect(getVisibleText(page, 'A knockout match needs a winner')).toBeVisible();
  await page.getByRole('radio', { name: 'Bravo' }).click();
  expect(await saveAndReadResult(page, backend, game)).toMatchObject({ homeScore: 2, awayScore: 2, outcome: 'away' });
});
