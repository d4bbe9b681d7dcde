import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { getItemAt } from '@homestand/domain/common/collections';
import type { Rectangle } from '@homestand/domain/sheets/sheet';
import { splitIntoBoxes } from '@homestand/domain/sheets/sheetLayout';
import { padRectangle } from '@homestand/server/sheetReader/geometry';
import type { Random } from '../demo/random.ts';
import type { DigitSet } from './digitSets.ts';
import type { GrayImage } from './grayImage.ts';
import { Paper, renderPdfPages, sampleRange } from './Paper.ts';

/** "columns" has one column per team; the others have one row per team. */
export const TABLE_LAYOUTS = ['grid', 'boxes', 'underlined', 'columns'] as const;
type TableLayout = (typeof TABLE_LAYOUTS)[number];

const PLAYER_LINES = ['4 Okafor', '7 Novak', '11 Rossi', '23 Miller'];

export interface TableContent {
  layout: TableLayout;
  /** Each team's values are its periods, then its final. */
  teams: { name: string; values: (number | null)[] }[];
}

/** Index 0 of either axis is the heading. */
function getTableCell(layout: TableLayout, teamNumber: number, valueNumber: number, valueCount: number): Rectangle {
  if (layout === 'columns') {
    const height = Math.min(18, 110 / (valueCount + 1));
    return { x: 25 + teamNumber * 70, y: 48 + valueNumber * height, width: 70, height };
  }
  const width = Math.min(38, 195 / valueCount);
  return {
    x: valueNumber === 0 ? 18 : 82 + (valueNumber - 1) * width,
    y: 52 + teamNumber * 23,
    width: valueNumber === 0 ? 64 : width,
    height: 23,
  };
}

/** A league's own sheet, with no markers, filled in with samples of real handwriting. */
export async function fillOtherTable(
  { layout, teams }: TableContent,
  { digitSet, random }: { digitSet: DigitSet; random: Random },
): Promise<GrayImage> {
  const valueCount = getItemAt(teams, 0).values.length;
  const getCell = (teamNumber: number, valueNumber: number): Rectangle =>
    getTableCell(layout, teamNumber, valueNumber, valueCount);
  const pdf = new PDFDocument({ size: 'A4', layout: 'landscape', margin: 0 }).scale(72 / 25.4).lineWidth(0.35);
  pdf.font(random.pickItem(['Helvetica', 'Helvetica-Bold', 'Times-Roman', 'Times-Bold']));
  pdf.fontSize(8).text('County League match report', 18, 18);
  pdf.fontSize(4.5).text(`Week 12: ${teams.map(({ name }) => name).join(' v ')}`, 18, 32);
  pdf
    .text(PLAYER_LINES.join('\n'), 18, 168)
    .text(PLAYER_LINES.toReversed().join('\n'), 100, 168)
    .text('Referee', 200, 184);

  const periodPrefix = random.pickItem(['Q', 'P', '']);
  const labels = [
    ...Array.from({ length: valueCount - 1 }, (_value, index) => periodPrefix + (index + 1)),
    random.pickItem(['Final', 'TOTAL', 'Score', 'Result']),
  ];
  pdf.fontSize(sampleRange(random, 5, 7));
  for (const [teamNumber, texts] of [['Team', ...labels], ...teams.map(({ name }) => [name])].entries()) {
    for (let valueNumber = 0; valueNumber <= valueCount; valueNumber++) {
      const cell = getCell(teamNumber, valueNumber);
      const { x, y, width, height } = padRectangle(cell, -2);
      const text = texts[valueNumber];
      if (text)
        pdf.text(text, x, y + height / 2, {
          width,
          baseline: 'middle',
          align: valueNumber === 0 && layout !== 'columns' ? 'left' : 'center',
        });
      if (layout === 'grid' || layout === 'columns') pdf.rect(cell.x, cell.y, cell.width, cell.height).stroke();
      else if (!text) pdf.rect(x, layout === 'boxes' ? y : y + height, width, layout === 'boxes' ? height : 0).stroke();
    }
  }
  pdf.end();

  const paper = new Paper(getItemAt(await renderPdfPages(await buffer(pdf)), 0), digitSet, random);
  for (const [teamIndex, { values }] of teams.entries()) {
    for (const [valueIndex, value] of values.entries()) {
      const digits = [...String(value ?? '')];
      const cell = padRectangle(getCell(teamIndex + 1, valueIndex + 1), -2);
      const width = Math.min(cell.width, digits.length * sampleRange(random, 9, 11));
      const boxes = splitIntoBoxes({ ...cell, x: cell.x + (cell.width - width) / 2, width }, digits.length);
      boxes.forEach((box, index) => paper.writeDigit(Number(digits[index]), box));
    }
  }
  return paper.image;
}
