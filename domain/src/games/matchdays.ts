import { groupBy } from '../common/collections.ts';
import { DAY_MS } from '../common/durations.ts';
import { capitalizeText } from '../common/text.ts';
import { formatVenueDate, getVenueDate } from '../common/venueTime.ts';
import { getSportRules } from '../sports/registry.ts';
import type { Game } from './game.ts';

type MatchdayGame = Pick<Game, 'sport' | 'roundName' | 'matchday' | 'startAt' | 'utcOffsetMinutes'> &
  Partial<Pick<Game, 'status'>>;
type DatedGame = Pick<Game, 'utcOffsetMinutes'> & { startAt: string };

/** The games of one named round, one numbered matchday, or one date when they have neither. */
export interface Matchday<Item = Game> {
  key: string;
  /** Null when the matchday is known only by its date. */
  name: string | null;
  games: Item[];
  /** The median game dates the matchday, so one rescheduled game does not move it. */
  medianGame?: DatedGame;
  /** No game has a date or a final result. */
  isAwaitingDate?: boolean;
}

export type MatchdaySummary = Omit<Matchday, 'games'>;

/** Groups the final games that have neither a date nor a matchday. It is the first undated group. */
const PLAYED_KEY = 'played';

export function getMatchdayName(game: MatchdayGame): string | null {
  if (game.roundName !== null) return game.roundName;
  return game.matchday === null ? null : `${capitalizeText(getSportRules(game.sport).terms.matchday)} ${game.matchday}`;
}

/** Each division's bracket has its own day and pace, so bouts are not grouped by round. */
function getGroupName(game: MatchdayGame): string | null {
  return getMatchdayName(getSportRules(game.sport).hasCompetitors ? { ...game, roundName: null } : game);
}

function isDated<Item extends MatchdayGame>(game: Item): game is Item & DatedGame {
  return game.startAt !== null;
}

function getGameDate(game: DatedGame): string {
  return getVenueDate(game.startAt, game.utcOffsetMinutes);
}

function getGroupKey(game: MatchdayGame): string {
  const undatedKey = game.status === 'final' ? PLAYED_KEY : '';
  return getGroupName(game) ?? (isDated(game) ? getGameDate(game) : undatedKey);
}

/** `games` must be in schedule order. Matchdays come in date order, with undated ones last. */
export function groupByMatchday<Item extends MatchdayGame>(games: readonly Item[]): Matchday<Item>[] {
  const getStartMs = ({ medianGame }: MatchdaySummary): number =>
    medianGame ? Date.parse(medianGame.startAt) : Number.MAX_SAFE_INTEGER;
  return [...groupBy(games, getGroupKey)]
    .map(([key, matchdayGames]) => {
      const datedGames = matchdayGames.filter(isDated);
      const name = matchdayGames[0] ? getGroupName(matchdayGames[0]) : null;
      const medianGame = datedGames[Math.floor((datedGames.length - 1) / 2)];
      const isAwaitingDate = !medianGame && matchdayGames.every(({ status }) => status !== 'final');
      return { key, name, games: matchdayGames, medianGame, isAwaitingDate };
    })
    .sort(
      (first, second) =>
        getStartMs(first) - getStartMs(second) || Number(second.key === PLAYED_KEY) - Number(first.key === PLAYED_KEY),
    );
}

/** The matchday with a game today, else the first from yesterday on, else the last. -1 when there is none. */
export function findCurrentMatchdayIndex(matchdays: readonly Matchday[], nowMs: number): number {
  // Comparing the instants first avoids formatting two dates for every game of the season.
  const isToday = (game: Game): boolean =>
    isDated(game) &&
    Math.abs(Date.parse(game.startAt) - nowMs) < DAY_MS &&
    getGameDate(game) === getVenueDate(nowMs, game.utcOffsetMinutes);
  // A game that nobody finished must not hold the list on an old matchday.
  const isInPlay = (game: Game): boolean => game.status === 'live' && nowMs - Date.parse(game.updatedAt) < DAY_MS;
  const isRecentOrLater = ({ medianGame }: Matchday): boolean =>
    medianGame !== undefined && getGameDate(medianGame) >= getVenueDate(nowMs - DAY_MS, medianGame.utcOffsetMinutes);
  const candidateIndexes = [
    matchdays.findIndex(({ games }) => games.some(isInPlay)),
    matchdays.findIndex(({ games }) => games.some(isToday)),
    matchdays.findIndex(isRecentOrLater),
    matchdays.findLastIndex(({ medianGame }) => medianGame),
  ];
  return candidateIndexes.find((index) => index >= 0) ?? matchdays.length - 1;
}

/** "Matchday 7" with the detail "Sat 9 Jan", or the date alone. */
export function describeMatchday(
  { name, medianGame, isAwaitingDate }: MatchdaySummary,
  nowMs: number,
): { title: string; detail: string | null } {
  const undatedLabel = isAwaitingDate ? 'No date yet' : null;
  const date = medianGame ? formatVenueDate(medianGame.startAt, medianGame.utcOffsetMinutes, nowMs) : undatedLabel;
  return name === null ? { title: date ?? 'Played', detail: null } : { title: name, detail: date };
}
