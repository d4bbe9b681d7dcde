import { expect, test } from 'vitest';
import { scoreGame } from '../../../test/scoreGame.ts';
import { findNextBowler } from './turns.ts';

test.each([
  ['the same bowler in the middle of a frame', 'A10 B7', 'B'],
  ['the first bowler once the team has finished a frame', 'A10 B7 B2', 'A'],
  ['the next bowler after a strike', 'A10 B10 C10 A10', 'B'],
  ['the same bowler while catching up with a teammate', 'A10 A10 A10 B10', 'B'],
])('the next ball goes to %s', (_title, balls, expectedPlayerId) => {
  const events = balls
    .split(' ')
    .map((ball) => ({ type: 'frame', side: 'home', playerId: ball[0], value: Number(ball.slice(1)) }));
  const { bowlers } = scoreGame('bowling', events).state;
  expect(findNextBowler(bowlers, events.at(-1).playerId).playerId).toBe(expectedPlayerId);
});
