import type { BySide } from '@homestand/domain/common/sides';
import { createRoundRobin } from '@homestand/domain/scheduling/roundRobin';

/** A round robin followed by the same matchdays with home and away exchanged. */
export function createDoubleRoundRobin<Entrant>(entrants: readonly Entrant[]): BySide<Entrant>[][] {
  const firstHalf = createRoundRobin(entrants);
  return [...firstHalf, ...firstHalf.map((pairings) => pairings.map(({ home, away }) => ({ home: away, away: home })))];
}
