import { expect } from '@playwright/test';

export function getButton(page, name) {
  return page.getByRole('button', { name });
}

export async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

export function confirmDialog(page, name) {
  return getButton(page.getByRole('alertdialog'), name).click();
}

export async function pickOption(page, fieldName, optionName) {
  await getButton(page, fieldName).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
