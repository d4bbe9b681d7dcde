// The palette of both the app and the server's public pages.
const LIGHT_COLORS = {
  page: '#ffffff',
  card: '#eeeeee',
  primary: '#1d1d1d',
  secondary: '#555555',
  tertiary: '#6b6b6b',
  red: '#cc0000',
  green: '#177901',
  blue: '#0062cc',
  orange: '#b04600',
  yellow: '#7d6400',
  gold: '#7a6839',
  errorFill: '#ffdada',
  outline: '#888888',
  separator: '#aaaaaa',
  // Opaque enough to read on Android, where the blur is only a fill.
  tabBarTint: 'rgba(255, 255, 255, 0.86)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  /** For text on team colours, photos and scrims. */
  white: '#ffffff',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;
export type ThemeName = 'light' | 'dark';

export const COLORS_BY_THEME: Record<ThemeName, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    ...LIGHT_COLORS,
    page: '#1d1d1d',
    card: '#2e2e2e',
    primary: '#ffffff',
    secondary: '#aaaaaa',
    tertiary: '#999999',
    red: '#ff6b6b',
    green: '#4caf50',
    blue: '#4da3ff',
    orange: '#fa7115',
    yellow: '#facc15',
    gold: '#cda765',
    errorFill: '#5a1f1f',
    separator: '#555555',
    tabBarTint: 'rgba(29, 29, 29, 0.86)',
  },
};
