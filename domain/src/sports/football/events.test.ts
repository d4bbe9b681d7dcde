import { describe, expect, test } from 'vitest';
import { scoreGame, START_MS } from '../../../test/scoreGame.ts';
import { formatClock } from '../../events/gameClock.ts';

const createGoal = (teamId, fields) => ({ type: 'goal', teamId, ...fields });
const createCard = (card, fields) => ({ type: 'card', teamId: 'A', playerId: 'Ana', card, ...fields });
const createKicks = (outcomes) =>
  [...outcomes].map((outcome, index) => ({ type: 'shootout', teamId: 'AB'[index % 2], scored: outcome === '1' }));
const scoreLeagueGame = (...events) => scoreGame('football', events);
const scoreKnockoutGame = (...events) => scoreGame('football', events, { isKnockout: true });

describe('goals', () => {
  test('a goal credits scorer and assist, and may have neither', () => {
    const { result, stats, timeline } = scoreLeagueGame(
      createGoal('A', { playerId: 'Ana', assistId: 'Bea', minute: 10 }),
      createGoal('B', { minute: 20, variant: 'penalty' }),
    );
    expect(result).toMatchObject({
      homeScore: 1,
      awayScore: 1,
      periodScores: [
        [1, 1],
        [0, 0],
      ],
    });
    expect(stats).toEqual({ Ana: { goals: 1 }, Bea: { assists: 1 } });
    expect(timeline).toMatchObject([
      {
        kind: 'goal',
        timeLabel: "10'",
        title: 'Ana',
        detail: 'Goal · Assist: Bea',
        score: [1, 0],
        elapsedSeconds: 540,
      },
      { kind: 'penaltyGoal', side: 'away', title: 'Penalty', detail: null, score: [1, 1] },
    ]);
  });

  test('an own goal counts for the opponent and is not a goal of the player', () => {
    const { result, stats, timeline } = scoreLeagueGame(createGoal('A', { playerId: 'Ana', variant: 'ownGoal' }));
    expect(result).toMatchObject({ homeScore: 0, awayScore: 1, periodScores: [] });
    expect(stats).toEqual({ Ana: { ownGoals: 1 } });
    expect(timeline).toMatchObject([{ kind: 'ownGoal', side: 'away', timeLabel: null, elapsedSeconds: null }]);
  });

  test('45+2 sorts before 46, and running scores follow that order', () => {
    const { timeline } = scoreLeagueGame(
      createGoal('A', { minute: 46 }),
      createGoal('B', { minute: 45, addedMinute: 2 }),
    );
    expect(timeline).toMatchObject([
      { timeLabel: "45+2'", period: 1, elapsedSeconds: 46 * 60, score: [0, 1] },
      { timeLabel: "46'", period: 2, elapsedSeconds: 0, score: [1, 1] },
    ]);
  });

  test('minute 93 is added time in a league game and extra time in a drawn knockout game', () => {
    expect(scoreLeagueGame(createGoal('A', { minute: 93 })).timeline).toMatchObject([
      { timeLabel: "90+3'", period: 2 },
    ]);
    expect(scoreKnockoutGame(createGoal('A', { minute: 93 })).result).toMatchObject({
      periodScores: [
        [0, 0],
        [0, 0],
        [1, 0],
        [0, 0],
      ],
      resultDetails: { hasExtraTime: true },
    });
  });
});

describe('cards and substitutions', () => {
  test('a second yellow is one red card, and undoing it removes both', () => {
    const cards = [createCard('yellow'), createCard('yellow')];
    expect(scoreLeagueGame(...cards).stats).toEqual({ Ana: { yellowCards: 2, redCards: 1 } });
    expect(scoreLeagueGame(...cards).timeline.map(({ kind }) => kind)).toEqual(['yellowCard', 'secondYellowCard']);
    expect(scoreLeagueGame(...cards, { type: 'void', targetId: '1' }).stats).toEqual({ Ana: { yellowCards: 1 } });
  });

  test('a goal that is timed before the red card can be entered after it', () => {
    const { stats } = scoreLeagueGame(
      createCard('red', { minute: 60 }),
      createGoal('A', { playerId: 'Ana', minute: 50 }),
    );
    expect(stats).toEqual({ Ana: { goals: 1, redCards: 1 } });
  });

  test('a substituted player may return', () => {
    const { timeline } = scoreLeagueGame(
      { type: 'sub', teamId: 'A', playerId: 'Ana', inPlayerId: 'Bea' },
      { type: 'sub', teamId: 'A', playerId: 'Bea', inPlayerId: 'Ana' },
    );
    expect(timeline[1]).toMatchObject({ title: 'Ana', detail: 'On for Bea' });
  });
});

