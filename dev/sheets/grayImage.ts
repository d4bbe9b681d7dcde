export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

function getPixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  return x < 0 || y < 0 || x >= width || y >= height ? 0 : (pixels[y * width + x] ?? 0);
}

/** Bilinear. The image is 0 outside its bounds. */
export function samplePixel(image: GrayImage, x: number, y: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const weightX = x - left;
  const upper = getPixel(image, left, top) * (1 - weightX) + getPixel(image, left + 1, top) * weightX;
  const lower = getPixel(image, left, top + 1) * (1 - weightX) + getPixel(image, left + 1, top + 1) * weightX;
  return upper + (lower - upper) * (y - top);
}
