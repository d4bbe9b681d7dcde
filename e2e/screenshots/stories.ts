import { drawFloodlitField } from '../../dev/demo/drawArtwork.ts';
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
