import { expect } from '@playwright/test';

/** Picks the 15th, which gives the start time its default. */
export async function pickDateNextMonth(page) {
  await page.getByRole('button', { name: /^Date/ }).click();
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('radio', { name: /^15 / }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
