import { DateTime, Info } from 'luxon';
import type { GameImportOptions } from '@homestand/domain/api/imports';
import { normalizeSearchText } from '@homestand/domain/common/text';
import { localDateTimeSchema } from '@homestand/domain/scheduling/scheduleChange';
import { MissingOptionError, quoteText, RowError } from './errors.ts';

const LOCALES = ['en', 'es'];
const MAX_DATE_LENGTH = 80;
const TRAILING_TIME_PATTERN = /(?:^|[ ,]|(?<=\d)t)(\d{1,2}(?:[:h]\d\d.*|(?:\.\d\d)? ?(?:[ap]\.? ?m|hs?)\.?))$/;
const TIME_PATTERN = /^(\d{1,2})(?:[:.h]?(\d\d)(?::\d\d(?:\.0+)?)?)? ?(?:([ap])(?:\.? ?m)?|h|hs|hrs|horas)?\.?$/;
/** The end of "18:00-19:00" or "6 pm - 7 pm", but not of "6-7 pm", whose start needs the end's meridiem. */
const END_TIME_PATTERN = /(?<=:\d\d) ?[-–] ?\d\d?:\d\d$|(?<=m\.?) ?[-–] ?[\d:]+ ?[ap]\.?m\.?$/;
/** From 1:00 to 6:59 with neither a leading zero nor a meridiem, which usually means the afternoon. */
const AMBIGUOUS_TIME_PATTERN = /^[1-6](?:[:.]?\d\d)*$/;
/** Spreadsheets and databases append this to a date that has no time. */
const ZERO_TIME_PATTERN = / 0?0:00:00$/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\d(?:T[\d:.]+|\s\d\d:\d\d:[\d.]+)(?:Z|[+-]\d\d(?::?\d\d)?)$/;
/** Spreadsheet day numbers from 1982 to 2064. */
const SERIAL_PATTERN = /^[345]\d{4}(?:\.\d+)?$/;
const SERIAL_EPOCH = DateTime.utc(1899, 12, 30);
const MINUTES_PER_DAY = 1440;
/** A two-digit year from this one on is in the 1900s. */
const CENTURY_CUTOFF = 70;

function listSpellings(name: string): string[] {
  const word = normalizeSearchText(name);
  return [word, word.slice(0, 3), word.slice(0, 4)];
}

const MONTHS_BY_NAME = new Map([
  ...LOCALES.flatMap((locale) =>
    Info.months('long', { locale }).flatMap((name, index) =>
      listSpellings(name).map((word) => [word, index + 1] as const),
    ),
  ),
  ...listSpellings('setiembre').map((word) => [word, 9] as const),
]);
const IGNORED_WORDS = new Set([
  ...LOCALES.flatMap((locale) => Info.weekdays('long', { locale }).flatMap(listSpellings)),
  ...['thurs', 'st', 'nd', 'rd', 'th', 'of', 'at', 'de', 'del', 'a', 'las', 'o'],
]);

/** With needsOrder, `day` and `month` are the first and second number as written. */
interface DateParts {
  day: number;
  month: number;
  year: string | undefined;
  needsOrder?: boolean;
}

export interface LocalStart {
  /** YYYY-MM-DD. */
  date: string;
  /** HH:mm. */
  time: string | undefined;
}

function splitDate(text: string): DateParts | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const dateText = normalizeSearchText(text).replace(TRAILING_TIME_PATTERN, '');
  const words: string[] = dateText.match(/\p{L}+/gu) ?? [];
  const [first, second, third, ...extraNumbers] = dateText.match(/\d+/g) ?? [];
  // "mar" is March or martes: it is a month only when it is the last month name and the numbers hold no month.
  const isNumeric = third !== undefined || /\d[/.-]\d{1,2}\b/.test(dateText);
  const monthName = isNumeric ? undefined : words.findLast((word) => MONTHS_BY_NAME.has(word));
  if (!first || extraNumbers.length > 0 || words.some((word) => word !== monthName && !IGNORED_WORDS.has(word)))
    return null;

  const month = MONTHS_BY_NAME.get(monthName ?? '');
  if (first.length === 4) {
    const day = month ? second : third;
    return day ? { year: first, month: month ?? Number(second), day: Number(day) } : null;
  }
  if (month) return { day: Number(first), month, year: second };
  return second ? { day: Number(first), month: Number(second), year: third, needsOrder: true } : null;
}

export function isDateText(text: string): boolean {
  return splitDate(text) !== null;
}

