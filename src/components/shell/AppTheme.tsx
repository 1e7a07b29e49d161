import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { applyTheme } from '@/platform/appearance';
import { usePreferences } from '@/state/preferences';
import { useColors, useScheme } from '@/theme';

/** Carries the palette to what the app does not draw itself: navigators, bars and keyboards. */
export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  const choice = usePreferences((preferences) => preferences.theme);
  const dark = useScheme() === 'dark';
  const { accent, clash, ground, line, text } = useColors();

  useEffect(() => {
    applyTheme(choice, ground);
    void setBackgroundColorAsync(ground);
  }, [choice, ground]);

  const colors = {
    primary: accent,
    background: ground,
    card: ground,
    text,
    border: line,
    notification: clash,
  };
  return (
    <ThemeProvider value={{ ...(dark ? DarkTheme : DefaultTheme), colors }}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
