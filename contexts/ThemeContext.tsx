import { createContext, use, useEffect, useSyncExternalStore, type ReactNode } from 'react';

import { themes, type Theme } from '@/lib/design/theme';

import { useServices } from './ServicesContext';
import { useAppState } from './StoreContext';

export const ThemeContext = createContext<Theme>(themes.light);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { colorScheme } = useServices();
  const appearance = useAppState((state) => state.settings.appearance);
  const deviceScheme = useSyncExternalStore(colorScheme.subscribe, colorScheme.getColorScheme);
  const theme = themes[appearance === 'system' ? deviceScheme : appearance];

  useEffect(() => {
    colorScheme.applyAppearance(appearance, theme.colors.background);
  }, [colorScheme, appearance, theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
