import { randomUUID } from 'node:crypto';
import { eventsApi } from '@homestand/domain/api/events';
import { videosApi } from '@homestand/domain/api/videos';
import { getVisibleText } from './support/actions.ts';
import { getButton } from './support/controls.ts';
import { createTestLeague, expect, test } from './support/fixtures.ts';
import { getPlayer, routeYouTube, waitForPlayer } from './support/youtube.ts';

const getScore = (page, name) => page.getByRole('group', { name, exact: true });
const getLastStart = (page) => page.playerUrls.at(-1)?.searchParams.get('start');

/** A football game with a full-game video that starts at 0:30. */
async function createVideoGame(backend) {
  const { staff, teams, addGame, recordResult } = await createTestLeague(backend);
  const game = await addGame('Alpha', 'Bravo');
  const params = { gameId: game.id };
  await staff.call(videosApi.addVideo, { params, body: { url: 'https://youtu.be/aqz-KE-bpKQ?t=30' } });
  function addGoal(period, elapsedSeconds) {
    const goal = { id: randomUUID(), type: 'goal', teamId: teams.Alpha.id, period, elapsedMs: elapsedSeconds * 1000 };
    return staff.call(eventsApi.addEvents, { params, body: { events: [goal] } });
  }
  return { staff, game, addGoal, recordResult, options: { path: `/game/${game.id}`, prepare: routeYouTube } };
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`score and player stay in view at ${viewport.width}x${viewport.height}, and nothing reloads the player`, async ({
    openApp,
    backend,
  }) => {
    const { addGoal, options } = await createVideoGame(backend);
    for (let minute = 1; minute <= 9; minute++) await addGoal(1, minute * 60);
    const page = await openApp({ ...options, viewport });
    await getButton(page, 'Play Full replay').waitFor();
    await expect(getPlayer(page)).toHaveCount(0);
    await getButton(page, 'Play Full replay').click();
    const fullScreenButton = await waitForPlayer(page);
    const frameElement = await getPlayer(page).elementHandle();

    await page.getByRole('heading', { name: 'When and where' }).scrollIntoViewIfNeeded();
    await addGoal(1, 900);
    await expect(getScore(page, 'Alpha 10–0 Bravo')).toBeInViewport({ ratio: 1 });
    await expect(getPlayer(page)).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('link', { name: 'Open in YouTube' })).toBeInViewport();
    expect((await getPlayer(page).boundingBox()).height).toBeGreaterThanOrEqual(200);
    const tabBar = page.getByRole('tablist', { name: 'Main' });
    await expect(tabBar).toBeVisible({ visible: viewport.height === 844 });

    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(page.getByRole('heading', { name: 'Timeline' })).toHaveCSS('color', 'rgb(255, 255, 255)');
    await page.setViewportSize({ width: 820, height: 1180 });
    await expect(async () => {
      const scoreBox = await getScore(page, 'Alpha 10–0 Bravo').boundingBox();
      expect((await getPlayer(page).boundingBox()).x).toBeGreaterThanOrEqual(scoreBox.x + scoreBox.width);
    }).toPass();
    await expect(tabBar).toBeVisible();
    await fullScreenButton.click();
    await expect.poll(() => frameElement.evaluate((element) => document.fullscreenElement === element)).toBe(true);
    expect(page.playerUrls.map((url) => url.searchParams.get('start'))).toEqual(['30']);
  });
}

test('staff mark the halves and correct an event, and a timeline tap starts just before it', async ({
  openApp,
  backend,
}) => {
  const { staff, addGoal, options } = await createVideoGame(backend);
  await addGoal(1, 630);
  await addGoal(2, 270);
  const page = await openApp({ ...options, user: staff });
  await getButton(page, 'Edit videos').click();
  await getButton(page, 'Mark halves').click();
  const timeInputs = page.getByRole('textbox', { name: /^Time of/ });
  await timeInputs.nth(0).fill('200');
  await timeInputs.nth(1).fill('100');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Enter a later time')).toBeVisible();
  await timeInputs.nth(1).fill('10000');
  await getButton(page, 'Correct an event').click();
  await page.getByRole('radio', { name: /^11/ }).click();
  await expect(timeInputs.nth(2)).toHaveValue('12:30');
  await timeInputs.nth(2).fill('1300');
  await getButton(page, 'Save').click();
  await getButton(page, 'Mark halves').waitFor();
  await getButton(page, 'Back').click();

  await getButton(page, /^Watch 50/).click();
  await expect.poll(() => getLastStart(page)).toBe(String(3600 + 270 - 15));
  await getButton(page, /^Watch 11/).click();
  await expect.poll(() => getLastStart(page)).toBe(String(780 - 15));
  await expect(getPlayer(page)).toHaveCount(1);

  await getButton(page, 'Edit videos').click();
  await getButton(page, /^Edit Full replay/).click();
  await page.getByRole('textbox', { name: 'YouTube link' }).fill('youtu.be/eRsGyueVLvQ');
  await expect(getVisibleText(page, 'clears the times you marked')).toBeVisible();
});

