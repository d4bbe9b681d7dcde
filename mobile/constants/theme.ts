import { StyleSheet, type TextStyle } from 'react-native';

export { COLORS_BY_THEME, type ColorRole, type Colors, type ThemeName } from '@homestand/domain/theme/colors';

// One family per weight: Android ignores fontWeight on fonts loaded at run time.
export const FONTS = {
  regular: 'Oswald_400Regular',
  medium: 'Oswald_500Medium',
  semiBold: 'Oswald_600SemiBold',
  bold: 'Oswald_700Bold',
  /** Has tabular figures, which Oswald lacks. */
  clock: 'BarlowCondensed_800ExtraBold',
} as const;

/** A tighter line height clips Oswald's accents on phones. */
export function createTextStyle(fontSize: number, fontFamily: string): TextStyle {
  return { fontSize, fontFamily, lineHeight: Math.round(fontSize * 1.36) };
}

export const TEXT_VARIANTS = {
  score: createTextStyle(36, FONTS.bold),
  largeTitle: { ...createTextStyle(24, FONTS.bold), textTransform: 'uppercase' },
  title: createTextStyle(20, FONTS.bold),
  heading: createTextStyle(20, FONTS.medium),
  tab: { ...createTextStyle(18, FONTS.regular), textTransform: 'uppercase' },
  rowStrong: createTextStyle(16, FONTS.bold),
  button: createTextStyle(16, FONTS.medium),
  row: createTextStyle(16, FONTS.regular),
  bodyStrong: createTextStyle(14, FONTS.semiBold),
  body: createTextStyle(14, FONTS.regular),
  captionStrong: createTextStyle(12, FONTS.semiBold),
  caption: createTextStyle(12, FONTS.regular),
  label: { ...createTextStyle(11, FONTS.medium), textTransform: 'uppercase', letterSpacing: 1.2 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SPACING = { tight: 4, inner: 8, gutter: 12, section: 20 } as const;
export const RADII = { badge: 4, skeleton: 6, card: 8, button: 12, sheet: 20, dialog: 28, full: 999 } as const;
export const HAIRLINE = StyleSheet.hairlineWidth;
export const TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 58;
/** On tablets, content is centred: lists, forms and text at `readable`; tables and card grids at `wide`. */
export const MAX_WIDTHS = { dialog: 360, sheet: 560, readable: 640, wide: 1040 } as const;
export const MIN_TWO_COLUMN_WIDTH = 700;

/** Arrangements that do not depend on the theme. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.inner },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  stack: { gap: SPACING.gutter },
  tightStack: { gap: SPACING.tight },
  sections: { gap: SPACING.section },
  gutter: { paddingHorizontal: SPACING.gutter },
});
