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
    .filter(({ width, height, marks }) => marks.length >= 3 && width > height * 3)
    .sort((first, second) => second.width - first.width);
}

/** Turns the page so that its text is upright. */
export async function orientPage(page: SegmentedPage): Promise<{ page: SegmentedPage; quarterTurnCount: number }> {
  const { levelPage, lines, turnCount } = [0, 1]
    .map((count) => {
      const turnedPage = rotatePage(page, count);
      const textLines = listTextLines(turnedPage);
      return {
        levelPage: turnedPage,
        lines: textLines,
        turnCount: count,
        markCount: sumBy(textLines, ({ marks }) => marks.length),
      };
    })
    .reduce((best, candidate) => (candidate.markCount > best.markCount ? candidate : best));
  const votes = await mapInSequence(lines.slice(0, SAMPLE_LINE_COUNT), (line) =>
    getUpsideDownProbability(levelPage.textInk, line),
  );
  const extraTurnCount = sumBy(votes, (vote) => vote) > votes.length / 2 ? 2 : 0;
  return { page: rotatePage(levelPage, extraTurnCount), quarterTurnCount: turnCount + extraTurnCount };
}
