import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS_BY_THEME, type Colors, type ThemeName } from '@/constants/theme';

/** Provide it again to fix the theme of a subtree. */
export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return COLORS_BY_THEME[useThemeName()];
}

/** Builds a component's styles once per theme and returns the hook that selects them. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(buildStyles(COLORS_BY_THEME.light)),
    dark: StyleSheet.create(buildStyles(COLORS_BY_THEME.dark)),
  };
  return function useStyles() {
    return stylesByTheme[useThemeName()];
  };
}
