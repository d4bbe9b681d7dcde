import cv, { type Mat, type MatVector } from '@techstark/opencv-js';
import { getItemAt } from '@homestand/domain/common/collections';
import type { Rectangle } from '@homestand/domain/sheets/sheet';
import { GRID_REGION, MARKER_REGIONS } from '@homestand/domain/sheets/sheetLayout';
import { containsPoint, getDistance, listCorners, scaleRectangle, type Point } from './geometry.ts';
import { computeMat, createPointMat, fitHomography, listPoints, trackAllocation } from './opencv.ts';

/** The resolution of a straightened printed sheet. */
export const PIXELS_PER_MM = 6;
const MIN_MARKER_COUNT = 3;
/** A larger error means that the markers are on different sheets, or that the sheet is folded. */
const MAX_FIT_ERROR_MM = 4;

interface Deletable {
  delete(): void;
}

/** The package's type declarations omit the ArUco module. */
const aruco = cv as unknown as {
  DICT_4X4_50: number;
  getPredefinedDictionary(name: number): Deletable;
  aruco_DetectorParameters: new () => Deletable;
  aruco_RefineParameters: new (minDistance: number, errorCorrectionRate: number, checksAllOrders: boolean) => Deletable;
  aruco_ArucoDetector: new (
    ...parameters: Deletable[]
  ) => Deletable & { detectMarkers(image: Mat, corners: MatVector, ids: Mat): void };
};

export function convertToPixels(regionMm: Rectangle): Rectangle {
  return scaleRectangle(regionMm, PIXELS_PER_MM);
}

function detectMarkers(gray: Mat): { id: number; corners: Point[] }[] {
  const parameters = trackAllocation(new aruco.aruco_DetectorParameters());
  Object.assign(parameters, {
    adaptiveThreshWinSizeMin: 23,
    adaptiveThreshWinSizeMax: 53,
    adaptiveThreshWinSizeStep: 30,
  });
  const detector = new aruco.aruco_ArucoDetector(
    trackAllocation(aruco.getPredefinedDictionary(aruco.DICT_4X4_50)),
    parameters,
    trackAllocation(new aruco.aruco_RefineParameters(10, 3, true)),
  );
  const corners = trackAllocation(new cv.MatVector());
  const ids = computeMat((output) => trackAllocation(detector).detectMarkers(gray, corners, output));
  return [...ids.data32S]
    .map((id, index) => ({ id, corners: listPoints(trackAllocation(corners.get(index)).data32F) }))
    .filter(({ id }) => id < MARKER_REGIONS.length);
}

function transformPoints(points: Point[], homography: Mat): Point[] {
  return listPoints(
    computeMat((output) => cv.perspectiveTransform(createPointMat(points), output, homography)).data32F,
  );
}

/** Finds a printed sheet by its markers. The homography maps the photo to the upright page. */
export function locatePrintedSheet(gray: Mat): { homography: Mat; isGridVisible: boolean } | null {
  const markers = detectMarkers(gray).filter(
    ({ id }, _index, all) => all.filter((other) => other.id === id).length === 1,
  );
  if (markers.length < MIN_MARKER_COUNT) return null;
  const photoPoints = markers.flatMap(({ corners }) => corners);
  const pagePoints = markers.flatMap(({ id }) => listCorners(convertToPixels(getItemAt(MARKER_REGIONS, id))));
  const homography = fitHomography(photoPoints, pagePoints);
  const fitErrors = transformPoints(photoPoints, homography).map((point, index) =>
    getDistance(point, getItemAt(pagePoints, index)),
  );
  if (Math.max(...fitErrors) > MAX_FIT_ERROR_MM * PIXELS_PER_MM) return null;

  // The markers of one edge do not locate the far end of the grid.
  const hasBothEdges = new Set(markers.map(({ id }) => id % 2)).size === 2;
  const gridCorners = transformPoints(
    listCorners(convertToPixels(GRID_REGION)),
    fitHomography(pagePoints, photoPoints),
  );
  const frame = { x: 0, y: 0, width: gray.cols, height: gray.rows };
  return { homography, isGridVisible: hasBothEdges && gridCorners.every((corner) => containsPoint(frame, corner)) };
}
