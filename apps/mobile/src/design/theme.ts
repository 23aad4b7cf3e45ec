import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import {
  darkColors,
  darkShadows,
  darkSoftColors,
  lightColors,
  lightShadows,
  lightSoftColors,
  type Colors,
  type Shadows,
  type SoftColors,
} from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  softColors: SoftColors;
  shadows: Shadows;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  softColors: lightSoftColors,
  shadows: lightShadows,
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  softColors: darkSoftColors,
  shadows: darkShadows,
};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
