import { formatOrdinal } from './text.ts';

/** The first rows of a table in rank order. */
export interface Ranking<Row extends { rank: number } = { rank: number }> {
  rows: Row[];
  /** Rows that are left out and share the last row's rank. */
  omittedTieCount?: number;
}

/** Keeps rowCount rows, and the rest of a tie for the last rank if all of it fits in maxRowCount. */
export function truncateRanking<Row extends { rank: number }>(
  { rows, omittedTieCount = 0 }: Ranking<Row>,
  rowCount: number,
  maxRowCount = rowCount,
): Ranking<Row> {
  const lastRank = (rows[rowCount - 1] ?? rows.at(-1))?.rank;
  const tieEndIndex = rows.findLastIndex(({ rank }) => rank === lastRank) + 1;
  const keptRows = rows.slice(0, tieEndIndex <= maxRowCount ? tieEndIndex : rowCount);
  const alreadyOmittedCount = tieEndIndex === rows.length ? omittedTieCount : 0;
  return { rows: keptRows, omittedTieCount: tieEndIndex - keptRows.length + alreadyOmittedCount };
}

/** "2 more tied for 3rd", or null when no tie is cut. */
export function formatOmittedTies({ rows, omittedTieCount }: Ranking): string | null {
  const lastRow = rows.at(-1);
  return lastRow && omittedTieCount ? `${omittedTieCount} more tied for ${formatOrdinal(lastRow.rank)}` : null;
}
