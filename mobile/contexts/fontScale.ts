import { createContext, use } from 'react';

const MAX_FONT_SCALE = 2;
/** The largest of iOS's standard text sizes. Larger ones are its accessibility sizes. */
export const COMPACT_FONT_SCALE = 1.36;

export const SystemFontScaleContext = createContext(1);

/** The default maxFontSizeMultiplier of Text. FontScaleLimit lowers it for a subtree. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** How much larger than normal text is here. Multiply the fixed width or height of a text's container by it. */
export function useFontScale(): number {
  return Math.min(Math.max(use(SystemFontScaleContext), 1), use(MaxFontScaleContext));
}

/** True when text is too large for side-by-side layouts. */
export function useIsLargeText(): boolean {
  return useFontScale() > COMPACT_FONT_SCALE;
}

/** numberOfLines for a name in a row whose height follows its content. */
export function useNameLineCount(): number {
  return useIsLargeText() ? 4 : 2;
}
