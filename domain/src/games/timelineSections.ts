import { groupBy } from '../common/collections.ts';
import type { TimelineEntry } from '../events/timelineEntry.ts';

/** A timeline of at most this many entries is shown whole. */
const MAX_UNCOLLAPSED_COUNT = 15;
const LATEST_PLAY_COUNT = 5;

export interface TimelineSection {
  label: string | null;
  entries: TimelineEntry[];
  /** What shows until the section is expanded. */
  summaryEntries: TimelineEntry[];
}

/** One section per period. A live game reads newest first and always shows its latest plays. */
export function buildTimelineSections(timeline: readonly TimelineEntry[], isLive: boolean): TimelineSection[] {
  const orderedEntries = isLive ? [...timeline].reverse() : timeline;
  const isShort = timeline.length <= MAX_UNCOLLAPSED_COUNT;
  const latestEntries = isLive ? timeline.slice(-LATEST_PLAY_COUNT) : [];
  return [...groupBy(orderedEntries, (entry) => entry.periodLabel)].map(([label, entries]) => ({
    label,
    entries,
    summaryEntries: entries.filter((entry) => isShort || entry.isKeyEvent || latestEntries.includes(entry)),
  }));
}
