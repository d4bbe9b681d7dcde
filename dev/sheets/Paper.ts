import { PDFiumLibrary } from '@hyzyla/pdfium';
import type { Rectangle } from '@homestand/domain/sheets/sheet';
import { getCenter, padRectangle, scaleRectangle } from '@homestand/server/sheetReader/geometry';
import type { Random } from '../demo/random.ts';
import type { DigitSet } from './digitSets.ts';
import { samplePixel, type GrayImage } from './grayImage.ts';

const PIXELS_PER_MM = 6;

let pdfium: Promise<PDFiumLibrary> | undefined;

export function sampleRange(random: Random, minimum: number, maximum: number): number {
  return minimum + random.nextFloat() * (maximum - minimum);
}

export async function renderPdfPages(pdf: Uint8Array): Promise<GrayImage[]> {
  const document = await (await (pdfium ??= PDFiumLibrary.init())).loadDocument(pdf);
  const images: GrayImage[] = [];
  for (const page of document.pages()) {
    const { data, width, height } = await page.render({ scale: (PIXELS_PER_MM * 25.4) / 72, render: 'bitmap' });
    const pixels = new Uint8Array(width * height);
    for (let index = 0; index < pixels.length; index++) pixels[index] = data[index * 4] ?? 0;
    images.push({ pixels, width, height });
  }
  document.destroy();
  return images;
}

/** A printed page and one pen. Regions are in millimetres. */
export class Paper {
  readonly image: GrayImage;
  private readonly digitSet: DigitSet;
  private readonly random: Random;
  private readonly inkOpacity: number;
  /** Ink below this level is dropped, which thins a marker's stroke towards a ballpoint's. */
  private readonly inkCutoff: number;

  constructor(image: GrayImage, digitSet: DigitSet, random: Random) {
    this.image = image;
    this.digitSet = digitSet;
    this.random = random;
    this.inkOpacity = sampleRange(random, 0.55, 0.95);
    this.inkCutoff = sampleRange(random, 0.15, 0.55);
  }

  /** Writes a random sample of `digit`, off centre and at a varying size. */
  writeDigit(digit: number, box: Rectangle): void {
    const { random } = this;
    const { pixels, size, inkSize } = random.pickItem(this.digitSet.get(digit) ?? []);
    const sample = { pixels, width: size, height: size };
    const scale = inkSize / (Math.min(box.height, box.width * 1.25) * sampleRange(random, 0.55, 0.85));
    const [offsetX, offsetY] = [
      box.width * sampleRange(random, -0.1, 0.1),
      box.height * sampleRange(random, -0.1, 0.1),
    ];
    this.applyInk(box, (x, y) => {
      const level =
        samplePixel(sample, (x - offsetX) * scale + (size - 1) / 2, (y - offsetY) * scale + (size - 1) / 2) / 255;
      return (level - this.inkCutoff) * 3;
    });
  }

  strikeThrough(region: Rectangle): void {
    const slope = (sampleRange(this.random, -0.5, 0.5) * region.height) / region.width;
    this.applyInk(region, (x, y) => (Math.abs(x) < region.width / 2 ? (0.5 - Math.abs(y - x * slope)) * 4 : 0));
  }

  /** getCoverage takes millimetres from the region's centre. Its result is clamped to [0, 1]. */
  private applyInk(region: Rectangle, getCoverage: (x: number, y: number) => number): void {
    const { pixels, width } = this.image;
    const center = getCenter(region);
    const bounds = scaleRectangle(padRectangle(region, 3), PIXELS_PER_MM);
    for (let y = Math.round(bounds.y); y < bounds.y + bounds.height; y++) {
      for (let x = Math.round(bounds.x); x < bounds.x + bounds.width; x++) {
        const coverage = Math.min(
          1,
          Math.max(0, getCoverage(x / PIXELS_PER_MM - center.x, y / PIXELS_PER_MM - center.y)),
        );
        pixels[y * width + x] = (pixels[y * width + x] ?? 0) * (1 - coverage * this.inkOpacity);
      }
    }
  }
}
