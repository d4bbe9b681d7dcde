import { videosApi } from '@homestand/domain/api/videos';
import { createScorer } from '../server/test/support/events.ts';
import { getVisibleText, openTab } from './support/actions.ts';
import { createTestLeague, expect, test } from './support/fixtures.ts';
import { recordShares, shareSubject } from './support/sharing.ts';
import { getPlayer, routeYouTube, waitForPlayer } from './support/youtube.ts';

const MARKUP_NAME = '<b>"A&B"</b>';

async function createScoredLeague(backend) {
  const testLeague = await createTestLeague(backend);
  await testLeague.addDivision('Second Division', ['Echo', 'Foxtrot']);
  const [scorer, assister] = [await testLeague.addPlayer('Echo', 'Ana'), await testLeague.addPlayer('Echo', 'Bea')];
  const game = await testLeague.addGame('Echo', 'Foxtrot');
  const { addEvents, finishGame } = createScorer(testLeague.staff, game);
  await addEvents({ type: 'goal', teamId: game.homeTeamId, playerId: scorer.id, assistId: assister.id, minute: 9 });
  await finishGame();
  return { ...testLeague, game };
}

const SHARE_CASES = {
  game: {
    openScreen: (page, { game }) => page.goto(`/game/${game.id}`),
    expectedMessage: 'Final: Echo 1–0 Foxtrot',
    expectedText: 'Head-to-head',
  },
  team: {
    openScreen: (page, { game }) => page.goto(`/team/${game.homeTeamId}`),
    expectedMessage: 'Second Division · Test League',
    expectedText: 'Roster',
  },
  standings: {
    async openScreen(page) {
      await openTab(page, 'Standings');
      await getVisibleText(page, 'Second Division').click();
    },
    expectedMessage: '1. Echo (3 Pts)',
    expectedText: 'Foxtrot',
  },
  leaders: {
    openScreen: (page, { league }) => page.goto(`/league/${league.id}/leaders?statistic=assists`),
    expectedMessage: 'Leaders: Assists · Test League\n1. Bea, Echo (1)',
    expectedText: 'Bea',
  },
};

for (const [subjectName, { openScreen, expectedMessage, expectedText }] of Object.entries(SHARE_CASES)) {
  test(`acceptance 4: a shared ${subjectName} link opens its screen on first launch, and Back leads to Games`, async ({
    openApp,
    backend,
  }) => {
    const testLeague = await createScoredLeague(backend);
    const sender = await openApp({ leagueId: testLeague.league.id, prepare: recordShares });
    await openScreen(sender, testLeague);
    const { text, path } = await shareSubject(sender, subjectName);
    expect(text).toContain(expectedMessage);
    expect((await fetch(backend.url + path)).status).toBe(200);

    const recipient = await openApp({ path, prepare: recordShares });
    await expect(getVisibleText(recipient, expectedText, { exact: true })).toBeVisible();
    expect((await shareSubject(recipient, subjectName)).path).toBe(path);
    await recipient.getByRole('button', { name: 'Back' }).click();
    await expect(recipient).toHaveURL(/\/games/);
    await expect(recipient.getByRole('button', { name: 'Echo 1–0 Foxtrot' })).toBeVisible();
  });
}

test('the public page of a live game follows the score and keeps its video playing', async ({ openApp, backend }) => {
  const { staff, addGame, addPlayer } = await createTestLeague(backend, { teamNames: [MARKUP_NAME, 'Bravo'] });
  const player = await addPlayer('Bravo', 'Ana');
  const game = await addGame(MARKUP_NAME, 'Bravo');
  await staff.call(videosApi.addVideo, {
    params: { gameId: game.id },
    body: { url: 'https://youtu.be/aqz-KE-bpKQ?t=90' },
  });
  const scorer = createScorer(staff, game);
  await scorer.addEvents({ type: 'goal', teamId: game.homeTeamId, minute: 3 });

  const page = await openApp({
    path: `${backend.url}/game/${game.id}`,
    viewport: { width: 320, height: 568 },
    prepare: (newPage) => Promise.all([routeYouTube(newPage), newPage.clock.install()]),
  });
  const headline = page.getByRole('heading', { level: 1 });
  await expect(headline).toContainText(`Live: ${MARKUP_NAME} 1–0 Bravo`);
  await expect(page.locator('[property="og:title"]')).toHaveAttribute('content', `${MARKUP_NAME} vs Bravo`);
  expect(page.playerUrls).toEqual([]);

  const playerRequest = page.waitForRequest(/youtube\.com\/embed/);
  await page.getByRole('link', { name: 'Play Full replay' }).click();
  await waitForPlayer(page);
  expect((await playerRequest).headers().referer).toBe(`${backend.url}/`);

  await page.context().setOffline(true);
  await page.clock.fastForward(5000);
  await expect(page.getByText('Offline')).toBeVisible();
  await page.context().setOffline(false);
  await scorer.addEvents({ type: 'goal', teamId: game.awayTeamId, playerId: player.id, minute: 20 });
  await page.clock.fastForward(5000);
  await expect(headline).toContainText('1–1');
  await expect(page.getByText('Ana')).toBeVisible();
  await expect(page.getByText('Offline')).toBeHidden();

  await scorer.finishGame();
  await page.clock.fastForward(5000);
  await expect(headline).toContainText('Final');
  await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
  await expect(page.getByText('1 – 1')).toBeInViewport({ ratio: 1 });
  await expect(getPlayer(page)).toBeInViewport({ ratio: 1 });
  expect(page.playerUrls.map((url) => url.searchParams.get('start'))).toEqual(['90']);
});
