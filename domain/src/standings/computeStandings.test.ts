import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDivisionSeason } from '../../test/createDivisionSeason.ts';
import { listAllowedTiebreakers } from '../leagues/leagueRules.ts';
import { SPORTS } from '../sports/sport.ts';
import { computeStandings } from './computeStandings.ts';

const ENTRANT_IDS = [...'ABCDE'];
const scorePairArbitrary = fc.tuple(fc.nat(3), fc.nat(3));
const gameArbitrary = fc
  .tuple(
    fc.shuffledSubarray(ENTRANT_IDS, { minLength: 2, maxLength: 2 }),
    scorePairArbitrary,
    fc.array(scorePairArbitrary, { maxLength: 3 }),
  )
  .map(([ids, scores, periodScores]) => [...ids, ...scores, { periodScores }]);
const createPermutationArbitrary = (items) => fc.shuffledSubarray(items, { minLength: items.length });

test.each(SPORTS)('the order of games and entrants does not change a %s table', (sport) => {
  fc.assert(
    fc.property(
      fc.array(gameArbitrary, { maxLength: 25, size: 'max' }),
      fc.shuffledSubarray(listAllowedTiebreakers(sport)),
      fc.gen(),
      (results, tiebreakers, generate) => {
        const { entries, games, config } = createDivisionSeason(ENTRANT_IDS, results, {
          sport,
          standingsRules: { tiebreakers },
        });
        const teams = entries.map(({ team }) => team);
        const shuffledRows = computeStandings(
          generate(createPermutationArbitrary, teams),
          generate(createPermutationArbitrary, games),
          config,
        );
        expect(shuffledRows).toEqual(computeStandings(teams, games, config));
      },
    ),
  );
});

test('a no contest is counted apart from the record', () => {
  const { games, config } = createDivisionSeason('AB', [['A', 'B', 0, 0, { outcome: 'noContest' }]], { sport: 'mma' });
  const [row] = computeStandings([{ id: 'A', name: 'Ana' }], games, config);
  expect(row.totals).toMatchObject({ gamesPlayed: 0, draws: 0, noContests: 1 });
});
