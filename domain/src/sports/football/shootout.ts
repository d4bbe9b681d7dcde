import { getOpposingSide, type Side } from '../../common/sides.ts';
import type { ScorePair } from '../../results/gameResult.ts';
import { getLeadingSide } from '../../results/scores.ts';

const REGULAR_KICK_COUNT = 5;

export interface ShootoutKick {
  side: Side;
  scored: boolean;
}

function countKicks(kicks: ShootoutKick[]): ScorePair {
  const homeCount = kicks.filter((kick) => kick.side === 'home').length;
  return [homeCount, kicks.length - homeCount];
}

export function getShootoutScore(kicks: ShootoutKick[]): ScorePair {
  return countKicks(kicks.filter((kick) => kick.scored));
}

/** Returns null until the lead exceeds the other side's remaining kicks. Sudden death adds one kick each at a time. */
export function getShootoutWinner(kicks: ShootoutKick[]): Side | null {
  const [homeGoals, awayGoals] = getShootoutScore(kicks);
  const [homeKicks, awayKicks] = countKicks(kicks);
  const leader = getLeadingSide([homeGoals, awayGoals]);
  const remainingKicks =
    Math.max(REGULAR_KICK_COUNT, homeKicks, awayKicks) - (leader === 'home' ? awayKicks : homeKicks);
  return Math.abs(homeGoals - awayGoals) > remainingKicks ? leader : null;
}

/** Returns null before the first kick, which either side may take. */
export function getNextKickSide(kicks: ShootoutKick[]): Side | null {
  const lastKick = kicks.at(-1);
  return lastKick ? getOpposingSide(lastKick.side) : null;
}
