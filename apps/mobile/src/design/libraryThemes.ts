import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';
import { fontFamilies, typography } from './typography';

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const { primary, onPrimary, primaryContainer, surface, text } = colors;
  const fonts = configureFonts({
    config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  });
  return {
    ...baseTheme,
    // The calendar sets its days in `bodySmall` and its month in `titleSmall`.
    fonts: {
      ...fonts,
      bodySmall: { ...fonts.bodySmall, ...typography.bodySmall },
      titleSmall: { ...fonts.titleSmall, ...typography.rowTitle },
    },
    colors: {
      ...baseTheme.colors,
      ...colors,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: primary,
      onBackground: text,
      onSurface: text,
      surfaceVariant: colors.fill,
      // The calendar dims this colour further for its month and weekday names.
      onSurfaceVariant: text,
      outline: colors.textSecondary,
      outlineVariant: colors.border,
      inverseOnSurface: colors.onInverseSurface,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.primary,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}
