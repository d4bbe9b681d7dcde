import { DAY_MS } from '../common/durations.ts';

/** A league's bouts on one date in its time zone. */
export interface BoutDay {
  /** YYYY-MM-DD. */
  date: string;
  firstStartAt: string;
  hasPlayedBout: boolean;
  hasUnfinishedBout: boolean;
}

/** Consecutive dates are one event, so a weekend or a card that passes midnight counts once. */
function groupIntoEvents(days: readonly BoutDay[]): BoutDay[] {
  const events: BoutDay[] = [];
  for (const day of days) {
    const event = events.at(-1);
    if (event && Date.parse(day.date) - Date.parse(event.date) <= DAY_MS) {
      event.date = day.date;
      event.hasPlayedBout ||= day.hasPlayedBout;
      event.hasUnfinishedBout ||= day.hasUnfinishedBout;
    } else {
      events.push({ ...day });
    }
  }
  return events;
}

/** `days` must be in date order. A missing result keeps only the latest played event open. */
export function listFinishedEventStarts(days: readonly BoutDay[]): string[] {
  const events = groupIntoEvents(days).filter(({ hasPlayedBout }) => hasPlayedBout);
  if (events.at(-1)?.hasUnfinishedBout) events.pop();
  return events.map(({ firstStartAt }) => firstStartAt);
}
