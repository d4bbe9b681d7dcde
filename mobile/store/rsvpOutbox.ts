import type { RsvpChange } from '@homestand/domain/pickup/attendance';
import { createPersistedStore } from './createPersistedStore';

/** An answer that the server has not confirmed. */
export interface UnsentRsvp extends RsvpChange {
  leagueId: string;
  /** False when an organiser answers for another player. */
  isOwn: boolean;
}

/** Oldest first, with at most one answer per game and player. */
export const useRsvpOutbox = createPersistedStore<{ unsentRsvps: UnsentRsvp[] }>(
  { unsentRsvps: [] },
  { name: 'rsvpOutbox', version: 1 },
);

export function addUnsentRsvp(rsvp: UnsentRsvp): void {
  useRsvpOutbox.setState(({ unsentRsvps }) => ({
    unsentRsvps: [
      ...unsentRsvps.filter(({ gameId, playerId }) => gameId !== rsvp.gameId || playerId !== rsvp.playerId),
      rsvp,
    ],
  }));
}

/** Compares by identity, so an answer that replaced `rsvp` during its request stays. */
export function removeUnsentRsvp(rsvp: UnsentRsvp): void {
  useRsvpOutbox.setState(({ unsentRsvps }) => ({ unsentRsvps: unsentRsvps.filter((other) => other !== rsvp) }));
}
