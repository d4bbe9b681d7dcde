import { z } from 'zod';

/** The encodings in which spreadsheets save CSV files, under the names that users know. */
export const ENCODING_LABELS = {
  'windows-1252': 'Western European',
  macintosh: 'Western European (Mac)',
  cp850: 'Western European (MS-DOS)',
  'windows-1250': 'Central European',
  'windows-1254': 'Turkish',
  'windows-1257': 'Baltic',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-1258': 'Vietnamese',
  'windows-874': 'Thai',
  shift_jis: 'Japanese',
  'euc-kr': 'Korean',
  gbk: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  'utf-8': 'Unicode',
} as const;
export type Encoding = keyof typeof ENCODING_LABELS;

export const DEFAULT_ENCODING: Encoding = 'windows-1252';

const ENCODINGS = Object.keys(ENCODING_LABELS) as Encoding[];
export const encodingSchema = z.enum(ENCODINGS, `Use one of: ${ENCODINGS.join(', ')}.`);
