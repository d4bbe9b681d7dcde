import { describe, expect, test } from 'vitest';
import { repeatEvent, scoreGame } from '../../../test/scoreGame.ts';

const createEvent = (type, side, variant, fields) => ({ type, side, variant, ...fields });

describe('jiu-jitsu', () => {
  test.each(Object.entries({ takedown: 2, sweep: 2, kneeOnBelly: 2, guardPass: 3, mount: 4, backControl: 4 }))(
    '%s scores %i',
    (technique, expectedPoints) => {
      expect(scoreGame('jiujitsu', [createEvent('point', 'home', technique)]).result.homeScore).toBe(expectedPoints);
    },
  );

  test.each([
    [
      'submission',
      [...repeatEvent(2, createEvent('point', 'away', 'mount')), createEvent('ending', 'home', 'submission')],
    ],
    ['points', [createEvent('advantage', 'away'), createEvent('point', 'home', null, { value: 2 })]],
    ['advantages', [createEvent('penalty', 'home'), createEvent('advantage', 'home')]],
    ['penalties', [createEvent('penalty', 'away')]],
    ['refereeDecision', [createEvent('ending', 'home', 'refereeDecision')]],
  ])('home wins by %s, also against a teammate', (method, events) => {
    const { result, finishProblem } = scoreGame('jiujitsu', events, { awayTeamId: 'A' });
    expect(result.resultDetails).toMatchObject({ winner: 'home', method });
    expect(finishProblem).toBeNull();
  });

  test('the referee decides a level match and no other', () => {
    expect(scoreGame('jiujitsu', []).finishProblem).toContain("referee's decision");
    const events = [createEvent('advantage', 'away'), createEvent('ending', 'home', 'refereeDecision')];
    expect(() => scoreGame('jiujitsu', events)).toThrow('only when');
  });
});

describe('MMA', () => {
  test('a knockout records its round and time, and ends the bout', () => {
    const events = [
      { type: 'clockStart' },
      { type: 'periodEnd', atSeconds: 180 },
      { type: 'clockStart', atSeconds: 240 },
      createEvent('ending', 'away', 'knockout', { atSeconds: 315 }),
    ];
    const { result, timeline } = scoreGame('mma', events);
    expect(result.resultDetails).toEqual({ winner: 'away', method: 'knockout', round: 2, elapsedSeconds: 75 });
    expect(timeline.at(-1)).toMatchObject({ title: 'KO', timeLabel: '1:15', periodLabel: 'Round 2' });
    expect(() => scoreGame('mma', [...events, { type: 'clockStart' }])).toThrow('already ended');
  });

  test.each([
    [
      {
        judgeCards: [
          [29, 28],
          [28, 29],
          [29, 28],
        ],
      },
      { winner: 'home', method: 'splitDecision' },
    ],
    [{ variant: 'draw' }, { method: 'draw' }],
    [{ variant: 'noContest' }, { method: 'noContest' }],
  ])('the ending %j can finish', (fields, expectedDetails) => {
    const { result, finishProblem } = scoreGame('mma', [{ type: 'ending', ...fields }]);
    expect(result.resultDetails).toMatchObject(expectedDetails);
    expect(finishProblem).toBeNull();
  });

  test('a bout needs an ending, and has no fourth round', () => {
    expect(scoreGame('mma', repeatEvent(3, { type: 'periodStart' })).finishProblem).toBe('Choose how the bout ended.');
    expect(() => scoreGame('mma', repeatEvent(4, { type: 'periodStart' }))).toThrow('No round is left');
  });
});
