import { tableSettingsApi } from '@homestand/domain/api/tableSettings';
import { openTab } from './support/actions.ts';
import { createConsoleGame, enterEvent, finishGame, pickPlayers } from './support/console.ts';
import { getButton } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

async function repeatEvent(page, count, ...names) {
  for (let index = 0; index < count; index++) await enterEvent(page, ...names);
}

async function scoreInnings(page) {
  await enterEvent(page, 'Pitcher', 'Abe');
  await enterEvent(page, 'Run, Bravo', 'Bea');
  await enterEvent(page, 'Error', 'No player');
  await repeatEvent(page, 3, 'Out, Bravo', 'No player');
  await getButton(page, 'Hit, Alpha').click();
  await page.getByRole('radio', { name: 'Home run' }).click();
  await pickPlayers(page, 'Ana');
  await enterEvent(page, 'Run, Alpha', 'No player');
  await getButton(page, 'Box score').click();
  await expect(page.getByRole('dialog').getByLabel(/^Alpha, .*runs 2, hits 1, errors 1/i)).toBeVisible();
  await pickPlayers(page, 'Close');
}

const INNINGS_CASE = { scoreGame: scoreInnings, expectedResult: 'Bravo 1–2 Alpha', expectedRow: /wins 1, losses 0/ };

const CASES_BY_SPORT = {
  football: {
    async scoreGame(page) {
      await enterEvent(page, 'Start 1st half');
      await enterEvent(page, 'Sub (substitution), Alpha', 'Ana', 'Abe');
      await getButton(page, 'Goal, Alpha').click();
      await page.getByRole('radio', { name: 'Own goal' }).click();
      await pickPlayers(page, 'Ben');
      await getButton(page, 'Added time').click();
      await pickPlayers(page, 'Increase Minutes', 'Save');
      await expect(page.getByText('1st half · +2')).toBeVisible();
    },
    expectedResult: 'Alpha 1–0 Bravo',
    expectedRow: /points 3, .*wins 1/,
  },
  basketball: {
    async scoreGame(page) {
      await enterEvent(page, 'Start Q1');
      await enterEvent(page, '+2, Alpha', 'Ana');
      await enterEvent(page, '+2, Bravo', 'No player');
      await enterEvent(page, 'Foul, Bravo', 'Ben');
      await enterEvent(page, 'Finish');
      await expect(page.getByText('The game is tied. Play overtime to decide it.')).toBeVisible();
      await enterEvent(page, '+3, Alpha', 'Abe');
    },
    expectedResult: 'Alpha 5–2 Bravo',
    expectedRow: /wins 1, losses 0/,
  },
  baseball: INNINGS_CASE,
  softball: INNINGS_CASE,
  volleyball: {
    settings: { periodCount: 3 },
    async scoreGame(page) {
      await enterEvent(page, 'Ace, Bravo', 'Bea');
      await repeatEvent(page, 50, 'Point, Alpha');
    },
    expectedResult: 'Alpha 2–0 Bravo',
    expectedRow: /wins 1, losses 0/,
  },
  padel: {
    async scoreGame(page) {
      for (let index = 0; index < 12; index++) await enterEvent(page, index % 2 ? 'Game, Alpha' : 'Game, Bravo');
      await repeatEvent(page, 7, 'Point, Alpha');
      await repeatEvent(page, 6, 'Game, Alpha');
      await expect(page.getByText(/Sets: 7–6\s+·\s+6–0/)).toBeVisible();
    },
    expectedResult: 'Alpha 2–0 Bravo',
    expectedRow: /(wins|won) 1/,
  },
  bowling: {
    settings: { periodCount: 1 },
    async scoreGame(page) {
      await enterEvent(page, 'Choose the bowler', 'Ana');
      await repeatEvent(page, 12, 'Strike');
      await getButton(page, 'Bowler: Ana').click();
      await page.getByRole('radio', { name: 'Bravo' }).click();
      await pickPlayers(page, 'Bea');
      await enterEvent(page, '7 pins');
      await expect(getButton(page, '4 pins')).toBeDisabled();
      await enterEvent(page, 'Spare');
      await repeatEvent(page, 11, 'Strike');
    },
    expectedResult: 'Alpha 2–0 Bravo',
    expectedRow: /points 2, total pins 300/,
  },
};

for (const [sport, { settings, scoreGame, expectedResult, expectedRow }] of Object.entries(CASES_BY_SPORT)) {
  test(`${sport}: a captain scores a game on a small phone, from the console to its table row`, async ({
    openApp,
    backend,
  }) => {
    const { appOptions, staff, params, addTeamMember } = await createConsoleGame(backend, { sport });
    if (settings) await staff.call(tableSettingsApi.updateRules, { params, body: { settings } });
    const user = await addTeamMember('Bravo');
    const page = await openApp({ ...appOptions, user, viewport: { width: 320, height: 568 } });
    await scoreGame(page);
    await expect(getButton(page, 'Finish')).toBeInViewport({ ratio: 1 });
    await finishGame(page);
    await expect(page.getByRole('group', { name: expectedResult })).toBeVisible();
    await getButton(page, 'Done').click();
    await openTab(page, 'Standings');
    await expect(page.getByRole('button', { name: /^1st, Alpha, / })).toHaveAccessibleName(expectedRow);
  });
}

test('extra time and a shootout are offered only while a knockout game is drawn', async ({ openApp, backend }) => {
  const { appOptions, addGame } = await createConsoleGame(backend);
  const page = await openApp(appOptions);
  async function playPeriods(...labels) {
    for (const name of labels.flatMap((label) => [`Start ${label}`, `End ${label}`])) await enterEvent(page, name);
  }
  const tiebreakButtons = page.getByRole('button', { name: /^(Penalties|Start extra time)/ });
  await playPeriods('1st half', '2nd half');
  await expect(getButton(page, 'Edit Full time')).toBeVisible();
  await expect(tiebreakButtons).toHaveCount(0);

  await page.goto(`/game/${(await addGame('Alpha', 'Bravo', { isKnockout: true })).id}/score`);
  await playPeriods('1st half', '2nd half');
  await enterEvent(page, 'Goal, Alpha', 'No player');
  await expect(tiebreakButtons).toHaveCount(0);
  await enterEvent(page, 'Undo');
  await playPeriods('extra time 1', 'extra time 2');
  await enterEvent(page, 'Penalties');
  for (let round = 0; round < 3; round++) {
    await enterEvent(page, 'Scored, Alpha', 'Ana');
    await expect(getButton(page, 'Scored, Alpha')).toBeDisabled();
    await enterEvent(page, 'Missed, Bravo', 'No player');
  }
  await finishGame(page);
  await expect(page.getByRole('group', { name: 'Alpha 0–0 Bravo' })).toContainText('3–0 pens');
});
