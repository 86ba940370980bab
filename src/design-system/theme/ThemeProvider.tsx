import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from '../tokens/colors';
import { ColorSchemeContext } from './ColorSchemeContext';

type NavigationTheme = typeof DefaultTheme;

function createNavigationTheme(baseTheme: NavigationTheme, colors: Colors): NavigationTheme {
  const { background, text, link, divider } = colors;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background,
      card: background,
      text,
      primary: link,
      border: divider,
    },
  };
}

const navigationThemes = {
  light: createNavigationTheme(DefaultTheme, lightColors),
  dark: createNavigationTheme(DarkTheme, darkColors),
};

interface ThemeProviderProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() ?? 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationThemeProvider value={navigationThemes[scheme]}>{children}</NavigationThemeProvider>
    </ColorSchemeContext>
  );
}
