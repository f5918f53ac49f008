import {
  DefaultTheme as DefaultNavigationTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
// Paper's Babel plugin cannot map MD3LightTheme or MD3DarkTheme, and would bundle the whole library for them.
import {
  configureFonts,
  DefaultTheme as DefaultPaperTheme,
  type MD3Theme,
} from 'react-native-paper';

import type {Theme} from './theme';

const systemFonts = configureFonts({
  config: {fontFamily: 'System', letterSpacing: 0},
});

export function createPaperTheme({isDark, colors}: Theme): MD3Theme {
  return {
    ...DefaultPaperTheme,
    dark: isDark,
    fonts: systemFonts,
    colors: {
      ...DefaultPaperTheme.colors,
      // Paper uses `primary` for text buttons, so it needs text contrast.
      primary: colors.accentText,
      onPrimary: colors.surface,
      primaryContainer: colors.accentSoft,
      onPrimaryContainer: colors.accentText,
      secondary: colors.textSecondary,
      onSecondary: colors.surface,
      secondaryContainer: colors.accentSoft,
      onSecondaryContainer: colors.accentText,
      tertiary: colors.accentText,
      onTertiary: colors.surface,
      tertiaryContainer: colors.accentSoft,
      onTertiaryContainer: colors.accentText,
      background: colors.background,
      onBackground: colors.textPrimary,
      surface: colors.surface,
      onSurface: colors.textPrimary,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.accent,
      outline: colors.track,
      outlineVariant: colors.divider,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.textSecondary,
      error: colors.error,
      onError: colors.surface,
      errorContainer: colors.errorSoft,
      onErrorContainer: colors.error,
      backdrop: colors.backdrop,
      elevation: {
        level0: colors.transparent,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme({
  isDark,
  colors,
}: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultNavigationTheme.fonts,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.accent,
    },
  };
}
