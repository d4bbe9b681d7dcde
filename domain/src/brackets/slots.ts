// A slot is a series' index in a binary heap: the final is 1, and slots 2n and 2n + 1 feed slot n.
export const FINAL_SLOT = 1;
export const THIRD_PLACE_SLOT = 0;

export function countRounds(entrantCount: number): number {
  return 32 - Math.clz32(Math.max(entrantCount, 2) - 1);
}

/** The third-place game belongs to the final's round. */
export function getRoundIndex(slot: number, roundCount: number): number {
  return roundCount - (32 - Math.clz32(Math.max(slot, FINAL_SLOT)));
}

/** Top to bottom, without the third-place game. */
export function listRoundSlots(roundIndex: number, roundCount: number): number[] {
  const length = 2 ** (roundCount - roundIndex - 1);
  return Array.from({ length }, (_value, index) => length + index);
}

export function getSourceSlots(slot: number): [number, number] {
  const upperSlot = 2 * Math.max(slot, FINAL_SLOT);
  return [upperSlot, upperSlot + 1];
}

/** Returns null for the final and the third-place game. */
export function getNextSlot(slot: number): number | null {
  return slot > FINAL_SLOT ? Math.floor(slot / 2) : null;
}

/** Whether the series in earlierSlot must end before the one in `slot` can begin. */
export function isFeederSlot(earlierSlot: number, slot: number): boolean {
  const nextSlot = getNextSlot(earlierSlot);
  return nextSlot !== null && (nextSlot === Math.max(slot, FINAL_SLOT) || isFeederSlot(nextSlot, slot));
}

/** The two seeds that meet in `slot` when the better seed always wins. */
export function getSlotSeeds(slot: number): [number, number] {
  const nextSlot = getNextSlot(slot);
  if (nextSlot === null) return [1, 2];
  const [upperSeed, lowerSeed] = getSlotSeeds(nextSlot);
  const seed = slot % 2 === 0 ? upperSeed : lowerSeed;
  return [seed, 2 * (upperSeed + lowerSeed) - 1 - seed];
}

/** The round's slots that are not byes, with the third-place game before the final. */
export function listPlayedSlots(roundIndex: number, entrantCount: number, hasThirdPlace: boolean): number[] {
  const roundCount = countRounds(entrantCount);
  const slots = listRoundSlots(roundIndex, roundCount).filter(
    (slot) => roundIndex > 0 || getSlotSeeds(slot)[1] <= entrantCount,
  );
  return hasThirdPlace && roundIndex === roundCount - 1 ? [THIRD_PLACE_SLOT, ...slots] : slots;
}

/** The middle of a series from 0 (top of the bracket) to 1. */
export function getSlotPosition(slot: number): number {
  if (slot <= FINAL_SLOT) return 0.5;
  return (slot + 0.5) / 2 ** (31 - Math.clz32(slot)) - 1;
}
