import { themes, type Theme } from './theme';

/** The dark theme on pure black, which blends into the bezel and switches OLED pixels off. */
export const watchTheme: Theme = {
  ...themes.dark,
  colors: { ...themes.dark.colors, background: '#000000' },
};
