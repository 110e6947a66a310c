import type { ColorScheme } from '@/lib/design/theme';

export function createFakeColorSchemeSource() {
  let colorScheme: ColorScheme = 'light';
  const listeners = new Set<() => void>();
  return {
    getColorScheme: () => colorScheme,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    applyAppearance: () => undefined,
    /** Switches the device between light and dark mode. */
    setColorScheme(nextColorScheme: ColorScheme) {
      colorScheme = nextColorScheme;
      for (const listener of listeners) listener();
    },
  };
}
