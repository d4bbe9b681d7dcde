import { readFile } from 'node:fs/promises';
import { STORY_DESIGNS } from '@homestand/domain/storyImages/storyImage';

/** Opens the share sheet of each subject and returns PNG files: three designs for each in turn. */
export async function downloadStoryImages(page, leagueId, gameId, subjectNames = ['game', 'standings', 'leaders']) {
  const files = [];
  for (const subjectName of subjectNames) {
    const isMedals = subjectName === 'medals';
    await page.goto(
      subjectName === 'game' ? `/game/${gameId}` : `/league/${leagueId}/${isMedals ? 'standings' : subjectName}`,
    );
    if (isMedals) await page.getByRole('radio', { name: 'Medal table' }).click();
    await page
      .getByRole('button', { name: subjectName === 'game' ? /^Share (game|match|bout)$/ : `Share ${subjectName}` })
      .click();
    for (const design of STORY_DESIGNS) {
      await page.getByRole('radio', { name: design }).click();
      const download = page.waitForEvent('download');
      await page.getByRole('button', { name: 'Share image' }).click();
      files.push(await readFile(await (await download).path()));
    }
  }
  return files;
}
