import cv, { type Mat } from '@techstark/opencv-js';
import { getItemAt } from '@homestand/domain/common/collections';
import { PAGE_SIZE } from '@homestand/domain/sheets/sheetLayout';
import { getDistance, listCorners, type Point } from './geometry.ts';
import { computeInk } from './ink.ts';
import { locatePrintedSheet, PIXELS_PER_MM } from './markers.ts';
import {
  computeMat,
  convertToGray,
  createMask,
  CV_FLAGS,
  decodeRgb,
  encodeJpeg,
  findLines,
  fitHomography,
  resizeMat,
} from './opencv.ts';
import { findPageOutline } from './pageOutline.ts';
import type { StraightenedPage } from './SheetReader.ts';

/** The longer edge, in pixels, of a straightened page that has no markers. */
const PAGE_EDGE = 1800;
const SKEW_WORKING_EDGE = 900;
const SKEW_LINE_COUNT = 15;

function warpPhoto(photo: Mat, homography: Mat, width: number, height: number): Promise<Buffer> {
  const size = new cv.Size(Math.ceil(width), Math.ceil(height));
  return encodeJpeg(
    computeMat((output) =>
      cv.warpPerspective(photo, output, homography, size, CV_FLAGS.INTER_LINEAR, CV_FLAGS.BORDER_REPLICATE),
    ),
  );
}

/** The median direction of the strongest rules and text lines, in radians from the nearest axis. */
function measureSkewAngle(gray: Mat): number {
  const scale = SKEW_WORKING_EDGE / Math.max(gray.cols, gray.rows);
  const mask = createMask(computeInk(resizeMat(gray, gray.cols * scale, gray.rows * scale)), 35);
  const angles = findLines(mask, SKEW_WORKING_EDGE / 8)
    .slice(0, SKEW_LINE_COUNT)
    .map(({ angle }) => ((angle + Math.PI / 4) % (Math.PI / 2)) - Math.PI / 4)
    .sort((first, second) => first - second);
  return angles[Math.floor(angles.length / 2)] ?? 0;
}

/** The smallest rectangle at `angle` that contains the whole photo. */
function getRotatedFrame({ cols, rows }: Mat, angle: number): Point[] {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const width = cols * cosine + rows * Math.abs(sine);
  const height = rows * cosine + cols * Math.abs(sine);
  return listCorners({ x: -width / 2, y: -height / 2, width, height }).map(({ x, y }) => ({
    x: cols / 2 + x * cosine - y * sine,
    y: rows / 2 + x * sine + y * cosine,
  }));
}

/** Straightens by the printed markers, else by the page's outline, else by rotation alone. */
export async function straightenPhoto(encodedPhoto: Buffer): Promise<StraightenedPage> {
  const photo = await decodeRgb(encodedPhoto);
  const gray = convertToGray(photo);
  const sheet = locatePrintedSheet(gray);
  if (sheet?.isGridVisible) {
    const image = await warpPhoto(
      photo,
      sheet.homography,
      PAGE_SIZE.width * PIXELS_PER_MM,
      PAGE_SIZE.height * PIXELS_PER_MM,
    );
    return { image, kind: 'printedSheet' };
  }

  const corners = findPageOutline(gray) ?? getRotatedFrame(gray, measureSkewAngle(gray));
  const measureEdge = (index: number): number =>
    getDistance(getItemAt(corners, index), getItemAt(corners, (index + 1) % 4));
  const aspectRatio = (measureEdge(0) + measureEdge(2)) / (measureEdge(1) + measureEdge(3));
  const [width, height] = [PAGE_EDGE * Math.min(1, aspectRatio), PAGE_EDGE / Math.max(1, aspectRatio)];
  const homography = fitHomography(corners, listCorners({ x: 0, y: 0, width, height }));
  return { image: await warpPhoto(photo, homography, width, height), kind: sheet ? 'croppedSheet' : 'other' };
}
