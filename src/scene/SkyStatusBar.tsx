import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import type { Sky } from './useSky';

/** Keeps the status bar legible over `sky` while the screen has focus. */
export function SkyStatusBar({ sky }: { sky: Sky }): ReactNode {
  return useIsFocused() && <StatusBar style={sky.isDark ? 'light' : 'dark'} />;
}
