import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, ThemeContext } from './theme';

/** The app's only subscription to the colour scheme, so that every component changes together. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
