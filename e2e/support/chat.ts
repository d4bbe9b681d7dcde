import { expect } from '@playwright/test';

export function getBubble(page, text) {
  return page.getByRole('button', { name: `: ${text}, ` });
}

export async function longPressMessage(page, text) {
  await getBubble(page, text).hover();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'Copy text' })).toBeVisible();
  await page.mouse.up();
}

export async function submitMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
