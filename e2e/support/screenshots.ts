import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { loadDemoData } from '../../dev/demo/loadDemoData.ts';
import { setFontScale } from './accessibility/fontScale.ts';
import { test as base } from './fixtures.ts';

const OUTPUT_DIRECTORY = 'screenshots';
const GAP = 12;
const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

export const test = base.extend({
  demo: [async ({ backend }, provide) => provide(await loadDemoData(backend)), { scope: 'worker', timeout: 300_000 }],
});

const THEME_VARIANTS = {
  values: ['light', 'dark'],
  initialValue: 'light',
  applyValue: (page, colorScheme) => page.emulateMedia({ colorScheme }),
};
const FONT_SCALE_VARIANTS = { values: [1.3, 2], initialValue: 1, applyValue: setFontScale };

async function captureViewports(page, name, viewports, variants = THEME_VARIANTS) {
  const initialViewport = page.viewportSize();
  const layers = [];
  let left = 0;
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const value of variants.values) {
      await variants.applyValue(page, value);
      // Lists and sheets measure themselves over several frames.
      await page.waitForTimeout(350);
      layers.push({ input: await page.screenshot(), left, top: 0 });
      left += viewport.width + GAP;
    }
  }
  await page.setViewportSize(initialViewport);
  await variants.applyValue(page, variants.initialValue);

  const height = Math.max(...viewports.map((viewport) => viewport.height));
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width: left - GAP, height, channels: 3, background: '#808080' } })
    .composite(layers)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

/** Converts a screen name such as "/team/[teamId] Roster" to "team-teamId-Roster", prefixed with `login`. */
export function getScreenFileName(screenName, login = '') {
  return `${login} ${screenName}`.match(/\w+/g)?.join('-') ?? 'index';
}

/** Writes screenshots/large-text-<name>.png: the current screen on both phones, at font scales 1.3 and 2. */
export function captureLargeText(page, name) {
  return captureViewports(page, `large-text-${name}`, [LARGE_PHONE, SMALL_PHONE], FONT_SCALE_VARIANTS);
}

/**
 * Writes screenshots/<name>.png: the current screen at each viewport, light and dark, side by side.
 * Without `viewports` it captures both phones, and the tablet as <name>-tablet.png, which keeps each file legible.
 */
export async function captureScreen(page, name, viewports) {
  await captureViewports(page, name, viewports ?? [LARGE_PHONE, SMALL_PHONE]);
  if (!viewports) await captureViewports(page, `${name}-tablet`, [TABLET]);
}
