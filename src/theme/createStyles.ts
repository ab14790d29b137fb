import { StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from './theme';
import { useTheme } from './useTheme';

/** Returns a hook that gives the styles of `defineStyles` for the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(defineStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
