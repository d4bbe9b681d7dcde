import { SIDES, type Side } from '@homestand/domain/common/sides';
import type { GameField } from '@homestand/domain/imports/fields';
import type { ForfeitedBy, PeriodScore, ResultDetails, ScorePair } from '@homestand/domain/results/gameResult';
import { resultInputSchema, type ResultInput } from '@homestand/domain/results/resultInput';
import { BOUT_METHOD_LABELS, boutMethodSchema } from '@homestand/domain/sports/combat/methods';
import { createKeywordParser, getNameKey, parseNumber, parseOptional } from '../cells.ts';
import { isDateText } from '../dates.ts';
import { quoteText, RowError } from '../errors.ts';
import type { TableRecord } from '../spreadsheet/table.ts';

type GameValues = TableRecord<GameField>['values'];

const PAIR_SEPARATOR_PATTERN = / ?[-–—−:] ?|(?<=\d) ?x ?(?=\d)| a /i;

const parseSideWord = createKeywordParser<ForfeitedBy>(
  [
    ['home', ['home', 'local']],
    ['away', ['away', 'visitante']],
    ['both', ['both', 'ambos']],
  ],
  "Home, Away or one of this row's names",
);

const parseMethod = createKeywordParser(
  boutMethodSchema.options.map((method) => [method, [method, BOUT_METHOD_LABELS[method]]]),
  'a method such as Submission or Points',
);

function parseSide(text: string, values: GameValues): ForfeitedBy {
  return (
    SIDES.find((side) => getNameKey(values[`${side}Player`] ?? values[`${side}Team`] ?? '') === getNameKey(text)) ??
    parseSideWord(text)
  );
}

function createScoreError(text: string, example: string): RowError {
  const advice = isDateText(text)
    ? 'The spreadsheet may have turned it into a date: format the column as text.'
    : `Write it like ${example}.`;
  return new RowError(`${quoteText(text)} is not a score. ${advice}`);
}

/** "X" marks a half-inning not played. */
function splitScore(text: string): PeriodScore | null {
  const scores = text.split(PAIR_SEPARATOR_PATTERN).map((part) => (/^x$/i.test(part) ? null : parseNumber(part)));
  return scores.length === 2 && !scores.some(Number.isNaN) ? (scores as PeriodScore) : null;
}

function parseScorePair(text: string): ScorePair {
  const [home = null, away = null] = splitScore(text) ?? [];
  if (home === null || away === null) throw createScoreError(text, '2-1');
  return [home, away];
}

function parsePeriodScores(text: string): PeriodScore[] {
  return text.split(/ ?[,;/] ?|(?<=[\dX]) (?=[\dX])/).map((periodText) => {
    const score = splitScore(periodText);
    if (!score) throw createScoreError(text, '25-20, 18-25');
    return score;
  });
}

function parseSideScore(values: GameValues, side: Side): number {
  const text = values[`${side}Score`];
  if (text === undefined) throw new RowError(`The ${side} score is missing.`);
  const score = parseNumber(text);
  if (Number.isNaN(score)) throw createScoreError(text, '2');
  return score;
}

function parseFinalScore(values: GameValues): ScorePair | undefined {
  if (values.homeScore === undefined && values.awayScore === undefined)
    return parseOptional(values.score, parseScorePair);
  const score: ScorePair = [parseSideScore(values, 'home'), parseSideScore(values, 'away')];
  // Beside two score columns, a "Result" column often holds a letter such as H, D or A.
  if (splitScore(values.score ?? '')?.some((value, index) => value !== score[index])) {
    throw new RowError(`The row has two different scores: ${score.join('-')} and ${values.score}.`);
  }
  return score;
}

function parseResultDetails(values: GameValues): ResultDetails | undefined {
  const winnerText = values.winner ?? values.tiebreakWinner;
  if (winnerText === undefined && values.method === undefined) return undefined;
  const winner = parseOptional(winnerText, (text) => parseSide(text, values));
  if (winner === 'both') throw new RowError('Only one side can be the winner.');
  return { winner, method: parseOptional(values.method, parseMethod) };
}

/** Returns undefined when the row has no result. The sport's rules are checked later, against the stored game. */
export function parseResult(values: GameValues): ResultInput | undefined {
  const [homeScore, awayScore] = parseFinalScore(values) ?? [];
  const input = {
    homeScore,
    awayScore,
    periodScores: parseOptional(values.periodScores, parsePeriodScores),
    shootoutScore: parseOptional(values.shootoutScore, parseScorePair),
    forfeitedBy: parseOptional(values.forfeitedBy, (text) => parseSide(text, values)),
    resultDetails: parseResultDetails(values),
  };
  if (Object.values(input).every((value) => value === undefined)) return undefined;
  // A bout with a declared winner needs no score.
  const scoredInput = input.resultDetails ? { ...input, homeScore: homeScore ?? 0, awayScore: awayScore ?? 0 } : input;
  const issue = resultInputSchema.safeParse(scoredInput).error?.issues[0];
  if (issue) throw new RowError(issue.message);
  return input;
}