test('marking the halves of a typed result says that it has no moments', async ({ openApp, backend }) => {
  const { staff, game, recordResult, options } = await createVideoGame(backend);
  await recordResult(game, { homeScore: 1, awayScore: 0 });
  const page = await openApp({ ...options, user: staff });
  await getButton(page, 'Edit videos').click();
  await getButton(page, 'Mark halves').click();
  await expect(getVisibleText(page, 'This result has no timeline')).toBeVisible();
});

test('staff add, rename, reorder and remove a video, and a viewer sees each change', async ({ openApp, backend }) => {
  const { staff, options } = await createVideoGame(backend);
  const viewerPage = await openApp(options);
  const page = await openApp({ ...options, user: staff });
  await getButton(page, 'Add video').click();
  const linkInput = page.getByRole('textbox', { name: 'YouTube link' });
  await linkInput.fill('https://www.youtube.com/playlist?list=PL0123456789');
  await expect(getVisibleText(page, 'That link is a playlist.')).toBeVisible();
  await linkInput.fill('youtube.com/watch?v=aqz-KE-bpKQ&t=30s');
  await getButton(page, 'Add video').click();
  await expect(getVisibleText(page, 'That video has already been added.')).toBeVisible();
  await linkInput.fill('youtube.com/shorts/eRsGyueVLvQ?t=75');
  await expect(getVisibleText(page, 'Starts at 1:15')).toBeVisible();
  await expect(getButton(page, 'Play Clip')).toBeVisible();
  await getButton(page, 'Add video').click();
  await expect(getButton(viewerPage, 'Play Clip')).toBeVisible();

  await getButton(page, 'Edit videos').click();
  await getButton(page, /^Edit Clip/).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Late winner');
  await getButton(page, 'Save').click();
  await getButton(page, 'Move Late winner up').click();
  await expect(viewerPage.getByRole('group', { name: 'Videos' })).toContainText(/Late winner.*Full replay/);
  await getButton(viewerPage, 'Play Late winner').click();
  await expect.poll(() => getLastStart(viewerPage)).toBe('75');

  await getButton(page, 'Remove Late winner').click();
  await getButton(page, 'Remove').click();
  await expect(getPlayer(viewerPage)).toHaveCount(0);
});

test('"Paste link" takes the link out of a copied message, and an empty clipboard keeps the typed text', async ({
  openApp,
  backend,
}) => {
  const { staff, options } = await createVideoGame(backend);
  const page = await openApp({ ...options, user: staff, permissions: ['clipboard-read', 'clipboard-write'] });
  async function pasteText(text) {
    await page.evaluate((value) => navigator.clipboard.writeText(value), text);
    await getButton(page, 'Paste link').click();
  }
  await getButton(page, 'Add video').click();
  const linkInput = page.getByRole('textbox', { name: 'YouTube link' });
  await linkInput.fill('youtu.be/');
  await pasteText('');
  await expect(getVisibleText(page, 'Nothing to paste.')).toBeVisible();
  await expect(linkInput).toHaveValue('youtu.be/');
  await pasteText('What a goal (https://youtu.be/eRsGyueVLvQ?t=75)!');
  await expect(getVisibleText(page, 'Starts at 1:15')).toBeVisible();
});

test("a team's video opens its game playing, and stops when the user leaves", async ({ openApp, backend }) => {
  const { game, options } = await createVideoGame(backend);
  const page = await openApp({ ...options, path: '/', leagueId: game.leagueId });
  await getButton(page, /^Alpha vs Bravo.*has video/).click();
  await page.getByRole('link', { name: 'Alpha' }).click();
  await page.getByRole('tab', { name: 'Videos' }).click();
  await getButton(page, /^Play Full replay, Alpha vs Bravo/).click();
  await waitForPlayer(page);
  await page.getByRole('link', { name: 'Bravo' }).click();
  await expect(getPlayer(page)).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Play Full replay')).toBeVisible();
});

test('a failed or offline video keeps its size and leads with "Open in YouTube"', async ({ openApp, backend }) => {
  const page = await openApp((await createVideoGame(backend)).options);
  const { height } = await getButton(page, 'Play Full replay').boundingBox();
  await page.route('https://www.youtube.com/embed/**', (route) => route.abort());
  await getButton(page, 'Play Full replay').click();
  const failure = page.getByRole('group', { name: 'Video unavailable' });
  await expect(failure).toContainText("didn't load");
  const failureBox = await failure.boundingBox();
  await page.unrouteAll();
  await getButton(failure, 'Try again').click();
  await waitForPlayer(page);
  expect(await getPlayer(page).boundingBox()).toEqual(failureBox);

  page.network.setOffline(true);
  await page.restartApp(page.url());
  await expect(failure).toContainText('Videos need a connection');
  expect((await failure.boundingBox()).height).toBe(height);
  await getButton(failure, 'Open in YouTube').click();
  await expect.poll(() => page.playerUrls.at(-1).href).toBe('https://www.youtube.com/watch?v=aqz-KE-bpKQ&t=30s');
});
