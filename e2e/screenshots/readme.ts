import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { openTab } from '../support/actions.ts';
import { test } from '../support/screenshots.ts';

/** Outlasts the "Updated" toast. */
const SETTLE_DELAY_MS = 4_000;

test("the README's picture, to be copied to docs/screens.png", async ({ openApp, demo }) => {
  const leagueId = demo.getLeague('football').league.id;
  const tiles = [];
  async function addTile(page, colorScheme) {
    await page.emulateMedia({ colorScheme });
    await page.getByRole('button').first().waitFor();
    await page.waitForTimeout(SETTLE_DELAY_MS);
    tiles.push(await page.screenshot());
  }

  await addTile(await openApp(), 'light');
  const page = await openApp({ leagueId, user: demo.fan });
  await addTile(page, 'dark');
  await openTab(page, 'Standings');
  await addTile(page, 'light');
  await openTab(page, 'Games');
  await page
    .getByRole('button', { name: /has video/ })
    .first()
    .click();
  await addTile(page, 'dark');
  await mkdir('screenshots', { recursive: true });
  await sharp(tiles, { join: { across: tiles.length, shim: 8, background: '#808080' } }).toFile(
    'screenshots/screens.png',
  );
});
