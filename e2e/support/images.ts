/** Picks `buffer` from the library of the image field on screen. */
export async function chooseImage(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library' }).click();
  await (await fileChooser).setFiles({ name: 'picture.png', mimeType: 'image/png', buffer });
}
