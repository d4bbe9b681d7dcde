import { bracketsApi } from '@homestand/domain/api/brackets';
import { sanctionsApi } from '@homestand/domain/api/sanctions';
import { createCombatLeague } from '../server/test/support/combat.ts';
import { getVisibleText, openTab } from './support/actions.ts';
import { finishGame } from './support/console.ts';
import { confirmDialog, getButton, pressButtons } from './support/controls.ts';
import { createEmail, expect, test } from './support/fixtures.ts';
import { getScoreInput, submitResult } from './support/resultForm.ts';

/** In seed order. Without separation, Fay (6) would meet her teammate Kim (11) first. */
const COMPETITOR_LINES = [
  'Ana, Atlas',
  'Bea, Bravo',
  'Cleo, Bravo',
  'Dana, Cobra',
  'Eva, Delta',
  'Fay, ATLAS',
  'Gia, Bravo',
  'Hana, Cobra',
  'Ines, Delta',
  'Jo, Cobra',
  'Kim, Atlas',
];

function chooseRadio(page, name) {
  return page.getByRole('radio', { name }).click();
}

async function leaveFinalBout(page) {
  await getButton(page, 'Correct result').waitFor();
  await getButton(page, 'Back').click();
}

async function enterResult(page, cardName, fillForm) {
  await getButton(page, cardName).first().click();
  await getButton(page, /^(Enter|Correct) result/).click();
  await fillForm();
  await submitResult(page);
  await leaveFinalBout(page);
}

async function scoreBout(page, cardName, pressKeys) {
  await getButton(page, cardName).click();
  await getButton(page, 'Score live').click();
  await pressKeys();
  await finishGame(page);
  await getButton(page, 'Back').click();
  await leaveFinalBout(page);
}

async function fillJudgeCards(page, names, cards) {
  for (const [cardIndex, card] of cards.entries()) {
    for (const [sideIndex, name] of names.entries())
      await getScoreInput(page, `Judge ${cardIndex + 1}`, name).fill(String(card[sideIndex]));
  }
}

async function chooseStartTime(page) {
  await getButton(page, /^Date:/).click();
  await chooseRadio(page, /^15 /);
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, /^Start time:/).click();
  await getButton(page, /^Set \d/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Runs the set-up wizard up to its last step, which adds the bouts. */
async function createLeague(openApp, backend, sportName) {
  const page = await openApp({ path: '/new-league', user: await backend.signIn(createEmail()) });
  await getButton(page, sportName).click();
  await page.getByRole('textbox', { name: 'League name' }).fill('Harbour Open');
  await getButton(page, 'Create league').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Light');
  await getButton(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Light' }).fill(COMPETITOR_LINES.join('\n'));
  await expect(getVisibleText(page, '4 academies')).toBeVisible();
  await getButton(page, /^Add 11 (competitors|fighters)$/).click();
  await page.getByRole('group', { name: 'Venue 1' }).getByRole('textbox', { name: 'Name' }).fill('Mat 1');
  await getButton(page, 'Continue').click();
  return page;
}

test('an 11-competitor jiu-jitsu division runs from set-up to its medal table', async ({ openApp, backend }) => {
  test.slow();
  const page = await createLeague(openApp, backend, 'Jiu-Jitsu');
  await getButton(page, /^Draw a bracket/).click();
  await expect(getVisibleText(page, '11 competitors · 5 byes')).toBeVisible();
  await getButton(page, 'Create bracket').click();
  await expect(getButton(page, /^Round of 16: /)).toHaveCount(3);
  await expect(getButton(page, /^Round of 16: Fay.*Kim/)).toHaveCount(0);

  const winnersByRound = {
    'Round of 16': ['Fay', 'Gia', 'Hana'],
    'Quarter-finals': ['Ana', 'Bea', 'Cleo', 'Dana'],
    'Semi-finals': ['Ana', 'Bea'],
  };
  for (const [roundName, winnerNames] of Object.entries(winnersByRound)) {
    await page.getByRole('tab', { name: roundName }).click();
    for (const name of winnerNames) {
      await enterResult(page, new RegExp(`^${roundName}: .*${name}`), () =>
        getScoreInput(page, name === 'Gia' ? 'Advantages' : 'Final score', name).fill('2'),
      );
    }
  }
  await page.getByRole('tab', { name: 'Final', exact: true }).click();
  await scoreBout(page, /^Final: Ana.*Bea/, async () => {
    for (const key of ['Start match', '4 points, Bea', 'Adv (advantage), Ana', '4 points, Bea'])
      await getButton(page, key).click();
    await expect(page.getByRole('group', { name: 'Ana 0–8 Bea' })).toBeVisible();
    await getButton(page, 'Sub (submission win), Ana').click();
  });
  await expect(page.getByRole('group', { name: 'Champion: Ana' })).toBeVisible();

  await openTab(page, 'Standings');
  await expect(getButton(page, /^1st, Ana, Atlas, gold, wins 3, losses 0/)).toBeVisible();
  await expect(getButton(page, /Eva, Delta, wins 0, losses 1/)).toBeVisible();
  await chooseRadio(page, 'Medal table');
  for (const row of [
    '1st, Atlas, gold 1, silver 0, bronze 0',
    '2nd, Bravo, gold 0, silver 1, bronze 1',
    '3rd, Cobra, gold 0, silver 0, bronze 1',
  ]) {
    await expect(getButton(page, row)).toBeVisible();
  }
  await getButton(page, 'Share medals').click();
  await expect(page.getByRole('img', { name: 'Story image: Medal table' })).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Table settings').click();
  await getButton(page, /^Ranking rules/).click();
  await chooseRadio(page, '9-3-1 points');
  await getButton(page, 'Save rules').click();
  await getButton(page, /^Ranking rules/).waitFor();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^2nd, Bravo, points 4/)).toBeVisible();
  await expect(getVisibleText(page, /^Ranked by points: 9 for gold/)).toBeVisible();
});

