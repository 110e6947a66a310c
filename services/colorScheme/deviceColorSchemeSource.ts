import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { ColorSchemeSource } from './colorSchemeSource';

export const deviceColorSchemeSource: ColorSchemeSource = {
  getColorScheme: () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
  subscribe(listener) {
    const subscription = Appearance.addChangeListener(listener);
    return () => subscription.remove();
  },
  applyAppearance(appearance, backgroundColor) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    void setBackgroundColorAsync(backgroundColor);
  },
};
