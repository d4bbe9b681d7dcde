import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scoreGame } from '../../test/scoreGame.ts';
import { SPORTS } from '../sports/sport.ts';
import { catchRejection, EventRejectionError } from './eventChecks.ts';
import { appendEvent, replayLog, resolveEvents } from './eventLog.ts';
import { EVENT_TYPES } from './gameEvent.ts';
import { mergeStatLines } from './mergeStatLines.ts';
import { describeLog } from './timeline.ts';
import { timelineEntrySchema } from './timelineEntry.ts';

const createGoal = (teamId, fields) => ({ type: 'goal', teamId, ...fields });

test('an edit keeps the id and position of its target, and the log only grows', () => {
  const { log, timeline } = scoreGame('football', [
    createGoal('A'),
    createGoal('A'),
    createGoal('B', { targetId: '0' }),
  ]);
  expect(timeline).toMatchObject([
    { eventId: '0', score: [0, 1] },
    { eventId: '1', score: [1, 1] },
  ]);
  expect(log.map(({ teamId }) => teamId)).toEqual(['A', 'A', 'B']);
});

test('a replay reuses the transitions of an unchanged prefix, and no others', () => {
  const { log, context } = scoreGame('football', [createGoal('A'), createGoal('A'), createGoal('B')]);
  const { transitions } = replayLog(log, context);
  const shorterReplay = replayLog([log[0], log[2]], context);
  expect(shorterReplay.transitions[0]).toBe(transitions[0]);
  expect(shorterReplay.state.score).toEqual([1, 1]);
  expect(replayLog(log, { ...context, homeTeamId: 'B', awayTeamId: 'A' }).state.score).toEqual([1, 2]);
});

test('a replayed event is described again when its player is renamed', () => {
  const { log, context } = scoreGame('football', [createGoal('A', { playerId: 'Ana' })]);
  const getTitle = (name) => describeLog(log, context, [{ id: 'Ana', name }])[0].entry.title;
  expect([getTitle('Ana'), getTitle('Anna')]).toEqual(['Ana', 'Anna']);
});

test('an appearance gives a stat line and no timeline entry', () => {
  const { stats, timeline } = scoreGame('padel', [{ type: 'appearance', teamId: 'A', playerId: 'Ana' }]);
  expect([stats, timeline]).toEqual([{ Ana: {} }, []]);
});

test('a replacement restores a voided event', () => {
  const events = [createGoal('A'), { type: 'void', targetId: '0' }];
  expect(scoreGame('football', events).result.homeScore).toBe(0);
  expect(scoreGame('football', [...events, createGoal('A', { targetId: '0' })]).result.homeScore).toBe(1);
});

test.each([
  [{ type: 'void' }, 'not in this game'],
  [{ type: 'void', targetId: 'unknown' }, 'not in this game'],
  [createGoal('C', { targetId: '0' }), 'one of the two teams'],
  [{ type: 'void', targetId: '0' }, 'A later event depends on this one'],
])('refuses the correction %j', (correction, expectedMessage) => {
  const events = [createGoal('A'), createGoal('B'), { type: 'shootout', teamId: 'A', scored: true }, correction];
  expect(() => scoreGame('football', events, { isKnockout: true })).toThrow(expectedMessage);
});

test("merging stat lines applies the log's change and keeps typed counts", () => {
  const createLines = (statsByPlayerId) =>
    Object.entries(statsByPlayerId).map(([playerId, stats]) => ({ playerId, teamId: 'A', stats }));
  const mergedLines = mergeStatLines(
    createLines({ Ana: { goals: 1 }, Bea: { goals: 1, assists: 2 }, Cleo: {} }),
    createLines({ Ana: { goals: 1 }, Bea: { goals: 1 } }),
    createLines({ Bea: { goals: 2 }, Dora: {} }),
  );
  expect(mergedLines).toEqual(createLines({ Bea: { goals: 2, assists: 2 }, Cleo: {}, Dora: {} }));
});

const eventArbitrary = fc.record(
  {
    type: fc.constantFrom(...EVENT_TYPES),
    teamId: fc.constantFrom('A', 'B'),
    playerId: fc.constantFrom('Ana', 'Bea', null),
    inPlayerId: fc.constant('Cleo'),
    targetId: fc.oneof(fc.constant(null), fc.nat(10).map(String)),
    period: fc.oneof(fc.constant(null), fc.integer({ min: 1, max: 6 })),
    minute: fc.nat(130),
    elapsedMs: fc.nat(3_000_000),
    card: fc.constantFrom('yellow', 'red'),
    scored: fc.boolean(),
    value: fc.nat(10),
    variant: fc.constantFrom(null, null, 'ownGoal', 'submission', 'rebounds', 'strikeout'),
  },
  { requiredKeys: ['type', 'teamId'] },
);

test.each(SPORTS)('%s: any accepted log gives the state of its resolved events, and can be described', (sport) => {
  fc.assert(
    fc.property(fc.array(eventArbitrary, { minLength: 80, maxLength: 120 }), fc.boolean(), (candidates, isKnockout) => {
      const { context, log, state: initialState } = scoreGame(sport, [], { isKnockout });
      let state = initialState;
      for (const fields of candidates) {
        const event = { ...fields, id: String(log.length), occurredAt: '2027-01-09T10:00:00.000Z' };
        const outcome = catchRejection(() => appendEvent(state, log, event, context));
        if (outcome instanceof EventRejectionError) continue;
        state = outcome;
        log.push(event);
      }
      expect(replayLog(log, context)).toMatchObject({ state, rejectionsByEventId: new Map() });
      const resolvedGame = scoreGame(sport, resolveEvents(log), { isKnockout });
      expect(resolvedGame.state).toEqual(state);
      expect(timelineEntrySchema.array().safeParse(resolvedGame.timeline).error).toBeUndefined();
    }),
  );
});
