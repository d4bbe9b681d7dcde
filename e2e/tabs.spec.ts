import { followingApi } from '@homestand/domain/api/following';
import { postsApi } from '@homestand/domain/api/posts';
import { getVisibleText, openTab } from './support/actions.ts';
import { createTestLeague, expect, test } from './support/fixtures.ts';

test('a tab loads once ahead of its first visit, and catches up only when it is opened', async ({
  openApp,
  backend,
}) => {
  const { league, staff, params, addGame } = await createTestLeague(backend);
  await staff.call(postsApi.createPost, { params, body: { title: 'Season opens' } });
  const requestedUrls = [];
  const page = await openApp({
    leagueId: league.id,
    prepare: (newPage) => newPage.on('request', (request) => requestedUrls.push(request.url())),
  });
  await page.getByText('Season opens').waitFor({ state: 'attached' });
  await expect(getVisibleText(page, 'Season opens')).toBeHidden();
  // The tab stays subscribed for a short delay after its response.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 400)));

  await staff.call(postsApi.createPost, { params, body: { title: 'Pitch closed' } });
  await addGame('Alpha', 'Bravo');
  await expect(page.getByRole('button', { name: 'Alpha vs Bravo' })).toBeVisible();
  expect(requestedUrls.filter((url) => url.includes('/posts'))).toHaveLength(1);
  await openTab(page, 'Content');
  await expect(getVisibleText(page, 'Pitch closed')).toBeVisible();
});

test('idle tabs request no animation frames', async ({ openApp, backend }) => {
  const { league, staff, params, teams } = await createTestLeague(backend);
  await staff.call(followingApi.followTeam, { params: { teamId: teams.Alpha.id } });
  await staff.call(postsApi.createPost, { params, body: { title: 'Season opens' } });
  const page = await openApp({ leagueId: league.id, user: staff });
  await page.getByText('Season opens').waitFor({ state: 'attached' });

  const countFrameRequests = () =>
    page.evaluate(async () => {
      const firstId = requestAnimationFrame(() => undefined);
      await new Promise((resolve) => setTimeout(resolve, 500));
      return requestAnimationFrame(() => undefined) - firstId - 1;
    });
  await expect.poll(countFrameRequests).toBe(0);
});

test('the last of several quick tab taps wins, and Back returns to Games', async ({ openApp, backend }) => {
  const { league } = await createTestLeague(backend);
  const page = await openApp({ leagueId: league.id });
  const tabBar = page.getByRole('tablist', { name: 'Main' });
  const selectedTab = tabBar.getByRole('tab', { selected: true });
  await expect(page).toHaveURL(/\/games$/);

  await tabBar.getByRole('tab').evaluateAll(async (tabs) => {
    for (const index of [1, 0, 4, 2, 3]) {
      tabs[index].click();
      await new Promise(requestAnimationFrame);
    }
  });
  await expect(page).toHaveURL(/\/teams$/);
  await expect(selectedTab).toHaveAccessibleName('Teams');
  await expect(getVisibleText(page, 'Alpha')).toBeVisible();

  await page.goBack();
  await expect(selectedTab).toHaveAccessibleName('Games');
});

test('after a cold-start link, every tab opens and the tabs are mounted once', async ({ openApp, backend }) => {
  const { league, addGame } = await createTestLeague(backend);
  const page = await openApp({ leagueId: league.id, path: `/game/${(await addGame('Alpha', 'Bravo')).id}` });
  for (const name of ['Standings', 'Games', 'Following', 'Teams', 'Content', 'Games']) {
    await openTab(page, name);
    await expect(page).toHaveURL(`/${name.toLowerCase()}`);
  }
  await expect(page.getByLabel('Alpha vs Bravo')).toHaveCount(1);
});
