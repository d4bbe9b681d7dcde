import type { BySide } from '@homestand/domain/common/sides';
import type { Rectangle } from '@homestand/domain/sheets/sheet';
import {
  getBoundingBox,
  getCenter,
  getHorizontalOverlap,
  getVerticalOverlap,
  transposeRectangle,
} from '../geometry.ts';
import type { TextBlock } from './textBlocks.ts';

const MAX_NUMBER_ASPECT_RATIO = 4;
const MAX_COLUMN_COUNT = 16;

/** A block's position in a table that has one row per team. For one column per team, x and y are exchanged. */
interface OrientedBlock extends Rectangle {
  block: TextBlock;
}

export interface TableColumn {
  label?: TextBlock;
  numbers: Partial<BySide<TextBlock>>;
}

/** The blocks to the right of `start`. Each is compared with the one before, so the row may slope. */
function followRow(start: Rectangle, candidates: OrientedBlock[]): OrientedBlock[] {
  const row: OrientedBlock[] = [];
  for (const candidate of candidates.toSorted((first, second) => first.x - second.x)) {
    const previous = row.at(-1) ?? start;
    const isInLine = [start, previous].some(
      (other) => getVerticalOverlap(other, candidate) > Math.min(other.height, candidate.height) * 0.4,
    );
    if (isInLine && candidate.x > previous.x + previous.width) row.push(candidate);
  }
  return row.slice(0, MAX_COLUMN_COUNT);
}

function isSameColumn(first: Rectangle, second: Rectangle): boolean {
  return getHorizontalOverlap(first, second) > -Math.min(first.height, second.height, 30) / 2;
}

/** The row of headings: the nearest block above the first column, and those in line with it. */
function findLabels(numbers: OrientedBlock[], blocks: OrientedBlock[]): OrientedBlock[] {
  const [leftmost] = numbers.toSorted((first, second) => first.x - second.x);
  if (!leftmost) return [];
  const firstColumn = getBoundingBox(numbers.filter((number) => isSameColumn(number, leftmost)));
  const [firstLabel] = blocks
    .filter((block) => getCenter(block).y < firstColumn.y && isSameColumn(block, firstColumn))
    .sort((first, second) => second.y - first.y);
  return firstLabel
    ? [
        firstLabel,
        ...followRow(
          firstLabel,
          blocks.filter((block) => !numbers.includes(block)),
        ),
      ]
    : [];
}

function findColumns(
  names: BySide<TextBlock>,
  blocks: TextBlock[],
  orientRectangle: (rectangle: Rectangle) => Rectangle,
): TableColumn[] {
  const orientedBlocks = blocks.map((block) => ({ ...orientRectangle(block), block }));
  const numberBlocks = orientedBlocks.filter(({ block }) => isNumberShaped(block, names));
  const homeRow = followRow(orientRectangle(names.home), numberBlocks);
  const awayRow = followRow(orientRectangle(names.away), numberBlocks);
  const labels = findLabels([...homeRow, ...awayRow], orientedBlocks);

  const columns: OrientedBlock[][] = [];
  for (const orientedBlock of [...homeRow, ...awayRow, ...labels].sort((first, second) => first.x - second.x)) {
    const column = columns.at(-1);
    if (column?.some((other) => isSameColumn(other, orientedBlock))) column.push(orientedBlock);
    else columns.push([orientedBlock]);
  }
  return columns.map((column) => {
    // Widely spaced digits are separate blocks of one cell.
    const findBlock = (row: OrientedBlock[]): TextBlock | undefined => {
      const marks = column.filter((item) => row.includes(item)).flatMap(({ block }) => block.marks);
      return marks.length === 0 ? undefined : { ...getBoundingBox(marks), marks };
    };
    return { label: findBlock(labels), numbers: { home: findBlock(homeRow), away: findBlock(awayRow) } };
  });
}

function isNumberShaped(block: TextBlock, { home, away }: BySide<TextBlock>): boolean {
  const minHeight = Math.min(home.height, away.height) * 0.6;
  return (
    block !== home &&
    block !== away &&
    block.height >= minHeight &&
    block.width <= block.height * MAX_NUMBER_ASPECT_RATIO
  );
}

/** The tables that the two names can head: a row each, or else a column each, or one number after each name. */
export function listTableLayouts(names: BySide<TextBlock>, blocks: TextBlock[]): TableColumn[][] {
  if (getHorizontalOverlap(names.home, names.away) > 0) return [findColumns(names, blocks, (rectangle) => rectangle)];
  const numberBlocks = blocks.filter((block) => isNumberShaped(block, names)).map((block) => ({ ...block, block }));
  const findNextNumber = (name: TextBlock): TextBlock | undefined => followRow(name, numberBlocks)[0]?.block;
  return [
    findColumns(names, blocks, transposeRectangle),
    [{ numbers: { home: findNextNumber(names.home), away: findNextNumber(names.away) } }],
  ];
}
