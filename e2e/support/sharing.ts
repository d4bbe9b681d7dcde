import { expect } from '@playwright/test';
import { isStorySubject } from '@homestand/domain/storyImages/listStoryImages';

export function recordShares(page) {
  return page.addInitScript(() => {
    navigator.share = async (data) => void (window.lastShare = data);
  });
}

/** Taps the share button and returns the message and the link's path. */
export async function shareSubject(page, subjectName) {
  await page.getByRole('button', { name: `Share ${subjectName}` }).click();
  if (isStorySubject({ type: subjectName })) {
    await page.getByRole('button', { name: 'Share link' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  const { text, url } = await page.evaluate(() => window.lastShare);
  expect(new URL(url).origin).toBe(page.network.url);
  return { text, path: url.slice(page.network.url.length) };
}
