import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const BRAND_DIRECTORY = path.resolve(import.meta.dirname, '../../mobile/assets/brand');
const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, '../../server/browser/brand');
const ICON_SIZE = 1024;
const TRANSPARENT = '#00000000';

function renderSource(fileName: string, height: number): Promise<Buffer> {
  return sharp(path.join(SOURCE_DIRECTORY, fileName)).resize({ height }).toBuffer();
}

function createCanvas(width: number, height: number, background: string): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function createIcon(markHeight: number, background: string): Promise<Sharp> {
  const input = await renderSource('mark.svg', markHeight);
  const { width } = await sharp(input).metadata();
  // The pennant is visually light, so the mark sits above the geometric centre.
  const top = Math.round(ICON_SIZE / 2 - markHeight * 0.54);
  return createCanvas(ICON_SIZE, ICON_SIZE, background).composite([
    { input, top, left: Math.round((ICON_SIZE - width) / 2) },
  ]);
}

async function createWordmark(): Promise<Sharp> {
  return createCanvas(1056, 264, TRANSPARENT).composite([
    { input: await renderSource('mark.svg', 264), gravity: 'southwest' },
    { input: await renderSource('lettering.svg', 136), gravity: 'southeast' },
  ]);
}

const imagesByFileName = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': (await createIcon(700, '#1d1d1d')).removeAlpha(),
  // Android may mask everything outside the central circle, 66/108 of the width.
  'adaptive-icon.png': await createIcon(500, TRANSPARENT),
  'splash.png': await createIcon(720, TRANSPARENT),
  // Android draws only this icon's alpha channel. A resource name cannot contain a hyphen.
  'notification_icon.png': createCanvas(96, 96, TRANSPARENT).composite([{ input: await renderSource('mark.svg', 88) }]),
  'wordmark.png': await createWordmark(),
};

for (const [fileName, image] of Object.entries(imagesByFileName)) {
  await image.png({ compressionLevel: 9 }).toFile(path.join(BRAND_DIRECTORY, fileName));
  console.log(`Wrote mobile/assets/brand/${fileName}`);
}
