export async function chooseFile(page, name, content) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await fileChooserPromise
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function previewCells(page, text) {
  await page.getByRole('radio', { name: 'Paste cells' }).click();
  await page.getByRole('textbox', { name: 'Cells' }).fill(text);
  await page.getByRole('button', { name: 'Preview' }).click();
}

export async function chooseOption(page, label, optionName) {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  const options = page.getByRole('radiogroup', { name: label, exact: true });
  await options.getByRole('radio', { name: optionName }).click();
  await options.waitFor({ state: 'hidden' });
}
