import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { groupBy } from '../common/collections.ts';
import { getSportRules } from '../sports/registry.ts';
import { generateSchedule } from './generateSchedule.ts';
import { listPlanWarnings } from './scheduleTexts.ts';

const createIds = (prefix, length) => Array.from({ length }, (_value, index) => `${prefix}${index}`);
const getPairKey = (game) => [game.homeTeamId, game.awayTeamId].sort().join();
const toExistingGame = (game) => ({
  status: 'scheduled',
  isKnockout: false,
  utcOffsetMinutes: 0,
  venueId: null,
  matchday: null,
  ...game,
});

const DEFAULT_SETTINGS = {
  meetingCount: 2,
  startDate: '2031-03-01',
  endDate: null,
  weekdays: [6],
  cadence: 'weekly',
  times: ['10:00', '12:00'],
  gameMinutes: 120,
  venueIds: createIds('venue', 10),
  skippedDates: [],
};

function createPlan(teamCounts, settings = {}, existingGames = []) {
  return generateSchedule({
    settings: { ...DEFAULT_SETTINGS, ...settings },
    divisions: teamCounts.map((teamCount, index) => ({
      id: 'ABC'[index],
      teamIds: createIds('ABC'[index], teamCount),
    })),
    existingGames: existingGames.map(toExistingGame),
    convertLocalDateTime: (localDateTime) => `${localDateTime}:00.000Z`,
  });
}

function listDoubleBookings(games, gameMinutes = DEFAULT_SETTINGS.gameMinutes) {
  const bookings = games.flatMap((game) =>
    [game.homeTeamId, game.awayTeamId, game.venueId]
      .filter(Boolean)
      .map((id) => ({ id, startMs: Date.parse(game.startAt) })),
  );
  bookings.sort((first, second) => first.startMs - second.startMs);
  return [...groupBy(bookings, ({ id }) => id).values()].flatMap((list) =>
    list.filter(({ startMs }, index) => index > 0 && startMs - list[index - 1].startMs < gameMinutes * 60_000),
  );
}

const teamCountsArbitrary = fc.array(fc.integer({ min: 2, max: 40 }), { minLength: 1, maxLength: 3 });
const dateArbitrary = fc
  .nat(400)
  .map((dayCount) => new Date(Date.UTC(2031, 2, 1 + dayCount)).toISOString().slice(0, 10));
const settingsArbitrary = fc.record({
  meetingCount: fc.constantFrom(1, 2),
  endDate: fc.option(dateArbitrary),
  weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
  cadence: fc.constantFrom('weekly', 'daily'),
  times: fc.subarray(['00:15', '09:00', '10:00', '12:30', '19:00', '23:30'], { minLength: 1 }),
  gameMinutes: fc.constantFrom(45, 120),
  venueIds: fc.nat(8).map((venueCount) => createIds('venue', venueCount)),
  skippedDates: fc.array(dateArbitrary),
});

describe.each([1, 2])('with %i meetings', (meetingCount) => {
  test.each(Array.from({ length: 39 }, (_value, index) => index + 2))(
    '%i teams get a complete, balanced season',
    (teamCount) => {
      const { plannedGames, unscheduledPairings } = createPlan([teamCount], { meetingCount });
      expect(unscheduledPairings).toEqual([]);
      const meetings = [...groupBy(plannedGames, getPairKey).values()];
      expect(meetings.map((games) => new Set(games.map((game) => game.homeTeamId)).size)).toEqual(
        Array((teamCount * (teamCount - 1)) / 2).fill(meetingCount),
      );
      expect(plannedGames).toHaveLength(meetings.length * meetingCount);
      for (const teamId of createIds('A', teamCount)) {
        const countGames = (side) => plannedGames.filter((game) => game[side] === teamId).length;
        expect(Math.abs(countGames('homeTeamId') - countGames('awayTeamId'))).toBeLessThanOrEqual(2 - meetingCount);
      }
      const matchdayDates = new Set(plannedGames.map(({ matchday, startAt }) => `${matchday} ${startAt.slice(0, 10)}`));
      expect(matchdayDates.size).toBe((teamCount - 1 + (teamCount % 2)) * meetingCount);
      expect(listDoubleBookings(plannedGames)).toEqual([]);
    },
  );
});

