import type { Mat } from '@techstark/opencv-js';
import { listNumberCandidates, mergeCandidates, type Candidate } from '@homestand/domain/sheets/candidates';
import type { Rectangle } from '@homestand/domain/sheets/sheet';
import { splitIntoBoxes } from '@homestand/domain/sheets/sheetLayout';
import { getBoundingBox, getHorizontalOverlap, padRectangle } from '../geometry.ts';
import { classifyGlyph } from '../glyphs.ts';
import { mapInSequence } from '../mapInSequence.ts';
import { cropMat } from '../opencv.ts';
import { recognizeLine } from './ocr.ts';
import type { TextBlock } from './textBlocks.ts';

const MAX_VALUE = 9999;
/** Digits can touch, so a wide mark is cut at each of these width-to-height ratios of a digit. */
const DIGIT_ASPECT_RATIOS = [0.65, 0.95];

/** Joins the marks that lie above one another, such as the two strokes of a 5. */
function groupStrokes({ marks }: TextBlock): Rectangle[] {
  const groups: Rectangle[] = [];
  for (const mark of marks.toSorted((first, second) => first.x - second.x)) {
    const last = groups.at(-1);
    if (last && getHorizontalOverlap(last, mark) > Math.min(last.width, mark.width) * 0.6)
      groups.splice(-1, 1, getBoundingBox([last, mark]));
    else groups.push(mark);
  }
  return groups;
}

async function classifyDigits(ink: Mat, block: TextBlock, aspectRatio: number): Promise<Candidate[]> {
  const boxes = groupStrokes(block).flatMap((group) =>
    splitIntoBoxes(group, Math.max(1, Math.round(group.width / block.height / aspectRatio))),
  );
  return listNumberCandidates(await mapInSequence(boxes, (box) => classifyGlyph(cropMat(ink, padRectangle(box, 1)))));
}

/** Averages the line recogniser and the digit classifier, which make different mistakes. */
export async function readNumber(ink: Mat, block: TextBlock): Promise<Candidate[]> {
  const scaleCandidates = (candidates: Candidate[], weight: number): Candidate[] =>
    candidates.map(({ value, probability }) => ({
      value: value !== null && value > MAX_VALUE ? null : value,
      probability: probability * weight,
    }));
  const recognized = (await recognizeLine(ink, block)).listNumbers();
  const classified = await mapInSequence(DIGIT_ASPECT_RATIOS, (aspectRatio) => classifyDigits(ink, block, aspectRatio));
  const strayMark = { value: null, probability: 0.001 };
  return mergeCandidates([
    strayMark,
    ...scaleCandidates(recognized, 0.5),
    ...scaleCandidates(classified.flat(), 0.5 / classified.length),
  ]);
}
