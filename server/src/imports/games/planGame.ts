import { isDeepStrictEqual } from 'node:util';
import { capitalizeText, joinDetails } from '@homestand/domain/common/text';
import { getVenueTime } from '@homestand/domain/common/venueTime';
import { hasScore, type Game } from '@homestand/domain/games/game';
import { getSideName } from '@homestand/domain/games/gameLabels';
import type { RowReport } from '@homestand/domain/imports/importReport';
import type { League } from '@homestand/domain/leagues/league';
import { EMPTY_RESULT, type GameResult } from '@homestand/domain/results/gameResult';
import { resolveResult, type ResultInput } from '@homestand/domain/results/resultInput';
import { formatResultDetails } from '@homestand/domain/results/resultLabels';
import { getScorePair } from '@homestand/domain/results/scores';
import { getSportRules } from '@homestand/domain/sports/registry';
import { convertLocalDateTime } from '../../leagues/timeZones.ts';
import type { LocalStart } from '../dates.ts';
import { RowError } from '../errors.ts';
import { getSidesKey } from './gameKeys.ts';
import type { GameRow } from './readGameRows.ts';

export const DEFAULT_START_TIME = '12:00';

export type StoredGame = Game & Partial<LocalStart>;

export interface GamePlan {
  row: GameRow;
  /** Undefined for a new game. */
  game: StoredGame | undefined;
  /** Undefined when the start does not change. */
  startAt: string | undefined;
  /** Undefined when the result does not change. */
  result: GameResult | undefined;
  report: RowReport;
}

function planStart(row: GameRow, game: StoredGame | undefined, timeZone: string): string | undefined {
  const { date = game?.date, time = game?.time ?? DEFAULT_START_TIME } = row;
  if (date === undefined) {
    if (row.status === 'scheduled' || (!game && !row.status)) throw new RowError('The date is missing.');
    return undefined;
  }
  if (date === game?.date && time === game.time) return undefined;
  const startAt = convertLocalDateTime(`${date}T${time}`, timeZone);
  if (startAt === null) throw new RowError(`The clocks skip ${time} on that day.`);
  return startAt;
}

function isStoredResult({ resultDetails = {}, ...fields }: ResultInput, game: Game): boolean {
  const isSubset = (part: object, whole: object): boolean =>
    Object.entries(part).every(
      ([key, value]) => value === undefined || isDeepStrictEqual(value, Reflect.get(whole, key)),
    );
  return game.status === 'final' && isSubset(fields, game) && isSubset(resultDetails, game.resultDetails);
}

function planResult(
  { result: input, isKnockout = false }: GameRow,
  game: Game | undefined,
  { sport, settings }: League,
): GameResult | undefined {
  if (!input || (game && isStoredResult(input, game))) return undefined;
  if (game?.status === 'live')
    throw new RowError('This game is being scored live. Finish it first, or leave its score blank.');
  const context = { settings, isKnockout: game?.isKnockout ?? isKnockout };
  const { result, fieldErrors } = resolveResult(getSportRules(sport).results, game ?? EMPTY_RESULT, input, context);
  const [message] = Object.values(fieldErrors);
  if (message) throw new RowError(message);
  if (input.homeScore !== undefined && (input.homeScore !== result.homeScore || input.awayScore !== result.awayScore)) {
    throw new RowError(`This forfeit counts as ${formatScore(result)}. Clear the score or the forfeit.`);
  }
  return result;
}

function checkStoredGame(row: GameRow, game: Game): void {
  if (getSidesKey(row) !== getSidesKey(game)) {
    throw new RowError(
      `This Game ID belongs to ${getSideName(game, 'home')} vs ${getSideName(game, 'away')}. Clear it to add a new game.`,
    );
  }
  if (row.status && hasScore(game))
    throw new RowError(
      `This game already has a score, so it can't be ${row.status}. Clear the status, or reset the game first.`,
    );
  if ((row.isKnockout ?? game.isKnockout) !== game.isKnockout)
    throw new RowError("An import can't change whether a game is a knockout game.");
}

/** Home first in every sport, like the row's title. */
function formatScore(result: GameResult): string {
  return getScorePair(result).join('–');
}

function formatStart({ date, time }: Partial<LocalStart>): string {
  return date ? [getVenueTime(date, 0).format('ddd D MMM YYYY'), time].filter(Boolean).join(', ') : 'No date';
}

/** Adding period scores to a result that had none replaces nothing. */
function replacesResult(result: GameResult, game: Game): boolean {
  const periodScores = game.periodScores.length > 0 ? result.periodScores : undefined;
  return game.status === 'final' && !isStoredResult({ ...result, periodScores }, game);
}

function describeChanges({ row, game, startAt, result }: Omit<GamePlan, 'report'>): Pick<RowReport, 'status' | 'note'> {
  if (!game) return { status: 'created' };
  const isScoreChanged = result !== undefined && replacesResult(result, game);
  const notes = [
    result &&
      (isScoreChanged
        ? `The result was ${joinDetails([formatScore(game), formatResultDetails(game, game)])}.`
        : 'Adds the result.'),
    startAt && (game.date ? `Moves from ${formatStart(game)}.` : 'Adds the date.'),
    row.venue &&
      row.venue.id !== game.venueId &&
      (game.venue ? `The venue was ${game.venue.name}.` : 'Adds the venue.'),
    row.matchday &&
      row.matchday !== game.matchday &&
      (game.matchday ? `The matchday was ${game.matchday}.` : 'Adds the matchday.'),
    row.status && row.status !== game.status && `It was ${game.status}.`,
  ].filter(Boolean);
  if (notes.length === 0) return { status: 'unchanged' };
  return { status: isScoreChanged ? 'scoreChanged' : 'updated', note: notes.join(' ') };
}

/** What importing `row` does to `game`, or creates without one. Throws a RowError for whatever the write would refuse. */
export function planGame(row: GameRow, game: StoredGame | undefined, league: League): GamePlan {
  if (game) checkStoredGame(row, game);
  const plan = { row, game, startAt: planStart(row, game, league.timeZone), result: planResult(row, game, league) };
  const shownResult = plan.result ?? (row.result && game);
  const detail = joinDetails([
    formatStart(row),
    row.venue?.name,
    row.status && capitalizeText(row.status),
    shownResult?.forfeitedBy && 'Forfeit',
  ]);
  return {
    ...plan,
    report: { ...row.label, detail, value: shownResult && formatScore(shownResult), ...describeChanges(plan) },
  };
}
