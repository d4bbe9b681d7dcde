import cv, { type Mat } from '@techstark/opencv-js';
import type { Rectangle } from '@homestand/domain/sheets/sheet';
import { applyMorphology, computeMat, trackAllocation } from './opencv.ts';

/** In pixels. It must exceed the widest pen stroke. */
const BACKGROUND_KERNEL_SIZE = 31;

export interface Component extends Rectangle {
  /** Its value in the label matrix. */
  label: number;
  pixelCount: number;
}

/** Darkness relative to the paper around each pixel, which cancels shadows: 0 is paper and 255 is black. */
export function computeInk(gray: Mat): Mat {
  const blurImage = (size: number): Mat =>
    computeMat((output) => cv.GaussianBlur(gray, output, new cv.Size(size, size), 0));
  const paper = applyMorphology(blurImage(7), 'MORPH_CLOSE', BACKGROUND_KERNEL_SIZE);
  const ink = computeMat((output) => cv.divide(blurImage(3), paper, output, 255));
  cv.bitwise_not(ink, ink);
  return ink;
}

export function getPeakValue({ data }: Mat): number {
  return data.reduce((peak, value) => Math.max(peak, value), 0);
}

/** The connected components of `mask`, without the background. */
export function findComponents(mask: Mat): { components: Component[]; labels: Mat } {
  const statistics = trackAllocation(new cv.Mat());
  const labels = computeMat((output) =>
    cv.connectedComponentsWithStats(mask, output, statistics, trackAllocation(new cv.Mat())),
  );
  const { data32S, rows, cols } = statistics;
  const components = Array.from({ length: rows }, (_value, label) => {
    const [x = 0, y = 0, width = 0, height = 0, pixelCount = 0] = data32S.subarray(label * cols);
    return { label, x, y, width, height, pixelCount };
  });
  return { components: components.slice(1), labels };
}
