import { storiesApi } from '@homestand/domain/api/stories';
import { drawFloodlitField } from '../../dev/demo/drawArtwork.ts';
import { createTestGroup } from '../../server/test/support/pickup.ts';
import { chooseImage } from '../support/images.ts';
import { captureScreen, test } from '../support/screenshots.ts';

test('stories row, viewer and composer', async ({ openApp, demo }) => {
  const page = await openApp({ leagueId: demo.getLeague('football').league.id, user: demo.fan });
  const getButton = (name) => page.getByRole('button', { name });
  await getButton('Stories by @marta_ibanez').waitFor();
  await captureScreen(page, 'stories-row');

  await getButton('Stories by @marta_ibanez').click();
  await getButton('Pause').click();
  await captureScreen(page, 'stories-viewer');
  await page.route('**/stories/*/image*', (route) => route.abort());
  await page.getByRole('radio', { name: 'Padel' }).click();
  await getButton('Try again').waitFor();
  await captureScreen(page, 'stories-viewer-error');
  await getButton('Close stories').click();

  await getButton('Post a story').click();
  await getButton('Post story').click();
  await captureScreen(page, 'stories-composer-empty');
  await chooseImage(page, Buffer.from(await (await drawFloodlitField('#f08a4b', '#2e7d32')).arrayBuffer()));
  await page.getByRole('img', { name: 'Your picture' }).waitFor();
  await captureScreen(page, 'stories-composer');
});

test('share sheet', async ({ openApp, demo }) => {
  const { league, games } = demo.getLeague('football');
  const page = await openApp({ path: `/game/${games[0].id}` });
  await page.getByRole('button', { name: 'Share game' }).waitFor();
  await page.keyboard.press('PrintScreen');
  await page.getByRole('img', { name: 'Story image' }).waitFor();
  await captureScreen(page, 'stories-screenshot-prompt');

  await page.goto(`/league/${league.id}/leaders`);
  await page.getByRole('button', { name: 'Share leaders' }).click();
  await captureScreen(page, 'stories-share-leaders');
});

test("a pickup group's stories", async ({ openApp, backend }) => {
  const { group, params, organiser, addMember } = await createTestGroup(backend);
  for (const horizonColor of ['#f08a4b', '#7b5fc0', '#58a4d6']) {
    const member = await addMember(`Member ${horizonColor}`);
    await member.call(storiesApi.createStory, {
      params,
      body: {},
      file: await drawFloodlitField(horizonColor, '#2e7d32'),
    });
  }
  const page = await openApp({ path: `/pickup/${group.id}`, user: organiser });
  await page.getByRole('tab', { name: 'Stories' }).click();
  await page.getByRole('button', { name: 'Stories by' }).first().waitFor();
  await captureScreen(page, 'stories-group');
});
