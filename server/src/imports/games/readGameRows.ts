import type { GameImportOptions } from '@homestand/domain/api/imports';
import { normalizeSearchText } from '@homestand/domain/common/text';
import type { GameField } from '@homestand/domain/imports/fields';
import type { ResultInput } from '@homestand/domain/results/resultInput';
import { scheduleChangeSchema, type ScheduleChange } from '@homestand/domain/scheduling/scheduleChange';
import { createKeywordParser, getKeyword, getNameKey, parseName, parseNumber, parseOptional } from '../cells.ts';
import { createDateParser, parseTime, type LocalStart } from '../dates.ts';
import { mapRows, quoteText, RowError, truncateText, type RowLabel } from '../errors.ts';
import type { PlanInput } from '../Importer.ts';
import type { Entity, TeamEntity } from '../NameResolver.ts';
import type { TableRecord } from '../spreadsheet/table.ts';
import { parseResult } from './parseResult.ts';

const BYE_KEYWORDS = new Set(['bye', 'libre', 'descansa']);
const POSTPONED_KEYWORDS = ['postponed', 'ppd', 'pp', 'aplazado', 'pospuesto', 'postergado', 'suspendido'];
const CANCELLED_KEYWORDS = ['cancelled', 'canceled', 'cancelado', 'anulado'];
const UNPLAYED_KEYWORDS = new Set([...POSTPONED_KEYWORDS, ...CANCELLED_KEYWORDS]);
const MATCHDAY_WORD_PATTERN =
  /match ?day|(?:game|match)? ?week|round|jornada|fecha|ronda|semana|spieltag|journee|giornata|rodada|^(?:md|gw|wk|j|r|#)|(?<=\d)\.?(?:st|nd|rd|th|a|o)\b|\.(?!\d)/g;

/** Undefined stands for a blank cell, which changes nothing. */
interface ParsedGame extends Partial<LocalStart> {
  label: RowLabel;
  id: string | undefined;
  matchday: number | undefined;
  status: ScheduleChange['status'];
  isKnockout: boolean | undefined;
  result: ResultInput | undefined;
  /** Both are set in a bout, and neither in a team game. */
  homePlayer: { name: string } | null;
  awayPlayer: { name: string } | null;
  names: Record<'homeTeam' | 'awayTeam', string> & Record<'venue' | 'division' | 'awayDivision', string | undefined>;
}

export interface GameRow extends ParsedGame {
  homeTeam: TeamEntity;
  awayTeam: TeamEntity;
  venue: Entity | undefined;
  division: Entity | undefined;
}

const parseStatus = createKeywordParser<NonNullable<ScheduleChange['status']> | 'final'>(
  [
    ['scheduled', ['scheduled', 'upcoming', 'not played', 'programado', 'pendiente', 'por jugar']],
    ['postponed', POSTPONED_KEYWORDS],
    ['cancelled', CANCELLED_KEYWORDS],
    ['final', ['final', 'ft', 'played', 'finished', 'complete', 'completed', 'jugado', 'finalizado', 'terminado']],
  ],
  'a status: Scheduled, Postponed, Cancelled or Final',
);

const parseFlag = createKeywordParser(
  [
    [true, ['yes', 'y', 'true', '1', 'x', 'si']],
    [false, ['no', 'n', 'false', '0']],
  ],
  'Yes or No',
);

function parseMatchday(text: string): number {
  const matchday = parseNumber(normalizeSearchText(text).replace(MATCHDAY_WORD_PATTERN, '').trim());
  if (!scheduleChangeSchema.shape.matchday.safeParse(matchday).success)
    throw new RowError(`${quoteText(text)} is not a matchday number.`);
  return matchday;
}

/** Fixture lists write "Postponed" or "P-P" in the score column. */
function moveStatusFromScore(values: TableRecord<GameField>['values']): TableRecord<GameField>['values'] {
  const { score, status = score } = values;
  return score && UNPLAYED_KEYWORDS.has(getKeyword(score)) ? { ...values, score: undefined, status } : values;
}

function parseGame({ label, values }: TableRecord<GameField>, parseDate: (text: string) => LocalStart): ParsedGame {
  const { homeTeam, awayTeam } = values;
  const hasScoreCell = (values.score ?? values.homeScore ?? values.awayScore) !== undefined;
  if (!homeTeam && !awayTeam) throw new RowError('No teams in this row.', hasScoreCell ? 'problem' : 'skipped');
  if (
    !hasScoreCell &&
    !values.id &&
    [homeTeam, awayTeam].some((name) => BYE_KEYWORDS.has(getKeyword(name?.split(':')[0] ?? '')))
  )
    throw new RowError('A bye.', 'skipped');
  if (!homeTeam || !awayTeam) throw new RowError(`The ${homeTeam ? 'away' : 'home'} team is missing.`);

  if (!values.homePlayer !== !values.awayPlayer) throw new RowError('One competitor is missing.');

  const start = parseOptional(values.date, parseDate);
  const status = parseOptional(values.status, parseStatus);
  const result = parseResult(values);
  if (status && (status === 'final') !== (result !== undefined)) {
    throw new RowError(`The status is ${values.status}, but the row has ${result ? 'a' : 'no'} score.`);
  }
  return {
    label,
    id: values.id?.toLowerCase(),
    date: start?.date,
    time: values.time === undefined || values.time === values.date ? start?.time : parseTime(values.time),
    matchday: parseOptional(values.matchday, parseMatchday),
    status: status === 'final' ? undefined : status,
    isKnockout: parseOptional(values.isKnockout, parseFlag),
    result,
    homePlayer: values.homePlayer ? { name: parseName(values.homePlayer) } : null,
    awayPlayer: values.awayPlayer ? { name: parseName(values.awayPlayer) } : null,
    names: {
      homeTeam: parseName(homeTeam),
      awayTeam: parseName(awayTeam),
      venue: parseOptional(values.venue, parseName),
      division: parseOptional(values.division, parseName),
      awayDivision: parseOptional(values.awayDivision, parseName),
    },
  };
}

/** Parses each record and resolves its names. */
export function readGameRows(
  { league, names: resolver, records, rejectedRows }: PlanInput<GameField>,
  options: GameImportOptions,
): GameRow[] {
  const dateTexts = records.flatMap(({ values }) => (values.homeTeam && values.date ? [values.date] : []));
  const parseDate = createDateParser(dateTexts, options, league.timeZone);
  const titledRecords = records.map(({ label, values }) => ({
    values: moveStatusFromScore(values),
    label:
      values.homeTeam && values.awayTeam
        ? {
            ...label,
            title: [values.homePlayer ?? values.homeTeam, values.awayPlayer ?? values.awayTeam]
              .map(truncateText)
              .join(' vs '),
          }
        : label,
  }));
  const games = mapRows(titledRecords, rejectedRows, (record) => parseGame(record, parseDate));

  resolver.aliasDivision(
    games.map(({ names }) => names.division),
    games.flatMap(({ names }) => [names.homeTeam, names.awayTeam]),
  );
  // Home teams come first, because a row's division is its home team's and an away team can be from another.
  const hostedGames = mapRows(games, rejectedRows, (game) => {
    const division = resolver.resolveDivision(game.names.division);
    if (game.homePlayer) {
      // A stored bout may have no division, in a bracket that spans them.
      const boutDivision = division ?? (game.id ? undefined : resolver.inferDivision(game.homePlayer.name));
      return { ...game, division: boutDivision, homeTeam: resolver.resolveAcademy(game.names.homeTeam) };
    }
    return { ...game, division, homeTeam: resolver.resolveTeam(game.names.homeTeam, division, game.names.awayTeam) };
  });
  return mapRows(hostedGames, rejectedRows, (game) => {
    const { names, division, homeTeam, homePlayer, awayPlayer } = game;
    const awayDivision = parseOptional(names.awayDivision, (name) => resolver.resolveDivision(name));
    const resolveAwayTeam = (): TeamEntity =>
      division && !awayDivision
        ? resolver.resolveOpponent(names.awayTeam, division)
        : resolver.resolveTeam(names.awayTeam, awayDivision, names.homeTeam);
    const awayTeam = awayPlayer ? resolver.resolveAcademy(names.awayTeam) : resolveAwayTeam();
    if (awayTeam === homeTeam && getNameKey(homePlayer?.name ?? '') === getNameKey(awayPlayer?.name ?? '')) {
      throw new RowError('Both sides are the same.');
    }
    return { ...game, awayTeam, venue: parseOptional(names.venue, (name) => resolver.resolveVenue(name)) };
  });
}
