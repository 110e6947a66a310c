/** Raw colour scales, from light to dark. Components read roles from `theme.ts` instead. */

export const sand = {
  0: '#FFFFFF',
  25: '#FFF8EF',
  50: '#F5F0E8',
  100: '#F3EDE4',
  200: '#E5DDD0',
  400: '#A89B8C',
  500: '#8A7F72',
  550: '#7E7365',
  600: '#6B5E4F',
  750: '#3D352C',
  800: '#2E2820',
  825: '#2B2018',
  850: '#252019',
  900: '#1A1612',
} as const;

export const coral = {
  100: '#FFDAD5',
  200: '#FFB8AF',
  300: '#FF9488',
  400: '#FF7C6E',
  500: '#ED5546',
  600: '#D4402F',
  650: '#BF3B2A',
  700: '#9E3326',
  900: '#3D2A26',
} as const;

export const crimson = { 200: '#F0A29D', 600: '#B22826' } as const;

export const teal = {
  100: '#C4E8E4',
  200: '#93D5CF',
  400: '#3DAFA6',
  500: '#2FA29B',
  600: '#268780',
  800: '#17524E',
  900: '#22302E',
} as const;

export const yellow = {
  100: '#FFECC2',
  200: '#FFDD93',
  500: '#EDAA2F',
  800: '#6E4A0E',
  900: '#3A3320',
} as const;

export const green = {
  100: '#CBE8D4',
  200: '#A3D6B3',
  400: '#7DB88E',
  600: '#3C8654',
  800: '#235133',
  900: '#22301F',
} as const;

export const blue = {
  100: '#D6E7F7',
  200: '#A9CDF0',
  500: '#3F83D0',
  800: '#1D4A73',
  900: '#1F2C3A',
} as const;

export const purple = {
  100: '#E6DDF5',
  200: '#C9B8F0',
  500: '#8B6BD0',
  800: '#4B3580',
  900: '#2E2840',
} as const;
