import cv, { type Mat } from '@techstark/opencv-js';
import { getItemAt, sumBy } from '@homestand/domain/common/collections';
import { containsPoint, getDistance, padRectangle, type Line, type Point } from './geometry.ts';
import { applyMorphology, computeMat, findLines, resizeMat } from './opencv.ts';

const WORKING_EDGE = 500;
const MAX_LINE_COUNT = 18;
const MIN_PAGE_AREA_SHARE = 0.15;
/** How much brighter the paper is than what it lies on. */
const MIN_BRIGHTNESS_RATIO = 1.1;
const MIN_EDGE_SUPPORT = 0.8;
const SAMPLE_COUNT = 24;
const SAMPLE_OFFSET = 4;

function findEdgeLines(image: Mat): Line[] {
  const getCenterOffset = ({ distance, angle }: Line): number =>
    distance - (image.cols * Math.cos(angle) + image.rows * Math.sin(angle)) / 2;
  const isSameLine = (first: Line, second: Line): boolean => {
    const alignment = Math.cos(first.angle - second.angle);
    return (
      Math.abs(alignment) > 0.995 &&
      Math.abs(getCenterOffset(first) - Math.sign(alignment) * getCenterOffset(second)) < 10
    );
  };
  const distinctLines: Line[] = [];
  // Strong edges go first, so that a patterned table cannot crowd out the page.
  for (const threshold of [110, 40]) {
    for (const line of findLines(
      computeMat((output) => cv.Canny(image, output, threshold / 2, threshold)),
      45,
    )) {
      if (distinctLines.length === MAX_LINE_COUNT) break;
      if (!distinctLines.some((other) => isSameLine(line, other))) distinctLines.push(line);
    }
  }
  return distinctLines;
}

function intersectLines(first: Line, second: Line): Point {
  const determinant = Math.sin(second.angle - first.angle);
  return {
    x: (first.distance * Math.sin(second.angle) - second.distance * Math.sin(first.angle)) / determinant,
    y: (second.distance * Math.cos(first.angle) - first.distance * Math.cos(second.angle)) / determinant,
  };
}

function listPairs<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap((first, index) => items.slice(index + 1).map((second): [Item, Item] => [first, second]));
}

function listEdges<Item>(vertices: Item[]): [Item, Item][] {
  return vertices.map((vertex, index) => [vertex, getItemAt(vertices, (index + 1) % vertices.length)]);
}

/** Positive when the corners run clockwise. */
function getSignedArea(corners: Point[]): number {
  return sumBy(listEdges(corners), ([start, end]) => start.x * end.y - end.x * start.y) / 2;
}

/** Each runs clockwise. */
function listQuadrilaterals(lines: Line[]): Point[][] {
  const oppositeLines = listPairs(lines).filter(
    ([first, second]) => Math.abs(Math.cos(first.angle - second.angle)) > 0.85,
  );
  return listPairs(oppositeLines).map(([[top, bottom], [left, right]]) => {
    const corners = listEdges([left, top, right, bottom]).map((pair) => intersectLines(...pair));
    return getSignedArea(corners) > 0 ? corners : corners.reverse();
  });
}

function isPageEdge({ data, cols, rows }: Mat, start: Point, end: Point): boolean {
  const getBrightness = (x: number, y: number): number =>
    x < 0 || x > cols - 1 || y < 0 || y > rows - 1 ? NaN : (data[Math.round(y) * cols + Math.round(x)] ?? NaN);
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const offset = SAMPLE_OFFSET / getDistance(start, end);
  /** The share of the span, in fractions of the edge, along which the inner side is brighter. */
  const measureSupport = (from: number, to: number): number =>
    Array.from({ length: SAMPLE_COUNT }, (_value, index) => from + ((to - from) * index) / SAMPLE_COUNT).filter(
      (position) => {
        const [x, y] = [start.x + deltaX * position, start.y + deltaY * position];
        const outerBrightness = getBrightness(x + deltaY * offset, y - deltaX * offset);
        return getBrightness(x - deltaY * offset, y + deltaX * offset) > outerBrightness * MIN_BRIGHTNESS_RATIO;
      },
    ).length / SAMPLE_COUNT;
  // An edge that continues past a corner was cut short by a shadow.
  return (
    measureSupport(0.03, 0.97) >= MIN_EDGE_SUPPORT &&
    Math.max(measureSupport(-0.15, -0.03), measureSupport(1.03, 1.15)) < 1
  );
}

/** The page's corners, clockwise from the top left. Returns null unless all four edges are in the photo. */
export function findPageOutline(gray: Mat): Point[] | null {
  const scale = WORKING_EDGE / Math.max(gray.cols, gray.rows);
  // Closing removes the print, so a table's border is not taken for the page's.
  const image = applyMorphology(resizeMat(gray, gray.cols * scale, gray.rows * scale), 'MORPH_CLOSE', 7);
  const frame = padRectangle({ x: 0, y: 0, width: image.cols, height: image.rows }, WORKING_EDGE / 10);
  const corners = listQuadrilaterals(findEdgeLines(image))
    .filter((candidate) => candidate.every((corner) => containsPoint(frame, corner)))
    .filter((candidate) => getSignedArea(candidate) > image.cols * image.rows * MIN_PAGE_AREA_SHARE)
    .sort((first, second) => getSignedArea(second) - getSignedArea(first))
    .find((candidate) => listEdges(candidate).every(([start, end]) => isPageEdge(image, start, end)));
  if (!corners) return null;
  const cornerSums = corners.map(({ x, y }) => x + y);
  const firstIndex = cornerSums.indexOf(Math.min(...cornerSums));
  return [...corners.slice(firstIndex), ...corners.slice(0, firstIndex)].map(({ x, y }) => ({
    x: x / scale,
    y: y / scale,
  }));
}
