import { expect } from '@playwright/test';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getButtonContaining(scope, name) {
  return scope.getByRole('button', { name });
}

export async function pressButtons(page, ...names) {
  for (const name of names) await getButtonContaining(page, name).click();
}

export function confirmDialog(page, name) {
  return getButtonContaining(page.getByRole('alertdialog'), name).click();
}

export async function pickOption(page, fieldName, optionName) {
  await getButtonContaining(page, fieldName).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
