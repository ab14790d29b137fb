/** Gives Paper and React Navigation the app's tokens, so none of their default colors appears. */
import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.fill,
      onSurfaceVariant: colors.muted,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.negative,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.inverseText,
      inversePrimary: colors.inversePrimary,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.negative,
    },
  };
}
