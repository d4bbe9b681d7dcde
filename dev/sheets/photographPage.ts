import sharp from 'sharp';
import type { Random } from '../demo/random.ts';
import { samplePixel, type GrayImage } from './grayImage.ts';
import { sampleRange } from './Paper.ts';

const WIDTH = 2000;
const HEIGHT = 1500;

export interface PhotoOptions {
  /** Clockwise. Default: random. */
  quarterTurnCount?: number;
  /** The page's width as a share of the photo's. Above 1, the page runs out of the frame. Default: random. */
  pageShare?: number;
}

/** Simulates a phone's JPEG of the page on a table: perspective, curl, a hard shadow, blur and sensor noise. */
export async function photographPage(page: GrayImage, random: Random, options: PhotoOptions = {}): Promise<Buffer> {
  const { quarterTurnCount = random.nextInteger(0, 3), pageShare = sampleRange(random, 0.62, 0.82) } = options;
  const scale = page.width / (WIDTH * pageShare);
  const angle = sampleRange(random, -0.22, 0.22);
  const [cosine, sine] = [Math.cos(angle) * scale, Math.sin(angle) * scale];
  const [tiltX, tiltY] = [sampleRange(random, -0.25, 0.25) / WIDTH, sampleRange(random, -0.25, 0.25) / HEIGHT];
  const curl = sampleRange(random, -16, 16) / page.width ** 2;
  const shadowAngle = sampleRange(random, 0, 2 * Math.PI);
  const [shadowX, shadowY] = [Math.cos(shadowAngle), Math.sin(shadowAngle)];
  const shadow = {
    offset: sampleRange(random, -400, 400),
    softness: sampleRange(random, 20, 160),
    depth: sampleRange(random, 0.1, 0.55),
  };
  const exposure = sampleRange(random, 0.6, 0.95);
  const tableLevel = sampleRange(random, 50, 170);

  const pixels = new Uint8ClampedArray(WIDTH * HEIGHT);
  for (let index = 0; index < pixels.length; index++) {
    const x = (index % WIDTH) - WIDTH / 2;
    const y = Math.floor(index / WIDTH) - HEIGHT / 2;
    const depth = 1 + x * tiltX + y * tiltY;
    const pageX = (x * cosine + y * sine) / depth;
    const pageY = (y * cosine - x * sine) / depth + curl * pageX * pageX;
    const isOnPage = Math.abs(pageX) < page.width / 2 - 1 && Math.abs(pageY) < page.height / 2 - 1;
    const level = isOnPage
      ? samplePixel(page, pageX + page.width / 2, pageY + page.height / 2)
      : tableLevel + 7 * Math.sin((y + x / 6) / 7);
    const shade = Math.min(1, Math.max(0, (x * shadowX + y * shadowY - shadow.offset) / shadow.softness));
    pixels[index] = level * exposure * (1 - shade * shadow.depth);
  }

  const raw = { width: WIDTH, height: HEIGHT, channels: 1 } as const;
  const blurred = await sharp(pixels, { raw })
    .blur(sampleRange(random, 0.6, 1.5))
    .extractChannel(0)
    .raw()
    .toBuffer();
  for (let index = 0; index < pixels.length; index++)
    pixels[index] = (blurred[index] ?? 0) + sampleRange(random, -7, 7);
  return sharp(pixels, { raw })
    .rotate(quarterTurnCount * 90)
    .jpeg({ quality: 80 })
    .toBuffer();
}
