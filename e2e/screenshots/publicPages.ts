import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { gamesApi } from '@homestand/domain/api/games';
import { invitationsApi } from '@homestand/domain/api/invitations';
import { leaguesApi } from '@homestand/domain/api/leagues';
import { statisticsApi } from '@homestand/domain/api/statistics';
import { createTestLeague } from '../support/fixtures.ts';
import { captureScreen, test } from '../support/screenshots.ts';
import { routeYouTube, waitForPlayer } from '../support/youtube.ts';

const LAPTOP = { width: 1100, height: 760 };
const PREVIEW_SIZE = { width: 600, height: 315 };
const PREVIEW_COLUMN_COUNT = 3;

async function listPagePaths(demo, backend) {
  async function findGame(sport, predicate) {
    const params = { leagueId: demo.getLeague(sport).league.id };
    return (await demo.fan.call(gamesApi.listLeagueGames, { params })).games.find(predicate);
  }
  const isRecorded = (game) => game.status === 'final' && game.videoIds.length > 0;
  const { id, leagueId, homeTeamId: teamId } = await findGame('football', isRecorded);
  const { tables } = await demo.fan.call(statisticsApi.getLeaders, { params: { leagueId } });
  const invitation = await demo.staff.call(invitationsApi.createTeamInvitation, {
    params: { teamId },
    body: { role: 'captain' },
  });
  const teamNames = ['Asociación Deportiva Atlético San Martín de los Andes U17', '<b>"A&B"</b>'];
  const { addResult } = await createTestLeague(backend, { sport: 'basketball', teamNames });
  const { leagues } = await demo.fan.call(leaguesApi.searchLeagues, { query: { sport: 'jiujitsu' } });
  return {
    home: '/',
    bracket: `/league/${leagues[0].id}/bracket`,
    final: `/game/${id}`,
    scheduled: `/game/${(await findGame('basketball', (game) => game.matchday === 9)).id}`,
    baseball: `/game/${(await findGame('baseball', isRecorded)).id}`,
    'long-names': `/game/${(await addResult(...teamNames, 104, 112)).id}`,
    team: `/team/${teamId}`,
    player: `/player/${tables[0].rows[0].player.id}`,
    league: `/league/${leagueId}`,
    standings: `/league/${leagueId}/standings`,
    leaders: `/league/${leagueId}/leaders`,
    invitation: new URL(invitation.url).pathname,
    'not-found': `/game/${randomUUID()}`,
    live: `/game/${(await findGame('football', (game) => game.status === 'live')).id}`,
  };
}

/** Writes all preview images, at half size, as one grid. */
async function writePreviewGrid(images) {
  const [cellWidth, cellHeight] = [PREVIEW_SIZE.width + 10, PREVIEW_SIZE.height + 10];
  const layers = await Promise.all(
    images.map(async (image, index) => ({
      input: await sharp(image).resize(PREVIEW_SIZE).toBuffer(),
      left: (index % PREVIEW_COLUMN_COUNT) * cellWidth,
      top: Math.floor(index / PREVIEW_COLUMN_COUNT) * cellHeight,
    })),
  );
  const create = {
    width: PREVIEW_COLUMN_COUNT * cellWidth,
    height: layers.at(-1).top + cellHeight,
    channels: 3,
    background: '#808080',
  };
  await sharp({ create }).composite(layers).toFile('screenshots/page-previews.png');
}

test('public pages and their preview images', async ({ page, demo, backend }) => {
  test.slow();
  await routeYouTube(page);
  const images = [];
  for (const [name, path] of Object.entries(await listPagePaths(demo, backend))) {
    await page.goto(backend.url + path);
    await captureScreen(page, `page-${name}`);
    if (['final', 'team', 'standings'].includes(name)) await captureScreen(page, `page-${name}-laptop`, [LAPTOP]);
    for (const tag of await page.locator('[property="og:image"]').all()) {
      images.push(await (await page.request.get(await tag.getAttribute('content'))).body());
    }
  }
  await writePreviewGrid(images);
  await page.getByRole('link', { name: /^Play/ }).first().click();
  await waitForPlayer(page);
  await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
  await captureScreen(page, 'page-playing');
});

test('share buttons in the app', async ({ openApp, demo, backend }) => {
  const paths = await listPagePaths(demo, backend);
  for (const name of ['team', 'standings', 'leaders']) {
    const page = await openApp({ path: paths[name], user: demo.staff });
    await page.getByRole('button', { name: `Share ${name}` }).waitFor();
    await captureScreen(page, `share-${name}`);
  }
});
