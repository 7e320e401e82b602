import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsDarkTheme, useThemeColors } from '../ui/theme';

export function RootStack(): ReactNode {
  const { background } = useThemeColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false, animation }} />
    </ThemeProvider>
  );
}
