import type { Rectangle } from '@homestand/domain/sheets/sheet';

export interface Point {
  x: number;
  y: number;
}

/** The points where x cos(angle) + y sin(angle) = distance. */
export interface Line {
  distance: number;
  angle: number;
}

/** Clockwise from the top left. */
export function listCorners({ x, y, width, height }: Rectangle): Point[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function getCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

export function scaleRectangle({ x, y, width, height }: Rectangle, factor: number): Rectangle {
  return { x: x * factor, y: y * factor, width: width * factor, height: height * factor };
}

export function translateRectangle({ x, y, width, height }: Rectangle, offsetX: number, offsetY: number): Rectangle {
  return { x: x + offsetX, y: y + offsetY, width, height };
}

/** A negative margin shrinks it. */
export function padRectangle({ x, y, width, height }: Rectangle, margin: number): Rectangle {
  return { x: x - margin, y: y - margin, width: width + margin * 2, height: height + margin * 2 };
}

export function transposeRectangle({ x, y, width, height }: Rectangle): Rectangle {
  return { x: y, y: x, width: height, height: width };
}

export function getBoundingBox(rectangles: Rectangle[]): Rectangle {
  const left = Math.min(...rectangles.map(({ x }) => x));
  const top = Math.min(...rectangles.map(({ y }) => y));
  const right = Math.max(...rectangles.map(({ x, width }) => x + width));
  const bottom = Math.max(...rectangles.map(({ y, height }) => y + height));
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Negative when there is a gap between them. */
export function getHorizontalOverlap(first: Rectangle, second: Rectangle): number {
  return Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
}

export function getVerticalOverlap(first: Rectangle, second: Rectangle): number {
  return Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
}
