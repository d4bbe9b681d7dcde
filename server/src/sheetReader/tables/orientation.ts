import { sumBy } from '@homestand/domain/common/collections';
import type { Rectangle } from '@homestand/domain/sheets/sheet';
import { mapInSequence } from '../mapInSequence.ts';
import { rotateMat } from '../opencv.ts';
import { getUpsideDownProbability } from './ocr.ts';
import { findTextBlocks, type SegmentedPage, type TextBlock } from './textBlocks.ts';

const SAMPLE_LINE_COUNT = 9;

/** Turns clockwise. */
function rotatePage(page: SegmentedPage, quarterTurnCount: number): SegmentedPage {
  if (quarterTurnCount === 0) return page;
  const { textInk, marks, cells } = page;
  const pageHeight = textInk.rows;
  const rotateRectangle = ({ x, y, width, height }: Rectangle): Rectangle => ({
    x: pageHeight - y - height,
    y: x,
    width: height,
    height: width,
  });
  return rotatePage(
    { textInk: rotateMat(textInk, 1), marks: marks.map(rotateRectangle), cells: cells.map(rotateRectangle) },
    quarterTurnCount - 1,
  );
}

/** The blocks that look like a line of text, the longest first. */
function listTextLines(page: SegmentedPage): TextBlock[] {
  return findTextBlocks(page)
    .filter(({ width, height }) => width > height * 3.5)
    .sort((first, second) => second.width - first.width);
}

/** The two orientations in which the page's text is horizontal. The one that is more probably upright comes first. */
export async function listOrientations(
  page: SegmentedPage,
): Promise<{ page: SegmentedPage; quarterTurnCount: number }[]> {
  const measureTextLength = (turnCount: number): number =>
    sumBy(listTextLines(rotatePage(page, turnCount)), ({ width }) => width);
  const turnCount = measureTextLength(1) > measureTextLength(0) ? 1 : 0;
  const levelPage = rotatePage(page, turnCount);
  const votes = await mapInSequence(listTextLines(levelPage).slice(0, SAMPLE_LINE_COUNT), (line) =>
    getUpsideDownProbability(levelPage.textInk, line),
  );
  const isUpsideDown = sumBy(votes, (vote) => vote) > votes.length / 2;
  return (isUpsideDown ? [2, 0] : [0, 2]).map((extraTurnCount) => ({
    page: rotatePage(levelPage, extraTurnCount),
    quarterTurnCount: turnCount + extraTurnCount,
  }));
}
