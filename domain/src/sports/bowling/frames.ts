import { sumBy } from '../../common/collections.ts';

export const FRAME_COUNT = 10;
export const PIN_COUNT = 10;

export interface Frame {
  /** One per ball: "X", "/", "-" or the pins. */
  marks: string[];
  /** The game's score after this frame. Bonus balls that are still to come count as 0. */
  runningTotal: number;
}

export interface Scorecard {
  frames: Frame[];
  total: number;
  /** The frame of the next ball, from 1. */
  frameNumber: number;
  /** Pins that the next ball can take; 0 once the game is complete. */
  standingPins: number;
}

function markBalls(balls: number[]): { marks: string[]; standingPins: number } {
  let remainingPins: number | null = null;
  const marks = balls.map((pins) => {
    const isSecondBall = remainingPins !== null;
    const isCleared = pins === (remainingPins ?? PIN_COUNT);
    remainingPins = isSecondBall || isCleared ? null : PIN_COUNT - pins;
    if (isCleared) return isSecondBall ? '/' : 'X';
    return pins === 0 ? '-' : String(pins);
  });
  return { marks, standingPins: remainingPins ?? PIN_COUNT };
}

/** Scores one bowler's game so far. No ball may exceed the standingPins of the balls before it. */
export function buildScorecard(balls: number[]): Scorecard {
  const frames: Frame[] = [];
  let total = 0;
  let ballIndex = 0;
  for (let frameNumber = 1; frameNumber <= FRAME_COUNT; frameNumber++) {
    const [first = 0, second = 0] = balls.slice(ballIndex);
    const scoringBallCount = first + second >= PIN_COUNT ? 3 : 2;
    const ballCount = frameNumber === FRAME_COUNT ? scoringBallCount : first === PIN_COUNT ? 1 : 2;
    const { marks, standingPins } = markBalls(balls.slice(ballIndex, ballIndex + ballCount));
    total += sumBy(balls.slice(ballIndex, ballIndex + scoringBallCount), (pins) => pins);
    if (marks.length > 0) frames.push({ marks, runningTotal: total });
    if (marks.length < ballCount) return { frames, total, frameNumber, standingPins };
    ballIndex += ballCount;
  }
  return { frames, total, frameNumber: FRAME_COUNT, standingPins: 0 };
}
