import { blue, coral, crimson, green, purple, sand, teal, yellow } from './scales';

export const TINT_NAMES = ['red', 'teal', 'yellow', 'green', 'blue', 'purple'] as const;
export type TintName = (typeof TINT_NAMES)[number];
export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: sand[25],
  card: sand[0],
  mutedFill: sand[100],
  text: sand[825],
  secondaryText: sand[600],
  hairline: sand[200],
  controlOutline: sand[500],
  accentIcon: coral[500],
  link: coral[650],
  buttonFill: coral[600],
  labelOnFill: sand[0],
  focus: teal[600],
  progressTrack: teal[100],
  completed: green[600],
  destructiveText: crimson[600],
  snackbar: sand[825],
  snackbarText: sand[50],
  snackbarAction: coral[300],
  switchThumb: sand[0],
  backdrop: 'rgba(43, 32, 24, 0.5)',
};

export type ColorRole = keyof typeof lightColors;

const darkColors: Record<ColorRole, string> = {
  background: sand[900],
  card: sand[850],
  mutedFill: sand[800],
  text: sand[50],
  secondaryText: sand[400],
  hairline: sand[750],
  controlOutline: sand[550],
  accentIcon: coral[400],
  link: coral[300],
  buttonFill: coral[400],
  labelOnFill: sand[825],
  focus: teal[400],
  progressTrack: sand[750],
  completed: green[400],
  destructiveText: crimson[200],
  snackbar: sand[50],
  snackbarText: sand[825],
  snackbarAction: coral[700],
  switchThumb: sand[0],
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorRole, string>;
  tints: Record<TintName, { fill: string; text: string }>;
  /** Series colours, in the order in which charts assign them. */
  chartColors: readonly string[];
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

const chartColors = [coral[500], teal[500], yellow[500], purple[500], blue[500], green[400]];

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    tints: {
      red: { fill: coral[100], text: coral[700] },
      teal: { fill: teal[100], text: teal[800] },
      yellow: { fill: yellow[100], text: yellow[800] },
      green: { fill: green[100], text: green[800] },
      blue: { fill: blue[100], text: blue[800] },
      purple: { fill: purple[100], text: purple[800] },
    },
    chartColors,
    shadows: {
      card: '0 1px 3px rgba(43, 32, 24, 0.07)',
      floating: '0 8px 20px rgba(43, 32, 24, 0.18)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    tints: {
      red: { fill: coral[900], text: coral[200] },
      teal: { fill: teal[900], text: teal[200] },
      yellow: { fill: yellow[900], text: yellow[200] },
      green: { fill: green[900], text: green[200] },
      blue: { fill: blue[900], text: blue[200] },
      purple: { fill: purple[900], text: purple[200] },
    },
    chartColors,
    shadows: { card: '0 1px 3px rgba(0, 0, 0, 0.2)', floating: '0 8px 20px rgba(0, 0, 0, 0.4)' },
  },
};
