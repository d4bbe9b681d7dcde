import { expect } from '@playwright/test';
import { findSignInCode } from '../../dev/backend/mailbox.ts';

/** Covered screens and other tabs stay in the DOM, so text is matched on the visible screen only. */
export function getVisibleText(page, text, options = {}) {
  return page.getByText(text, options).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

export function getOfflineBar(page) {
  return page.getByText('Offline · showing saved data');
}

export async function openTab(page, name) {
  await page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).click();
}

/** For a list that loads pages as it scrolls. The pointer must be over the list. */
export async function scrollUntilVisible(locator, deltaY) {
  await expect(async () => {
    await locator.page().mouse.wheel(0, deltaY);
    await expect(locator).toBeInViewport({ timeout: 300 });
  }).toPass();
}

/** Completes the sign-in form that is on screen. */
export async function submitSignInForm(page, backend, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const codeInput = page.getByRole('textbox', { name: 'Code', exact: true });
  await codeInput.waitFor();
  await codeInput.fill(findSignInCode(backend.mailbox.messages, email));
  await expect(codeInput).toBeHidden();
}
