import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createGame, createTeamSummary } from '../../test/createGame.ts';
import { groupBy, hasUniqueItems, sumBy } from '../common/collections.ts';
import { computeGameChanges, computeSeries, countWins, isEntrant } from './computeSeries.ts';
import { findCurrentSeries } from './currentSeries.ts';
import { listPlacings } from './placings.ts';
import { resolveRounds } from './rounds.ts';
import { listSplitTies, selectQualifiers, separateTeammates } from './seeding.ts';
import { formatSeriesGameName, formatSeriesStatus } from './seriesLabels.ts';
import { countRounds, getSlotSeeds, listPlayedSlots, listRoundSlots } from './slots.ts';

/** An in-memory bracket whose team ids are "S1", "S2" and so on, reconciled after each result as on the server. */
function createModel(entrantCount, { bestOf = 1, thirdPlaceName = null } = {}) {
  const entrants = Array.from({ length: entrantCount }, (_value, index) => {
    const id = `S${index + 1}`;
    return { id, seed: index + 1, team: createTeamSummary(id), player: null };
  });
  const rounds = resolveRounds(entrantCount).map((round) => ({ ...round, bestOf }));
  const bracket = { entrantCount, entrants, rounds, thirdPlaceName };
  const model = {
    games: [],
    getSeries: () => computeSeries(bracket, model.games),
    listPlacingIds: () => listPlacings(model.getSeries()).map(({ rank, entrant }) => `${rank} ${entrant.id}`),
    listPairings: () => model.games.map((game) => `${game.bracketSlot} ${game.homeTeamId}-${game.awayTeamId}`).sort(),
    reconcileGames() {
      const { missingGames, obsoleteGames } = computeGameChanges(bracket, model.games);
      const newGames = missingGames.map(({ series, gameNumber, home, away }) =>
        createGame({
          bracketSlot: series.slot,
          seriesGameNumber: gameNumber,
          homeTeamId: home.id,
          awayTeamId: away.id,
        }),
      );
      model.games = [...model.games.filter((game) => !obsoleteGames.includes(game)), ...newGames];
      expect(computeGameChanges(bracket, model.games)).toEqual({ missingGames: [], obsoleteGames: [] });
    },
    setOutcome(slot, outcome, gameNumber = 1) {
      const game = model.games.find((other) => other.bracketSlot === slot && other.seriesGameNumber === gameNumber);
      Object.assign(game, { outcome, status: outcome ? 'final' : 'scheduled' });
      model.reconcileGames();
    },
    finishGames(getOutcome) {
      while (model.games.some(({ outcome }) => !outcome)) {
        for (const game of model.games) game.outcome ??= getOutcome(game);
        model.reconcileGames();
      }
    },
  };
  model.reconcileGames();
  return model;
}

const optionsArbitrary = fc.record({
  bestOf: fc.constantFrom(1, 3, 5, 7),
  thirdPlaceName: fc.constantFrom(null, 'Third'),
});
const outcomeArbitrary = fc
  .array(fc.constantFrom('home', 'away'), { minLength: 61, maxLength: 61 })
  .map((outcomes) => (game) => outcomes[(game.bracketSlot * 7 + game.seriesGameNumber) % outcomes.length]);

const ENTRANT_COUNTS = Array.from({ length: 127 }, (_value, index) => index + 2);

test.each(ENTRANT_COUNTS)('%i entrants: one champion, nobody twice in a round, no bye as a win', (entrantCount) => {
  const property = fc.property(optionsArbitrary, outcomeArbitrary, (options, getOutcome) => {
    const model = createModel(entrantCount, options);
    model.finishGames(getOutcome);
    const allSeries = [...model.getSeries().values()];
    const losers = allSeries
      .filter(({ slot }) => slot > 0)
      .map(({ loser }) => loser)
      .filter(isEntrant);
    const champions = listPlacings(model.getSeries()).filter(({ rank }) => rank === 1);
    expect(champions).toHaveLength(1);
    expect(losers).toHaveLength(entrantCount - 1);
    expect(new Set([...losers, champions[0].entrant]).size).toBe(entrantCount);

    for (const roundSeries of groupBy(allSeries, ({ roundIndex }) => roundIndex).values()) {
      const entrants = roundSeries.flatMap(({ participants }) => participants.filter(isEntrant));
      expect(new Set(entrants).size).toBe(entrants.length);
    }
    const byes = allSeries.filter(({ slot, participants }) => slot > 0 && participants.includes('bye'));
    expect(byes.map(({ winner }) => winner.seed).sort((first, second) => first - second)).toEqual(
      byes.map((_bye, index) => index + 1),
    );
    expect(byes.flatMap(({ seriesGames }) => seriesGames)).toEqual([]);
    const countSeriesWins = (series) =>
      sumBy(series.participants.filter(isEntrant), (entrant) => countWins(series, entrant));
    expect(sumBy(allSeries, countSeriesWins)).toBe(model.games.length);
  });
  fc.assert(property, { numRuns: 3 });
});

