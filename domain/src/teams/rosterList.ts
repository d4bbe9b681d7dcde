import { normalizeSearchText } from '../common/text.ts';
import type { Player } from './team.ts';

type RosterEntry = Pick<Player, 'name' | 'number'>;

export interface RosterLine {
  text: string;
  /** Null when the line holds no name, as a title or a header row does. */
  entry: RosterEntry | null;
}

const NUMBER_HEADER = /^(#|no?\.?|n°|nr\.?|num\.?|number|numero|dorsal|(shirt|jersey|squad)( (number|no\.?|#))?)$/;
const GIVEN_NAME_HEADER = /^((full|first|player) )?(names?|players?|nombres?( y apellidos?)?|jugadora?(e?s)?)$/;
const SURNAME_HEADER = /^(surname|(last|family) name|apellidos?)$/;
const POSITION =
  /^(gk|def|mid|fwd|pg|sg|sf|pf|goalkeeper|keeper|defender|midfielder|forward|striker|guard|captain|player|jugadora?|porter[oa]|defensa|delanter[oa]|capitana?)$/;

const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f|\u20e3/g;
/** Email addresses, dates and phone numbers, which must not end up in a public name. */
const PERSONAL_DETAILS = /[^\s,;|]+@[^\s,;|]+|\d{1,4}([/.-])\d{1,2}\1\d{1,4}|(?:\+|\(?\d{3})[\d ().-]{4,}\d{2}/g;
const NUMBER_PREFIX = /(^|[\s(])(?:#|n[º°]|n[or]\.?)\s*(?=\d)/gi;
const CELL_SEPARATOR = /[\t;|]| [-–—] |: /;
const LIST_ORDINAL = /^(\d{1,3})[.)]/;
/** Punctuation that joins a number to a name, as in "7.Ana" and "Ana-7". */
const NUMBER_JOINER = /(\d)[.):-]+(?=\p{L})|(\p{L})[-:#(]+(?=\d)/gu;
const POSITION_SUFFIX = / (GK|DEF|MID|FWD)$/;
const NUMBER_TOKEN = /^[^\p{L}\d]*(\d{1,3})[^\p{L}\d]*$/u;

function cleanName(text: string): string {
  return text
    .replace(/\(.*?\)|\[.*?\]/g, ' ')
    .replace(/[^\p{L}\p{M}\d'’.\u200c-]+/gu, ' ')
    .split(' ')
    .filter((word) => /\p{L}/u.test(word))
    .join(' ')
    .replace(/^[.-]+|-+$/g, '')
    .replace(POSITION_SUFFIX, '');
}

function findNumbers(text: string): number[] {
  return text
    .split(/[\s,;|]+/)
    .flatMap((token) => NUMBER_TOKEN.exec(token)?.[1] ?? [])
    .map(Number);
}

function parseName(text: string): string {
  const [firstCell = '', secondCell = ''] = text.split(CELL_SEPARATOR).filter(isNameCell);
  const [firstPart = '', secondPart] = firstCell.split(',').filter(isNameCell).map(cleanName);
  // "López, Ana"
  if (secondPart && /\p{L}, \p{L}/u.test(firstCell)) return `${secondPart} ${firstPart}`;
  // A lone word is a given name whose surname is in the next column.
  return firstPart.includes(' ') ? firstPart : `${firstPart} ${secondPart ?? cleanName(secondCell)}`.trim();
}

function isNameCell(cell: string): boolean {
  const name = cleanName(cell);
  return name !== '' && !POSITION.test(normalizeSearchText(name));
}

/** Returns a reader of the rows under headerLine, or null when none of its cells is the header of a name column. */
function createRowReader(headerLine: string): ((line: string) => RosterEntry) | null {
  const separator = /[\t;|,]/.exec(headerLine)?.[0];
  if (separator === undefined || /\d/.test(headerLine)) return null;
  // A separator between quotes is part of its cell.
  const separatorPattern = new RegExp(`[${separator}](?=(?:[^"]*"[^"]*")*[^"]*$)`);
  const headers = headerLine.split(separatorPattern).map((header) => normalizeSearchText(header.replace(/"/g, '')));
  const [numberIndex = -1, ...nameIndexes] = [NUMBER_HEADER, GIVEN_NAME_HEADER, SURNAME_HEADER].map((pattern) =>
    headers.findIndex((header) => pattern.test(header)),
  );
  if (nameIndexes.every((index) => index < 0)) return null;
  return (line) => {
    const cells = line.split(separatorPattern);
    const name = nameIndexes
      .map((index) => parseName(cells[index] ?? ''))
      .join(' ')
      .trim();
    return { name, number: findNumbers(cells[numberIndex] ?? '')[0] ?? null };
  };
}

function isHeading(line: string): boolean {
  const words = normalizeSearchText(line).split(' ');
  const isHeaderWord = (word: string): boolean => NUMBER_HEADER.test(word) || GIVEN_NAME_HEADER.test(word);
  return /:[^\p{L}\d]*$/u.test(line) || words.every(isHeaderWord);
}

function splitLines(text: string): string[] {
  const lines = text
    .replace(INVISIBLE_CHARACTERS, '')
    .split(/[\r\n\u2028]+/)
    .filter((line) => line.trim() !== '');
  const items = lines.length === 1 ? lines.join('').split(/[,;]/) : [];
  // "Ana 7, Bea 9, Carla"
  return items.filter(isNameCell).length > 1 ? items.filter(isNameCell) : lines;
}

/** True when lines start "1.", "2.", "3.": these may be shirt numbers or only the list's own numbering. */
export function isNumberedList(text: string): boolean {
  const ordinals = splitLines(text).flatMap((line) => LIST_ORDINAL.exec(line.trim())?.[1] ?? []);
  return ordinals.length > 1 && ordinals.every((ordinal, index) => Number(ordinal) === index + 1);
}

/** Reads names and shirt numbers from a chat message, a note or spreadsheet cells. */
export function parseRosterList(text: string, areOrdinalsShirtNumbers = false): RosterLine[] {
  const dropsOrdinals = !areOrdinalsShirtNumbers && isNumberedList(text);
  const lines = splitLines(text);
  // A role column also has cells that say "Player", so a header counts only when the next row has a name under it.
  const headerIndex = lines.findIndex((line, index) => createRowReader(line)?.(lines[index + 1] ?? '').name);
  const readRow = createRowReader(lines[headerIndex] ?? '');

  function parseLine(line: string, index: number): RosterEntry | null {
    if (index <= headerIndex || isHeading(line)) return null;
    const publicText = line.replace(PERSONAL_DETAILS, ' ').replace(NUMBER_PREFIX, '$1');
    if (readRow) return readRow(publicText);
    const listItem = dropsOrdinals ? publicText.trim().replace(LIST_ORDINAL, '') : publicText;
    const content = listItem.replace(NUMBER_JOINER, '$1$2 ');
    return { name: parseName(content), number: findNumbers(content)[0] ?? null };
  }

  return lines.map((line, index) => {
    const entry = parseLine(line, index);
    return { text: line.trim(), entry: entry?.name ? entry : null };
  });
}
