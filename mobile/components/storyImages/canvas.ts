import { STORY_IMAGE_SIZE } from '@homestand/domain/storyImages/storyImage';

// Designs are laid out in points and captured at three pixels a point.
export const PIXELS_PER_POINT = 3;
export const CANVAS_WIDTH = STORY_IMAGE_SIZE.width / PIXELS_PER_POINT;
export const CANVAS_HEIGHT = STORY_IMAGE_SIZE.height / PIXELS_PER_POINT;
export const CANVAS_MARGIN = 20;
export const CONTENT_WIDTH = CANVAS_WIDTH - 2 * CANVAS_MARGIN;
/** Between the league above and the sponsor below. */
export const CONTENT_HEIGHT = 462;

/** Story images look the same in both themes. */
export const PALETTE = {
  black: '#0d0e12',
  white: '#ffffff',
  gold: '#f2c14e',
  mutedOnDark: 'rgba(255, 255, 255, 0.72)',
  mutedOnLight: '#6b6b6b',
  ruleOnDark: 'rgba(255, 255, 255, 0.14)',
  ruleOnLight: '#dcdcdc',
  panel: 'rgba(255, 255, 255, 0.07)',
  shade: 'rgba(13, 14, 18, 0.6)',
} as const;

/** A generous average for the display font's capitals, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.5;
/** The part of each line that wrapped text fills. */
const WRAPPED_FILL_RATIO = 0.8;
const MIN_FONT_SIZE = 10;

interface TextBox {
  width: number;
  lineCount?: number;
}

/** The largest size up to maxSize at which `text` fits. An estimate, since adjustsFontSizeToFit differs by platform. */
export function fitFontSize(text: string, maxSize: number, { width, lineCount = 1 }: TextBox): number {
  const longestWordLength = Math.max(...text.split(' ').map((word) => word.length));
  const lineLength = Math.max(longestWordLength, text.length / (lineCount > 1 ? lineCount * WRAPPED_FILL_RATIO : 1));
  return Math.min(maxSize, Math.max(MIN_FONT_SIZE, Math.floor(width / (lineLength * CHARACTER_WIDTH_RATIO))));
}

/** One size for texts that are shown side by side. */
export function fitCommonFontSize(texts: readonly string[], maxSize: number, box: TextBox): number {
  return Math.min(...texts.map((text) => fitFontSize(text, maxSize, box)));
}