test('a corrected result gives the bracket that a right first entry would have given', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 24 }),
      optionsArbitrary,
      outcomeArbitrary,
      fc.nat(),
      (entrantCount, options, getOutcome, gameIndex) => {
        const [expectedModel, model] = [createModel(entrantCount, options), createModel(entrantCount, options)];
        expectedModel.finishGames(getOutcome);
        const { bracketSlot, seriesGameNumber, outcome } = expectedModel.games[gameIndex % expectedModel.games.length];
        const isMistyped = (game) => game.bracketSlot === bracketSlot && game.seriesGameNumber === seriesGameNumber;
        model.finishGames((game) => (isMistyped(game) ? { home: 'away', away: 'home' }[outcome] : getOutcome(game)));
        model.setOutcome(bracketSlot, outcome, seriesGameNumber);
        model.finishGames(getOutcome);
        expect(model.listPairings()).toEqual(expectedModel.listPairings());
        expect(model.listPlacingIds()).toEqual(expectedModel.listPlacingIds());
      },
    ),
  );
});

test('eight seeds pair as 1-8, 4-5, 2-7 and 3-6', () => {
  expect(createModel(8).listPairings()).toEqual(['4 S1-S8', '5 S4-S5', '6 S2-S7', '7 S3-S6']);
});

test('a series alternates its host, drops an unneeded game and gets it back after a correction', () => {
  const model = createModel(2, { bestOf: 3 });
  const getStatus = () => formatSeriesStatus(model.getSeries().get(1));
  expect(model.games.map((game) => game.homeTeamId)).toEqual(['S1', 'S2', 'S1']);
  model.setOutcome(1, 'home');
  expect(getStatus()).toBe('S1 lead 1–0');
  model.setOutcome(1, 'away', 2);
  expect([getStatus(), model.games.length]).toEqual(['S1 won 2–0', 2]);
  model.setOutcome(1, 'home', 2);
  expect([getStatus(), model.games.length]).toEqual(['Series level 1–1', 3]);
});

test('a no contest is played again, and a double forfeit gives the next opponent a bye', () => {
  const model = createModel(4);
  model.setOutcome(2, 'noContest');
  model.setOutcome(2, 'home', 2);
  model.setOutcome(3, 'doubleLoss');
  expect(model.listPlacingIds()).toEqual(['1 S4', '3 S1']);
});

test.each([
  [3, null, ['1 S1', '2 S2', '3 S3']],
  [11, null, ['1 S1', '2 S2', '3 S4', '3 S3']],
  [11, 'Bronze', ['1 S1', '2 S2', '3 S3']],
])('%i entrants with thirdPlaceName %j end as %j', (entrantCount, thirdPlaceName, expectedIds) => {
  const model = createModel(entrantCount, { thirdPlaceName });
  model.finishGames(() => 'home');
  expect(model.listPlacingIds()).toEqual(expectedIds);
});

test("the current series is the given game's, else a followed team's, else a live one, else the first open one", () => {
  const model = createModel(8);
  const findSlot = (hints) => findCurrentSeries(model.getSeries(), hints).slot;
  model.setOutcome(4, 'home');
  expect(findSlot({})).toBe(5);
  model.games.at(-1).status = 'live';
  expect(findSlot({ teamIds: ['S8'] })).toBe(7);
  expect(findSlot({ teamIds: ['S7'] })).toBe(6);
  expect(findSlot({ teamIds: ['S7'], gameId: model.games[0].id })).toBe(4);
});

