import { blue, coral, sand, teal } from './scales';
import type { ColorScheme } from './theme';

const lightMapColors = {
  water: '#C9E1EE',
  land: '#EEF0DC',
  gridLine: '#DADDC4',
  border: '#B4B59B',
  townLabel: sand[600],
  route: '#1E6F69',
  pin: '#1E6F69',
  selectedPin: coral[600],
  pinLabel: sand[0],
  pinOutline: sand[0],
  fix: blue[500],
  fixHalo: 'rgba(63, 131, 208, 0.22)',
};

export type MapColors = Record<keyof typeof lightMapColors, string>;

/** The tiles embed `water` to `townLabel`: run `npm run build:map-tiles` after changing those. */
export const mapColors: Record<ColorScheme, MapColors> = {
  light: lightMapColors,
  dark: {
    water: '#101C27',
    land: '#30352A',
    gridLine: '#3F4537',
    border: '#6E745E',
    townLabel: '#D5CCBE',
    route: teal[400],
    pin: teal[400],
    selectedPin: coral[400],
    pinLabel: sand[900],
    pinOutline: sand[900],
    fix: blue[200],
    fixHalo: 'rgba(169, 205, 240, 0.22)',
  },
};