test('any settings give only allowed slots, book nothing twice and account for every pairing', () => {
  fc.assert(
    fc.property(teamCountsArbitrary, settingsArbitrary, (teamCounts, settings) => {
      const { plannedGames, unscheduledPairings } = createPlan(teamCounts, settings);
      const pairCount = teamCounts.reduce((total, count) => total + (count * (count - 1)) / 2, 0);
      const meetings = [...groupBy([...plannedGames, ...unscheduledPairings], getPairKey).values()];
      expect(meetings.map(({ length }) => length)).toEqual(Array(pairCount).fill(settings.meetingCount));
      expect(listDoubleBookings(plannedGames, settings.gameMinutes)).toEqual([]);
      const isAllowed = ({ startAt }) =>
        settings.weekdays.includes(new Date(startAt).getUTCDay()) &&
        settings.times.includes(startAt.slice(11, 16)) &&
        !settings.skippedDates.includes(startAt.slice(0, 10)) &&
        startAt > DEFAULT_SETTINGS.startDate &&
        startAt.slice(0, 10) <= (settings.endDate ?? '9999');
      expect(plannedGames.filter((game) => !isAllowed(game))).toEqual([]);
    }),
    { numRuns: 60 },
  );
});

test('existing games are neither repeated nor overlapped', () => {
  fc.assert(
    fc.property(
      teamCountsArbitrary,
      settingsArbitrary,
      fc.integer({ min: 1, max: 9 }),
      (teamCounts, settings, stride) => {
        const existingGames = createPlan(teamCounts).plannedGames.filter((_game, index) => index % stride === 0);
        const plan = createPlan(teamCounts, { ...settings, meetingCount: 2 }, existingGames);
        const pairings = [...existingGames, ...plan.plannedGames, ...plan.unscheduledPairings];
        expect(plan.existingCount).toBe(existingGames.length);
        expect(new Set(pairings.map((game) => `${game.homeTeamId} ${game.awayTeamId}`)).size).toBe(pairings.length);
        expect(listDoubleBookings([...existingGames, ...plan.plannedGames], settings.gameMinutes)).toEqual([]);
      },
    ),
    { numRuns: 30 },
  );
});

test('a team that joins late takes the byes of the existing matchdays', () => {
  const { plannedGames } = createPlan([10], {}, createPlan([9]).plannedGames);
  expect(plannedGames.map(({ matchday }) => matchday)).toEqual(
    Array.from({ length: 18 }, (_value, index) => index + 1),
  );
});

test('return games follow a single round robin and continue its numbering', () => {
  const { plannedGames } = createPlan([4], {}, createPlan([4], { meetingCount: 1 }).plannedGames);
  expect(plannedGames.map(({ matchday }) => matchday)).toEqual([4, 4, 5, 5, 6, 6]);
});

test('a cancelled or knockout game is not a meeting, and a postponed one is', () => {
  const game = { homeTeamId: 'A0', awayTeamId: 'A1', startAt: '2031-03-01T10:00:00.000Z' };
  const countPlannedGames = (fields) =>
    createPlan([2], { meetingCount: 1 }, [{ ...game, ...fields }]).plannedGames.length;
  expect([{ status: 'cancelled' }, { isKnockout: true }, { status: 'postponed' }].map(countPlannedGames)).toEqual([
    1, 1, 0,
  ]);
});

test('no team always starts at the same time', () => {
  const { plannedGames } = createPlan([10, 9, 8], { venueIds: createIds('venue', 7) });
  const gamesByHomeTeam = [...groupBy(plannedGames, (game) => game.homeTeamId).values()];
  expect(gamesByHomeTeam.map((games) => new Set(games.map(({ startAt }) => startAt.slice(11))).size)).toEqual(
    Array(27).fill(2),
  );
});

test('warnings name what does not fit', () => {
  const settings = {
    ...DEFAULT_SETTINGS,
    venueIds: ['venue'],
    times: ['10:00', '11:00', '12:00'],
    endDate: '2031-03-29',
  };
  expect(listPlanWarnings(createPlan([6], settings), settings, getSportRules('football').terms)).toEqual([
    expect.stringContaining("20 games don't fit by the last date"),
    expect.stringContaining('has 3 games and a week has room for 2'),
    expect.stringContaining('Not used: 11:00'),
  ]);
});