describe('clock', () => {
  const readClock = (events, atSeconds) =>
    formatClock(scoreLeagueGame(...events).liveStatus.clock, START_MS + atSeconds * 1000);

  test.each([
    ['runs', [], 75, '1:15'],
    ['pauses', [{ type: 'clockPause', atSeconds: 60 }], 500, '1:00'],
    [
      'resumes',
      [
        { type: 'clockPause', atSeconds: 60 },
        { type: 'clockStart', atSeconds: 100 },
      ],
      130,
      '1:30',
    ],
    ['runs on from a correction', [{ type: 'clockSet', elapsedMs: 600_000, atSeconds: 5 }], 10, '10:05'],
    ['shows added time', [{ type: 'addedTime', value: 3 }], 46 * 60, '46:00 +3'],
    [
      'starts the second half at 45:00',
      [{ type: 'periodEnd' }, { type: 'clockStart', atSeconds: 3600 }],
      3610,
      '45:10',
    ],
    ['is hidden when left running', [], 3 * 86_400, null],
  ])('%s', (_name, events, atSeconds, expectedText) => {
    expect(readClock([{ type: 'clockStart' }, ...events], atSeconds)).toBe(expectedText);
  });

  test("an event without a time takes the clock's, and its own time wins", () => {
    const { timeline, liveStatus } = scoreLeagueGame(
      { type: 'clockStart' },
      createGoal('A', { atSeconds: 610 }),
      { type: 'periodEnd' },
      createGoal('B', { period: 1, elapsedMs: 1_200_000, atSeconds: 9000 }),
    );
    expect(timeline).toMatchObject([{ timeLabel: "11'" }, { timeLabel: "21'" }, { title: 'Half-time', score: [1, 1] }]);
    expect(liveStatus).toMatchObject({ periodLabel: 'Half-time', clock: null });
  });
});

describe('shootout', () => {
  test.each([
    ['3-0 after three each', '101010', [3, 0], true],
    ['3-0 before the third reply', '10101', [3, 0], false],
    ['level after five each', '1111111111', [5, 5], false],
    ['sudden death before the reply', '11111111111', [6, 5], false],
    ['sudden death after the reply', '111111111110', [6, 5], true],
  ])('%s', (_name, outcomes, shootoutScore, isDecided) => {
    const { result, finishProblem } = scoreKnockoutGame(...createKicks(outcomes));
    expect(result).toMatchObject({ homeScore: 0, awayScore: 0, shootoutScore });
    expect(finishProblem).toBe(isDecided ? null : 'The shootout is not decided yet.');
  });

  test('its kicks are in no goal total', () => {
    const kick = { type: 'shootout', teamId: 'A', playerId: 'Ana', scored: true };
    const { stats, timeline } = scoreKnockoutGame(createGoal('A'), createGoal('B'), kick);
    expect(stats).toEqual({ Ana: {} });
    expect(timeline.at(-1)).toMatchObject({ periodLabel: 'Penalties', score: [1, 0] });
  });

  test.each([
    [[createGoal('A'), ...createKicks('1')], 'only for a drawn knockout game'],
    [createKicks('1010101'), 'already decided'],
    [[...createKicks('1'), ...createKicks('1')], "other team's kick"],
    [[...createKicks('1'), createGoal('A')], 'shootout has started'],
    [[createGoal('A'), { type: 'periodStart', period: 3 }], 'only for a drawn knockout game'],
  ])('refuses %j in a knockout game', (events, expectedMessage) => {
    expect(() => scoreKnockoutGame(...events)).toThrow(expectedMessage);
  });
});

test.each([
  [[createGoal('C')], 'one of the two teams'],
  [[createGoal('A', { playerId: 'Ana', assistId: 'Ana' })], 'cannot also have the assist'],
  [[createGoal('A', { variant: 'ownGoal', assistId: 'Ana' })], 'has no assist'],
  [[createGoal('A', { variant: 'constructor' })], 'Choose one from the list'],
  [[createCard('red'), createGoal('A', { playerId: 'Ana' })], 'sent off'],
  [[createCard('red'), { type: 'sub', teamId: 'A', playerId: 'Ana', inPlayerId: 'Bea' }], 'sent off'],
  [[createCard('red', { minute: 60 }), createCard('red', { minute: 10 })], 'already been sent off'],
  [[createCard('red', { playerId: null })], 'Choose the player'],
  [[{ type: 'clockStart' }, { type: 'addedTime', value: 31 }], 'from 0 to 30 minutes'],
  [createKicks('1'), 'only for a drawn knockout game'],
  [[{ type: 'periodStart', period: 3 }], 'only for a drawn knockout game'],
  [[{ type: 'frame', teamId: 'A' }], 'no such event'],
])('refuses %j in a league game', (events, expectedMessage) => {
  expect(() => scoreLeagueGame(...events)).toThrow(expectedMessage);
});
