import { sumBy } from '@homestand/domain/common/collections';
import type { TableImageColumn } from '@homestand/domain/storyImages/storyImage';
import { CONTENT_WIDTH, PIXELS_PER_POINT } from './canvas';

const MAX_ROW_HEIGHT = 84;
const MAX_FONT_SIZE = 26;
const MIN_FONT_SIZE = 11;
const MIN_NAME_WIDTH = 104;
const COLUMN_PADDING = 7;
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

function computeWidths(rowHeight: number, fontSize: number, columns: readonly TableImageColumn[]): TableMetrics {
  const valueSize = Math.min(14, fontSize - 2);
  const crestSize = Math.round(Math.min(fontSize * 1.6, rowHeight * 0.72));
  const rankWidth = Math.round(fontSize + 8);
  const columnWidths = columns.map(({ heading, values, isPrimary }) => {
    const valueLength = Math.max(2, ...values.map((value) => value.length));
    const valueWidth = valueLength * (isPrimary ? fontSize * 0.58 : valueSize * 0.5);
    return Math.ceil(Math.max(valueWidth, heading.length * HEADING_CHARACTER_WIDTH)) + COLUMN_PADDING;
  });
  const nameWidth = CONTENT_WIDTH - rankWidth - crestSize - CELL_GAP - sumBy(columnWidths, (width) => width);
  return { rowHeight, fontSize, valueSize, crestSize, rankWidth, nameWidth, columnWidths };
}

/** The largest sizes that fit rowCount rows and their headings into `height` and leave room for the names. */
export function computeTableMetrics(
  rowCount: number,
  columns: readonly TableImageColumn[],
  height: number,
): TableMetrics {
  const rowHeight = Math.min(
    MAX_ROW_HEIGHT,
    Math.floor(((height - HEADING_HEIGHT) / rowCount) * PIXELS_PER_POINT) / PIXELS_PER_POINT,
  );
  let metrics = computeWidths(rowHeight, Math.min(MAX_FONT_SIZE, Math.round(8 + rowHeight * 0.23)), columns);
  while (metrics.nameWidth < MIN_NAME_WIDTH && metrics.fontSize > MIN_FONT_SIZE) {
    metrics = computeWidths(rowHeight, metrics.fontSize - 1, columns);
  }
  return metrics;
}
