import type { SeededEntrant } from './bracket.ts';
import { isEntrant, type Series } from './computeSeries.ts';
import { FINAL_SLOT, getSourceSlots, THIRD_PLACE_SLOT } from './slots.ts';

export interface Placing {
  rank: 1 | 2 | 3;
  entrant: SeededEntrant;
}

/** The placings decided so far, best first. Without a third-place game both losing semi-finalists are third. */
export function listPlacings(seriesBySlot: ReadonlyMap<number, Series>): Placing[] {
  const final = seriesBySlot.get(FINAL_SLOT);
  const thirdPlace = seriesBySlot.get(THIRD_PLACE_SLOT);
  const thirds = thirdPlace
    ? [thirdPlace.winner]
    : getSourceSlots(FINAL_SLOT).map((slot) => seriesBySlot.get(slot)?.loser);
  const participantsByRank = { 1: [final?.winner], 2: [final?.loser], 3: thirds };
  return ([1, 2, 3] as const).flatMap((rank) =>
    participantsByRank[rank].filter(isEntrant).map((entrant) => ({ rank, entrant })),
  );
}

export const PLACING_LABELS = { 1: 'Champion', 2: 'Runner-up', 3: 'Third place' } as const;

export function findChampion(seriesBySlot: ReadonlyMap<number, Series>): SeededEntrant | undefined {
  const winner = seriesBySlot.get(FINAL_SLOT)?.winner;
  return isEntrant(winner) ? winner : undefined;
}
