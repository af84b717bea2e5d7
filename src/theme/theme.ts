import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type ColorName } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  /** `boxShadow` values. */
  shadows: { card?: string; marker?: string; floating: string };
}

const FLOATING_SHADOW = '0 6px 20px #10302A2B';

export const lightTheme: Theme = {
  scheme: 'light',
  colors: lightColors,
  shadows: {
    card: '0 2px 10px #10302A0F',
    marker: '0 2px 5px #10302A38',
    floating: FLOATING_SHADOW,
  },
};

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: darkColors,
  shadows: { floating: FLOATING_SHADOW },
};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once for each theme, and returns the hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(lightTheme)),
    dark: StyleSheet.create(createStyles(darkTheme)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
