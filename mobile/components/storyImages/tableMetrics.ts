import { sumBy } from '@homestand/domain/common/collections';
import type { TableImageColumn } from '@homestand/domain/storyImages/storyImage';
import { CONTENT_WIDTH } from './canvas';

const MAX_ROW_HEIGHT = 58;
const COLUMN_PADDING = 8;
const HEADING_CHARACTER_WIDTH = 5;
export const HEADING_HEIGHT = 14;
export const CELL_GAP = 6;

export interface TableMetrics {
  /** Includes the gap to the next row. */
  rowHeight: number;
  fontSize: number;
  valueSize: number;
  crestSize: number;
  rankWidth: number;
  nameWidth: number;
  columnWidths: number[];
}

/** Sizes that fit rowCount rows and their headings into `height`. */
export function computeTableMetrics(
  rowCount: number,
  columns: readonly TableImageColumn[],
  height: number,
): TableMetrics {
  const rowHeight = Math.min(MAX_ROW_HEIGHT, Math.floor(((height - HEADING_HEIGHT) / rowCount) * 3) / 3);
  const fontSize = Math.min(20, Math.round(7.5 + rowHeight * 0.26));
  const valueSize = Math.min(14, fontSize - 2);
  const crestSize = Math.min(30, Math.round(rowHeight * 0.72));
  const rankWidth = Math.round(fontSize * 1.1 + 8);
  const columnWidths = columns.map(({ heading, values, isPrimary }) => {
    const valueLength = Math.max(2, ...values.map((value) => value.length));
    const valueWidth = valueLength * (isPrimary ? fontSize * 0.6 : valueSize * 0.5);
    return Math.ceil(Math.max(valueWidth, heading.length * HEADING_CHARACTER_WIDTH)) + COLUMN_PADDING;
  });
  const nameWidth = CONTENT_WIDTH - rankWidth - crestSize - CELL_GAP - sumBy(columnWidths, (width) => width);
  return { rowHeight, fontSize, valueSize, crestSize, rankWidth, nameWidth, columnWidths };
}
