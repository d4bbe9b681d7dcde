import { listEventPlayerIds } from '@homestand/domain/events/gameEvent';
import { buildTimeline } from '@homestand/domain/events/timeline';
import type { TimelineEntry } from '@homestand/domain/events/timelineEntry';
import type { Database } from '../database/database.ts';
import { findSnapshot, listAppliedEvents, listEventPlayers } from './queries.ts';

/** Oldest first. Runs one query for a game without events, and three otherwise. */
export async function getGameTimeline(database: Database, gameId: string): Promise<TimelineEntry[]> {
  const snapshot = await findSnapshot(database, gameId);
  if (!snapshot) return [];
  const events = await listAppliedEvents(database, gameId);
  return buildTimeline(events, snapshot.context, await listEventPlayers(database, listEventPlayerIds(events)));
}
