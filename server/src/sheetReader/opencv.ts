import cv, { type Mat } from '@techstark/opencv-js';
import sharp from 'sharp';
import type { Rectangle } from '@homestand/domain/sheets/sheet';
import type { Line, Point } from './geometry.ts';

/** OpenCV's enum values, which the package declares as `any`. */
export const CV_FLAGS = cv as unknown as Record<Extract<keyof typeof cv, Uppercase<string>>, number>;

const initialization = new Promise<void>((resolve) => (cv.onRuntimeInitialized = resolve));
const allocations: { delete(): void }[] = [];

/** OpenCV's objects are not garbage-collected. Those passed here are freed when runWithOpenCv ends. */
export function trackAllocation<Allocation extends { delete(): void }>(allocation: Allocation): Allocation {
  allocations.push(allocation);
  return allocation;
}

/** Calls must not overlap. */
export async function runWithOpenCv<Result>(callback: () => Promise<Result>): Promise<Result> {
  await initialization;
  return callback().finally(() => allocations.splice(0).forEach((allocation) => allocation.delete()));
}

/** Returns the matrix that `writeOutput` fills. */
export function computeMat(writeOutput: (output: Mat) => unknown): Mat {
  const output = trackAllocation(new cv.Mat());
  writeOutput(output);
  return output;
}

export function createPointMat(points: Point[]): Mat {
  return trackAllocation(
    cv.matFromArray(
      points.length,
      1,
      cv.CV_32FC2,
      points.flatMap(({ x, y }) => [x, y]),
    ),
  );
}

/** `coordinates` alternates x and y. */
export function listPoints(coordinates: Float32Array | Int32Array): Point[] {
  return Array.from({ length: coordinates.length / 2 }, (_value, index) => ({
    x: coordinates[index * 2] ?? 0,
    y: coordinates[index * 2 + 1] ?? 0,
  }));
}

export async function decodeRgb(image: Buffer): Promise<Mat> {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const mat = trackAllocation(new cv.Mat(info.height, info.width, cv.CV_8UC3));
  mat.data.set(data);
  return mat;
}

export function encodeJpeg({ data, cols, rows }: Mat): Promise<Buffer> {
  return sharp(Buffer.from(data), { raw: { width: cols, height: rows, channels: 3 } })
    .jpeg({ quality: 90 })
    .toBuffer();
}

export function convertToGray(rgb: Mat): Mat {
  return computeMat((output) => cv.cvtColor(rgb, output, CV_FLAGS.COLOR_RGB2GRAY));
}

export function resizeMat(source: Mat, width: number, height: number): Mat {
  const size = new cv.Size(Math.max(1, Math.round(width)), Math.max(1, Math.round(height)));
  return computeMat((output) =>
    cv.resize(source, output, size, 0, 0, width < source.cols ? CV_FLAGS.INTER_AREA : CV_FLAGS.INTER_LINEAR),
  );
}

/** Returns a copy of the part of `region` that lies in `source`. */
export function cropMat(source: Mat, region: Rectangle): Mat {
  const clampValue = (value: number, minimum: number, maximum: number): number =>
    Math.min(Math.max(Math.round(value), minimum), maximum);
  const left = clampValue(region.x, 0, source.cols - 1);
  const top = clampValue(region.y, 0, source.rows - 1);
  const right = clampValue(region.x + region.width, left + 1, source.cols);
  const bottom = clampValue(region.y + region.height, top + 1, source.rows);
  const view = trackAllocation(source.roi(new cv.Rect(left, top, right - left, bottom - top)));
  return computeMat((output) => view.copyTo(output));
}

/** Turns clockwise. */
export function rotateMat(source: Mat, quarterTurnCount: number): Mat {
  const code = [undefined, CV_FLAGS.ROTATE_90_CLOCKWISE, CV_FLAGS.ROTATE_180, CV_FLAGS.ROTATE_90_COUNTERCLOCKWISE][
    quarterTurnCount % 4
  ];
  return code === undefined ? source : computeMat((output) => cv.rotate(source, output, code));
}

export function applyMorphology(
  source: Mat,
  operation: 'MORPH_OPEN' | 'MORPH_CLOSE' | 'MORPH_DILATE',
  width: number,
  height = width,
): Mat {
  const kernel = trackAllocation(cv.getStructuringElement(CV_FLAGS.MORPH_RECT, new cv.Size(width, height)));
  return computeMat((output) => cv.morphologyEx(source, output, CV_FLAGS[operation], kernel));
}

/** 255 where `source` exceeds `threshold`, and 0 elsewhere. */
export function createMask(source: Mat, threshold: number): Mat {
  return computeMat((output) => cv.threshold(source, output, threshold, 255, CV_FLAGS.THRESH_BINARY));
}

/** Maps sourcePoints to targetPoints by least squares. It needs four pairs or more. */
export function fitHomography(sourcePoints: Point[], targetPoints: Point[]): Mat {
  return trackAllocation(cv.findHomography(createPointMat(sourcePoints), createPointMat(targetPoints)));
}

/** The strongest first. */
export function findLines(mask: Mat, minPixelCount: number): Line[] {
  const lines = computeMat((output) => cv.HoughLines(mask, output, 1, Math.PI / 720, minPixelCount));
  return listPoints(lines.data32F).map(({ x, y }) => ({ distance: x, angle: y }));
}
