import type { TimelineEntry } from '../events/timelineEntry.ts';
import type { Video } from './video.ts';

/** A scorer records an event a few seconds after it happens, and viewers want to see the play that led to it. */
export const MOMENT_LEAD_SECONDS = 15;

type TimedEntry = Pick<TimelineEntry, 'eventId' | 'period' | 'realElapsedSeconds'>;

/** A position in one of a game's videos. */
export interface Moment {
  gameVideoId: string;
  startSeconds: number;
}

/** A finished live stream is a recording of the full game. */
export function isFullGameVideo({ kind }: Pick<Video, 'kind'>): boolean {
  return kind === 'fullGame' || kind === 'liveStream';
}

/** Returns null when the event has no corrected position and is untimed or in an unmarked period. */
export function getEventSeconds(
  { periodStartSeconds, eventSeconds }: Pick<Video, 'periodStartSeconds' | 'eventSeconds'>,
  { eventId, period, realElapsedSeconds }: TimedEntry,
): number | null {
  const periodStart = period === null ? null : (periodStartSeconds[period - 1] ?? null);
  const computedSeconds =
    periodStart === null || realElapsedSeconds === null ? null : periodStart + Math.floor(realElapsedSeconds);
  return eventSeconds[eventId] ?? computedSeconds;
}

/** Where to start playing to see the event, in the first of `videos` that has a position for it. */
export function findMoment(videos: readonly Video[], entry: TimedEntry): Moment | null {
  for (const video of videos.filter(isFullGameVideo)) {
    const seconds = getEventSeconds(video, entry);
    if (seconds !== null) return { gameVideoId: video.id, startSeconds: Math.max(0, seconds - MOMENT_LEAD_SECONDS) };
  }
  return null;
}

export function formatMomentLabel({ timeLabel, title }: Pick<TimelineEntry, 'timeLabel' | 'title'>): string {
  return timeLabel === null ? title : `${timeLabel} ${title}`;
}
