import type { StatLine } from '../statistics/statLine.ts';

/**
 * Carries the difference between a log's previousLines and currentLines into storedLines. A stored count that the
 * log did not give was typed by hand, and is kept.
 */
export function mergeStatLines(
  storedLines: StatLine[],
  previousLines: StatLine[],
  currentLines: StatLine[],
): StatLine[] {
  const linesByPlayerId = new Map([...storedLines, ...currentLines].map((line) => [line.playerId, line]));
  return [...linesByPlayerId.values()].flatMap((line) => {
    const [stored, previous, current] = [storedLines, previousLines, currentLines].map(
      (lines) => lines.find(({ playerId }) => playerId === line.playerId)?.stats,
    );
    const stats = { ...current };
    for (const key of Object.keys({ ...previous, ...stored })) {
      const storedCount = stored?.[key] ?? 0;
      if (storedCount !== (previous?.[key] ?? 0)) stats[key] = storedCount;
    }
    const isRemoved = previous && !(stored && current) && Object.values(stats).every((count) => count === 0);
    return isRemoved ? [] : [{ ...line, stats }];
  });
}
