import type { RsvpChange } from '@homestand/domain/pickup/attendance';
import { createPersistedStore } from './createPersistedStore';

/** An answer that the server has not confirmed. */
export interface UnsentRsvp extends RsvpChange {
  leagueId: string;
  /** False when an organiser answers for another player. */
  isOwn: boolean;
  /** Names the game in a refusal, by when it may be deleted. */
  dateLabel: string;
}

export interface RefusedRsvp extends UnsentRsvp {
  reason: string;
}

/** Oldest first. The two lists together hold at most one answer per game and player. */
const EMPTY_OUTBOX: { unsentRsvps: UnsentRsvp[]; refusedRsvps: RefusedRsvp[] } = { unsentRsvps: [], refusedRsvps: [] };

export const useRsvpOutbox = createPersistedStore(EMPTY_OUTBOX, { name: 'rsvpOutbox', version: 1 });

function omitPlayerAnswer<Item extends RsvpChange>(rsvps: Item[], { gameId, playerId }: RsvpChange): Item[] {
  return rsvps.filter((rsvp) => rsvp.gameId !== gameId || rsvp.playerId !== playerId);
}

export function clearRsvpOutbox(): void {
  useRsvpOutbox.setState(EMPTY_OUTBOX);
}

export function addUnsentRsvp(rsvp: UnsentRsvp): void {
  useRsvpOutbox.setState(({ unsentRsvps, refusedRsvps }) => ({
    unsentRsvps: [...omitPlayerAnswer(unsentRsvps, rsvp), rsvp],
    refusedRsvps: omitPlayerAnswer(refusedRsvps, rsvp),
  }));
}

/** Compares by identity, so an answer that replaced `rsvp` during its request stays. */
export function removeUnsentRsvp(rsvp: UnsentRsvp): void {
  useRsvpOutbox.setState(({ unsentRsvps }) => ({ unsentRsvps: unsentRsvps.filter((other) => other !== rsvp) }));
}

/** Does nothing when a newer answer has replaced `rsvp`. */
export function markRsvpRefused(rsvp: UnsentRsvp, reason: string): void {
  const { unsentRsvps, refusedRsvps } = useRsvpOutbox.getState();
  if (!unsentRsvps.includes(rsvp)) return;
  useRsvpOutbox.setState({
    unsentRsvps: omitPlayerAnswer(unsentRsvps, rsvp),
    refusedRsvps: [...refusedRsvps, { ...rsvp, reason }],
  });
}

export function dismissRefusedRsvp(rsvp: RefusedRsvp): void {
  useRsvpOutbox.setState(({ refusedRsvps }) => ({ refusedRsvps: omitPlayerAnswer(refusedRsvps, rsvp) }));
}
