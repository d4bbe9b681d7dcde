import { readFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { FONT_PATHS } from './src/previews/text.ts';

/** In hexadecimal, without overlap. A browser downloads the subsets that a page uses, and draws the rest in its own font. */
const CODE_POINTS_BY_SUBSET = {
  // ASCII, the Latin-1 letters, punctuation, and the letters that Vietnamese shares with Romanian and Croatian.
  latin: '20-7E A0-A1 AA B7 BA BF-FF 102-103 110-111 2013-2014 2018-2019 201C-201D 2022 2026 2039-203A 2212',
  extended: '100-101 104-10F 112-127 12A-167 16A-17E 18F 218-21B 259',
  vietnamese: '128-129 168-169 1A0-1A1 1AF-1B0 1EA0-1EF9',
  cyrillic: '400-45F 490-491',
};

const FONT_PATHS_BY_WEIGHT = { 400: FONT_PATHS.regular, 700: FONT_PATHS.bold };

// Fonts are most of a first visit's bytes, and the kerning feature is a quarter of theirs.
const SUBSET_OPTIONS = { targetFormat: 'woff2', noLayoutClosure: true, keepFeatures: [] } as const;

export interface PageFont {
  name: string;
  weight: string;
  unicodeRange: string;
  contents: Buffer;
}

function expandRange(range: string): string {
  const [first = 0, last = first] = range.split('-').map((digits) => parseInt(digits, 16));
  return String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_value, index) => first + index));
}

/** Oswald as one WOFF2 file per subset and weight. */
export function buildPageFonts(): Promise<PageFont[]> {
  return Promise.all(
    Object.entries(CODE_POINTS_BY_SUBSET).flatMap(([subsetName, codePoints]) => {
      const ranges = codePoints.split(' ');
      return Object.entries(FONT_PATHS_BY_WEIGHT).map(async ([weight, fontPath]) => ({
        name: `oswald-${subsetName}-${weight}`,
        weight,
        unicodeRange: ranges.map((range) => `U+${range}`).join(),
        contents: await subsetFont(await readFile(fontPath), ranges.map(expandRange).join(''), SUBSET_OPTIONS),
      }));
    }),
  );
}
