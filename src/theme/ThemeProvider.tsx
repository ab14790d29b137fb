import { type PropsWithChildren, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import type { ThemePreference } from '../domain/records/profile';
import { createPaperTheme } from './libraryThemes';
import { DARK_THEME, LIGHT_THEME } from './theme';
import { ThemeContext } from './useTheme';

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ThemePreference }>) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext.Provider>
  );
}
