import { getGameNumber, type BowlerState } from './events.ts';
import { buildScorecard, FRAME_COUNT } from './frames.ts';

/** Frames completed tonight. A frame in progress counts as a half. */
function countFrames({ games }: BowlerState): number {
  const gameIndex = getGameNumber(games, {}) - 1;
  const { frames, frameNumber } = buildScorecard(games[gameIndex] ?? []);
  return gameIndex * FRAME_COUNT + frameNumber - (frames.length === frameNumber ? 0.5 : 1);
}

/**
 * Who bowls after a ball by playerId: the same bowler until the frame ends, then the next teammate in bowling order who
 * is on that frame or the next. So a scorer who enters one bowler's game at a time stays with that bowler.
 */
export function findNextBowler(
  bowlers: readonly BowlerState[],
  playerId: string | null | undefined,
): BowlerState | undefined {
  const index = bowlers.findIndex((bowler) => bowler.playerId === playerId);
  const current = bowlers[index];
  if (!current) return undefined;
  const frameCount = countFrames(current);
  if (!Number.isInteger(frameCount)) return current;
  const teammates = [...bowlers.slice(index + 1), ...bowlers.slice(0, index)].filter(
    ({ side, absentScore }) => side === current.side && absentScore === null,
  );
  return teammates.find((bowler) => [frameCount - 1, frameCount].includes(countFrames(bowler))) ?? current;
}
