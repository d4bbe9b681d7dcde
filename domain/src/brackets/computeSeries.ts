import { groupBy } from '../common/collections.ts';
import { SIDES, type BySide } from '../common/sides.ts';
import type { Game } from '../games/game.ts';
import { hasLost } from '../games/gameLabels.ts';
import { getEntrantId, type Bracket, type SeededEntrant } from './bracket.ts';
import { MIN_THIRD_PLACE_ENTRANTS } from './rounds.ts';
import { getSlotSeeds, getSourceSlots, listRoundSlots, THIRD_PLACE_SLOT } from './slots.ts';

/** "pending" waits for an earlier series or for the qualifiers. "bye" is never filled. */
export type Participant = SeededEntrant | 'pending' | 'bye';

/** A game that a series calls for. */
export interface SeriesGame extends BySide<SeededEntrant> {
  gameNumber: number;
  /** Undefined while no stored game has this number and these entrants. */
  game: Game | undefined;
}

interface SeriesDefinition {
  slot: number;
  roundIndex: number;
  roundName: string;
  bestOf: number;
  /** The upper line first. */
  participants: [Participant, Participant];
}

export interface Series extends SeriesDefinition {
  seriesGames: SeriesGame[];
  winner: Participant;
  loser: Participant;
}

export type BracketStructure = Pick<Bracket, 'entrantCount' | 'entrants' | 'rounds' | 'thirdPlaceName'>;

export function isEntrant(participant: Participant | undefined): participant is SeededEntrant {
  return typeof participant === 'object';
}

export function countWins({ seriesGames }: Series, entrant: SeededEntrant): number {
  return seriesGames.filter((entry) => SIDES.some((side) => entry[side] === entrant && entry.game?.outcome === side))
    .length;
}

export function listStoredGames({ seriesGames }: Series): Game[] {
  return seriesGames.flatMap(({ game }) => game ?? []);
}

function resolveSeries(definition: SeriesDefinition, slotGames: readonly Game[]): Series {
  const [upper, lower] = definition.participants;
  if (upper === 'bye' || lower === 'bye') {
    return { ...definition, seriesGames: [], winner: upper === 'bye' ? lower : upper, loser: 'bye' };
  }
  const series: Series = { ...definition, seriesGames: [], winner: 'pending', loser: 'pending' };
  if (upper === 'pending' || lower === 'pending') return series;

  const [betterSeed, worseSeed] = upper.seed < lower.seed ? [upper, lower] : [lower, upper];
  const gameLosers: SeededEntrant[] = [];
  const isEliminated = (entrant: SeededEntrant): boolean =>
    gameLosers.filter((loser) => loser === entrant).length > definition.bestOf / 2;
  let gameCount = definition.bestOf;
  for (let gameNumber = 1; gameNumber <= gameCount && !isEliminated(upper) && !isEliminated(lower); gameNumber++) {
    const sides = gameNumber % 2 === 1 ? { home: betterSeed, away: worseSeed } : { home: worseSeed, away: betterSeed };
    const game = slotGames.find(
      (candidate) =>
        candidate.seriesGameNumber === gameNumber &&
        SIDES.every((side) => getEntrantId(candidate, side) === sides[side].id),
    );
    series.seriesGames.push({ ...sides, gameNumber, game });
    if (!game?.outcome) continue;
    const losingSides = SIDES.filter((side) => hasLost(game, side));
    gameLosers.push(...losingSides.map((side) => sides[side]));
    // A game that nobody lost, such as a no contest, is played again.
    if (losingSides.length === 0) gameCount++;
  }

  if (!isEliminated(upper) && !isEliminated(lower)) return series;
  const seriesGames = series.seriesGames.filter(({ game }) => game?.outcome);
  if (isEliminated(upper) && isEliminated(lower)) return { ...series, seriesGames, winner: 'bye', loser: 'bye' };
  const [winner, loser] = isEliminated(lower) ? [upper, lower] : [lower, upper];
  return { ...series, seriesGames, winner, loser };
}

/** Derives every series from the seeds and the bracket's games, keyed by slot and in round order. */
export function computeSeries(bracket: BracketStructure, games: readonly Game[]): Map<number, Series> {
  const { entrantCount, entrants, rounds, thirdPlaceName } = bracket;
  const entrantsBySeed = new Map(entrants.map((entrant) => [entrant.seed, entrant]));
  const gamesBySlot = groupBy(games, (game) => game.bracketSlot);
  const seriesBySlot = new Map<number, Series>();

  function getParticipant(slot: number, roundIndex: number, lineIndex: 0 | 1): Participant {
    if (roundIndex > 0) {
      const source = seriesBySlot.get(getSourceSlots(slot)[lineIndex]);
      return source?.[slot === THIRD_PLACE_SLOT ? 'loser' : 'winner'] ?? 'bye';
    }
    const seed = getSlotSeeds(slot)[lineIndex];
    return entrantsBySeed.get(seed) ?? (entrants.length === 0 && seed <= entrantCount ? 'pending' : 'bye');
  }

  function addSeries(slot: number, roundIndex: number, roundName: string, bestOf: number): void {
    const participants: Series['participants'] = [
      getParticipant(slot, roundIndex, 0),
      getParticipant(slot, roundIndex, 1),
    ];
    const definition = { slot, roundIndex, roundName, bestOf, participants };
    seriesBySlot.set(slot, resolveSeries(definition, gamesBySlot.get(slot) ?? []));
  }

  for (const [roundIndex, { name, bestOf }] of rounds.entries()) {
    for (const slot of listRoundSlots(roundIndex, rounds.length)) addSeries(slot, roundIndex, name, bestOf);
  }
  if (thirdPlaceName !== null && entrantCount >= MIN_THIRD_PLACE_ENTRANTS)
    addSeries(THIRD_PLACE_SLOT, rounds.length - 1, thirdPlaceName, 1);
  return seriesBySlot;
}

export interface GameChanges {
  missingGames: (SeriesGame & { series: Series })[];
  /** Games with a wrong entrant, and those that a decided series does not need. */
  obsoleteGames: Game[];
}

/** What makes `games` the games that the bracket calls for. Applying it once is enough. */
export function computeGameChanges(bracket: BracketStructure, games: readonly Game[]): GameChanges {
  const expectedGames = [...computeSeries(bracket, games).values()].flatMap((series) =>
    series.seriesGames.map((seriesGame) => ({ ...seriesGame, series })),
  );
  const keptGames = new Set(expectedGames.map(({ game }) => game));
  return {
    missingGames: expectedGames.filter(({ game }) => !game),
    obsoleteGames: games.filter((game) => !keptGames.has(game)),
  };
}
