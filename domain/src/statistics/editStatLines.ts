import { isLineInGroup } from './definitions.ts';
import type { StatCounts, StatGroup } from './StatisticsRules.ts';
import type { StatLine } from './statLine.ts';

type LineOwner = Omit<StatLine, 'stats'>;

/** Puts the player in the group and sets `changes`. A new line goes last, so the order of entry is the batting order. */
export function upsertStatLine(
  statLines: readonly StatLine[],
  owner: LineOwner,
  group: StatGroup,
  changes: StatCounts = {},
): StatLine[] {
  const existingLine = statLines.find(({ playerId }) => playerId === owner.playerId);
  const stats = { ...existingLine?.stats, ...changes };
  const [firstField] = group.fields;
  if (firstField && !isLineInGroup(stats, group)) stats[firstField.key] = 0;
  if (!existingLine) return [...statLines, { ...owner, stats }];
  return statLines.map((line) => (line === existingLine ? { ...line, stats } : line));
}

/** Removes the group's counts from the player's line, and the line itself when it has no others. */
export function removeFromGroup(statLines: readonly StatLine[], playerId: string, group: StatGroup): StatLine[] {
  return statLines.flatMap((line) => {
    if (line.playerId !== playerId) return [line];
    const otherCounts = Object.entries(line.stats).filter(([key]) => !group.fields.some((field) => field.key === key));
    return otherCounts.length === 0 ? [] : [{ ...line, stats: Object.fromEntries(otherCounts) }];
  });
}

/** "G 2 · A 1". Empty when every count of the group is zero. */
export function summarizeCounts(counts: StatCounts, group: StatGroup): string {
  return group.fields
    .flatMap(({ key, abbreviation, formatValue }) => (counts[key] ? `${abbreviation} ${formatValue(counts[key])}` : []))
    .join(' · ');
}
