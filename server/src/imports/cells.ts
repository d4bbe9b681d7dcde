import { nameSchema } from '@homestand/domain/common/schemas';
import { normalizeSearchText } from '@homestand/domain/common/text';
import type { Player } from '@homestand/domain/teams/team';
import { quoteText, RowError } from './errors.ts';

const PLACEHOLDER_PATTERN = /^(?:[-–—:? ]*|vs?\.?|tb[acd]|n\/a|(?:a|por) (?:confirmar|definir))$/i;
/** Undecodable bytes, and letters that a spreadsheet damaged before it saved the file: "Ã±", "√±", "Wi?niewski". */
const MISDECODED_TEXT_PATTERN = /[\p{Cc}\ufffd]|[ÂÃ][\u00a1-\u00bf‰‘“]|â€|√\P{ASCII}|\?\p{Ll}/u;

/** True for text that stands for an empty cell, such as "-", "vs" or "TBC". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

/** Names match regardless of case, accents, spaces and the kind of dash. */
export function getNameKey(name: string): string {
  return normalizeSearchText(name)
    .replaceAll(' ', '')
    .replace(/\p{Dash}/gu, '-');
}

export function getPlayerKey({ teamId, name }: Pick<Player, 'teamId' | 'name'>): string {
  return `${teamId} ${getNameKey(name)}`;
}

/** Headers and fixed words also match regardless of punctuation. */
export function getKeyword(text: string): string {
  return normalizeSearchText(text).replace(/[^\p{L}\p{N}#]/gu, '');
}

export function parseOptional<Value>(text: string | undefined, parseText: (text: string) => Value): Value | undefined {
  return text === undefined ? undefined : parseText(text);
}

/** Throws for a formula's error value or damaged letters. */
export function requireIntactText(text: string): string {
  if (/^#(?:N\/[AD]|[¡¿]?[A-Z/0]+[!?])$/.test(text))
    throw new RowError(`${quoteText(text)} is a spreadsheet error. Correct its formula.`);
  if (MISDECODED_TEXT_PATTERN.test(text))
    throw new RowError(`${quoteText(text)} has unreadable characters. Check it, and save the file as .xlsx.`);
  return text;
}

export function parseName(text: string): string {
  const issue = nameSchema.safeParse(text).error?.issues[0];
  if (issue) throw new RowError(`${quoteText(text)}: ${issue.message}`);
  return text;
}

/** Accepts "12", "12.0", "2,5" and "1.2E+1". Returns NaN for anything else, the ambiguous "1,000" included. */
export function parseNumber(text: string): number {
  const digits = text.normalize('NFKC').replace(',', '.');
  return /^\d+(?:\.\d{1,2}|(?:\.\d+)?e[+-]?\d+)?$/i.test(digits) ? Number(digits) : NaN;
}

/** Returns a parser of one value out of several, each with its accepted words. expectedText completes "is not …". */
export function createKeywordParser<Value>(
  wordsByValue: [Value, string[]][],
  expectedText: string,
): (text: string) => Value {
  const valuesByKeyword = new Map(
    wordsByValue.flatMap(([value, words]) => words.map((word) => [getKeyword(word), value] as const)),
  );
  return (text) => {
    const value = valuesByKeyword.get(getKeyword(text));
    if (value === undefined) throw new RowError(`${quoteText(text)} is not ${expectedText}.`);
    return value;
  };
}
