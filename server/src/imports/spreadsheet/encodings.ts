import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { DEFAULT_ENCODING, encodingSchema, type Encoding } from '@homestand/domain/imports/encodings';
import type { ImportReport } from '@homestand/domain/imports/importReport';
import { MissingOptionError, quoteText } from '../errors.ts';
import type { Sheet } from './sheet.ts';

const BYTE_ORDER_MARK_LENGTH = 4;
const SAMPLE_WORD_COUNT = 3;
/** Matches in text decoded as Latin-1. A double-byte character's second byte can be any of "@" to "~". */
const NON_ASCII_WORD_PATTERN = /(?<![a-z])[a-z]{0,20}[\x80-\xff][@-{}~\x80-\xff]{0,19}/gi;
/** A byte that the Latin code pages read differently. */
const DISTINCTIVE_BYTE_PATTERN = /[^\p{ASCII}áâäçéëíîóôöúüß]/iu;
/** Zones in which Windows does not save text as Windows-1252. */
const OTHER_ENCODING_ZONE_PATTERN =
  /^Asia\/(?!Kolkata|Calcutta|Jakarta|Kuala_Lumpur|Manila|Singapore)|^Africa\/(?:Algiers|Cairo|Casablanca|Khartoum|Tripoli|Tunis)|^Europe\/(?!Amsterdam|Andorra|Berlin|Brussels|Copenhagen|Dublin|Gibraltar|Helsinki|Lisbon|London|Luxembourg|Madrid|Malta|Oslo|Paris|Rome|Stockholm|Vienna|Zurich)/i;
/** What Windows-1252 makes of other encodings. */
const MISDECODED_PATTERNS = [
  /[À-ÿ]{4}|[\ufffdðþýÐÞÝŸƒ‡‚‰˜]|^[çêîòµà]\p{Ll}/u, // "Äèíàìî", "Yýlmaz", "MŸller", "çlvaro"
  /[ìùº]\p{Ll}|[èÈ][aeikou]|ø[áí]|iæ|ñsk|œ[^iu]|Õ[^E]/u, // "Nìmec", "Kuèera", "Raœl", "OÕBrien"
  /\p{L}[^\p{L}\p{ASCII}\s’´·…]\p{Ll}|[£¯]\p{L}|\p{Ll}(?:[³ŽŠ]|’[agn])/u, // "Mu–oz", "JosŽ", "Garc’a"
];

/** Undefined for a legacy code page, which chardet cannot tell from another in a short list of names. */
export function getUnicodeEncoding(file: Buffer): string | undefined {
  return isUtf8(file) ? 'utf-8' : chardet.detect(file.subarray(0, BYTE_ORDER_MARK_LENGTH))?.match(/^UTF.*/)?.[0];
}

/** Decodes a few non-ASCII words in every encoding, for the user to compare. */
export function listEncodingSamples(file: Buffer): ImportReport['encodingSamples'] {
  const words = [...new Set(file.toString('latin1').match(NON_ASCII_WORD_PATTERN))];
  const distinctiveWords = words.filter((word) => DISTINCTIVE_BYTE_PATTERN.test(word));
  const sampleWords = [
    ...new Set([...distinctiveWords.slice(0, SAMPLE_WORD_COUNT), ...words.slice(0, SAMPLE_WORD_COUNT)]),
  ];
  const bytes = Buffer.from(sampleWords.slice(0, SAMPLE_WORD_COUNT).join(', '), 'latin1');
  return encodingSchema.options.map((encoding) => ({ encoding, sample: iconv.decode(bytes, encoding).normalize() }));
}

/** Throws when `encoding` is undefined and the league's zone or the text itself speaks against the default. */
export function checkEncoding(
  { rows, encodingSamples }: Sheet,
  encoding: Encoding | undefined,
  timeZone: string,
): void {
  if (encoding !== undefined || encodingSamples.length === 0) return;
  const doubtfulText = OTHER_ENCODING_ZONE_PATTERN.test(timeZone)
    ? encodingSamples.find((candidate) => candidate.encoding === DEFAULT_ENCODING)?.sample
    : rows.flatMap(({ cells }) => cells).find((cell) => MISDECODED_PATTERNS.some((pattern) => pattern.test(cell)));
  if (doubtfulText === undefined) return;
  throw new MissingOptionError(
    'encoding',
    `This file doesn't say which alphabet it uses, so ${quoteText(doubtfulText)} may be misspelled. Which spelling is right?`,
  );
}
