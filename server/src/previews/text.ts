import { createRequire } from 'node:module';
import { html as svg, type SafeHtml } from '@remix-run/html-template';
import anyAscii from 'any-ascii';
import { openSync, type Font } from 'fontkit';
import { splitNameSuffix } from '@homestand/domain/teams/identity';

// Text is drawn as outlines of the bundled font, so the image needs no system font and holds no markup from a name.

const { resolve } = createRequire(import.meta.url);
export const FONT_PATHS = {
  regular: resolve('@expo-google-fonts/oswald/400Regular/Oswald_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/oswald/700Bold/Oswald_700Bold.ttf'),
};
const FONTS = { regular: openSync(FONT_PATHS.regular) as Font, bold: openSync(FONT_PATHS.bold) as Font };
const LINE_HEIGHT = 1.16;
/** Text that does not fit is tried at these fractions of its size, and then truncated. */
const SIZE_FACTORS = [1, 0.9, 0.8, 0.7, 0.6];
const ANCHOR_OFFSETS = { start: 0, middle: 0.5, end: 1 };

export interface TextStyle {
  x: number;
  /** The vertical centre of the block's capitals. */
  y: number;
  size: number;
  maxWidth: number;
  maxLineCount?: number;
  anchor?: keyof typeof ANCHOR_OFFSETS;
  weight?: keyof typeof FONTS;
  color?: string;
}

function measureWidth(font: Font, text: string, size: number): number {
  return (font.layout(text).advanceWidth * size) / font.unitsPerEm;
}

/** The last line takes all remaining words, so it can be too wide. */
function wrapWords(words: string[], maxLineCount: number, isFitting: (line: string) => boolean): string[] {
  const lines = words.slice(0, 1);
  for (const word of words.slice(1)) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length === maxLineCount || isFitting(extendedLine)) lines.splice(-1, 1, extendedLine);
    else lines.push(word);
  }
  return lines;
}

function truncateLine(line: string, isFitting: (line: string) => boolean): string {
  if (isFitting(line)) return line;
  const { baseName, suffix } = splitNameSuffix(line);
  const cutLine = (length: number): string => `${baseName.slice(0, length).trimEnd()}… ${suffix ?? ''}`.trimEnd();
  let length = baseName.length - 1;
  while (length > 0 && !isFitting(cutLine(length))) length--;
  return cutLine(length);
}

function fitText(font: Font, words: string[], style: TextStyle, factorIndex = 0): { lines: string[]; size: number } {
  const size = style.size * (SIZE_FACTORS[factorIndex] ?? 1);
  const isFitting = (line: string): boolean => measureWidth(font, line, size) <= style.maxWidth;
  const lines = wrapWords(words, style.maxLineCount ?? 1, isFitting);
  if (!lines.every(isFitting) && factorIndex < SIZE_FACTORS.length - 1)
    return fitText(font, words, style, factorIndex + 1);
  return { lines: lines.map((line) => truncateLine(line, isFitting)), size };
}

function drawGlyphs(font: Font, line: string): SafeHtml[] {
  const { glyphs, positions } = font.layout(line);
  let advance = 0;
  return positions.map(({ xAdvance, xOffset, yOffset }, index) => {
    const x = advance + xOffset;
    advance += xAdvance;
    return svg`<path transform="translate(${x} ${yOffset})" d="${glyphs[index]?.path.toSVG()}"/>`;
  });
}

/** Transliterates each word that has a letter missing from `font`, and omits missing symbols, such as emoji. */
function replaceMissingCharacters(font: Font, text: string): string {
  const hasGlyph = (character: string): boolean => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  return text
    .normalize()
    .replace(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu, (word) => ([...word].every(hasGlyph) ? word : anyAscii(word)))
    .replace(/\S/gu, (character) => (hasGlyph(character) ? character : ''));
}

export function layoutText(
  text: string,
  style: TextStyle,
): { size: number; lines: { text: string; left: number; baseline: number }[] } {
  const { x, y, anchor = 'start', weight = 'bold' } = style;
  const font = FONTS[weight];
  const { lines, size } = fitText(font, replaceMissingCharacters(font, text).match(/\S+/g) ?? [], style);
  return {
    size,
    lines: lines.map((line, index) => ({
      text: line,
      left: x - measureWidth(font, line, size) * ANCHOR_OFFSETS[anchor],
      baseline: y + (font.capHeight / font.unitsPerEm / 2 + (index - (lines.length - 1) / 2) * LINE_HEIGHT) * size,
    })),
  };
}

export function drawText(text: string, style: TextStyle): SafeHtml {
  const { weight = 'bold', color = '#fff' } = style;
  const font = FONTS[weight];
  const { lines, size } = layoutText(text, style);
  const scale = size / font.unitsPerEm;
  const groups = lines.map(
    (line) =>
      svg`<g transform="translate(${line.left} ${line.baseline}) scale(${scale} ${-scale})">${drawGlyphs(font, line.text)}</g>`,
  );
  return svg`<g fill="${color}">${groups}</g>`;
}