/** Returns HH:mm. `text` can start with a date. */
export function parseTime(text: string): string {
  const normalizedText = normalizeSearchText(text)
    .replace(END_TIME_PATTERN, '')
    .replace(/^(?:12 )?noon$/, '12:00');
  const timeText = isDateText(text)
    ? (TRAILING_TIME_PATTERN.exec(normalizedText)?.[1] ?? normalizedText)
    : normalizedText;
  const [, hourText, minutes = '00', meridiem] = TIME_PATTERN.exec(timeText) ?? [];
  const writtenHour = Number(hourText);
  // "0.50" can be a spreadsheet's fraction of a day.
  const isValid = writtenHour <= (meridiem ? 12 : 23) && Number(minutes) < 60 && !timeText.startsWith('0.');
  if (!isValid) throw new RowError(`${quoteText(text)} is not a time. Write it like 18:30.`);
  if (AMBIGUOUS_TIME_PATTERN.test(timeText)) {
    throw new RowError(
      `${quoteText(text)} could be morning or afternoon. Add AM or PM, or write it like ${writtenHour + 12}:${minutes}.`,
    );
  }
  const hour = meridiem ? (writtenHour % 12) + (meridiem === 'p' ? 12 : 0) : writtenHour;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

function inferDateOrder(dates: (DateParts & { text: string })[]): 'dmy' | 'mdy' {
  const numericDates = dates.filter(
    ({ needsOrder, day, month }) => needsOrder && day !== month && Math.min(day, month) <= 12,
  );
  const dayFirstDate = numericDates.find(({ day }) => day > 12);
  const monthFirstDate = numericDates.find(({ month }) => month > 12);
  if (dayFirstDate && monthFirstDate) {
    throw new MissingOptionError(
      'dateOrder',
      `The date ${quoteText(dayFirstDate.text)} has the day first, but ${quoteText(monthFirstDate.text)} has the month first. Which is right?`,
    );
  }
  if (monthFirstDate) return 'mdy';
  if (dayFirstDate || !numericDates[0]) return 'dmy';
  throw new MissingOptionError(
    'dateOrder',
    `In the date ${quoteText(numericDates[0].text)}, does the day or the month come first?`,
  );
}

function resolveYear(yearText: string | undefined, month: number, firstMonth = ''): number {
  if (yearText === undefined) return Number(firstMonth.slice(0, 4)) + Number(month < Number(firstMonth.slice(5)));
  const year = Number(yearText);
  return yearText.length === 2 ? year + (year < CENTURY_CUTOFF ? 2000 : 1900) : year;
}

/** True for "27-03-06, 27-03-20": one season's dates, which would span years if the last number were the year. */
function hasShortYearFirst(dates: DateParts[]): boolean {
  const shortDates = dates.filter(({ needsOrder, year }) => needsOrder && year?.length === 2);
  const getRange = (values: number[]): number => Math.max(...values) - Math.min(...values);
  return getRange(shortDates.map(({ year }) => Number(year))) > 1 && getRange(shortDates.map(({ day }) => day)) <= 1;
}

/** Rewrites a spreadsheet day number, or an instant with an offset, as a wall-clock time in timeZone. */
function convertToLocalText(text: string, timeZone: string): string {
  if (INSTANT_PATTERN.test(text))
    return DateTime.fromISO(text.replace(' ', 'T'), { zone: timeZone }).toFormat('yyyy-MM-dd HH:mm');
  if (!SERIAL_PATTERN.test(text)) return text;
  const serial = Number(text);
  return SERIAL_EPOCH.plus({ minutes: Math.round(serial * MINUTES_PER_DAY) }).toFormat(
    Number.isInteger(serial) ? 'yyyy-MM-dd' : 'yyyy-MM-dd HH:mm',
  );
}

/** The day and month order is decided once from all of columnTexts, never for one cell. */
export function createDateParser(
  columnTexts: string[],
  options: Pick<GameImportOptions, 'dateOrder' | 'firstMonth'>,
  timeZone: string,
): (text: string) => LocalStart {
  const dates = [...new Set(columnTexts)].flatMap((text) => {
    const parts = splitDate(convertToLocalText(text, timeZone));
    return parts ? [{ ...parts, text }] : [];
  });
  const isYearFirst = hasShortYearFirst(dates);
  const dateOrder = options.dateOrder ?? inferDateOrder(dates);
  const yearlessDate = dates.find(({ year }) => year === undefined);
  if (yearlessDate && !options.firstMonth) {
    throw new MissingOptionError(
      'firstMonth',
      `The date ${quoteText(yearlessDate.text)} has no year. In which month and year does this schedule start?`,
    );
  }

  return (text) => {
    const localText = convertToLocalText(text, timeZone);
    const parts = splitDate(localText);
    if (!parts) throw new RowError(`${quoteText(text)} is not a date. Write it like 25 Mar 2027.`);
    if (isYearFirst && parts.needsOrder)
      throw new RowError(`${quoteText(text)} may start with the year. Write the year with four digits.`);
    const [day, month] = parts.needsOrder && dateOrder === 'mdy' ? [parts.month, parts.day] : [parts.day, parts.month];
    const date = [resolveYear(parts.year, month, options.firstMonth), month, day]
      .map((value) => String(value).padStart(2, '0'))
      .join('-');
    if (!localDateTimeSchema.safeParse(`${date}T00:00`).success)
      throw new RowError(`The date ${quoteText(text)} does not exist.`);
    const hasTime = TRAILING_TIME_PATTERN.test(normalizeSearchText(localText)) && !ZERO_TIME_PATTERN.test(text);
    return { date, time: hasTime ? parseTime(localText) : undefined };
  };
}
