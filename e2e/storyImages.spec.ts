import sharp from 'sharp';
import { sponsorImageApi, sponsorsApi } from '@homestand/domain/api/sponsors';
import { storiesApi } from '@homestand/domain/api/stories';
import { createSolidImage } from '../server/test/support/stories.ts';
import { createEmail, createTestLeague, expect, test } from './support/fixtures.ts';
import { downloadStoryImages } from './support/storyImages.ts';

/** No design and no team has this colour. */
const SPONSOR_COLOR = { r: 0, g: 255, b: 255 };

async function createSponsoredLeague(backend) {
  const { league, staff, params, teams, addPlayer, addResult } = await createTestLeague(backend);
  const sponsor = await staff.call(sponsorsApi.createSponsor, { params, body: { name: 'Corner Bakery' } });
  const file = new Blob([await createSolidImage(SPONSOR_COLOR, 800, 200).png().toBuffer()]);
  await staff.call(sponsorImageApi.uploadImage, { params: { ...params, sponsorId: sponsor.id }, file });
  const statLines = [
    { playerId: (await addPlayer('Alpha', 'Ana Ruiz')).id, teamId: teams.Alpha.id, stats: { goals: 2 } },
  ];
  return { leagueId: league.id, params, game: await addResult('Alpha', 'Bravo', 2, 0, { statLines }) };
}

async function expectSponsoredStoryImage(file) {
  const { data, info } = await sharp(file).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  expect([info.width, info.height]).toEqual([1080, 1920]);
  let sponsorPixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 3) {
    if (data[offset] < 16 && data[offset + 1] > 240 && data[offset + 2] > 240) sponsorPixelCount++;
  }
  expect(sponsorPixelCount).toBeGreaterThan(400 * 100);
}

test('all nine story images are 1080 x 1920 PNG files that show the sponsor', async ({ openApp, backend }) => {
  const { leagueId, game } = await createSponsoredLeague(backend);
  const files = await downloadStoryImages(await openApp({ leagueId }), leagueId, game.id);
  expect(new Set(files.map((file) => file.toString('base64'))).size).toBe(9);
  for (const file of files) {
    expect((await sharp(file).metadata()).format).toBe('png');
    await expectSponsoredStoryImage(file);
  }
});

test('a screenshot of a game prompts for a story, which is posted after a username and the terms', async ({
  openApp,
  backend,
}) => {
  const { leagueId, params, game } = await createSponsoredLeague(backend);
  const user = await backend.signIn(createEmail());
  const page = await openApp({ path: `/game/${game.id}`, leagueId, user });
  await page.getByRole('button', { name: 'Share game' }).waitFor();
  await page.keyboard.press('PrintScreen');
  const prompt = page.getByRole('dialog', { name: 'Make a story?' });
  await prompt.getByRole('button', { name: 'Post as story' }).click();
  await page.getByRole('textbox', { name: 'Username' }).fill('first_post');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: /accept|agree/i }).click();
  await expect(page.getByText('Story posted')).toBeVisible();
  await expect(prompt).toBeHidden();

  const [story] = (await user.call(storiesApi.listStories, { params })).stories;
  await expectSponsoredStoryImage(await (await fetch(backend.url + story.imageUrl)).arrayBuffer());

  await page.getByRole('link', { name: 'Alpha', exact: true }).first().click();
  await page.getByRole('button', { name: 'Share team' }).waitFor();
  await page.keyboard.press('PrintScreen');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(prompt).toBeHidden();
  await user.call(storiesApi.deleteStory, { params: { storyId: story.id } });
});
