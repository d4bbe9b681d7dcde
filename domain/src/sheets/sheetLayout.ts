import { sumBy } from '../common/collections.ts';
import type { Rectangle } from './sheet.ts';
import type { SheetCode } from './sheetCode.ts';
import type { SheetFormat } from './SheetFormat.ts';

// Millimetres on a landscape A4 page. Printed sheets depend on these values: a change needs a new layout version.

export const PAGE_SIZE = { width: 297, height: 210 };
export const QR_REGION: Rectangle = { x: 237, y: 10, width: 29, height: 29 };
export const GRID_REGION: Rectangle = { x: 49, y: 51, width: 236, height: 68 };

/** Indexed by marker id: even ids are on the left edge, odd ids on the right. */
export const MARKER_REGIONS: Rectangle[] = [10, 124, 188].flatMap((y) =>
  [12, 273].map((x) => ({ x, y, width: 12, height: 12 })),
);

const MAX_BOX_WIDTH = 14;
const COLUMN_GAP_RANGE = { minimum: 2, maximum: 10 };
const TEAM_PITCH = 37;
const ROWS = { score: { offset: 0, height: 16 }, correction: { offset: 18, height: 13 } };

export type RowKind = keyof typeof ROWS;
export type ColumnKind = 'period' | 'final' | 'shootout';

export interface SheetColumn {
  kind: ColumnKind;
  digitCount: number;
  x: number;
  width: number;
}

/** Left to right: the periods, the final, and the shootout if there is one. */
export function listSheetColumns(format: SheetFormat, { periodColumnCount, hasShootout }: SheetCode): SheetColumn[] {
  const columns: Pick<SheetColumn, 'kind' | 'digitCount'>[] = [
    ...Array.from({ length: periodColumnCount }, () => ({
      kind: 'period' as const,
      digitCount: format.periodDigitCount,
    })),
    { kind: 'final', digitCount: format.finalDigitCount },
    ...(hasShootout ? [{ kind: 'shootout' as const, digitCount: 2 }] : []),
  ];
  const countBoxes = (endIndex?: number): number => sumBy(columns.slice(0, endIndex), ({ digitCount }) => digitCount);
  const gapCount = Math.max(1, columns.length - 1);
  const boxWidth = Math.min(MAX_BOX_WIDTH, (GRID_REGION.width - gapCount * COLUMN_GAP_RANGE.minimum) / countBoxes());
  const gap = Math.min(COLUMN_GAP_RANGE.maximum, (GRID_REGION.width - countBoxes() * boxWidth) / gapCount);
  return columns.map((column, index) => ({
    ...column,
    x: GRID_REGION.x + countBoxes(index) * boxWidth + index * gap,
    width: column.digitCount * boxWidth,
  }));
}

/** teamIndex is the team's index in the sport's sideOrder. */
export function getCellRegion(
  { x, width }: Pick<Rectangle, 'x' | 'width'>,
  teamIndex: number,
  rowKind: RowKind,
): Rectangle {
  const { offset, height } = ROWS[rowKind];
  return { x, y: GRID_REGION.y + teamIndex * TEAM_PITCH + offset, width, height };
}

export function splitIntoBoxes(cell: Rectangle, boxCount: number): Rectangle[] {
  const width = cell.width / boxCount;
  return Array.from({ length: boxCount }, (_value, index) => ({ ...cell, x: cell.x + index * width, width }));
}
