import cv, { type Mat } from '@techstark/opencv-js';
import { groupBy } from '@homestand/domain/common/collections';
import type { Rectangle } from '@homestand/domain/sheets/sheet';
import { containsPoint, getBoundingBox, getCenter, getHorizontalOverlap, getVerticalOverlap } from '../geometry.ts';
import { findComponents } from '../ink.ts';
import { applyMorphology, computeMat, createMask, CV_FLAGS, trackAllocation } from '../opencv.ts';

// Lengths are pixels of a straightened page. Ink values are on the scale of computeInk.
const MIN_RULE_INK = 24;
const MIN_TEXT_INK = 38;
const MIN_RULE_LENGTH = 131;
const MAX_RULE_THICKNESS = 13;
const MIN_THIN_RUN_LENGTH = 25;
const MIN_CELL_EDGE = 28;
const MIN_CELL_AREA = 2_000;
/** A cell fills its bounding rectangle; the hole of a handwritten 0 fills about 0.79 of it. */
const MIN_CELL_FILL = 0.88;
const CELL_BORDER_WIDTH = 11;
const MIN_TEXT_HEIGHT = 12;
const MAX_TEXT_HEIGHT = 180;
/** Blur joins the letters of a word into one mark. */
const MAX_MARK_LENGTH = 450;
/** A photo with more marks than this is a texture. The largest are kept. */
const MAX_MARK_COUNT = 4_000;

/** A word, a phrase or a number. */
export interface TextBlock extends Rectangle {
  /** Its connected components. */
  marks: Rectangle[];
}

export interface SegmentedPage {
  /** The ink without rules and cell borders. */
  textInk: Mat;
  marks: Rectangle[];
  /** The smallest first. */
  cells: Rectangle[];
}

/** Erases the border of each enclosed rectangle of `mask` from textInk, and returns the rectangles. */
function eraseCellBorders(mask: Mat, textInk: Mat): Rectangle[] {
  const contours = trackAllocation(new cv.MatVector());
  const hierarchy = computeMat((output) =>
    cv.findContours(mask, contours, output, CV_FLAGS.RETR_CCOMP, CV_FLAGS.CHAIN_APPROX_SIMPLE),
  );
  const borders = trackAllocation(new cv.MatVector());
  const cells: Rectangle[] = [];
  for (let index = 0; index < contours.size(); index++) {
    const isHole = hierarchy.data32S[index * 4 + 3] !== -1;
    if (!isHole) continue;
    const hull = computeMat((output) => cv.convexHull(trackAllocation(contours.get(index)), output));
    const { width, height } = cv.minAreaRect(hull).size;
    if (Math.min(width, height) < MIN_CELL_EDGE) continue;
    if (cv.contourArea(hull) < Math.max(MIN_CELL_AREA, width * height * MIN_CELL_FILL)) continue;
    borders.push_back(hull);
    cells.push(cv.boundingRect(hull));
  }
  cv.drawContours(textInk, borders, -1, new cv.Scalar(0), CELL_BORDER_WIDTH);
  return cells.sort((first, second) => first.width * first.height - second.width * second.height);
}

/** Long lines, where they are thin. The letters of a blurred word form a long line too, but not a thin one. */
function findRules(mask: Mat, direction: 'horizontal' | 'vertical'): Mat {
  const keepRuns = (source: Mat, length: number, thickness: number): Mat =>
    direction === 'horizontal'
      ? applyMorphology(source, 'MORPH_OPEN', length, thickness)
      : applyMorphology(source, 'MORPH_OPEN', thickness, length);
  const thinMask = computeMat((output) => cv.subtract(mask, keepRuns(mask, 1, MAX_RULE_THICKNESS), output));
  return computeMat((output) =>
    cv.bitwise_and(keepRuns(mask, MIN_RULE_LENGTH, 1), keepRuns(thinMask, MIN_THIN_RUN_LENGTH, 1), output),
  );
}

export function segmentPage(ink: Mat): SegmentedPage {
  const mask = createMask(ink, MIN_RULE_INK);
  const textInk = computeMat((output) => ink.copyTo(output));
  const cells = eraseCellBorders(mask, textInk);
  for (const rules of [findRules(mask, 'horizontal'), findRules(mask, 'vertical')]) {
    textInk.setTo(new cv.Scalar(0), applyMorphology(rules, 'MORPH_DILATE', 3));
  }
  const marks = findComponents(createMask(textInk, MIN_TEXT_INK))
    .components.filter(
      ({ width, height, pixelCount }) =>
        pixelCount >= 16 && Math.max(width, height) <= MAX_MARK_LENGTH && Math.min(width, height) <= MAX_TEXT_HEIGHT,
    )
    // What touches the image's border is the paper's edge.
    .filter(({ x, y, width, height }) => x > 0 && y > 0 && x + width < ink.cols && y + height < ink.rows)
    .sort((first, second) => second.pixelCount - first.pixelCount)
    .slice(0, MAX_MARK_COUNT);
  return { textInk, marks, cells };
}

function areAdjacent(first: Rectangle, second: Rectangle): boolean {
  const [minHeight, maxHeight] = [Math.min(first.height, second.height), Math.max(first.height, second.height)];
  // The smaller height bounds the gap too, so that a tall piece of a rule does not absorb the text near it.
  const maxGap = Math.min(maxHeight, minHeight * 2);
  return getVerticalOverlap(first, second) > minHeight * 0.3 && -getHorizontalOverlap(first, second) < maxGap;
}

function mergeAdjacentMarks(marks: Rectangle[]): TextBlock[] {
  let blocks: TextBlock[] = [];
  for (const mark of marks.toSorted((first, second) => first.x - second.x)) {
    const neighbors = blocks.filter((block) => areAdjacent(block, mark));
    const merged = {
      ...getBoundingBox([...neighbors, mark]),
      marks: [...neighbors.flatMap((block) => block.marks), mark],
    };
    blocks = [...blocks.filter((block) => !neighbors.includes(block)), merged];
  }
  return blocks;
}

/** Joins the marks that are side by side in the same cell. */
export function findTextBlocks({ marks, cells }: SegmentedPage): TextBlock[] {
  const marksByCell = groupBy(marks, (mark) => cells.find((cell) => containsPoint(cell, getCenter(mark))));
  return [...marksByCell.values()]
    .flatMap(mergeAdjacentMarks)
    .filter(({ height }) => height >= MIN_TEXT_HEIGHT && height <= MAX_TEXT_HEIGHT);
}
