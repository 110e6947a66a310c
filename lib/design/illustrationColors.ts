import { blue, coral, green, purple, sand, teal } from './scales';

/** The mascot and its props look the same in light and dark, on a tinted disc. */
export const illustrationColors = {
  feathers: '#3A2E25',
  ink: sand[825],
  white: sand[0],
  paperLine: '#D8CCBB',
  paperEdge: sand[200],
  blush: coral[100],
  coral: '#FF6B5C',
  deepCoral: coral[500],
  brick: coral[700],
  teal: teal[500],
  paleTeal: teal[200],
  yellow: '#FFC24B',
  green: green[400],
  blue: blue[500],
  paleBlue: blue[200],
  purple: purple[500],
  wood: '#B98552',
} as const;

/** The disc behind a scene. In dark mode it is lighter than the feathers, so they stay visible. */
export const sceneDiscColors = {
  light: {
    red: coral[100],
    teal: teal[100],
    yellow: '#FFECC2',
    green: green[100],
    blue: blue[100],
    purple: purple[100],
  },
  dark: {
    red: '#9A655C',
    teal: '#4F827D',
    yellow: '#C9A052',
    green: '#5E8568',
    blue: '#587A9C',
    purple: '#786A9E',
  },
} as const;
