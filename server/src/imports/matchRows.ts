import { groupBy } from '@homestand/domain/common/collections';

/**
 * Pairs rows with stored items one to one. Each key function is one pass, strictest first; rows and items with equal
 * keys pair up in the order given.
 */
export function matchRows<Identity, Row extends Identity, Item extends Identity>(
  rows: readonly Row[],
  items: readonly Item[],
  keyFunctions: ((value: Identity) => string)[],
): Map<Row, Item> {
  const matches = new Map<Row, Item>();
  for (const getKey of keyFunctions) {
    const matchedItems = new Set(matches.values());
    const stacksByKey = groupBy(items.filter((item) => !matchedItems.has(item)).reverse(), getKey);
    for (const row of rows.filter((candidate) => !matches.has(candidate))) {
      const item = stacksByKey.get(getKey(row))?.pop();
      if (item) matches.set(row, item);
    }
  }
  return matches;
}
