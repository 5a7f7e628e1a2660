import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { LIGHT_THEME, NAVY_THEME, type Theme } from '@/constants/theme';
import type { Preferences } from '@/services/database/keyValues';

const AppearanceContext = createContext(NAVY_THEME);

export function AppearanceProvider({
  appearance,
  children,
}: PropsWithChildren<Pick<Preferences, 'appearance'>>): ReactNode {
  const systemScheme = useColorScheme();
  const theme = (appearance === 'system' ? systemScheme : appearance) === 'light' ? LIGHT_THEME : NAVY_THEME;

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <AppearanceContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </AppearanceContext>
  );
}

export function useAppearance(): Theme {
  return use(AppearanceContext);
}
