import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, darkTints, lightColors, lightTints, type Tone } from './colors';

interface Theme {
  colorScheme: 'dark' | 'light';
  colors: Colors;
  tints: Record<Tone, string>;
}

export const themes: Record<Theme['colorScheme'], Theme> = {
  dark: { colorScheme: 'dark', colors: darkColors, tints: darkTints },
  light: { colorScheme: 'light', colors: lightColors, tints: lightTints },
};

export const ThemeContext = createContext<Theme>(themes.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds one style sheet for each theme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(themes.dark)),
    light: StyleSheet.create(buildStyles(themes.light)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().colorScheme];
  };
}

/** Builds a style for each key of `values`, so that a component selects one without allocating. */
export function buildStylesByKey<Key extends string, Value, Style>(
  values: Record<Key, Value>,
  buildStyle: (value: Value) => Style,
): Record<Key, Style> {
  const entries = Object.entries<Value>(values).map(([key, value]) => [key, buildStyle(value)]);
  return Object.fromEntries(entries) as Record<Key, Style>;
}
