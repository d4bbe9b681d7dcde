import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { DEFAULT_ENCODING, encodingSchema, type Encoding } from '@homestand/domain/imports/encodings';
import type { ImportReport } from '@homestand/domain/imports/importReport';
import { MissingOptionError, quoteText } from '../errors.ts';
import type { Sheet } from './sheet.ts';

const BYTE_ORDER_MARK_LENGTH = 4;
const SAMPLE_WORD_COUNT = 3;
const WORD_SEPARATOR = ', ';
/** Matches in text decoded as Latin-1. A double-byte character's second byte can be any of "@" to "~". */
const NON_ASCII_WORD_PATTERN = /(?<![a-z])[a-z]{0,20}[\x80-\xff][@-{}~\x80-\xff]{0,19}/gi;
/** Zones in which Windows does not save text as Windows-1252. */
const OTHER_ENCODING_ZONE_PATTERN =
  /^Asia\/(?!Kolkata|Calcutta|Jakarta|Kuala_Lumpur|Manila|Singapore)|^Africa\/(?:Algiers|Cairo|Casablanca|Khartoum|Tripoli|Tunis)|^Europe\/(?!Amsterdam|Andorra|Berlin|Brussels|Copenhagen|Dublin|Gibraltar|Helsinki|Lisbon|London|Luxembourg|Madrid|Malta|Oslo|Paris|Rome|Stockholm|Vienna|Zurich)/i;
/** Non-ASCII characters in the positions that Western European spelling gives them. */
const WESTERN_CHARACTER_PATTERN =
  /[áâäåçéëíîóôöúüß]|ñ[aeiouáéíóú]|ã[eo]|õe|œu|[èêòøæ][bdgjlmnrstv]|(?:[àìòù]|uè)$|^[dlo]’|’s?$|^n?[ªº°]$|^[–—£€·]$/giu;
/** Those characters in a run or in the wrong case, as other encodings produce them: "Äîí", "çlvaro". */
const MISPLACED_CHARACTER_PATTERN = /\P{ASCII}{4}|^\P{ASCII}{2,}$|^[çêîò]|\p{Ll}[À-Þ]/u;

/** An allowlist, so that an unforeseen spelling costs a question and not a wrong name. */
function isWesternWord(word: string): boolean {
  return !MISPLACED_CHARACTER_PATTERN.test(word) && !/\P{ASCII}/u.test(word.replace(WESTERN_CHARACTER_PATTERN, ''));
}

function decodeWords(words: string[], encoding: Encoding): string {
  return iconv.decode(Buffer.from(words.join(WORD_SEPARATOR), 'latin1'), encoding).normalize();
}

/** Undefined for a legacy code page, which chardet cannot tell from another in a short list of names. */
export function getUnicodeEncoding(file: Buffer): string | undefined {
  return isUtf8(file) ? 'utf-8' : chardet.detect(file.subarray(0, BYTE_ORDER_MARK_LENGTH))?.match(/^UTF.*/)?.[0];
}

/** Decodes a few non-ASCII words in every encoding, for the user to compare. Words that are not Western come first. */
export function listEncodingSamples(file: Buffer): ImportReport['encodingSamples'] {
  const words = [...new Set(file.toString('latin1').match(NON_ASCII_WORD_PATTERN))];
  const decodedWords = decodeWords(words, DEFAULT_ENCODING).split(WORD_SEPARATOR);
  const otherWords = words.filter((_word, index) => !isWesternWord(decodedWords[index] ?? ''));
  const sampleWords = [...new Set([...otherWords, ...words])].slice(0, SAMPLE_WORD_COUNT);
  return encodingSchema.options.map((encoding) => ({ encoding, sample: decodeWords(sampleWords, encoding) }));
}

/** Throws when `encoding` is undefined and the league's zone or a word of the text is not Western European. */
export function checkEncoding({ encodingSamples }: Sheet, encoding: Encoding | undefined, timeZone: string): void {
  const sample = encodingSamples.find((candidate) => candidate.encoding === DEFAULT_ENCODING)?.sample;
  if (encoding !== undefined || sample === undefined) return;
  if (!OTHER_ENCODING_ZONE_PATTERN.test(timeZone) && sample.split(WORD_SEPARATOR).every(isWesternWord)) return;
  throw new MissingOptionError(
    'encoding',
    `This file doesn't say which alphabet it uses, so ${quoteText(sample)} may be misspelled. Which spelling is right?`,
  );
}