test('teammates meet in the first round no more often than their number forces', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('A', 'A', 'B', 'C'), { minLength: 2, maxLength: 40, size: 'max' }), (keys) => {
      const seeds = separateTeammates(keys, (key) => key);
      const pairs = listPlayedSlots(0, keys.length, false).map(getSlotSeeds);
      const largestCount = Math.max(...[...groupBy(keys, (key) => key).values()].map(({ length }) => length));
      expect(seeds.toSorted()).toEqual(keys.toSorted());
      expect(pairs.filter(([upper, lower]) => seeds[upper - 1] === seeds[lower - 1])).toHaveLength(
        Math.max(0, largestCount - (keys.length - pairs.length)),
      );
    }),
  );
});

/** The keys that can meet in someone's first bout: a first-round pair, two byes, or a bye and the pair that it awaits. */
function listFirstBoutGroups(keys) {
  const listSlotKeys = (slot) => getSlotSeeds(slot).flatMap((seed) => keys[seed - 1] ?? []);
  const siblingSlots = groupBy(listRoundSlots(0, countRounds(keys.length)), (slot) => Math.floor(slot / 2));
  return [...siblingSlots.values()].flatMap((slots) => {
    const groups = slots.map(listSlotKeys);
    return groups.some(({ length }) => length === 1) ? [groups.flat()] : groups;
  });
}

const academyKeysArbitrary = fc
  .tuple(fc.constantFrom('AB', 'AABC', 'ABC', 'ABCD', 'AABBCDEF'), fc.constantFrom(8, 16, 70))
  .chain(([keys, maxLength]) => fc.array(fc.constantFrom(...keys), { minLength: 2, maxLength, size: 'max' }));

test("nobody's first bout can be against a teammate, unless an academy outnumbers the first-bout groups", () => {
  const property = fc.property(academyKeysArbitrary, (keys) => {
    const seeds = separateTeammates(keys, (key) => key);
    const groups = listFirstBoutGroups(seeds);
    // By the pigeonhole principle, no order separates an academy with more entrants than there are groups.
    const isAvoidable = [...groupBy(keys, (key) => key).values()].every(({ length }) => length <= groups.length);
    expect(seeds.toSorted()).toEqual(keys.toSorted());
    expect(groups.every(hasUniqueItems)).toBe(isAvoidable);
    expect(separateTeammates(seeds, (key) => key)).toEqual(seeds);
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

test('the bouts that a draw fixes pair teammates no more often than their number forces', () => {
  const property = fc.property(academyKeysArbitrary, (keys) => {
    const seeds = separateTeammates(keys, (key) => key);
    const getKey = (teamId) => seeds[Number(teamId.slice(1)) - 1];
    const { games } = createModel(keys.length);
    const largestCount = Math.max(...[...groupBy(keys, (key) => key).values()].map(({ length }) => length));
    expect(games.filter((game) => getKey(game.homeTeamId) === getKey(game.awayTeamId))).toHaveLength(
      Math.max(0, largestCount - (keys.length - games.length)),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('two teammates with byes are separated, and both keep a bye', () => {
  expect(separateTeammates(['B1', 'A1', 'A2', 'C1', 'D1'], ([key]) => key)).toEqual(['A2', 'A1', 'B1', 'C1', 'D1']);
});

test.each([
  [['A'], 3, ['A1', 'A2', 'A3']],
  [['A', 'B'], 2, ['A1', 'B1', 'A2', 'B2']],
  [['A', 'B', 'C'], 2, ['A1', 'B1', 'C1', 'A2', 'C2', 'B2']],
])('tables %j with %i qualifiers each seed as %j', (names, countPerTable, expectedIds) => {
  const tables = names.map((name) => ({ entrantIds: [1, 2, 3, 4].map((rank) => name + rank) }));
  expect(selectQualifiers(tables, countPerTable)).toEqual(expectedIds);
});

test('listSplitTies returns only the ties that the selection divides', () => {
  const tables = [{ entrantIds: [...'ABCDEF'], ranks: [1, 1, 3, 3, 5, 5] }];
  expect(listSplitTies(tables, [...'ABC'])).toEqual([['C', 'D']]);
  expect(listSplitTies(tables, [...'ABCD'])).toEqual([]);
});

test.each([
  ['basketball', 'Game 2'],
  ['volleyball', 'Match 2'],
  ['bowling', 'Match 2'],
  ['mma', 'Bout 2'],
])('the second game of a %s series is "%s"', (sport, expectedName) => {
  expect(formatSeriesGameName(createGame({ sport, seriesGameNumber: 2 }))).toBe(expectedName);
});