test('an MMA card has a knockout, a split decision, a draw and a no contest', async ({ openApp, backend }) => {
  test.slow();
  const page = await createLeague(openApp, backend, 'MMA');
  for (const names of [
    ['Ana', 'Fay'],
    ['Bea', 'Dana'],
    ['Cleo', 'Eva'],
    ['Gia', 'Hana'],
  ]) {
    await getButton(page, /^Add a single bout/).click();
    for (const [index, label] of [/^First fighter/, /^Second fighter/].entries()) {
      await getButton(page, label).click();
      await chooseRadio(page, new RegExp(`^${names[index]}`));
      await expect(page.getByRole('dialog')).toBeHidden();
    }
    // Later bouts take the first one's date and time.
    if (names[0] === 'Ana') await chooseStartTime(page);
    await getButton(page, 'Add bout').click();
  }
  await expect(getVisibleText(page, '4 scheduled')).toBeVisible();
  await getButton(page, 'Open the league').click();

  await enterResult(page, /^Ana vs Fay/, async () => {
    await page.getByRole('radio', { name: 'KO', exact: true }).click();
    await chooseRadio(page, 'Round 2');
    await page.getByRole('textbox', { name: 'Minutes' }).fill('1');
    await page.getByRole('textbox', { name: 'Seconds' }).fill('14');
    await submitResult(page);
    await expect(getVisibleText(page, 'Choose the winner.')).toBeVisible();
    await chooseRadio(page, 'Fay');
  });
  await scoreBout(page, /^Bea vs Dana/, async () => {
    for (const key of ['Start round 1', 'End round 1', 'Verdict']) await getButton(page, key).click();
    await fillJudgeCards(
      page,
      ['Bea', 'Dana'],
      [
        [29, 28],
        [28, 29],
        [29, 28],
      ],
    );
    await getButton(page, 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
  await enterResult(page, /^Cleo vs Eva/, async () => {
    await page.getByRole('radio', { name: 'Draw' }).click();
    await fillJudgeCards(
      page,
      ['Cleo', 'Eva'],
      [
        [29, 28],
        [28, 29],
        [28, 28],
      ],
    );
  });
  await enterResult(page, /^Gia vs Hana/, () => page.getByRole('radio', { name: 'No contest' }).click());
  for (const cardName of [
    /^Fay beat Ana, Final, KO · R2\s1:14/,
    /^Bea beat Dana, Final, Split decision/,
    /^Cleo vs Eva, Final, Draw/,
    /^Gia vs Hana, Final, No contest/,
  ]) {
    await expect(getButton(page, cardName)).toBeVisible();
  }

  await openTab(page, 'Standings');
  await expect(getButton(page, /Cleo, Bravo, wins 0, losses 0, draws 1, no contests 0/)).toBeVisible();
  await expect(getButton(page, /Gia, Bravo, wins 0, losses 0, draws 0, no contests 1/)).toBeVisible();
  await getButton(page, /^1st, Fay, Atlas, wins 1, losses 0/).click();
  await expect(page.getByRole('group', { name: 'Record in Light' })).toContainText('1Wins0Losses0Draws');
  await expect(getButton(page, /^Fay beat Ana/)).toBeVisible();
  await getButton(page, 'Atlas').click();
  await getButton(page, /^Follow Atlas/).click();
  await openTab(page, 'Following');
  await expect(getButton(page, /^Last: Fay beat Ana/)).toBeVisible();
});

test('staff reinstate an undated bracket bout, rename a fighter from the profile and see a suspension', async ({
  backend,
  openApp,
}) => {
  const { staff, params, light, competitors } = await createCombatLeague(backend, 'mma', {
    Ana: 'Atlas',
    Bea: 'Bravo',
  });
  const { Ana, Bea } = competitors;
  const body = { name: 'Light', divisionId: light.id, entrantIds: [Ana.id, Bea.id] };
  const [bout] = (await staff.call(bracketsApi.createBracket, { params, body })).games;
  const page = await openApp({ path: `/game/${bout.id}`, user: staff });

  await pressButtons(page, 'Enter result');
  await expect(page.getByRole('radio', { name: 'Submission' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Draw|No contest/ })).toHaveText(['No contest']);
  await pressButtons(page, 'Back', 'Manage bout', 'Cancel bout');
  await confirmDialog(page, 'Cancel bout');
  await pressButtons(page, 'Reinstate bout', 'Score live', 'Start round 1', /^KO win, Ana/);
  await expect(getVisibleText(page, /Ana wins by KO\./)).toBeVisible();

  await page.goto(`/player/${Bea.id}`);
  await pressButtons(page, 'Edit fighter');
  await page.getByRole('textbox', { name: 'Name' }).fill('Beatriz');
  await pressButtons(page, 'Save changes');
  await expect(page.getByRole('heading', { name: 'Beatriz' })).toBeVisible();

  await staff.call(sanctionsApi.createSanction, {
    params: { teamId: Bea.team.id },
    body: { playerId: Bea.id, reason: 'Missed weight', gameCount: 2 },
  });
  await page.goto(`/league/${params.leagueId}/manage/add-game`);
  await pressButtons(page, 'First fighter');
  await expect(page.getByRole('radio', { name: /Suspended/ })).toContainText('Beatriz');
  await page.goto(`/player/${Bea.id}`);
  await expect(getVisibleText(page, '2 events left')).toBeVisible();
});

test('an undated bracket bout needs a winner on the console, and then leaves "No date yet"', async ({
  backend,
  openApp,
}) => {
  const { staff, params, competitors } = await createCombatLeague(backend, 'mma', { Ana: 'Atlas', Bea: 'Bravo' });
  const body = { name: 'Light', entrantIds: [competitors.Ana.id, competitors.Bea.id] };
  const [bout] = (await staff.call(bracketsApi.createBracket, { params, body })).games;
  const page = await openApp({ path: `/game/${bout.id}`, user: staff });

  await pressButtons(page, 'Score live', 'Start round 1', 'Verdict');
  await page.getByRole('radio', { name: 'DQ' }).click();
  await expect(page.getByRole('radio', { name: /Draw|No contest/ })).toHaveText(['No contest']);
  await chooseRadio(page, 'Bea');
  await pressButtons(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await finishGame(page);
  await pressButtons(page, 'Back');
  await getButton(page, 'Correct result').waitFor();
  await expect(getVisibleText(page, 'No date yet')).toHaveCount(0);

  await page.goto(`/league/${params.leagueId}`);
  await expect(getButton(page, /Bea beat Ana/)).toBeVisible();
  await expect(getVisibleText(page, 'Played')).toBeVisible();
});
